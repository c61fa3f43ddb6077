import { WINDS } from "@remada/core/api/reports";
import { sql } from "drizzle-orm";
import {
  bigint,
  check,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { profiles } from "../accounts/tables";
import { instant } from "../database/columns";
import { photos } from "../photos/tables";

export const windEnum = pgEnum("wind", WINDS);

export const reports = pgTable(
  "reports",
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigint({ mode: "number" }).generatedAlwaysAsIdentity().unique(),
    author_id: uuid()
      .notNull()
      .references(() => profiles.id),
    spot: text().notNull(),
    wave_m: numeric({ precision: 4, scale: 2, mode: "number" }),
    wind: windEnum(),
    rating: integer().notNull(),
    text: text().notNull(),
    photo_id: uuid().references(() => photos.id),
    created_at: instant().notNull(),
    edited_at: instant(),
  },
  (table) => [
    check("reports_rating", sql`${table.rating} between 1 and 5`),
    index().on(table.photo_id),
  ],
);
