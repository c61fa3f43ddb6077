import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TemporaryPasswordBanner } from "@/components/auth/temporary-password-banner";
import { Page } from "@/components/layout/page";
import { QueryView } from "@/components/layout/query-view";
import { DaySlots } from "@/components/schedule/day-slots";
import { FirstSteps } from "@/components/schedule/first-steps";
import { RioTimeNote } from "@/components/schedule/rio-time-note";
import { ScheduleActions } from "@/components/schedule/schedule-actions";
import { ScheduleDayStrip } from "@/components/schedule/schedule-day-strip";
import { UnmarkedReminder } from "@/components/schedule/unmarked-reminder";
import { useDaySchedule } from "@/hooks/queries/use-schedule";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useFormatter } from "@/hooks/use-formatter";
import { useSelectedDate } from "@/hooks/use-selected-date";

export default function ScheduleScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { role } = useCurrentUser();
  const [date, selectDate] = useSelectedDate();
  const query = useDaySchedule(date);
  return (
    <Page title={t("tabs.index")} subtitle={formatDay(date)} actions={<ScheduleActions />}>
      <TemporaryPasswordBanner />
      {role === "admin" && <FirstSteps />}
      <ScheduleDayStrip selectedDate={date} onSelect={selectDate} />
      <RioTimeNote />
      {role !== "student" && <UnmarkedReminder />}
      <QueryView query={query}>{(day) => <DaySlots date={date} {...day} />}</QueryView>
    </Page>
  );
}
