import { z } from "zod";

import { allowBlank, createLineField, dateField, idParams } from "../input/fields";
import { reportIssue } from "../input/issues";
import { countDaysBetween } from "../rio-time";
import { affectedListSchema, confirmField } from "./confirmation";
import { ADMIN_ONLY, createPageSchema, type Endpoint, okSchema } from "./endpoint";

const MAX_CLOSURE_DAYS = 366;

export const reasonField = createLineField(120);

export const closedDaySchema = z
  .object({ id: z.string(), date: z.string(), reason: z.string(), created_by: z.string() })
  .meta({ id: "ClosedDay" });

export const closureSchema = z
  .strictObject({
    date: dateField,
    until: allowBlank(dateField),
    reason: reasonField,
    confirm: confirmField,
    cancel_started: z.boolean().optional(),
  })
  .refine(
    ({ date, until }) => !until || until >= date,
    reportIssue("before_first_date", { field: "until" }),
  )
  .refine(
    ({ date, until }) => !until || countDaysBetween(date, until) < MAX_CLOSURE_DAYS,
    reportIssue("range_too_long", { field: "until", limit: MAX_CLOSURE_DAYS }),
  );

const closureResultSchema = affectedListSchema.extend({ items: z.array(closedDaySchema) });

export type ClosedDay = z.infer<typeof closedDaySchema>;
export type Closure = z.infer<typeof closureSchema>;
export type ClosureResult = z.infer<typeof closureResultSchema>;

export const closedDayEndpoints = {
  list: {
    method: "GET",
    path: "/closed-days",
    summary: "List closed days from today on",
    access: ADMIN_ONLY,
    response: createPageSchema(closedDaySchema),
  },
  create: {
    method: "POST",
    path: "/closed-days",
    summary: "Close a date or a range and refund its bookings",
    access: ADMIN_ONLY,
    body: closureSchema,
    successStatus: 201,
    response: closureResultSchema,
  },
  delete: {
    method: "DELETE",
    path: "/closed-days/:id",
    summary: "Reopen a day. No booking is restored",
    access: ADMIN_ONLY,
    params: idParams,
    response: okSchema,
  },
} satisfies Record<string, Endpoint>;
