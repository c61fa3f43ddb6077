import { type AnyColumn, type SQL, sql } from "drizzle-orm";
import { pgTable, uuid } from "drizzle-orm/pg-core";

import { bytea } from "../database/columns";

export const photos = pgTable("photos", {
  id: uuid().primaryKey().defaultRandom(),
  jpeg: bytea().notNull(),
});

export function selectPhotoUrl(photoId: AnyColumn): SQL<string | null> {
  return sql`'/photos/' || ${photoId}`;
}
