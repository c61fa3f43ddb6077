import type { TokenVault } from "@/lib/session/token-vault";

import { restoreLanguage } from "./language-store";
import { restoreSession } from "./session-store";

const restorations = new WeakMap<TokenVault, Promise<unknown>>();

/** Reads the device's stored state once, for the app or the background task. Never rejects. */
export async function restoreState(vault: TokenVault): Promise<void> {
  const restoration =
    restorations.get(vault) ?? Promise.allSettled([restoreLanguage(), restoreSession(vault)]);
  restorations.set(vault, restoration);
  await restoration;
}
