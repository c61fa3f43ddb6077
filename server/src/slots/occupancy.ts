import type { SlotState } from "@remada/core/rules/slot-rules";
import { eq, sql } from "drizzle-orm";

import type { Database } from "../database/connection";
import { cacheQuery, countOccurrences, matchIds, requireRow } from "../database/queries";
import { slots } from "../timetable/tables";

type LockedSlot = SlotState & { id: string; teacher_id: string | null; has_booking: boolean };

const getLockQuery = cacheQuery((db) =>
  db
    .select({
      id: slots.id,
      date: slots.date,
      start_time: slots.start_time,
      teacher_id: slots.teacher_id,
      capacity: slots.capacity,
      booked_count: slots.booked_count,
      cancelled: sql<boolean>`cancelled or removed`,
      day_closed: sql<boolean>`exists (select from closed_days where date = slots.date)`,
      has_booking: sql<boolean>`exists (
        select from bookings where slot_id = slots.id and status <> 'cancelled'
          and student_id = ${sql.placeholder("studentId")}
      )`,
    })
    .from(slots)
    .where(eq(slots.id, sql.placeholder("slotId")))
    .for("no key update")
    .prepare("lock_slot"),
);

/** Locks the slot's row. `has_booking` concerns `studentId`, whose lock the caller already holds. */
export async function lockSlot(
  db: Database,
  slotId: string,
  studentId: string | null = null,
): Promise<LockedSlot> {
  return requireRow(await getLockQuery(db).execute({ slotId, studentId }));
}

const getCountQuery = cacheQuery((db) =>
  db
    .update(slots)
    .set({
      booked_count: sql`${slots.booked_count} + ${sql.placeholder("delta")} * ${countOccurrences(slots.id)}`,
    })
    .where(matchIds(slots.id))
    .prepare("update_booked_count"),
);

/** Adds `delta` to booked_count once for each occurrence of a slot in `ids`. */
export async function adjustBookedCount(db: Database, ids: string[], delta: 1 | -1): Promise<void> {
  await getCountQuery(db).execute({ ids, delta });
}
