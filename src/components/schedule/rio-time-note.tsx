import { toRioWallTime } from "@remada/core/rio-time";
import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconLine } from "@/components/ui/icon-line";
import { useNow } from "@/hooks/use-now";

/** Labels the screen's times as Rio time when the phone is in another zone. */
export function RioTimeNote(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { time } = toRioWallTime(now);
  if (time === format(now, "HH:mm")) return null;
  return (
    <IconLine
      icon="globe-outline"
      variant="badge"
      color="muted"
      text={t("schedule.rioTime", { time })}
    />
  );
}
