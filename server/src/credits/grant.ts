import type { LessonPackage, PackageGrant } from "@remada/core/api/packages";
import { createFieldError } from "@remada/core/errors";
import { isExpired } from "@remada/core/rules/credit-rules";

import { lockActiveStudent } from "../accounts/lock-student";
import type { Context } from "../context";
import { requireRow } from "../database/queries";
import { writeNotices } from "../notices/write-notices";
import { recordMovements } from "./ledger";
import { packages } from "./tables";

/** Inserts packages without a ledger entry. The caller records one. */
export async function insertPackages(
  { db, actor, now }: Context,
  grants: PackageGrant[],
): Promise<LessonPackage[]> {
  if (grants.length === 0) return [];
  return db
    .insert(packages)
    .values(
      grants.map((grant) => ({ ...grant, granted_by: actor.id, granted_at: now.toISOString() })),
    )
    .returning();
}

export async function grantPackages(
  context: Context,
  grants: PackageGrant[],
): Promise<LessonPackage[]> {
  const granted = await insertPackages(context, grants);
  await recordMovements(
    context,
    granted.map(({ id, student_id, lessons_total, note }) => ({
      student_id,
      package_id: id,
      kind: "grant",
      delta: lessons_total,
      note,
    })),
  );
  await writeNotices(
    context,
    granted.map(({ student_id, lessons_total }) => ({
      profile_id: student_id,
      content: { kind: "package_granted", lesson_count: lessons_total },
    })),
  );
  return granted;
}

export async function grantPackage(context: Context, grant: PackageGrant): Promise<LessonPackage> {
  if (isExpired(grant.expires_on ?? null, context.now)) {
    throw createFieldError("expires_on", "in_past");
  }
  await lockActiveStudent(context.db, grant.student_id);
  return requireRow(await grantPackages(context, [grant]));
}
