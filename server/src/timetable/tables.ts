import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import { profiles } from "../accounts/tables";
import { wallTime } from "../database/columns";

const CLASS_LIMITS = sql`duration_min between 30 and 240 and capacity between 1 and 30`;

const classColumns = {
  id: uuid().primaryKey().defaultRandom(),
  start_time: wallTime().notNull(),
  duration_min: integer().notNull(),
  teacher_id: uuid().references(() => profiles.id),
  capacity: integer().notNull(),
};

/** A weekly class is a series of templates, one per season, whose date ranges do not overlap. */
export const slotTemplates = pgTable(
  "slot_templates",
  {
    ...classColumns,
    series_id: uuid().notNull().defaultRandom(),
    weekday: integer().notNull(),
    active: boolean().notNull().default(true),
    first_date: date(),
    last_date: date(),
  },
  (table) => [
    check("slot_templates_limits", CLASS_LIMITS),
    check("slot_templates_weekday", sql`${table.weekday} between 0 and 6`),
    check("slot_templates_date_order", sql`${table.first_date} <= ${table.last_date}`),
  ],
);

export const slots = pgTable(
  "slots",
  {
    ...classColumns,
    date: date().notNull(),
    booked_count: integer().notNull().default(0),
    // Null for a one-off lesson, and for a slot that no template covers any more.
    template_id: uuid().references(() => slotTemplates.id, { onDelete: "set null" }),
    series_id: uuid(),
    time_overridden: boolean().notNull().default(false),
    teacher_overridden: boolean().notNull().default(false),
    capacity_overridden: boolean().notNull().default(false),
    cancelled: boolean().notNull().default(false),
    cancel_reason: text(),
    // Slots are hidden, never deleted: cancelled bookings refer to them, and resuming a paused
    // class restores their overrides.
    removed: boolean().notNull().default(false),
  },
  (table) => [
    check("slots_limits", CLASS_LIMITS),
    check(
      "slots_booked_within_capacity",
      sql`${table.booked_count} between 0 and ${table.capacity}`,
    ),
    check("slots_removed_is_empty", sql`not ${table.removed} or ${table.booked_count} = 0`),
    unique().on(table.template_id, table.date),
    unique().on(table.series_id, table.date),
    index().on(table.date, table.start_time),
  ],
);

export type StoredTemplate = typeof slotTemplates.$inferSelect;
export type StoredSlot = typeof slots.$inferSelect;
