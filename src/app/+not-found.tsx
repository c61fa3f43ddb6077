import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/layout/page";
import { Button } from "@/components/ui/button";
import { MessagePanel } from "@/components/ui/message-panel";
import { useIsSignedIn } from "@/hooks/use-current-user";

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const startRoute = useIsSignedIn() ? "/" : "/sign-in";
  return (
    <Page isRefreshable={false}>
      <MessagePanel icon="compass-outline" title={t("notFound.title")} hint={t("notFound.hint")}>
        <Button label={t("notFound.action")} onPress={() => router.replace(startRoute)} />
      </MessagePanel>
    </Page>
  );
}
