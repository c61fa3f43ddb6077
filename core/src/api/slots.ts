import { z } from "zod";

import {
  allowBlank,
  createIntegerField,
  dateField,
  idField,
  idParams,
  timeField,
} from "../input/fields";
import { BOOKING_STATUSES } from "./bookings";
import { closedDaySchema, reasonField } from "./closed-days";
import { affectedListSchema, confirmField } from "./confirmation";
import {
  ADMIN_ONLY,
  createPageSchema,
  dateRangeQuery,
  type Endpoint,
  ROLES,
  STAFF_ROLES,
} from "./endpoint";
import { LEVELS } from "./profile";

const MAX_CAPACITY = 30;
const capacityField = createIntegerField(1, MAX_CAPACITY);

/** The fields that a slot inherits from its template. */
export const classFieldsSchema = z.strictObject({
  start_time: timeField,
  duration_min: createIntegerField(30, 240),
  teacher_id: allowBlank(idField),
  capacity: capacityField,
});

const slotSchema = z
  .object({
    id: z.string(),
    date: z.string(),
    start_time: z.string(),
    duration_min: z.number(),
    teacher_id: z.string().nullable(),
    teacher_name: z.string().nullable(),
    capacity: z.number(),
    booked_count: z.number(),
    unmarked_count: z.number().describe("Bookings of a started slot with no attendance mark."),
    template_id: z.string().nullable(),
    differs_from_timetable: z.boolean(),
    cancelled: z.boolean(),
    day_closed: z.boolean(),
    closed_reason: z.string().nullable(),
    status: z.enum(["open", "full", "closed", "past"]),
    my_booking: z
      .object({
        id: z.string(),
        status: z.enum(BOOKING_STATUSES),
        package_expires_on: z.string().nullable(),
      })
      .nullable(),
  })
  .meta({ id: "Slot" });

const rosterEntrySchema = z.object({
  booking_id: z.string(),
  student_id: z.string(),
  name: z.string(),
  level: z.enum(LEVELS).nullable(),
  photo_url: z.string().nullable(),
  status: z.enum(BOOKING_STATUSES),
});

const slotDetailSchema = slotSchema
  .extend({ roster: z.array(rosterEntrySchema).optional().describe("Staff only.") })
  .meta({ id: "SlotDetail" });

const scheduleSchema = createPageSchema(slotSchema).extend({
  closed_days: z.array(closedDaySchema),
});

const scheduleFilterSchema = dateRangeQuery.safeExtend({ unmarked: z.stringbool().optional() });

export const newSlotSchema = classFieldsSchema.extend({ date: dateField, confirm: confirmField });
export const capacityChangeSchema = z.strictObject({ capacity: capacityField });
export const slotCancellationSchema = z.strictObject({
  reason: reasonField,
  confirm: confirmField,
});

export const substitutionSchema = z.strictObject({
  teacher_id: idField.nullable(),
  confirm: confirmField,
});

const slotResetSchema = z.strictObject({
  confirm: confirmField,
  move_booked: z.boolean().optional(),
});

const attendanceSchema = z.strictObject({
  booking_ids: z.array(idField).min(1).max(MAX_CAPACITY),
  status: z.enum(["attended", "no_show", "booked"]).describe("booked clears the mark."),
});

export type Slot = z.infer<typeof slotSchema>;
export type SlotStatus = Slot["status"];
export type SlotDetail = z.infer<typeof slotDetailSchema>;
export type RosterEntry = z.infer<typeof rosterEntrySchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
export type ScheduleFilter = z.infer<typeof scheduleFilterSchema>;
export type NewSlot = z.infer<typeof newSlotSchema>;
export type SlotCancellation = z.infer<typeof slotCancellationSchema>;
export type Substitution = z.infer<typeof substitutionSchema>;
export type SlotReset = z.infer<typeof slotResetSchema>;
export type Attendance = z.infer<typeof attendanceSchema>;

const adminSlotChange = {
  access: ADMIN_ONLY,
  params: idParams,
  response: slotDetailSchema,
} as const;

export const slotEndpoints = {
  list: {
    method: "GET",
    path: "/slots",
    summary: "List the slots and closed days of a date or a range",
    access: ROLES,
    query: scheduleFilterSchema,
    response: scheduleSchema,
  },
  get: {
    method: "GET",
    path: "/slots/:id",
    summary: "Get one slot; for staff, with its roster",
    access: ROLES,
    params: idParams,
    response: slotDetailSchema,
  },
  create: {
    method: "POST",
    path: "/slots",
    summary: "Add a one-off lesson",
    access: ADMIN_ONLY,
    body: newSlotSchema,
    successStatus: 201,
    response: slotDetailSchema,
  },
  setCapacity: {
    ...adminSlotChange,
    method: "PUT",
    path: "/slots/:id/capacity",
    summary: "Override one slot's capacity",
    body: capacityChangeSchema,
  },
  setTeacher: {
    ...adminSlotChange,
    method: "PUT",
    path: "/slots/:id/teacher",
    summary: "Override one slot's teacher",
    body: substitutionSchema,
  },
  cancel: {
    ...adminSlotChange,
    method: "POST",
    path: "/slots/:id/cancel",
    summary: "Cancel one lesson and refund its bookings",
    body: slotCancellationSchema,
    response: affectedListSchema,
  },
  reset: {
    ...adminSlotChange,
    method: "POST",
    path: "/slots/:id/reset",
    summary: "Clear a slot's overrides and cancellation",
    body: slotResetSchema,
    response: affectedListSchema,
  },
  markAttendance: {
    method: "PUT",
    path: "/slots/:id/attendance",
    summary: "Mark bookings of a started slot as attended or no-show",
    access: STAFF_ROLES,
    params: idParams,
    body: attendanceSchema,
    response: slotDetailSchema,
  },
} satisfies Record<string, Endpoint>;
