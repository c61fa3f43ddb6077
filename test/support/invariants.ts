import { toRioWallTime } from "@remada/core/rio-time";

const VIOLATIONS_QUERY = `
  select 'booked_count differs from the bookings' as violation, id from slots
  where booked_count <> (select count(*) from bookings where slot_id = slots.id and status <> 'cancelled')
  union all
  select 'lessons_used differs from unrefunded bookings plus replaced credits', id from profiles
  where (select coalesce(sum(lessons_used), 0) from packages where student_id = profiles.id) <>
    (select count(*) from bookings where student_id = profiles.id and refunded is not true) +
    (select count(*) from packages where student_id = profiles.id and not exists
      (select from credit_movements where package_id = packages.id and kind = 'grant'))
  union all
  select 'movements differ from the package balance', id from packages
  where coalesce(expires_on, 'infinity') >= $1 and lessons_total - lessons_used <>
    (select coalesce(sum(delta), 0) from credit_movements where package_id = packages.id)
  union all
  select 'coming booking on a closed slot or for an unavailable student', bookings.id from bookings
  join slots on slots.id = slot_id join profiles on profiles.id = student_id
  where status = 'booked' and (date, start_time) > ($1, $2)
    and (cancelled or date in (select date from closed_days) or not active or role <> 'student')`;

type Query = (text: string, values: unknown[]) => Promise<unknown[]>;

/** Lists every count or balance that disagrees with the bookings. */
export function findViolations(query: Query, now: Date) {
  const { date, time } = toRioWallTime(now);
  return query(VIOLATIONS_QUERY, [date, time]);
}
