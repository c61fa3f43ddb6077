import type { BottomTabBarProps } from "expo-router/js-tabs";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from "react-native-reanimated";

import { AccentFill } from "@/components/ui/accent-fill";
import { Icon } from "@/components/ui/icon";
import { Panel } from "@/components/ui/panel";
import { Touchable } from "@/components/ui/touchable";
import { Typography } from "@/components/ui/typography";
import { usePalette } from "@/hooks/use-palette";
import { radius, size, space } from "@/theme/metrics";

import { useBottomMargin } from "./tab-insets";

const NARROW_PILL_WIDTH = 64;

const TAB_ICONS = {
  index: "calendar",
  lessons: "ticket",
  students: "people",
  reports: "chatbubbles",
  tides: "water",
  profile: "person-circle",
} as const;

export function CapsuleTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const bottom = useBottomMargin();
  const [rowWidth, setRowWidth] = useState(0);
  const { index: activeIndex, routes } = state;
  const pillWidth = rowWidth / routes.length;
  const pillIndex = useDerivedValue(() =>
    withSpring(activeIndex, { duration: 300, dampingRatio: 0.85 }),
  );
  const pillPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: pillIndex.value * pillWidth }],
  }));
  // Android has no blur, so rows would be legible through a translucent bar.
  const backgroundColor = Platform.OS === "android" ? palette.surface : palette.panel;

  return (
    <View style={[styles.dock, { bottom }]}>
      <Panel style={[styles.capsule, { backgroundColor }]}>
        <View
          role="tablist"
          style={styles.row}
          onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
        >
          <Animated.View style={[styles.pill, { width: pillWidth }, pillPosition]}>
            <AccentFill />
          </Animated.View>
          {routes.map((route, index) => {
            const name = route.name as keyof typeof TAB_ICONS;
            const isActive = index === activeIndex;
            const color = isActive ? "ink" : "muted";
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-selected={isActive}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <Icon
                  name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                  color={color}
                />
                <Typography
                  variant={isActive ? "badge" : "caption"}
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={pillWidth < NARROW_PILL_WIDTH && styles.narrowLabel}
                  maxFontSizeMultiplier={1.2}
                >
                  {t(`tabs.${name}`)}
                </Typography>
              </Touchable>
            );
          })}
        </View>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: "absolute",
    left: space.md,
    right: space.md,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  capsule: {
    width: "100%",
    maxWidth: 480,
    height: size.tabBar,
    padding: 5,
    borderRadius: radius.capsule,
  },
  row: { flex: 1, flexDirection: "row" },
  pill: {
    position: "absolute",
    top: 0,
    bottom: 0,
    borderRadius: radius.capsule,
    overflow: "hidden",
  },
  narrowLabel: { fontSize: 10 },
  tab: { flex: 1, alignItems: "center" },
});
