import type { Endpoint, EndpointInput, EndpointOutput } from "@remada/core/api/endpoint";
import { createInputError, errorResponseSchema } from "@remada/core/errors";
import { validateInput } from "@remada/core/input/issues";
import type { FastifyInstance, FastifyRequest, RouteOptions } from "fastify";
import type { ZodType } from "zod";

import type { Context } from "../context";
import { type LockMode, runTransaction } from "../database/transaction";
import { findStoredResponse, getRequestDigest, storeResponse } from "./idempotency";

type Operation<Result> = (context: Context) => Promise<Result>;

type RequestContext = Context & {
  clientAddress: string;
  /** Runs `operation` in a transaction, at most once per Idempotency-Key. */
  runWrite: <Result>(lockMode: LockMode, operation: Operation<Result>) => Promise<Result>;
};

type Handler<Definition extends Endpoint> = (
  context: RequestContext,
  input: EndpointInput<Definition>,
) => Promise<EndpointOutput<Definition>>;

type Validator = (input: unknown) => { value: unknown } | { error: Error };

export function compileValidator({ schema }: { schema: ZodType }): Validator {
  return (input) => {
    const { value, issues } = validateInput(schema, input);
    return issues ? { error: createInputError(issues) } : { value };
  };
}

/** Parsing drops every field that the response schema does not list. */
export function compileSerializer({ schema }: { schema: ZodType }): (response: unknown) => string {
  return (response) => JSON.stringify(schema.parse(response));
}

async function runWrite<Result>(
  request: FastifyRequest,
  lockMode: LockMode,
  operation: Operation<Result>,
): Promise<Result> {
  const { db: pooledDatabase, clock } = request.server.dependencies;
  const digest = getRequestDigest(request);
  try {
    return await runTransaction(pooledDatabase, lockMode, async (db) => {
      const now = clock();
      const result = await operation({ db, actor: request.actor, now });
      if (digest) await storeResponse(db, digest, JSON.stringify(result), now.toISOString());
      return result;
    });
  } catch (error) {
    // A repeated request always rolls back: a rule rejects it, or its digest is a duplicate key.
    const stored = digest ? await findStoredResponse(pooledDatabase, digest) : undefined;
    if (stored === undefined) throw error;
    return stored as Result;
  }
}

export function toRouteOptions(endpoint: Endpoint): Omit<RouteOptions, "handler"> {
  return {
    method: endpoint.method,
    url: endpoint.path,
    bodyLimit: endpoint.bodyLimitBytes,
    config: { access: endpoint.access },
    schema: {
      summary: endpoint.summary,
      ...(endpoint.params && { params: endpoint.params }),
      ...(endpoint.query && { querystring: endpoint.query }),
      ...(endpoint.body && { body: endpoint.body }),
      response: {
        [endpoint.successStatus ?? 200]: endpoint.response,
        default: errorResponseSchema,
      },
    },
  };
}

export function addRoute<Definition extends Endpoint>(
  app: FastifyInstance,
  endpoint: Definition,
  handler: Handler<Definition>,
): void {
  const { db, clock } = app.dependencies;
  app.route({
    ...toRouteOptions(endpoint),
    handler: (request, reply) => {
      const { actor, params, query, body } = request;
      const context: RequestContext = {
        db,
        actor,
        now: clock(),
        clientAddress: request.ip,
        runWrite: (lockMode, operation) => runWrite(request, lockMode, operation),
      };
      reply.status(endpoint.successStatus ?? 200);
      return handler(context, { params, query, body } as EndpointInput<Definition>);
    },
  });
}
