import type { Language } from "@remada/core/api/profile";
import { addDays, getWeekday, MINUTE_MS, toRioWallTime } from "@remada/core/rio-time";
import type { SlotStart } from "@remada/core/rules/slot-rules";
import type { Locale } from "date-fns";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { enGB } from "date-fns/locale/en-GB";
import { ptBR } from "date-fns/locale/pt-BR";

import { toLocalNoon } from "@/lib/date-picker/local-date";

const REFERENCE_SUNDAY = "2023-01-01";

export type Formatter = {
  formatWeekday: (weekday: number) => string;
  formatShortWeekday: (weekday: number) => string;
  /** "Thursday, 7 January" */
  formatDay: (date: string) => string;
  /** "7 January 2027" */
  formatFullDate: (date: string) => string;
  /** "7 Jan" */
  formatShortDate: (date: string) => string;
  /** "Thu, 7 Jan, 09:30" */
  formatLessonStart: (lesson: SlotStart) => string;
  /** "7 Jan 2027, 09:30", in Rio time */
  formatInstant: (isoInstant: string) => string;
  /** "3 hours ago" */
  formatAge: (ageMs: number) => string;
  formatDecimal: (value: number, minimumFractionDigits: number) => string;
  formatMetres: (value: number, minimumFractionDigits: number) => string;
};

type DatePatterns = { day: string; full: string; short: string };

function createFormatter(locale: Locale, patterns: DatePatterns): Formatter {
  const formatDate = (date: string, pattern: string): string =>
    format(toLocalNoon(date), pattern, { locale });

  function formatWeekday(weekday: number): string {
    const name = formatDate(addDays(REFERENCE_SUNDAY, weekday), "EEEE").replace("-feira", "");
    return name.charAt(0).toUpperCase() + name.slice(1);
  }
  const formatShortWeekday = (weekday: number): string => formatWeekday(weekday).slice(0, 3);
  const formatDecimal = (value: number, minimumFractionDigits: number): string =>
    value.toLocaleString(locale.code, { minimumFractionDigits, maximumFractionDigits: 2 });

  return {
    formatWeekday,
    formatShortWeekday,
    formatDecimal,
    formatDay: (date) => `${formatWeekday(getWeekday(date))}, ${formatDate(date, patterns.day)}`,
    formatFullDate: (date) => formatDate(date, patterns.full),
    formatShortDate: (date) => formatDate(date, patterns.short),
    formatLessonStart: ({ date, start_time }) =>
      `${formatShortWeekday(getWeekday(date))}, ${formatDate(date, patterns.short)}, ${start_time}`,
    formatInstant: (isoInstant) => {
      const { date, time } = toRioWallTime(new Date(isoInstant));
      return `${formatDate(date, `${patterns.short} yyyy`)}, ${time}`;
    },
    formatAge: (ageMs) =>
      formatDistanceStrict(0, Math.max(ageMs, MINUTE_MS), { locale, addSuffix: true }),
    formatMetres: (value, minimumFractionDigits) =>
      `${formatDecimal(value, minimumFractionDigits)} m`,
  };
}

export const formatters: Record<Language, Formatter> = {
  pt: createFormatter(ptBR, {
    day: "d 'de' MMMM",
    full: "d 'de' MMMM 'de' yyyy",
    short: "d MMM'.'",
  }),
  en: createFormatter(enGB, { day: "d MMMM", full: "d MMMM yyyy", short: "d MMM" }),
};

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
