import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import { tickClock } from "@/store/clock-store";

/** Updates the clock and refetches stale data when the app returns to the foreground. */
export function ForegroundMonitor(): null {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      tickClock();
      focusManager.setFocused(state === "active");
    });
    return () => subscription.remove();
  }, []);
  return null;
}
