import { DomainError } from "@remada/core/errors";

import type { Database } from "../database/connection";
import { defineStatement, requireRow } from "../database/queries";
import type { profiles } from "./tables";

type LockedStudent = Pick<typeof profiles.$inferSelect, "name" | "role" | "active">;

// "no key update" does not block the foreign key checks of other transactions.
const selectStudentForUpdate = defineStatement<[studentId: string], LockedStudent>(
  "lock_student",
  "select name, role, active from profiles where id = $1 for no key update",
);

/** Locks the student's row, which guards their packages and bookings. */
export async function lockStudent(db: Database, studentId: string): Promise<LockedStudent> {
  return requireRow(await selectStudentForUpdate(db, studentId));
}

export async function lockActiveStudent(db: Database, studentId: string): Promise<LockedStudent> {
  const student = await lockStudent(db, studentId);
  if (student.role !== "student" || !student.active) throw new DomainError("student_unavailable");
  return student;
}
