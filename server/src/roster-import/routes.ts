import { endpoints } from "@remada/core/api/endpoints";
import type { FastifyInstance } from "fastify";

import { addRoute } from "../http/route";
import { importRoster, markRegisteredRows } from "./operations";
import { parseRoster } from "./parse-roster";

export function addRosterImportRoutes(app: FastifyInstance): void {
  addRoute(app, endpoints.rosterImport.preview, ({ db, now }, { body }) =>
    markRegisteredRows(db, parseRoster(body.text, now)),
  );

  addRoute(app, endpoints.rosterImport.apply, ({ now, runWrite }, { body }) => {
    const parsed = parseRoster(body.text, now);
    return runWrite("exclusive", (context) => importRoster(context, parsed));
  });
}
