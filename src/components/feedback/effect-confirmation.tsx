import type { ChangeEffect, Confirmation, LessonOutcome } from "@remada/core/api/confirmation";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { OptionList } from "@/components/ui/option-list";
import type { WriteState } from "@/hooks/mutations/use-write";

import { EffectSummary } from "./effect-summary";
import { ErrorCallout } from "./error-callout";

const CHOICES_BY_OUTCOME = [
  ["movable", "move_booked"],
  ["dropped", "cancel_booked"],
  ["started", "cancel_started"],
] as const satisfies [LessonOutcome, keyof Confirmation][];

type EffectConfirmationProps = { effect: ChangeEffect; write: WriteState };

/** Shows what a change would do and collects the admin's choices. Every default keeps bookings. */
export function EffectConfirmation({ effect, write }: EffectConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const [choices, setChoices] = useState<Confirmation>({});
  const openChoices = CHOICES_BY_OUTCOME.filter(([outcome]) =>
    effect.lessons.some((lesson) => lesson.outcome === outcome),
  );

  return (
    <>
      <EffectSummary effect={effect} />
      {openChoices.map(([, field]) => (
        <OptionList
          key={field}
          label={t("confirm.bookedLessons")}
          options={[
            { value: false, label: t(`confirm.${field}.keep`), description: t("confirm.keepHint") },
            { value: true, label: t(`confirm.${field}.apply`) },
          ]}
          selection={choices[field] ?? false}
          onSelect={(value) => setChoices({ ...choices, [field]: value })}
        />
      ))}
      {effect.handover && (
        <OptionList<string | null>
          label={t("confirm.replacement")}
          options={[
            { value: null, label: t("slot.noTeacher") },
            ...effect.handover.candidates.map(({ id, name, has_overlap }) => ({
              value: id,
              label: name,
              description: has_overlap ? t("confirm.replacementOverlap") : undefined,
            })),
          ]}
          selection={choices.replacement_teacher_id ?? null}
          onSelect={(replacement_teacher_id) => setChoices({ ...choices, replacement_teacher_id })}
        />
      )}
      <ErrorCallout error={write.error} onRetry={write.retry} />
      <Button
        isWrite
        label={t("confirm.submit")}
        isBusy={write.isPending}
        onPress={() => write.confirm(choices)}
      />
    </>
  );
}
