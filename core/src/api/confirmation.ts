import { z } from "zod";

import { LANGUAGES } from "./profile";

export const confirmField = z
  .string()
  .max(100)
  .optional()
  .describe("details.confirm from the confirmation_required response.");

const lessonEffectSchema = z.object({
  slot_id: z.string(),
  date: z.string(),
  start_time: z.string(),
  outcome: z
    .enum(["cancelled", "started", "movable", "unmovable", "dropped", "capacity_floor"])
    .describe(
      "cancelled: bookings are refunded. started: refunded only with cancel_started. " +
        "movable: moved only with move_booked. unmovable: too close to move. " +
        "dropped: refunded only with cancel_booked. capacity_floor: capacity stops at booked_count.",
    ),
  students: z.array(z.object({ id: z.string(), name: z.string() })),
});

const conflictSchema = z.object({
  kind: z.enum(["teacher_overlap", "duplicate"]),
  weekday: z.number(),
  start_time: z.string(),
});

const handoverSchema = z.object({
  template_count: z.number(),
  slot_count: z.number(),
  candidates: z.array(z.object({ id: z.string(), name: z.string(), has_overlap: z.boolean() })),
});

const changeEffectSchema = z.object({
  lessons: z.array(lessonEffectSchema),
  conflicts: z.array(conflictSchema),
  moved_empty_count: z.number(),
  removed_empty_count: z.number(),
  handover: handoverSchema.nullable(),
});

/** The `details` of a 409 confirmation_required response. */
export const confirmationRequestSchema = changeEffectSchema
  .extend({ confirm: z.string() })
  .meta({ id: "ConfirmationRequest" });

const affectedStudentSchema = z
  .object({
    booking_id: z.string(),
    student_id: z.string(),
    name: z.string(),
    phone: z.string().nullable(),
    language: z.enum(LANGUAGES),
    date: z.string(),
    start_time: z.string(),
    reason: z.string().nullable(),
    moved_to: z
      .object({ start_time: z.string(), duration_min: z.number() })
      .nullable()
      .describe("null if the booking was cancelled."),
  })
  .meta({ id: "AffectedStudent" });

export const affectedListSchema = z.object({ affected: z.array(affectedStudentSchema) });

export type LessonEffect = z.infer<typeof lessonEffectSchema>;
export type LessonOutcome = LessonEffect["outcome"];
export type Conflict = z.infer<typeof conflictSchema>;
export type Handover = z.infer<typeof handoverSchema>;
export type ChangeEffect = z.infer<typeof changeEffectSchema>;
export type ConfirmationRequest = z.infer<typeof confirmationRequestSchema>;
export type AffectedStudent = z.infer<typeof affectedStudentSchema>;
export type AffectedList = z.infer<typeof affectedListSchema>;

/** The fields that a client adds to the original request to confirm it. */
export type Confirmation = {
  confirm?: string;
  move_booked?: boolean;
  cancel_booked?: boolean;
  cancel_started?: boolean;
  replacement_teacher_id?: string | null;
};
