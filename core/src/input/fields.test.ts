import { expect, test } from "vitest";
import { z } from "zod";

import {
  createIntegerField,
  createMetresField,
  dateField,
  emailField,
  nameField,
  phoneField,
  timeField,
} from "./fields";
import { validateInput } from "./issues";
import { normalizeDate } from "./typed-values";

const heightField = createMetresField(-2, 5);
const countField = createIntegerField(1, 30);

test.each([
  ["1,5", 1.5],
  ["1.5", 1.5],
  [" -0,08 ", -0.08],
  ["−0.08", -0.08],
  [",5", 0.5],
  [1.48, 1.48],
])("a height typed as %j is %d", (input, expected) => {
  expect(heightField.parse(input)).toBe(expected);
});

test.each(["07:30", "7:30", "7h30", "7H30", "730", "0730", "7.30", "07:30:00"])(
  "a time typed as %j is 07:30",
  (input) => {
    expect(timeField.parse(input)).toBe("07:30");
  },
);

test.each([
  ["(21) 99876-5432", "+5521998765432"],
  ["021 99876 5432", "+5521998765432"],
  ["5521998765432", "+5521998765432"],
  ["21 2234-5678", "+552122345678"],
  ["+49 151 23456789", "+4915123456789"],
  ["0049 151 23456789", "+4915123456789"],
])("a phone typed as %j is %s", (input, expected) => {
  expect(phoneField.parse(input)).toBe(expected);
});

test.each([
  "31/01/2027",
  "31/1/27",
  "2027-01-31",
  "31.01.2027",
  "31-jan-27",
  "31 de Janeiro de 2027",
  "January 31, 2027",
  "31/01/2027 00:00:00",
])("a date typed as %j is 2027-01-31", (input) => {
  expect(normalizeDate(input)).toBe("2027-01-31");
});

test("a name is composed, trimmed and single-spaced", () => {
  expect(nameField.parse("  Joa\u0303o \t Sá 🏄")).toBe("João Sá 🏄");
});

test.each([
  ["required", nameField, "  "],
  ["required", emailField, ""],
  ["required", countField, ""],
  ["too_long", nameField, "a".repeat(121)],
  ["invalid_characters", nameField, "a\u0000b"],
  ["invalid_characters", nameField, "a\ud800b"],
  ["invalid_email", emailField, "ana@"],
  ["invalid_phone", phoneField, "99876-5432"],
  ["invalid_date", dateField, "2027-02-30"],
  ["invalid_date", dateField, "0000-01-01"],
  ["invalid_time", timeField, "24:00"],
  ["invalid_number", countField, "1.000"],
  ["invalid_integer", countField, "1,5"],
  ["too_big", countField, 1e30],
  ["too_many_decimals", heightField, 1.234],
])("case %# is rejected as %s", (expectedCode, field, value) => {
  const { issues } = validateInput(z.object({ value: field }), { value });
  expect(issues).toMatchObject([{ field: "value", code: expectedCode }]);
});
