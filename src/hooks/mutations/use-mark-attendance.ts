import type { Attendance, RosterEntry, SlotDetail } from "@remada/core/api/slots";

import { serverCache } from "@/lib/query/server-cache";

import { useWrite, type Write } from "./use-write";

type AttendanceMarker = {
  write: Write<{ params: { id: string }; body: Attendance }, SlotDetail>;
  markBookings: (entries: RosterEntry[], status: Attendance["status"]) => void;
};

export function useMarkAttendance(slotId: string): AttendanceMarker {
  const write = useWrite(
    (api) => api.slots.markAttendance,
    "slots",
    (slot) => serverCache.setQueryData(["slot", slotId], slot),
  );
  return {
    write,
    markBookings: (entries, status) =>
      write.submit({
        params: { id: slotId },
        body: { booking_ids: entries.map((entry) => entry.booking_id), status },
      }),
  };
}
