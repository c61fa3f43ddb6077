import DateTimePicker from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";

import type { CalendarProps, DatePicker } from "./date-picker";
import { toLocalNoon } from "./local-date";

const IOS_LOCALES = { pt: "pt-BR", en: "en-GB" };

// Dates go in and come out in the phone's zone, so the day tapped is the day returned in any zone.
function SystemCalendar(props: CalendarProps): ReactNode {
  const { label, value, minimumDate, maximumDate, language, accentColor } = props;
  // Android reopens its dialog, losing the selection, whenever a callback's identity changes.
  const [callbacks] = useState({
    onValueChange: (_event: unknown, date: Date) => props.onChange(format(date, "yyyy-MM-dd")),
    onDismiss: props.onDismiss,
  });

  return (
    <DateTimePicker
      {...callbacks}
      accessibilityLabel={label}
      mode="date"
      display={Platform.OS === "ios" ? "inline" : "default"}
      locale={IOS_LOCALES[language]}
      accentColor={accentColor}
      value={toLocalNoon(value)}
      minimumDate={minimumDate ? toLocalNoon(minimumDate) : undefined}
      maximumDate={maximumDate ? toLocalNoon(maximumDate) : undefined}
    />
  );
}

export const systemDatePicker: DatePicker = {
  presentation: Platform.OS === "ios" ? "inline" : "dialog",
  Calendar: SystemCalendar,
};
