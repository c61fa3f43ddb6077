import { randomBytes } from "node:crypto";

import { DomainError } from "@remada/core/errors";
import { DAY_MS, MINUTE_MS } from "@remada/core/rio-time";
import { and, eq, ne, sql } from "drizzle-orm";

import { profiles } from "../accounts/tables";
import type { Actor } from "../context";
import type { Database } from "../database/connection";
import { cacheQuery } from "../database/queries";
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

const getSessionQuery = cacheQuery((db) =>
  db
    .select({
      id: profiles.id,
      role: profiles.role,
      name: profiles.name,
      last_used_at: sessions.last_used_at,
    })
    .from(sessions)
    .innerJoin(profiles, eq(profiles.id, sessions.profile_id))
    .where(and(eq(sessions.token_hash, sql.placeholder("tokenHash")), profiles.active))
    .prepare("select_session"),
);

export async function authenticateToken(db: Database, token: string, now: Date): Promise<Actor> {
  const tokenHash = hashText(token);
  const [session] = await getSessionQuery(db).execute({ tokenHash });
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
