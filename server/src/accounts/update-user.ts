import { type Role, STAFF_ROLES } from "@remada/core/api/endpoint";
import type { Profile } from "@remada/core/api/profile";
import type { UserChanges } from "@remada/core/api/users";
import { DomainError } from "@remada/core/errors";
import { hasStarted } from "@remada/core/rules/slot-rules";
import { eq } from "drizzle-orm";

import { revokeAllSessions } from "../auth/sessions";
import { listActiveBookingsOfStudent } from "../bookings/active-bookings";
import { cancelBookings } from "../bookings/cancel-bookings";
import type { Context } from "../context";
import { requireConfirmation, toLessonEffects } from "../http/confirmation";
import { deleteNotices } from "../notices/inbox";
import { applyHandover, planHandover } from "../timetable/handover";
import { describeAccountChange, recordAccountEvents } from "./events";
import { getProfile } from "./profile-view";
import { assertEmailAvailable } from "./register";
import { countActiveUsers } from "./search";
import { profiles } from "./tables";

/** Requires the exclusive lock. The profile is written first; a later rejection rolls it back. */
export async function updateUser(
  context: Context,
  userId: string,
  { confirm, replacement_teacher_id, ...changes }: UserChanges,
): Promise<Profile> {
  const { db, now } = context;
  const before = await getProfile(context, userId);
  const after = { ...before, ...changes };
  if (after.role !== "student") after.level = null;
  if (after.email !== before.email) await assertEmailAvailable(db, after.email);

  await db
    .update(profiles)
    .set({ ...changes, level: after.level })
    .where(eq(profiles.id, userId));

  const hasRole = (user: Profile, roles: readonly Role[]): boolean =>
    user.active && roles.includes(user.role);
  const losesRole = (roles: readonly Role[]): boolean =>
    hasRole(before, roles) && !hasRole(after, roles);

  if (losesRole(["admin"]) && (await countActiveUsers(db)).admin === 0) {
    throw new DomainError("last_admin");
  }
  const activeBookings = losesRole(["student"])
    ? await listActiveBookingsOfStudent(db, userId)
    : [];
  const comingBookings = activeBookings.filter((booking) => !hasStarted(booking, now));
  const handover = losesRole(STAFF_ROLES) ? await planHandover(context, userId) : null;
  requireConfirmation(
    { lessons: toLessonEffects(comingBookings, "cancelled"), handover: handover?.summary ?? null },
    confirm,
  );

  await cancelBookings(context, comingBookings, { kind: "booking_cancelled", refunded: true });
  if (handover) await applyHandover(db, handover, replacement_teacher_id ?? null);
  // Notices written for staff name other students.
  if (before.role !== "student" && after.role === "student") await deleteNotices(db, userId);
  if (!after.active) await revokeAllSessions(db, userId);
  await recordAccountEvents(context, describeAccountChange(before, after));
  return getProfile(context, userId);
}
