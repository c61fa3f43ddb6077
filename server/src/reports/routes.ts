import { OK } from "@remada/core/api/endpoint";
import { endpoints } from "@remada/core/api/endpoints";
import type { FastifyInstance } from "fastify";

import { addRoute } from "../http/route";
import { preparePhoto } from "../photos/processing";
import { listReports } from "./feed";
import { createReport, deleteReport, updateReport } from "./operations";

export function addReportRoutes(app: FastifyInstance): void {
  addRoute(app, endpoints.reports.list, ({ db }, { query }) => listReports(db, query.cursor));

  addRoute(app, endpoints.reports.create, async ({ actor, runWrite }, { body }) => {
    const { photo, ...fields } = body;
    const photoChange = await preparePhoto(app.dependencies, actor, photo);
    return runWrite("shared", (context) => createReport(context, fields, photoChange));
  });

  addRoute(app, endpoints.reports.update, async ({ actor, runWrite }, { params, body }) => {
    const { photo, ...changes } = body;
    const photoChange = await preparePhoto(app.dependencies, actor, photo);
    return runWrite("shared", (context) => updateReport(context, params.id, changes, photoChange));
  });

  addRoute(app, endpoints.reports.delete, ({ runWrite }, { params }) =>
    runWrite("shared", async (context) => {
      await deleteReport(context, params.id);
      return OK;
    }),
  );
}
