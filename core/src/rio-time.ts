import { fromZonedTime } from "date-fns-tz";

const RIO_TIME_ZONE = "America/Sao_Paulo";
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

/** The booking window is today through today + WINDOW_DAYS. */
const WINDOW_DAYS = 30;

export type WallTime = { date: string; time: string };
export type DateRange = { date: string; to: string };

const MAX_MEMOIZED_ENTRIES = 5_000;

// Each zone conversion calls Intl, and one schedule response needs hundreds of them.
function memoizeByKey<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const cached = cache.get(key);
    if (cached !== undefined) return cached;
    if (cache.size >= MAX_MEMOIZED_ENTRIES) cache.clear();
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}

const parseWallTime = memoizeByKey((text: string) => fromZonedTime(text, RIO_TIME_ZONE).getTime());

// date-fns-tz formats through the host's local time, which is wrong in an hour that the host skips.
const wallTimeFormat = new Intl.DateTimeFormat("en-US", {
  timeZone: RIO_TIME_ZONE,
  hourCycle: "h23",
  year: "numeric",
  month: "2-digit",
  day: "2-digit",
  hour: "2-digit",
  minute: "2-digit",
});

const formatEpochMinute = memoizeByKey((epochMinute: number): WallTime => {
  const parts = wallTimeFormat.formatToParts(epochMinute * MINUTE_MS);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
});

/** Converts a Rio date (YYYY-MM-DD) and time (HH:mm) to an instant. */
export function toInstant(date: string, time: string): Date {
  return new Date(parseWallTime(`${date}T${time}:00`));
}

export function toRioWallTime(instant: Date): WallTime {
  return formatEpochMinute(Math.floor(instant.getTime() / MINUTE_MS));
}

export function getRioDate(instant: Date): string {
  return toRioWallTime(instant).date;
}

export function getBookingWindow(now: Date): DateRange {
  const today = getRioDate(now);
  return { date: today, to: addDays(today, WINDOW_DAYS) };
}

export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

// Date-only strings parse as UTC, so the calendar functions below ignore the host's zone.

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(firstDate: string, lastDate: string): number {
  return (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS;
}

/** Lists every date from `firstDate` through `lastDate`, inclusive. */
export function listDates(firstDate: string, lastDate: string): string[] {
  const length = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({ length }, (_, index) => addDays(firstDate, index));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}
