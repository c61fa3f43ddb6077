import type { Booking } from "@remada/core/api/bookings";
import type { AffectedStudent } from "@remada/core/api/confirmation";

import { PORTUGUESE_COLLATION } from "../database/columns";
import { defineStatement } from "../database/queries";

/** A booking with the student and slot fields that cancelling or moving it needs. */
export type BookingDetail = Booking &
  Pick<AffectedStudent, "name" | "phone" | "language" | "date" | "start_time"> & {
    teacher_id: string | null;
  };

export const BOOKING_COLUMNS = `bookings.id, slot_id, bookings.student_id, status, booked_by,
  package_id, bookings.created_at, cancelled_at, cancelled_by, refunded`;

const SELECT_DETAILS = `
  select ${BOOKING_COLUMNS}, expires_on as package_expires_on,
    name, phone, language, date, start_time, teacher_id
  from bookings
  join slots on slots.id = slot_id
  join profiles on profiles.id = bookings.student_id
  join packages on packages.id = package_id`;

const EARLIEST_FIRST = `order by date, start_time, slot_id, name ${PORTUGUESE_COLLATION}, bookings.id`;

export const selectBooking = defineStatement<[bookingId: string], BookingDetail>(
  "select_booking",
  `${SELECT_DETAILS} where bookings.id = $1`,
);

export const listActiveBookingsOfStudent = defineStatement<[studentId: string], BookingDetail>(
  "select_active_bookings_of_student",
  `${SELECT_DETAILS} where status = 'booked' and bookings.student_id = $1 ${EARLIEST_FIRST}`,
);

export const listActiveBookingsInSlots = defineStatement<[slotIds: string[]], BookingDetail>(
  "select_active_bookings_in_slots",
  `${SELECT_DETAILS} where status = 'booked' and slot_id = any($1) ${EARLIEST_FIRST}`,
);

export const listActiveBookingsOnDates = defineStatement<[dates: string[]], BookingDetail>(
  "select_active_bookings_on_dates",
  `${SELECT_DETAILS} where status = 'booked' and date = any($1) ${EARLIEST_FIRST}`,
);

export function toAffectedStudent(
  { id, student_id, name, phone, language, date, start_time }: BookingDetail,
  change: Partial<Pick<AffectedStudent, "reason" | "moved_to">>,
): AffectedStudent {
  const student = { booking_id: id, student_id, name, phone, language, date, start_time };
  return { ...student, reason: null, moved_to: null, ...change };
}
