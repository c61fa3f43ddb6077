import { endpoints } from "@remada/core/api/endpoints";
import type { FastifyInstance } from "fastify";

import { addRoute } from "../http/route";
import { createOneOffSlot } from "./one-off";
import { cancelSlot, overrideCapacity, overrideTeacher, resetSlot } from "./overrides";
import { getSchedule, getSlotDetail } from "./schedule";

export function addSlotRoutes(app: FastifyInstance): void {
  addRoute(app, endpoints.slots.list, (context, { query }) => getSchedule(context, query));

  addRoute(app, endpoints.slots.get, (context, { params }) => getSlotDetail(context, params.id));

  addRoute(app, endpoints.slots.create, ({ runWrite }, { body }) =>
    runWrite("exclusive", async (context) =>
      getSlotDetail(context, await createOneOffSlot(context, body)),
    ),
  );

  addRoute(app, endpoints.slots.setCapacity, ({ runWrite }, { params, body }) =>
    runWrite("shared", async (context) => {
      await overrideCapacity(context, params.id, body.capacity);
      return getSlotDetail(context, params.id);
    }),
  );

  addRoute(app, endpoints.slots.setTeacher, ({ runWrite }, { params, body }) =>
    runWrite("exclusive", async (context) => {
      await overrideTeacher(context, params.id, body);
      return getSlotDetail(context, params.id);
    }),
  );

  addRoute(app, endpoints.slots.cancel, ({ runWrite }, { params, body }) =>
    runWrite("exclusive", (context) => cancelSlot(context, params.id, body)),
  );

  addRoute(app, endpoints.slots.reset, ({ runWrite }, { params, body }) =>
    runWrite("exclusive", (context) => resetSlot(context, params.id, body)),
  );
}
