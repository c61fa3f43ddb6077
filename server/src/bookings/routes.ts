import { endpoints } from "@remada/core/api/endpoints";
import type { FastifyInstance } from "fastify";

import { addRoute } from "../http/route";
import { getSlotDetail } from "../slots/schedule";
import { markAttendance } from "./attendance";
import { cancelBooking } from "./cancel-booking";
import { createBooking } from "./create-booking";
import { listLessons } from "./list-lessons";

export function addBookingRoutes(app: FastifyInstance): void {
  addRoute(app, endpoints.bookings.list, (context, { query }) => listLessons(context, query));

  addRoute(app, endpoints.bookings.create, ({ runWrite }, { body }) =>
    runWrite("shared", (context) => createBooking(context, body)),
  );

  addRoute(app, endpoints.bookings.cancel, ({ runWrite }, { params, query }) =>
    runWrite("shared", (context) => cancelBooking(context, params.id, query.refund)),
  );

  addRoute(app, endpoints.slots.markAttendance, ({ runWrite }, { params, body }) =>
    runWrite("shared", async (context) => {
      await markAttendance(context, params.id, body);
      return getSlotDetail(context, params.id);
    }),
  );
}
