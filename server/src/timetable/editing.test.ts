import { describe, expect } from "vitest";

import { summarizeResponse, test, TODAY, TOMORROW } from "../../../test/support/server-test";

const tuesdayClass = { weekdays: [2], start_time: "09:00", duration_min: 90, capacity: 4 };

/** Adds a Tuesday 09:00 class, which has five slots in the window, and books the first. */
async function addBookedClass(school, studentCount = 1) {
  const slot = await school.addSlot();
  const students = await school.addBookedStudents(slot, studentCount);
  return { slot, student: students[0], path: `/slot-templates/${slot.template_id}` };
}

describe("conflicts", () => {
  test("parallel classes with different teachers need no confirmation", async ({ school }) => {
    await school.addSlot({ teacher_id: (await school.addUser("teacher")).id });
    expect(
      (await school.admin.post("/slot-templates", { ...tuesdayClass, teacher_id: school.admin.id }))
        .status,
    ).toBe(201);
  });

  test.for([
    ["09:00", ["duplicate"]],
    ["10:29", ["teacher_overlap"]],
    ["07:31", ["teacher_overlap"]],
    ["10:30", undefined],
  ])("the same teacher at %s gives %j", async ([start_time, expectedKinds], { school }) => {
    await school.addSlot({ teacher_id: school.admin.id });
    const response = await school.admin.sendConfirmed("POST", "/slot-templates", {
      ...tuesdayClass,
      start_time,
      teacher_id: school.admin.id,
    });
    expect(response.effect?.conflicts.map(({ kind }) => kind)).toEqual(expectedKinds);
    expect(response.status).toBe(201);
  });

  test("a student cannot be the teacher", async ({ school }) => {
    const response = await school.admin.post("/slot-templates", {
      ...tuesdayClass,
      teacher_id: (await school.addStudent()).id,
    });
    expect(summarizeResponse(response)).toBe("422 invalid_input teacher_id:not_a_teacher");
  });
});

test("copying a weekday generates its classes on the other weekdays", async ({ school }) => {
  await school.addSlot();
  await school.addSlot({ start_time: "15:00" });
  await school.admin.post("/slot-templates/copy", { source_weekday: 2, weekdays: [3, 4] });
  expect(await school.listSlotField("start_time", "date=2027-03-03&to=2027-03-05")).toEqual([
    "09:00",
    "15:00",
    "09:00",
    "15:00",
  ]);
});

test("the timetable is limited to 500 templates", async ({ school }) => {
  await school.query(
    "insert into slot_templates (weekday, start_time, duration_min, capacity) select 0, '06:00', 60, 4 from generate_series(1, 500)",
  );
  expect(summarizeResponse(await school.admin.post("/slot-templates", tuesdayClass))).toBe(
    "422 too_many_templates",
  );
});

describe("a new time", () => {
  test("moves empty slots without confirmation", async ({ school }) => {
    const { path } = await addBookedClass(school, 0);
    await school.admin.patch(path, { start_time: "09:30" });
    expect(await school.listSlotField("start_time")).toEqual(Array(5).fill("09:30"));
  });

  test("reports its effect and changes nothing until confirmed", async ({ school }) => {
    const { path, student } = await addBookedClass(school);
    const response = await school.admin.patch(path, { start_time: "09:30" });
    expect(response.body.error.details).toMatchObject({
      moved_empty_count: 4,
      lessons: [{ date: TOMORROW, outcome: "movable", students: [{ name: student.name }] }],
    });
    expect(await school.listSlotField("start_time")).toEqual(Array(5).fill("09:00"));
  });

  test("asks again if a booking arrives before the confirmation", async ({ school }) => {
    const { path, slot } = await addBookedClass(school);
    const { confirm } = (await school.admin.patch(path, { start_time: "09:30" })).body.error
      .details;
    await school.addBookedStudents(slot, 1);
    expect(
      summarizeResponse(await school.admin.patch(path, { start_time: "09:30", confirm })),
    ).toBe("409 confirmation_required");
  });

  test("keeps booked slots by default, with no second slot on their date", async ({ school }) => {
    const { path } = await addBookedClass(school);
    await school.admin.sendConfirmed("PATCH", path, { start_time: "09:30" });
    expect(await school.listSlotField("start_time")).toEqual([
      "09:00",
      "09:30",
      "09:30",
      "09:30",
      "09:30",
    ]);
    expect(await school.listSlotField("differs_from_timetable")).toEqual([
      true,
      false,
      false,
      false,
      false,
    ]);
  });

  test("moves booked slots and lists their students with move_booked", async ({ school }) => {
    const { path, student } = await addBookedClass(school);
    const response = await school.admin.sendConfirmed(
      "PATCH",
      path,
      { start_time: "09:30" },
      { move_booked: true },
    );
    expect(response.body.affected).toMatchObject([
      { name: student.name, start_time: "09:00", moved_to: { start_time: "09:30" } },
    ]);
    expect(await school.listSlotField("start_time")).toEqual(Array(5).fill("09:30"));
  });

  test.for([
    ["old", "07:01", "15:00"],
    ["new", "06:00", "07:59"],
  ])(
    "never moves a booked slot past the %s time's cancellation deadline",
    async ([, clockTime, start_time], { school }) => {
      const { path, slot } = await addBookedClass(school);
      school.setClock(TOMORROW, clockTime);
      const response = await school.admin.sendConfirmed(
        "PATCH",
        path,
        { start_time },
        { move_booked: true },
      );
      expect(response.effect.lessons).toMatchObject([{ outcome: "unmovable" }]);
      expect((await school.getSlot(slot)).start_time).toBe("09:00");
    },
  );

  test("adds no second slot on a date whose lesson has started", async ({ school }) => {
    const { path } = await addBookedClass(school, 0);
    school.setClock(TOMORROW, "10:00");
    await school.admin.patch(path, { start_time: "15:00" });
    expect(await school.listSlotField("start_time", `date=${TOMORROW}`)).toEqual(["09:00"]);
  });

  test("removes today's empty slot if the new start has passed", async ({ school }) => {
    const { path } = await addBookedClass(school, 0);
    school.setClock(TOMORROW, "08:00");
    await school.admin.patch(path, { start_time: "07:00" });
    expect(await school.listSlotField("id", `date=${TOMORROW}`)).toEqual([]);
  });
});

