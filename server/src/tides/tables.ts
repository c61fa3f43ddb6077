import { TIDE_KINDS } from "@remada/core/api/tides";
import { date, numeric, pgEnum, pgTable, unique, uuid } from "drizzle-orm/pg-core";

import { wallTime } from "../database/columns";

export const tideKindEnum = pgEnum("tide_kind", TIDE_KINDS);

export const tideEntries = pgTable(
  "tide_entries",
  {
    id: uuid().primaryKey().defaultRandom(),
    date: date().notNull(),
    time: wallTime().notNull(),
    height_m: numeric({ precision: 3, scale: 2, mode: "number" }).notNull(),
    kind: tideKindEnum().notNull(),
  },
  (table) => [unique().on(table.date, table.time)],
);
