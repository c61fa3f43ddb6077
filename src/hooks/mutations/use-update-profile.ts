import type { OwnProfile, ProfileChanges } from "@remada/core/api/profile";

import { PROFILE_KEY } from "@/lib/query/cache-keys";
import { serverCache } from "@/lib/query/server-cache";

import { useWrite, type Write } from "./use-write";

export function useUpdateProfile(
  onSuccess?: (profile: OwnProfile) => void,
): Write<{ body: ProfileChanges }, OwnProfile> {
  return useWrite(
    (api) => api.profile.update,
    "accounts",
    (profile) => {
      serverCache.setQueryData(PROFILE_KEY, profile);
      onSuccess?.(profile);
    },
  );
}
