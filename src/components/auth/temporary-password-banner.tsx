import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { useProfile } from "@/hooks/queries/use-profile";

export function TemporaryPasswordBanner(): ReactNode {
  const { t } = useTranslation();
  if (useProfile().data?.password_status !== "temporary") return null;
  return (
    <Card
      hasChevron
      leading={<Icon name="key-outline" color="link" />}
      title={t("auth.chooseOwnPassword")}
      subtitle={t("auth.usingTemporaryPassword")}
      onPress={() => router.navigate("/password")}
    />
  );
}
