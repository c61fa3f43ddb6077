import type { Profile } from "@remada/core/api/profile";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { StatusPill } from "@/components/ui/status-pill";
import { joinDetails } from "@/i18n/formatters";

export function UserStatusPill({ user }: { user: Profile }): ReactNode {
  const { t } = useTranslation();
  if (!user.active) return <StatusPill tone="muted" label={t("users.inactive")} />;
  if (!user.last_sign_in_at) return <StatusPill tone="caution" label={t("users.neverSignedIn")} />;
  return user.credits === 0 ? <StatusPill tone="bad" label={t("users.noCredits")} /> : null;
}

export function UserCard({ user, onPress }: { user: Profile; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { level, credits } = user;
  const subtitle =
    credits === undefined
      ? t(`roles.${user.role}`)
      : joinDetails(level && t(`levels.${level}`), t("counts.credits", { count: credits }));
  return (
    <Card
      hasChevron
      leading={<Avatar name={user.name} photoUrl={user.photo_url} />}
      title={user.name}
      subtitle={subtitle}
      trailing={<UserStatusPill user={user} />}
      onPress={onPress}
    />
  );
}
