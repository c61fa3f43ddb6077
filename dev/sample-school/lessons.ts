import { addDays, addMilliseconds, DAY_MS, getRioDate } from "@remada/core/rio-time";
import { getStartInstant } from "@remada/core/rules/slot-rules";
import { markAttendance } from "@remada/server/bookings/attendance";
import { cancelBooking } from "@remada/server/bookings/cancel-booking";
import { createBooking } from "@remada/server/bookings/create-booking";
import { closeDays } from "@remada/server/closed-days/close-days";
import type { Actor, Context } from "@remada/server/context";
import { grantPackages } from "@remada/server/credits/grant";
import { getSchedule } from "@remada/server/slots/schedule";
import { createTemplates } from "@remada/server/timetable/create-templates";
import { listCurrentTemplates } from "@remada/server/timetable/current-timetable";
import { generateSlots } from "@remada/server/timetable/generation";

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const WEEKLY_CLASSES = [
  { weekdays: EVERY_DAY, start_time: "06:00", capacity: 6 },
  { weekdays: EVERY_DAY, start_time: "09:30", capacity: 6 },
  { weekdays: EVERY_DAY, start_time: "11:00", capacity: 4 },
  { weekdays: [1, 2, 3, 4, 5], start_time: "15:00", capacity: 6 },
  { weekdays: EVERY_DAY, start_time: "16:30", capacity: 8 },
];
const FULL_CLASS_TIME = "11:00";

/** `opening` is the admin's context on the school's first day, and `current` is today's. */
export async function seedTimetable(
  opening: Context,
  current: Context,
  teachers: Actor[],
): Promise<void> {
  for (const [index, weeklyClass] of WEEKLY_CLASSES.entries()) {
    await createTemplates(opening, {
      ...weeklyClass,
      duration_min: 90,
      teacher_id: teachers[index % teachers.length]?.id,
    });
  }
  await generateSlots(current.db, await listCurrentTemplates(current), current.now);
  await closeDays(current, {
    date: addDays(getRioDate(current.now), 4),
    reason: "Campeonato no Arpoador",
  });
}

export async function seedBookings(
  opening: Context,
  current: Context,
  students: Actor[],
): Promise<void> {
  const today = getRioDate(current.now);
  await grantPackages(
    opening,
    students.flatMap(({ id }) => [
      { student_id: id, lessons_total: 8, expires_on: addDays(today, 23), note: "Pacote mensal" },
      { student_id: id, lessons_total: 4 },
    ]),
  );

  const range = { date: addDays(getRioDate(opening.now), 2), to: addDays(today, 7) };
  const slots = (await getSchedule(current, range)).items.filter((slot) => !slot.day_closed);
  let bookingCount = 0;
  for (const [slotIndex, slot] of slots.entries()) {
    const dayBefore = addMilliseconds(getStartInstant(slot), -DAY_MS);
    const now = dayBefore < current.now ? dayBefore : current.now;
    const offset = bookingCount % students.length;
    const studentCount = slot.start_time === FULL_CLASS_TIME ? slot.capacity : (slotIndex % 4) + 1;

    for (const actor of [...students, ...students].slice(offset, offset + studentCount)) {
      const { id } = await createBooking({ ...current, actor, now }, { slot_id: slot.id });
      bookingCount += 1;
      if (slot.date >= addDays(today, -1)) continue;
      const status = bookingCount % 8 === 0 ? "no_show" : "attended";
      if (bookingCount % 15 === 0) await cancelBooking({ ...current, actor, now }, id);
      else await markAttendance(current, slot.id, { booking_ids: [id], status });
    }
  }
}
