import type { ChipOption } from "@/components/ui/chip";
import { useFormatter } from "@/hooks/use-formatter";

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function useWeekdayOptions(): ChipOption<number>[] {
  const { formatWeekday, formatShortWeekday } = useFormatter();
  return WEEKDAYS_FROM_MONDAY.map((value) => ({
    value,
    label: formatShortWeekday(value),
    accessibleName: formatWeekday(value),
  }));
}
