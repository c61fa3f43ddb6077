import { drizzle } from "drizzle-orm/node-postgres";
import type { PoolClient } from "pg";

import type { Database, PooledDatabase } from "./connection";

/** "exclusive" is for writes that touch many students or slots. All others are "shared". */
export type LockMode = "shared" | "exclusive";

const SCHOOL_LOCK_ID = 1;

// The lock is a statement of its own, so every later statement sees what its last holder committed.
const BEGIN_STATEMENTS: Record<LockMode, string> = {
  shared: `begin; select pg_advisory_xact_lock_shared(${SCHOOL_LOCK_ID})`,
  exclusive: `begin; select pg_advisory_xact_lock(${SCHOOL_LOCK_ID})`,
};

const databasesByClient = new WeakMap<PoolClient, Database>();

/** Runs `operation` under the school-wide lock. `operation` must lock a student before a slot. */
export async function runTransaction<Result>(
  pooledDatabase: PooledDatabase,
  lockMode: LockMode,
  operation: (db: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pooledDatabase.$client.connect();
  const db = databasesByClient.get(client) ?? drizzle(client);
  databasesByClient.set(client, db);
  let isBroken = false;
  try {
    await client.query(BEGIN_STATEMENTS[lockMode]);
    const result = await operation(db);
    await client.query("commit");
    return result;
  } catch (error) {
    await client.query("rollback").catch(() => {
      isBroken = true;
    });
    throw error;
  } finally {
    client.release(isBroken);
  }
}
