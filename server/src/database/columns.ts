import { type AnyColumn, type SQL, sql } from "drizzle-orm";
import { customType } from "drizzle-orm/pg-core";

export function parseInstant(text: string): string {
  return new Date(text).toISOString();
}

export function parseWallTime(text: string): string {
  return text.slice(0, "HH:mm".length);
}

/** A timestamptz column, read and written as ISO 8601 text. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp with time zone",
  fromDriver: parseInstant,
});

/** A time column, read and written as HH:mm. */
export const wallTime = customType<{ data: string; driverData: string }>({
  dataType: () => "time",
  fromDriver: parseWallTime,
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });

export const PORTUGUESE_COLLATION = 'collate "pt-BR-x-icu"';

export function collateInPortuguese(value: AnyColumn | SQL): SQL {
  return sql`${value} ${sql.raw(PORTUGUESE_COLLATION)}`;
}

/** Lower-cases `value` and removes its accents. */
export function foldForSearch(value: SQL): SQL {
  const unaccented = sql`regexp_replace(normalize(${value}, NFD), '[\\u0300-\\u036f]', '', 'g')`;
  return sql`lower(${collateInPortuguese(unaccented)}) collate "default"`;
}
