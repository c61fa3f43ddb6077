import { OK, toSinglePage } from "@remada/core/api/endpoint";
import { endpoints } from "@remada/core/api/endpoints";
import { getRioDate } from "@remada/core/rio-time";
import type { FastifyInstance } from "fastify";

import { addRoute } from "../http/route";
import { closeDays, reopenDay } from "./close-days";
import { listClosedDays } from "./list";

export function addClosedDayRoutes(app: FastifyInstance): void {
  addRoute(app, endpoints.closedDays.list, ({ db, now }) =>
    listClosedDays(db, getRioDate(now), "infinity").then(toSinglePage),
  );

  addRoute(app, endpoints.closedDays.create, ({ runWrite }, { body }) =>
    runWrite("exclusive", (context) => closeDays(context, body)),
  );

  addRoute(app, endpoints.closedDays.delete, ({ runWrite }, { params }) =>
    runWrite("exclusive", async ({ db }) => {
      await reopenDay(db, params.id);
      return OK;
    }),
  );
}
