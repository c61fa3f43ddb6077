import type { PersistedClient } from "@tanstack/react-query-persist-client";

import { CACHE_SCHEMAS, type CacheFamily } from "./cache-keys";

/** Android cannot read an AsyncStorage entry larger than its 2 MB cursor window. */
const MAX_CACHE_BYTES = 1_500_000;

type StoredQuery = PersistedClient["clientState"]["queries"][number];

function isEssential({ queryKey }: StoredQuery): boolean {
  return queryKey[0] === "profile" || queryKey[1] === "window";
}

function comparePriority(left: StoredQuery, right: StoredQuery): number {
  return (
    Number(isEssential(right)) - Number(isEssential(left)) ||
    right.state.dataUpdatedAt - left.state.dataUpdatedAt
  );
}

// A failed refetch is not stored, and restored data is always refetched.
function resetFetchState(query: StoredQuery): StoredQuery {
  const cleared = { error: null, fetchFailureReason: null, isInvalidated: true };
  return { ...query, state: { ...query.state, ...cleared, status: "success" } };
}

/** Keeps the profile and the window first, then the most recent queries that fit. */
export function serializeCache(client: PersistedClient): string {
  const encoder = new TextEncoder();
  const queries: StoredQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of client.clientState.queries.map(resetFetchState).sort(comparePriority)) {
    const byteCount = encoder.encode(JSON.stringify(query)).length;
    if (byteCount > remainingBytes) continue;
    remainingBytes -= byteCount;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Drops each query whose data fails its schema. Throws if `text` is not a cache at all. */
export function deserializeCache(text: string): PersistedClient {
  const client = JSON.parse(text) as PersistedClient;
  const queries = client.clientState.queries.filter(
    ({ queryKey, state }) =>
      CACHE_SCHEMAS[queryKey[0] as CacheFamily].safeParse(state.data).success,
  );
  return { ...client, clientState: { mutations: [], queries } };
}