describe("a new capacity", () => {
  test("stops at each slot's booked count and lists those slots", async ({ school }) => {
    const { path } = await addBookedClass(school, 3);
    const response = await school.admin.sendConfirmed("PATCH", path, { capacity: 2 });
    expect(response.effect.lessons).toMatchObject([{ date: TOMORROW, outcome: "capacity_floor" }]);
    expect(await school.listSlotField("capacity")).toEqual([3, 2, 2, 2, 2]);
  });

  test("skips an overridden capacity, while other fields follow the template", async ({
    school,
  }) => {
    const { path, slot } = await addBookedClass(school, 0);
    await school.admin.put(`/slots/${slot.id}/capacity`, { capacity: 10 });
    await school.admin.patch(path, { capacity: 6, teacher_id: school.admin.id });
    expect(await school.getSlot(slot)).toMatchObject({ capacity: 10, teacher_id: school.admin.id });
  });
});

describe.for([
  ["deleting", "DELETE", undefined],
  ["pausing", "PATCH", { active: false }],
  ["an earlier last date", "PATCH", { last_date: TODAY }],
])("%s", ([, method, body]) => {
  test("removes empty slots and keeps booked ones by default", async ({ school }) => {
    const { path } = await addBookedClass(school);
    await school.admin.sendConfirmed(method, path, body);
    expect(await school.listSlotField("booked_count")).toEqual([1]);
  });

  test("cancels and refunds booked slots with cancel_booked", async ({ school }) => {
    const { path, student } = await addBookedClass(school);
    const response = await school.admin.sendConfirmed(method, path, body, { cancel_booked: true });
    expect(response.body.affected).toMatchObject([{ student_id: student.id, moved_to: null }]);
    expect(await school.listSlotField("status")).toEqual(["closed"]);
    expect(await student.getCredits()).toBe(1);
  });
});

test("resuming a paused class restores its overrides and cancellations", async ({ school }) => {
  const { path } = await addBookedClass(school, 0);
  const [firstId, secondId] = await school.listSlotField("id");
  await school.admin.put(`/slots/${firstId}/capacity`, { capacity: 9 });
  await school.admin.post(`/slots/${secondId}/cancel`, { reason: "Contest" });
  await school.admin.patch(path, { active: false });
  await school.admin.patch(path, { active: true });
  expect(await school.listSlotField("capacity")).toEqual([9, 4, 4, 4, 4]);
  expect(await school.listSlotField("status")).toEqual(["open", "closed", "open", "open", "open"]);
});

describe("effective_from", () => {
  test("changes slots from that date and keeps their ids", async ({ school }) => {
    const { path } = await addBookedClass(school);
    const slotIds = await school.listSlotField("id");
    await school.admin.patch(path, { start_time: "08:00", effective_from: "2027-03-16" });
    expect(await school.listSlotField("start_time")).toEqual([
      "09:00",
      "09:00",
      "08:00",
      "08:00",
      "08:00",
    ]);
    expect(await school.listSlotField("id")).toEqual(slotIds);
  });

  test("beyond the window applies when the window reaches it", async ({ school }) => {
    const { path } = await addBookedClass(school);
    await school.admin.patch(path, { start_time: "08:00", effective_from: "2027-05-01" });
    school.setClock("2027-04-15", "08:00");
    expect(await school.listSlotField("start_time", "date=2027-04-15&to=2027-05-15")).toEqual([
      "09:00",
      "09:00",
      "08:00",
      "08:00",
    ]);
  });

  test("on a deletion keeps the earlier slots", async ({ school }) => {
    const { path } = await addBookedClass(school);
    await school.admin.delete(`${path}?effective_from=2027-03-16`);
    expect(await school.listSlotField("date")).toEqual([TOMORROW, "2027-03-09"]);
  });

  test("creates seasons that cannot be extended into each other", async ({ school }) => {
    const { path } = await addBookedClass(school, 0);
    await school.admin.patch(path, { start_time: "08:00", effective_from: "2027-03-16" });
    expect(summarizeResponse(await school.admin.patch(path, { last_date: null }))).toBe(
      "422 invalid_input last_date:season_overlap",
    );
  });
});
