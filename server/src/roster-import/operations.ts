import type { ImportedStudent, ImportReport } from "@remada/core/api/roster-import";
import { inArray } from "drizzle-orm";

import { recordAccountEvents } from "../accounts/events";
import { profiles } from "../accounts/tables";
import type { Context } from "../context";
import { grantPackages } from "../credits/grant";
import type { Database } from "../database/connection";

function listNewStudents(report: ImportReport): ImportedStudent[] {
  return report.rows.flatMap((row) => (row.status === "new" ? [row.student] : []));
}

export async function markRegisteredRows(
  db: Database,
  report: ImportReport,
): Promise<ImportReport> {
  const emails = listNewStudents(report).map((student) => student.email);
  const accounts = await db
    .select({ email: profiles.email })
    .from(profiles)
    .where(inArray(profiles.email, emails));
  const registeredEmails = new Set(accounts.map((account) => account.email));
  return {
    ...report,
    rows: report.rows.map((row) =>
      row.status === "new" && registeredEmails.has(row.student.email)
        ? { ...row, status: "registered" }
        : row,
    ),
  };
}

/** Requires the exclusive lock. Registered and invalid rows change nothing. */
export async function importRoster(context: Context, parsed: ImportReport): Promise<ImportReport> {
  const { db, now } = context;
  const report = await markRegisteredRows(db, parsed);
  const students = listNewStudents(report).map((student) => ({
    ...student,
    id: crypto.randomUUID(),
  }));
  if (students.length === 0) return report;

  const defaults = { role: "student", created_at: now.toISOString() } as const;
  await db.insert(profiles).values(students.map((student) => ({ ...student, ...defaults })));
  await recordAccountEvents(
    context,
    students.map(({ id }) => ({ profile_id: id, kind: "imported" })),
  );
  await grantPackages(
    context,
    students
      .filter((student) => student.lessons > 0)
      .map(({ id, lessons, expires_on }) => ({
        student_id: id,
        lessons_total: lessons,
        expires_on,
      })),
  );
  return report;
}
