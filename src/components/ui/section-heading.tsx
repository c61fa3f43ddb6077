import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { space } from "@/theme/metrics";

import { Column, Row } from "./stack";
import { Typography } from "./typography";

export function SectionHeading({
  title,
  action,
}: {
  title: string;
  action?: ReactNode;
}): ReactNode {
  return (
    <Row wraps style={styles.heading}>
      <Column fills>
        <Typography role="heading" variant="heading">
          {title}
        </Typography>
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.sm } });
