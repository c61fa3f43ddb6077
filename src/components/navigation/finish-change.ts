import type { AffectedList } from "@remada/core/api/confirmation";
import { router } from "expo-router";

import { showToast } from "@/components/ui/toast";
import { setAffectedStudents } from "@/store/follow-up-store";

import { goBack } from "./go-back";

/** Leaves a saved form. If bookings were cancelled or moved, it ends on the list of their students. */
export function finishChange(message: string, { affected }: AffectedList = { affected: [] }): void {
  showToast(message);
  if (affected.length === 0) return goBack();
  setAffectedStudents(affected);
  router.replace("/affected");
}
