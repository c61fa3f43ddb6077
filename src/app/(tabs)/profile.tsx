import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/layout/page";
import { QueryView } from "@/components/layout/query-view";
import { ContactPanel } from "@/components/profile/contact-panel";
import { IdentityPanel } from "@/components/profile/identity-panel";
import { LanguagePanel } from "@/components/profile/language-panel";
import { NotificationsToggle } from "@/components/profile/notifications-toggle";
import { Button } from "@/components/ui/button";
import { useEndSession } from "@/hooks/mutations/use-session-actions";
import { useProfile } from "@/hooks/queries/use-profile";
import { useCurrentUser } from "@/hooks/use-current-user";

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const signOut = useEndSession();
  return (
    <Page title={t("tabs.profile")} subtitle={t(`roles.${role}`)}>
      <QueryView query={useProfile()}>
        {(profile) => (
          <>
            <IdentityPanel profile={profile} />
            <ContactPanel profile={profile} />
            <NotificationsToggle isOn={profile.notify} />
          </>
        )}
      </QueryView>
      <LanguagePanel />
      <Button
        isWrite
        variant="secondary"
        icon="key-outline"
        label={t("auth.changePassword")}
        onPress={() => router.navigate("/password")}
      />
      <Button variant="danger" icon="log-out-outline" label={t("auth.signOut")} onPress={signOut} />
    </Page>
  );
}
