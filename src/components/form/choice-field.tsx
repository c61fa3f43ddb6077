import type { ReactNode } from "react";

import { ChipGroup, type ChipOption } from "@/components/ui/chip";
import { FieldFrame } from "@/components/ui/field";
import { useFormField } from "@/hooks/use-schema-form";

type Choice = string | number | null;

type ChoiceFieldProps = {
  name: string;
  label: string;
  options: ChipOption<Choice>[];
  /** Lets a second tap clear the choice. */
  isOptional?: boolean;
  isCompact?: boolean;
};

/** Chips bound to a form field. If the field holds an array, several can be chosen. */
export function ChoiceField({
  name,
  label,
  options,
  isOptional,
  isCompact,
}: ChoiceFieldProps): ReactNode {
  const { value, error, setValue } = useFormField<Choice | Choice[]>(name);

  function toggleChoice(choice: Choice): void {
    if (!Array.isArray(value)) setValue(isOptional && value === choice ? null : choice);
    else if (value.includes(choice)) setValue(value.filter((item) => item !== choice));
    else setValue([...value, choice]);
  }

  return (
    <FieldFrame label={label} error={error}>
      <ChipGroup
        label={label}
        options={options}
        selection={value}
        onSelect={toggleChoice}
        isCompact={isCompact}
      />
    </FieldFrame>
  );
}
