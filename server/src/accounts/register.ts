import type { Profile } from "@remada/core/api/profile";
import type { AccountFields } from "@remada/core/api/users";
import { DomainError } from "@remada/core/errors";
import { eq } from "drizzle-orm";

import type { TemporaryPasswordColumns } from "../auth/passwords";

import type { Database } from "../database/connection";
import { requireRow } from "../database/queries";
import { type EventContext, recordAccountEvents } from "./events";
import { getProfile } from "./profile-view";
import { profiles } from "./tables";

/** Requires the exclusive lock, which keeps `email` free until the commit. */
export async function assertEmailAvailable(db: Database, email: string): Promise<void> {
  const [existing] = await db
    .select({ id: profiles.id, name: profiles.name, active: profiles.active })
    .from(profiles)
    .where(eq(profiles.email, email));
  if (existing) throw new DomainError("email_taken", existing);
}

export async function registerUser(
  context: EventContext,
  fields: AccountFields,
  password: TemporaryPasswordColumns,
): Promise<Profile> {
  const { db, now } = context;
  await assertEmailAvailable(db, fields.email);
  const { id } = await db
    .insert(profiles)
    .values({
      ...fields,
      ...password,
      level: fields.role === "student" ? fields.level : null,
      created_at: now.toISOString(),
    })
    .returning({ id: profiles.id })
    .then(requireRow);
  await recordAccountEvents(context, [{ profile_id: id, kind: "registered" }]);
  return getProfile(context, id);
}
