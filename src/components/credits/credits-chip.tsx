import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/chip";
import { useProfile } from "@/hooks/queries/use-profile";

export function CreditsChip(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile().data;
  if (profile?.credits === undefined) return null;
  return (
    <Chip
      icon="ticket-outline"
      label={t("counts.credits", { count: profile.credits })}
      onPress={() => router.navigate(`/users/${profile.id}/credits`)}
    />
  );
}
