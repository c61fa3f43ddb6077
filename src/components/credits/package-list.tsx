import type { LessonPackage } from "@remada/core/api/packages";
import { countPackageCredits, isExpired } from "@remada/core/rules/credit-rules";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { MessagePanel } from "@/components/ui/message-panel";
import { StatusPill } from "@/components/ui/status-pill";
import { Typography } from "@/components/ui/typography";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useFormatter } from "@/hooks/use-formatter";
import { useNow } from "@/hooks/use-now";

function PackageCard({ lessonPackage }: { lessonPackage: LessonPackage }): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatter();
  const now = useNow();
  const isAdmin = useCurrentUser().role === "admin";
  const { id, student_id, lessons_total, lessons_used, expires_on, note } = lessonPackage;
  const credits = countPackageCredits(lessonPackage, now);
  const expiryKey = isExpired(expires_on, now) ? "credits.expiredOn" : "credits.validThrough";
  return (
    <Card
      title={t("credits.usage", { used: lessons_used, count: lessons_total })}
      subtitle={
        expires_on ? t(expiryKey, { date: formatFullDate(expires_on) }) : t("credits.noExpiry")
      }
      trailing={
        <StatusPill
          tone={credits > 0 ? "good" : "muted"}
          label={t("counts.credits", { count: credits })}
        />
      }
      hasChevron={isAdmin}
      onPress={isAdmin ? () => router.navigate(`/users/${student_id}/packages/${id}`) : undefined}
    >
      {note ? <Typography variant="caption">{note}</Typography> : null}
    </Card>
  );
}

/** Lists usable packages, and the used or expired ones on request. */
export function PackageList({ packages }: { packages: LessonPackage[] }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [showsAll, setShowsAll] = useState(false);
  const visiblePackages = packages
    .filter((item) => showsAll || countPackageCredits(item, now) > 0)
    .reverse();
  return (
    <>
      {visiblePackages.length === 0 && (
        <MessagePanel
          icon="ticket-outline"
          title={t("errors.no_credits")}
          hint={t("credits.emptyHint")}
        />
      )}
      {visiblePackages.map((lessonPackage) => (
        <PackageCard key={lessonPackage.id} lessonPackage={lessonPackage} />
      ))}
      {visiblePackages.length < packages.length && (
        <Button
          variant="secondary"
          label={t("credits.showEnded")}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
