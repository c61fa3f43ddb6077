import type { ClosedDay } from "@remada/core/api/closed-days";
import type { DateRange } from "@remada/core/rio-time";
import { between, sql } from "drizzle-orm";

import type { Database } from "../database/connection";
import { cacheQuery } from "../database/queries";
import { closedDays } from "./tables";

const getRangeQuery = cacheQuery((db) =>
  db
    .select()
    .from(closedDays)
    .where(between(closedDays.date, sql.placeholder("date"), sql.placeholder("to")))
    .orderBy(closedDays.date)
    .prepare("select_closed_days"),
);

export function listClosedDays(db: Database, range: DateRange): Promise<ClosedDay[]> {
  return getRangeQuery(db).execute(range);
}
