import type { Closure, ClosureResult } from "@remada/core/api/closed-days";
import { createFieldError, DomainError } from "@remada/core/errors";
import { getRioDate, listDates } from "@remada/core/rio-time";
import { hasStarted } from "@remada/core/rules/slot-rules";
import { eq } from "drizzle-orm";

import { listActiveBookingsOnDates } from "../bookings/active-bookings";
import { cancelBookings } from "../bookings/cancel-bookings";
import type { Context } from "../context";
import type { Database } from "../database/connection";
import { requireRow } from "../database/queries";
import { requireConfirmation, toLessonEffects } from "../http/confirmation";
import { closedDays } from "./tables";

/** Requires the exclusive lock. Dates in the range that are already closed keep their reason. */
export async function closeDays(context: Context, closure: Closure): Promise<ClosureResult> {
  const { db, actor, now } = context;
  const { reason } = closure;
  if (closure.date < getRioDate(now)) throw createFieldError("date", "in_past");

  const dates = listDates(closure.date, closure.until ?? closure.date);
  const items = await db
    .insert(closedDays)
    .values(dates.map((date) => ({ date, reason, created_by: actor.id })))
    .onConflictDoNothing()
    .returning();
  if (items.length === 0) throw new DomainError("day_already_closed");

  const closedDates = items.map(({ date }) => date);
  const bookings = await listActiveBookingsOnDates(db, closedDates);
  const startedBookings = bookings.filter((booking) => hasStarted(booking, now));
  const comingBookings = bookings.filter((booking) => !hasStarted(booking, now));
  const lessons = [
    ...toLessonEffects(startedBookings, "started"),
    ...toLessonEffects(comingBookings, "cancelled"),
  ];
  requireConfirmation({ lessons }, closure.confirm);

  const cancelledBookings = closure.cancel_started ? bookings : comingBookings;
  const affected = await cancelBookings(context, cancelledBookings, { kind: "day_closed", reason });
  return { items, affected };
}

export async function reopenDay(db: Database, closedDayId: string): Promise<void> {
  requireRow(await db.delete(closedDays).where(eq(closedDays.id, closedDayId)).returning());
}
