import type { Page } from "@remada/core/api/endpoint";
import { type AccountEvent, type AccountFields, accountFieldsSchema } from "@remada/core/api/users";
import { and, desc, eq, getTableColumns, lt } from "drizzle-orm";

import type { Actor } from "../context";
import type { Database } from "../database/connection";
import { decodeCursor, PAGE_SIZE, sequenceCursorSchema, toPage } from "../http/pagination";
import { accountEvents, profiles } from "./tables";

type NewAccountEvent = Pick<
  typeof accountEvents.$inferInsert,
  "profile_id" | "kind" | "changed_fields"
>;

/** `actor` is null for the admin command. */
export type EventContext = { db: Database; actor: Actor | null; now: Date };

type AccountState = AccountFields & { id: string; active: boolean };

export function describeAccountChange(
  before: AccountState,
  after: AccountState,
): NewAccountEvent[] {
  const events: NewAccountEvent[] = [];
  const fields = accountFieldsSchema.keyof().options.filter((name) => before[name] !== after[name]);
  if (fields.length > 0) {
    events.push({ profile_id: after.id, kind: "changed", changed_fields: fields });
  }
  if (before.active !== after.active) {
    events.push({ profile_id: after.id, kind: after.active ? "reactivated" : "deactivated" });
  }
  return events;
}

export async function recordAccountEvents(
  { db, actor, now }: EventContext,
  events: NewAccountEvent[],
): Promise<void> {
  if (events.length === 0) return;
  await db
    .insert(accountEvents)
    .values(
      events.map((event) => ({ ...event, actor_id: actor?.id, created_at: now.toISOString() })),
    );
}

export async function listAccountEvents(
  db: Database,
  profileId: string,
  cursor?: string,
): Promise<Page<AccountEvent>> {
  const lastId = decodeCursor(sequenceCursorSchema, cursor);
  const rows = await db
    .select({ ...getTableColumns(accountEvents), actor_name: profiles.name })
    .from(accountEvents)
    .leftJoin(profiles, eq(profiles.id, accountEvents.actor_id))
    .where(
      and(
        eq(accountEvents.profile_id, profileId),
        lastId ? lt(accountEvents.id, lastId) : undefined,
      ),
    )
    .orderBy(desc(accountEvents.id))
    .limit(PAGE_SIZE + 1);
  return toPage(rows, (event) => event.id);
}
