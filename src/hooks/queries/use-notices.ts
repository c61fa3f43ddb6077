import type { Notice } from "@remada/core/api/notices";

import { type ScreenQuery, useListQuery } from "./use-screen-query";

export function useNotices(): ScreenQuery<Notice[]> {
  return useListQuery(["notices"], (api) => api.notices.list({}));
}
