import type { Confirmation, LessonOutcome } from "@remada/core/api/confirmation";
import { isCancellationTimely } from "@remada/core/rules/booking-rules";
import { hasStarted } from "@remada/core/rules/slot-rules";

import type { StoredSlot, StoredTemplate } from "./tables";

export type SlotPlan = { before: StoredSlot; after: StoredSlot; outcomes: LessonOutcome[] };

type Timing = Pick<StoredSlot, "start_time" | "duration_min">;
type Step = { changes: Partial<StoredSlot>; outcome?: LessonOutcome };

/** The template that covers the slot's date after the edit, and the one that did before it. */
type Coverage = { template?: StoredTemplate; previousTemplate?: StoredTemplate };

export function hasSameTiming(left: Timing, right: Timing): boolean {
  return left.start_time === right.start_time && left.duration_min === right.duration_min;
}

function planRemoval(slot: StoredSlot, choices: Confirmation): Step {
  // An earlier edit already removed or kept this slot.
  if (slot.template_id === null) return { changes: {} };
  if (slot.booked_count === 0) return { changes: { template_id: null, removed: true } };
  return {
    changes: { template_id: null, cancelled: choices.cancel_booked === true },
    outcome: "dropped",
  };
}

function planTiming(
  slot: StoredSlot,
  template: StoredTemplate,
  choices: Confirmation,
  now: Date,
): Step {
  const matchesTemplate = hasSameTiming(slot, template);
  if (matchesTemplate || slot.time_overridden) {
    return { changes: { time_overridden: !matchesTemplate, removed: hasStarted(slot, now) } };
  }

  const timing = { start_time: template.start_time, duration_min: template.duration_min };
  const movedSlot = { ...slot, ...timing };
  if (slot.booked_count === 0) {
    return {
      changes: hasStarted(movedSlot, now) ? { removed: true } : { ...timing, removed: false },
    };
  }
  if (!isCancellationTimely(slot, now) || !isCancellationTimely(movedSlot, now)) {
    return { changes: { time_overridden: true }, outcome: "unmovable" };
  }
  return { changes: choices.move_booked ? timing : { time_overridden: true }, outcome: "movable" };
}

function planCapacity(
  slot: StoredSlot,
  template: StoredTemplate,
  previousTemplate?: StoredTemplate,
): Step {
  if (slot.capacity_overridden) return { changes: {} };
  const capacity = Math.max(template.capacity, slot.booked_count);
  const isNewFloor =
    capacity > template.capacity && template.capacity !== previousTemplate?.capacity;
  return { changes: { capacity }, outcome: isNewFloor ? "capacity_floor" : undefined };
}

/** Computes what a timetable edit does to one slot, which is removed or has not started. */
export function planSlot(
  slot: StoredSlot,
  { template, previousTemplate }: Coverage,
  choices: Confirmation,
  now: Date,
): SlotPlan {
  const steps: Step[] = template
    ? [
        { changes: { template_id: template.id } },
        { changes: slot.teacher_overridden ? {} : { teacher_id: template.teacher_id } },
        planTiming(slot, template, choices, now),
        planCapacity(slot, template, previousTemplate),
      ]
    : [planRemoval(slot, choices)];
  return {
    before: slot,
    after: steps.reduce((after, step) => ({ ...after, ...step.changes }), slot),
    outcomes: steps.flatMap((step) => step.outcome ?? []),
  };
}
