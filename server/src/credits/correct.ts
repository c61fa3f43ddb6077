import type { LessonPackage, PackageCorrection } from "@remada/core/api/packages";
import { createFieldError } from "@remada/core/errors";
import { countPackageCredits, isExpired } from "@remada/core/rules/credit-rules";
import { eq } from "drizzle-orm";

import { lockStudent } from "../accounts/lock-student";
import type { Context } from "../context";
import type { Database } from "../database/connection";
import { requireRow } from "../database/queries";
import { recordExpiries, recordMovements } from "./ledger";
import { packages } from "./tables";

function getPackage(db: Database, packageId: string): Promise<LessonPackage> {
  return db.select().from(packages).where(eq(packages.id, packageId)).then(requireRow);
}

export async function correctPackage(
  context: Context,
  packageId: string,
  { note, void_remaining, ...changes }: PackageCorrection,
): Promise<LessonPackage> {
  const { db, now } = context;
  const { student_id } = await getPackage(db, packageId);
  await lockStudent(db, student_id);
  const before = await getPackage(db, packageId);

  const after = { ...before, ...changes };
  if (void_remaining) after.lessons_total = before.lessons_used;
  if (after.lessons_total < before.lessons_used) {
    throw createFieldError("lessons_total", "below_used", before.lessons_used);
  }
  if (after.expires_on !== before.expires_on && isExpired(after.expires_on, now)) {
    throw createFieldError("expires_on", "in_past");
  }

  await recordExpiries(context, student_id);
  await db
    .update(packages)
    .set({ lessons_total: after.lessons_total, expires_on: after.expires_on })
    .where(eq(packages.id, packageId));
  const delta = countPackageCredits(after, now) - countPackageCredits(before, now);
  await recordMovements(context, [
    { student_id, package_id: packageId, kind: "correction", delta, note },
  ]);
  return after;
}
