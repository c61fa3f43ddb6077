import { addEventListener as addNetworkListener } from "@react-native-community/netinfo";
import { useEffect } from "react";

import { useAdapters } from "@/hooks/use-adapters";
import { serverCache } from "@/lib/query/server-cache";
import type { SchoolApi } from "@/services/school-api";
import { setOffline, useConnectionStore, useIsOffline } from "@/store/connection-store";

const PROBE_INTERVAL_MS = 3_000;

// The transport records the outcome in the connection store.
function probeServer(api: SchoolApi): void {
  api.health.check({}).catch(() => {});
}

/** netinfo can start the offline state. Only a response from the server ends it. */
export function ConnectionMonitor(): null {
  const { api } = useAdapters();
  const isOffline = useIsOffline();

  useEffect(
    () =>
      addNetworkListener(({ isConnected }) => {
        if (isConnected === false) setOffline(true);
        else if (useConnectionStore.getState().isOffline) probeServer(api);
      }),
    [api],
  );

  useEffect(() => {
    if (!isOffline) return;
    const interval = setInterval(() => probeServer(api), PROBE_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      void serverCache.invalidateQueries(undefined, { cancelRefetch: false });
    };
  }, [api, isOffline]);

  return null;
}
