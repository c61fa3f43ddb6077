import type { SignInResult } from "@remada/core/api/auth";
import { type Role, ROLES } from "@remada/core/api/endpoint";
import { Image } from "expo-image";
import { z } from "zod";
import { create } from "zustand";

import { PROFILE_KEY } from "@/lib/query/cache-keys";
import { persistCache, serverCache } from "@/lib/query/server-cache";
import type { TokenVault } from "@/lib/session/token-vault";
import { clearUserStorage } from "@/lib/session/user-storage";

import { clearFollowUps } from "./follow-up-store";

// The role is stored with the token, so the right tabs show even with no cache and no network.
const sessionSchema = z.object({
  accessToken: z.string(),
  user: z.object({ id: z.string(), role: z.enum(ROLES) }),
});

export type Session = z.infer<typeof sessionSchema>;

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

let discardPersistedCache: (() => Promise<void>) | undefined;

async function saveSession(vault: TokenVault, session: Session): Promise<void> {
  useSessionStore.setState({ session });
  // If the vault fails, the session lasts until the app closes.
  await vault.write(JSON.stringify(session)).catch(() => {});
}

/** Removes the token and everything that belongs to its user from memory and storage. */
export async function endSession(vault: TokenVault): Promise<void> {
  const cacheRemoval = discardPersistedCache?.();
  discardPersistedCache = undefined;
  useSessionStore.setState({ session: null });
  serverCache.clear();
  clearFollowUps();
  await Promise.allSettled([
    cacheRemoval,
    vault.clear(),
    clearUserStorage(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}

export async function beginSession(
  vault: TokenVault,
  { access_token, profile }: SignInResult,
): Promise<void> {
  // Data is left over if the vault failed to read while the previous user was signed in.
  await clearUserStorage().catch(() => {});
  discardPersistedCache = await persistCache(profile.id);
  serverCache.setQueryData(PROFILE_KEY, profile);
  await saveSession(vault, {
    accessToken: access_token,
    user: { id: profile.id, role: profile.role },
  });
}

/** Rejects if the vault is unreadable, which leaves the user signed out. */
export async function restoreSession(vault: TokenVault): Promise<void> {
  const serializedSession = await vault.read();
  if (!serializedSession) return;
  const session = sessionSchema.parse(JSON.parse(serializedSession));
  discardPersistedCache = await persistCache(session.user.id);
  useSessionStore.setState({ session });
}

/** Adopts a role that an admin changed, and drops the data loaded under the old one. */
export async function adoptRole(vault: TokenVault, role: Role): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session || session.user.role === role) return;
  await saveSession(vault, { ...session, user: { ...session.user, role } });
  await serverCache.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== "profile" });
}
