import compress from "@fastify/compress";
import cors from "@fastify/cors";
import { DEFAULT_BODY_LIMIT_BYTES, SERVER_TIME_HEADER } from "@remada/core/api/endpoint";
import Fastify, { type FastifyInstance, LogController } from "fastify";

import { addAccountRoutes } from "./accounts/routes";
import { addAuthRoutes } from "./auth/routes";
import { addBookingRoutes } from "./bookings/routes";
import { addClosedDayRoutes } from "./closed-days/routes";
import type { Clock, ServerDependencies } from "./context";
import { addCreditRoutes } from "./credits/routes";
import { connectDatabase } from "./database/connection";
import { addAccessControl } from "./http/access-control";
import { sendError, sendNotFound, serializeError } from "./http/error-handler";
import { compileSerializer, compileValidator } from "./http/route";
import { addHealthRoute } from "./maintenance/routes";
import { addNoticeRoutes } from "./notices/routes";
import { addPhotoRoute } from "./photos/routes";
import { addReportRoutes } from "./reports/routes";
import { addRosterImportRoutes } from "./roster-import/routes";
import type { Settings } from "./settings";
import { addSlotRoutes } from "./slots/routes";
import { addTideRoutes } from "./tides/routes";
import { addDailyGeneration } from "./timetable/generation";
import { addTimetableRoutes } from "./timetable/routes";

declare module "fastify" {
  interface FastifyInstance {
    dependencies: ServerDependencies;
  }
}

const SECURITY_HEADERS = {
  "cache-control": "no-store",
  "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
  "strict-transport-security": "max-age=31536000",
  "x-content-type-options": "nosniff",
};

export async function createServer(settings: Settings, clock: Clock): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: settings.LOG_LEVEL, serializers: { err: serializeError } },
    // Fastify's request log holds the URL, which contains search terms.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: 60_000,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  const db = connectDatabase(settings.DATABASE_URL);
  app.decorate("dependencies", { db, clock, settings });
  app.addHook("onClose", () => db.$client.end());

  app.removeContentTypeParser("text/plain");
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(sendNotFound);
  app.addHook("onSend", (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock().toISOString()).headers(SECURITY_HEADERS);
    // During shutdown, a kept-alive socket would delay the exit until its idle timeout.
    if (!app.server.listening) reply.header("connection", "close");
    done();
  });

  await app.register(compress, { encodings: ["gzip"], globalDecompression: false });
  if (settings.CORS_ORIGINS.length > 0) {
    await app.register(cors, {
      origin: settings.CORS_ORIGINS,
      methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
      exposedHeaders: [SERVER_TIME_HEADER],
      maxAge: 600,
    });
  }
  addAccessControl(app);
  addDailyGeneration(app);

  addHealthRoute(app);
  addAuthRoutes(app);
  addAccountRoutes(app);
  addRosterImportRoutes(app);
  addTimetableRoutes(app);
  addSlotRoutes(app);
  addClosedDayRoutes(app);
  addBookingRoutes(app);
  addCreditRoutes(app);
  addReportRoutes(app);
  addPhotoRoute(app);
  addTideRoutes(app);
  addNoticeRoutes(app);
  return app;
}
