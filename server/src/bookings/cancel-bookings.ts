import type { AffectedStudent } from "@remada/core/api/confirmation";
import { DomainError } from "@remada/core/errors";

import type { Context } from "../context";
import { refundCredits } from "../credits/refund";
import { defineStatement, hideFromPlanner } from "../database/queries";
import { type NewNotice, toLessonReference, writeNotices } from "../notices/write-notices";
import { adjustBookedCount } from "../slots/occupancy";
import { type BookingDetail, toAffectedStudent } from "./active-bookings";

/** Why bookings are cancelled. It becomes the student's notice. Whole lessons always refund. */
export type CancellationCause =
  | { kind: "booking_cancelled"; refunded: boolean }
  | { kind: "day_closed" | "lesson_cancelled"; reason: string | null };

const markCancelled = defineStatement<
  [bookingIds: string[], now: string, actorId: string, refunded: boolean],
  { id: string }
>(
  "cancel_bookings",
  `update bookings set status = 'cancelled', cancelled_at = $2, cancelled_by = $3, refunded = $4
  where id = any(${hideFromPlanner("$1", "uuid[]")}) and status = 'booked' returning id`,
);

function buildTeacherNotices(details: BookingDetail[], cause: CancellationCause): NewNotice[] {
  if (cause.kind === "booking_cancelled") {
    return details.map((booking) => ({
      profile_id: booking.teacher_id,
      content: {
        ...toLessonReference(booking),
        kind: "student_cancelled",
        student_name: booking.name,
      },
    }));
  }
  const oneBookingPerSlot = new Map(details.map((booking) => [booking.slot_id, booking]));
  return [...oneBookingPerSlot.values()].map((booking) => ({
    profile_id: booking.teacher_id,
    content: { ...toLessonReference(booking), kind: "class_cancelled" },
  }));
}

/**
 * Cancels, refunds and notifies. Every cancellation goes through this function.
 * The caller holds the exclusive lock, or the locks of the student and the slot.
 */
export async function cancelBookings(
  context: Context,
  details: BookingDetail[],
  cause: CancellationCause,
): Promise<AffectedStudent[]> {
  if (details.length === 0) return [];
  const { db, actor, now } = context;
  const isWholeLesson = cause.kind !== "booking_cancelled";
  const refunded = isWholeLesson || cause.refunded;

  const bookingIds = details.map((booking) => booking.id);
  const cancelledRows = await markCancelled(db, bookingIds, now.toISOString(), actor.id, refunded);
  if (cancelledRows.length !== details.length) throw new DomainError("booking_not_active");

  await adjustBookedCount(
    db,
    details.map((booking) => booking.slot_id),
    -1,
  );
  if (refunded) await refundCredits(context, details);
  await writeNotices(context, [
    ...details.map((booking) => ({
      profile_id: booking.student_id,
      content: { ...toLessonReference(booking), ...cause },
    })),
    ...buildTeacherNotices(details, cause),
  ]);
  return details.map((booking) =>
    toAffectedStudent(booking, { reason: isWholeLesson ? cause.reason : null }),
  );
}
