import type { LessonPackage } from "@remada/core/api/packages";
import { eq, sql } from "drizzle-orm";

import type { Database } from "../database/connection";
import { cacheQuery, countOccurrences, matchIds } from "../database/queries";
import { packages } from "./tables";

const getListQuery = cacheQuery((db) =>
  db
    .select()
    .from(packages)
    .where(eq(packages.student_id, sql.placeholder("studentId")))
    .orderBy(packages.sequence)
    .prepare("select_packages"),
);

/** Lists a student's packages, oldest first. */
export function listPackages(db: Database, studentId: string): Promise<LessonPackage[]> {
  return getListQuery(db).execute({ studentId });
}

const getUsageQuery = cacheQuery((db) =>
  db
    .update(packages)
    .set({
      lessons_used: sql`${packages.lessons_used} + ${sql.placeholder("delta")} * ${countOccurrences(packages.id)}`,
    })
    .where(matchIds(packages.id))
    .prepare("update_lessons_used"),
);

/** Adds `delta` to lessons_used once for each occurrence of a package in `ids`. */
export async function adjustLessonsUsed(db: Database, ids: string[], delta: 1 | -1): Promise<void> {
  await getUsageQuery(db).execute({ ids, delta });
}
