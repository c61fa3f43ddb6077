import type {
  AffectedList,
  AffectedStudent,
  Confirmation,
  Conflict,
} from "@remada/core/api/confirmation";
import type {
  SlotTemplate,
  TemplateChanges,
  TemplateDeletion,
} from "@remada/core/api/slot-templates";
import { createFieldError } from "@remada/core/errors";
import { addDays, getRioDate } from "@remada/core/rio-time";
import { eq } from "drizzle-orm";

import type { Context } from "../context";
import type { Database } from "../database/connection";
import { requireRow } from "../database/queries";
import { applySlotPlans } from "./apply-plans";
import {
  findTemplateConflicts,
  listEditableSlots,
  listTemplates,
  type NamedTemplate,
} from "./current-timetable";
import { generateSlots } from "./generation";
import { assertValidSeason, coversDate, doSeasonsOverlap } from "./seasons";
import { planSlot } from "./slot-plan";
import { slots, slotTemplates, type StoredSlot, type StoredTemplate } from "./tables";
import { assertTeacher } from "./teachers";

/** A weekly class as it was before the edit. */
type SeriesSnapshot = { seriesId: string; templates: StoredTemplate[]; slots: StoredSlot[] };

const SCHEDULING_FIELDS = [
  "weekday",
  "start_time",
  "duration_min",
  "teacher_id",
  "active",
  "first_date",
  "last_date",
] as const;

function getTemplate(db: Database, templateId: string): Promise<NamedTemplate> {
  return listTemplates(db, eq(slotTemplates.id, templateId)).then(requireRow);
}

async function readSeries(context: Context, seriesId: string): Promise<SeriesSnapshot> {
  return {
    seriesId,
    templates: await listTemplates(context.db, eq(slotTemplates.series_id, seriesId)),
    slots: await listEditableSlots(context, eq(slots.series_id, seriesId)),
  };
}

/** Brings the slots of `snapshot` in line with the series' templates as they are now stored. */
async function reconcileSeries(
  context: Context,
  snapshot: SeriesSnapshot,
  choices: Confirmation,
  conflicts: Conflict[] = [],
): Promise<AffectedStudent[]> {
  const { db, now } = context;
  const templates = await listTemplates(db, eq(slotTemplates.series_id, snapshot.seriesId));
  const plans = snapshot.slots.map((slot) => {
    const template = templates.find((candidate) => coversDate(candidate, slot.date));
    const previousTemplate = snapshot.templates.find(({ id }) => id === slot.template_id);
    return planSlot(slot, { template, previousTemplate }, choices, now);
  });
  const affected = await applySlotPlans(context, plans, conflicts, choices.confirm);
  await generateSlots(db, templates, now);
  return affected;
}

/** Returns the date at which to split `template`, or null if the change covers all that is left. */
function getSplitDate(
  template: StoredTemplate,
  effectiveFrom: string | null | undefined,
  now: Date,
): string | null {
  if (!effectiveFrom) return null;
  const today = getRioDate(now);
  if (effectiveFrom < today) throw createFieldError("effective_from", "in_past");
  if (template.last_date && effectiveFrom > template.last_date) {
    throw createFieldError("effective_from", "after_last_date");
  }
  return effectiveFrom > today && effectiveFrom > (template.first_date ?? today)
    ? effectiveFrom
    : null;
}

async function endSeasonBefore(db: Database, templateId: string, date: string): Promise<void> {
  await db
    .update(slotTemplates)
    .set({ last_date: addDays(date, -1) })
    .where(eq(slotTemplates.id, templateId));
}

export async function updateTemplate(
  context: Context,
  templateId: string,
  { effective_from, confirm, move_booked, cancel_booked, ...changes }: TemplateChanges,
): Promise<SlotTemplate & AffectedList> {
  const { db, now } = context;
  const before = await getTemplate(db, templateId);
  const snapshot = await readSeries(context, before.series_id);
  const splitDate = getSplitDate(before, effective_from, now);

  const after = { ...before, ...changes };
  const isRescheduled = SCHEDULING_FIELDS.some((field) => after[field] !== before[field]);
  if (splitDate) {
    after.id = crypto.randomUUID();
    if (!after.first_date || after.first_date < splitDate) after.first_date = splitDate;
  }
  assertValidSeason(after, now);
  if (
    snapshot.templates.some((other) => other.id !== templateId && doSeasonsOverlap(other, after))
  ) {
    throw createFieldError(
      after.last_date === before.last_date ? "first_date" : "last_date",
      "season_overlap",
    );
  }
  await assertTeacher(db, after.teacher_id);

  if (splitDate) {
    await endSeasonBefore(db, templateId, splitDate);
    await db.insert(slotTemplates).values(after);
  } else {
    await db.update(slotTemplates).set(after).where(eq(slotTemplates.id, templateId));
  }
  const conflicts = isRescheduled ? await findTemplateConflicts(context, [after]) : [];
  const choices = { confirm, move_booked, cancel_booked };
  const affected = await reconcileSeries(context, snapshot, choices, conflicts);
  return { ...(await getTemplate(db, after.id)), affected };
}

export async function deleteTemplate(
  context: Context,
  templateId: string,
  { effective_from, ...choices }: TemplateDeletion,
): Promise<AffectedList> {
  const { db, now } = context;
  const template = await getTemplate(db, templateId);
  const snapshot = await readSeries(context, template.series_id);
  const splitDate = getSplitDate(template, effective_from, now);

  if (splitDate) await endSeasonBefore(db, templateId, splitDate);
  else await db.delete(slotTemplates).where(eq(slotTemplates.id, templateId));
  return { affected: await reconcileSeries(context, snapshot, choices) };
}
