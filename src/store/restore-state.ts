import type { OwnProfile } from "@remada/core/api/profile";

import { PROFILE_KEY } from "@/lib/query/cache-keys";
import { serverCache } from "@/lib/query/server-cache";
import type { TokenVault } from "@/lib/session/token-vault";

import { restoreLanguage, setProfileLanguage } from "./language-store";
import { restoreSession } from "./session-store";

const restorations = new WeakMap<TokenVault, Promise<void>>();

async function readStoredState(vault: TokenVault): Promise<void> {
  await Promise.allSettled([restoreLanguage(), restoreSession(vault)]);
  setProfileLanguage(serverCache.getQueryData<OwnProfile>(PROFILE_KEY)?.language);
}

/** Reads the device's stored state once, for the app or the background task. Never rejects. */
export function restoreState(vault: TokenVault): Promise<void> {
  const restoration = restorations.get(vault) ?? readStoredState(vault);
  restorations.set(vault, restoration);
  return restoration;
}
