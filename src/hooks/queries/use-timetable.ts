import type { ClosedDay } from "@remada/core/api/closed-days";
import type { SlotTemplate } from "@remada/core/api/slot-templates";

import { type ScreenQuery, useListQuery } from "./use-screen-query";

export function useTemplates(): ScreenQuery<SlotTemplate[]> {
  return useListQuery(["templates"], (api) => api.templates.list({}));
}

export function useClosedDays(): ScreenQuery<ClosedDay[]> {
  return useListQuery(["closedDays"], (api) => api.closedDays.list({}));
}
