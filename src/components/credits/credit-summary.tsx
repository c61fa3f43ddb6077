import { countCredits, selectPackageToDraw } from "@remada/core/rules/credit-rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Column } from "@/components/ui/stack";
import { Typography } from "@/components/ui/typography";
import { usePackages } from "@/hooks/queries/use-credits";
import { useProfile } from "@/hooks/queries/use-profile";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useFormatter } from "@/hooks/use-formatter";
import { useNow } from "@/hooks/use-now";

/** The signed-in student's balance and next expiry. */
export function CreditSummary(): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const now = useNow();
  const credits = useProfile().data?.credits;
  const packages = usePackages(useCurrentUser().id).data ?? [];
  if (credits === undefined) return null;

  const nextExpiry = selectPackageToDraw(packages, now)?.expires_on;
  const expiringPackages = packages.filter(({ expires_on }) => expires_on === nextExpiry);
  return (
    <Column fills>
      <Typography variant="heading">{t("counts.credits", { count: credits })}</Typography>
      {nextExpiry ? (
        <Typography variant="caption" color="muted">
          {t("credits.expiring", {
            count: countCredits(expiringPackages, now),
            date: formatShortDate(nextExpiry),
          })}
        </Typography>
      ) : null}
    </Column>
  );
}
