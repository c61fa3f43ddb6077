import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { useCurrentUser, useIsSignedIn } from "@/hooks/use-current-user";
import { FADE_DURATION_MS } from "@/theme/metrics";

const SIGNED_IN_ROUTES = [
  "(tabs)",
  "slots/[id]/index",
  "notices",
  "password",
  "reports/new",
  "reports/[id]",
];
const STUDENT_OR_ADMIN_ROUTES = ["users/[id]/credits"];
const STAFF_ROUTES = ["users/[id]/index", "unmarked"];
const ADMIN_ROUTES = [
  "users/new",
  "users/import",
  "users/[id]/edit",
  "users/[id]/grant",
  "users/[id]/history",
  "users/[id]/packages/[packageId]",
  "slots/new",
  "slots/[id]/book",
  "slots/[id]/cancel",
  "timetable/index",
  "timetable/new",
  "timetable/copy",
  "timetable/[id]/index",
  "timetable/[id]/delete",
  "close-days",
  "affected",
  "edit-tides",
];

function renderScreens(names: string[]): ReactNode {
  return names.map((name) => <Stack.Screen key={name} name={name} />);
}

export function RootStack(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const { role } = useCurrentUser();
  const theme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  // Screens are transparent over one backdrop, so a slide would overlap their content.
  const animation = useReducedMotion() ? "none" : "fade";

  return (
    <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background: "transparent" } }}>
      <Stack
        screenOptions={{
          headerShown: false,
          animation,
          animationDuration: FADE_DURATION_MS,
          animationMatchesGesture: true,
        }}
      >
        <Stack.Protected guard={isSignedIn}>
          {renderScreens(SIGNED_IN_ROUTES)}
          <Stack.Protected guard={role !== "teacher"}>
            {renderScreens(STUDENT_OR_ADMIN_ROUTES)}
          </Stack.Protected>
          <Stack.Protected guard={role !== "student"}>
            {renderScreens(STAFF_ROUTES)}
          </Stack.Protected>
          <Stack.Protected guard={role === "admin"}>{renderScreens(ADMIN_ROUTES)}</Stack.Protected>
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>{renderScreens(["sign-in"])}</Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
