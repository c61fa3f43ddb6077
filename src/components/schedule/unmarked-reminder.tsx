import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { useUnmarkedSlots } from "@/hooks/queries/use-schedule";

export function UnmarkedReminder(): ReactNode {
  const { t } = useTranslation();
  const count = useUnmarkedSlots().data?.length;
  if (!count) return null;
  return (
    <Card
      hasChevron
      leading={<Icon name="checkmark-done-outline" color="link" />}
      title={t("attendance.unmarkedLessons", { count })}
      onPress={() => router.navigate("/unmarked")}
    />
  );
}
