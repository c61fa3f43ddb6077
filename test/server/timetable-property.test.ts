import { addDays, getRioDate, getWeekday, listDates } from "@remada/core/rio-time";
import { hasStarted } from "@remada/core/rules/slot-rules";
import { expect } from "vitest";

import { createRandom } from "../support/random";
import { test } from "../support/server-test";
import { createTimetableModel, INITIAL_CREDITS } from "../support/timetable-model";

const STEP_COUNT = 250;

function findCoveringTemplates(templates, date) {
  return templates.filter(
    ({ active, weekday, first_date, last_date }) =>
      active &&
      weekday === getWeekday(date) &&
      (first_date ?? date) <= date &&
      date <= (last_date ?? date),
  );
}

function assertOneSlotPerClassAndDate({ templates, slots }, now) {
  const today = getRioDate(now);
  for (const date of listDates(today, addDays(today, 30))) {
    for (const { series_id, start_time } of findCoveringTemplates(templates, date)) {
      const slotCount = slots.filter(
        (slot) => slot.series_id === series_id && slot.date === date,
      ).length;
      expect(slotCount).toBeOneOf(hasStarted({ date, start_time }, now) ? [0, 1] : [1]);
    }
  }
}

function assertSlotsFollowTemplates({ templates, slots }, model, now) {
  for (const slot of slots.filter((candidate) => !hasStarted(candidate, now))) {
    const template = findCoveringTemplates(templates, slot.date).find(
      ({ series_id }) => series_id === slot.series_id,
    );
    if (!template) {
      expect(model.droppedSlotIds).toContain(slot.id);
      continue;
    }
    const overrides = model.overrides.get(slot.id) ?? {};
    const { start_time, teacher_id } = template;
    expect(slot).toMatchObject({ start_time, teacher_id, cancelled: false, ...overrides });
    if (!overrides.capacity && !model.flooredSlotIds.has(slot.id))
      expect(slot.capacity).toBe(template.capacity);
  }
}

function assertStartedSlotsUnchanged(before, after, now) {
  for (const { id, start_time, teacher_id, capacity, cancelled } of before.slots.filter((slot) =>
    hasStarted(slot, now),
  )) {
    expect(after.slots.find((slot) => slot.id === id)).toMatchObject({
      start_time,
      teacher_id,
      capacity,
      cancelled,
    });
  }
}

async function assertBookingsAndCredits(school, model) {
  const rows = await school.query(
    "select bookings.id, student_id, to_char(start_time, 'HH24:MI') as start_time from bookings join slots on slots.id = slot_id where status = 'booked'",
  );
  expect(new Map(rows.map(({ id, ...booking }) => [id, booking]))).toEqual(model.bookings);
  for (const student of model.students) {
    const bookingCount = rows.filter((row) => row.student_id === student.id).length;
    expect(await student.getCredits()).toBe(INITIAL_CREDITS - bookingCount);
  }
}

test.for([1, 2, 3, 4])(
  "random edits with seed %d keep slots, overrides and credits correct",
  async (seed, { school }) => {
    const model = await createTimetableModel(school, createRandom(seed));
    let state = await model.readState();
    for (let step = 0; step < STEP_COUNT; step += 1) {
      const previousState = state;
      await model.runRandomOperation(state);
      state = await model.readState();

      const now = school.getNow();
      assertOneSlotPerClassAndDate(state, now);
      assertSlotsFollowTemplates(state, model, now);
      assertStartedSlotsUnchanged(previousState, state, now);
      await assertBookingsAndCredits(school, model);
    }
    expect(model.bookings.size).toBeGreaterThan(0);
  },
);
