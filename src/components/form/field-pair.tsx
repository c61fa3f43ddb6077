import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/ui/stack";

/** Two short fields side by side. */
export function FieldPair({
  children: [left, right],
}: {
  children: [ReactNode, ReactNode];
}): ReactNode {
  return (
    <Row wraps style={styles.pair}>
      <Column fills>{left}</Column>
      <Column fills>{right}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: "flex-start" } });
