import { DomainError } from "@remada/core/errors";
import { eq, sql } from "drizzle-orm";

import type { Database } from "../database/connection";
import { cacheQuery, requireRow } from "../database/queries";
import { profiles } from "./tables";

type LockedStudent = Pick<typeof profiles.$inferSelect, "name" | "role" | "active">;

// "no key update" does not block the foreign key checks of other transactions.
const getLockQuery = cacheQuery((db) =>
  db
    .select({ name: profiles.name, role: profiles.role, active: profiles.active })
    .from(profiles)
    .where(eq(profiles.id, sql.placeholder("studentId")))
    .for("no key update")
    .prepare("lock_student"),
);

/** Locks the student's row, which guards their packages and bookings. */
export async function lockStudent(db: Database, studentId: string): Promise<LockedStudent> {
  return requireRow(await getLockQuery(db).execute({ studentId }));
}

export async function lockActiveStudent(db: Database, studentId: string): Promise<LockedStudent> {
  const student = await lockStudent(db, studentId);
  if (student.role !== "student" || !student.active) throw new DomainError("student_unavailable");
  return student;
}
