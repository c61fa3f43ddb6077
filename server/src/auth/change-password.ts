import type { PasswordChange } from "@remada/core/api/profile";
import { createFieldError } from "@remada/core/errors";
import { and, eq } from "drizzle-orm";

import { recordAccountEvents } from "../accounts/events";
import { profiles } from "../accounts/tables";
import type { Actor, ServerDependencies } from "../context";
import { requireRow } from "../database/queries";
import { runTransaction } from "../database/transaction";
import { consumeAttempt } from "../http/rate-limit";
import { getPasswordChangeLimit } from "./limits";
import { hashNewPassword, verifyPassword } from "./passwords";
import { revokeOtherSessions } from "./sessions";

export async function changePassword(
  { db: pooledDatabase, clock }: ServerDependencies,
  actor: Actor,
  change: PasswordChange,
): Promise<void> {
  const now = clock();
  const { password_hash: currentHash } = await runTransaction(
    pooledDatabase,
    "shared",
    async (db) => {
      await consumeAttempt(db, getPasswordChangeLimit(actor.id), now);
      return db.select().from(profiles).where(eq(profiles.id, actor.id)).then(requireRow);
    },
  );

  if (!currentHash || !(await verifyPassword(currentHash, change.current_password))) {
    // A retry after a lost response finds new_password already set.
    if (await verifyPassword(currentHash, change.new_password)) return;
    throw createFieldError("current_password", "wrong_password");
  }
  const newHash = await hashNewPassword(change.new_password, "new_password");

  await runTransaction(pooledDatabase, "shared", async (db) => {
    const { rowCount } = await db
      .update(profiles)
      .set({ password_hash: newHash, password_status: "own", password_expires_at: null })
      .where(and(eq(profiles.id, actor.id), eq(profiles.password_hash, currentHash)));
    if (rowCount === 0) throw createFieldError("current_password", "wrong_password");
    await revokeOtherSessions(db, actor);
    await recordAccountEvents({ db, actor, now }, [
      { profile_id: actor.id, kind: "password_changed" },
    ]);
  });
}
