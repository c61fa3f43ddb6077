import { toSinglePage } from "@remada/core/api/endpoint";
import { endpoints } from "@remada/core/api/endpoints";
import type { SlotDetail } from "@remada/core/api/slots";
import { getBookingWindow, getWeekday, listDates } from "@remada/core/rio-time";
import {
  assertCapacityCoversBookings,
  getSlotStatus,
  hasStarted,
} from "@remada/core/rules/slot-rules";

import { type Context, defineRoute, getById, insertItem, type StoredSlot } from "./state";

export function toSlot({ state, actor, now }: Context, storedSlot: StoredSlot): SlotDetail {
  const bookings = state.bookings.filter(
    ({ slot_id, status }) => slot_id === storedSlot.id && status === "booked",
  );
  const closedDay = state.closedDays.find(({ date }) => date === storedSlot.date);
  const slot = {
    ...storedSlot,
    booked_count: bookings.length,
    cancelled: false,
    day_closed: closedDay !== undefined,
  };
  const roster = bookings.map((booking) => ({
    ...getById(state.accounts, booking.student_id),
    ...booking,
    booking_id: booking.id,
  }));
  return {
    ...slot,
    status: getSlotStatus(slot, now),
    teacher_name: slot.teacher_id && getById(state.accounts, slot.teacher_id).name,
    unmarked_count: hasStarted(slot, now) ? bookings.length : 0,
    differs_from_timetable: false,
    closed_reason: closedDay?.reason ?? null,
    my_booking: bookings.find(({ student_id }) => student_id === actor.id) ?? null,
    roster: actor.role === "student" ? undefined : roster,
  };
}

export const slotRoutes = [
  defineRoute(endpoints.templates.create, ({ state, now }, { body }) => {
    const window = getBookingWindow(now);
    const defaults = {
      teacher_id: null,
      teacher_name: null,
      active: true,
      first_date: null,
      last_date: null,
    };
    const templates = body.weekdays.map((weekday) => ({
      ...defaults,
      ...body,
      weekday,
      id: crypto.randomUUID(),
    }));
    for (const date of listDates(window.date, window.to)) {
      const template = templates.find(({ weekday }) => weekday === getWeekday(date));
      if (template && !hasStarted({ ...template, date }, now)) {
        insertItem(state.slots, { ...template, date, template_id: template.id });
      }
    }
    return toSinglePage(templates);
  }),

  defineRoute(endpoints.slots.list, (context, { query }) => {
    const dates = listDates(query.date, query.to ?? query.date);
    const slots = context.state.slots
      .filter(({ date }) => dates.includes(date))
      .sort((left, right) =>
        (left.date + left.start_time).localeCompare(right.date + right.start_time),
      )
      .map((slot) => toSlot(context, slot))
      .filter((slot) => !query.unmarked || slot.unmarked_count > 0);
    return {
      ...toSinglePage(slots),
      closed_days: context.state.closedDays.filter(({ date }) => dates.includes(date)),
    };
  }),

  defineRoute(endpoints.slots.get, (context, { params }) =>
    toSlot(context, getById(context.state.slots, params.id)),
  ),

  defineRoute(endpoints.slots.setCapacity, (context, { params, body }) => {
    const slot = getById(context.state.slots, params.id);
    assertCapacityCoversBookings(body.capacity, toSlot(context, slot).booked_count);
    slot.capacity = body.capacity;
    return toSlot(context, slot);
  }),
];
