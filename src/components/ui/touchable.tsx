import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { useIsOffline } from "@/store/connection-store";
import { size } from "@/theme/metrics";

export type TouchableProps = Omit<PressableProps, "style" | "children"> & {
  /** Marks a control that writes to the server, which disables it while offline. */
  isWrite?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control. */
export function Touchable({
  isWrite,
  disabled,
  style,
  role = "button",
  ...pressableProps
}: TouchableProps): ReactNode {
  const isOffline = useIsOffline();
  const isDisabled = Boolean(disabled || (isWrite && isOffline));
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      aria-disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: "center" },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
