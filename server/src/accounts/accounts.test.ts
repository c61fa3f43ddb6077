import { randomUUID } from "node:crypto";

import { describe, expect } from "vitest";

import {
  signInUser,
  summarizeResponse,
  test,
  TODAY,
  TOMORROW,
} from "../../../test/support/server-test";
import { restoreAdmin } from "./restore-admin";

const registration = {
  name: "Ana",
  email: "ana@example.com",
  role: "student",
  temporary_password: randomUUID(),
};

describe("registration", () => {
  test("normalizes the login and the phone", async ({ school }) => {
    const user = await school.registerUser("student", {
      email: " Ana@Example.COM ",
      phone: "(21) 99876-5432",
    });
    expect(user).toMatchObject({
      email: "ana@example.com",
      phone: "+5521998765432",
      credits: 0,
      password_status: "temporary",
    });
  });

  test("stores no level for staff", async ({ school }) => {
    expect((await school.registerUser("teacher", { level: "advanced" })).level).toBeNull();
  });

  test("names the inactive account that holds a duplicate login", async ({ school }) => {
    const { id } = await school.registerUser("student", {
      name: "First Ana",
      email: "ANA@example.com",
    });
    await school.admin.patch(`/users/${id}`, { active: false });
    const response = await school.admin.post("/users", registration);
    expect(response.body.error).toMatchObject({
      code: "email_taken",
      details: { id, name: "First Ana", active: false },
    });
  });

  test("returns the first success when retried with the same key", async ({ school }) => {
    const headers = { "idempotency-key": randomUUID() };
    const first = await school.admin.post("/users", registration, headers);
    expect(await school.admin.post("/users", registration, headers)).toMatchObject({
      status: 201,
      body: first.body,
    });
  });

  test("keeps neither the password nor the key in the retry record", async ({ school }) => {
    const key = randomUUID();
    await school.admin.post("/users", registration, { "idempotency-key": key });
    const records = await school.query("select * from idempotency_records");
    expect(records).toHaveLength(1);
    expect(JSON.stringify(records)).not.toMatch(
      new RegExp(`${key}|${registration.temporary_password}`),
    );
  });
});

describe("PUT /profile", () => {
  test.for([
    { role: "admin" },
    { email: "new@example.com" },
    { level: "advanced" },
    { active: false },
  ])("rejects %j", async (changes, { school }) => {
    const student = await school.addStudent();
    const before = await student.getBody("/profile");
    expect((await student.put("/profile", changes)).status).toBe(422);
    expect(await student.getBody("/profile")).toEqual(before);
  });

  test("changes only the fields that it receives", async ({ school }) => {
    const student = await school.addStudent({ phone: "21998765432" });
    const response = await student.put("/profile", { name: "New Name" });
    expect(response.body).toMatchObject({
      name: "New Name",
      phone: "+5521998765432",
      notify: true,
    });
  });
});

describe("repair", () => {
  test("a corrected login signs in to the same account", async ({ school }) => {
    const student = await school.addStudent({ credits: 3 });
    await school.admin.patch(`/users/${student.id}`, { email: "Fixed@example.com" });
    const signedIn = await signInUser(school.url, "fixed@example.com", student.password);
    expect(await signedIn.getCredits()).toBe(3);
  });

  test("a new temporary password revokes every session", async ({ school }) => {
    const student = await school.addStudent();
    await school.admin.post(`/users/${student.id}/temporary-password`, {
      temporary_password: randomUUID(),
    });
    expect((await student.get("/profile")).status).toBe(401);
  });

  test("the history lists each change with its actor, newest first", async ({ school }) => {
    const { id } = await school.addStudent();
    await school.admin.patch(`/users/${id}`, {
      name: "Renamed",
      level: "advanced",
      role: "student",
    });
    await school.admin.post(`/users/${id}/temporary-password`, {
      temporary_password: randomUUID(),
    });
    await school.admin.patch(`/users/${id}`, { active: false });
    expect(await school.admin.getItems(`/users/${id}/events`)).toMatchObject([
      { kind: "deactivated", actor_name: "School Owner", created_at: "2027-03-01T11:00:00.000Z" },
      { kind: "password_reset" },
      { kind: "changed", changed_fields: ["name", "level"] },
      { kind: "registered" },
    ]);
  });
});

