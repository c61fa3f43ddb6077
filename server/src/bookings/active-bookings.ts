import type { Booking } from "@remada/core/api/bookings";
import type { AffectedStudent } from "@remada/core/api/confirmation";
import { and, eq, getTableColumns, type SQL, sql } from "drizzle-orm";

import { profiles } from "../accounts/tables";
import { packages } from "../credits/tables";
import { collateInPortuguese } from "../database/columns";
import type { Database } from "../database/connection";
import { cacheQuery, type PreparableQuery, requireRow } from "../database/queries";
import { slots } from "../timetable/tables";
import { bookings, isNotCancelled } from "./tables";

/** A booking with the student and slot fields that cancelling or moving it needs. */
export type BookingDetail = Booking &
  Pick<AffectedStudent, "name" | "phone" | "language" | "date" | "start_time"> & {
    teacher_id: string | null;
  };

function selectBookingDetails(db: Database, filter?: SQL): PreparableQuery<BookingDetail> {
  return db
    .select({
      ...getTableColumns(bookings),
      package_expires_on: packages.expires_on,
      name: profiles.name,
      phone: profiles.phone,
      language: profiles.language,
      date: slots.date,
      start_time: slots.start_time,
      teacher_id: slots.teacher_id,
    })
    .from(bookings)
    .innerJoin(slots, eq(slots.id, bookings.slot_id))
    .innerJoin(profiles, eq(profiles.id, bookings.student_id))
    .innerJoin(packages, eq(packages.id, bookings.package_id))
    .where(filter)
    .orderBy(
      slots.date,
      slots.start_time,
      slots.id,
      collateInPortuguese(profiles.name),
      bookings.id,
    );
}

const getDetailQuery = cacheQuery((db) =>
  selectBookingDetails(db, eq(bookings.id, sql.placeholder("bookingId"))).prepare("select_booking"),
);

export async function getBookingDetail(db: Database, bookingId: string): Promise<BookingDetail> {
  return requireRow(await getDetailQuery(db).execute({ bookingId }));
}

/** Lists the bookings with status "booked" that match `filter`, earliest lesson first. */
export async function findActiveBookings(db: Database, filter: SQL): Promise<BookingDetail[]> {
  return selectBookingDetails(db, and(isNotCancelled, eq(bookings.status, "booked"), filter));
}

export function toAffectedStudent(
  { id, student_id, name, phone, language, date, start_time }: BookingDetail,
  change: Partial<Pick<AffectedStudent, "reason" | "moved_to">>,
): AffectedStudent {
  const student = { booking_id: id, student_id, name, phone, language, date, start_time };
  return { ...student, reason: null, moved_to: null, ...change };
}
