import type { Booking, NewBooking } from "@remada/core/api/bookings";
import { selectPackageForBooking } from "@remada/core/rules/booking-rules";

import { lockActiveStudent } from "../accounts/lock-student";
import { resolveStudentId } from "../accounts/visibility";
import type { Context } from "../context";
import { recordMovements } from "../credits/ledger";
import { adjustLessonsUsed, listPackages } from "../credits/packages";
import { defineStatement, requireRow } from "../database/queries";
import { writeNotices } from "../notices/write-notices";
import { adjustBookedCount, lockSlot } from "../slots/occupancy";
import { BOOKING_COLUMNS } from "./active-bookings";

const insertBooking = defineStatement<
  [slotId: string, studentId: string, packageId: string, actorId: string, now: string],
  Omit<Booking, "package_expires_on">
>(
  "insert_booking",
  `insert into bookings (slot_id, student_id, package_id, booked_by, created_at)
  values ($1, $2, $3, $4, $5) returning ${BOOKING_COLUMNS}`,
);

export async function createBooking(context: Context, request: NewBooking): Promise<Booking> {
  const { db, actor, now } = context;
  const studentId = await resolveStudentId(context, request.student_id);
  const student = await lockActiveStudent(db, studentId);
  const packages = await listPackages(db, studentId);
  const slot = await lockSlot(db, request.slot_id, studentId);
  const lessonPackage = selectPackageForBooking(
    slot,
    { packages, hasBooking: slot.has_booking },
    now,
  );

  const booking = requireRow(
    await insertBooking(db, slot.id, studentId, lessonPackage.id, actor.id, now.toISOString()),
  );
  await adjustBookedCount(db, [slot.id], 1);
  await adjustLessonsUsed(db, [lessonPackage.id], 1);
  await recordMovements(context, [
    {
      slot_id: slot.id,
      student_id: studentId,
      package_id: lessonPackage.id,
      kind: "booking",
      delta: -1,
    },
  ]);

  const lesson = { slot_id: slot.id, date: slot.date, start_time: slot.start_time };
  await writeNotices(context, [
    { profile_id: studentId, content: { ...lesson, kind: "booking_created" } },
    {
      profile_id: slot.teacher_id,
      content: { ...lesson, kind: "student_booked", student_name: student.name },
    },
  ]);
  return { ...booking, package_expires_on: lessonPackage.expires_on };
}
