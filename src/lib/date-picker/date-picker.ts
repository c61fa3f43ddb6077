import type { Language } from "@remada/core/api/profile";
import type { ComponentType } from "react";

/** All dates are YYYY-MM-DD. */
export type CalendarProps = {
  label: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  language: Language;
  accentColor: string;
  onChange: (date: string) => void;
  onDismiss: () => void;
};

export type DatePicker = {
  /** A "dialog" has its own window and buttons. An "inline" calendar goes in the app's sheet. */
  presentation: "dialog" | "inline";
  Calendar: ComponentType<CalendarProps>;
};
