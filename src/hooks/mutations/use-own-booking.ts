import type { Booking, NewBooking } from "@remada/core/api/bookings";
import type { Schedule, Slot } from "@remada/core/api/slots";

import { getWindowKey } from "@/lib/query/cache-keys";
import { patchCachedData } from "@/lib/query/server-cache";

import { useWrite, type Write } from "./use-write";

type Cancellation = { params: { id: string }; query: { refund?: boolean } };

function applyToSlot(slot: Slot, { id, slot_id, status, package_expires_on }: Booking): Slot {
  const isBooked = status === "booked";
  if (slot.id !== slot_id || isBooked === (slot.my_booking !== null)) return slot;
  return {
    ...slot,
    booked_count: slot.booked_count + (isBooked ? 1 : -1),
    my_booking: isBooked ? { id, status, package_expires_on } : null,
  };
}

/** Shows the result without waiting for a refetch, which a weak signal may not deliver. */
function applyToCache(booking: Booking): Booking {
  const patchSlot = (slot: Slot): Slot => applyToSlot(slot, booking);
  patchCachedData(["slot", booking.slot_id], patchSlot);
  patchCachedData<Schedule>(getWindowKey("schedule"), (schedule) => ({
    ...schedule,
    items: schedule.items.map(patchSlot),
  }));
  return booking;
}

export function useBookOwnSlot(onSuccess: () => void): Write<{ body: NewBooking }, Booking> {
  return useWrite(
    (api) => (input, options) => api.bookings.create(input, options).then(applyToCache),
    "bookings",
    onSuccess,
  );
}

export function useCancelOwnBooking(onSuccess: () => void): Write<Cancellation, Booking> {
  return useWrite(
    (api) => (input, options) => api.bookings.cancel(input, options).then(applyToCache),
    "bookings",
    onSuccess,
  );
}
