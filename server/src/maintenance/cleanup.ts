import { addMilliseconds, DAY_MS } from "@remada/core/rio-time";
import { Cron } from "croner";
import { lte } from "drizzle-orm";
import type { FastifyInstance } from "fastify";

import { SESSION_IDLE_DAYS } from "../auth/sessions";
import { sessions } from "../auth/tables";
import type { PooledDatabase } from "../database/connection";
import { runTransaction } from "../database/transaction";
import { idempotencyRecords, rateLimitCounters } from "../http/tables";
import { notices } from "../notices/tables";

const IDEMPOTENCY_RETENTION_DAYS = 7;
const NOTICE_RETENTION_DAYS = 60;

export function deleteExpiredRows(pooledDatabase: PooledDatabase, now: Date): Promise<void> {
  const getCutoff = (days: number): string => addMilliseconds(now, -days * DAY_MS).toISOString();
  return runTransaction(pooledDatabase, "exclusive", async (db) => {
    await db.delete(sessions).where(lte(sessions.last_used_at, getCutoff(SESSION_IDLE_DAYS)));
    await db.delete(notices).where(lte(notices.created_at, getCutoff(NOTICE_RETENTION_DAYS)));
    await db.delete(rateLimitCounters).where(lte(rateLimitCounters.resets_at, now.toISOString()));
    await db
      .delete(idempotencyRecords)
      .where(lte(idempotencyRecords.created_at, getCutoff(IDEMPOTENCY_RETENTION_DAYS)));
  });
}

export function scheduleCleanup(app: FastifyInstance): void {
  const { db, clock } = app.dependencies;
  const job = new Cron(
    "@hourly",
    { protect: true, catch: (error) => app.log.error({ err: error }, "Cleanup failed") },
    () => deleteExpiredRows(db, clock()),
  );
  app.addHook("preClose", async () => job.stop());
}
