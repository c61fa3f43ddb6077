import { isDeepStrictEqual } from "node:util";

import type { AffectedStudent, Conflict } from "@remada/core/api/confirmation";
import { eq } from "drizzle-orm";

import {
  type BookingDetail,
  listActiveBookingsInSlots,
  toAffectedStudent,
} from "../bookings/active-bookings";
import { cancelBookings } from "../bookings/cancel-bookings";
import type { Context } from "../context";
import { requireConfirmation, toLessonEffects } from "../http/confirmation";
import { toLessonReference, writeNotices } from "../notices/write-notices";
import { hasSameTiming, type SlotPlan } from "./slot-plan";
import { slots, type StoredSlot } from "./tables";

async function notifyOfMove(
  context: Context,
  bookings: BookingDetail[],
  { start_time, duration_min }: StoredSlot,
): Promise<AffectedStudent[]> {
  await writeNotices(
    context,
    bookings.map((booking) => ({
      profile_id: booking.student_id,
      content: {
        ...toLessonReference(booking),
        kind: "lesson_moved",
        new_start_time: start_time,
        new_duration_min: duration_min,
      },
    })),
  );
  return bookings.map((booking) =>
    toAffectedStudent(booking, { moved_to: { start_time, duration_min } }),
  );
}

/** Confirms and applies `plans`, which are in date order. Requires the exclusive lock. */
export async function applySlotPlans(
  context: Context,
  plans: SlotPlan[],
  conflicts: Conflict[],
  confirm?: string,
): Promise<AffectedStudent[]> {
  const { db } = context;
  const slotIds = plans.map(({ before }) => before.id);
  const allBookings = await listActiveBookingsInSlots(db, slotIds);
  const getBookings = (slot: StoredSlot): BookingDetail[] =>
    allBookings.filter((booking) => booking.slot_id === slot.id);

  const emptyPlans = plans.filter(({ before }) => before.booked_count === 0 && !before.removed);
  requireConfirmation(
    {
      lessons: plans.flatMap(({ before, outcomes }) =>
        outcomes.flatMap((outcome) => toLessonEffects(getBookings(before), outcome)),
      ),
      conflicts,
      moved_empty_count: emptyPlans.filter(({ before, after }) => !hasSameTiming(before, after))
        .length,
      removed_empty_count: emptyPlans.filter(({ after }) => after.removed).length,
    },
    confirm,
  );

  const affected: AffectedStudent[] = [];
  for (const { before, after } of plans) {
    if (isDeepStrictEqual(before, after)) continue;
    await db.update(slots).set(after).where(eq(slots.id, after.id));
    if (after.cancelled && !before.cancelled) {
      const cause = { kind: "lesson_cancelled", reason: null } as const;
      affected.push(...(await cancelBookings(context, getBookings(before), cause)));
    } else if (!hasSameTiming(before, after)) {
      affected.push(...(await notifyOfMove(context, getBookings(before), after)));
    }
  }
  return affected;
}
