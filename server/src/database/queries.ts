import { DomainError } from "@remada/core/errors";
import type { QueryResultRow } from "pg";

import type { Database } from "./connection";

type Statement<Values extends unknown[], Row> = (db: Database, ...values: Values) => Promise<Row[]>;

/**
 * Defines a prepared statement. Authentication, the schedule and booking use these, because
 * Drizzle's query building and row mapping cost more there than PostgreSQL does.
 */
export function defineStatement<Values extends unknown[], Row extends QueryResultRow = never>(
  name: string,
  text: string,
): Statement<Values, Row> {
  return async (db, ...values) => (await db.$client.query<Row>({ name, text, values })).rows;
}

/**
 * Hides the value of `parameter` from the planner. Given the value of a range or an array,
 * PostgreSQL plans a prepared statement again on every call, which costs more than running it.
 */
export function hideFromPlanner(parameter: `$${number}`, type: "date" | "uuid[]"): string {
  return `(select ${parameter}::${type})::${type}`;
}

/** Returns the first row, or throws not_found. */
export function requireRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new DomainError("not_found");
  return row;
}
