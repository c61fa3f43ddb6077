import type { Booking } from "@remada/core/api/bookings";
import type { ClosedDay } from "@remada/core/api/closed-days";
import type { Endpoint, EndpointInput, EndpointOutput } from "@remada/core/api/endpoint";
import type { LessonPackage } from "@remada/core/api/packages";
import type { Profile } from "@remada/core/api/profile";
import type { Report } from "@remada/core/api/reports";
import type { Slot } from "@remada/core/api/slots";
import type { TideEntry } from "@remada/core/api/tides";
import { DomainError } from "@remada/core/errors";

export type Account = Profile & { password: string };
export type StoredSlot = Pick<
  Slot,
  "id" | "date" | "start_time" | "duration_min" | "teacher_id" | "capacity" | "template_id"
>;

export class SchoolState {
  accounts: Account[] = [];
  accountsByToken = new Map<string, Account>();
  slots: StoredSlot[] = [];
  closedDays: ClosedDay[] = [];
  packages: LessonPackage[] = [];
  bookings: Booking[] = [];
  reports: Report[] = [];
  tides: TideEntry[] = [];
}

export type Context = { state: SchoolState; actor: Account; token: string; now: Date };
export type Route = { endpoint: Endpoint; handle: (context: Context, input: never) => unknown };

export function defineRoute<Definition extends Endpoint>(
  endpoint: Definition,
  handle: (context: Context, input: EndpointInput<Definition>) => EndpointOutput<Definition>,
): Route {
  return { endpoint, handle };
}

export function getById<Item extends { id: string }>(items: Item[], id: string | undefined): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new DomainError("not_found");
  return item;
}

export function insertItem<Item extends { id: string }>(
  items: Item[],
  fields: Omit<NoInfer<Item>, "id">,
): Item {
  const item = { ...fields, id: crypto.randomUUID() } as Item;
  items.push(item);
  return item;
}
