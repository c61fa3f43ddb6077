import type { ReactNode } from "react";

import { Card } from "./card";
import { Icon } from "./icon";
import { Column } from "./stack";

type Option<Value> = { value: Value; label: string; description?: string };

type OptionListProps<Value> = {
  label: string;
  options: Option<Value>[];
  selection: Value | undefined;
  onSelect: (value: Value) => void;
};

export function OptionList<Value>({
  label,
  options,
  selection,
  onSelect,
}: OptionListProps<Value>): ReactNode {
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {options.map((option) => {
        const isSelected = option.value === selection;
        return (
          <Card
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            isHighlighted={isSelected}
            leading={<Icon name={isSelected ? "radio-button-on" : "radio-button-off"} />}
            title={option.label}
            subtitle={option.description}
            onPress={() => onSelect(option.value)}
          />
        );
      })}
    </Column>
  );
}
