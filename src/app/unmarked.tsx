import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListPage } from "@/components/layout/list-page";
import { SlotCard } from "@/components/slot/slot-card";
import { MessagePanel } from "@/components/ui/message-panel";
import { UNMARKED_LOOKBACK_DAYS, useUnmarkedSlots } from "@/hooks/queries/use-schedule";
import { useFormatter } from "@/hooks/use-formatter";

export default function UnmarkedLessonsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  return (
    <ListPage
      title={t("attendance.title")}
      subtitle={t("attendance.lookback", { days: UNMARKED_LOOKBACK_DAYS })}
      query={useUnmarkedSlots()}
      renderItem={(slot) => <SlotCard slot={slot} subtitle={formatDay(slot.date)} />}
      emptyState={<MessagePanel icon="checkmark-done-outline" title={t("attendance.allMarked")} />}
    />
  );
}
