import { toSinglePage } from "@remada/core/api/endpoint";
import { endpoints } from "@remada/core/api/endpoints";
import type { FastifyInstance } from "fastify";

import { resolveStudentId } from "../accounts/visibility";
import { runTransaction } from "../database/transaction";
import { addRoute } from "../http/route";
import { correctPackage } from "./correct";
import { grantPackage } from "./grant";
import { listPackages } from "./packages";
import { getStatement } from "./statement";

export function addCreditRoutes(app: FastifyInstance): void {
  addRoute(app, endpoints.packages.list, async (context, { query }) => {
    const studentId = await resolveStudentId(context, query.student_id);
    return toSinglePage(await listPackages(context.db, studentId));
  });

  addRoute(app, endpoints.packages.grant, ({ runWrite }, { body }) =>
    runWrite("shared", (context) => grantPackage(context, body)),
  );

  addRoute(app, endpoints.packages.correct, ({ runWrite }, { params, body }) =>
    runWrite("shared", (context) => correctPackage(context, params.id, body)),
  );

  addRoute(app, endpoints.packages.listMovements, async (context, { query }) => {
    const studentId = await resolveStudentId(context, query.student_id);
    return runTransaction(app.dependencies.db, "shared", (db) =>
      getStatement({ ...context, db }, studentId, query.cursor),
    );
  });
}
