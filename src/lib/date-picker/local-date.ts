/** Returns noon on `date` in the phone's zone, for APIs that read a Date's local fields. */
export function toLocalNoon(date: string): Date {
  return new Date(`${date}T12:00:00`);
}
