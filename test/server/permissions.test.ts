import { expect } from "vitest";

import { createSampleRequests, toSendArguments } from "../support/sample-requests";
import { test } from "../support/server-test";

// "student" owns the sample booking, package and report. "teacher" leads one of that student's slots.
const ADMIN = ["admin"];
const STAFF = ["otherTeacher", "teacher", "admin"];
const OWNER_OR_ADMIN = ["student", "admin"];
const SIGNED_IN = ["otherStudent", "student", ...STAFF];
const EVERYONE = ["anonymous", ...SIGNED_IN];

const PERMITTED_CALLERS = {
  "GET /health": EVERYONE,
  "POST /auth/login": EVERYONE,
  "POST /auth/logout": SIGNED_IN,
  "GET /profile": SIGNED_IN,
  "PUT /profile": SIGNED_IN,
  "PUT /profile/password": SIGNED_IN,
  "GET /users": STAFF,
  "GET /user-counts": ADMIN,
  "GET /users/:id": ["teacher", "admin"],
  "POST /users": ADMIN,
  "PATCH /users/:id": ADMIN,
  "POST /users/:id/temporary-password": ADMIN,
  "GET /users/:id/events": ADMIN,
  "POST /roster-imports/preview": ADMIN,
  "POST /roster-imports": ADMIN,
  "GET /slot-templates": ADMIN,
  "POST /slot-templates": ADMIN,
  "POST /slot-templates/copy": ADMIN,
  "PATCH /slot-templates/:id": ADMIN,
  "DELETE /slot-templates/:id": ADMIN,
  "GET /slots": SIGNED_IN,
  "GET /slots/:id": SIGNED_IN,
  "POST /slots": ADMIN,
  "PUT /slots/:id/capacity": ADMIN,
  "PUT /slots/:id/teacher": ADMIN,
  "POST /slots/:id/cancel": ADMIN,
  "POST /slots/:id/reset": ADMIN,
  "PUT /slots/:id/attendance": STAFF,
  "GET /closed-days": ADMIN,
  "POST /closed-days": ADMIN,
  "DELETE /closed-days/:id": ADMIN,
  "GET /bookings": ["student", "teacher", "admin"],
  "POST /bookings": OWNER_OR_ADMIN,
  "DELETE /bookings/:id": OWNER_OR_ADMIN,
  "GET /packages": OWNER_OR_ADMIN,
  "POST /packages": ADMIN,
  "PATCH /packages/:id": ADMIN,
  "GET /credit-movements": OWNER_OR_ADMIN,
  "GET /reports": SIGNED_IN,
  "POST /reports": SIGNED_IN,
  "PATCH /reports/:id": ["student"],
  "DELETE /reports/:id": OWNER_OR_ADMIN,
  "GET /photos/:id": SIGNED_IN,
  "GET /tides": SIGNED_IN,
  "POST /tides": ADMIN,
  "DELETE /tides/:id": ADMIN,
  "GET /notices": SIGNED_IN,
  "GET /notices/new": SIGNED_IN,
  "POST /notices/read": SIGNED_IN,
  "PUT /push-token": SIGNED_IN,
  "DELETE /push-token": SIGNED_IN,
};

// The first success on these routes consumes the sample, so each permitted caller gets a new school.
const SINGLE_USE_ROUTES = ["POST /bookings", "DELETE /bookings/:id", "DELETE /reports/:id"];

const cases = Object.entries(PERMITTED_CALLERS).flatMap(([route, permitted]) => {
  const denied = EVERYONE.filter((caller) => !permitted.includes(caller));
  const groups = SINGLE_USE_ROUTES.includes(route)
    ? permitted.map((caller) => [caller])
    : [permitted];
  return groups.map((allowed) => ({ route, allowed, denied }));
});

/** Reads Fastify's route tree, in which each line extends the path of the line it is nested under. */
function listServedRoutes(app) {
  const segments = [];
  const tree = app.printRoutes({ commonPrefix: false });
  return [...tree.matchAll(/^(.*)[├└]── (\S+) \((.*)\)$/gm)].flatMap(
    ([, indent, segment, methods]) => {
      segments.splice(indent.length / 4, Infinity, segment);
      return methods
        .split(", ")
        .filter((method) => method !== "HEAD")
        .map((method) => `${method} ${segments.join("")}`);
    },
  );
}

test("the table lists every route that the server serves", ({ school }) => {
  expect(listServedRoutes(school.getApp()).sort()).toEqual(Object.keys(PERMITTED_CALLERS).sort());
});

test.for(cases)("$route admits $allowed", async ({ route, allowed, denied }, { school }) => {
  const { requests, teacher, student } = await createSampleRequests(school);
  const callers = {
    anonymous: school.anonymous,
    student,
    otherStudent: await school.addStudent({ credits: 1 }),
    teacher,
    otherTeacher: await school.addUser("teacher"),
    admin: school.admin,
  };
  async function getStatus(callerName) {
    const caller = callers[callerName];
    const request = structuredClone(requests[route]);
    if (route === "PUT /profile/password") request.body.current_password = caller.password;
    return (await caller.sendRequest(...toSendArguments(route, request))).status;
  }

  for (const caller of denied) {
    expect(await getStatus(caller), caller).toBeOneOf(caller === "anonymous" ? [401] : [403, 404]);
  }
  for (const caller of allowed) expect(await getStatus(caller), caller).toBeOneOf([200, 201]);
});
