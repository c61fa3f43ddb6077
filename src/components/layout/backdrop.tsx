import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePalette } from "@/hooks/use-palette";

const SCENES = {
  light: require("@/assets/scene-light.png"),
  dark: require("@/assets/scene-dark.png"),
};

/** Draws the scene behind every screen, and keeps content clear of the status bar. */
export function Backdrop({ children }: PropsWithChildren): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const scene = useColorScheme() === "dark" ? SCENES.dark : SCENES.light;
  return (
    <LinearGradient colors={usePalette().sky} locations={[0, 0.55]} style={styles.fill}>
      <StatusBar style="auto" />
      <View aria-hidden style={styles.scene}>
        <Image source={scene} contentPosition="top" style={styles.fill} />
      </View>
      <View style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {children}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scene: { position: "absolute", left: 0, right: 0, bottom: 0, height: "42%" },
});
