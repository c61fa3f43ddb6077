import type { Attendance, RosterEntry, Slot } from "@remada/core/api/slots";
import { hasStarted } from "@remada/core/rules/slot-rules";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorCallout } from "@/components/feedback/error-callout";
import { Avatar } from "@/components/ui/avatar";
import { Button, TextButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ChipGroup } from "@/components/ui/chip";
import { MessagePanel } from "@/components/ui/message-panel";
import { SectionHeading } from "@/components/ui/section-heading";
import { useMarkAttendance } from "@/hooks/mutations/use-mark-attendance";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useNow } from "@/hooks/use-now";

import { CancelForStudentSheet } from "./cancel-for-student-sheet";

const MARKS = ["attended", "no_show"] as const;

function AttendanceChips({ slot, entry }: { slot: Slot; entry: RosterEntry }): ReactNode {
  const { t } = useTranslation();
  const { write, markBookings } = useMarkAttendance(slot.id);
  const shownStatus = write.isPending ? write.input?.body.status : entry.status;
  return (
    <>
      <ChipGroup
        isWrite
        label={t("attendance.of", { name: entry.name })}
        options={MARKS.map((value) => ({ value, label: t(`booking.status.${value}`) }))}
        selection={shownStatus as Attendance["status"]}
        onSelect={(status) => markBookings([entry], status === entry.status ? "booked" : status)}
      />
      <ErrorCallout error={write.error} onRetry={write.retry} />
    </>
  );
}

export function Roster({ slot, entries }: { slot: Slot; entries: RosterEntry[] }): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === "admin";
  const isStarted = hasStarted(slot, useNow());
  const { write, markBookings } = useMarkAttendance(slot.id);
  const [entryToCancel, setEntryToCancel] = useState<RosterEntry | null>(null);
  const unmarked = entries.filter((entry) => entry.status === "booked");

  return (
    <>
      <SectionHeading title={t("slot.enrolled")} />
      {entries.length === 0 && (
        <MessagePanel icon="people-outline" title={t("slot.nobodyEnrolled")} />
      )}
      {isStarted && unmarked.length > 0 && (
        <Button
          isWrite
          label={t(
            unmarked.length === entries.length ? "attendance.markAll" : "attendance.markRest",
          )}
          isBusy={write.isPending}
          onPress={() => markBookings(unmarked, "attended")}
        />
      )}
      <ErrorCallout error={write.error} onRetry={write.retry} />
      {entries.map((entry) => (
        <Card
          key={entry.booking_id}
          leading={<Avatar name={entry.name} photoUrl={entry.photo_url} />}
          title={entry.name}
          subtitle={t(`levels.${entry.level ?? "unset"}`)}
          trailing={
            isAdmin &&
            entry.status === "booked" && (
              <TextButton
                isWrite
                label={t("common.cancel")}
                aria-label={t("booking.cancelFor", { name: entry.name })}
                onPress={() => setEntryToCancel(entry)}
              />
            )
          }
          footer={isStarted && <AttendanceChips slot={slot} entry={entry} />}
        />
      ))}
      {entryToCancel && (
        <CancelForStudentSheet
          slot={slot}
          entry={entryToCancel}
          onClose={() => setEntryToCancel(null)}
        />
      )}
    </>
  );
}
