import { randomUUID } from "node:crypto";

import { endpoints } from "@remada/core/api/endpoints";
import * as fc from "fast-check";
import { expect } from "vitest";

import { createSampleRequests, toSendArguments } from "../support/sample-requests";
import { summarizeResponse, test } from "../support/server-test";

const NESTED_ARRAY = JSON.parse("[".repeat(1_000) + "]".repeat(1_000));
const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;

function listInvalidValues(validValue) {
  return [
    "a\u0000b",
    1e308,
    -(2 ** 53),
    { nested: true },
    NESTED_ARRAY,
    ...(DATE_PATTERN.test(validValue) ? ["2027-02-30", "0000-01-01", "99999-01-01"] : []),
  ];
}

async function listSamples(school) {
  const { requests } = await createSampleRequests(school);
  return Object.entries(requests).map(([route, request]) => ({
    route,
    request,
    sendWith: (changes) =>
      school.admin.sendRequest(...toSendArguments(route, { ...request, ...changes })),
  }));
}

test("an invalid body field gets a 422 that names it, on every route", async ({ school }) => {
  for (const { route, request, sendWith } of await listSamples(school)) {
    for (const [field, validValue] of Object.entries(request.body ?? {})) {
      for (const value of listInvalidValues(validValue)) {
        const response = await sendWith({ body: { ...request.body, [field]: value } });
        expect(response.status, `${route} ${field}`).toBe(422);
        expect(response.body.error.message, route).toContain(field);
      }
    }
  }
});

test("an invalid query parameter gets a 422 that names it, on every route", async ({ school }) => {
  for (const { route, request, sendWith } of await listSamples(school)) {
    for (const [field, validValue] of Object.entries(request.query ?? {})) {
      for (const value of listInvalidValues(validValue).filter(
        (item) => typeof item === "string",
      )) {
        const response = await sendWith({ query: { ...request.query, [field]: value } });
        expect(summarizeResponse(response), route).toContain(`422 invalid_input ${field}:`);
      }
    }
  }
});

test("a malformed id gets 422 and an unknown id gets 404, on every route", async ({ school }) => {
  for (const { route, request, sendWith } of await listSamples(school)) {
    if (!request.id) continue;
    expect(summarizeResponse(await sendWith({ id: "1'--" })), route).toBe(
      "422 invalid_input id:invalid_value",
    );
    expect(summarizeResponse(await sendWith({ id: randomUUID() })), route).toBe("404 not_found");
  }
});

test("a malformed cursor gets a 422 that names it, on every paged route", async ({ school }) => {
  const pagedRoutes = Object.values(endpoints)
    .flatMap(Object.values)
    .filter((endpoint) => endpoint.query?.shape.cursor)
    .map(({ method, path }) => `${method} ${path}`);
  const samples = (await listSamples(school)).filter(({ route }) => pagedRoutes.includes(route));
  expect(samples).toHaveLength(5);
  for (const { route, request, sendWith } of samples) {
    for (const content of ["{", "1e99", '["\\u0000","x"]', '["2027-02-30","09:00","x"]']) {
      const response = await sendWith({
        query: { ...request.query, cursor: Buffer.from(content).toString("base64url") },
      });
      expect(summarizeResponse(response), route).toBe("422 invalid_input cursor:invalid_value");
    }
  }
});

test.for([
  ["truncated JSON", '{"name":', 400],
  ["a JSON array", "[]", 422],
  ["JSON null", "null", 422],
])("%s as the body is rejected on every route", async ([, body, expectedStatus], { school }) => {
  for (const { route, request, sendWith } of await listSamples(school)) {
    if (request.body) expect((await sendWith({ body })).status, route).toBe(expectedStatus);
  }
});

test("an oversized body gets a 413 that states the limit, on every route", async ({ school }) => {
  const headers = { authorization: `Bearer ${school.admin.token}` };
  const payload = { text: "a".repeat(4 * 1024 * 1024) };
  for (const { route, request } of await listSamples(school)) {
    if (!request.body) continue;
    const [method, url] = toSendArguments(route, request);
    const response = await school.getApp().inject({ method, url, headers, payload });
    expect(response.json().error, route).toMatchObject({
      code: "payload_too_large",
      details: { limit_bytes: expect.any(Number) },
    });
  }
});

test("generated field values never cause a 5xx", async ({ school }) => {
  const arbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 3 }),
    fc.string({ unit: "binary" }),
    fc.integer(),
    fc.uuid(),
    fc.constant(null),
  );
  const values = fc.sample(arbitrary, { seed: 2027, numRuns: 25 });
  for (const { route, request, sendWith } of await listSamples(school)) {
    for (const field of Object.keys(request.body ?? {})) {
      for (const value of values) {
        const response = await sendWith({ body: { ...request.body, [field]: value } });
        expect(response.status, `${route} ${field}=${JSON.stringify(value)}`).toBeLessThan(500);
      }
    }
  }
});

test.for([
  ["/unknown", "404 not_found"],
  ["/users/%E0%A4%A", "400 malformed_request"],
  ["/slots?date=2027-01-01&to=2027-12-31", "422 invalid_input to:range_too_long"],
])("GET %s gets %s", async ([path, expected], { school }) => {
  expect(summarizeResponse(await school.admin.get(path))).toBe(expected);
});
