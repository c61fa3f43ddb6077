import { expect, test } from "vitest";

import { addMilliseconds, toInstant } from "../rio-time";
import { findBookingBlocker, isCancellationTimely } from "./booking-rules";
import { getEndTime, getSlotStatus } from "./slot-rules";

const slot = {
  date: "2027-03-01",
  start_time: "10:00",
  capacity: 4,
  booked_count: 0,
  cancelled: false,
  day_closed: false,
};
const student = { credits: 1, hasBooking: false };

function getInstant(time: string, offsetMs = 0) {
  return addMilliseconds(toInstant(slot.date, time), offsetMs);
}

test("booking closes exactly one hour before the start", () => {
  expect(findBookingBlocker(slot, student, getInstant("09:00", -1))).toBeNull();
  expect(findBookingBlocker(slot, student, getInstant("09:00"))).toBe("booking_too_late");
});

test("cancellation is timely through exactly two hours before the start", () => {
  expect(isCancellationTimely(slot, getInstant("08:00"))).toBe(true);
  expect(isCancellationTimely(slot, getInstant("08:00", 1))).toBe(false);
});

test.each([
  ["slot_closed", { cancelled: true }, {}],
  ["slot_closed", { day_closed: true }, {}],
  ["slot_full", { booked_count: 4 }, {}],
  ["no_credits", {}, { credits: 0 }],
  ["already_booked", { booked_count: 4 }, { hasBooking: true, credits: 0 }],
])("the blocker is %s for slot %j and student %j", (expected, slotFields, studentFields) => {
  const blocker = findBookingBlocker(
    { ...slot, ...slotFields },
    { ...student, ...studentFields },
    getInstant("06:00"),
  );
  expect(blocker).toBe(expected);
});

test.each([
  ["open", { booked_count: 3 }, "09:59"],
  ["full", { booked_count: 4 }, "09:59"],
  ["past", { booked_count: 4 }, "10:00"],
  ["closed", { day_closed: true }, "11:00"],
  ["past", { day_closed: true, booked_count: 2 }, "11:00"],
])("the status is %s for slot %j at %s", (expected, fields, time) => {
  expect(getSlotStatus({ ...slot, ...fields }, getInstant(time))).toBe(expected);
});

test("the end time wraps past midnight", () => {
  expect(getEndTime({ date: slot.date, start_time: "23:30", duration_min: 90 })).toBe("01:00");
});
