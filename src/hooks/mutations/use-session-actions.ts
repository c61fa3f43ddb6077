import type { Credentials } from "@remada/core/api/auth";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useLanguage } from "@/store/language-store";
import { beginSession, endSession } from "@/store/session-store";

import { useAdapters } from "../use-adapters";

export function useBeginSession(): UseMutationResult<void, Error, Credentials> {
  const { api, tokenVault } = useAdapters();
  const language = useLanguage();
  return useMutation({
    mutationFn: async (credentials) =>
      beginSession(tokenVault, await api.auth.signIn({ body: { ...credentials, language } })),
  });
}

export function useEndSession(): () => void {
  const { api, tokenVault } = useAdapters();
  return () => {
    // Signing out works offline, so the revocation is not awaited.
    api.auth.signOut({}).catch(() => {});
    void endSession(tokenVault);
  };
}
