import type { Profile } from "@remada/core/api/profile";
import { formatPhone } from "@remada/core/input/phone";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { dialPhone } from "@/components/feedback/dial-phone";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Panel } from "@/components/ui/panel";
import { Column, Row } from "@/components/ui/stack";
import { Typography } from "@/components/ui/typography";
import { useCurrentUser } from "@/hooks/use-current-user";

import { ResetPasswordSheet } from "./reset-password-sheet";

function AdminUserActions({ user }: { user: Profile }): ReactNode {
  const { t } = useTranslation();
  const [isResetting, setIsResetting] = useState(false);
  const isOtherUser = useCurrentUser().id !== user.id;
  const isStudent = user.role === "student";
  const openScreen = (name: string): void => router.navigate(`/users/${user.id}/${name}`);
  return (
    <>
      {isStudent && user.active && (
        <Button isWrite label={t("credits.grant")} onPress={() => openScreen("grant")} />
      )}
      <Row gap="sm" wraps>
        <Chip
          isWrite
          icon="create-outline"
          label={t(user.active ? "users.editOrDeactivate" : "users.editOrReactivate")}
          onPress={() => openScreen("edit")}
        />
        {isOtherUser && user.active && (
          <Chip
            isWrite
            icon="key-outline"
            label={t("users.resetPassword")}
            onPress={() => setIsResetting(true)}
          />
        )}
        {isStudent && (
          <Chip
            icon="ticket-outline"
            label={t("credits.title")}
            onPress={() => openScreen("credits")}
          />
        )}
        <Chip
          icon="time-outline"
          label={t("users.history")}
          onPress={() => openScreen("history")}
        />
      </Row>
      {isResetting && <ResetPasswordSheet user={user} onClose={() => setIsResetting(false)} />}
    </>
  );
}

export function UserOverview({ user }: { user: Profile }): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === "admin";
  const { phone, credits } = user;
  return (
    <>
      <Panel>
        <Row>
          <Avatar isLarge name={user.name} photoUrl={user.photo_url} />
          <Column fills>
            {credits !== undefined && (
              <Typography variant="heading">{t("counts.credits", { count: credits })}</Typography>
            )}
            <Typography selectable variant="detail" color="muted">
              {user.email}
            </Typography>
            {phone ? (
              <Row>
                <Chip
                  icon="call-outline"
                  label={formatPhone(phone)}
                  onPress={() => dialPhone(phone)}
                />
              </Row>
            ) : null}
          </Column>
        </Row>
        {isAdmin && user.password_status === "none" && (
          <Typography variant="detail" color="caution">
            {t("users.noPassword")}
          </Typography>
        )}
      </Panel>
      {isAdmin && <AdminUserActions user={user} />}
    </>
  );
}
