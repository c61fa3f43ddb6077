import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";

import { usePalette } from "@/hooks/use-palette";
import { radius, size, space } from "@/theme/metrics";
import type { Tone } from "@/theme/palette";

import type { IconName } from "./icon";
import { IconLine } from "./icon-line";
import { Column, Row } from "./stack";

const DEFAULT_ICONS: Record<Tone, IconName> = {
  muted: "information-circle",
  good: "checkmark-circle",
  caution: "alert-circle",
  bad: "alert-circle",
};

type CalloutProps = { tone: Tone; message: string; icon?: IconName; action?: ReactNode };

/** An opaque one-line message that screen readers announce. */
export function Callout({
  tone,
  message,
  icon = DEFAULT_ICONS[tone],
  action,
}: CalloutProps): ReactNode {
  const palette = usePalette();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Row
      role="alert"
      wraps
      style={[
        styles.callout,
        { backgroundColor: palette.fills[tone], borderColor: palette.hairline },
      ]}
    >
      <Column fills preferredWidth={180} style={styles.message}>
        <IconLine icon={icon} text={message} color={tone} />
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: {
    minHeight: size.target,
    rowGap: 0,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  message: { paddingVertical: space.md },
});
