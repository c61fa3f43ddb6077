import { MINUTE_MS } from "@remada/core/rio-time";
import { useEffect, useRef } from "react";

import { useNow, useToday } from "@/hooks/use-now";
import { refreshQueries } from "@/lib/query/server-cache";
import { getServerTime, tickClock } from "@/store/clock-store";

/** Advances the clock just after each whole minute, and refreshes all data when Rio's date changes. */
export function ClockTicker(): null {
  const now = useNow();
  const today = useToday();
  const previousDate = useRef(today);

  useEffect(() => {
    const timeout = setTimeout(tickClock, MINUTE_MS - (getServerTime().getTime() % MINUTE_MS) + 1);
    return () => clearTimeout(timeout);
  }, [now]);

  useEffect(() => {
    if (previousDate.current === today) return;
    previousDate.current = today;
    void refreshQueries();
  }, [today]);

  return null;
}
