import type { ReactNode } from "react";
import { PixelRatio, StyleSheet, View, type ViewProps } from "react-native";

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
      style={[
        styles.row,
        { columnGap: space[gap], rowGap: space[gap] },
        wraps && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  );
}

type ColumnProps = StackProps & {
  /** Takes a Row's free width. */
  fills?: boolean;
  /** A wrapping Row breaks its line before this column gets narrower. It grows with the text size. */
  preferredWidth?: number;
};

export function Column({
  gap = "xs",
  fills,
  preferredWidth = 112,
  style,
  ...viewProps
}: ColumnProps): ReactNode {
  const filling = fills && {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: preferredWidth * PixelRatio.getFontScale(),
  };
  return <View style={[{ gap: space[gap] }, filling, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  wrapping: { flexWrap: "wrap" },
});
