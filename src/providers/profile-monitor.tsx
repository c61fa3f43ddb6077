import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useAdapters } from "@/hooks/use-adapters";
import { useCurrentUser } from "@/hooks/use-current-user";
import { getInstallToken } from "@/lib/push/install-token";
import { PROFILE_KEY } from "@/lib/query/cache-keys";
import { setProfileLanguage } from "@/store/language-store";
import { adoptRole } from "@/store/session-store";

/** Applies the signed-in user's profile to the role, language, crash reports and push registration. */
export function ProfileMonitor(): null {
  const { api, tokenVault, crashReporter, pushService } = useAdapters();
  const user = useCurrentUser();
  const { data: profile } = useQuery({ queryKey: PROFILE_KEY, queryFn: () => api.profile.get({}) });
  const { role, language, notify } = profile ?? {};

  useEffect(() => {
    if (role) void adoptRole(tokenVault, role);
  }, [tokenVault, role]);

  useEffect(() => {
    setProfileLanguage(language);
    return () => setProfileLanguage(undefined);
  }, [language]);

  useEffect(() => {
    crashReporter.setUser(user);
    return () => crashReporter.setUser(null);
  }, [crashReporter, user]);

  useEffect(() => {
    if (!notify) return;
    let isCurrent = true;
    getInstallToken()
      .then((token) => (isCurrent ? pushService.register(token) : undefined))
      .catch(crashReporter.reportError);
    return () => {
      isCurrent = false;
      void pushService.unregister();
    };
  }, [pushService, crashReporter, notify]);

  return null;
}
