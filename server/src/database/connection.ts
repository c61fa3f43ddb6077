import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { Pool, type PoolClient, TypeOverrides, types } from "pg";

import { parseInstant, parseWallTime } from "./columns";

/** The pool, or one connection inside a transaction. */
export type Database = NodePgDatabase & { $client: Pool | PoolClient };
export type PooledDatabase = NodePgDatabase & { $client: Pool };

export const POOL_SIZE = 10;

// Prepared statements read dates and times in the same form as Drizzle's columns.
const textParsers = new TypeOverrides();
textParsers.setTypeParser(types.builtins.DATE, String);
textParsers.setTypeParser(types.builtins.TIME, parseWallTime);
textParsers.setTypeParser(types.builtins.TIMESTAMPTZ, parseInstant);

function ignoreError(): void {}

export function connectDatabase(databaseUrl: string): PooledDatabase {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    types: textParsers,
    connectionTimeoutMillis: 10_000,
    // Releases the school-wide lock if this process hangs inside a transaction.
    idle_in_transaction_session_timeout: 30_000,
  });
  // A dropped connection rejects its pending query and leaves the pool. Without these listeners
  // it would also terminate the process.
  pool.on("error", ignoreError);
  pool.on("connect", (client) => client.on("error", ignoreError));
  return drizzle(pool);
}
