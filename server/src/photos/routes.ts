import { type Endpoint, ROLES } from "@remada/core/api/endpoint";
import { idParams } from "@remada/core/input/fields";
import type { FastifyInstance } from "fastify";
import { z } from "zod";

import { toRouteOptions } from "../http/route";
import { readPhoto } from "./storage";

export const photoEndpoint: Endpoint = {
  method: "GET",
  path: "/photos/:id",
  summary: "Get a photo as image/jpeg",
  access: ROLES,
  params: idParams,
  response: z.file().mime("image/jpeg"),
};

export function addPhotoRoute(app: FastifyInstance): void {
  app.route({
    ...toRouteOptions(photoEndpoint),
    handler: async (request, reply) => {
      const { id } = request.params as z.infer<typeof idParams>;
      const jpeg = await readPhoto(app.dependencies.db, id);
      return reply.type("image/jpeg").send(jpeg);
    },
  });
}
