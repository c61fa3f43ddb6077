import type { Lesson } from "@remada/core/api/bookings";
import { isCancellationTimely } from "@remada/core/rules/booking-rules";
import { isExpired } from "@remada/core/rules/credit-rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { WriteSheet } from "@/components/feedback/write-sheet";
import { Callout } from "@/components/ui/callout";
import { Sheet } from "@/components/ui/sheet";
import { showToast } from "@/components/ui/toast";
import { useCancelOwnBooking } from "@/hooks/mutations/use-own-booking";
import { useFormatter } from "@/hooks/use-formatter";
import { useNow } from "@/hooks/use-now";

import { CancellationTerms } from "./cancellation-terms";

/** `id` is the booking's. */
export type BookedLesson = Pick<Lesson, "id" | "date" | "start_time" | "package_expires_on">;

export function CancelLessonSheet({
  lesson,
  onClose,
}: {
  lesson: BookedLesson;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const title = useFormatter().formatLessonStart(lesson);
  const write = useCancelOwnBooking(() => {
    onClose();
    showToast(t("booking.cancelled"));
  });

  if (!isCancellationTimely(lesson, now)) {
    return (
      <Sheet title={title} onClose={onClose}>
        <CancellationTerms lesson={lesson} />
      </Sheet>
    );
  }
  return (
    <WriteSheet
      title={title}
      submitLabel={t("booking.confirmCancel")}
      write={write}
      onSubmit={() => write.submit({ params: { id: lesson.id }, query: {} })}
      onClose={onClose}
    >
      {isExpired(lesson.package_expires_on, now) ? (
        <Callout tone="caution" message={t("booking.packageExpired")} />
      ) : (
        <CancellationTerms lesson={lesson} />
      )}
    </WriteSheet>
  );
}
