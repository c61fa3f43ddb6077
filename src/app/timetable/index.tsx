import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/layout/page";
import { QueryView } from "@/components/layout/query-view";
import { ClosedDayList } from "@/components/timetable/closed-day-list";
import { WeekdayClasses } from "@/components/timetable/weekday-classes";
import { useWeekdayOptions } from "@/components/timetable/weekday-options";
import { IconButton } from "@/components/ui/button";
import { ChipGroup } from "@/components/ui/chip";
import { useTemplates } from "@/hooks/queries/use-timetable";
import { useRouteWeekday } from "@/hooks/use-route-params";

export default function TimetableScreen(): ReactNode {
  const { t } = useTranslation();
  const [weekday, setWeekday] = useState(useRouteWeekday());
  const openForm = (): void => router.navigate(`/timetable/new?weekday=${weekday}`);
  return (
    <Page
      title={t("timetable.title")}
      subtitle={t("timetable.subtitle")}
      actions={
        <IconButton isWrite isAccent icon="add" label={t("timetable.add")} onPress={openForm} />
      }
    >
      <ChipGroup
        isCompact
        label={t("timetable.weekdays")}
        options={useWeekdayOptions()}
        selection={weekday}
        onSelect={setWeekday}
      />
      <QueryView query={useTemplates()}>
        {(templates) => <WeekdayClasses weekday={weekday} templates={templates} />}
      </QueryView>
      <ClosedDayList />
    </Page>
  );
}
