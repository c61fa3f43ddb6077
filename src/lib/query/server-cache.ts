import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { notifyManager, type Query, QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";

import { USER_KEY_PREFIX } from "../session/user-storage";
import { type CacheFamily, type CacheKey, type ChangeKind, STALE_FAMILIES } from "./cache-keys";
import { deserializeCache, serializeCache } from "./cache-serialization";

const CACHE_FORMAT_VERSION = "1";

// networkMode "always": a request is sent or fails at once. Nothing is queued for later.
export const serverCache = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false, staleTime: 20_000, gcTime: Infinity },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

export function subscribeToCache(onChange: () => void): () => void {
  return serverCache.getQueryCache().subscribe(notifyManager.batchCalls(onChange));
}

/** Edits cached data without changing the time at which it counts as loaded. */
export function patchCachedData<Data>(queryKey: CacheKey, patch: (data: Data) => Data): void {
  const state = serverCache.getQueryState<Data>(queryKey);
  if (state?.data === undefined) return;
  serverCache.setQueryData<Data>(queryKey, patch(state.data), { updatedAt: state.dataUpdatedAt });
}

/** Marks queries stale and refetches the active ones, discarding any response still in flight. */
export async function refreshQueries(
  isOutdated: (query: Query) => boolean = () => true,
): Promise<void> {
  // invalidateQueries restarts a refetch, but would accept the response to a query's first fetch.
  await serverCache.cancelQueries({
    predicate: (query) => isOutdated(query) && query.state.data === undefined,
  });
  await serverCache.invalidateQueries({ predicate: isOutdated });
}

export function refreshAfterChange(change: ChangeKind): Promise<void> {
  const families: CacheFamily[] = STALE_FAMILIES[change];
  return refreshQueries(({ queryKey }) => families.includes(queryKey[0] as CacheFamily));
}

/** Restores a user's cache and keeps saving it. The returned function stops that and deletes it. */
export async function persistCache(profileId: string): Promise<() => Promise<void>> {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: `${USER_KEY_PREFIX}cache.${profileId}`,
    serialize: serializeCache,
    deserialize: deserializeCache,
  });
  const options = { queryClient: serverCache, persister, buster: CACHE_FORMAT_VERSION };

  // The library deletes a damaged cache before it rejects.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => {});
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  });
  return async () => {
    unsubscribe();
    await persister.removeClient();
  };
}
