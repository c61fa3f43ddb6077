import type {
  RosterEntry,
  Schedule,
  ScheduleFilter,
  Slot,
  SlotDetail,
} from "@remada/core/api/slots";
import { toRioWallTime } from "@remada/core/rio-time";
import { getSlotStatus } from "@remada/core/rules/slot-rules";
import { and, eq } from "drizzle-orm";

import { profiles } from "../accounts/tables";
import { bookings, isNotCancelled } from "../bookings/tables";
import { listClosedDays } from "../closed-days/list";
import type { Context } from "../context";
import { collateInPortuguese } from "../database/columns";
import type { Database } from "../database/connection";
import { defineStatement, hideFromPlanner, requireRow } from "../database/queries";
import { selectPhotoUrl } from "../photos/tables";

type SlotRow = Omit<Slot, "status">;
type Viewer = [actorId: string, today: string, time: string];

const SELECT_SLOTS = `
  select slots.id, slots.date, start_time, duration_min, teacher_id, capacity, booked_count,
    template_id, cancelled,
    (select name from profiles where id = teacher_id) as teacher_name,
    closed_days.id is not null as day_closed,
    coalesce(cancel_reason, closed_days.reason) as closed_reason,
    cancelled or time_overridden or teacher_overridden or capacity_overridden
      or capacity is distinct from (select capacity from slot_templates where id = template_id)
      as differs_from_timetable,
    case when booked_count = 0 or (slots.date, start_time) > ($2, $3) then 0
      else (select count(*)::int from bookings where slot_id = slots.id and status = 'booked')
    end as unmarked_count,
    case when booked_count > 0 then (
      select json_build_object('id', bookings.id, 'status', status, 'package_expires_on', expires_on)
      from bookings join packages on packages.id = package_id
      where slot_id = slots.id and bookings.student_id = $1 and status <> 'cancelled'
    ) end as my_booking
  from slots left join closed_days using (date)
  where not removed`;

const selectSlotsInRange = defineStatement<
  [...Viewer, firstDate: string, lastDate: string],
  SlotRow
>(
  "select_slots",
  `${SELECT_SLOTS}
    and slots.date between ${hideFromPlanner("$4", "date")} and ${hideFromPlanner("$5", "date")}
  order by slots.date, start_time, slots.id`,
);

const selectSlot = defineStatement<[...Viewer, slotId: string], SlotRow>(
  "select_slot",
  `${SELECT_SLOTS} and slots.id = $4`,
);

function getViewer({ actor, now }: Context): Viewer {
  const { date, time } = toRioWallTime(now);
  return [actor.id, date, time];
}

function addStatus(row: SlotRow, now: Date): Slot {
  return Object.assign(row, { status: getSlotStatus(row, now) });
}

export async function getSchedule(
  context: Context,
  { date, to = date, unmarked }: ScheduleFilter,
): Promise<Schedule> {
  const { db, now } = context;
  const closedDays = await listClosedDays(db, date, to);
  const rows = await selectSlotsInRange(db, ...getViewer(context), date, to);
  const matchingRows = unmarked ? rows.filter((row) => row.unmarked_count > 0) : rows;
  return {
    items: matchingRows.map((row) => addStatus(row, now)),
    closed_days: closedDays,
    next_cursor: null,
  };
}

function listRoster(db: Database, slotId: string): Promise<RosterEntry[]> {
  return db
    .select({
      booking_id: bookings.id,
      student_id: bookings.student_id,
      name: profiles.name,
      level: profiles.level,
      photo_url: selectPhotoUrl(profiles.photo_id),
      status: bookings.status,
    })
    .from(bookings)
    .innerJoin(profiles, eq(profiles.id, bookings.student_id))
    .where(and(eq(bookings.slot_id, slotId), isNotCancelled))
    .orderBy(collateInPortuguese(profiles.name), profiles.id);
}

export async function getSlotDetail(context: Context, slotId: string): Promise<SlotDetail> {
  const { db, actor, now } = context;
  const rows = await selectSlot(db, ...getViewer(context), slotId);
  const slot = addStatus(requireRow(rows), now);
  return actor.role === "student" ? slot : { ...slot, roster: await listRoster(db, slotId) };
}
