import { randomUUID } from "node:crypto";

import { describe, expect } from "vitest";

import {
  requireSuccess,
  summarizeResponse,
  test,
  TODAY,
  TOMORROW,
} from "../../../test/support/server-test";

describe("booking", () => {
  test("takes one place and one credit", async ({ school }) => {
    const slot = await school.addSlot({ capacity: 1 });
    const student = await school.addStudent({ credits: 2 });
    const booking = await student.bookSlot(slot);
    expect(await student.getBody(`/slots/${slot.id}`)).toMatchObject({
      booked_count: 1,
      status: "full",
      my_booking: { id: booking.id },
    });
    expect(await student.getCredits()).toBe(1);
  });

  test("is rejected without credits", async ({ school }) => {
    const [slot, student] = [await school.addSlot(), await school.addStudent()];
    expect(summarizeResponse(await student.post("/bookings", { slot_id: slot.id }))).toBe(
      "409 no_credits",
    );
  });

  test("is rejected for an admin exactly one hour before the start", async ({ school }) => {
    const slot = await school.addSlot({ date: TODAY, start_time: "09:00" });
    const student = await school.addStudent({ credits: 1 });
    const response = await school.admin.post("/bookings", {
      slot_id: slot.id,
      student_id: student.id,
    });
    expect(summarizeResponse(response)).toBe("409 booking_too_late");
  });

  test("is rejected for a deactivated student", async ({ school }) => {
    const [slot, student] = [await school.addSlot(), await school.addStudent({ credits: 1 })];
    await school.admin.patch(`/users/${student.id}`, { active: false });
    const response = await school.admin.post("/bookings", {
      slot_id: slot.id,
      student_id: student.id,
    });
    expect(summarizeResponse(response)).toBe("409 student_unavailable");
  });

  test("reports already_booked, not slot_full, to the holder of the last place", async ({
    school,
  }) => {
    const slot = await school.addSlot({ capacity: 1 });
    const [student] = await school.addBookedStudents(slot, 1);
    expect(summarizeResponse(await student.post("/bookings", { slot_id: slot.id }))).toBe(
      "409 already_booked",
    );
  });

  test("is possible again after a cancellation", async ({ school }) => {
    const slot = await school.addSlot();
    const [student] = await school.addBookedStudents(slot, 1);
    await student.delete(`/bookings/${student.booking.id}`);
    expect((await student.post("/bookings", { slot_id: slot.id })).status).toBe(201);
  });

  test("happens once for concurrent requests with one key", async ({ school }) => {
    const [slot, student] = [
      await school.addSlot({ capacity: 1 }),
      await school.addStudent({ credits: 5 }),
    ];
    const headers = { "idempotency-key": randomUUID() };
    const responses = await Promise.all(
      Array.from({ length: 15 }, () => student.post("/bookings", { slot_id: slot.id }, headers)),
    );
    expect(new Set(responses.map((response) => requireSuccess(response).id)).size).toBe(1);
    expect(await student.getCredits()).toBe(4);
  });

  test("does not replay another student's response for the same key", async ({ school }) => {
    const slot = await school.addSlot({ capacity: 1 });
    const [first, second] = [
      await school.addStudent({ credits: 1 }),
      await school.addStudent({ credits: 1 }),
    ];
    const headers = { "idempotency-key": randomUUID() };
    await first.post("/bookings", { slot_id: slot.id }, headers);
    expect(summarizeResponse(await second.post("/bookings", { slot_id: slot.id }, headers))).toBe(
      "409 slot_full",
    );
  });

  test("never identifies a classmate to a student", async ({ school }) => {
    const slot = await school.addSlot();
    const [student, classmate] = await school.addBookedStudents(slot, 2);
    const paths = [
      `/slots?date=${TOMORROW}`,
      `/slots/${slot.id}`,
      "/bookings?scope=upcoming",
      "/notices",
      "/credit-movements",
    ];
    const responseText = JSON.stringify(await Promise.all(paths.map(student.getBody)));
    expect(responseText).not.toMatch(
      new RegExp(`${classmate.id}|${classmate.name}|${classmate.booking.id}`),
    );
  });
});

