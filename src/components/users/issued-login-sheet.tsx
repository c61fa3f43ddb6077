import type { Profile } from "@remada/core/api/profile";
import { setStringAsync as copyText } from "expo-clipboard";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { FieldFrame } from "@/components/ui/field";
import { Panel } from "@/components/ui/panel";
import { Sheet } from "@/components/ui/sheet";
import { Typography } from "@/components/ui/typography";
import { useAdapters } from "@/hooks/use-adapters";
import { setIssuedLogin } from "@/store/follow-up-store";

export function IssuedLoginSheet({
  user,
  password,
}: {
  user: Profile;
  password: string;
}): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = useAdapters();
  const [isCopied, setIsCopied] = useState(false);
  const message = t("users.loginMessage", { name: user.name, email: user.email, password });

  function openGrantForm(): void {
    setIssuedLogin(null);
    router.navigate(`/users/${user.id}/grant`);
  }

  return (
    <Sheet
      isPersistent
      title={t("users.loginFor", { name: user.name })}
      closeLabel={t("common.done")}
      onClose={() => setIssuedLogin(null)}
    >
      <Panel>
        <FieldFrame label={t("users.loginEmail")}>
          <Typography selectable>{user.email}</Typography>
        </FieldFrame>
        <FieldFrame label={t("users.temporaryPassword")} hint={t("users.shownOnce")}>
          <Typography selectable variant="heading">
            {password}
          </Typography>
        </FieldFrame>
      </Panel>
      <Button
        icon="share-outline"
        label={t("common.share")}
        onPress={() => shareSheet.shareText(message)}
      />
      <Button
        variant="secondary"
        icon={isCopied ? "checkmark" : "copy-outline"}
        label={t(isCopied ? "common.copied" : "common.copy")}
        onPress={() => copyText(message).then(setIsCopied)}
      />
      {user.role === "student" && (
        <Button
          isWrite
          variant="secondary"
          icon="ticket-outline"
          label={t("credits.grant")}
          onPress={openGrantForm}
        />
      )}
    </Sheet>
  );
}
