import { createFieldError } from "@remada/core/errors";
import { getRioDate, getWeekday } from "@remada/core/rio-time";
import { type SQL, sql } from "drizzle-orm";

import { slotTemplates, type StoredTemplate } from "./tables";

/** An inclusive date range. null leaves that end open. */
export type Season = Pick<StoredTemplate, "first_date" | "last_date">;

function endsBefore(earlier: Season, later: Season): boolean {
  return (
    earlier.last_date !== null && later.first_date !== null && earlier.last_date < later.first_date
  );
}

export function doSeasonsOverlap(left: Season, right: Season): boolean {
  return !endsBefore(left, right) && !endsBefore(right, left);
}

export function assertValidSeason({ first_date, last_date }: Season, now: Date): void {
  if (!last_date) return;
  if (first_date && last_date < first_date)
    throw createFieldError("last_date", "before_first_date");
  if (last_date < getRioDate(now)) throw createFieldError("last_date", "in_past");
}

/** Returns whether `template` schedules a lesson on `date`. */
export function coversDate(template: StoredTemplate, date: string): boolean {
  return (
    template.active &&
    template.weekday === getWeekday(date) &&
    doSeasonsOverlap(template, { first_date: date, last_date: date })
  );
}

/** Matches the templates whose season has not ended. */
export function filterCurrentTemplates(now: Date): SQL {
  return sql`coalesce(${slotTemplates.last_date}, 'infinity') >= ${getRioDate(now)}`;
}
