import type { Role } from "../api/endpoint";
import { DomainError } from "../errors";
import { addMilliseconds, HOUR_MS } from "../rio-time";
import { countCredits, type PackageBalance, selectPackageToDraw } from "./credit-rules";
import { getStartInstant, type SlotStart, type SlotState } from "./slot-rules";

const BOOKING_CUTOFF_MS = HOUR_MS;
const CANCELLATION_CUTOFF_MS = 2 * HOUR_MS;

export type SlotBlocker = "slot_closed" | "booking_too_late" | "slot_full";
export type BookingBlocker = SlotBlocker | "already_booked" | "no_credits";

/** Returns why nobody can book `slot`, or null if it is bookable. */
export function findSlotBlocker(slot: SlotState, now: Date): SlotBlocker | null {
  if (slot.cancelled || slot.day_closed) return "slot_closed";
  if (getStartInstant(slot).getTime() - now.getTime() <= BOOKING_CUTOFF_MS) {
    return "booking_too_late";
  }
  return slot.booked_count >= slot.capacity ? "slot_full" : null;
}

/** Returns why `student` cannot book `slot`, or null if they can. */
export function findBookingBlocker(
  slot: SlotState,
  student: { credits: number; hasBooking: boolean },
  now: Date,
): BookingBlocker | null {
  if (student.hasBooking) return "already_booked";
  return findSlotBlocker(slot, now) ?? (student.credits < 1 ? "no_credits" : null);
}

/** Returns the package that pays for a booking. Throws the blocker if there is one. */
export function selectPackageForBooking<Package extends PackageBalance>(
  slot: SlotState,
  { packages, hasBooking }: { packages: Package[]; hasBooking: boolean },
  now: Date,
): Package {
  const blocker = findBookingBlocker(
    slot,
    { credits: countCredits(packages, now), hasBooking },
    now,
  );
  const lessonPackage = selectPackageToDraw(packages, now);
  if (blocker || !lessonPackage) throw new DomainError(blocker ?? "no_credits");
  return lessonPackage;
}

export function getCancellationDeadline(slot: SlotStart): Date {
  return addMilliseconds(getStartInstant(slot), -CANCELLATION_CUTOFF_MS);
}

export function isCancellationTimely(slot: SlotStart, now: Date): boolean {
  return now.getTime() <= getCancellationDeadline(slot).getTime();
}

/** Returns whether a cancellation refunds its credit. Throws if the caller cannot cancel. */
export function decideRefund(
  slot: SlotStart,
  caller: { role: Role; refundChoice: boolean | undefined },
  now: Date,
): boolean {
  if (isCancellationTimely(slot, now)) return true;
  if (caller.role !== "admin") throw new DomainError("cancellation_too_late");
  if (caller.refundChoice === undefined) throw new DomainError("refund_choice_required");
  return caller.refundChoice;
}
