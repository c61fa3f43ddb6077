import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { MessagePanel } from "@/components/ui/message-panel";
import { useAdapters } from "@/hooks/use-adapters";
import { centeredColumn, space } from "@/theme/metrics";

import { Backdrop } from "./backdrop";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { crashReporter } = useAdapters();

  // A layout effect runs before the crashed tree's cleanup removes the user from the reporter.
  useLayoutEffect(() => {
    crashReporter.reportError(error);
    hideSplashScreen();
  }, [crashReporter, error]);

  return (
    <Backdrop>
      <View style={styles.content}>
        <MessagePanel icon="warning-outline" title={t("crash.title")} hint={t("crash.hint")}>
          <Button label={t("common.retry")} onPress={retry} />
        </MessagePanel>
      </View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  content: { ...centeredColumn, flex: 1, justifyContent: "center", padding: space.lg },
});
