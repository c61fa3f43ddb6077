import { describe, expect } from "vitest";

import { signInUser, test, TODAY, TOMORROW } from "../../../test/support/server-test";

const pushRegistration = { token: "install-token", platform: "ios" };

async function addLesson(school, studentCount = 1) {
  const teacher = await school.addUser("teacher");
  const slot = await school.addSlot({ teacher_id: teacher.id });
  const [student] = await school.addBookedStudents(slot, studentCount);
  await school.query("delete from notices");
  return { teacher, slot, student };
}

describe("recipients", () => {
  test("a grant notifies the student", async ({ school }) => {
    const student = await school.addStudent({ credits: 5 });
    expect(await student.getItems("/notices")).toMatchObject([
      { content: { kind: "package_granted", lesson_count: 5 } },
    ]);
  });

  test("a student's booking notifies only the teacher", async ({ school }) => {
    const { teacher, slot } = await addLesson(school, 0);
    const [student] = await school.addBookedStudents(slot, 1);
    expect(await teacher.getItems("/notices")).toMatchObject([
      { content: { kind: "student_booked", student_name: student.name } },
    ]);
    expect(await student.getNoticeKinds()).toEqual(["package_granted"]);
  });

  test("a student's cancellation notifies only the teacher", async ({ school }) => {
    const { teacher, student } = await addLesson(school);
    await student.delete(`/bookings/${student.booking.id}`);
    expect([await teacher.getNoticeKinds(), await student.getNoticeKinds()]).toEqual([
      ["student_cancelled"],
      [],
    ]);
  });

  test("an admin's booking notifies the student", async ({ school }) => {
    const [slot, student] = [await school.addSlot(), await school.addStudent({ credits: 1 })];
    await school.admin.post("/bookings", { slot_id: slot.id, student_id: student.id });
    expect(await student.getNoticeKinds()).toEqual(["booking_created", "package_granted"]);
  });

  test("an admin's cancellation notifies the student and the teacher", async ({ school }) => {
    const { teacher, student } = await addLesson(school);
    await school.admin.delete(`/bookings/${student.booking.id}`);
    expect([await student.getNoticeKinds(), await teacher.getNoticeKinds()]).toEqual([
      ["booking_cancelled"],
      ["student_cancelled"],
    ]);
  });

  test("a closed day notifies each student, and the teacher once per slot", async ({ school }) => {
    const { teacher, student } = await addLesson(school, 3);
    await school.admin.sendConfirmed("POST", "/closed-days", { date: TOMORROW, reason: "Storm" });
    expect([await student.getNoticeKinds(), await teacher.getNoticeKinds()]).toEqual([
      ["day_closed"],
      ["class_cancelled"],
    ]);
  });

  test("a cancelled lesson notifies its students", async ({ school }) => {
    const { slot, student } = await addLesson(school);
    await school.admin.sendConfirmed("POST", `/slots/${slot.id}/cancel`, { reason: "Flat sea" });
    expect(await student.getNoticeKinds()).toEqual(["lesson_cancelled"]);
  });

  test("a moved lesson notifies its students", async ({ school }) => {
    const { slot, student } = await addLesson(school);
    await school.admin.sendConfirmed(
      "PATCH",
      `/slot-templates/${slot.template_id}`,
      { start_time: "10:00" },
      { move_booked: true },
    );
    expect(await student.getItems("/notices")).toMatchObject([
      { content: { kind: "lesson_moved", start_time: "09:00", new_start_time: "10:00" } },
    ]);
  });

  test("a report notifies every admin except its author", async ({ school }) => {
    const [author, teacher] = [await school.addUser("admin"), await school.addUser("teacher")];
    await author.post("/reports", { spot: "Leme", rating: 3, text: "" });
    const kinds = await Promise.all(
      [school.admin, author, teacher].map((user) => user.getNoticeKinds()),
    );
    expect(kinds).toEqual([["report_posted"], [], []]);
  });

  test("a teacher who becomes a student loses the notices that name students", async ({
    school,
  }) => {
    const { teacher, slot } = await addLesson(school, 0);
    await school.addBookedStudents(slot, 1);
    await school.admin.sendConfirmed("PATCH", `/users/${teacher.id}`, { role: "student" });
    expect(await teacher.getNoticeKinds()).toEqual([]);
  });

  test("nothing is written when notify is false", async ({ school }) => {
    const student = await school.addStudent();
    await student.put("/profile", { notify: false });
    await school.grantPackage(student, 1);
    expect(await school.query("select id from notices")).toEqual([]);
  });
});

describe("collection", () => {
  test("requires a push token", async ({ school }) => {
    const student = await school.addStudent({ credits: 1 });
    expect(await student.getItems("/notices/new")).toHaveLength(0);
    await student.put("/push-token", pushRegistration);
    expect(await student.getItems("/notices/new")).toHaveLength(1);
  });

  test("skips read notices", async ({ school }) => {
    const student = await school.addStudent({ credits: 1 });
    await student.put("/push-token", pushRegistration);
    const [notice] = await student.getItems("/notices");
    await student.post("/notices/read", { last_id: notice.id });
    expect(await student.getItems("/notices/new")).toEqual([]);
  });

  test("skips notices from before the sign-in", async ({ school }) => {
    const { email, password } = await school.addStudent({ credits: 1 });
    school.setClock(TODAY, "09:00");
    const newSession = await signInUser(school.url, email, password);
    await newSession.put("/push-token", pushRegistration);
    expect(await newSession.getItems("/notices/new")).toEqual([]);
  });

  test("moves an install's token to its next user", async ({ school }) => {
    const [previousUser, nextUser] = [
      await school.addStudent({ credits: 1 }),
      await school.addStudent(),
    ];
    await previousUser.put("/push-token", pushRegistration);
    await nextUser.put("/push-token", pushRegistration);
    expect([
      await previousUser.getItems("/notices/new"),
      await nextUser.getItems("/notices/new"),
    ]).toEqual([[], []]);
  });

  test("ends with deactivation, which deletes the push token", async ({ school }) => {
    const student = await school.addStudent();
    await student.put("/push-token", pushRegistration);
    await school.admin.patch(`/users/${student.id}`, { active: false });
    expect(await school.query("select id from push_tokens")).toEqual([]);
  });
});
