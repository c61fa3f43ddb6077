import type { OwnProfile } from "@remada/core/api/profile";

import { PROFILE_KEY } from "@/lib/query/cache-keys";

import { type ScreenQuery, useScreenQuery } from "./use-screen-query";

export function useProfile(): ScreenQuery<OwnProfile> {
  return useScreenQuery(PROFILE_KEY, (api) => api.profile.get({}));
}
