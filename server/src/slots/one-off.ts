import type { NewSlot } from "@remada/core/api/slots";
import { createFieldError, DomainError } from "@remada/core/errors";
import { getBookingWindow } from "@remada/core/rio-time";
import { hasStarted } from "@remada/core/rules/slot-rules";

import { listClosedDays } from "../closed-days/list";
import type { Context } from "../context";
import { requireRow } from "../database/queries";
import { requireConfirmation } from "../http/confirmation";
import { findSlotConflicts } from "../timetable/conflicts";
import { slots } from "../timetable/tables";
import { assertTeacher } from "../timetable/teachers";

/** Returns the new slot's id. */
export async function createOneOffSlot(
  { db, now }: Context,
  { confirm, ...fields }: NewSlot,
): Promise<string> {
  const slot = { ...fields, teacher_id: fields.teacher_id ?? null };
  const window = getBookingWindow(now);
  if (slot.date < window.date) throw createFieldError("date", "in_past");
  if (slot.date > window.to) throw createFieldError("date", "beyond_window");
  if (hasStarted(slot, now)) throw createFieldError("start_time", "in_past");
  const closures = await listClosedDays(db, slot.date, slot.date);
  if (closures.length > 0) throw new DomainError("day_already_closed");

  await assertTeacher(db, slot.teacher_id);
  requireConfirmation({ conflicts: await findSlotConflicts(db, slot) }, confirm);
  return requireRow(await db.insert(slots).values(slot).returning({ id: slots.id })).id;
}
