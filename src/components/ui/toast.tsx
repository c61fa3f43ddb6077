import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { centeredColumn, space } from "@/theme/metrics";
import type { Tone } from "@/theme/palette";

import { Callout } from "./callout";

const toastConfig: ToastConfig = {
  success: ({ text1, isVisible, props }) => (
    <View style={styles.toast}>
      {isVisible && text1 ? <Callout tone={props.tone as Tone} message={text1} /> : null}
    </View>
  ),
};

export function showToast(message: string, tone: Tone = "good"): void {
  Toast.show({ text1: message, props: { tone } });
}

/** Toasts ignore touches, so they never block the control beneath them. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <Toast
        config={toastConfig}
        topOffset={insets.top + space.xs}
        swipeable={false}
        visibilityTime={3_000}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
  toast: { ...centeredColumn, paddingHorizontal: space.lg, pointerEvents: "none" },
});
