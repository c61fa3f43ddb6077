import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { size, space } from "@/theme/metrics";

export function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** Returns the distance from the screen's bottom edge that clears the home indicator. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom + space.xs, space.lg);
}

/** Returns the bottom padding that keeps content clear of the home indicator and the tab bar. */
export function useBottomClearance(): number {
  return useBottomMargin() + (useIsTabScreen() ? size.tabBar + space.lg : 0);
}
