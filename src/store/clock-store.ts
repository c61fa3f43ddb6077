import { create } from "zustand";

// Smaller differences are network latency.
const OFFSET_TOLERANCE_MS = 2_000;

type ClockState = {
  /** Server time minus device time. */
  offsetMs: number;
  /** Server time at the latest tick. */
  now: Date;
};

export const useClockStore = create<ClockState>(() => ({ offsetMs: 0, now: new Date() }));

export function getServerTime(): Date {
  return new Date(Date.now() + useClockStore.getState().offsetMs);
}

export function tickClock(): void {
  useClockStore.setState({ now: getServerTime() });
}

export function synchronizeClock(serverTime: Date): void {
  const offsetMs = serverTime.getTime() - Date.now();
  if (Math.abs(offsetMs - useClockStore.getState().offsetMs) > OFFSET_TOLERANCE_MS) {
    useClockStore.setState({ offsetMs, now: serverTime });
  }
}
