import { expect } from "vitest";

import { test, TODAY, TOMORROW } from "../../../test/support/server-test";
import { deleteExpiredRows } from "./cleanup";

test.for([
  ["rate_limit_counters", TODAY, TOMORROW],
  ["idempotency_records", "2027-03-07", "2027-03-08"],
  ["notices", "2027-04-29", "2027-04-30"],
  ["sessions", "2027-05-29", "2027-05-30"],
])("%s are kept on %s and deleted on %s", async ([table, keptDate, deletedDate], { school }) => {
  const student = await school.addStudent();
  await school.admin.post(
    "/packages",
    { student_id: student.id, lessons_total: 1 },
    { "idempotency-key": "key" },
  );
  async function countRowsAfterCleanup(date) {
    school.setClock(date, "08:00");
    await deleteExpiredRows(school.db, school.getNow());
    return (await school.query(`select from ${table}`)).length;
  }
  expect(await countRowsAfterCleanup(keptDate)).toBeGreaterThan(0);
  expect(await countRowsAfterCleanup(deletedDate)).toBe(0);
});
