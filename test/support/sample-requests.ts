import { randomUUID } from "node:crypto";

import { requireSuccess } from "./http-client";
import { createBase64Photo } from "./images";
import type { School } from "./school";
import { TODAY, TOMORROW } from "./school-actions";

export type SampleRequest = {
  id?: string;
  query?: Record<string, string>;
  body?: Record<string, unknown>;
};

/** Creates one of each resource, and returns a valid request for every route. */
export async function createSampleRequests(school: School) {
  const { admin } = school;
  const teacher = await school.addUser("teacher");
  const student = await school.addStudent({ credits: 10 });
  const targetUser = await school.registerUser("student");
  const startedSlot = await school.addSlot({
    date: TODAY,
    start_time: "10:00",
    teacher_id: teacher.id,
  });
  const startedBooking = await student.bookSlot(startedSlot);
  const booking = await student.bookSlot(await school.addSlot({ start_time: "12:00" }));
  const slot = await school.addSlot();
  const reportFields = { spot: "Leme", wave_m: 1, wind: "calm", rating: 3, text: "Small" };
  const report = requireSuccess(
    await student.post("/reports", { ...reportFields, photo: await createBase64Photo() }),
  );
  const tideFields = { date: TODAY, time: "06:00", height_m: 1, kind: "high" };
  const tide = requireSuccess(await admin.post("/tides", tideFields));
  const closure = requireSuccess(
    await admin.post("/closed-days", { date: "2027-03-20", reason: "Holiday" }),
  );
  school.setClock(TODAY, "11:00");

  const classFields = {
    start_time: "16:00",
    duration_min: 60,
    teacher_id: teacher.id,
    capacity: 5,
  };
  const season = { first_date: TODAY, last_date: "2027-12-31" };
  const roster = { body: { text: "name,email\nAna,ana@example.com" } };
  const studentQuery = { student_id: student.id };

  const requests: Record<string, SampleRequest> = {
    "GET /health": {},
    "POST /auth/login": { body: { login: student.email, password: student.password } },
    "POST /auth/logout": {},
    "GET /profile": {},
    "PUT /profile": {
      body: { name: "Name", phone: "21998765432", language: "en", notify: true, photo: null },
    },
    "PUT /profile/password": {
      body: { current_password: admin.password, new_password: randomUUID() },
    },
    "GET /users": { query: { q: "a", role: "student", active: "true" } },
    "GET /user-counts": {},
    "GET /users/:id": { id: student.id },
    "POST /users": {
      body: {
        name: "New",
        email: "new@example.com",
        role: "student",
        temporary_password: randomUUID(),
      },
    },
    "PATCH /users/:id": {
      id: targetUser.id,
      body: { name: "Renamed", level: "advanced", active: true },
    },
    "POST /users/:id/temporary-password": {
      id: targetUser.id,
      body: { temporary_password: randomUUID() },
    },
    "GET /users/:id/events": { id: student.id },
    "POST /roster-imports/preview": roster,
    "POST /roster-imports": roster,
    "GET /slot-templates": {},
    "POST /slot-templates": { body: { ...classFields, ...season, weekdays: [5] } },
    "POST /slot-templates/copy": { body: { source_weekday: 2, weekdays: [4] } },
    "PATCH /slot-templates/:id": {
      id: slot.template_id,
      body: { ...classFields, ...season, effective_from: TOMORROW },
    },
    "DELETE /slot-templates/:id": { id: slot.template_id, query: { effective_from: TOMORROW } },
    "GET /slots": { query: { date: TODAY, to: TOMORROW } },
    "GET /slots/:id": { id: slot.id },
    "POST /slots": { body: { ...classFields, date: TOMORROW } },
    "PUT /slots/:id/capacity": { id: slot.id, body: { capacity: 8 } },
    "PUT /slots/:id/teacher": { id: slot.id, body: { teacher_id: teacher.id } },
    "POST /slots/:id/cancel": { id: slot.id, body: { reason: "Storm" } },
    "POST /slots/:id/reset": { id: slot.id, body: { move_booked: false } },
    "PUT /slots/:id/attendance": {
      id: startedSlot.id,
      body: { booking_ids: [startedBooking.id], status: "attended" },
    },
    "GET /closed-days": {},
    "POST /closed-days": { body: { date: "2027-03-25", until: "2027-03-26", reason: "Holiday" } },
    "DELETE /closed-days/:id": { id: closure.items[0].id },
    "GET /bookings": { query: { ...studentQuery, scope: "history" } },
    "POST /bookings": { body: { ...studentQuery, slot_id: slot.id } },
    "DELETE /bookings/:id": { id: booking.id, query: { refund: "true" } },
    "GET /packages": { query: studentQuery },
    "POST /packages": {
      body: { ...studentQuery, lessons_total: 1, expires_on: "2027-12-31", note: "Gift" },
    },
    "PATCH /packages/:id": {
      id: booking.package_id,
      body: { lessons_total: 9, expires_on: null, note: "Typo" },
    },
    "GET /credit-movements": { query: studentQuery },
    "GET /reports": {},
    "POST /reports": { body: { ...reportFields, photo: null } },
    "PATCH /reports/:id": { id: report.id, body: reportFields },
    "DELETE /reports/:id": { id: report.id },
    "GET /photos/:id": { id: report.photo_url.split("/").at(-1) },
    "GET /tides": { query: { date: TODAY } },
    "POST /tides": { body: { ...tideFields, time: "12:00" } },
    "DELETE /tides/:id": { id: tide.id },
    "GET /notices": {},
    "GET /notices/new": {},
    "POST /notices/read": { body: { last_id: 1 } },
    "PUT /push-token": { body: { token: "install-token", platform: "ios" } },
    "DELETE /push-token": {},
  };
  return { requests, teacher, student };
}

/** Converts a route such as "GET /users/:id" and its request to the arguments of `sendRequest`. */
export function toSendArguments(
  route: string,
  { id, query, body }: SampleRequest,
): [string, string, unknown] {
  const [method, path] = route.split(" ");
  return [method, `${path.replace(":id", id ?? "")}?${new URLSearchParams(query)}`, body];
}
