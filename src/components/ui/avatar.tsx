import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/use-palette";
import { radius } from "@/theme/metrics";

import { ServerPhoto } from "./server-photo";
import { Typography } from "./typography";

type AvatarProps = { name: string; photoUrl?: string | null; isLarge?: boolean };

function getInitials(name: string): string {
  const [first, ...others] = name.split(" ").map(([initial]) => initial);
  return `${first ?? ""}${others.at(-1) ?? ""}`.toUpperCase();
}

export function Avatar({ name, photoUrl, isLarge }: AvatarProps): ReactNode {
  const diameter = isLarge ? 64 : 40;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: diameter, height: diameter, backgroundColor: usePalette().avatar },
      ]}
    >
      <Typography variant={isLarge ? "heading" : "label"} allowFontScaling={false}>
        {getInitials(name)}
      </Typography>
      {photoUrl ? <ServerPhoto url={photoUrl} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.capsule,
    overflow: "hidden",
  },
});
