import type { Slot } from "@remada/core/api/slots";
import { hasStarted } from "@remada/core/rules/slot-rules";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { IconLine } from "@/components/ui/icon-line";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useNow } from "@/hooks/use-now";

import { OccupancyBar } from "./occupancy-bar";
import { SlotStatusPill } from "./slot-status-pill";
import { StartTime } from "./start-time";

function Flag({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return <IconLine variant="badge" color="link" icon={icon} text={text} />;
}

export function SlotCard({ slot, subtitle }: { slot: Slot; subtitle?: string }): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isLeading = slot.teacher_id === user.id;
  const isEditable = !hasStarted(slot, useNow()) && user.role === "admin";
  return (
    <Card
      isHighlighted={isLeading || slot.my_booking !== null}
      leading={<StartTime lesson={slot} />}
      title={slot.teacher_name ?? t("slot.teacherPending")}
      subtitle={subtitle}
      trailing={<SlotStatusPill slot={slot} />}
      onPress={() => router.navigate(`/slots/${slot.id}`)}
    >
      <OccupancyBar slot={slot} />
      {slot.my_booking && <Flag icon="checkmark-circle" text={t("slot.yourBooking")} />}
      {isLeading && <Flag icon="star" text={t("slot.yourLesson")} />}
      {isEditable && !slot.teacher_id && <Flag icon="alert-circle" text={t("slot.noTeacher")} />}
      {isEditable && slot.differs_from_timetable && (
        <Flag icon="create" text={t(slot.template_id ? "slot.differs" : "slot.oneOff")} />
      )}
      {user.role !== "student" && slot.unmarked_count > 0 && (
        <Flag
          icon="alert-circle"
          text={t("attendance.unmarkedStudents", { total: slot.unmarked_count })}
        />
      )}
    </Card>
  );
}
