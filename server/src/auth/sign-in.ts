import type { Credentials, SignInResult } from "@remada/core/api/auth";
import { DomainError } from "@remada/core/errors";
import { and, eq } from "drizzle-orm";

import { getOwnProfile } from "../accounts/own-profile";
import { profiles } from "../accounts/tables";
import type { ServerDependencies } from "../context";
import { runTransaction } from "../database/transaction";
import { consumeAttempt, releaseAttempt, resetAttempts } from "../http/rate-limit";
import { getLoginLimit, getNetwork, getNetworkLimit } from "./limits";
import { verifyPassword } from "./passwords";
import { createSession } from "./sessions";

export async function signIn(
  { db: pooledDatabase, clock, settings }: ServerDependencies,
  credentials: Credentials,
  clientAddress: string,
): Promise<SignInResult> {
  const now = clock();
  const network = getNetwork(clientAddress);
  const networkLimit = getNetworkLimit(network);
  const loginLimit = getLoginLimit(credentials.login, network);

  // The attempt is counted before verification, so parallel guesses cannot exceed the limit.
  const [account] = await runTransaction(pooledDatabase, "shared", async (db) => {
    await consumeAttempt(db, networkLimit, now);
    await consumeAttempt(db, loginLimit, now);
    return db.select().from(profiles).where(eq(profiles.email, credentials.login));
  });

  const passwordHash = account?.password_hash ?? null;
  const isCorrect = await verifyPassword(passwordHash, credentials.password);
  if (!account || !passwordHash || !isCorrect) throw new DomainError("invalid_credentials");
  if (!account.active) throw new DomainError("account_deactivated");
  if (account.password_expires_at && Date.parse(account.password_expires_at) <= now.getTime()) {
    throw new DomainError("temporary_password_expired");
  }

  return runTransaction(pooledDatabase, "shared", async (db) => {
    await releaseAttempt(db, networkLimit);
    await resetAttempts(db, loginLimit);
    const { rowCount } = await db
      .update(profiles)
      .set({
        last_sign_in_at: now.toISOString(),
        password_expires_at: null,
        language: account.last_sign_in_at ? undefined : credentials.language,
      })
      .where(
        and(eq(profiles.id, account.id), eq(profiles.password_hash, passwordHash), profiles.active),
      );
    // No row matches if the account was reset or deactivated during verification.
    if (rowCount === 0) throw new DomainError("invalid_credentials");
    return {
      access_token: await createSession(db, account.id, now),
      profile: await getOwnProfile({ db, now }, account.id, settings),
    };
  });
}
