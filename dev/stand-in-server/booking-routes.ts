import type { Booking } from "@remada/core/api/bookings";
import { toSinglePage } from "@remada/core/api/endpoint";
import { endpoints } from "@remada/core/api/endpoints";
import type { LessonPackage } from "@remada/core/api/packages";
import { DomainError } from "@remada/core/errors";
import { decideRefund, selectPackageForBooking } from "@remada/core/rules/booking-rules";
import { requireConfirmation, toLessonEffects } from "@remada/server/http/confirmation";

import { toSlot } from "./slot-routes";
import { type Account, type Context, defineRoute, getById, insertItem } from "./state";

function getStudent({ state, actor }: Context, studentId: string | undefined): Account {
  return actor.role === "student" ? actor : getById(state.accounts, studentId);
}

function listPackages({ state }: Context, student: Account): LessonPackage[] {
  return state.packages.filter(({ student_id }) => student_id === student.id);
}

function cancelBooking(
  { state, actor, now }: Context,
  booking: Booking,
  refunded: boolean,
): Booking {
  if (refunded) getById(state.packages, booking.package_id).lessons_used -= 1;
  return Object.assign(booking, {
    status: "cancelled",
    refunded,
    cancelled_by: actor.id,
    cancelled_at: now.toISOString(),
  });
}

export const bookingRoutes = [
  defineRoute(endpoints.packages.list, (context, { query }) =>
    toSinglePage(listPackages(context, getStudent(context, query.student_id))),
  ),

  defineRoute(endpoints.packages.grant, ({ state, actor, now }, { body }) =>
    insertItem(state.packages, {
      expires_on: null,
      note: null,
      ...body,
      lessons_used: 0,
      granted_by: actor.id,
      granted_at: now.toISOString(),
    }),
  ),

  defineRoute(endpoints.bookings.create, (context, { body }) => {
    const { state, actor, now } = context;
    const student = getStudent(context, body.student_id);
    const slot = toSlot({ ...context, actor: student }, getById(state.slots, body.slot_id));
    const account = {
      packages: listPackages(context, student),
      hasBooking: slot.my_booking !== null,
    };
    const lessonPackage = selectPackageForBooking(slot, account, now);
    lessonPackage.lessons_used += 1;
    return insertItem(state.bookings, {
      slot_id: slot.id,
      student_id: student.id,
      status: "booked",
      booked_by: actor.id,
      package_id: lessonPackage.id,
      package_expires_on: lessonPackage.expires_on,
      created_at: now.toISOString(),
      cancelled_at: null,
      cancelled_by: null,
      refunded: null,
    });
  }),

  defineRoute(endpoints.bookings.cancel, (context, { params, query }) => {
    const { state, actor, now } = context;
    const visibleBookings = state.bookings.filter(
      ({ student_id }) => actor.role === "admin" || student_id === actor.id,
    );
    const booking = getById(visibleBookings, params.id);
    if (booking.status !== "booked") throw new DomainError("booking_not_active");
    const slot = getById(state.slots, booking.slot_id);
    return cancelBooking(
      context,
      booking,
      decideRefund(slot, { role: actor.role, refundChoice: query.refund }, now),
    );
  }),

  defineRoute(endpoints.closedDays.create, (context, { body }) => {
    const { state, actor } = context;
    const affected = state.bookings
      .filter(({ status }) => status === "booked")
      .map((booking) => ({
        ...getById(state.accounts, booking.student_id),
        ...getById(state.slots, booking.slot_id),
        ...booking,
        booking_id: booking.id,
        reason: body.reason,
        moved_to: null,
      }))
      .filter(({ date }) => date === body.date);
    requireConfirmation({ lessons: toLessonEffects(affected, "cancelled") }, body.confirm);

    for (const { booking_id } of affected)
      cancelBooking(context, getById(state.bookings, booking_id), true);
    return { items: [insertItem(state.closedDays, { ...body, created_by: actor.id })], affected };
  }),
];
