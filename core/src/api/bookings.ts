import { z } from "zod";

import { cursorField, idField, idParams } from "../input/fields";
import { createPageSchema, type Endpoint, ROLES, STUDENT_OR_ADMIN } from "./endpoint";

export const BOOKING_STATUSES = ["booked", "cancelled", "attended", "no_show"] as const;

const bookingSchema = z
  .object({
    id: z.string(),
    slot_id: z.string(),
    student_id: z.string(),
    status: z.enum(BOOKING_STATUSES),
    booked_by: z.string(),
    package_id: z.string(),
    package_expires_on: z.string().nullable(),
    created_at: z.string(),
    cancelled_at: z.string().nullable(),
    cancelled_by: z.string().nullable(),
    refunded: z.boolean().nullable().describe("null until the booking is cancelled."),
  })
  .meta({ id: "Booking" });

const lessonSchema = bookingSchema.extend({
  date: z.string(),
  start_time: z.string(),
  duration_min: z.number(),
  teacher_name: z.string().nullable(),
});

const newBookingSchema = z.strictObject({ slot_id: idField, student_id: idField.optional() });

const lessonFilterSchema = z.object({
  student_id: idField.optional(),
  scope: z.enum(["upcoming", "history"]),
  cursor: cursorField,
});

export type BookingStatus = (typeof BOOKING_STATUSES)[number];
export type Booking = z.infer<typeof bookingSchema>;
export type NewBooking = z.infer<typeof newBookingSchema>;
export type Lesson = z.infer<typeof lessonSchema>;
export type LessonFilter = z.infer<typeof lessonFilterSchema>;
export type LessonScope = LessonFilter["scope"];

export const bookingEndpoints = {
  list: {
    method: "GET",
    path: "/bookings",
    summary: "List a student's upcoming lessons or history, 50 a page",
    access: ROLES,
    query: lessonFilterSchema,
    response: createPageSchema(lessonSchema),
  },
  create: {
    method: "POST",
    path: "/bookings",
    summary: "Book a slot with one credit. Admins add student_id",
    access: STUDENT_OR_ADMIN,
    body: newBookingSchema,
    successStatus: 201,
    response: bookingSchema,
  },
  cancel: {
    method: "DELETE",
    path: "/bookings/:id",
    summary: "Cancel a booking. After the deadline, only admins can, and they add refund",
    access: STUDENT_OR_ADMIN,
    params: idParams,
    query: z.object({ refund: z.stringbool().optional() }),
    response: bookingSchema,
  },
} satisfies Record<string, Endpoint>;
