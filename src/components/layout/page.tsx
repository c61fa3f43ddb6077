import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { useBottomClearance } from "@/components/navigation/tab-insets";
import { centeredColumn, space } from "@/theme/metrics";

import { PageHeading, type PageHeadingProps } from "./page-heading";
import { useRefreshControl } from "./use-refresh-control";

// Leaves room for a field's error between the field and the keyboard.
export const KEYBOARD_CLEARANCE = 64;

type PageProps = PageHeadingProps & {
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  isRefreshable?: boolean;
  children: ReactNode;
};

export function Page({
  footer,
  isRefreshable = true,
  children,
  ...headingProps
}: PageProps): ReactNode {
  const bottomClearance = useBottomClearance();
  const refreshControl = useRefreshControl();
  return (
    <View style={styles.page}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={isRefreshable ? refreshControl : undefined}
      >
        <View style={[styles.column, { paddingBottom: footer ? space.md : bottomClearance }]}>
          <PageHeading {...headingProps} />
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <View style={[styles.column, styles.footer, { paddingBottom: bottomClearance }]}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: { ...centeredColumn, gap: space.md, paddingHorizontal: space.lg },
  footer: { gap: space.sm, paddingTop: space.sm },
});
