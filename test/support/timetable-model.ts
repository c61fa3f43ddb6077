import { addDays, getRioDate, HOUR_MS, toRioWallTime } from "@remada/core/rio-time";
import { hasStarted } from "@remada/core/rules/slot-rules";
import { slots as slotTable, slotTemplates } from "@remada/server/timetable/tables";

export const INITIAL_CREDITS = 100;

/** Runs random timetable operations and records what their responses promise. */
export async function createTimetableModel(school, random) {
  const { admin } = school;
  const students = [];
  for (let index = 0; index < 3; index += 1)
    students.push(await school.addStudent({ credits: INITIAL_CREDITS }));
  const teacherIds = [null, admin.id, (await school.addUser("teacher")).id];

  const overrides = new Map();
  const bookings = new Map();
  const droppedSlotIds = new Set();
  const flooredSlotIds = new Set();

  const pickDate = (maxOffset) =>
    addDays(getRioDate(school.getNow()), random.pickInteger(0, maxOffset));
  const pickTime = () => random.pickItem(["06:00", "09:00", "12:00", "17:00", "23:30"]);
  const addOverride = (slotId, fields) =>
    overrides.set(slotId, { ...overrides.get(slotId), ...fields });

  async function sendChange(method, path, body, choices = {}, onSuccess = () => {}) {
    const response = await admin.sendConfirmed(method, path, body, choices);
    if (response.status >= 500) throw new Error(`${method} ${path} returned ${response.status}`);
    if (response.status >= 400) return;
    onSuccess();
    for (const { slot_id, outcome, start_time } of response.effect?.lessons ?? []) {
      const isKept = outcome === "unmovable" || (outcome === "movable" && !choices.move_booked);
      if (isKept) addOverride(slot_id, { start_time });
      if (outcome === "dropped") droppedSlotIds.add(slot_id);
      if (outcome === "dropped" && choices.cancel_booked) addOverride(slot_id, { cancelled: true });
      if (outcome === "capacity_floor") flooredSlotIds.add(slot_id);
    }
    for (const { booking_id, student_id, moved_to } of response.body.affected ?? []) {
      if (moved_to) bookings.set(booking_id, { student_id, start_time: moved_to.start_time });
      else bookings.delete(booking_id);
    }
  }

  function addTemplate() {
    return sendChange("POST", "/slot-templates", {
      weekdays: [random.pickInteger(0, 6)],
      start_time: pickTime(),
      duration_min: 60,
      capacity: 3,
      teacher_id: random.pickItem(teacherIds),
    });
  }

  function editTemplate({ template }) {
    const changes = random.pickItem([
      { start_time: pickTime() },
      { start_time: pickTime(), capacity: random.pickInteger(1, 3) },
      { teacher_id: random.pickItem(teacherIds) },
      { active: !template.active },
      { last_date: pickDate(40) },
      { weekday: random.pickInteger(0, 6) },
    ]);
    const body = { ...changes, effective_from: random.pickItem([null, null, pickDate(45)]) };
    const choices = { move_booked: random.pickBoolean(), cancel_booked: random.pickBoolean() };
    return sendChange("PATCH", `/slot-templates/${template.id}`, body, choices);
  }

  function deleteTemplate({ template }) {
    const path = `/slot-templates/${template.id}?effective_from=${random.pickItem(["", pickDate(45)])}`;
    return sendChange("DELETE", path, undefined, { cancel_booked: random.pickBoolean() });
  }

  function overrideSlot({ slot }) {
    const [suffix, fields] = random.pickItem([
      ["capacity", { capacity: random.pickInteger(1, 9) }],
      ["teacher", { teacher_id: random.pickItem(teacherIds) }],
    ]);
    return sendChange("PUT", `/slots/${slot.id}/${suffix}`, fields, {}, () =>
      addOverride(slot.id, fields),
    );
  }

  function cancelSlot({ slot }) {
    return sendChange("POST", `/slots/${slot.id}/cancel`, { reason: "Storm" }, {}, () =>
      addOverride(slot.id, { cancelled: true }),
    );
  }

  function resetSlot({ slot }) {
    return sendChange(
      "POST",
      `/slots/${slot.id}/reset`,
      {},
      { move_booked: random.pickBoolean() },
      () => overrides.delete(slot.id),
    );
  }

  async function toggleClosedDay() {
    const [closedDay] = await admin.getItems("/closed-days");
    if (closedDay) await sendChange("DELETE", `/closed-days/${closedDay.id}`);
    else
      await sendChange(
        "POST",
        "/closed-days",
        { date: pickDate(12), reason: "Storm" },
        { cancel_started: random.pickBoolean() },
      );
  }

  async function bookSlot({ slot }) {
    const student = random.pickItem(students);
    const response = await student.post("/bookings", { slot_id: slot.id });
    if (response.status === 201)
      bookings.set(response.body.id, { student_id: student.id, start_time: slot.start_time });
  }

  async function advanceClock() {
    const { date, time } = toRioWallTime(school.getNow());
    school.setClock(date, time, random.pickItem([1, 3, 7, 24, 50, 400]) * HOUR_MS);
    await admin.getBody("/profile");
  }

  function runRandomOperation({ templates, slots }) {
    const now = school.getNow();
    const template = random.pickItem(
      templates.filter(({ last_date }) => !last_date || last_date >= getRioDate(now)),
    );
    // Few candidates make bookings, overrides and edits meet on the same slots.
    const slot = random.pickItem(
      slots.filter((candidate) => !hasStarted(candidate, now)).slice(0, 8),
    );
    if (!template || !slot) return addTemplate();
    const operation = random.pickItem([
      ...Array(6).fill(bookSlot),
      ...Array(6).fill(editTemplate),
      ...[
        addTemplate,
        deleteTemplate,
        overrideSlot,
        overrideSlot,
        cancelSlot,
        resetSlot,
        toggleClosedDay,
        advanceClock,
      ],
    ]);
    return operation({ template, slot });
  }

  async function readState() {
    const templates = await school.db
      .select()
      .from(slotTemplates)
      .orderBy(slotTemplates.weekday, slotTemplates.start_time);
    const slots = await school.db
      .select()
      .from(slotTable)
      .orderBy(slotTable.date, slotTable.start_time);
    // A kept time stops being an override once the template returns to that time.
    for (const slot of slots) {
      const template = templates.find(({ id }) => id === slot.template_id);
      const override = overrides.get(slot.id);
      if (template && override?.start_time === template.start_time) delete override.start_time;
    }
    return { templates, slots: slots.filter((slot) => !slot.removed) };
  }

  return {
    students,
    overrides,
    bookings,
    droppedSlotIds,
    flooredSlotIds,
    runRandomOperation,
    readState,
  };
}
