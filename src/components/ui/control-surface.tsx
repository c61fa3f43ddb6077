import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { usePalette } from "@/hooks/use-palette";
import { size, space } from "@/theme/metrics";

import { AccentFill } from "./accent-fill";
import { Touchable, type TouchableProps } from "./touchable";

/** A touchable capsule with the accent gradient, or with the panel tint and a hairline. */
export function ControlSurface({
  isAccent,
  style,
  children,
  ...touchableProps
}: TouchableProps & { isAccent?: boolean }): ReactNode {
  const palette = usePalette();
  const surface = {
    backgroundColor: palette.panel,
    boxShadow: `inset 0 0 0 1px ${palette.hairline}`,
  };
  return (
    <Touchable
      style={[styles.control, isAccent ? { backgroundColor: palette.accent } : surface, style]}
      {...touchableProps}
    >
      {isAccent && <AccentFill />}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    maxWidth: "100%",
    borderRadius: size.target / 2,
    overflow: "hidden",
  },
});
