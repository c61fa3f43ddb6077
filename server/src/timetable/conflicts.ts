import type { Conflict } from "@remada/core/api/confirmation";
import { addDays, getWeekday, MINUTES_PER_DAY, toMinuteOfDay } from "@remada/core/rio-time";
import { and, between, not } from "drizzle-orm";

import type { Database } from "../database/connection";
import { doSeasonsOverlap, type Season } from "./seasons";
import { hasSameTiming } from "./slot-plan";
import { slots, type StoredSlot, type StoredTemplate } from "./tables";

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** A template, or a slot expressed as a weekly class with a one-lesson season. */
export type WeeklyClass = Season &
  Pick<StoredTemplate, "weekday" | "start_time" | "duration_min" | "teacher_id">;

type DatedClass = Pick<StoredSlot, "date" | "start_time" | "duration_min" | "teacher_id">;

export function toWeeklyClass(slot: DatedClass): WeeklyClass {
  const endMinute = toMinuteOfDay(slot.start_time) + slot.duration_min;
  const lastDate = endMinute > MINUTES_PER_DAY ? addDays(slot.date, 1) : slot.date;
  return { ...slot, weekday: getWeekday(slot.date), first_date: slot.date, last_date: lastDate };
}

function startsDuring(first: WeeklyClass, second: WeeklyClass): boolean {
  const toMinuteOfWeek = ({ weekday, start_time }: WeeklyClass): number =>
    weekday * MINUTES_PER_DAY + toMinuteOfDay(start_time);
  const offset =
    (toMinuteOfWeek(first) - toMinuteOfWeek(second) + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;
  return offset < second.duration_min;
}

export function doClassesOverlap(left: WeeklyClass, right: WeeklyClass): boolean {
  return doSeasonsOverlap(left, right) && (startsDuring(left, right) || startsDuring(right, left));
}

/** Finds the classes in `others` that `candidate` repeats or whose teacher it double-books. */
export function findConflicts(candidate: WeeklyClass, others: WeeklyClass[]): Conflict[] {
  const conflicts: Conflict[] = [];
  for (const other of others) {
    if (other.teacher_id !== candidate.teacher_id || !doClassesOverlap(candidate, other)) continue;
    const { weekday, start_time } = other;
    if (hasSameTiming(candidate, other)) conflicts.push({ kind: "duplicate", weekday, start_time });
    else if (other.teacher_id) conflicts.push({ kind: "teacher_overlap", weekday, start_time });
  }
  return conflicts;
}

export async function findSlotConflicts(
  db: Database,
  slot: DatedClass & { id?: string },
): Promise<Conflict[]> {
  const nearbySlots = await db
    .select()
    .from(slots)
    .where(
      and(
        between(slots.date, addDays(slot.date, -1), addDays(slot.date, 1)),
        not(slots.removed),
        not(slots.cancelled),
      ),
    )
    .orderBy(slots.date, slots.start_time, slots.id);
  const others = nearbySlots.filter((other) => other.id !== slot.id);
  return findConflicts(toWeeklyClass(slot), others.map(toWeeklyClass));
}
