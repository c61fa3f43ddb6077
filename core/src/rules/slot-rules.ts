import type { Slot, SlotStatus } from "../api/slots";
import { DomainError } from "../errors";
import { addMilliseconds, MINUTE_MS, toInstant, toRioWallTime } from "../rio-time";

export type SlotStart = Pick<Slot, "date" | "start_time">;
export type SlotState = SlotStart &
  Pick<Slot, "capacity" | "booked_count" | "cancelled" | "day_closed">;

export function getStartInstant(slot: SlotStart): Date {
  return toInstant(slot.date, slot.start_time);
}

export function getEndTime(slot: SlotStart & Pick<Slot, "duration_min">): string {
  return toRioWallTime(addMilliseconds(getStartInstant(slot), slot.duration_min * MINUTE_MS)).time;
}

export function hasStarted(slot: SlotStart, now: Date): boolean {
  return getStartInstant(slot).getTime() <= now.getTime();
}

export function getSlotStatus(slot: SlotState, now: Date): SlotStatus {
  // Closing cancels every booking except those of a lesson that took place, which stays "past".
  if ((slot.cancelled || slot.day_closed) && slot.booked_count === 0) return "closed";
  if (hasStarted(slot, now)) return "past";
  return slot.booked_count >= slot.capacity ? "full" : "open";
}

export function assertCapacityCoversBookings(capacity: number, bookedCount: number): void {
  if (capacity >= bookedCount) return;
  throw new DomainError(
    "capacity_below_booked",
    { booked_count: bookedCount },
    `${bookedCount} students already booked`,
  );
}
