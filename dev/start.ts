import { parseArgs } from "node:util";

import { connectDatabase } from "@remada/server/database/connection";
import { describeStartupError } from "@remada/server/database/error-code";
import { migrateDatabase } from "@remada/server/migrate";
import { concurrently } from "concurrently";
import { lanNetwork } from "lan-network";

import { ensureDatabase } from "./database";
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from "./sample-school/people";
import { seedSampleSchool } from "./sample-school/seed";

const PORT = process.env.PORT ?? "3000";
const EXPO_PORT = process.env.EXPO_PORT ?? "8081";
const OFFLINE_PREVIEW_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};

async function prepareDatabase(): Promise<string> {
  const databaseUrl = await ensureDatabase("remada_dev");
  await migrateDatabase(databaseUrl);
  const db = connectDatabase(databaseUrl);
  await seedSampleSchool(db, new Date()).finally(() => db.$client.end());
  return databaseUrl;
}

async function startDevelopment(): Promise<void> {
  const isPhone = parseArgs({ options: { phone: { type: "boolean" } } }).values.phone;
  const databaseUrl = await prepareDatabase();
  const host = isPhone ? (await lanNetwork()).address : "localhost";
  const apiUrl = `http://${host}:${PORT}`;
  const appUrl = `http://${host}:${EXPO_PORT}`;

  console.log(
    `\n${isPhone ? "Development build" : "Browser preview"}: ${appUrl}\nAPI: ${apiUrl}\n`,
  );
  for (const [role, login] of Object.entries(SAMPLE_LOGINS)) {
    console.log(`${role.padEnd(21)}${login.padEnd(24)}${SAMPLE_PASSWORD}`);
  }

  const api = {
    name: "api",
    command: "tsx watch --clear-screen=false server/src/main.ts",
    env: {
      PORT,
      DATABASE_URL: databaseUrl,
      HOST: isPhone ? host : "127.0.0.1",
      CORS_ORIGINS: `${appUrl},http://127.0.0.1:${EXPO_PORT}`,
    },
  };
  const app = {
    name: "app",
    command: `expo start --port ${EXPO_PORT} ${isPhone ? "--dev-client --lan" : "--web --localhost"}`,
    cwd: isPhone ? undefined : __dirname,
    env: {
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_NO_TELEMETRY: "1",
      ...(!isPhone && OFFLINE_PREVIEW_ENVIRONMENT),
    },
  };
  // concurrently has already printed the reason if a command fails.
  await concurrently([api, app], { killOthersOn: ["success", "failure"] }).result.catch(() => {
    process.exitCode = 1;
  });
}

startDevelopment().catch((error: unknown) => {
  console.error(describeStartupError(error));
  process.exitCode = 1;
});
