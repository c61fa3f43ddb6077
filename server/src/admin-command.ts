import { parseArgs } from "node:util";

import { accountFieldsSchema } from "@remada/core/api/users";
import { createInputError } from "@remada/core/errors";
import { validateInput } from "@remada/core/input/issues";

import { restoreAdmin } from "./accounts/restore-admin";
import { connectDatabase } from "./database/connection";
import { describeStartupError } from "./database/error-code";
import { migrateDatabase } from "./migrate";
import { parseSettings } from "./settings";

async function runAdminCommand(): Promise<void> {
  const { values } = parseArgs({
    options: { email: { type: "string" }, name: { type: "string" } },
  });
  const admin = validateInput(accountFieldsSchema.pick({ email: true, name: true }), values);
  if (admin.issues) throw createInputError(admin.issues);

  const { DATABASE_URL } = parseSettings(process.env);
  await migrateDatabase(DATABASE_URL);
  const db = connectDatabase(DATABASE_URL);
  try {
    const password = await restoreAdmin(db, admin.value, new Date());
    console.log(`Temporary password for ${admin.value.email}:\n${password}`);
  } finally {
    await db.$client.end();
  }
}

runAdminCommand().catch((error: unknown) => {
  console.error(`${describeStartupError(error)}\nUsage: npm run admin -- --email E --name N`);
  process.exitCode = 1;
});
