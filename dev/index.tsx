import "@expo/metro-runtime";

import { configure as configureNetInfo } from "@react-native-community/netinfo";
import { enableScreens } from "react-native-screens";

import { describeNotice } from "@/i18n/notice-text";
import { requireApiUrl } from "@/lib/network/api-url";
import { devicePhotoSource } from "@/lib/photos/device-photo-source";
import { registerApp } from "@/register-app";
import { createHttpSchoolApi } from "@/services/http-school-api";
import { createPollingPushService } from "@/services/polling-push-service";
import { createTransportBindings } from "@/store/transport-bindings";

import {
  browserTokenVault,
  clipboardShareSheet,
  consoleCrashReporter,
  deniedPhotoSource,
} from "./stand-ins/browser-adapters";
import { browserDatePicker } from "./stand-ins/browser-date-picker";
import { createBrowserNotificationCenter } from "./stand-ins/browser-notification-center";

declare global {
  /** Browser tests set this before the page loads. */
  var previewOptions: { apiUrl?: string; deniesPermissions?: boolean } | undefined;
}

const { apiUrl = process.env.EXPO_PUBLIC_API_URL, deniesPermissions = false } =
  globalThis.previewOptions ?? {};

// Without this, inactive transparent tabs stay visible in a browser.
enableScreens();
configureNetInfo({ reachabilityShouldRun: () => false });

const api = createHttpSchoolApi(
  requireApiUrl(apiUrl, true),
  createTransportBindings(browserTokenVault),
);
const notificationCenter = createBrowserNotificationCenter(!deniesPermissions);

registerApp({
  api,
  pushService: createPollingPushService({ api, notificationCenter, describeNotice }),
  crashReporter: consoleCrashReporter,
  tokenVault: browserTokenVault,
  photoSource: deniesPermissions ? deniedPhotoSource : devicePhotoSource,
  datePicker: browserDatePicker,
  shareSheet: clipboardShareSheet,
});
