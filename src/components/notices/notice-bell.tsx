import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { Dot } from "@/components/ui/status-pill";
import { useNotices } from "@/hooks/queries/use-notices";

export function NoticeBell(): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useNotices().data?.filter((notice) => !notice.read).length ?? 0;
  const label =
    unreadCount > 0 ? t("notices.bellUnread", { count: unreadCount }) : t("notices.title");
  return (
    <IconButton
      icon="notifications-outline"
      label={label}
      onPress={() => router.navigate("/notices")}
    >
      <View style={styles.badge}>{unreadCount > 0 && <Dot color="bad" />}</View>
    </IconButton>
  );
}

const styles = StyleSheet.create({ badge: { position: "absolute", top: 9, right: 9 } });