describe("cancellation", () => {
  async function addBooking(school) {
    const [student] = await school.addBookedStudents(
      await school.addSlot({ date: TODAY, start_time: "12:00" }),
      1,
    );
    return { student, path: `/bookings/${student.booking.id}` };
  }

  test("refunds a student exactly two hours before the start", async ({ school }) => {
    const { student, path } = await addBooking(school);
    school.setClock(TODAY, "10:00");
    expect((await student.delete(path)).body).toMatchObject({
      status: "cancelled",
      refunded: true,
      cancelled_by: student.id,
    });
    expect(await student.getCredits()).toBe(1);
  });

  test("is rejected for a student after the deadline, even with ?refund", async ({ school }) => {
    const { student, path } = await addBooking(school);
    school.setClock(TODAY, "10:00", 1);
    expect(summarizeResponse(await student.delete(`${path}?refund=true`))).toBe(
      "409 cancellation_too_late",
    );
  });

  test("by an admin in time always refunds", async ({ school }) => {
    const { path } = await addBooking(school);
    expect((await school.admin.delete(`${path}?refund=false`)).body.refunded).toBe(true);
  });

  test("by an admin after the deadline requires a refund choice", async ({ school }) => {
    const { path } = await addBooking(school);
    school.setClock(TODAY, "11:00");
    expect(summarizeResponse(await school.admin.delete(path))).toBe("422 refund_choice_required");
  });

  test.for([true, false])(
    "by an admin after the deadline applies refund=%s",
    async (refund, { school }) => {
      const { student, path } = await addBooking(school);
      school.setClock(TODAY, "11:00");
      await school.admin.delete(`${path}?refund=${refund}`);
      expect(await student.getItems("/bookings?scope=history")).toMatchObject([
        { status: "cancelled", refunded: refund },
      ]);
      expect(await student.getCredits()).toBe(refund ? 1 : 0);
    },
  );

  test("refunds once for concurrent requests", async ({ school }) => {
    const { student, path } = await addBooking(school);
    const responses = await Promise.all([
      student.delete(path),
      school.admin.delete(path),
      student.delete(path),
    ]);
    expect(responses.map(summarizeResponse).sort()).toEqual([
      "200",
      "409 booking_not_active",
      "409 booking_not_active",
    ]);
    expect(await student.getCredits()).toBe(1);
  });
});

describe("attendance", () => {
  async function addLesson(school) {
    const teacher = await school.addUser("teacher");
    const slot = await school.addSlot({ teacher_id: teacher.id });
    const students = await school.addBookedStudents(slot, 2);
    const markStudents = (marked, status) =>
      teacher.put(`/slots/${slot.id}/attendance`, {
        booking_ids: marked.map(({ booking }) => booking.id),
        status,
      });
    return { teacher, students, markStudents };
  }

  test("cannot be marked before the start", async ({ school }) => {
    const { students, markStudents } = await addLesson(school);
    expect(summarizeResponse(await markStudents(students, "attended"))).toBe(
      "409 slot_not_started",
    );
  });

  test("can be corrected", async ({ school }) => {
    const { students, markStudents } = await addLesson(school);
    school.setClock(TOMORROW, "09:00");
    await markStudents(students, "attended");
    const response = await markStudents([students[1]], "no_show");
    expect(response.body.roster.map(({ status }) => status)).toEqual(["attended", "no_show"]);
  });

  test("keeps the credit of a no-show used", async ({ school }) => {
    const { students, markStudents } = await addLesson(school);
    school.setClock(TOMORROW, "09:00");
    await markStudents(students, "no_show");
    expect(await students[0].getCredits()).toBe(0);
  });

  test("cannot revive a cancelled booking", async ({ school }) => {
    const { students, markStudents } = await addLesson(school);
    await students[0].delete(`/bookings/${students[0].booking.id}`);
    school.setClock(TOMORROW, "09:00");
    expect(summarizeResponse(await markStudents(students, "attended"))).toBe(
      "409 booking_not_active",
    );
  });

  test("lists started slots that have unmarked bookings", async ({ school }) => {
    const { teacher, students, markStudents } = await addLesson(school);
    const path = `/slots?date=${TODAY}&to=2027-03-31&unmarked=true`;
    expect(await teacher.getItems(path)).toEqual([]);
    school.setClock("2027-03-20", "09:00");
    await markStudents([students[0]], "attended");
    expect(await teacher.getItems(path)).toMatchObject([{ date: TOMORROW, unmarked_count: 1 }]);
  });
});

describe("lesson lists", () => {
  test("a booking moves from upcoming to history at its start", async ({ school }) => {
    const [student] = await school.addBookedStudents(await school.addSlot(), 1);
    school.setClock(TOMORROW, "08:59");
    expect(await student.getItems("/bookings?scope=upcoming")).toHaveLength(1);
    school.setClock(TOMORROW, "09:00");
    expect(await student.getItems("/bookings?scope=upcoming")).toHaveLength(0);
    expect(await student.getItems("/bookings?scope=history")).toHaveLength(1);
  });

  test("history pages cover each booking once", async ({ school }) => {
    const [slot, student] = [await school.addSlot(), await school.addStudent({ credits: 1 })];
    for (let index = 0; index < 55; index += 1)
      await student.delete(`/bookings/${(await student.bookSlot(slot)).id}`);
    const first = await student.getBody("/bookings?scope=history");
    const second = await student.getItems(`/bookings?scope=history&cursor=${first.next_cursor}`);
    expect(second).toHaveLength(5);
    expect(new Set([...first.items, ...second].map(({ id }) => id)).size).toBe(55);
  });
});
