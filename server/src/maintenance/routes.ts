import { OK } from "@remada/core/api/endpoint";
import { endpoints } from "@remada/core/api/endpoints";
import { sql } from "drizzle-orm";
import type { FastifyInstance } from "fastify";

import { addRoute } from "../http/route";

export function addHealthRoute(app: FastifyInstance): void {
  addRoute(app, endpoints.health.check, async ({ db }) => {
    await db.execute(sql`select 1`);
    return OK;
  });
}
