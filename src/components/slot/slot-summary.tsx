import type { Slot } from "@remada/core/api/slots";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CreditSummary } from "@/components/credits/credit-summary";
import { Avatar } from "@/components/ui/avatar";
import { Panel } from "@/components/ui/panel";
import { Column, Row } from "@/components/ui/stack";
import { Typography } from "@/components/ui/typography";
import { useCurrentUser } from "@/hooks/use-current-user";
import { usePalette } from "@/hooks/use-palette";

import { OccupancyBar } from "./occupancy-bar";

export function SlotSummary({ slot }: { slot: Slot }): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  return (
    <Panel>
      <Row>
        <Avatar name={slot.teacher_name ?? "?"} />
        <Column fills>
          <Typography variant="label">{slot.teacher_name ?? t("slot.teacherPending")}</Typography>
          <Typography variant="caption" color="muted">
            {t("roles.teacher")}
          </Typography>
        </Column>
      </Row>
      <View style={[styles.divider, { backgroundColor: usePalette().hairline }]} />
      <Row wraps style={styles.figures}>
        <Column fills>
          <Typography variant="heading">
            {t("slot.freePlaces", { count: slot.capacity - slot.booked_count })}
          </Typography>
          <OccupancyBar slot={slot} />
        </Column>
        {role === "student" && <CreditSummary />}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ divider: { height: 1 }, figures: { alignItems: "flex-start" } });
