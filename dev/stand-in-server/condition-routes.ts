import { toSinglePage } from "@remada/core/api/endpoint";
import { endpoints } from "@remada/core/api/endpoints";

import { defineRoute, insertItem } from "./state";

export const conditionRoutes = [
  defineRoute(endpoints.reports.list, ({ state }) => toSinglePage(state.reports.toReversed())),

  defineRoute(endpoints.reports.create, ({ state, actor, now }, { body }) =>
    insertItem(state.reports, {
      wave_m: null,
      wind: null,
      ...body,
      author_id: actor.id,
      author_name: actor.name,
      author_role: actor.role,
      author_photo_url: null,
      photo_url: null,
      created_at: now.toISOString(),
      edited_at: null,
    }),
  ),

  defineRoute(endpoints.tides.list, ({ state }, { query: { date, to = date } }) =>
    toSinglePage(
      state.tides
        .filter((tide) => date <= tide.date && tide.date <= to)
        .sort((left, right) => (left.date + left.time).localeCompare(right.date + right.time)),
    ),
  ),

  defineRoute(endpoints.tides.create, ({ state }, { body }) => insertItem(state.tides, body)),
];
