import { toInstant } from "@remada/core/rio-time";
import { expect, onTestFinished, test } from "vitest";

import { createSchoolDatabase } from "../../test/support/school";
import { seedSampleSchool } from "./seed";

test.each([
  ["2027-03-01", "00:00"],
  ["2027-03-04", "10:30"],
  ["2027-03-07", "23:59"],
])("seeding twice on %s at %s gives one consistent school", async (date, time) => {
  const now = toInstant(date, time);
  const database = await createSchoolDatabase(() => now);
  onTestFinished(database.dropDatabase);
  await seedSampleSchool(database.db, now);
  await seedSampleSchool(database.db, now);
  expect(await database.query("select from profiles where role = 'student'")).toHaveLength(60);
  expect(await database.findViolations()).toEqual([]);
});
