import type { Lesson, LessonFilter } from "@remada/core/api/bookings";
import type { Page } from "@remada/core/api/endpoint";
import { dateField, idField, timeField } from "@remada/core/input/fields";
import { toRioWallTime } from "@remada/core/rio-time";
import { and, asc, desc, eq, getTableColumns, gt, lt, not, sql } from "drizzle-orm";
import { z } from "zod";

import { profiles } from "../accounts/tables";
import { resolveStudentId } from "../accounts/visibility";
import type { Context } from "../context";
import { packages } from "../credits/tables";
import { decodeCursor, PAGE_SIZE, toPage } from "../http/pagination";
import { slots } from "../timetable/tables";
import { bookings } from "./tables";

const cursorSchema = z.tuple([dateField, timeField, idField]);
const sortColumns = [slots.date, slots.start_time, bookings.id];

/** Upcoming lessons come soonest first. History, which includes cancellations, comes latest first. */
export async function listLessons(context: Context, filter: LessonFilter): Promise<Page<Lesson>> {
  const cursor = decodeCursor(cursorSchema, filter.cursor);
  const studentId = await resolveStudentId(context, filter.student_id);
  const { date, time } = toRioWallTime(context.now);
  const isUpcoming = sql`(${bookings.status} = 'booked'
    and (${slots.date}, ${slots.start_time}) > (${date}, ${time}))`;
  const scope =
    filter.scope === "upcoming"
      ? { condition: isUpcoming, compare: gt, order: asc }
      : { condition: not(isUpcoming), compare: lt, order: desc };

  const rows = await context.db
    .select({
      ...getTableColumns(bookings),
      package_expires_on: packages.expires_on,
      date: slots.date,
      start_time: slots.start_time,
      duration_min: slots.duration_min,
      teacher_name: profiles.name,
    })
    .from(bookings)
    .innerJoin(slots, eq(slots.id, bookings.slot_id))
    .innerJoin(packages, eq(packages.id, bookings.package_id))
    .leftJoin(profiles, eq(profiles.id, slots.teacher_id))
    .where(
      and(
        eq(bookings.student_id, studentId),
        scope.condition,
        cursor && scope.compare(sql`${sortColumns}`, sql`${cursor}`),
      ),
    )
    .orderBy(...sortColumns.map((column) => scope.order(column)))
    .limit(PAGE_SIZE + 1);
  return toPage(rows, (lesson) => [lesson.date, lesson.start_time, lesson.id]);
}
