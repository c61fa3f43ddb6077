import type { BookingStatus } from "@remada/core/api/bookings";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StatusPill } from "@/components/ui/status-pill";
import type { Tone } from "@/theme/palette";

const TONES: Record<BookingStatus, Tone> = {
  booked: "caution",
  attended: "good",
  no_show: "bad",
  cancelled: "muted",
};

export function BookingStatusPill({ status }: { status: BookingStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusPill tone={TONES[status]} label={t(`booking.status.${status}`)} />;
}
