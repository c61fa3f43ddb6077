import { addDays, getRioDate } from "@remada/core/rio-time";
import { test as baseTest } from "vitest";

import { createSchoolDatabase } from "./school";
import { createSchoolActions } from "./school-actions";
import { type ServerProcess, startServerProcess } from "./server-process";

/** Starts two built server processes, on the real clock, that share one database. */
async function startCluster() {
  const database = await createSchoolDatabase(() => new Date());
  const servers: ServerProcess[] = await Promise.all(
    ["Asia/Tokyo", "America/Los_Angeles"].map((TZ) =>
      startServerProcess({ DATABASE_URL: database.databaseUrl, TZ }),
    ),
  );
  const { url } = servers[0];
  return {
    ...database,
    ...createSchoolActions(url, await database.addFirstAdmin(url)),
    servers,
    lessonDate: addDays(getRioDate(new Date()), 3),
  };
}

export const test = baseTest.extend<{ cluster: Awaited<ReturnType<typeof startCluster>> }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads fixture dependencies from this pattern.
  cluster: async ({}, provide) => {
    const cluster = await startCluster();
    await provide(cluster);
    await Promise.all(cluster.servers.map((server) => server.stop("SIGKILL")));
    await cluster.dropDatabase();
  },
});
