import { type Notice, noticeSchema } from "@remada/core/api/notices";
import * as BackgroundTask from "expo-background-task";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

import type { NoticeText, NotificationCenter } from "./notification-center";

const TASK_NAME = "collect-notices";
const CHANNEL_ID = "notices";
// The shortest interval that Android's WorkManager accepts.
const BACKGROUND_INTERVAL_MINUTES = 15;

/** Call at module scope: the system starts a background task without rendering the app. */
export function defineBackgroundCollection(collect: () => Promise<void>): void {
  TaskManager.defineTask(TASK_NAME, async () => {
    await collect();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}

async function enableNotifications(): Promise<void> {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Android 13 shows the permission prompt only after a channel exists.
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Remada",
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await BackgroundTask.registerTaskAsync(TASK_NAME, {
    minimumInterval: BACKGROUND_INTERVAL_MINUTES,
  });
  await Notifications.requestPermissionsAsync();
}

async function disableNotifications(): Promise<void> {
  await Notifications.dismissAllNotificationsAsync();
  await BackgroundTask.unregisterTaskAsync(TASK_NAME);
}

async function displayNotice(notice: Notice, text: NoticeText): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await Notifications.scheduleNotificationAsync({
    identifier: `notice-${notice.id}`,
    // iOS stores `data` as a property list, which has no null, so the notice travels as JSON text.
    content: { ...text, sound: true, data: { notice: JSON.stringify(notice) } },
    trigger: Platform.OS === "android" ? { channelId: CHANNEL_ID } : null,
  });
}

function addTapHandler(handler: (notice: Notice) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const serializedNotice = response?.notification.request.content.data?.notice;
    if (typeof serializedNotice !== "string") return;
    Notifications.clearLastNotificationResponse();
    const notice = noticeSchema.safeParse(JSON.parse(serializedNotice));
    if (notice.success) handler(notice.data);
  }

  // A tap that launched the app precedes any listener.
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export const systemNotificationCenter: NotificationCenter = {
  enable: enableNotifications,
  disable: disableNotifications,
  display: displayNotice,
  onTap: addTapHandler,
};
