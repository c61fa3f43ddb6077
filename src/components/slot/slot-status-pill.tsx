import type { Slot, SlotStatus } from "@remada/core/api/slots";
import { getSlotStatus } from "@remada/core/rules/slot-rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StatusPill } from "@/components/ui/status-pill";
import { useNow } from "@/hooks/use-now";
import type { Tone } from "@/theme/palette";

const TONES: Record<SlotStatus, Tone> = {
  open: "good",
  full: "bad",
  closed: "caution",
  past: "muted",
};

export function SlotStatusPill({ slot }: { slot: Slot }): ReactNode {
  const { t } = useTranslation();
  const status = getSlotStatus(slot, useNow());
  return <StatusPill tone={TONES[status]} label={t(`slot.status.${status}`)} />;
}
