import type { Profile } from "@remada/core/api/profile";
import type { SlotDetail } from "@remada/core/api/slots";
import { findBookingBlocker, isCancellationTimely } from "@remada/core/rules/booking-rules";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { WriteSheet } from "@/components/feedback/write-sheet";
import { finishChange } from "@/components/navigation/finish-change";
import { TextButton } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { UserSearchPage } from "@/components/users/user-search-page";
import { useWrite } from "@/hooks/mutations/use-write";
import { useFormatter } from "@/hooks/use-formatter";
import { useNow } from "@/hooks/use-now";
import { describeBlocker } from "@/i18n/error-text";

type BookForStudentSheetProps = { slot: SlotDetail; student: Profile; onClose: () => void };

function BookForStudentSheet({ slot, student, onClose }: BookForStudentSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatLessonStart } = useFormatter();
  const now = useNow();
  const hasBooking = slot.roster?.some((entry) => entry.student_id === student.id) ?? false;
  const blocker = findBookingBlocker(slot, { credits: student.credits ?? 0, hasBooking }, now);
  const write = useWrite(
    (api) => api.bookings.create,
    "bookings",
    () => {
      onClose();
      finishChange(t("booking.booked"));
    },
  );

  function openGrantForm(): void {
    onClose();
    router.navigate(`/users/${student.id}/grant`);
  }

  return (
    <WriteSheet
      title={t("booking.bookFor", { name: student.name })}
      message={formatLessonStart(slot)}
      submitLabel={t("booking.book")}
      canSubmit={blocker === null}
      write={write}
      onSubmit={() => write.submit({ body: { slot_id: slot.id, student_id: student.id } })}
      onClose={onClose}
    >
      {blocker && (
        <Callout
          tone="muted"
          message={describeBlocker(t, blocker)}
          action={
            blocker === "no_credits" && (
              <TextButton isWrite label={t("credits.grant")} onPress={openGrantForm} />
            )
          }
        />
      )}
      {!blocker && !isCancellationTimely(slot, now) && (
        <Callout tone="caution" message={t("booking.studentCannotCancel")} />
      )}
    </WriteSheet>
  );
}

export function StudentPicker({ slot }: { slot: SlotDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatLessonStart } = useFormatter();
  const [student, setStudent] = useState<Profile | null>(null);
  return (
    <>
      <UserSearchPage
        title={t("booking.bookForStudent")}
        subtitle={formatLessonStart(slot)}
        filter={{ role: "student", active: true }}
        onSelect={setStudent}
      />
      {student && (
        <BookForStudentSheet slot={slot} student={student} onClose={() => setStudent(null)} />
      )}
    </>
  );
}
