import type { Notice } from "@remada/core/api/notices";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { StatusPill } from "@/components/ui/status-pill";
import { Typography } from "@/components/ui/typography";
import { useFormatter } from "@/hooks/use-formatter";
import { describeNotice } from "@/i18n/notice-text";

import { openNotice } from "./notice-target";

export function NoticeCard({ notice }: { notice: Notice }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const { title, body } = describeNotice(notice);
  return (
    <Card
      hasChevron
      title={title}
      subtitle={formatInstant(notice.created_at)}
      trailing={!notice.read && <StatusPill tone="caution" label={t("notices.unread")} />}
      footer={<Typography variant="detail">{body}</Typography>}
      onPress={() => openNotice(notice)}
    />
  );
}
