import { loadAsync as loadFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState } from "react";

import { restoreState } from "@/store/restore-state";
import { fontAssets } from "@/theme/text-styles";

import { useAdapters } from "./use-adapters";

// Bounds the splash if a storage read never settles.
const STARTUP_TIMEOUT_MS = 5_000;

/** Returns true once fonts and stored state have loaded or failed. It never waits for the API. */
export function useStartup(): boolean {
  const { tokenVault } = useAdapters();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(finishStartup, STARTUP_TIMEOUT_MS);
    function finishStartup(): void {
      clearTimeout(timeout);
      setIsReady(true);
      hideSplashScreen();
    }
    void Promise.allSettled([loadFonts(fontAssets), restoreState(tokenVault)]).then(finishStartup);
    return () => clearTimeout(timeout);
  }, [tokenVault]);

  return isReady;
}
