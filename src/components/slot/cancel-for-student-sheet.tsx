import type { RosterEntry, Slot } from "@remada/core/api/slots";
import { isCancellationTimely } from "@remada/core/rules/booking-rules";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { WriteSheet } from "@/components/feedback/write-sheet";
import { OptionList } from "@/components/ui/option-list";
import { showToast } from "@/components/ui/toast";
import { useWrite } from "@/hooks/mutations/use-write";
import { useNow } from "@/hooks/use-now";

type CancelForStudentSheetProps = { slot: Slot; entry: RosterEntry; onClose: () => void };

export function CancelForStudentSheet({
  slot,
  entry,
  onClose,
}: CancelForStudentSheetProps): ReactNode {
  const { t } = useTranslation();
  const isTimely = isCancellationTimely(slot, useNow());
  const [refund, setRefund] = useState<boolean>();
  const write = useWrite(
    (api) => api.bookings.cancel,
    "bookings",
    () => {
      onClose();
      showToast(t("booking.cancelled"));
    },
  );

  return (
    <WriteSheet
      title={t("booking.cancelFor", { name: entry.name })}
      message={t(isTimely ? "booking.refundsStudent" : "booking.refundChoice")}
      submitLabel={t("booking.confirmCancel")}
      canSubmit={isTimely || refund !== undefined}
      write={write}
      onSubmit={() => write.submit({ params: { id: entry.booking_id }, query: { refund } })}
      onClose={onClose}
    >
      {!isTimely && (
        <OptionList
          label={t("booking.refundChoice")}
          options={[
            { value: true, label: t("booking.refund") },
            { value: false, label: t("booking.noRefund") },
          ]}
          selection={refund}
          onSelect={setRefund}
        />
      )}
    </WriteSheet>
  );
}
