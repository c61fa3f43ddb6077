import type { ClosedDay } from "@remada/core/api/closed-days";
import type { Schedule, Slot, SlotDetail } from "@remada/core/api/slots";
import { addDays, getRioDate } from "@remada/core/rio-time";
import { useSyncExternalStore } from "react";

import { serverCache, subscribeToCache } from "@/lib/query/server-cache";
import { getServerTime } from "@/store/clock-store";

import { useCurrentUser } from "../use-current-user";
import { mapQueryData, type ScreenQuery, useDayQuery, useScreenQuery } from "./use-screen-query";

export const UNMARKED_LOOKBACK_DAYS = 60;

export type DaySchedule = { slots: Slot[]; closedDay: ClosedDay | undefined };

/** Returns the schedule that includes `date`: the whole window, or one earlier day. */
export function useSchedule(date: string): ScreenQuery<Schedule> {
  return useDayQuery("schedule", date, (api, query) => api.slots.list({ query }));
}

export function useDaySchedule(date: string): ScreenQuery<DaySchedule> {
  return mapQueryData(useSchedule(date), (schedule) => ({
    slots: schedule.items.filter((slot) => slot.date === date),
    closedDay: schedule.closed_days.find((closedDay) => closedDay.date === date),
  }));
}

export function useUnmarkedSlots(): ScreenQuery<Slot[]> {
  const query = useScreenQuery(["schedule", "unmarked"], async (api) => {
    const today = getRioDate(getServerTime());
    const range = { date: addDays(today, -UNMARKED_LOOKBACK_DAYS), to: today };
    return { ...(await api.slots.list({ query: { ...range, unmarked: true } })), range };
  });
  const user = useCurrentUser();
  return mapQueryData(query, ({ items }) =>
    items.filter((slot) => user.role === "admin" || slot.teacher_id === user.id).reverse(),
  );
}

/** Returns the slot from a cached schedule that is newer than `updatedAt`. */
function findNewerListedSlot(slotId: string, updatedAt: number): Slot | undefined {
  return serverCache
    .getQueryCache()
    .findAll({ queryKey: ["schedule"], predicate: ({ state }) => state.dataUpdatedAt > updatedAt })
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as Schedule).items)
    .find((slot) => slot.id === slotId);
}

/** The slot shows at once from the schedule. Its roster arrives with its own request. */
export function useSlot(slotId: string): ScreenQuery<SlotDetail> {
  const query = useScreenQuery(["slot", slotId], (api) =>
    api.slots.get({ params: { id: slotId } }),
  );
  const listedSlot = useSyncExternalStore(subscribeToCache, () =>
    findNewerListedSlot(slotId, query.dataUpdatedAt),
  );
  return listedSlot ? { ...query, data: { ...query.data, ...listedSlot } } : query;
}
