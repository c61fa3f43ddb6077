import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "@/hooks/use-adapters";
import { usePalette } from "@/hooks/use-palette";
import type { CalendarProps } from "@/lib/date-picker/date-picker";
import { useLanguage } from "@/store/language-store";

import { Button } from "./button";
import { Sheet } from "./sheet";

type DatePromptProps = Pick<CalendarProps, "label" | "value" | "minimumDate" | "maximumDate"> & {
  onSelect: (date: string) => void;
  onClose: () => void;
};

/** Asks for one date with the platform's picker. It is open while mounted. */
export function DatePrompt({ onSelect, onClose, ...props }: DatePromptProps): ReactNode {
  const { t } = useTranslation();
  const { Calendar, presentation } = useAdapters().datePicker;
  const [draftDate, setDraftDate] = useState(props.value);
  const calendarProps = {
    ...props,
    language: useLanguage(),
    accentColor: usePalette().link,
    onDismiss: onClose,
  };

  function selectDate(date: string): void {
    onClose();
    onSelect(date);
  }

  if (presentation === "dialog") return <Calendar {...calendarProps} onChange={selectDate} />;
  return (
    <Sheet title={props.label} onClose={onClose}>
      <Calendar {...calendarProps} value={draftDate} onChange={setDraftDate} />
      <Button label={t("common.useDate")} onPress={() => selectDate(draftDate)} />
    </Sheet>
  );
}
