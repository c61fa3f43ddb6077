import { randomUUID } from "node:crypto";

import { addDays } from "@remada/core/rio-time";
import { expect } from "vitest";

import { test } from "../support/cluster-test";
import { createHttpClient, summarizeResponse } from "../support/http-client";
import { createRandom } from "../support/random";

/** Alternates between the two server processes by `index`. */
function connectUser(cluster, user, index) {
  return createHttpClient(cluster.servers[index % 2].url, user.token);
}

function addStudents(cluster, studentCount, credits) {
  return Promise.all(Array.from({ length: studentCount }, () => cluster.addStudent({ credits })));
}

test("50 students racing for 4 places get 4 bookings and 46 responses of 409", async ({
  cluster,
}) => {
  const slot = await cluster.addSlot({ date: cluster.lessonDate });
  const students = await addStudents(cluster, 50, 1);
  const responses = await Promise.all(
    students.map((student, index) =>
      connectUser(cluster, student, index).post("/bookings", { slot_id: slot.id }),
    ),
  );
  expect(responses.map(summarizeResponse).sort()).toEqual([
    ...Array(4).fill("201"),
    ...Array(46).fill("409 slot_full"),
  ]);
  expect(await cluster.findViolations()).toEqual([]);
});

test("one credit books only one of eight concurrent lessons", async ({ cluster }) => {
  const student = await cluster.addStudent({ credits: 1 });
  const slots = [];
  for (let hour = 10; hour < 18; hour += 1)
    slots.push(await cluster.addSlot({ date: cluster.lessonDate, start_time: `${hour}:00` }));
  const responses = await Promise.all(
    slots.map((slot, index) =>
      connectUser(cluster, student, index).post("/bookings", { slot_id: slot.id }),
    ),
  );
  expect(responses.map(summarizeResponse).sort()).toEqual([
    "201",
    ...Array(7).fill("409 no_credits"),
  ]);
});

test("a seeded concurrent mix of every write causes no 5xx and no wrong count", async ({
  cluster,
}) => {
  const students = await addStudents(cluster, 10, 6);
  const teacher = await cluster.addUser("teacher");
  const spareUser = await cluster.registerUser("student");
  await cluster.grantPackage(spareUser, 50);
  const slots = [];
  for (let index = 0; index < 6; index += 1) {
    const date = addDays(cluster.lessonDate, index % 3);
    slots.push(
      await cluster.addSlot({ date, start_time: `${10 + index}:00`, teacher_id: teacher.id }),
    );
  }
  // The processes use the real clock, so this lesson is moved into the past to accept attendance.
  const pastSlot = await cluster.addSlot({ date: cluster.lessonDate, start_time: "06:00" });
  const pastBookings = await Promise.all(
    students.slice(0, 4).map((student) => student.bookSlot(pastSlot)),
  );
  await cluster.query("update slots set date = date - 7 where id = $1", [pastSlot.id]);

  function listOperations(random, serverIndex) {
    const admin = connectUser(cluster, cluster.admin, serverIndex);
    const user = random.pickItem(students);
    const student = connectUser(cluster, user, serverIndex);
    const slot = random.pickItem(slots);
    const pastBooking = random.pickItem(pastBookings);
    const templatePath = `/slot-templates/${slot.template_id}`;
    const choices = { move_booked: random.pickBoolean(), cancel_booked: random.pickBoolean() };
    const count = random.pickInteger(1, 6);
    const getFirstId = async (client, path) => (await client.getItems(path))[0]?.id ?? randomUUID();
    const cancelBooking = async (client) =>
      client.delete(`/bookings/${await getFirstId(student, "/bookings?scope=upcoming")}`);
    const bookSlot = () =>
      student.post("/bookings", { slot_id: slot.id }, { "idempotency-key": randomUUID() });
    const reopenDay = async () =>
      admin.delete(`/closed-days/${await getFirstId(admin, "/closed-days")}`);
    const resetSlot = () => admin.sendConfirmed("POST", `/slots/${slot.id}/reset`, {});
    return [
      ...Array(12).fill(bookSlot),
      ...Array(3).fill(reopenDay),
      ...Array(3).fill(resetSlot),
      () => cancelBooking(student),
      () => cancelBooking(admin),
      () => admin.delete(`/bookings/${pastBooking.id}?refund=${choices.move_booked}`),
      () =>
        admin.put(`/slots/${pastSlot.id}/attendance`, {
          booking_ids: [pastBooking.id],
          status: count > 2 ? "attended" : "booked",
        }),
      () => admin.post("/bookings", { slot_id: slot.id, student_id: spareUser.id }),
      () => admin.post("/packages", { student_id: user.id, lessons_total: count }),
      async () =>
        admin.patch(`/packages/${await getFirstId(student, "/packages")}`, {
          lessons_total: count,
          note: "Correction",
        }),
      () => student.get("/credit-movements"),
      () => admin.put(`/slots/${slot.id}/capacity`, { capacity: count }),
      () => admin.sendConfirmed("PUT", `/slots/${slot.id}/teacher`, { teacher_id: teacher.id }),
      () => admin.sendConfirmed("POST", `/slots/${slot.id}/cancel`, { reason: "Storm" }),
      () =>
        admin.sendConfirmed("POST", "/slots", {
          date: slot.date,
          start_time: "19:00",
          duration_min: 60,
          capacity: count,
        }),
      () => admin.sendConfirmed("POST", "/closed-days", { date: slot.date, reason: "Storm" }),
      () =>
        admin.sendConfirmed(
          "PATCH",
          templatePath,
          { capacity: count, start_time: `1${count}:30` },
          choices,
        ),
      () => admin.sendConfirmed("PATCH", templatePath, { active: count > 1 }, choices),
      () =>
        admin.sendConfirmed("DELETE", `${templatePath}?effective_from=${addDays(slot.date, 14)}`),
      () => admin.sendConfirmed("PATCH", `/users/${spareUser.id}`, { active: count > 2 }),
      () => admin.sendConfirmed("PATCH", `/users/${teacher.id}`, { active: count > 2 }),
      () => admin.patch(`/users/${user.id}`, { email: `${randomUUID()}@example.com` }),
      () =>
        admin.post(`/users/${spareUser.id}/temporary-password`, {
          temporary_password: randomUUID(),
        }),
      () =>
        admin.post("/roster-imports", {
          text: `name,email,lessons\nAna,ana${count}@example.com,2`,
        }),
      () => student.put("/profile", { notify: choices.move_booked }),
      () => student.put("/push-token", { token: `install-${count}`, platform: "ios" }),
      () => student.post("/notices/read", { last_id: 1_000_000 }),
      () => student.post("/reports", { spot: "Leme", rating: 3, text: "" }),
      () =>
        admin.post("/tides", { date: slot.date, time: `0${count}:00`, height_m: 1, kind: "high" }),
    ];
  }

  async function runWorker(workerIndex) {
    const random = createRandom(workerIndex);
    const summaries = [];
    for (let step = 0; step < 100; step += 1) {
      summaries.push(
        summarizeResponse(await random.pickItem(listOperations(random, workerIndex))()),
      );
    }
    return summaries;
  }

  const summaries = (
    await Promise.all(Array.from({ length: 16 }, (_, index) => runWorker(index)))
  ).flat();
  expect(summaries.filter((summary) => summary.startsWith("5"))).toEqual([]);
  expect(await cluster.findViolations()).toEqual([]);
  expect((await cluster.query("select from bookings")).length).toBeGreaterThan(50);
});
