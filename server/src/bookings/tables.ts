import { BOOKING_STATUSES } from "@remada/core/api/bookings";
import { sql } from "drizzle-orm";
import { boolean, check, index, pgEnum, pgTable, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { profiles } from "../accounts/tables";
import { packages } from "../credits/tables";
import { instant } from "../database/columns";
import { slots } from "../timetable/tables";

export const bookingStatusEnum = pgEnum("booking_status", BOOKING_STATUSES);

export const bookings = pgTable(
  "bookings",
  {
    id: uuid().primaryKey().defaultRandom(),
    slot_id: uuid()
      .notNull()
      .references(() => slots.id),
    student_id: uuid()
      .notNull()
      .references(() => profiles.id),
    status: bookingStatusEnum().notNull().default("booked"),
    booked_by: uuid()
      .notNull()
      .references(() => profiles.id),
    package_id: uuid()
      .notNull()
      .references(() => packages.id),
    created_at: instant().notNull(),
    cancelled_at: instant(),
    cancelled_by: uuid().references(() => profiles.id),
    refunded: boolean(),
  },
  (table) => [
    uniqueIndex("bookings_one_per_student_and_slot")
      .on(table.slot_id, table.student_id)
      .where(sql`${table.status} <> 'cancelled'`),
    check(
      "bookings_cancellation_records_refund",
      sql`(${table.status} = 'cancelled') = (${table.refunded} is not null)`,
    ),
    index().on(table.student_id),
  ],
);

export const isNotCancelled = sql`${bookings.status} <> 'cancelled'`;
