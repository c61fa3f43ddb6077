import { z } from "zod";

import { createLineField } from "../input/fields";
import { createPageSchema, type Endpoint, okSchema, ROLES } from "./endpoint";

export const RECENT_NOTICE_COUNT = 50;
export const PUSH_PLATFORMS = ["ios", "android"] as const;

const lessonReference = z.object({ slot_id: z.string(), date: z.string(), start_time: z.string() });

const noticeContentSchema = z.discriminatedUnion("kind", [
  lessonReference.extend({ kind: z.enum(["booking_created", "class_cancelled"]) }),
  lessonReference.extend({ kind: z.literal("booking_cancelled"), refunded: z.boolean() }),
  lessonReference.extend({
    kind: z.enum(["day_closed", "lesson_cancelled"]),
    reason: z.string().nullable(),
  }),
  lessonReference.extend({
    kind: z.literal("lesson_moved"),
    new_start_time: z.string(),
    new_duration_min: z.number(),
  }),
  lessonReference.extend({
    kind: z.enum(["student_booked", "student_cancelled"]),
    student_name: z.string(),
  }),
  z.object({ kind: z.literal("package_granted"), lesson_count: z.number() }),
  z.object({ kind: z.literal("report_posted"), author_name: z.string(), spot: z.string() }),
]);

export const noticeSchema = z
  .object({
    id: z.number(),
    profile_id: z.string(),
    content: noticeContentSchema,
    read: z.boolean(),
    created_at: z.string(),
  })
  .meta({ id: "Notice" });

const pushRegistrationSchema = z.strictObject({
  token: createLineField(200),
  platform: z.enum(PUSH_PLATFORMS),
});

export type LessonReference = z.infer<typeof lessonReference>;
export type NoticeContent = z.infer<typeof noticeContentSchema>;
export type Notice = z.infer<typeof noticeSchema>;
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

export const noticeEndpoints = {
  list: {
    method: "GET",
    path: "/notices",
    summary: "List the caller's 50 most recent notices",
    access: ROLES,
    response: createPageSchema(noticeSchema),
  },
  collect: {
    method: "GET",
    path: "/notices/new",
    summary: "List unread notices since this sign-in. Empty without a push token",
    access: ROLES,
    response: createPageSchema(noticeSchema),
  },
  markRead: {
    method: "POST",
    path: "/notices/read",
    summary: "Mark the caller's notices as read, through last_id",
    access: ROLES,
    body: z.strictObject({ last_id: z.int().min(1) }),
    response: okSchema,
  },
  registerPushToken: {
    method: "PUT",
    path: "/push-token",
    summary: "Bind an install's push token to this sign-in",
    access: ROLES,
    body: pushRegistrationSchema,
    response: okSchema,
  },
  unregisterPushToken: {
    method: "DELETE",
    path: "/push-token",
    summary: "Remove this sign-in's push token",
    access: ROLES,
    response: okSchema,
  },
} satisfies Record<string, Endpoint>;