describe("deactivation", () => {
  test("invalidates tokens, also after reactivation", async ({ school }) => {
    const student = await school.addStudent();
    await school.admin.patch(`/users/${student.id}`, { active: false });
    expect((await student.get("/profile")).status).toBe(401);
    await school.admin.patch(`/users/${student.id}`, { active: true });
    expect((await student.get("/profile")).status).toBe(401);
  });

  test("is disclosed at sign-in only after a correct password", async ({ school }) => {
    const { id, email: login, password } = await school.addStudent();
    await school.admin.patch(`/users/${id}`, { active: false });
    expect(
      (await school.anonymous.post("/auth/login", { login, password: randomUUID() })).status,
    ).toBe(401);
    expect(summarizeResponse(await school.anonymous.post("/auth/login", { login, password }))).toBe(
      "403 account_deactivated",
    );
  });

  test("changes nothing until the effect is confirmed", async ({ school }) => {
    const [student] = await school.addBookedStudents(await school.addSlot(), 1);
    const response = await school.admin.patch(`/users/${student.id}`, { active: false });
    expect(response.body.error.details.lessons).toMatchObject([
      { date: TOMORROW, outcome: "cancelled" },
    ]);
    expect(await student.getBody("/profile")).toMatchObject({ active: true, credits: 0 });
  });

  test.for([{ active: false }, { role: "teacher" }])(
    "%j refunds coming bookings and keeps past ones",
    async (changes, { school }) => {
      const student = await school.addStudent({ credits: 2 });
      await student.bookSlot(await school.addSlot({ date: TODAY, start_time: "10:00" }));
      await student.bookSlot(await school.addSlot());
      school.setClock(TODAY, "12:00");
      await school.admin.sendConfirmed("PATCH", `/users/${student.id}`, changes);
      expect(
        await school.admin.getItems(`/bookings?scope=history&student_id=${student.id}`),
      ).toMatchObject([
        { date: TOMORROW, status: "cancelled", refunded: true },
        { date: TODAY, status: "booked" },
      ]);
    },
  );

  test("hands a teacher's templates and coming slots to the replacement", async ({ school }) => {
    const [teacher, replacement] = [
      await school.addUser("teacher"),
      await school.addUser("teacher"),
    ];
    const startedSlot = await school.addSlot({ teacher_id: teacher.id });
    school.setClock(TOMORROW, "12:00");
    await school.admin.sendConfirmed(
      "PATCH",
      `/users/${teacher.id}`,
      { active: false },
      { replacement_teacher_id: replacement.id },
    );
    expect(await school.admin.getItems("/slot-templates")).toMatchObject([
      { teacher_id: replacement.id },
    ]);
    expect(await school.admin.getItems("/slots?date=2027-03-09")).toMatchObject([
      { teacher_id: replacement.id },
    ]);
    expect((await school.getSlot(startedSlot)).teacher_id).toBe(teacher.id);
  });

  test("leaves a teacher's classes unassigned without a replacement", async ({ school }) => {
    const teacher = await school.addUser("teacher");
    const slot = await school.addSlot({ teacher_id: teacher.id });
    await school.admin.sendConfirmed("PATCH", `/users/${teacher.id}`, { role: "student" });
    expect((await school.getSlot(slot)).teacher_id).toBeNull();
  });

  test("flags replacements who teach at the same time", async ({ school }) => {
    const [teacher, busyTeacher] = [
      await school.addUser("teacher"),
      await school.addUser("teacher"),
    ];
    await school.addSlot({ teacher_id: teacher.id });
    await school.addSlot({ teacher_id: busyTeacher.id, start_time: "10:00" });
    const response = await school.admin.patch(`/users/${teacher.id}`, { active: false });
    expect(response.body.error.details.handover).toMatchObject({
      template_count: 1,
      slot_count: 5,
      candidates: [
        { id: school.admin.id, has_overlap: false },
        { id: busyTeacher.id, has_overlap: true },
      ],
    });
  });
});

describe("the last admin", () => {
  test.for([{ active: false }, { role: "teacher" }])(
    "cannot be changed with %j",
    async (changes, { school }) => {
      expect(
        summarizeResponse(await school.admin.patch(`/users/${school.admin.id}`, changes)),
      ).toBe("409 last_admin");
    },
  );

  test("remains when two admins deactivate each other concurrently", async ({ school }) => {
    const secondAdmin = await school.addUser("admin");
    await Promise.all([
      school.admin.patch(`/users/${secondAdmin.id}`, { active: false }),
      secondAdmin.patch(`/users/${school.admin.id}`, { active: false }),
    ]);
    expect(await school.query("select id from profiles where active")).toHaveLength(1);
  });
});

describe("restoreAdmin", () => {
  test("reactivates a deactivated admin with a new password", async ({ school }) => {
    const { id, email, name } = await school.addUser("admin");
    await school.admin.patch(`/users/${id}`, { active: false });
    const password = await restoreAdmin(school.db, { email, name }, school.getNow());
    expect((await signInUser(school.url, email, password)).id).toBe(id);
  });

  test("refuses a student's login", async ({ school }) => {
    const { email, name } = await school.addStudent();
    await expect(restoreAdmin(school.db, { email, name }, school.getNow())).rejects.toThrow(
      "belongs to a student",
    );
  });
});
