import type { Conflict } from "@remada/core/api/confirmation";
import type { SlotTemplate } from "@remada/core/api/slot-templates";
import { getRioDate } from "@remada/core/rio-time";
import { hasStarted } from "@remada/core/rules/slot-rules";
import { and, eq, getTableColumns, gte, isNull, not, or, type SQL } from "drizzle-orm";

import { profiles } from "../accounts/tables";
import type { Context } from "../context";
import type { Database } from "../database/connection";
import { findConflicts, toWeeklyClass } from "./conflicts";
import { filterCurrentTemplates } from "./seasons";
import { slots, slotTemplates, type StoredSlot, type StoredTemplate } from "./tables";

export type NamedTemplate = StoredTemplate & Pick<SlotTemplate, "teacher_name">;

export function listTemplates(db: Database, filter: SQL): Promise<NamedTemplate[]> {
  return db
    .select({ ...getTableColumns(slotTemplates), teacher_name: profiles.name })
    .from(slotTemplates)
    .leftJoin(profiles, eq(profiles.id, slotTemplates.teacher_id))
    .where(filter)
    .orderBy(
      slotTemplates.weekday,
      slotTemplates.start_time,
      slotTemplates.last_date,
      slotTemplates.id,
    );
}

export function listCurrentTemplates({ db, now }: Context): Promise<NamedTemplate[]> {
  return listTemplates(db, filterCurrentTemplates(now));
}

/** Lists the slots that an edit may change. A removed slot of today can return at a later time. */
export async function listEditableSlots({ db, now }: Context, filter?: SQL): Promise<StoredSlot[]> {
  const rows = await db
    .select()
    .from(slots)
    .where(and(gte(slots.date, getRioDate(now)), filter))
    .orderBy(slots.date, slots.start_time, slots.id);
  return rows.filter((slot) => slot.removed || !hasStarted(slot, now));
}

/** Checks saved templates against the other weekly classes and against exceptional slots. */
export async function findTemplateConflicts(
  context: Context,
  candidates: StoredTemplate[],
): Promise<Conflict[]> {
  const templates = (await listCurrentTemplates(context)).filter((template) => template.active);
  const exceptions = await listEditableSlots(
    context,
    and(
      or(isNull(slots.template_id), slots.time_overridden, slots.teacher_overridden),
      not(slots.removed),
      not(slots.cancelled),
    ),
  );
  return candidates
    .filter((candidate) => candidate.active)
    .flatMap((candidate) =>
      findConflicts(candidate, [
        ...templates.filter(({ series_id }) => series_id !== candidate.series_id),
        ...exceptions
          .filter(({ series_id }) => series_id !== candidate.series_id)
          .map(toWeeklyClass),
      ]),
    );
}
