import type { AffectedStudent } from "@remada/core/api/confirmation";
import { DomainError } from "@remada/core/errors";
import { and, eq, sql } from "drizzle-orm";

import type { Context } from "../context";
import { refundCredits } from "../credits/refund";
import { cacheQuery, matchIds } from "../database/queries";
import { type NewNotice, toLessonReference, writeNotices } from "../notices/write-notices";
import { adjustBookedCount } from "../slots/occupancy";
import { type BookingDetail, toAffectedStudent } from "./active-bookings";
import { bookings } from "./tables";

/** Why bookings are cancelled. It becomes the student's notice. Whole lessons always refund. */
export type CancellationCause =
  | { kind: "booking_cancelled"; refunded: boolean }
  | { kind: "day_closed" | "lesson_cancelled"; reason: string | null };

const getCancelQuery = cacheQuery((db) =>
  db
    .update(bookings)
    .set({
      status: "cancelled",
      cancelled_at: sql`${sql.placeholder("now")}`,
      cancelled_by: sql`${sql.placeholder("actorId")}`,
      refunded: sql`${sql.placeholder("refunded")}`,
    })
    .where(and(matchIds(bookings.id), eq(bookings.status, "booked")))
    .prepare("cancel_bookings"),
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
  const isSingle = cause.kind === "booking_cancelled";
  const refunded = isSingle ? cause.refunded : true;

  const { rowCount } = await getCancelQuery(db).execute({
    ids: details.map((booking) => booking.id),
    now: now.toISOString(),
    actorId: actor.id,
    refunded,
  });
  if (rowCount !== details.length) throw new DomainError("booking_not_active");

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
    toAffectedStudent(booking, { reason: isSingle ? null : cause.reason }),
  );
}
