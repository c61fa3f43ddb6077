import type { Handover } from "@remada/core/api/confirmation";
import { inArray } from "drizzle-orm";

import type { Context } from "../context";
import type { Database } from "../database/connection";
import { doClassesOverlap, toWeeklyClass, type WeeklyClass } from "./conflicts";
import { listCurrentTemplates, listEditableSlots } from "./current-timetable";
import { slots, slotTemplates } from "./tables";
import { assertTeacher, listTeachers } from "./teachers";

type HandoverPlan = { templateIds: string[]; slotIds: string[]; summary: Handover };

/** Finds the templates and coming slots of a departing teacher. Returns null if there are none. */
export async function planHandover(
  context: Context,
  teacherId: string,
): Promise<HandoverPlan | null> {
  const allTemplates = await listCurrentTemplates(context);
  const allSlots = await listEditableSlots(context);
  const ownTemplates = allTemplates.filter((template) => template.teacher_id === teacherId);
  const ownSlots = allSlots.filter((slot) => slot.teacher_id === teacherId);
  if (ownTemplates.length === 0 && ownSlots.length === 0) return null;

  const scheduledClasses = [
    ...allTemplates.filter((template) => template.active),
    ...allSlots.filter((slot) => !slot.removed && !slot.cancelled).map(toWeeklyClass),
  ];
  const getClasses = (id: string): WeeklyClass[] =>
    scheduledClasses.filter((scheduled) => scheduled.teacher_id === id);
  const ownClasses = getClasses(teacherId);
  const candidates = (await listTeachers(context.db)).map((teacher) => ({
    ...teacher,
    has_overlap: getClasses(teacher.id).some((other) =>
      ownClasses.some((own) => doClassesOverlap(own, other)),
    ),
  }));

  return {
    templateIds: ownTemplates.map((template) => template.id),
    slotIds: ownSlots.map((slot) => slot.id),
    summary: {
      template_count: ownTemplates.length,
      slot_count: ownSlots.filter((slot) => !slot.removed).length,
      candidates,
    },
  };
}

export async function applyHandover(
  db: Database,
  plan: HandoverPlan,
  teacherId: string | null,
): Promise<void> {
  await assertTeacher(db, teacherId, "replacement_teacher_id");
  const changes = { teacher_id: teacherId };
  await db.update(slotTemplates).set(changes).where(inArray(slotTemplates.id, plan.templateIds));
  await db.update(slots).set(changes).where(inArray(slots.id, plan.slotIds));
}
