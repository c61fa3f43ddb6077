import { BlurView } from "expo-blur";
import type { ReactNode } from "react";
import { Platform, StyleSheet, useColorScheme, View, type ViewProps } from "react-native";

import { usePalette } from "@/hooks/use-palette";
import { radius, space } from "@/theme/metrics";

type PanelProps = ViewProps & { isHighlighted?: boolean };

/** The frosted surface. Android gets only the tint: its blur needs a target view and is slow in lists. */
export function Panel({ isHighlighted, style, children, ...viewProps }: PanelProps): ReactNode {
  const palette = usePalette();
  const tint = useColorScheme() === "dark" ? "dark" : "light";
  const border = isHighlighted
    ? { borderColor: palette.accent, borderWidth: 2 }
    : { borderColor: palette.hairline };
  return (
    <View style={[styles.panel, border, style]} {...viewProps}>
      {Platform.OS !== "android" && (
        <BlurView tint={tint} intensity={40} style={StyleSheet.absoluteFill} />
      )}
      <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.panel }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: radius.panel,
    borderWidth: 1,
    padding: space.lg,
    gap: space.md,
    overflow: "hidden",
  },
});
