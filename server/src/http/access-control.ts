import type { Endpoint } from "@remada/core/api/endpoint";
import { DomainError } from "@remada/core/errors";
import type { FastifyInstance } from "fastify";

import { authenticateToken } from "../auth/sessions";
import type { Actor } from "../context";

declare module "fastify" {
  interface FastifyContextConfig {
    access?: Endpoint["access"];
  }
  interface FastifyRequest {
    actor: Actor;
  }
}

/** Checks the caller's role before the body is read. A route with no `access` admits nobody. */
export function addAccessControl(app: FastifyInstance): void {
  const { db, clock } = app.dependencies;
  app.decorateRequest("actor");
  app.addHook("onRequest", async (request) => {
    const { access } = request.routeOptions.config;
    if (access === "public" || request.is404) return;

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    if (!token) throw new DomainError("unauthenticated");
    request.actor = await authenticateToken(db, token, clock());
    if (!access?.includes(request.actor.role)) throw new DomainError("forbidden");
  });
}
