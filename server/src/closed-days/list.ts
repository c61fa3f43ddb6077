import type { ClosedDay } from "@remada/core/api/closed-days";

import { defineStatement } from "../database/queries";

export const listClosedDays = defineStatement<[firstDate: string, lastDate: string], ClosedDay>(
  "select_closed_days",
  "select id, date, reason, created_by from closed_days where date between $1 and $2 order by date",
);
