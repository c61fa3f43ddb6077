// Lets this file import TypeScript.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins";

import { version } from "./package.json";
import { requireApiUrl } from "./src/lib/network/api-url";
import { darkPalette, lightPalette } from "./src/theme/palette";

const APPLICATION_ID = "br.com.remada.app";

const PERMISSION_REASONS = {
  pt: {
    NSCameraUsageDescription: "O Remada usa a câmera para a foto do seu perfil ou de um relato.",
    NSPhotoLibraryUsageDescription:
      "O Remada usa a foto que você escolher no seu perfil ou em um relato.",
  },
  en: {
    NSCameraUsageDescription: "Remada uses the camera for your profile photo or a report's photo.",
    NSPhotoLibraryUsageDescription:
      "Remada uses the photo that you choose in your profile or a report.",
  },
};

// A release bundle with no HTTPS address fails here, not when the app starts.
if (process.env.NODE_ENV === "production") requireApiUrl(process.env.EXPO_PUBLIC_API_URL, false);

const config: ExpoConfig = {
  name: "Remada",
  slug: "remada",
  scheme: "remada",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { "pt-BR": { ios: PERMISSION_REASONS.pt }, en: { ios: PERMISSION_REASONS.en } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: "1",
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // The offline cache holds students' data, which must not reach cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      backgroundColor: lightPalette.accentGradient[1],
    },
    // WRITE_EXTERNAL_STORAGE stays: the camera needs it on Android 9 and earlier.
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-background-task",
    "expo-localization",
    "@react-native-community/datetimepicker",
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: lightPalette.accent }],
    [
      "expo-image-picker",
      {
        cameraPermission: PERMISSION_REASONS.pt.NSCameraUsageDescription,
        photosPermission: PERMISSION_REASONS.pt.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/logo.png",
        imageWidth: 120,
        backgroundColor: lightPalette.sky[0],
        dark: { backgroundColor: darkPalette.sky[0] },
      },
    ],
  ],
};

// expo-notifications adds the remote push entitlement, but every notification here is local.
export default withEntitlementsPlist(config, (entitlementsConfig) => {
  delete entitlementsConfig.modResults["aps-environment"];
  return entitlementsConfig;
});
