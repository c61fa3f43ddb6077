import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { space } from "@/theme/metrics";

type StackProps = ViewProps & { gap?: keyof typeof space };

export function Row({
  gap = "md",
  wraps,
  style,
  ...viewProps
}: StackProps & { wraps?: boolean }): ReactNode {
  return (
    <View
      style={[styles.row, { gap: space[gap] }, wraps && styles.wrapping, style]}
      {...viewProps}
    />
  );
}

/** With `fills`, takes a Row's free width. A wrapping Row breaks the line before it gets too narrow. */
export function Column({
  gap = "xs",
  fills,
  style,
  ...viewProps
}: StackProps & { fills?: boolean }): ReactNode {
  return <View style={[{ gap: space[gap] }, fills && styles.filling, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  wrapping: { flexWrap: "wrap" },
  filling: { flexGrow: 1, flexShrink: 1, flexBasis: 112 },
});
