import type { SlotDetail as Slot } from "@remada/core/api/slots";
import { getEndTime } from "@remada/core/rules/slot-rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/layout/page";
import { QueryStatus, QueryView } from "@/components/layout/query-view";
import { RioTimeNote } from "@/components/schedule/rio-time-note";
import { Callout } from "@/components/ui/callout";
import type { ScreenQuery } from "@/hooks/queries/use-screen-query";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useFormatter } from "@/hooks/use-formatter";

import { AdminSlotActions } from "./admin-slot-actions";
import { BookingAction } from "./booking-action";
import { BookingTerms } from "./booking-terms";
import { Roster } from "./roster";
import { SlotStatusPill } from "./slot-status-pill";
import { SlotSummary } from "./slot-summary";

export function SlotDetail({ slot, query }: { slot: Slot; query: ScreenQuery<Slot> }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { role } = useCurrentUser();
  const closureKey = slot.cancelled ? "slot.cancelledBanner" : "schedule.closedBanner";
  return (
    <Page
      title={`${slot.start_time} – ${getEndTime(slot)}`}
      subtitle={formatDay(slot.date)}
      actions={<SlotStatusPill slot={slot} />}
      footer={role === "student" && <BookingAction slot={slot} />}
    >
      <RioTimeNote />
      {slot.closed_reason ? (
        <Callout
          tone="caution"
          icon="flag"
          message={t(closureKey, { reason: slot.closed_reason })}
        />
      ) : null}
      <SlotSummary slot={slot} />
      {role === "student" ? (
        <>
          <BookingTerms slot={slot} />
          <QueryStatus query={query} />
        </>
      ) : (
        <QueryView query={{ ...query, data: slot.roster }}>
          {(entries) => <Roster slot={slot} entries={entries} />}
        </QueryView>
      )}
      {role === "admin" && <AdminSlotActions slot={slot} />}
    </Page>
  );
}
