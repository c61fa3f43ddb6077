import { z } from "zod";

import { createMetresField, dateField, idParams, timeField } from "../input/fields";
import {
  ADMIN_ONLY,
  createPageSchema,
  dateRangeQuery,
  type Endpoint,
  okSchema,
  ROLES,
} from "./endpoint";

export const TIDE_KINDS = ["high", "low"] as const;

const tideSchema = z
  .object({
    id: z.string(),
    date: z.string(),
    time: z.string(),
    height_m: z.number(),
    kind: z.enum(TIDE_KINDS),
  })
  .meta({ id: "TideEntry" });

export const newTideSchema = z.strictObject({
  date: dateField,
  time: timeField,
  height_m: createMetresField(-2, 5),
  kind: z.enum(TIDE_KINDS),
});

export type TideEntry = z.infer<typeof tideSchema>;
export type NewTide = z.infer<typeof newTideSchema>;

export const tideEndpoints = {
  list: {
    method: "GET",
    path: "/tides",
    summary: "List the tides of a date or a range, in time order",
    access: ROLES,
    query: dateRangeQuery,
    response: createPageSchema(tideSchema),
  },
  create: {
    method: "POST",
    path: "/tides",
    summary: "Add a tide entry",
    access: ADMIN_ONLY,
    body: newTideSchema,
    successStatus: 201,
    response: tideSchema,
  },
  delete: {
    method: "DELETE",
    path: "/tides/:id",
    summary: "Delete a tide entry",
    access: ADMIN_ONLY,
    params: idParams,
    response: okSchema,
  },
} satisfies Record<string, Endpoint>;
