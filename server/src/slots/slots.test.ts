import { expect } from "vitest";

import {
  requireSuccess,
  summarizeResponse,
  test,
  TODAY,
  TOMORROW,
} from "../../../test/support/server-test";

const oneOffLesson = { date: TOMORROW, start_time: "10:00", duration_min: 60, capacity: 2 };

test("capacity below the booked count is 422 with the count", async ({ school }) => {
  const slot = await school.addSlot({ capacity: 6 });
  await school.addBookedStudents(slot, 5);
  expect(await school.admin.put(`/slots/${slot.id}/capacity`, { capacity: 4 })).toMatchObject({
    status: 422,
    body: { error: { message: "5 students already booked", details: { booked_count: 5 } } },
  });
});

test("a started slot's capacity cannot change", async ({ school }) => {
  const slot = await school.addSlot();
  school.setClock(TOMORROW, "09:00");
  expect(
    summarizeResponse(await school.admin.put(`/slots/${slot.id}/capacity`, { capacity: 9 })),
  ).toBe("409 slot_started");
});

test("a substitute with an overlapping lesson needs confirmation", async ({ school }) => {
  const slot = await school.addSlot();
  await school.admin.post("/slots", { ...oneOffLesson, teacher_id: school.admin.id });
  const response = await school.admin.sendConfirmed("PUT", `/slots/${slot.id}/teacher`, {
    teacher_id: school.admin.id,
  });
  expect(response.effect.conflicts).toEqual([
    { kind: "teacher_overlap", weekday: 2, start_time: "10:00" },
  ]);
  expect(response.body).toMatchObject({
    teacher_name: "School Owner",
    differs_from_timetable: true,
  });
});

test("cancelling a lesson refunds its students and closes it", async ({ school }) => {
  const slot = await school.addSlot();
  const [student] = await school.addBookedStudents(slot, 1);
  await school.admin.sendConfirmed("POST", `/slots/${slot.id}/cancel`, { reason: "No teacher" });
  expect(await school.getSlot(slot)).toMatchObject({
    status: "closed",
    closed_reason: "No teacher",
    roster: [],
  });
  expect(await student.getCredits()).toBe(1);
});

test("reset returns a slot to its template", async ({ school }) => {
  const slot = await school.addSlot();
  await school.admin.put(`/slots/${slot.id}/capacity`, { capacity: 9 });
  await school.admin.put(`/slots/${slot.id}/teacher`, { teacher_id: school.admin.id });
  await school.admin.post(`/slots/${slot.id}/cancel`, { reason: "Mistake" });
  await school.admin.post(`/slots/${slot.id}/reset`, {});
  expect(await school.getSlot(slot)).toEqual({ ...slot, roster: [] });
});

test("a one-off lesson cannot be reset", async ({ school }) => {
  const slot = requireSuccess(await school.admin.post("/slots", oneOffLesson));
  expect(summarizeResponse(await school.admin.post(`/slots/${slot.id}/reset`, {}))).toBe(
    "409 slot_not_in_timetable",
  );
});

test.for([
  [{ date: TODAY, start_time: "07:00" }, "start_time:in_past"],
  [{ date: "2027-04-01" }, "date:beyond_window"],
])("a one-off lesson with %j is rejected", async ([fields, expectedIssue], { school }) => {
  expect(summarizeResponse(await school.admin.post("/slots", { ...oneOffLesson, ...fields }))).toBe(
    `422 invalid_input ${expectedIssue}`,
  );
});
