import type { AffectedList } from "@remada/core/api/confirmation";
import type { SlotCancellation, SlotReset, Substitution } from "@remada/core/api/slots";
import { DomainError } from "@remada/core/errors";
import { assertCapacityCoversBookings, hasStarted } from "@remada/core/rules/slot-rules";
import { and, eq, not } from "drizzle-orm";

import { listActiveBookingsInSlots } from "../bookings/active-bookings";
import { cancelBookings } from "../bookings/cancel-bookings";
import type { Context } from "../context";
import type { Database } from "../database/connection";
import { requireRow } from "../database/queries";
import { requireConfirmation, toLessonEffects } from "../http/confirmation";
import { applySlotPlans } from "../timetable/apply-plans";
import { findSlotConflicts } from "../timetable/conflicts";
import { planSlot } from "../timetable/slot-plan";
import { slots, slotTemplates, type StoredSlot } from "../timetable/tables";
import { assertTeacher } from "../timetable/teachers";

function lockStoredSlot(db: Database, slotId: string): Promise<StoredSlot> {
  return db
    .select()
    .from(slots)
    .where(and(eq(slots.id, slotId), not(slots.removed)))
    .for("no key update")
    .then(requireRow);
}

async function lockComingSlot({ db, now }: Context, slotId: string): Promise<StoredSlot> {
  const slot = await lockStoredSlot(db, slotId);
  if (hasStarted(slot, now)) throw new DomainError("slot_started");
  return slot;
}

export async function overrideCapacity(
  context: Context,
  slotId: string,
  capacity: number,
): Promise<void> {
  const slot = await lockComingSlot(context, slotId);
  assertCapacityCoversBookings(capacity, slot.booked_count);
  await context.db
    .update(slots)
    .set({ capacity, capacity_overridden: true })
    .where(eq(slots.id, slotId));
}

export async function overrideTeacher(
  context: Context,
  slotId: string,
  { teacher_id, confirm }: Substitution,
): Promise<void> {
  const { db } = context;
  const slot = await lockComingSlot(context, slotId);
  await assertTeacher(db, teacher_id);
  requireConfirmation({ conflicts: await findSlotConflicts(db, { ...slot, teacher_id }) }, confirm);
  await db.update(slots).set({ teacher_id, teacher_overridden: true }).where(eq(slots.id, slotId));
}

/** A started lesson can be cancelled too: the sea may turn after the start time. */
export async function cancelSlot(
  context: Context,
  slotId: string,
  { reason, confirm }: SlotCancellation,
): Promise<AffectedList> {
  const { db } = context;
  const slot = await lockStoredSlot(db, slotId);
  if (slot.cancelled) throw new DomainError("slot_closed");
  const bookings = await listActiveBookingsInSlots(db, [slotId]);
  requireConfirmation({ lessons: toLessonEffects(bookings, "cancelled") }, confirm);

  await db
    .update(slots)
    .set({ cancelled: true, cancel_reason: reason })
    .where(eq(slots.id, slotId));
  return {
    affected: await cancelBookings(context, bookings, { kind: "lesson_cancelled", reason }),
  };
}

export async function resetSlot(
  context: Context,
  slotId: string,
  choices: SlotReset,
): Promise<AffectedList> {
  const { db, now } = context;
  const slot = await lockComingSlot(context, slotId);
  if (!slot.template_id) throw new DomainError("slot_not_in_timetable");
  const [template] = await db
    .select()
    .from(slotTemplates)
    .where(eq(slotTemplates.id, slot.template_id));

  const withoutOverrides = {
    ...slot,
    time_overridden: false,
    teacher_overridden: false,
    capacity_overridden: false,
    cancelled: false,
    cancel_reason: null,
  };
  const plan = { ...planSlot(withoutOverrides, { template }, choices, now), before: slot };
  if (plan.after.removed) throw new DomainError("slot_not_in_timetable");
  const conflicts = await findSlotConflicts(db, plan.after);
  return { affected: await applySlotPlans(context, [plan], conflicts, choices.confirm) };
}
