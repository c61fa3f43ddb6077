import { endpoints } from "@remada/core/api/endpoints";
import type { FastifyInstance } from "fastify";

import { hashTemporaryPassword } from "../auth/passwords";
import { addRoute } from "../http/route";
import { preparePhoto } from "../photos/processing";
import { listAccountEvents } from "./events";
import { getOwnProfile, updateOwnProfile } from "./own-profile";
import { getProfile } from "./profile-view";
import { registerUser } from "./register";
import { resetPassword } from "./reset-password";
import { countActiveUsers, searchUsers } from "./search";
import { updateUser } from "./update-user";
import { assertProfileVisible } from "./visibility";

export function addAccountRoutes(app: FastifyInstance): void {
  const { settings } = app.dependencies;

  addRoute(app, endpoints.profile.get, (context) =>
    getOwnProfile(context, context.actor.id, settings),
  );

  addRoute(app, endpoints.profile.update, async ({ actor, runWrite }, { body }) => {
    const { photo, ...changes } = body;
    const photoChange = await preparePhoto(app.dependencies, actor, photo);
    return runWrite("shared", async (context) => {
      await updateOwnProfile(context, changes, photoChange);
      return getOwnProfile(context, actor.id, settings);
    });
  });

  addRoute(app, endpoints.users.list, (context, { query }) => searchUsers(context, query));

  addRoute(app, endpoints.users.countActive, ({ db }) => countActiveUsers(db));

  addRoute(app, endpoints.users.get, async (context, { params }) => {
    await assertProfileVisible(context, params.id);
    return getProfile(context, params.id);
  });

  addRoute(app, endpoints.users.register, async ({ now, runWrite }, { body }) => {
    const { temporary_password, ...fields } = body;
    const password = await hashTemporaryPassword(temporary_password, now);
    return runWrite("exclusive", (context) => registerUser(context, fields, password));
  });

  addRoute(app, endpoints.users.update, ({ runWrite }, { params, body }) =>
    runWrite("exclusive", (context) => updateUser(context, params.id, body)),
  );

  addRoute(app, endpoints.users.resetPassword, async ({ now, runWrite }, { params, body }) => {
    const password = await hashTemporaryPassword(body.temporary_password, now);
    return runWrite("exclusive", (context) => resetPassword(context, params.id, password));
  });

  addRoute(app, endpoints.users.listEvents, async (context, { params, query }) => {
    await assertProfileVisible(context, params.id);
    return listAccountEvents(context.db, params.id, query.cursor);
  });
}
