import { QueryClientProvider } from "@tanstack/react-query";
import type { PropsWithChildren, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { useIsSignedIn } from "@/hooks/use-current-user";
import { serverCache } from "@/lib/query/server-cache";

import { ClockTicker } from "./clock-ticker";
import { ConnectionMonitor } from "./connection-monitor";
import { ForegroundMonitor } from "./foreground-monitor";
import { NoticeReceiver } from "./notice-receiver";
import { ProfileMonitor } from "./profile-monitor";

export function RootProvider({ children }: PropsWithChildren): ReactNode {
  const isSignedIn = useIsSignedIn();
  return (
    <QueryClientProvider client={serverCache}>
      <GestureHandlerRootView>
        <KeyboardProvider>{children}</KeyboardProvider>
      </GestureHandlerRootView>
      <ClockTicker />
      <ForegroundMonitor />
      <ConnectionMonitor />
      {isSignedIn && <ProfileMonitor />}
      {isSignedIn && <NoticeReceiver />}
    </QueryClientProvider>
  );
}
