import type { ReactNode } from "react";

import { Backdrop } from "@/components/layout/backdrop";
import { OfflineBanner } from "@/components/layout/offline-banner";
import { RootStack } from "@/components/navigation/root-stack";
import { ToastHost } from "@/components/ui/toast";
import { IssuedLoginSheet } from "@/components/users/issued-login-sheet";
import { useStartup } from "@/hooks/use-startup";
import { RootProvider } from "@/providers/root-provider";
import { useIsOffline } from "@/store/connection-store";
import { useFollowUpStore } from "@/store/follow-up-store";

export { CrashScreen as ErrorBoundary } from "@/components/layout/crash-screen";

export default function RootLayout(): ReactNode {
  const isReady = useStartup();
  const isOffline = useIsOffline();
  const issuedLogin = useFollowUpStore((state) => state.issuedLogin);
  if (!isReady) return null;
  return (
    <RootProvider>
      <Backdrop>
        {isOffline && <OfflineBanner />}
        <RootStack />
      </Backdrop>
      {issuedLogin && <IssuedLoginSheet {...issuedLogin} />}
      <ToastHost />
    </RootProvider>
  );
}
