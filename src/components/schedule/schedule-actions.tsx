import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CreditsChip } from "@/components/credits/credits-chip";
import { NoticeBell } from "@/components/notices/notice-bell";
import { Chip } from "@/components/ui/chip";
import { useCurrentUser } from "@/hooks/use-current-user";

export function ScheduleActions(): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  return (
    <>
      {role === "student" && <CreditsChip />}
      {role === "admin" && (
        <Chip
          icon="options-outline"
          label={t("timetable.shortTitle")}
          onPress={() => router.navigate("/timetable")}
        />
      )}
      <NoticeBell />
    </>
  );
}
