import { execSync } from "node:child_process";

import { beforeAll, expect, test } from "vitest";

let config;

beforeAll(() => {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  config = JSON.parse(
    execSync("npx expo config --type introspect --json", { env, encoding: "utf8" }),
  );
}, 120_000);

test("Android requests only the permissions that the app uses", () => {
  const permissions = config._internal.modResults.android.manifest.manifest["uses-permission"]
    .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
    .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""));
  expect(permissions.sort()).toEqual(["INTERNET", "VIBRATE", "WRITE_EXTERNAL_STORAGE"]);
});

test.each(["pt-BR", "en"])("every iOS permission of a release has a reason in %s", (locale) => {
  // expo-dev-client adds the local network reason and strips it from release builds.
  const keys = Object.keys(config.ios.infoPlist).filter(
    (key) => /UsageDescription$/.test(key) && key !== "NSLocalNetworkUsageDescription",
  );
  expect(keys.sort()).toEqual(["NSCameraUsageDescription", "NSPhotoLibraryUsageDescription"]);
  expect(Object.keys(config.locales[locale].ios)).toEqual(keys);
});

test("iOS has no remote push entitlement", () => {
  expect(config.ios.entitlements).toEqual({});
});
