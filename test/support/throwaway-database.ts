import { randomBytes } from "node:crypto";

import { dropDatabase, ensureDatabase } from "../../dev/database";

export type ThrowawayDatabase = { url: string; drop: () => Promise<void> };

export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const name = `remada_test_${randomBytes(8).toString("hex")}`;
  return { url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}
