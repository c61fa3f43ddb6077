import { describe, expect, test as baseTest } from "vitest";

import { requireSuccess, summarizeResponse } from "../support/http-client";
import { startSchool } from "../support/school";
import { TOMORROW } from "../support/school-actions";
import { startStandInSchool } from "../support/stand-in-school";

describe.each([
  ["the real server", startSchool],
  ["the stand-in server", startStandInSchool],
])("%s", (_name, startServer) => {
  const test = baseTest.extend({
    // eslint-disable-next-line no-empty-pattern -- Vitest reads fixture dependencies from this pattern.
    school: async ({}, provide) => {
      const school = await startServer();
      await provide(school);
      await school.dispose();
    },
  });

  test("sends its clock in a header", async ({ school }) => {
    expect((await school.anonymous.get("/health")).headers.get("x-server-time")).toBe(
      "2027-03-01T11:00:00.000Z",
    );
  });

  test("returns 401 for a wrong password", async ({ school }) => {
    const response = await school.anonymous.post("/auth/login", {
      login: school.admin.email,
      password: "incorrect",
    });
    expect(summarizeResponse(response)).toBe("401 invalid_credentials");
  });

  test("returns 403 for a deactivated user's sign-in", async ({ school }) => {
    const { id, email: login, password } = await school.addStudent();
    await school.admin.patch(`/users/${id}`, { active: false });
    expect(summarizeResponse(await school.anonymous.post("/auth/login", { login, password }))).toBe(
      "403 account_deactivated",
    );
  });

  test("returns 401 for a revoked token", async ({ school }) => {
    await school.admin.post("/auth/logout");
    expect(summarizeResponse(await school.admin.get("/profile"))).toBe("401 unauthenticated");
  });

  test("returns 403 for a student's grant", async ({ school }) => {
    const student = await school.addStudent();
    expect(
      summarizeResponse(
        await student.post("/packages", { student_id: student.id, lessons_total: 1 }),
      ),
    ).toBe("403 forbidden");
  });

  test("returns 422 and the field for invalid input", async ({ school }) => {
    expect(summarizeResponse(await school.admin.get("/slots?date=2027-02-30"))).toBe(
      "422 invalid_input date:invalid_date",
    );
  });

  test("takes a place and a credit for a booking", async ({ school }) => {
    const [student] = await school.addBookedStudents(await school.addSlot({ capacity: 1 }), 1);
    expect(await student.getItems(`/slots?date=${TOMORROW}`)).toMatchObject([
      { booked_count: 1, status: "full", my_booking: { id: student.booking.id } },
    ]);
    expect(await student.getCredits()).toBe(0);
  });

  test("returns 409 for a full slot", async ({ school }) => {
    const slot = await school.addSlot({ capacity: 1 });
    await school.addBookedStudents(slot, 1);
    const student = await school.addStudent({ credits: 1 });
    expect(summarizeResponse(await student.post("/bookings", { slot_id: slot.id }))).toBe(
      "409 slot_full",
    );
  });

  test("replays a booking for the same idempotency key", async ({ school }) => {
    const [slot, student] = [await school.addSlot(), await school.addStudent({ credits: 2 })];
    const sendBooking = () =>
      student
        .post("/bookings", { slot_id: slot.id }, { "idempotency-key": "key" })
        .then(requireSuccess);
    expect(await sendBooking()).toEqual(await sendBooking());
  });

  test.for([
    ["07:00", "200", 1],
    ["07:01", "409 cancellation_too_late", 0],
  ])(
    "answers a cancellation at %s with %s",
    async ([time, expected, expectedCredits], { school }) => {
      const [student] = await school.addBookedStudents(await school.addSlot(), 1);
      school.setClock(TOMORROW, time);
      expect(summarizeResponse(await student.delete(`/bookings/${student.booking.id}`))).toBe(
        expected,
      );
      expect(await student.getCredits()).toBe(expectedCredits);
    },
  );

  test("sends the roster to staff only", async ({ school }) => {
    const slot = await school.addSlot();
    const [student] = await school.addBookedStudents(slot, 1);
    expect((await school.getSlot(slot)).roster).toMatchObject([{ name: student.name }]);
    expect(await student.getBody(`/slots/${slot.id}`)).not.toHaveProperty("roster");
  });

  test("returns 422 and the count for a capacity below it", async ({ school }) => {
    const slot = await school.addSlot();
    await school.addBookedStudents(slot, 2);
    expect(await school.admin.put(`/slots/${slot.id}/capacity`, { capacity: 1 })).toMatchObject({
      status: 422,
      body: { error: { details: { booked_count: 2 } } },
    });
  });

  test("confirms, then refunds, when a booked day closes", async ({ school }) => {
    const slot = await school.addSlot();
    const [student] = await school.addBookedStudents(slot, 1);
    const response = await school.admin.sendConfirmed("POST", "/closed-days", {
      date: TOMORROW,
      reason: "Storm",
    });
    expect(response).toMatchObject({
      status: 201,
      effect: { lessons: [{ slot_id: slot.id }] },
      body: { affected: [{ name: student.name }] },
    });
    expect([(await school.getSlot(slot)).status, await student.getCredits()]).toEqual([
      "closed",
      1,
    ]);
  });

  test("lists the newest report first", async ({ school }) => {
    for (const spot of ["Leme", "Arpoador"])
      await school.admin.post("/reports", { spot, rating: 3, text: "" });
    expect(await school.admin.getItems("/reports")).toMatchObject([
      { spot: "Arpoador", author_role: "admin" },
      { spot: "Leme" },
    ]);
  });

  test("lists tides in time order", async ({ school }) => {
    for (const time of ["18:00", "06:00"])
      await school.admin.post("/tides", { date: TOMORROW, time, height_m: 1, kind: "high" });
    expect(await school.admin.getItems(`/tides?date=${TOMORROW}`)).toMatchObject([
      { time: "06:00" },
      { time: "18:00" },
    ]);
  });

  test("saves a profile change", async ({ school }) => {
    await school.admin.put("/profile", { language: "pt", notify: false });
    expect(await school.admin.getBody("/profile")).toMatchObject({ language: "pt", notify: false });
  });
});
