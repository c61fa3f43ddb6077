import { z } from "zod";

import {
  allowBlank,
  createIntegerField,
  createLineField,
  createMetresField,
  createParagraphField,
  cursorField,
  idParams,
  photoField,
} from "../input/fields";
import {
  createPageSchema,
  type Endpoint,
  okSchema,
  PHOTO_BODY_LIMIT_BYTES,
  ROLES,
} from "./endpoint";

export const WINDS = ["offshore", "onshore", "cross", "calm"] as const;
export const MAX_REPORT_LENGTH = 1_000;

const reportSchema = z
  .object({
    id: z.string(),
    author_id: z.string(),
    author_name: z.string(),
    author_role: z.enum(ROLES),
    author_photo_url: z.string().nullable(),
    spot: z.string(),
    wave_m: z.number().nullable(),
    wind: z.enum(WINDS).nullable(),
    rating: z.number(),
    text: z.string(),
    photo_url: z.string().nullable(),
    created_at: z.string(),
    edited_at: z.string().nullable(),
  })
  .meta({ id: "Report" });

export const reportFieldsSchema = z.strictObject({
  spot: createLineField(80),
  wave_m: allowBlank(createMetresField(0, 10)),
  wind: allowBlank(z.enum(WINDS)),
  rating: createIntegerField(1, 5),
  text: createParagraphField(MAX_REPORT_LENGTH),
  photo: photoField,
});

export type Report = z.infer<typeof reportSchema>;
export type ReportFields = z.infer<typeof reportFieldsSchema>;

export const reportEndpoints = {
  list: {
    method: "GET",
    path: "/reports",
    summary: "List reports, newest first, 20 a page",
    access: ROLES,
    query: z.object({ cursor: cursorField }),
    response: createPageSchema(reportSchema),
  },
  create: {
    method: "POST",
    path: "/reports",
    summary: "Post a report",
    access: ROLES,
    body: reportFieldsSchema,
    bodyLimitBytes: PHOTO_BODY_LIMIT_BYTES,
    successStatus: 201,
    response: reportSchema,
  },
  update: {
    method: "PATCH",
    path: "/reports/:id",
    summary: "Edit a report. Only its author can",
    access: ROLES,
    params: idParams,
    body: reportFieldsSchema.partial(),
    bodyLimitBytes: PHOTO_BODY_LIMIT_BYTES,
    response: reportSchema,
  },
  delete: {
    method: "DELETE",
    path: "/reports/:id",
    summary: "Delete a report. Its author and admins can",
    access: ROLES,
    params: idParams,
    response: okSchema,
  },
} satisfies Record<string, Endpoint>;
