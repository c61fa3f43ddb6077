import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { profiles } from "../accounts/tables";
import { instant } from "../database/columns";

export const sessions = pgTable(
  "sessions",
  {
    token_hash: text().primaryKey(),
    profile_id: uuid()
      .notNull()
      .references(() => profiles.id),
    created_at: instant().notNull(),
    last_used_at: instant().notNull(),
  },
  (table) => [index().on(table.profile_id)],
);
