import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { space } from "@/theme/metrics";

import { Icon, type IconName } from "./icon";
import { Panel } from "./panel";
import { Typography } from "./typography";

type MessagePanelProps = { icon: IconName; title: string; hint?: string; children?: ReactNode };

/** The empty or error state. `children` is the next action. */
export function MessagePanel({ icon, title, hint, children }: MessagePanelProps): ReactNode {
  return (
    <Panel style={styles.panel}>
      <Icon name={icon} size={32} color="link" />
      <Typography variant="strong" isCentered>
        {title}
      </Typography>
      {hint ? (
        <Typography variant="detail" color="muted" isCentered>
          {hint}
        </Typography>
      ) : null}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { alignItems: "center", padding: space.xl } });
