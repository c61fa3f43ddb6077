import { randomUUID } from "node:crypto";

import { describe, expect } from "vitest";

import { summarizeResponse, test, TODAY, TOMORROW } from "../../../test/support/server-test";

async function getStatement(student) {
  return (await student.getItems("/credit-movements"))
    .map(({ kind, delta }) => `${kind} ${delta}`)
    .reverse();
}

/** Books a lesson on 10 March with a 3-lesson package, then moves the clock past its expiry. */
async function bookOnExpiringPackage(school) {
  const student = await school.addStudent();
  const lessonPackage = await school.grantPackage(student, 3, TOMORROW);
  const booking = await student.bookSlot(await school.addSlot({ date: "2027-03-10" }));
  school.setClock("2027-03-05", "08:00");
  return {
    student,
    packagePath: `/packages/${lessonPackage.id}`,
    bookingPath: `/bookings/${booking.id}`,
  };
}

describe("packages", () => {
  test("count through the end of their last day in Rio", async ({ school }) => {
    const student = await school.addStudent();
    await school.grantPackage(student, 3, TODAY);
    school.setClock(TOMORROW, "00:00", -1);
    expect(await student.getCredits()).toBe(3);
    school.setClock(TOMORROW, "00:00");
    expect(await student.getCredits()).toBe(0);
  });

  test("are drawn by soonest expiry, then oldest, with no expiry last", async ({ school }) => {
    const student = await school.addStudent();
    const packageIds = [];
    for (const expiry of [undefined, "2027-06-01", "2027-04-01", "2027-04-01"]) {
      packageIds.push((await school.grantPackage(student, 1, expiry)).id);
    }
    const drawnIndexes = [];
    for (const start_time of ["07:00", "09:00", "11:00", "13:00"]) {
      const booking = await student.bookSlot(await school.addSlot({ start_time }));
      drawnIndexes.push(packageIds.indexOf(booking.package_id));
    }
    expect(drawnIndexes).toEqual([2, 3, 1, 0]);
  });

  test("are granted once for concurrent requests with one key", async ({ school }) => {
    const student = await school.addStudent();
    const headers = { "idempotency-key": randomUUID() };
    const sendGrant = () =>
      school.admin.post("/packages", { student_id: student.id, lessons_total: 5 }, headers);
    const responses = await Promise.all([sendGrant(), sendGrant(), sendGrant()]);
    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect(await student.getCredits()).toBe(5);
  });

  test("cannot be granted with a past expiry", async ({ school }) => {
    const student = await school.addStudent();
    const response = await school.admin.post("/packages", {
      student_id: student.id,
      lessons_total: 1,
      expires_on: "2027-02-28",
    });
    expect(summarizeResponse(response)).toBe("422 invalid_input expires_on:in_past");
  });
});

describe("a refund for an expired package", () => {
  test("expires if the student cancels", async ({ school }) => {
    const { student, bookingPath } = await bookOnExpiringPackage(school);
    await student.delete(bookingPath);
    expect(await student.getCredits()).toBe(0);
    expect(await getStatement(student)).toEqual([
      "grant 3",
      "booking -1",
      "expiry -2",
      "refund 1",
      "expiry -1",
    ]);
  });

  test("becomes a 30-day package if the school cancels", async ({ school }) => {
    const { student } = await bookOnExpiringPackage(school);
    await school.admin.sendConfirmed("POST", "/closed-days", {
      date: "2027-03-10",
      reason: "Storm",
    });
    expect((await student.getItems("/packages"))[1]).toMatchObject({
      lessons_total: 1,
      lessons_used: 0,
      expires_on: "2027-04-04",
    });
    expect(await student.getCredits()).toBe(1);
  });

  test("is not doubled by extending the old package", async ({ school }) => {
    const { student, bookingPath, packagePath } = await bookOnExpiringPackage(school);
    await school.admin.delete(bookingPath);
    await school.admin.patch(packagePath, { expires_on: null, note: "Extended" });
    expect(await student.getCredits()).toBe(3);
  });
});

describe("corrections", () => {
  test("cannot lower the total below lessons_used", async ({ school }) => {
    const [student] = await school.addBookedStudents(await school.addSlot(), 1);
    const response = await school.admin.patch(`/packages/${student.booking.package_id}`, {
      lessons_total: 0,
      note: "Typo",
    });
    expect(response.body.error.details.issues).toEqual([
      { field: "lessons_total", code: "below_used", limit: 1 },
    ]);
  });

  test.for([
    [{ lessons_total: 4 }, 4],
    [{ void_remaining: true }, 0],
  ])(
    "%j leaves %d credits and a statement entry",
    async ([correction, expectedCredits], { school }) => {
      const student = await school.addStudent();
      const { id } = await school.grantPackage(student, 5);
      await school.admin.patch(`/packages/${id}`, { ...correction, note: "Walk-in" });
      const [entry] = await student.getItems("/credit-movements");
      expect(await student.getCredits()).toBe(expectedCredits);
      expect(entry).toMatchObject({
        kind: "correction",
        delta: expectedCredits - 5,
        note: "Walk-in",
        actor_name: "School Owner",
      });
    },
  );

  test("that extend an expired package keep the expiry in the statement", async ({ school }) => {
    const { student, packagePath } = await bookOnExpiringPackage(school);
    await school.admin.patch(packagePath, { expires_on: "2027-04-01", note: "Injury" });
    expect(await getStatement(student)).toEqual([
      "grant 3",
      "booking -1",
      "expiry -2",
      "correction 2",
    ]);
  });
});

describe("the statement", () => {
  test("dates an expiry at Rio's midnight after the last day", async ({ school }) => {
    const { student } = await bookOnExpiringPackage(school);
    const [expiry] = await student.getItems("/credit-movements");
    expect(expiry).toMatchObject({
      kind: "expiry",
      actor_name: null,
      created_at: "2027-03-03T03:00:00.000Z",
    });
  });

  test("adds up to the balance across pages", async ({ school }) => {
    const student = await school.addStudent();
    for (let lessonCount = 1; lessonCount <= 60; lessonCount += 1)
      await school.grantPackage(student, lessonCount);
    const first = await student.getBody("/credit-movements");
    const second = await student.getItems(`/credit-movements?cursor=${first.next_cursor}`);
    expect([...first.items, ...second].reduce((sum, { delta }) => sum + delta, 0)).toBe(
      await student.getCredits(),
    );
  });
});
