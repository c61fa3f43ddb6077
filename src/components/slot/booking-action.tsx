import type { Slot } from "@remada/core/api/slots";
import {
  findBookingBlocker,
  findSlotBlocker,
  isCancellationTimely,
} from "@remada/core/rules/booking-rules";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorCallout } from "@/components/feedback/error-callout";
import { type BookedLesson, CancelLessonSheet } from "@/components/lessons/cancel-lesson-sheet";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { showToast } from "@/components/ui/toast";
import { useBookOwnSlot } from "@/hooks/mutations/use-own-booking";
import { useProfile } from "@/hooks/queries/use-profile";
import { useNow } from "@/hooks/use-now";
import { describeBlocker } from "@/i18n/error-text";

/** The student's Book or Cancel button, with the reason when booking is impossible. */
export function BookingAction({ slot }: { slot: Slot }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const credits = useProfile().data?.credits;
  const write = useBookOwnSlot(() => showToast(t("booking.booked")));
  const [lessonToCancel, setLessonToCancel] = useState<BookedLesson | null>(null);
  const booking = slot.my_booking;
  const blocker =
    credits === undefined
      ? findSlotBlocker(slot, now)
      : findBookingBlocker(slot, { credits, hasBooking: false }, now);

  function askToCancel(lesson: BookedLesson): void {
    write.reset();
    setLessonToCancel(lesson);
  }

  return (
    <>
      {!booking && (
        <>
          <ErrorCallout error={write.error} onRetry={write.retry} />
          {blocker && !write.error && (
            <Callout tone="muted" message={describeBlocker(t, blocker)} />
          )}
          <Button
            isWrite
            label={t("booking.book")}
            disabled={blocker !== null}
            isBusy={write.isPending}
            onPress={() => write.submit({ body: { slot_id: slot.id } })}
          />
        </>
      )}
      {booking && isCancellationTimely(slot, now) && (
        <Button
          isWrite
          variant="danger"
          label={t("booking.cancel")}
          onPress={() => askToCancel({ ...slot, ...booking })}
        />
      )}
      {lessonToCancel && (
        <CancelLessonSheet lesson={lessonToCancel} onClose={() => setLessonToCancel(null)} />
      )}
    </>
  );
}
