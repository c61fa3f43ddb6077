import type { NewTemplates, SlotTemplate, WeekdayCopy } from "@remada/core/api/slot-templates";
import { createFieldError, DomainError } from "@remada/core/errors";
import { inArray } from "drizzle-orm";

import type { Context } from "../context";
import { requireConfirmation } from "../http/confirmation";
import { findTemplateConflicts, listCurrentTemplates, listTemplates } from "./current-timetable";
import { generateSlots } from "./generation";
import { assertValidSeason, filterCurrentTemplates } from "./seasons";
import { slotTemplates } from "./tables";
import { assertTeacher } from "./teachers";

const MAX_CURRENT_TEMPLATES = 500;

async function insertTemplates(
  context: Context,
  values: (typeof slotTemplates.$inferInsert)[],
  confirm?: string,
): Promise<SlotTemplate[]> {
  if (values.length === 0) return [];
  const { db, now } = context;
  const currentCount = await db.$count(slotTemplates, filterCurrentTemplates(now));
  if (currentCount + values.length > MAX_CURRENT_TEMPLATES) {
    throw new DomainError("too_many_templates", { limit: MAX_CURRENT_TEMPLATES });
  }
  const templates = await db.insert(slotTemplates).values(values).returning();
  requireConfirmation({ conflicts: await findTemplateConflicts(context, templates) }, confirm);
  await generateSlots(db, templates, now);
  const ids = templates.map((template) => template.id);
  return listTemplates(db, inArray(slotTemplates.id, ids));
}

export async function createTemplates(
  context: Context,
  { weekdays, confirm, ...fields }: NewTemplates,
): Promise<SlotTemplate[]> {
  assertValidSeason({ first_date: null, last_date: null, ...fields }, context.now);
  await assertTeacher(context.db, fields.teacher_id);
  const values = weekdays.map((weekday) => ({ ...fields, weekday }));
  return insertTemplates(context, values, confirm);
}

export async function copyWeekday(
  context: Context,
  { source_weekday, weekdays, confirm }: WeekdayCopy,
): Promise<SlotTemplate[]> {
  if (weekdays.includes(source_weekday)) throw createFieldError("weekdays", "invalid_value");
  const sources = (await listCurrentTemplates(context)).filter(
    ({ weekday }) => weekday === source_weekday,
  );
  const values = weekdays.flatMap((weekday) => {
    // The seasons of one class stay one series on the new weekday.
    const seriesIds = new Map(sources.map((source) => [source.series_id, crypto.randomUUID()]));
    return sources.map((source) => ({
      ...source,
      id: undefined,
      series_id: seriesIds.get(source.series_id),
      weekday,
    }));
  });
  return insertTemplates(context, values, confirm);
}
