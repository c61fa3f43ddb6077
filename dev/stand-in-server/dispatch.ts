import type { IncomingMessage } from "node:http";

import { OK, toSinglePage } from "@remada/core/api/endpoint";
import { endpoints } from "@remada/core/api/endpoints";
import { createInputError, DomainError } from "@remada/core/errors";
import { validateInput } from "@remada/core/input/issues";
import type { ZodType } from "zod";

import { accountRoutes } from "./account-routes";
import { bookingRoutes } from "./booking-routes";
import { conditionRoutes } from "./condition-routes";
import { slotRoutes } from "./slot-routes";
import { type Account, defineRoute, type SchoolState } from "./state";

const ID_PATTERN = /[\da-f-]{36}/;

const routes = [
  defineRoute(endpoints.health.check, () => OK),
  defineRoute(endpoints.notices.list, () => toSinglePage([])),
  ...accountRoutes,
  ...slotRoutes,
  ...bookingRoutes,
  ...conditionRoutes,
];

export type Reply = { status: number; body: unknown };

function parseInput(schema: ZodType | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  const { value, issues } = validateInput(schema, input);
  if (issues) throw createInputError(issues);
  return value;
}

/** Runs the matching route. Throws a DomainError to reject the request. */
export function dispatchRequest(
  state: SchoolState,
  request: IncomingMessage,
  bodyText: string,
  now: Date,
): Reply {
  const [path = "", queryText] = String(request.url).split("?");
  const route = routes.find(
    ({ endpoint }) =>
      endpoint.method === request.method && endpoint.path === path.replace(ID_PATTERN, ":id"),
  );
  if (!route) throw new DomainError("not_found");
  const { endpoint } = route;

  const token = request.headers.authorization?.replace("Bearer ", "") ?? "";
  const actor = state.accountsByToken.get(token);
  if (endpoint.access !== "public") {
    if (!actor?.active) throw new DomainError("unauthenticated");
    if (!endpoint.access.includes(actor.role)) throw new DomainError("forbidden");
  }

  const input = {
    params: parseInput(endpoint.params, { id: ID_PATTERN.exec(path)?.[0] }),
    query: parseInput(endpoint.query, Object.fromEntries(new URLSearchParams(queryText))),
    body: parseInput(endpoint.body, bodyText ? JSON.parse(bodyText) : undefined),
  };
  const result = route.handle({ state, actor: actor as Account, token, now }, input as never);
  return { status: endpoint.successStatus ?? 200, body: endpoint.response.parse(result) };
}
