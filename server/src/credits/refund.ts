import type { Booking } from "@remada/core/api/bookings";
import { addDays, getRioDate } from "@remada/core/rio-time";
import { isExpired, REPLACEMENT_VALIDITY_DAYS } from "@remada/core/rules/credit-rules";

import type { Context } from "../context";
import { requireRow } from "../database/queries";
import { insertPackages } from "./grant";
import { type NewMovement, recordExpiries, recordMovements } from "./ledger";
import { adjustLessonsUsed } from "./packages";

type RefundedBooking = Pick<
  Booking,
  "student_id" | "slot_id" | "package_id" | "package_expires_on"
>;

async function insertReplacementPackage(context: Context, studentId: string): Promise<string> {
  const expiresOn = addDays(getRioDate(context.now), REPLACEMENT_VALIDITY_DAYS);
  const grant = { student_id: studentId, lessons_total: 1, expires_on: expiresOn };
  return requireRow(await insertPackages(context, [grant])).id;
}

/**
 * Returns each booking's credit to its package. If the school cancels and the package has expired,
 * the credit goes to a new package. The old one stays used, so extending it cannot refund twice.
 */
export async function refundCredits(context: Context, bookings: RefundedBooking[]): Promise<void> {
  const movements: NewMovement[] = [];
  const refundedPackageIds: string[] = [];
  for (const { student_id, slot_id, package_id, package_expires_on } of bookings) {
    const hasExpired = isExpired(package_expires_on, context.now);
    if (hasExpired) await recordExpiries(context, student_id);
    const isReplaced = hasExpired && context.actor.id !== student_id;
    if (!isReplaced) refundedPackageIds.push(package_id);
    movements.push({
      student_id,
      slot_id,
      package_id: isReplaced ? await insertReplacementPackage(context, student_id) : package_id,
      kind: "refund",
      delta: 1,
    });
  }
  await adjustLessonsUsed(context.db, refundedPackageIds, -1);
  await recordMovements(context, movements);
}
