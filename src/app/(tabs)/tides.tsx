import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/layout/page";
import { DayStrip } from "@/components/schedule/day-strip";
import { RioTimeNote } from "@/components/schedule/rio-time-note";
import { TideList } from "@/components/tides/tide-list";
import { Chip } from "@/components/ui/chip";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useFormatter } from "@/hooks/use-formatter";
import { useSelectedDate } from "@/hooks/use-selected-date";

export default function TidesScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const [date, selectDate] = useSelectedDate();
  const editAction = useCurrentUser().role === "admin" && (
    <Chip
      isWrite
      icon="create-outline"
      label={t("tides.edit")}
      onPress={() => router.navigate(`/edit-tides?date=${date}`)}
    />
  );
  return (
    <Page title={t("tabs.tides")} subtitle={formatDay(date)} actions={editAction}>
      <DayStrip selectedDate={date} onSelect={selectDate} calendar={{}} />
      <RioTimeNote />
      <TideList date={date} />
    </Page>
  );
}
