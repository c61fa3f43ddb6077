import { expect, test } from "vitest";

import {
  addDays,
  getBookingWindow,
  getRioDate,
  getWeekday,
  toInstant,
  toRioWallTime,
} from "./rio-time";

test.each([
  ["2027-01-08", "06:00", "2027-01-08T09:00:00.000Z"],
  ["2018-11-03", "06:00", "2018-11-03T09:00:00.000Z"],
  ["2018-11-04", "06:00", "2018-11-04T08:00:00.000Z"],
  ["2018-02-18", "06:00", "2018-02-18T09:00:00.000Z"],
  // 02:30 does not exist on this date in the test process's zone.
  ["2027-09-26", "02:30", "2027-09-26T05:30:00.000Z"],
])("toInstant converts %s %s with the offset of that date", (date, time, expected) => {
  expect(toInstant(date, time).toISOString()).toBe(expected);
});

test("toRioWallTime returns a wall time that the host's zone skips", () => {
  expect(toRioWallTime(new Date("2027-09-26T05:30:00Z"))).toEqual({
    date: "2027-09-26",
    time: "02:30",
  });
});

test("getRioDate changes at Rio's midnight", () => {
  expect(getRioDate(new Date("2027-01-09T02:59:59.999Z"))).toBe("2027-01-08");
  expect(getRioDate(new Date("2027-01-09T03:00:00.000Z"))).toBe("2027-01-09");
});

test("addDays includes 29 February in a leap year", () => {
  expect(addDays("2028-02-28", 1)).toBe("2028-02-29");
});

test("getWeekday returns 0 for Sunday", () => {
  expect(getWeekday("2027-01-10")).toBe(0);
});

test("the booking window is today through today + 30", () => {
  expect(getBookingWindow(toInstant("2026-12-20", "23:59"))).toEqual({
    date: "2026-12-20",
    to: "2027-01-19",
  });
});
