import { restoreAdmin } from "@remada/server/accounts/restore-admin";
import { createServer } from "@remada/server/create-server";
import { connectDatabase } from "@remada/server/database/connection";
import { migrateDatabase } from "@remada/server/migrate";
import { parseSettings } from "@remada/server/settings";

import { findViolations } from "./invariants";
import { createSchoolActions, signInUser } from "./school-actions";
import { createTestClock } from "./test-clock";
import { createThrowawayDatabase } from "./throwaway-database";

const ADMIN = { email: "owner@example.com", name: "School Owner" };

export type School = Awaited<ReturnType<typeof startSchool>>;

/** Creates a migrated database with no rows. */
export async function createSchoolDatabase(getNow: () => Date) {
  const database = await createThrowawayDatabase();
  await migrateDatabase(database.url);
  const db = connectDatabase(database.url);
  const query = async (text: string, values: unknown[] = []) =>
    (await db.$client.query(text, values)).rows;
  return {
    db,
    query,
    databaseUrl: database.url,
    findViolations: () => findViolations(query, getNow()),
    addFirstAdmin: async (serverUrl: string) =>
      signInUser(serverUrl, ADMIN.email, await restoreAdmin(db, ADMIN, getNow())),
    dropDatabase: async () => {
      await db.$client.end();
      await database.drop();
    },
  };
}

/** Starts the real server on an empty database. */
export async function startEmptySchool(environment: Record<string, string> = {}) {
  const { getNow, setClock } = createTestClock();
  const database = await createSchoolDatabase(getNow);
  const settings = parseSettings({
    DATABASE_URL: database.databaseUrl,
    LOG_LEVEL: "error",
    ...environment,
  });
  let app = await createServer(settings, getNow);
  const url = await app.listen({ host: "127.0.0.1", port: 0 });

  return {
    ...database,
    url,
    getNow,
    getApp: () => app,
    setClock,
    stopServer: async () => {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      // This request fails, which evicts the closed socket from fetch's connection pool.
      await fetch(url).catch(() => {});
    },
    restartServer: async () => {
      app = await createServer(settings, getNow);
      await app.listen({ host: "127.0.0.1", port: Number(new URL(url).port) });
    },
    async dispose() {
      await this.stopServer();
      await database.dropDatabase();
    },
  };
}

/** Starts a school whose only account is its first admin. */
export async function startSchool(environment?: Record<string, string>) {
  const school = await startEmptySchool(environment);
  return { ...school, ...createSchoolActions(school.url, await school.addFirstAdmin(school.url)) };
}
