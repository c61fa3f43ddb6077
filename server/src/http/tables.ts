import { integer, json, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

import { instant } from "../database/columns";

export const idempotencyRecords = pgTable("idempotency_records", {
  digest: text().primaryKey(),
  response: json().notNull(),
  created_at: instant().notNull(),
});

export const rateLimitCounters = pgTable(
  "rate_limit_counters",
  {
    subject_hash: text().notNull(),
    network: text().notNull(),
    attempt_count: integer().notNull(),
    resets_at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.subject_hash, table.network] })],
);
