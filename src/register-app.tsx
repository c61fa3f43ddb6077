import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

import { AdaptersContext } from "@/hooks/use-adapters";
import type { Adapters } from "@/services/adapters";

export function registerApp(adapters: Adapters): void {
  function RemadaApp(): ReactNode {
    return (
      <AdaptersContext value={adapters}>
        <ExpoRoot context={require.context("./app")} />
      </AdaptersContext>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(RemadaApp);
}
