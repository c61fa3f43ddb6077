import type { Slot } from "@remada/core/api/slots";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Row } from "@/components/ui/stack";
import { Typography } from "@/components/ui/typography";
import { usePalette } from "@/hooks/use-palette";
import { radius } from "@/theme/metrics";

// Above this capacity the segments are too thin to separate, so they join into one bar.
const MAX_SEPARATE_SEGMENTS = 10;

export function OccupancyBar({ slot: { booked_count, capacity } }: { slot: Slot }): ReactNode {
  const palette = usePalette();
  const isSegmented = capacity <= MAX_SEPARATE_SEGMENTS;
  return (
    <Row gap="sm">
      <View style={[styles.bar, isSegmented && styles.segmentedBar]}>
        {Array.from({ length: capacity }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              isSegmented && styles.roundedSegment,
              { backgroundColor: index < booked_count ? palette.accent : palette.hairline },
            ]}
          />
        ))}
      </View>
      <Typography variant="caption" color="muted" style={styles.count}>
        {booked_count}/{capacity}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexShrink: 1,
    width: 72,
    height: 6,
    borderRadius: radius.capsule,
    overflow: "hidden",
  },
  segmentedBar: { gap: 3 },
  segment: { flex: 1 },
  roundedSegment: { borderRadius: radius.capsule },
  count: { flexShrink: 0 },
});
