import type { Page } from "@remada/core/api/endpoint";
import type { CreditMovement } from "@remada/core/api/packages";
import { and, desc, eq, getTableColumns, sql } from "drizzle-orm";

import { lockStudent } from "../accounts/lock-student";
import { profiles } from "../accounts/tables";
import type { Context } from "../context";
import { decodeCursor, PAGE_SIZE, sequenceCursorSchema, toPage } from "../http/pagination";
import { slots } from "../timetable/tables";
import { recordExpiries } from "./ledger";
import { creditMovements } from "./tables";

/** Runs in a transaction, because it first records any expiry that is due. */
export async function getStatement(
  context: Context,
  studentId: string,
  cursor?: string,
): Promise<Page<CreditMovement>> {
  const lastId = decodeCursor(sequenceCursorSchema, cursor);
  await lockStudent(context.db, studentId);
  await recordExpiries(context, studentId);

  const isAfterCursor = sql`(${creditMovements.created_at}, ${creditMovements.id})
    < (select created_at, id from credit_movements where id = ${lastId})`;
  const rows = await context.db
    .select({
      ...getTableColumns(creditMovements),
      actor_name: profiles.name,
      lesson_date: slots.date,
      lesson_start_time: slots.start_time,
    })
    .from(creditMovements)
    .leftJoin(profiles, eq(profiles.id, creditMovements.actor_id))
    .leftJoin(slots, eq(slots.id, creditMovements.slot_id))
    .where(and(eq(creditMovements.student_id, studentId), lastId ? isAfterCursor : undefined))
    .orderBy(desc(creditMovements.created_at), desc(creditMovements.id))
    .limit(PAGE_SIZE + 1);
  return toPage(rows, (movement) => movement.id);
}
