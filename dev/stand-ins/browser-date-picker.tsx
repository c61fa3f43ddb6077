import type { ReactNode } from "react";

import { usePalette } from "@/hooks/use-palette";
import type { CalendarProps, DatePicker } from "@/lib/date-picker/date-picker";
import { radius, size, space } from "@/theme/metrics";
import { textStyles } from "@/theme/text-styles";

function BrowserCalendar({
  label,
  value,
  minimumDate,
  maximumDate = "2099-12-31",
  onChange,
}: CalendarProps): ReactNode {
  const palette = usePalette();
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        height: size.field,
        paddingInline: space.md,
        border: `1px solid ${palette.outline}`,
        borderRadius: radius.field,
        background: palette.field,
        color: palette.text,
        colorScheme: "light dark",
        font: `${textStyles.body.fontSize}px ${textStyles.body.fontFamily}`,
      }}
    />
  );
}

export const browserDatePicker: DatePicker = { presentation: "inline", Calendar: BrowserCalendar };
