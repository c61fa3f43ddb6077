import { OK, toSinglePage } from "@remada/core/api/endpoint";
import { endpoints } from "@remada/core/api/endpoints";
import type { FastifyInstance } from "fastify";

import { addRoute } from "../http/route";
import { createTide, deleteTide, listTides } from "./operations";

export function addTideRoutes(app: FastifyInstance): void {
  addRoute(app, endpoints.tides.list, ({ db }, { query }) =>
    listTides(db, query.date, query.to).then(toSinglePage),
  );

  addRoute(app, endpoints.tides.create, ({ runWrite }, { body }) =>
    runWrite("shared", ({ db }) => createTide(db, body)),
  );

  addRoute(app, endpoints.tides.delete, ({ runWrite }, { params }) =>
    runWrite("shared", async ({ db }) => {
      await deleteTide(db, params.id);
      return OK;
    }),
  );
}
