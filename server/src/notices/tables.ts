import { type NoticeContent, PUSH_PLATFORMS } from "@remada/core/api/notices";
import { bigint, boolean, index, jsonb, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { profiles } from "../accounts/tables";
import { sessions } from "../auth/tables";
import { instant } from "../database/columns";

export const platformEnum = pgEnum("push_platform", PUSH_PLATFORMS);

export const notices = pgTable(
  "notices",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    profile_id: uuid()
      .notNull()
      .references(() => profiles.id),
    content: jsonb().$type<NoticeContent>().notNull(),
    read: boolean().notNull().default(false),
    created_at: instant().notNull(),
  },
  (table) => [index().on(table.profile_id, table.id)],
);

export const pushTokens = pgTable("push_tokens", {
  id: uuid().primaryKey().defaultRandom(),
  profile_id: uuid()
    .notNull()
    .references(() => profiles.id),
  // Revoking a session deletes its push token, so a signed-out phone collects nothing.
  session_token_hash: text()
    .notNull()
    .unique()
    .references(() => sessions.token_hash, { onDelete: "cascade" }),
  token: text().notNull().unique(),
  platform: platformEnum().notNull(),
  updated_at: instant().notNull(),
});
