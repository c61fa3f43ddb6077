import type { Slot } from "@remada/core/api/slots";
import { findSlotBlocker, isCancellationTimely } from "@remada/core/rules/booking-rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BookingStatusPill } from "@/components/lessons/booking-status-pill";
import { CancellationTerms } from "@/components/lessons/cancellation-terms";
import { Callout } from "@/components/ui/callout";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { useNow } from "@/hooks/use-now";

export function BookingTerms({ slot }: { slot: Slot }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const booking = slot.my_booking;

  if (booking) {
    return (
      <>
        <Card
          isHighlighted
          leading={<Icon name="checkmark-circle" color="link" />}
          title={t("slot.yourBooking")}
          trailing={<BookingStatusPill status={booking.status} />}
        />
        {booking.status === "booked" && <CancellationTerms lesson={{ ...slot, ...booking }} />}
      </>
    );
  }
  if (findSlotBlocker(slot, now)) return null;
  if (!isCancellationTimely(slot, now))
    return <Callout tone="caution" message={t("booking.cannotBeCancelled")} />;
  return <CancellationTerms lesson={{ ...slot, package_expires_on: null }} />;
}
