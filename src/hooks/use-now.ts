import { getRioDate } from "@remada/core/rio-time";

import { useClockStore } from "@/store/clock-store";

/** Returns server time, updated each minute. Every cut-off falls on a whole minute. */
export function useNow(): Date {
  return useClockStore((state) => state.now);
}

export function useToday(): string {
  return useClockStore((state) => getRioDate(state.now));
}
