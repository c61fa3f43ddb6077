import type { SlotState } from "@remada/core/rules/slot-rules";

import type { Database } from "../database/connection";
import { defineStatement, hideFromPlanner, requireRow } from "../database/queries";

type LockedSlot = SlotState & { id: string; teacher_id: string | null; has_booking: boolean };

const selectSlotForUpdate = defineStatement<[slotId: string, studentId: string | null], LockedSlot>(
  "lock_slot",
  `select id, date, start_time, teacher_id, capacity, booked_count,
    cancelled or removed as cancelled,
    exists (select from closed_days where date = slots.date) as day_closed,
    exists (
      select from bookings where slot_id = $1 and student_id = $2 and status <> 'cancelled'
    ) as has_booking
  from slots where id = $1 for no key update`,
);

/** Locks the slot's row. `has_booking` concerns `studentId`, whose lock the caller already holds. */
export function lockSlot(
  db: Database,
  slotId: string,
  studentId: string | null = null,
): Promise<LockedSlot> {
  return selectSlotForUpdate(db, slotId, studentId).then(requireRow);
}

/** Adds `delta` to booked_count once for each occurrence of a slot in `slotIds`. */
export const adjustBookedCount = defineStatement<[slotIds: string[], delta: 1 | -1]>(
  "update_booked_count",
  `update slots set booked_count = booked_count + $2 * cardinality(array_positions($1, id))
  where id = any(${hideFromPlanner("$1", "uuid[]")})`,
);
