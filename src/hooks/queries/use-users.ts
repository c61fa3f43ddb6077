import type { Page } from "@remada/core/api/endpoint";
import type { Profile } from "@remada/core/api/profile";
import type { AccountEvent, ActiveCounts, UserFilter } from "@remada/core/api/users";
import type { InfiniteData } from "@tanstack/react-query";
import { useEffect } from "react";

import { serverCache } from "@/lib/query/server-cache";

import { useDebouncedValue } from "../use-debounced-value";
import {
  type PagedQuery,
  type ScreenQuery,
  usePagedQuery,
  useScreenQuery,
} from "./use-screen-query";

const SEARCH_DEBOUNCE_MS = 250;

export function useUsers(filter: UserFilter, searchText: string = ""): PagedQuery<Profile> {
  const query = {
    ...filter,
    q: useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS) || undefined,
  };
  // While a search loads, the previous results stay on screen.
  return usePagedQuery(
    ["users", query],
    (api, cursor) => api.users.list({ query: { ...query, cursor } }),
    {
      keepsPreviousData: query.q !== undefined,
    },
  );
}

/** Returns everyone who can lead a class, loading every page. */
export function useTeachers(): ScreenQuery<Profile[]> {
  const query = useUsers({ role: "staff", active: true });
  useEffect(() => {
    if (!query.error) query.loadNextPage();
  });
  return query;
}

function findListedUser(userId: string): Profile | undefined {
  return serverCache
    .getQueriesData<InfiniteData<Page<Profile>>>({ queryKey: ["users"] })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find((user) => user.id === userId);
}

export function useUser(userId: string): ScreenQuery<Profile> {
  const query = useScreenQuery(["user", userId], (api) =>
    api.users.get({ params: { id: userId } }),
  );
  return { ...query, data: query.data ?? findListedUser(userId) };
}

export function useActiveCounts(): ScreenQuery<ActiveCounts> {
  return useScreenQuery(["userCounts"], (api) => api.users.countActive({}));
}

export function useAccountEvents(userId: string): PagedQuery<AccountEvent> {
  return usePagedQuery(["accountEvents", userId], (api, cursor) =>
    api.users.listEvents({ params: { id: userId }, query: { cursor } }),
  );
}
