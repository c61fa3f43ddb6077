import type { TideEntry } from "@remada/core/api/tides";

import { mapQueryData, type ScreenQuery, useDayQuery } from "./use-screen-query";

export function useTides(date: string): ScreenQuery<TideEntry[]> {
  const query = useDayQuery("tides", date, (api, range) => api.tides.list({ query: range }));
  return mapQueryData(query, ({ items }) => items.filter((entry) => entry.date === date));
}
