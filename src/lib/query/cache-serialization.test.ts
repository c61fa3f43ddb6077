import { expect, test } from "vitest";

import { deserializeCache, serializeCache } from "./cache-serialization";

const emptyPage = { items: [], next_cursor: null };

function createClient(...queries) {
  return { timestamp: 1, buster: "1", clientState: { mutations: [], queries } };
}

function createQuery(queryKey, data, state = {}) {
  return { queryKey, state: { data, dataUpdatedAt: 1, status: "success", ...state } };
}

function listKeys(client) {
  return client.clientState.queries.map(({ queryKey }) => queryKey.join());
}

test("an oversized cache keeps the window and the newest data within 2 MB of UTF-8", () => {
  const text = "🏄".repeat(150_000);
  const serialized = serializeCache(
    createClient(
      createQuery(["user", "older"], text, { dataUpdatedAt: 2 }),
      createQuery(["user", "oldest"], text),
      createQuery(["user", "newer"], text, { dataUpdatedAt: 3 }),
      createQuery(["schedule", "window"], text),
    ),
  );
  expect(listKeys(JSON.parse(serialized))).toEqual(["schedule,window", "user,newer"]);
  expect(Buffer.byteLength(serialized)).toBeLessThan(2_000_000);
});

test("data whose refetch failed is restored without the error", () => {
  const client = createClient(
    createQuery(["notices"], emptyPage, { status: "error", error: new Error("timeout") }),
  );
  const [query] = deserializeCache(serializeCache(client)).clientState.queries;
  expect(query.state).toMatchObject({ data: emptyPage, status: "success", error: null });
});

test("a query with malformed data is dropped", () => {
  const client = createClient(
    createQuery(["notices"], emptyPage),
    createQuery(["schedule", "window"], { items: 5 }),
  );
  expect(listKeys(deserializeCache(JSON.stringify(client)))).toEqual(["notices"]);
});
