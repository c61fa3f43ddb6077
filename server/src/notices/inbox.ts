import { type Notice, RECENT_NOTICE_COUNT } from "@remada/core/api/notices";
import { and, desc, eq, gte, lte, type SQL } from "drizzle-orm";

import { sessions } from "../auth/tables";
import type { Context } from "../context";
import type { Database } from "../database/connection";
import { notices, pushTokens } from "./tables";

export function listRecentNotices({ db, actor }: Context, filter?: SQL): Promise<Notice[]> {
  return db
    .select()
    .from(notices)
    .where(and(eq(notices.profile_id, actor.id), filter))
    .orderBy(desc(notices.id))
    .limit(RECENT_NOTICE_COUNT);
}

export function listNewNotices(context: Context): Promise<Notice[]> {
  // Without a push token this subquery is null, and no notice matches.
  const signInTime = context.db
    .select({ created_at: sessions.created_at })
    .from(sessions)
    .innerJoin(pushTokens, eq(pushTokens.session_token_hash, sessions.token_hash))
    .where(eq(sessions.token_hash, context.actor.tokenHash));
  return listRecentNotices(
    context,
    and(eq(notices.read, false), gte(notices.created_at, signInTime)),
  );
}

export async function markNoticesRead({ db, actor }: Context, lastId: number): Promise<void> {
  await db
    .update(notices)
    .set({ read: true })
    .where(and(eq(notices.profile_id, actor.id), eq(notices.read, false), lte(notices.id, lastId)));
}

export async function deleteNotices(db: Database, profileId: string): Promise<void> {
  await db.delete(notices).where(eq(notices.profile_id, profileId));
}
