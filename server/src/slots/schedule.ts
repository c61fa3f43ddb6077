import type {
  RosterEntry,
  Schedule,
  ScheduleFilter,
  Slot,
  SlotDetail,
} from "@remada/core/api/slots";
import { toRioWallTime } from "@remada/core/rio-time";
import { getSlotStatus } from "@remada/core/rules/slot-rules";
import { and, between, eq, not, type SQL, sql } from "drizzle-orm";

import { profiles } from "../accounts/tables";
import { bookings, isNotCancelled } from "../bookings/tables";
import { listClosedDays } from "../closed-days/list";
import { closedDays } from "../closed-days/tables";
import type { Context } from "../context";
import { collateInPortuguese } from "../database/columns";
import type { Database } from "../database/connection";
import { cacheQuery, type PreparableQuery, requireRow } from "../database/queries";
import { selectPhotoUrl } from "../photos/tables";
import { slots, slotTemplates } from "../timetable/tables";

type SlotRow = Omit<Slot, "status">;

function selectSlots(db: Database, filter: SQL): PreparableQuery<SlotRow> {
  return db
    .select({
      id: slots.id,
      date: slots.date,
      start_time: slots.start_time,
      duration_min: slots.duration_min,
      teacher_id: slots.teacher_id,
      teacher_name: sql<string | null>`(select name from profiles where id = slots.teacher_id)`,
      capacity: slots.capacity,
      booked_count: slots.booked_count,
      unmarked_count: sql<number>`case
        when (slots.date, slots.start_time) > (${sql.placeholder("today")}, ${sql.placeholder("time")}) then 0
        else (select count(*)::int from bookings where slot_id = slots.id and status = 'booked')
      end`,
      template_id: slots.template_id,
      differs_from_timetable: sql<boolean>`slots.cancelled or slots.time_overridden
        or slots.teacher_overridden or slots.capacity_overridden
        or slots.capacity is distinct from slot_templates.capacity`,
      cancelled: slots.cancelled,
      day_closed: sql<boolean>`closed_days.id is not null`,
      closed_reason: sql<string | null>`coalesce(slots.cancel_reason, closed_days.reason)`,
      my_booking: sql<Slot["my_booking"]>`(
        select json_build_object('id', bookings.id, 'status', status, 'package_expires_on', expires_on)
        from bookings join packages on packages.id = bookings.package_id
        where slot_id = slots.id and ${isNotCancelled}
          and bookings.student_id = ${sql.placeholder("actorId")}
      )`,
    })
    .from(slots)
    .leftJoin(slotTemplates, eq(slotTemplates.id, slots.template_id))
    .leftJoin(closedDays, eq(closedDays.date, slots.date))
    .where(and(not(slots.removed), filter))
    .orderBy(slots.date, slots.start_time, slots.id);
}

const getRangeQuery = cacheQuery((db) =>
  selectSlots(db, between(slots.date, sql.placeholder("date"), sql.placeholder("to"))).prepare(
    "select_slots",
  ),
);

const getSlotQuery = cacheQuery((db) =>
  selectSlots(db, eq(slots.id, sql.placeholder("slotId"))).prepare("select_slot"),
);

function getViewerParameters({ actor, now }: Context): Record<string, string> {
  const { date, time } = toRioWallTime(now);
  return { actorId: actor.id, today: date, time };
}

function toSlot(row: SlotRow, now: Date): Slot {
  return { ...row, status: getSlotStatus(row, now) };
}

export async function getSchedule(context: Context, filter: ScheduleFilter): Promise<Schedule> {
  const { db, now } = context;
  const range = { date: filter.date, to: filter.to ?? filter.date };
  const rows = await getRangeQuery(db).execute({ ...getViewerParameters(context), ...range });
  const matchingRows = filter.unmarked ? rows.filter((row) => row.unmarked_count > 0) : rows;
  return {
    items: matchingRows.map((row) => toSlot(row, now)),
    closed_days: await listClosedDays(db, range),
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
  const rows = await getSlotQuery(db).execute({ ...getViewerParameters(context), slotId });
  const slot = toSlot(requireRow(rows), now);
  return actor.role === "student" ? slot : { ...slot, roster: await listRoster(db, slotId) };
}
