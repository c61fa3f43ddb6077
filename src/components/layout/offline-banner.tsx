import { type ReactNode, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Callout } from "@/components/ui/callout";
import { useFormatter } from "@/hooks/use-formatter";
import { serverCache, subscribeToCache } from "@/lib/query/server-cache";
import { useClockStore } from "@/store/clock-store";
import { centeredColumn, space } from "@/theme/metrics";

/** Returns the device time at which the oldest data on screen was loaded, or null if there is none. */
function getOldestLoadTime(): number | null {
  const loadTimes = serverCache
    .getQueryCache()
    .findAll({ type: "active", predicate: ({ state }) => state.data !== undefined })
    .map(({ state }) => state.dataUpdatedAt);
  return loadTimes.length > 0 ? Math.min(...loadTimes) : null;
}

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const deviceTime = useClockStore(({ now, offsetMs }) => now.getTime() - offsetMs);
  const loadTime = useSyncExternalStore(subscribeToCache, getOldestLoadTime);
  const message =
    loadTime === null
      ? t("offline.banner")
      : t("offline.bannerWithAge", { age: formatAge(deviceTime - loadTime) });
  return (
    <View style={styles.banner}>
      <Callout tone="caution" icon="cloud-offline" message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { ...centeredColumn, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
