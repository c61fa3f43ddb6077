import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { usePalette } from "@/hooks/use-palette";

/** Fills its parent, which must clip overflow, with the accent gradient. */
export function AccentFill(): ReactNode {
  return (
    <LinearGradient
      colors={usePalette().accentGradient}
      start={[0, 0.5]}
      end={[1, 0.5]}
      style={StyleSheet.absoluteFill}
    />
  );
}
