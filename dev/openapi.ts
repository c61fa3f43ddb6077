import swagger from "@fastify/swagger";
import type { Endpoint } from "@remada/core/api/endpoint";
import { endpoints } from "@remada/core/api/endpoints";
import { compileSerializer, compileValidator, toRouteOptions } from "@remada/server/http/route";
import { photoEndpoint } from "@remada/server/photos/routes";
import Fastify from "fastify";
import { jsonSchemaTransform, jsonSchemaTransformObject } from "fastify-type-provider-zod";

import { version } from "../package.json";

export async function generateOpenApiDocument(): Promise<string> {
  const app = Fastify()
    .setValidatorCompiler(compileValidator)
    .setSerializerCompiler(compileSerializer);
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Remada API", version },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });

  for (const [tag, resource] of Object.entries({ ...endpoints, photos: { get: photoEndpoint } })) {
    for (const [name, endpoint] of Object.entries<Endpoint>(resource)) {
      const options = toRouteOptions(endpoint);
      const access =
        endpoint.access === "public"
          ? {}
          : { description: `Roles: ${endpoint.access.join(", ")}.`, security: [{ bearer: [] }] };
      const schema = { ...options.schema, ...access, tags: [tag], operationId: `${tag}.${name}` };
      app.route({ ...options, schema, handler: () => {} });
    }
  }
  await app.ready();
  return app.swagger({ yaml: true });
}
