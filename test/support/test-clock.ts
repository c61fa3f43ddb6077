import { addMilliseconds, toInstant } from "@remada/core/rio-time";

import { TODAY } from "./school-actions";

/** A clock that stands at TODAY 08:00 in Rio until a test moves it. */
export function createTestClock() {
  let now = toInstant(TODAY, "08:00");
  return {
    getNow: () => now,
    setClock: (date: string, time: string, offsetMs = 0) => {
      now = addMilliseconds(toInstant(date, time), offsetMs);
    },
  };
}
