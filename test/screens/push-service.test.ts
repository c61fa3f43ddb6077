import AsyncStorage from "@react-native-async-storage/async-storage";
import * as BackgroundTask from "expo-background-task";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { AppState, Platform } from "react-native";

import { describeNotice } from "@/i18n/notice-text";
import {
  defineBackgroundCollection,
  systemNotificationCenter,
} from "@/lib/push/system-notification-center";
import { createPollingPushService } from "@/services/polling-push-service";
import { RequestError } from "@/services/request-error";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

let serverNotices;
let api;
let service;

function createNotice(id) {
  return {
    id,
    profile_id: "student",
    read: false,
    created_at: "2027-03-01T11:00:00Z",
    content: { kind: "package_granted", lesson_count: id },
  };
}

function createService() {
  return createPollingPushService({
    api,
    notificationCenter: systemNotificationCenter,
    describeNotice,
  });
}

function listDisplayedBodies() {
  return Notifications.scheduleNotificationAsync.mock.calls.map(
    ([request]) => request.content.body,
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  await AsyncStorage.clear();
  AppState.currentState = "active";
  serverNotices = [createNotice(2)];
  api = {
    notices: {
      registerPushToken: jest.fn(),
      unregisterPushToken: jest.fn(),
      collect: jest.fn(async () => ({ items: serverNotices })),
    },
  };
  service = createService();
});

afterEach(() => service.unregister());

test("register asks for permission and sends the token with the platform", async () => {
  await service.register("token");
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(api.notices.registerPushToken).toHaveBeenCalledWith({
    body: { token: "token", platform: Platform.OS },
  });
});

test("a failed registration is repeated by the next poll", async () => {
  api.notices.registerPushToken.mockRejectedValueOnce(new RequestError("unreachable"));
  await service.register("token");
  await jest.advanceTimersByTimeAsync(180_000);
  expect(api.notices.registerPushToken).toHaveBeenCalledTimes(2);
});

test("polling displays each notice once, even one that commits out of id order", async () => {
  await service.register("token");
  serverNotices = [createNotice(2), createNotice(1)];
  await jest.advanceTimersByTimeAsync(120_000);
  expect(listDisplayedBodies()).toEqual(["2 créditos adicionados", "1 crédito adicionado"]);
});

test("the background task displays only what the closed app has not", async () => {
  await service.register("token");
  serverNotices = [createNotice(3), createNotice(2)];
  defineBackgroundCollection(createService().collectNotices);
  const [taskName, runTask] = TaskManager.defineTask.mock.calls[0];
  await runTask();
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  expect(listDisplayedBodies()).toEqual(["2 créditos adicionados", "3 créditos adicionados"]);
});

test("with permission denied, handlers receive the notice and nothing is displayed", async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const handler = jest.fn();
  service.onReceive(handler);
  await service.register("token");
  expect(handler).toHaveBeenCalledWith({ notice: createNotice(2), wasTapped: false });
  expect(listDisplayedBodies()).toEqual([]);
});

test("a tap that launched the app reaches the handler", async () => {
  await service.register("token");
  const [request] = Notifications.scheduleNotificationAsync.mock.calls[0];
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  const handler = jest.fn();
  service.onReceive(handler);
  expect(handler).toHaveBeenCalledWith({ notice: createNotice(2), wasTapped: true });
});

test("unregister stops polling and the background task, and removes notifications", async () => {
  await service.register("token");
  await service.unregister();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(api.notices.collect).toHaveBeenCalledTimes(1);
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test("a response that arrives after unregister displays nothing", async () => {
  api.notices.collect.mockImplementationOnce(() =>
    service.unregister().then(() => ({ items: serverNotices })),
  );
  await service.register("token");
  expect(listDisplayedBodies()).toEqual([]);
});
