import { OK, toSinglePage } from "@remada/core/api/endpoint";
import { endpoints } from "@remada/core/api/endpoints";
import type { FastifyInstance } from "fastify";

import { addRoute } from "../http/route";
import { listNewNotices, listRecentNotices, markNoticesRead } from "./inbox";
import { registerPushToken, unregisterPushToken } from "./push-tokens";

export function addNoticeRoutes(app: FastifyInstance): void {
  addRoute(app, endpoints.notices.list, (context) => listRecentNotices(context).then(toSinglePage));

  addRoute(app, endpoints.notices.collect, (context) => listNewNotices(context).then(toSinglePage));

  addRoute(app, endpoints.notices.markRead, async (context, { body }) => {
    await markNoticesRead(context, body.last_id);
    return OK;
  });

  addRoute(app, endpoints.notices.registerPushToken, ({ runWrite }, { body }) =>
    runWrite("shared", async (context) => {
      await registerPushToken(context, body);
      return OK;
    }),
  );

  addRoute(app, endpoints.notices.unregisterPushToken, async (context) => {
    await unregisterPushToken(context);
    return OK;
  });
}
