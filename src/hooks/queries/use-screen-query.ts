import type { Page } from "@remada/core/api/endpoint";
import { type DateRange, getBookingWindow } from "@remada/core/rio-time";
import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useMemo } from "react";

import { type CacheKey, getWindowKey } from "@/lib/query/cache-keys";
import { RequestError } from "@/services/request-error";
import type { SchoolApi } from "@/services/school-api";
import { getServerTime } from "@/store/clock-store";

import { useAdapters } from "../use-adapters";
import { useNow } from "../use-now";

export type ScreenQuery<Data> = {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
};

export type PagedQuery<Item> = ScreenQuery<Item[]> & {
  hasNextPage: boolean;
  loadNextPage: () => void;
};

type WithRange<Data> = Data & { range: DateRange };

/** A query that fetches only while its screen is focused, and refreshes stale data on return. */
export function useScreenQuery<Data>(
  queryKey: CacheKey,
  fetchData: (api: SchoolApi) => Promise<Data>,
): ScreenQuery<Data> {
  const { api } = useAdapters();
  const { data, error, isFetching, dataUpdatedAt, refetch } = useQuery({
    queryKey,
    queryFn: () => fetchData(api),
    enabled: useIsFocused(),
  });
  return { data, error, isFetching, dataUpdatedAt, refetch };
}

export function usePagedQuery<Item>(
  queryKey: CacheKey,
  fetchPage: (api: SchoolApi, cursor: string | undefined) => Promise<Page<Item>>,
  { keepsPreviousData = false } = {},
): PagedQuery<Item> {
  const { api } = useAdapters();
  const { data, error, isFetching, dataUpdatedAt, refetch, hasNextPage, fetchNextPage } =
    useInfiniteQuery({
      queryKey,
      queryFn: ({ pageParam }) => fetchPage(api, pageParam ?? undefined),
      initialPageParam: null as string | null,
      getNextPageParam: (page) => page.next_cursor,
      placeholderData: keepsPreviousData ? keepPreviousData : undefined,
      enabled: useIsFocused(),
    });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

  function loadNextPage(): void {
    if (hasNextPage && !isFetching) void fetchNextPage();
  }
  return { data: items, error, isFetching, dataUpdatedAt, refetch, hasNextPage, loadNextPage };
}

/** Loads the whole booking window in one request if `date` is in it, and otherwise only `date`. */
export function useDayQuery<Data>(
  family: "schedule" | "tides",
  date: string,
  fetchRange: (api: SchoolApi, range: DateRange) => Promise<Data>,
): ScreenQuery<Data> {
  const includesDate = (range: DateRange): boolean => range.date <= date && date <= range.to;
  const isInWindow = includesDate(getBookingWindow(useNow()));
  const query = useScreenQuery<WithRange<Data>>(
    isInWindow ? getWindowKey(family) : [family, date],
    async (api) => {
      const range = isInWindow ? getBookingWindow(getServerTime()) : { date, to: date };
      return { ...(await fetchRange(api, range)), range };
    },
  );
  // A window cached days ago lacks the newest dates. Those are not loaded, which is not empty.
  return query.data && !includesDate(query.data.range) ? { ...query, data: undefined } : query;
}

export function mapQueryData<Data, Mapped>(
  query: ScreenQuery<Data>,
  map: (data: Data) => Mapped,
): ScreenQuery<Mapped> {
  return { ...query, data: query.data === undefined ? undefined : map(query.data) };
}

/** A query for a list that the API returns in one page. */
export function useListQuery<Item>(
  queryKey: CacheKey,
  fetchList: (api: SchoolApi) => Promise<Page<Item>>,
): ScreenQuery<Item[]> {
  return mapQueryData(useScreenQuery(queryKey, fetchList), (page) => page.items);
}

/** Narrows a list to one item. A loaded list without the item gives a not_found error. */
export function selectQueryItem<Item extends { id: string }>(
  query: ScreenQuery<Item[]>,
  id: string,
): ScreenQuery<Item> {
  const data = query.data?.find((item) => item.id === id);
  return {
    ...query,
    data,
    error: query.data && !data ? new RequestError("not_found") : query.error,
  };
}

/** Wraps data that is already in memory for a component that takes a query. */
export function toLoadedQuery<Data>(data: Data): ScreenQuery<Data> {
  return { data, error: null, isFetching: false, dataUpdatedAt: 0, refetch: async () => data };
}
