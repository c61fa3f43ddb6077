import { createFieldError, DomainError } from "@remada/core/errors";
import { and, eq, type SQL, sql } from "drizzle-orm";

import type { Actor, Context } from "../context";
import { requireRow } from "../database/queries";
import { profiles } from "./tables";

/** Restricts a query on profiles: a teacher sees only students with a booking in a slot they lead. */
export function filterVisibleProfiles(actor: Actor): SQL | undefined {
  if (actor.role === "admin") return undefined;
  return sql`${profiles.role} = 'student' and exists (
    select from bookings join slots on slots.id = bookings.slot_id
    where bookings.student_id = ${profiles.id} and slots.teacher_id = ${actor.id}
  )`;
}

/** Throws not_found unless the staff member in `context` can see `profileId`. */
export async function assertProfileVisible(
  { db, actor }: Context,
  profileId: string,
): Promise<void> {
  await db
    .select({ id: profiles.id })
    .from(profiles)
    .where(and(eq(profiles.id, profileId), filterVisibleProfiles(actor)))
    .then(requireRow);
}

/** Returns the student that a request concerns: the caller, or the one that staff name. */
export async function resolveStudentId(context: Context, studentId?: string): Promise<string> {
  const { actor } = context;
  if (actor.role === "student") {
    if (studentId !== undefined && studentId !== actor.id) throw new DomainError("forbidden");
    return actor.id;
  }
  if (studentId === undefined) throw createFieldError("student_id", "required");
  await assertProfileVisible(context, studentId);
  return studentId;
}
