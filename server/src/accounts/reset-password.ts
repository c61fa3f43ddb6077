import type { Profile } from "@remada/core/api/profile";
import { eq } from "drizzle-orm";

import { getLoginLimit } from "../auth/limits";
import type { TemporaryPasswordColumns } from "../auth/passwords";
import { revokeAllSessions } from "../auth/sessions";
import { resetAttempts } from "../http/rate-limit";
import { type EventContext, recordAccountEvents } from "./events";
import { getProfile } from "./profile-view";
import { profiles } from "./tables";

export async function resetPassword(
  context: EventContext,
  profileId: string,
  password: TemporaryPasswordColumns,
): Promise<Profile> {
  const { db } = context;
  await db.update(profiles).set(password).where(eq(profiles.id, profileId));
  const profile = await getProfile(context, profileId);
  await revokeAllSessions(db, profileId);
  await resetAttempts(db, getLoginLimit(profile.email));
  await recordAccountEvents(context, [{ profile_id: profileId, kind: "password_reset" }]);
  return profile;
}
