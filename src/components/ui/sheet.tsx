import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePalette } from "@/hooks/use-palette";
import { centeredColumn, FADE_DURATION_MS, radius, space } from "@/theme/metrics";

import { TextButton } from "./button";
import { Typography } from "./typography";

// iOS cannot present a Modal until the one unmounted in the same render has been dismissed.
const PRESENTATION_DELAY_MS = 50;

type SheetProps = {
  title: string;
  closeLabel?: string;
  /** Ignores taps on the scrim, for content that cannot be shown again. */
  isPersistent?: boolean;
  /** Prevents closing while a write is in flight, so that its result is shown. */
  isBusy?: boolean;
  onClose: () => void;
  children: ReactNode;
};

/** A bottom sheet that is open while mounted. Android's Back button closes it. */
export function Sheet({
  title,
  closeLabel,
  isPersistent,
  isBusy,
  onClose,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  const [isPresented, setIsPresented] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsPresented(true), PRESENTATION_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  function requestClose(): void {
    if (!isBusy) onClose();
  }

  return (
    <Modal
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestClose}
    >
      <Animated.View
        entering={FadeIn.duration(FADE_DURATION_MS)}
        style={[styles.fill, { backgroundColor: palette.scrim }]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            disabled={isPersistent}
            onPress={requestClose}
            style={[styles.fill, { minHeight: insets.top + space.xl }]}
          />
          <View
            onAccessibilityEscape={requestClose}
            style={[styles.sheet, { backgroundColor: palette.surface }]}
          >
            <View style={[styles.handle, { backgroundColor: palette.hairline }]} />
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.md }]}
            >
              <Typography role="heading" variant="heading">
                {title}
              </Typography>
              {children}
              <TextButton
                label={closeLabel ?? t("common.back")}
                disabled={isBusy}
                onPress={onClose}
              />
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    ...centeredColumn,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.capsule,
  },
  content: { gap: space.md, padding: space.xl, paddingTop: space.lg },
});
