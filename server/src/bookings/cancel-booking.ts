import type { Booking } from "@remada/core/api/bookings";
import { DomainError } from "@remada/core/errors";
import { decideRefund } from "@remada/core/rules/booking-rules";

import { lockStudent } from "../accounts/lock-student";
import type { Context } from "../context";
import { requireRow } from "../database/queries";
import { lockSlot } from "../slots/occupancy";
import { selectBooking } from "./active-bookings";
import { cancelBookings } from "./cancel-bookings";

export async function cancelBooking(
  context: Context,
  bookingId: string,
  refundChoice?: boolean,
): Promise<Booking> {
  const { db, actor, now } = context;
  // The status can change before the locks are taken, so cancelBookings checks it again.
  const booking = requireRow(await selectBooking(db, bookingId));
  if (actor.role !== "admin" && booking.student_id !== actor.id) throw new DomainError("not_found");
  if (booking.status !== "booked") throw new DomainError("booking_not_active");
  const refunded = decideRefund(booking, { role: actor.role, refundChoice }, now);

  await lockStudent(db, booking.student_id);
  await lockSlot(db, booking.slot_id);
  await cancelBookings(context, [booking], { kind: "booking_cancelled", refunded });
  return {
    ...booking,
    status: "cancelled",
    cancelled_at: now.toISOString(),
    cancelled_by: actor.id,
    refunded,
  };
}
