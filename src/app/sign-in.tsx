import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { BrandMark } from "@/components/auth/brand-mark";
import { SignInForm } from "@/components/auth/sign-in-form";
import { KEYBOARD_CLEARANCE } from "@/components/layout/page";
import { centeredColumn, space } from "@/theme/metrics";

export default function SignInScreen(): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <BrandMark />
      <SignInForm />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...centeredColumn,
    maxWidth: 440,
    flexGrow: 1,
    justifyContent: "center",
    gap: space.xl,
    padding: space.lg,
    paddingBottom: 96,
  },
});
