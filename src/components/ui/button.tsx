import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { usePalette } from "@/hooks/use-palette";
import { radius, size, space } from "@/theme/metrics";

import { ControlSurface } from "./control-surface";
import { Icon, type IconName } from "./icon";
import { Touchable, type TouchableProps } from "./touchable";
import { Typography } from "./typography";

const LABEL_COLORS = { primary: "ink", secondary: "text", danger: "bad" } as const;

type ButtonProps = TouchableProps & {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isBusy?: boolean;
};

export function Button({
  label,
  variant = "primary",
  icon,
  isBusy,
  disabled,
  ...touchableProps
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const color = LABEL_COLORS[variant];
  return (
    <ControlSurface
      isAccent={variant === "primary"}
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={styles.button}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Typography variant="strong" color={color} isCentered>
        {label}
      </Typography>
    </ControlSurface>
  );
}

export function TextButton({
  label,
  ...touchableProps
}: TouchableProps & { label: string }): ReactNode {
  return (
    <Touchable {...touchableProps}>
      <Typography variant="label" color="link" isCentered>
        {label}
      </Typography>
    </Touchable>
  );
}

type IconButtonProps = TouchableProps & { label: string; icon: IconName; isAccent?: boolean };

export function IconButton({
  label,
  icon,
  isAccent,
  children,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <ControlSurface isAccent={isAccent} aria-label={label} {...touchableProps}>
      <Icon name={icon} size={22} color={isAccent ? "ink" : "text"} />
      {children}
    </ControlSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    borderRadius: radius.panel,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
