import { endpoints } from "@remada/core/api/endpoints";
import { z } from "zod";

const rangeShape = { range: z.object({ date: z.string(), to: z.string() }) };

function createPagesSchema(page: z.ZodType): z.ZodType {
  return z.object({ pages: z.array(page), pageParams: z.array(z.string().nullable()) });
}

/** The first element of every cache key, with the shape of the data stored under it. */
export const CACHE_SCHEMAS = {
  profile: endpoints.profile.get.response,
  schedule: endpoints.slots.list.response.extend(rangeShape),
  slot: endpoints.slots.get.response,
  templates: endpoints.templates.list.response,
  closedDays: endpoints.closedDays.list.response,
  lessons: createPagesSchema(endpoints.bookings.list.response),
  packages: endpoints.packages.list.response,
  statement: createPagesSchema(endpoints.packages.listMovements.response),
  users: createPagesSchema(endpoints.users.list.response),
  user: endpoints.users.get.response,
  userCounts: endpoints.users.countActive.response,
  accountEvents: createPagesSchema(endpoints.users.listEvents.response),
  reports: createPagesSchema(endpoints.reports.list.response),
  tides: endpoints.tides.list.response.extend(rangeShape),
  notices: endpoints.notices.list.response,
};

export type CacheFamily = keyof typeof CACHE_SCHEMAS;
export type CacheKey = readonly [CacheFamily, ...unknown[]];

export const PROFILE_KEY: CacheKey = ["profile"];

/** The window's key holds no date, so its cached data is still found days later. */
export function getWindowKey(family: "schedule" | "tides"): CacheKey {
  return [family, "window"];
}

const credits: CacheFamily[] = ["profile", "packages", "statement", "users", "user"];
const slots: CacheFamily[] = ["schedule", "slot", "lessons"];
const bookings: CacheFamily[] = [...slots, ...credits];
const timetable: CacheFamily[] = [...bookings, "templates", "closedDays"];

/** The families that each kind of change makes stale. */
export const STALE_FAMILIES = {
  credits,
  slots,
  bookings,
  timetable,
  accounts: [...timetable, "userCounts", "accountEvents", "reports"],
  reports: ["reports"],
  tides: ["tides"],
  notices: ["notices"],
} satisfies Record<string, CacheFamily[]>;

export type ChangeKind = keyof typeof STALE_FAMILIES;
