import type { PushRegistration } from "@remada/core/api/notices";
import { DomainError } from "@remada/core/errors";
import { eq } from "drizzle-orm";

import { sessions } from "../auth/tables";
import type { Context } from "../context";
import { pushTokens } from "./tables";

export async function unregisterPushToken({ db, actor }: Context): Promise<void> {
  await db.delete(pushTokens).where(eq(pushTokens.session_token_hash, actor.tokenHash));
}

/** Moves the token to the caller's session if the install's previous user still holds it. */
export async function registerPushToken(
  context: Context,
  registration: PushRegistration,
): Promise<void> {
  const { db, actor, now } = context;
  const [session] = await db
    .select()
    .from(sessions)
    .where(eq(sessions.token_hash, actor.tokenHash))
    .for("no key update");
  if (!session) throw new DomainError("unauthenticated");

  await unregisterPushToken(context);
  const values = {
    ...registration,
    profile_id: actor.id,
    session_token_hash: actor.tokenHash,
    updated_at: now.toISOString(),
  };
  await db
    .insert(pushTokens)
    .values(values)
    .onConflictDoUpdate({ target: pushTokens.token, set: values });
}
