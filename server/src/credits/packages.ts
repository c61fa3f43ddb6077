import type { LessonPackage } from "@remada/core/api/packages";

import { defineStatement, hideFromPlanner } from "../database/queries";

/** Lists a student's packages, oldest first. */
export const listPackages = defineStatement<[studentId: string], LessonPackage>(
  "select_packages",
  `select id, student_id, lessons_total, lessons_used, expires_on, note, granted_by, granted_at
  from packages where student_id = $1 order by sequence`,
);

/** Adds `delta` to lessons_used once for each occurrence of a package in `packageIds`. */
export const adjustLessonsUsed = defineStatement<[packageIds: string[], delta: 1 | -1]>(
  "update_lessons_used",
  `update packages set lessons_used = lessons_used + $2 * cardinality(array_positions($1, id))
  where id = any(${hideFromPlanner("$1", "uuid[]")})`,
);
