import { addDays, toInstant } from "@remada/core/rio-time";
import { isExpired } from "@remada/core/rules/credit-rules";
import { and, eq, ne, sql } from "drizzle-orm";

import type { Context } from "../context";
import { defineStatement } from "../database/queries";
import { creditMovements, packages } from "./tables";

type MovementColumns = typeof creditMovements.$inferInsert;

/** `actor_id` and `created_at` default to the context's actor and time. */
export type NewMovement = Omit<MovementColumns, "created_at"> &
  Partial<Pick<MovementColumns, "created_at">>;

const insertMovements = defineStatement<[movementsJson: string]>(
  "insert_movements",
  `insert into credit_movements
    (student_id, package_id, slot_id, actor_id, kind, delta, note, created_at)
  select student_id, package_id, slot_id, actor_id, kind, delta, note, created_at
  from json_populate_recordset(null::credit_movements, $1)`,
);

export async function recordMovements(
  { db, actor, now }: Context,
  movements: NewMovement[],
): Promise<void> {
  if (movements.length === 0) return;
  const defaults = { actor_id: actor.id, created_at: now.toISOString() };
  await insertMovements(
    db,
    JSON.stringify(movements.map((movement) => ({ ...defaults, ...movement }))),
  );
}

/** Records the credits that expired since the last call. Requires the student's lock. */
export async function recordExpiries(context: Context, studentId: string): Promise<void> {
  const balance = sql`sum(${creditMovements.delta})`.mapWith(Number);
  const openPackages = await context.db
    .select({
      id: packages.id,
      expires_on: packages.expires_on,
      balance,
      last_movement_at: sql`max(${creditMovements.created_at})`.mapWith(creditMovements.created_at),
    })
    .from(creditMovements)
    .innerJoin(packages, eq(packages.id, creditMovements.package_id))
    .where(and(eq(creditMovements.student_id, studentId), eq(packages.student_id, studentId)))
    .groupBy(packages.id)
    .having(ne(balance, 0));

  const expiries: NewMovement[] = [];
  for (const { id, expires_on, balance, last_movement_at } of openPackages) {
    if (!expires_on || !isExpired(expires_on, context.now)) continue;
    const expiredAt = toInstant(addDays(expires_on, 1), "00:00").toISOString();
    expiries.push({
      student_id: studentId,
      package_id: id,
      actor_id: null,
      kind: "expiry",
      delta: -balance,
      // A credit refunded to an expired package expires at the moment of the refund.
      created_at: last_movement_at > expiredAt ? last_movement_at : expiredAt,
    });
  }
  await recordMovements(context, expiries);
}
