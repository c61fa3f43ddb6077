import type { ChangeEffect, LessonEffect, LessonOutcome } from "@remada/core/api/confirmation";
import type { LessonReference } from "@remada/core/api/notices";
import { DomainError } from "@remada/core/errors";

import { hashText } from "./digest";

const NO_EFFECT: ChangeEffect = {
  lessons: [],
  conflicts: [],
  moved_empty_count: 0,
  removed_empty_count: 0,
  handover: null,
};

/** Throws confirmation_required, rolling the write back, unless `confirm` is the effect's digest. */
export function requireConfirmation(partialEffect: Partial<ChangeEffect>, confirm?: string): void {
  const effect = { ...NO_EFFECT, ...partialEffect };
  if (effect.lessons.length === 0 && effect.conflicts.length === 0 && !effect.handover) return;
  const digest = hashText(JSON.stringify(effect));
  if (confirm !== digest) {
    throw new DomainError("confirmation_required", { ...effect, confirm: digest });
  }
}

type BookedStudent = LessonReference & { student_id: string; name: string };

/** Groups bookings by slot for a confirmation. */
export function toLessonEffects(bookings: BookedStudent[], outcome: LessonOutcome): LessonEffect[] {
  const lessons = new Map<string, LessonEffect>();
  for (const { slot_id, date, start_time, student_id, name } of bookings) {
    const lesson = lessons.get(slot_id) ?? { slot_id, date, start_time, outcome, students: [] };
    lesson.students.push({ id: student_id, name });
    lessons.set(slot_id, lesson);
  }
  return [...lessons.values()];
}
