import { z } from "zod";

import {
  allowBlank,
  createIntegerField,
  createLineField,
  cursorField,
  dateField,
  idField,
  idParams,
} from "../input/fields";
import { ADMIN_ONLY, createPageSchema, type Endpoint, STUDENT_OR_ADMIN } from "./endpoint";

export const MAX_PACKAGE_LESSONS = 100;
export const MOVEMENT_KINDS = ["grant", "booking", "refund", "correction", "expiry"] as const;

const noteField = createLineField(200);

const packageSchema = z
  .object({
    id: z.string(),
    student_id: z.string(),
    lessons_total: z.number(),
    lessons_used: z.number(),
    expires_on: z.string().nullable(),
    note: z.string().nullable(),
    granted_by: z.string(),
    granted_at: z.string(),
  })
  .meta({ id: "Package" });

export const packageGrantSchema = z.strictObject({
  student_id: idField,
  lessons_total: createIntegerField(1, MAX_PACKAGE_LESSONS),
  expires_on: allowBlank(dateField),
  note: allowBlank(noteField),
});

export const packageCorrectionSchema = z.strictObject({
  lessons_total: createIntegerField(0, MAX_PACKAGE_LESSONS).optional(),
  expires_on: allowBlank(dateField),
  void_remaining: z.boolean().optional().describe("Sets lessons_total to lessons_used."),
  note: noteField,
});

const movementSchema = z.object({
  id: z.number(),
  kind: z.enum(MOVEMENT_KINDS),
  delta: z.number(),
  package_id: z.string(),
  actor_name: z.string().nullable(),
  note: z.string().nullable(),
  lesson_date: z.string().nullable(),
  lesson_start_time: z.string().nullable(),
  created_at: z.string(),
});

const studentQuery = z.object({ student_id: idField.optional() });

export type LessonPackage = z.infer<typeof packageSchema>;
export type PackageGrant = z.infer<typeof packageGrantSchema>;
export type PackageCorrection = z.infer<typeof packageCorrectionSchema>;
export type CreditMovement = z.infer<typeof movementSchema>;

export const packageEndpoints = {
  list: {
    method: "GET",
    path: "/packages",
    summary: "List a student's packages, oldest first",
    access: STUDENT_OR_ADMIN,
    query: studentQuery,
    response: createPageSchema(packageSchema),
  },
  grant: {
    method: "POST",
    path: "/packages",
    summary: "Grant a lesson package",
    access: ADMIN_ONLY,
    body: packageGrantSchema,
    successStatus: 201,
    response: packageSchema,
  },
  correct: {
    method: "PATCH",
    path: "/packages/:id",
    summary: "Change a package's total or expiry, or void its remaining lessons",
    access: ADMIN_ONLY,
    params: idParams,
    body: packageCorrectionSchema,
    response: packageSchema,
  },
  listMovements: {
    method: "GET",
    path: "/credit-movements",
    summary: "List a student's credit statement, newest first, 50 a page",
    access: STUDENT_OR_ADMIN,
    query: studentQuery.extend({ cursor: cursorField }),
    response: createPageSchema(movementSchema),
  },
} satisfies Record<string, Endpoint>;
