import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/use-palette";
import { radius } from "@/theme/metrics";

import { Panel } from "./panel";
import { Column, Row } from "./stack";

export function Skeleton({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const fill = { backgroundColor: palette.hairline };
  return (
    <Column accessible role="progressbar" aria-label={t("common.loading")} gap="md">
      {Array.from({ length: rowCount }, (_, index) => (
        <Panel key={index} aria-hidden>
          <Row>
            <View style={[styles.circle, fill]}>
              {index === 0 && <ActivityIndicator color={palette.muted} />}
            </View>
            <Column fills gap="sm">
              <View style={[styles.line, fill]} />
              <View style={[styles.line, styles.shortLine, fill]} />
            </Column>
          </Row>
        </Panel>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  circle: { width: 40, height: 40, borderRadius: radius.capsule, justifyContent: "center" },
  line: { width: "70%", height: 12, borderRadius: radius.capsule },
  shortLine: { width: "40%" },
});
