import { dateField, weekdayField } from "@remada/core/input/fields";
import { getWeekday } from "@remada/core/rio-time";
import { useLocalSearchParams } from "expo-router";

import { useToday } from "./use-now";

export function useRouteId(name: "id" | "packageId" = "id"): string {
  return String(useLocalSearchParams()[name]);
}

/** Returns the `date` parameter, or today if it is missing or invalid. */
export function useRouteDate(): string {
  return dateField.catch(useToday()).parse(useLocalSearchParams().date);
}

/** Returns the `weekday` parameter, or today's weekday if it is missing or invalid. */
export function useRouteWeekday(): number {
  return weekdayField.catch(getWeekday(useToday())).parse(Number(useLocalSearchParams().weekday));
}
