import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { usePalette } from "@/hooks/use-palette";
import type { ForegroundColor } from "@/theme/palette";
import { textStyles, type TextVariant } from "@/theme/text-styles";

type TypographyProps = TextProps & {
  variant?: TextVariant;
  color?: ForegroundColor;
  isCentered?: boolean;
};

export function Typography({
  variant = "body",
  color = "text",
  isCentered,
  style,
  ...textProps
}: TypographyProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        styles.text,
        textStyles[variant],
        { color: palette[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: "100%" },
  centered: { textAlign: "center" },
});
