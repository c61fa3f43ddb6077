import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { usePalette } from "@/hooks/use-palette";
import { serverCache } from "@/lib/query/server-cache";

/** Pull to refresh. It refetches every query of the focused screen. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshScreen(): Promise<void> {
    setIsRefreshing(true);
    await serverCache.refetchQueries({ type: "active" });
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshScreen}
      tintColor={palette.link}
      colors={[palette.accent]}
    />
  );
}
