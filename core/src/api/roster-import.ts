import { z } from "zod";

import { fieldIssueSchema } from "../input/issues";
import { ADMIN_ONLY, type Endpoint } from "./endpoint";
import { LEVELS } from "./profile";

export const MAX_IMPORT_ROWS = 2_000;
const IMPORT_BODY_LIMIT_BYTES = 1024 * 1024;

const rosterTextSchema = z.strictObject({ text: z.string().min(1) });

const importedStudentSchema = z.object({
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  level: z.enum(LEVELS).nullable(),
  lessons: z.number(),
  expires_on: z.string().nullable(),
});

const importRowSchema = z.discriminatedUnion("status", [
  z.object({
    status: z.enum(["new", "registered"]),
    line: z.number(),
    student: importedStudentSchema,
  }),
  z.object({
    status: z.literal("invalid"),
    line: z.number(),
    label: z.string(),
    issues: z.array(fieldIssueSchema.extend({ value: z.string() })),
  }),
]);

const importReportSchema = z.object({
  rows: z.array(importRowSchema),
  ignored_columns: z.array(z.string()),
});

export type ImportedStudent = z.infer<typeof importedStudentSchema>;
export type ImportRow = z.infer<typeof importRowSchema>;
export type ImportReport = z.infer<typeof importReportSchema>;

const rosterRequest = {
  method: "POST",
  access: ADMIN_ONLY,
  body: rosterTextSchema,
  bodyLimitBytes: IMPORT_BODY_LIMIT_BYTES,
  response: importReportSchema,
} as const;

export const rosterImportEndpoints = {
  preview: {
    ...rosterRequest,
    path: "/roster-imports/preview",
    summary: "Classify pasted spreadsheet rows without saving them",
  },
  apply: {
    ...rosterRequest,
    path: "/roster-imports",
    summary: "Register the new rows as students and grant their lessons",
    successStatus: 201,
  },
} satisfies Record<string, Endpoint>;
