import { expect } from "vitest";

import { summarizeResponse, test, TOMORROW } from "../../../test/support/server-test";

const closure = { date: TOMORROW, reason: "Storm" };

test("a day with no bookings closes without confirmation", async ({ school }) => {
  await school.addSlot();
  expect((await school.admin.post("/closed-days", closure)).status).toBe(201);
  expect(await school.admin.getBody(`/slots?date=${TOMORROW}`)).toMatchObject({
    items: [{ status: "closed" }],
    closed_days: [closure],
  });
});

test("a booked day stays open until confirmed", async ({ school }) => {
  await school.addBookedStudents(await school.addSlot(), 1);
  expect(summarizeResponse(await school.admin.post("/closed-days", closure))).toBe(
    "409 confirmation_required",
  );
  expect(await school.admin.getItems("/closed-days")).toEqual([]);
});

test("a range refunds every booking that shares a package, and lists the earliest first", async ({
  school,
}) => {
  const student = await school.addStudent({ credits: 2 });
  await student.bookSlot(await school.addSlot({ date: "2027-03-04" }));
  await student.bookSlot(await school.addSlot());
  const response = await school.admin.sendConfirmed("POST", "/closed-days", {
    ...closure,
    until: "2027-03-04",
  });
  expect(response.body.affected.map(({ date }) => date)).toEqual([TOMORROW, "2027-03-04"]);
  expect(await student.getCredits()).toBe(2);
});

test("started lessons keep their bookings by default", async ({ school }) => {
  const slot = await school.addSlot();
  await school.addBookedStudents(slot, 1);
  school.setClock(TOMORROW, "09:30");
  const response = await school.admin.sendConfirmed("POST", "/closed-days", closure);
  expect(response.effect.lessons).toMatchObject([{ outcome: "started" }]);
  expect(await school.getSlot(slot)).toMatchObject({ status: "past", booked_count: 1 });
});

test("cancel_started refunds unmarked bookings and keeps marked ones", async ({ school }) => {
  const slot = await school.addSlot();
  const [marked, unmarked] = await school.addBookedStudents(slot, 2);
  school.setClock(TOMORROW, "09:30");
  await school.admin.put(`/slots/${slot.id}/attendance`, {
    booking_ids: [marked.booking.id],
    status: "attended",
  });
  await school.admin.sendConfirmed("POST", "/closed-days", closure, { cancel_started: true });
  expect([await marked.getCredits(), await unmarked.getCredits()]).toEqual([0, 1]);
});

test("a day closed beyond the window has closed slots when they are generated", async ({
  school,
}) => {
  await school.addSlot();
  await school.admin.post("/closed-days", { ...closure, date: "2027-04-20" });
  school.setClock("2027-04-01", "08:00");
  expect(await school.admin.getItems("/slots?date=2027-04-20")).toMatchObject([
    { status: "closed" },
  ]);
});

test("reopening a day restores no booking", async ({ school }) => {
  const slot = await school.addSlot();
  await school.addBookedStudents(slot, 1);
  const response = await school.admin.sendConfirmed("POST", "/closed-days", closure);
  await school.admin.delete(`/closed-days/${response.body.items[0].id}`);
  expect(await school.getSlot(slot)).toMatchObject({ status: "open", booked_count: 0 });
});

test("a closed day cannot be closed again", async ({ school }) => {
  await school.admin.post("/closed-days", closure);
  expect(summarizeResponse(await school.admin.post("/closed-days", closure))).toBe(
    "409 day_already_closed",
  );
});
