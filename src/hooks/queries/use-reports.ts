import type { Report } from "@remada/core/api/reports";

import { type PagedQuery, usePagedQuery } from "./use-screen-query";

export function useReports(): PagedQuery<Report> {
  return usePagedQuery(["reports"], (api, cursor) => api.reports.list({ query: { cursor } }));
}
