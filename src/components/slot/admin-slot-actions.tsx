import type { Slot } from "@remada/core/api/slots";
import { findSlotBlocker } from "@remada/core/rules/booking-rules";
import { hasStarted } from "@remada/core/rules/slot-rules";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/stack";
import { useNow } from "@/hooks/use-now";
import { describeBlocker } from "@/i18n/error-text";

import { CapacitySheet, ResetSlotSheet, SubstituteSheet } from "./override-sheets";

export function AdminSlotActions({ slot }: { slot: Slot }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [openSheet, setOpenSheet] = useState<"capacity" | "teacher" | "reset" | null>(null);
  const blocker = findSlotBlocker(slot, now);
  const isComing = !hasStarted(slot, now);
  const isCancellable = !slot.cancelled && (isComing || slot.unmarked_count > 0);
  const sheetProps = { slot, onClose: () => setOpenSheet(null) };

  return (
    <>
      {isComing && blocker && <Callout tone="muted" message={describeBlocker(t, blocker)} />}
      {isComing && (
        <Button
          isWrite
          label={t("booking.bookForStudent")}
          disabled={blocker !== null}
          onPress={() => router.navigate(`/slots/${slot.id}/book`)}
        />
      )}
      <Row gap="sm" wraps>
        {isComing && (
          <Chip
            isWrite
            icon="people-outline"
            label={t("slot.editCapacity")}
            onPress={() => setOpenSheet("capacity")}
          />
        )}
        {isComing && (
          <Chip
            isWrite
            icon="swap-horizontal"
            label={t("slot.substitute")}
            onPress={() => setOpenSheet("teacher")}
          />
        )}
        {isComing && slot.template_id !== null && slot.differs_from_timetable && (
          <Chip
            isWrite
            icon="refresh"
            label={t("slot.reset")}
            onPress={() => setOpenSheet("reset")}
          />
        )}
        {isCancellable && (
          <Chip
            isWrite
            icon="close"
            label={t("slot.cancel")}
            onPress={() => router.navigate(`/slots/${slot.id}/cancel`)}
          />
        )}
      </Row>
      {openSheet === "capacity" && <CapacitySheet {...sheetProps} />}
      {openSheet === "teacher" && <SubstituteSheet {...sheetProps} />}
      {openSheet === "reset" && <ResetSlotSheet {...sheetProps} />}
    </>
  );
}
