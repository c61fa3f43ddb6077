import type { Slot } from "@remada/core/api/slots";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Typography } from "@/components/ui/typography";

export function StartTime({
  lesson,
}: {
  lesson: Pick<Slot, "start_time" | "duration_min">;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.column}>
      <Typography variant="heading" maxFontSizeMultiplier={1.4}>
        {lesson.start_time}
      </Typography>
      <Typography variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
        {t("common.minutes", { minutes: lesson.duration_min })}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({ column: { minWidth: 56 } });
