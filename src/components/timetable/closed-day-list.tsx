import type { ClosedDay } from "@remada/core/api/closed-days";
import { router } from "expo-router";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DeleteButton } from "@/components/feedback/delete-button";
import { QueryStatus } from "@/components/layout/query-view";
import { IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { MessagePanel } from "@/components/ui/message-panel";
import { SectionHeading } from "@/components/ui/section-heading";
import { useClosedDays } from "@/hooks/queries/use-timetable";
import { useFormatter } from "@/hooks/use-formatter";

function ClosedDayCard({ closedDay }: { closedDay: ClosedDay }): ReactNode {
  const { t } = useTranslation();
  const date = useFormatter().formatFullDate(closedDay.date);
  return (
    <Card
      title={date}
      subtitle={closedDay.reason}
      trailing={
        <DeleteButton
          label={t("closedDays.reopen", { date })}
          message={t("closedDays.reopenHint")}
          submitLabel={t("closedDays.confirmReopen")}
          recordId={closedDay.id}
          selectCall={(api) => api.closedDays.delete}
          change="timetable"
        />
      }
    />
  );
}

export function ClosedDayList(): ReactNode {
  const { t } = useTranslation();
  const query = useClosedDays();
  return (
    <>
      <SectionHeading
        title={t("closedDays.title")}
        action={
          <IconButton
            isWrite
            icon="add"
            label={t("closedDays.add")}
            onPress={() => router.navigate("/close-days")}
          />
        }
      />
      <QueryStatus query={query} />
      {query.data?.length === 0 && (
        <MessagePanel
          icon="flag-outline"
          title={t("closedDays.empty")}
          hint={t("closedDays.emptyHint")}
        />
      )}
      {query.data?.map((closedDay) => (
        <ClosedDayCard key={closedDay.id} closedDay={closedDay} />
      ))}
    </>
  );
}
