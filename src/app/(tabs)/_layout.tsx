import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { CapsuleTabBar } from "@/components/navigation/capsule-tab-bar";
import { useCurrentUser } from "@/hooks/use-current-user";

export default function TabsLayout(): ReactNode {
  const isStudent = useCurrentUser().role === "student";
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <CapsuleTabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Protected guard={isStudent}>
        <Tabs.Screen name="lessons" />
      </Tabs.Protected>
      <Tabs.Protected guard={!isStudent}>
        <Tabs.Screen name="students" />
      </Tabs.Protected>
      <Tabs.Screen name="reports" />
      <Tabs.Screen name="tides" />
      <Tabs.Screen name="profile" />
    </Tabs>
  );
}
