import { createServer } from "./create-server";
import { describeStartupError } from "./database/error-code";
import { scheduleCleanup } from "./maintenance/cleanup";
import { migrateDatabase } from "./migrate";
import { parseSettings } from "./settings";

async function startServer(): Promise<void> {
  const settings = parseSettings(process.env);
  await migrateDatabase(settings.DATABASE_URL);
  const app = await createServer(settings, () => new Date());
  scheduleCleanup(app);
  for (const signal of ["SIGTERM", "SIGINT"]) process.once(signal, () => void app.close());
  await app.listen({ port: settings.PORT, host: settings.HOST });
}

startServer().catch((error: unknown) => {
  console.error(`The server failed to start: ${describeStartupError(error)}`);
  process.exit(1);
});
