import { date, pgTable, uuid, varchar } from "drizzle-orm/pg-core";

import { profiles } from "../accounts/tables";

export const closedDays = pgTable("closed_days", {
  id: uuid().primaryKey().defaultRandom(),
  date: date().notNull().unique(),
  reason: varchar({ length: 120 }).notNull(),
  created_by: uuid()
    .notNull()
    .references(() => profiles.id),
});
