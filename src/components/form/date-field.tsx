import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { DatePrompt } from "@/components/ui/date-prompt";
import { FieldFrame, InputBox } from "@/components/ui/field";
import { IconLine } from "@/components/ui/icon-line";
import { Touchable } from "@/components/ui/touchable";
import { useFormatter } from "@/hooks/use-formatter";
import { useToday } from "@/hooks/use-now";
import { useFormField } from "@/hooks/use-schema-form";
import { space } from "@/theme/metrics";

import { FieldAccessory } from "./text-field";

type DateFieldProps = {
  name: string;
  label: string;
  hint?: string;
  /** What an empty value means. Its presence makes the field optional. */
  emptyLabel?: string;
  /** Defaults to today. */
  minimumDate?: string;
  maximumDate?: string;
};

export function DateField({
  name,
  label,
  hint,
  emptyLabel,
  minimumDate,
  maximumDate,
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatter();
  const today = useToday();
  const firstDate = minimumDate ?? today;
  const { value, error, setValue } = useFormField<string | null>(name);
  const [isPicking, setIsPicking] = useState(false);
  const text = value ? formatFullDate(value) : (emptyLabel ?? "");

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputBox hasError={error !== undefined}>
        <Touchable aria-label={`${label}: ${text}`} onPress={openPicker} style={styles.value}>
          <IconLine
            icon="calendar-outline"
            variant="body"
            color={value ? "text" : "muted"}
            text={text}
          />
        </Touchable>
        {value && emptyLabel ? (
          <FieldAccessory
            label={t("form.clear", { label })}
            icon="close"
            onPress={() => setValue(null)}
          />
        ) : null}
      </InputBox>
      {isPicking && (
        <DatePrompt
          label={label}
          value={value && value > firstDate ? value : firstDate}
          minimumDate={firstDate}
          maximumDate={maximumDate}
          onSelect={setValue}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingHorizontal: space.md } });
