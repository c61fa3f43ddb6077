import type { TokenVault } from "@/lib/session/token-vault";
import type { TransportBindings } from "@/services/http-transport";

import { synchronizeClock } from "./clock-store";
import { setOffline } from "./connection-store";
import { endSession, useSessionStore } from "./session-store";

export function createTransportBindings(vault: TokenVault): TransportBindings {
  return {
    getAccessToken: () => useSessionStore.getState().session?.accessToken,
    onServerResponse: (serverTime) => {
      synchronizeClock(serverTime);
      setOffline(false);
    },
    onServerUnreachable: () => setOffline(true),
    onUnauthenticated: () => void endSession(vault),
  };
}
