import { randomBytes } from "node:crypto";

import { DomainError } from "@remada/core/errors";
import { DAY_MS, MINUTE_MS } from "@remada/core/rio-time";
import { and, eq, ne } from "drizzle-orm";

import type { Actor } from "../context";
import type { Database } from "../database/connection";
import { defineStatement } from "../database/queries";
import { hashText } from "../http/digest";
import { sessions } from "./tables";

export const SESSION_IDLE_DAYS = 90;
// last_used_at is written at most this often, so that most reads write nothing.
const TOUCH_INTERVAL_MS = 10 * MINUTE_MS;

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(db: Database, profileId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await db.insert(sessions).values({
    token_hash: hashText(token),
    profile_id: profileId,
    created_at: now.toISOString(),
    last_used_at: now.toISOString(),
  });
  return token;
}

type SessionRow = Omit<Actor, "tokenHash"> & { last_used_at: string };

const selectSession = defineStatement<[tokenHash: string], SessionRow>(
  "select_session",
  `select id, role, name, last_used_at from sessions join profiles on id = profile_id
  where token_hash = $1 and active`,
);

export async function authenticateToken(db: Database, token: string, now: Date): Promise<Actor> {
  const tokenHash = hashText(token);
  const [session] = await selectSession(db, tokenHash);
  if (!session) throw new DomainError("unauthenticated");

  const idleMs = now.getTime() - Date.parse(session.last_used_at);
  if (idleMs >= SESSION_IDLE_DAYS * DAY_MS) throw new DomainError("unauthenticated");
  if (idleMs >= TOUCH_INTERVAL_MS) {
    await db
      .update(sessions)
      .set({ last_used_at: now.toISOString() })
      .where(eq(sessions.token_hash, tokenHash));
  }
  return { id: session.id, role: session.role, name: session.name, tokenHash };
}

export async function revokeSession(db: Database, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.token_hash, tokenHash));
}

export async function revokeAllSessions(db: Database, profileId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.profile_id, profileId));
}

export async function revokeOtherSessions(db: Database, actor: Actor): Promise<void> {
  await db
    .delete(sessions)
    .where(and(eq(sessions.profile_id, actor.id), ne(sessions.token_hash, actor.tokenHash)));
}
