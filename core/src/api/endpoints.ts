import { authEndpoints } from "./auth";
import { bookingEndpoints } from "./bookings";
import { closedDayEndpoints } from "./closed-days";
import { type Endpoint, okSchema } from "./endpoint";
import { noticeEndpoints } from "./notices";
import { packageEndpoints } from "./packages";
import { profileEndpoints } from "./profile";
import { reportEndpoints } from "./reports";
import { rosterImportEndpoints } from "./roster-import";
import { templateEndpoints } from "./slot-templates";
import { slotEndpoints } from "./slots";
import { tideEndpoints } from "./tides";
import { userEndpoints } from "./users";

const healthEndpoints = {
  check: {
    method: "GET",
    path: "/health",
    summary: "Check that the database responds",
    access: "public",
    response: okSchema,
  },
} satisfies Record<string, Endpoint>;

/** Every JSON route, by resource. */
export const endpoints = {
  health: healthEndpoints,
  auth: authEndpoints,
  profile: profileEndpoints,
  users: userEndpoints,
  rosterImport: rosterImportEndpoints,
  templates: templateEndpoints,
  slots: slotEndpoints,
  closedDays: closedDayEndpoints,
  bookings: bookingEndpoints,
  packages: packageEndpoints,
  reports: reportEndpoints,
  tides: tideEndpoints,
  notices: noticeEndpoints,
};
