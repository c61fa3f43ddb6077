import { useState } from "react";

import { useToday } from "./use-now";

/** Holds a selected date. When Rio's date changes, a selection that is now past moves to today. */
export function useSelectedDate(): [string, (date: string) => void] {
  const today = useToday();
  const [selection, setSelection] = useState<{ date: string; selectedOn: string }>();
  const isCurrent = selection && (selection.selectedOn === today || selection.date >= today);
  return [isCurrent ? selection.date : today, (date) => setSelection({ date, selectedOn: today })];
}
