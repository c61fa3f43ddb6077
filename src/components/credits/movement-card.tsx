import type { CreditMovement } from "@remada/core/api/packages";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { Typography } from "@/components/ui/typography";
import { useFormatter } from "@/hooks/use-formatter";
import { joinDetails } from "@/i18n/formatters";

export function MovementCard({ movement }: { movement: CreditMovement }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant, formatLessonStart } = useFormatter();
  const {
    kind,
    delta,
    actor_name,
    created_at,
    lesson_date: date,
    lesson_start_time: start_time,
  } = movement;
  const detail = date && start_time ? formatLessonStart({ date, start_time }) : movement.note;
  return (
    <Card
      title={joinDetails(t(`credits.movements.${kind}`), detail)}
      subtitle={joinDetails(formatInstant(created_at), actor_name)}
      trailing={
        <Typography variant="heading" color={delta > 0 ? "good" : "text"}>
          {delta > 0 ? `+${delta}` : String(delta).replace("-", "−")}
        </Typography>
      }
    />
  );
}
