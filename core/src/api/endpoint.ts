import { z } from "zod";

import { dateField } from "../input/fields";
import { reportIssue } from "../input/issues";
import { countDaysBetween } from "../rio-time";

export const ROLES = ["student", "teacher", "admin"] as const;
export const STAFF_ROLES = ["teacher", "admin"] as const;
export const ADMIN_ONLY = ["admin"] as const;
export const STUDENT_OR_ADMIN = ["student", "admin"] as const;

export type Role = (typeof ROLES)[number];

export const SERVER_TIME_HEADER = "x-server-time";
export const IDEMPOTENCY_KEY_HEADER = "idempotency-key";

export const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
export const PHOTO_BODY_LIMIT_BYTES = 3 * 1024 * 1024;
const MAX_RANGE_DAYS = 62;

/** One route of the API. The server, the app's client and the OpenAPI document derive from it. */
export type Endpoint = {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  summary: string;
  access: "public" | readonly Role[];
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  bodyLimitBytes?: number;
  successStatus?: 201;
  response: z.ZodType;
};

export type EndpointInput<Definition> = {
  [Part in keyof Definition & ("params" | "query" | "body")]: z.output<Definition[Part]>;
};

export type EndpointOutput<Definition extends Endpoint> = z.output<Definition["response"]>;

export type Page<Item> = { items: Item[]; next_cursor: string | null };

export function createPageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next_cursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}

export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, next_cursor: null };
}

export const okSchema = z.object({ ok: z.literal(true) });
export const OK = { ok: true } as const;

export const dateRangeQuery = z
  .object({ date: dateField, to: dateField.optional() })
  .refine(({ date, to = date }) => to >= date, reportIssue("before_first_date", { field: "to" }))
  .refine(
    ({ date, to = date }) => countDaysBetween(date, to) < MAX_RANGE_DAYS,
    reportIssue("range_too_long", { field: "to", limit: MAX_RANGE_DAYS }),
  );
