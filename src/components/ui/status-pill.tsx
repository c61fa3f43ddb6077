import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/use-palette";
import { radius, space } from "@/theme/metrics";
import type { ForegroundColor, Tone } from "@/theme/palette";

import { Typography } from "./typography";

export function Dot({ color }: { color: ForegroundColor }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: usePalette()[color] }]} />;
}

export function StatusPill({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const palette = usePalette();
  const borderColor = `${palette[tone]}${BORDER_ALPHA_HEX}`;
  return (
    <View style={[styles.pill, { backgroundColor: palette.fills[tone], borderColor }]}>
      <Dot color={tone} />
      <Typography variant="badge" color={tone}>
        {label}
      </Typography>
    </View>
  );
}

const BORDER_ALPHA_HEX = "66";

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.capsule,
    borderWidth: 1,
  },
  dot: { width: 7, height: 7, borderRadius: radius.capsule },
});
