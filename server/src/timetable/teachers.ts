import { STAFF_ROLES } from "@remada/core/api/endpoint";
import { createFieldError } from "@remada/core/errors";
import { and, inArray } from "drizzle-orm";

import { profiles } from "../accounts/tables";
import { collateInPortuguese } from "../database/columns";
import type { Database } from "../database/connection";

/** Lists everyone who can lead a class: active teachers and admins. */
export function listTeachers(db: Database): Promise<{ id: string; name: string }[]> {
  return db
    .select({ id: profiles.id, name: profiles.name })
    .from(profiles)
    .where(and(inArray(profiles.role, STAFF_ROLES), profiles.active))
    .orderBy(collateInPortuguese(profiles.name), profiles.id);
}

export async function assertTeacher(
  db: Database,
  teacherId: string | null | undefined,
  field: string = "teacher_id",
): Promise<void> {
  if (!teacherId) return;
  const teachers = await listTeachers(db);
  if (!teachers.some(({ id }) => id === teacherId)) throw createFieldError(field, "not_a_teacher");
}
