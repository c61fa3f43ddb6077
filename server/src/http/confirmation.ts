import type { ChangeEffect } from "@remada/core/api/confirmation";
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
