import "@expo/metro-runtime";

import { configure as configureNetInfo } from "@react-native-community/netinfo";

import { describeNotice } from "@/i18n/notice-text";
import { createBugsnagReporter } from "@/lib/crash/bugsnag-reporter";
import { systemDatePicker } from "@/lib/date-picker/system-date-picker";
import { requireApiUrl } from "@/lib/network/api-url";
import { devicePhotoSource } from "@/lib/photos/device-photo-source";
import {
  defineBackgroundCollection,
  systemNotificationCenter,
} from "@/lib/push/system-notification-center";
import { secureTokenVault } from "@/lib/session/secure-token-vault";
import { systemShareSheet } from "@/lib/share/system-share-sheet";
import { registerApp } from "@/register-app";
import { createHttpSchoolApi } from "@/services/http-school-api";
import { createPollingPushService } from "@/services/polling-push-service";
import { restoreState } from "@/store/restore-state";
import { createTransportBindings } from "@/store/transport-bindings";

// By default netinfo polls a Google host on iOS. Bugsnag subscribes to it, so this comes first.
configureNetInfo({ reachabilityShouldRun: () => false });
const crashReporter = createBugsnagReporter({ apiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY });

const apiUrl = requireApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__);
const api = createHttpSchoolApi(apiUrl, createTransportBindings(secureTokenVault));
const pushService = createPollingPushService({
  api,
  notificationCenter: systemNotificationCenter,
  describeNotice,
});

defineBackgroundCollection(async () => {
  await restoreState(secureTokenVault);
  await pushService.collectNotices();
});

registerApp({
  api,
  pushService,
  crashReporter,
  tokenVault: secureTokenVault,
  photoSource: devicePhotoSource,
  datePicker: systemDatePicker,
  shareSheet: systemShareSheet,
});
