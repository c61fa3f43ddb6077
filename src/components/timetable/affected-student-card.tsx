import type { AffectedStudent } from "@remada/core/api/confirmation";
import { formatPhone } from "@remada/core/input/phone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { dialPhone } from "@/components/feedback/dial-phone";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/stack";
import { useAdapters } from "@/hooks/use-adapters";
import { useFormatter } from "@/hooks/use-formatter";
import { joinDetails } from "@/i18n/formatters";
import { composeStudentMessage } from "@/i18n/notice-text";

export function AffectedStudentCard({ student }: { student: AffectedStudent }): ReactNode {
  const { t } = useTranslation();
  const { formatLessonStart } = useFormatter();
  const { shareSheet } = useAdapters();
  const { name, phone, moved_to } = student;
  const change = moved_to
    ? t("affected.movedTo", { time: moved_to.start_time })
    : t("booking.status.cancelled");
  return (
    <Card
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(formatLessonStart(student), change)}
      footer={
        <Row gap="sm" wraps>
          {phone ? (
            <Chip icon="call-outline" label={formatPhone(phone)} onPress={() => dialPhone(phone)} />
          ) : null}
          <Chip
            icon="share-outline"
            label={t("affected.message")}
            aria-label={t("affected.messageFor", { name })}
            onPress={() => shareSheet.shareText(composeStudentMessage(student))}
          />
        </Row>
      }
    />
  );
}
