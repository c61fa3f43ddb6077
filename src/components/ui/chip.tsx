import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { space } from "@/theme/metrics";

import { ControlSurface } from "./control-surface";
import { Icon, type IconName } from "./icon";
import { Row } from "./stack";
import type { TouchableProps } from "./touchable";
import { Typography } from "./typography";

type ChipProps = TouchableProps & {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  isCompact?: boolean;
};

export function Chip({
  label,
  icon,
  isSelected,
  isCompact,
  ...touchableProps
}: ChipProps): ReactNode {
  const color = isSelected ? "ink" : "text";
  return (
    <ControlSurface
      isAccent={isSelected}
      aria-checked={isSelected}
      style={[styles.chip, icon && styles.withIcon, isCompact && styles.compact]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Typography variant="label" color={color} maxFontSizeMultiplier={isCompact ? 1.2 : 2}>
        {label}
      </Typography>
    </ControlSurface>
  );
}

export type ChipOption<Value> = { value: Value; label: string; accessibleName?: string };

type ChipGroupProps<Value> = {
  label: string;
  options: ChipOption<Value>[];
  /** An array makes the group a multiple choice. */
  selection: Value | Value[];
  onSelect: (value: Value) => void;
} & Pick<ChipProps, "isCompact" | "isWrite">;

export function ChipGroup<Value>({
  label,
  options,
  selection,
  onSelect,
  ...chipProps
}: ChipGroupProps<Value>): ReactNode {
  const isMultiple = Array.isArray(selection);
  return (
    <Row
      role={isMultiple ? "group" : "radiogroup"}
      aria-label={label}
      gap="sm"
      style={chipProps.isCompact && styles.compactGroup}
      wraps
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={isMultiple ? "checkbox" : "radio"}
          label={option.label}
          aria-label={option.accessibleName}
          isSelected={isMultiple ? selection.includes(option.value) : selection === option.value}
          onPress={() => onSelect(option.value)}
          {...chipProps}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  withIcon: { paddingHorizontal: space.md, gap: 6 },
  compact: { paddingHorizontal: space.xs, flexBasis: "13.7%" },
  // Seven 44-point chips fit inside a panel on a 390-point screen.
  compactGroup: { columnGap: 2 },
});
