import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SlotCard } from "@/components/slot/slot-card";
import { Callout } from "@/components/ui/callout";
import { Chip } from "@/components/ui/chip";
import { MessagePanel } from "@/components/ui/message-panel";
import { Row } from "@/components/ui/stack";
import type { DaySchedule } from "@/hooks/queries/use-schedule";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useToday } from "@/hooks/use-now";

export function DaySlots({ date, slots, closedDay }: DaySchedule & { date: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isEditable = useCurrentUser().role === "admin" && date >= today && !closedDay;
  return (
    <>
      {closedDay && (
        <Callout
          tone="caution"
          icon="flag"
          message={t("schedule.closedBanner", { reason: closedDay.reason })}
        />
      )}
      {slots.length === 0 && (
        <MessagePanel
          icon="sunny-outline"
          title={t("schedule.empty")}
          hint={t("schedule.emptyHint")}
        />
      )}
      {slots.map((slot) => (
        <SlotCard key={slot.id} slot={slot} />
      ))}
      {isEditable && (
        <Row gap="sm" wraps>
          <Chip
            isWrite
            icon="add"
            label={t("slot.addOneOff")}
            onPress={() => router.navigate(`/slots/new?date=${date}`)}
          />
          <Chip
            isWrite
            icon="flag-outline"
            label={t("closedDays.closeThisDay")}
            onPress={() => router.navigate(`/close-days?date=${date}`)}
          />
        </Row>
      )}
    </>
  );
}
