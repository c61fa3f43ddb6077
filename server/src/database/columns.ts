import { type AnyColumn, type SQL, sql } from "drizzle-orm";
import { customType } from "drizzle-orm/pg-core";

/** A timestamptz column, read and written as ISO 8601 text. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});

/** A time column, read and written as HH:mm. */
export const wallTime = customType<{ data: string; driverData: string }>({
  dataType: () => "time",
  fromDriver: (value) => value.slice(0, 5),
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });

export function collateInPortuguese(value: AnyColumn | SQL): SQL {
  return sql`${value} collate "pt-BR-x-icu"`;
}

/** Lower-cases `value` and removes its accents. */
export function foldForSearch(value: SQL): SQL {
  const unaccented = sql`regexp_replace(normalize(${value}, NFD), '[\\u0300-\\u036f]', '', 'g')`;
  return sql`lower(${collateInPortuguese(unaccented)}) collate "default"`;
}
