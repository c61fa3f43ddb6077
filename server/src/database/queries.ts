import { DomainError } from "@remada/core/errors";
import { type AnyColumn, type SQL, sql } from "drizzle-orm";

import type { Database } from "./connection";

/** Builds a prepared query once per pool or connection. */
export function cacheQuery<Query>(build: (db: Database) => Query): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (db) => {
    const query = queries.get(db) ?? build(db);
    queries.set(db, query);
    return query;
  };
}

/** Returns the first row, or throws not_found. */
export function requireRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new DomainError("not_found");
  return row;
}

/** Matches the rows whose `column` is in the array placeholder `ids`. */
export function matchIds(column: AnyColumn): SQL {
  return sql`${column} = any(${sql.placeholder("ids")})`;
}

/** Counts how often the row's `column` occurs in the array placeholder `ids`. */
export function countOccurrences(column: AnyColumn): SQL {
  return sql`cardinality(array_positions(${sql.placeholder("ids")}::uuid[], ${column}))`;
}

/** A select that can be awaited or prepared. */
export type PreparableQuery<Row> = PromiseLike<Row[]> & {
  prepare: (name: string) => { execute: (values: Record<string, unknown>) => Promise<Row[]> };
};
