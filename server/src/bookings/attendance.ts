import type { Attendance } from "@remada/core/api/slots";
import { DomainError } from "@remada/core/errors";
import { hasStarted } from "@remada/core/rules/slot-rules";
import { and, eq, inArray } from "drizzle-orm";

import type { Context } from "../context";
import { lockSlot } from "../slots/occupancy";
import { bookings, isNotCancelled } from "./tables";

export async function markAttendance(
  { db, now }: Context,
  slotId: string,
  { booking_ids, status }: Attendance,
): Promise<void> {
  const slot = await lockSlot(db, slotId);
  if (!hasStarted(slot, now)) throw new DomainError("slot_not_started");
  const { rowCount } = await db
    .update(bookings)
    .set({ status })
    .where(and(eq(bookings.slot_id, slotId), inArray(bookings.id, booking_ids), isNotCancelled));
  if (rowCount !== new Set(booking_ids).size) throw new DomainError("booking_not_active");
}
