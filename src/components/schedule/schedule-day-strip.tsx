import { getBookingWindow } from "@remada/core/rio-time";
import type { ReactNode } from "react";

import { useSchedule } from "@/hooks/queries/use-schedule";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useNow } from "@/hooks/use-now";

import { DayStrip } from "./day-strip";

type ScheduleDayStripProps = { selectedDate: string; onSelect: (date: string) => void };

export function ScheduleDayStrip(props: ScheduleDayStripProps): ReactNode {
  const user = useCurrentUser();
  const window = getBookingWindow(useNow());
  const schedule = useSchedule(window.date).data;
  const ownSlots = schedule?.items.filter(
    (slot) => slot.my_booking || (slot.teacher_id === user.id && slot.status !== "closed"),
  );
  return (
    <DayStrip
      {...props}
      closedDates={schedule?.closed_days.map(({ date }) => date)}
      lessonDates={ownSlots?.map(({ date }) => date)}
      calendar={user.role === "student" ? undefined : { maximumDate: window.to }}
    />
  );
}
