import type { ReactNode, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { usePalette } from "@/hooks/use-palette";
import { radius, size, space } from "@/theme/metrics";
import { textStyles } from "@/theme/text-styles";

import { Column } from "./stack";
import { Typography } from "./typography";

type FieldFrameProps = { label: string; hint?: string; error?: string; children: ReactNode };

/** Puts the label above a control, and its error or hint beneath. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactNode {
  const note = error ?? hint;
  return (
    <Column>
      <Typography variant="label">{label}</Typography>
      {children}
      {note ? (
        <Typography
          role={error ? "alert" : undefined}
          variant={error ? "badge" : "caption"}
          color={error ? "bad" : "muted"}
        >
          {note}
        </Typography>
      ) : null}
    </Column>
  );
}

export function InputBox({
  hasError,
  children,
}: {
  hasError?: boolean;
  children: ReactNode;
}): ReactNode {
  const palette = usePalette();
  const colors = {
    backgroundColor: palette.field,
    borderColor: hasError ? palette.bad : palette.outline,
  };
  return <View style={[styles.box, colors]}>{children}</View>;
}

export function Input({
  style,
  ...inputProps
}: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const palette = usePalette();
  return (
    <TextInput
      placeholderTextColor={palette.muted}
      maxFontSizeMultiplier={2}
      style={[
        styles.input,
        { color: palette.text },
        inputProps.multiline && styles.multiline,
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: size.field,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
  multiline: { height: 144, paddingVertical: space.md, textAlignVertical: "top" },
});
