import { MOVEMENT_KINDS } from "@remada/core/api/packages";
import { sql } from "drizzle-orm";
import {
  bigint,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { profiles } from "../accounts/tables";
import { instant } from "../database/columns";
import { slots } from "../timetable/tables";

export const movementKindEnum = pgEnum("movement_kind", MOVEMENT_KINDS);

export const packages = pgTable(
  "packages",
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    student_id: uuid()
      .notNull()
      .references(() => profiles.id),
    lessons_total: integer().notNull(),
    lessons_used: integer().notNull().default(0),
    expires_on: date(),
    note: text(),
    granted_by: uuid()
      .notNull()
      .references(() => profiles.id),
    granted_at: instant().notNull(),
  },
  (table) => [
    check(
      "packages_used_within_total",
      sql`${table.lessons_used} between 0 and ${table.lessons_total}`,
    ),
    index().on(table.student_id, table.sequence),
  ],
);

/** Append-only. A student's deltas add up to their balance once expiries are recorded. */
export const creditMovements = pgTable(
  "credit_movements",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    student_id: uuid()
      .notNull()
      .references(() => profiles.id),
    package_id: uuid()
      .notNull()
      .references(() => packages.id),
    slot_id: uuid().references(() => slots.id),
    actor_id: uuid().references(() => profiles.id),
    kind: movementKindEnum().notNull(),
    delta: integer().notNull(),
    note: text(),
    created_at: instant().notNull(),
  },
  (table) => [index().on(table.student_id, table.created_at, table.id)],
);
