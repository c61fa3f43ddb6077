import { OK } from "@remada/core/api/endpoint";
import { endpoints } from "@remada/core/api/endpoints";
import type { FastifyInstance } from "fastify";

import { addRoute } from "../http/route";
import { changePassword } from "./change-password";
import { revokeSession } from "./sessions";
import { signIn } from "./sign-in";

export function addAuthRoutes(app: FastifyInstance): void {
  addRoute(app, endpoints.auth.signIn, ({ clientAddress }, { body }) =>
    signIn(app.dependencies, body, clientAddress),
  );

  addRoute(app, endpoints.auth.signOut, async ({ db, actor }) => {
    await revokeSession(db, actor.tokenHash);
    return OK;
  });

  addRoute(app, endpoints.profile.changePassword, async ({ actor }, { body }) => {
    await changePassword(app.dependencies, actor, body);
    return OK;
  });
}
