import { toSinglePage } from "@remada/core/api/endpoint";
import { endpoints } from "@remada/core/api/endpoints";
import type { FastifyInstance } from "fastify";

import { addRoute } from "../http/route";
import { copyWeekday, createTemplates } from "./create-templates";
import { listCurrentTemplates } from "./current-timetable";
import { deleteTemplate, updateTemplate } from "./edit-template";

export function addTimetableRoutes(app: FastifyInstance): void {
  addRoute(app, endpoints.templates.list, (context) =>
    listCurrentTemplates(context).then(toSinglePage),
  );

  addRoute(app, endpoints.templates.create, ({ runWrite }, { body }) =>
    runWrite("exclusive", (context) => createTemplates(context, body).then(toSinglePage)),
  );

  addRoute(app, endpoints.templates.copyWeekday, ({ runWrite }, { body }) =>
    runWrite("exclusive", (context) => copyWeekday(context, body).then(toSinglePage)),
  );

  addRoute(app, endpoints.templates.update, ({ runWrite }, { params, body }) =>
    runWrite("exclusive", (context) => updateTemplate(context, params.id, body)),
  );

  addRoute(app, endpoints.templates.delete, ({ runWrite }, { params, query }) =>
    runWrite("exclusive", (context) => deleteTemplate(context, params.id, query)),
  );
}
