import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/use-palette";
import { radius } from "@/theme/metrics";

import { AccentFill } from "./accent-fill";
import { Card } from "./card";
import type { TouchableProps } from "./touchable";

type ToggleProps = Pick<TouchableProps, "isWrite" | "disabled"> & {
  label: string;
  hint: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** A switch whose whole row is the touch target. */
export function Toggle({ label, hint, isOn, onChange, ...touchableProps }: ToggleProps): ReactNode {
  const palette = usePalette();
  return (
    <Card
      role="switch"
      aria-checked={isOn}
      title={label}
      subtitle={hint}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, { backgroundColor: palette.outline }, isOn && styles.trackOn]}>
          {isOn && <AccentFill />}
          <View
            style={[styles.thumb, { backgroundColor: isOn ? palette.ink : palette.switchThumb }]}
          />
        </View>
      }
      {...touchableProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 4, borderRadius: radius.capsule, overflow: "hidden" },
  trackOn: { alignItems: "flex-end" },
  thumb: { width: 24, height: 24, borderRadius: radius.capsule },
});
