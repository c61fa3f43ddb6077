import { execSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist";
const DEVELOPMENT_SOURCE = /^\/(dev|test|bench|server)\/|^\/(src|core)\/.*\.test\./;

function listBundledSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith(".map"))
    .flatMap(
      (name) =>
        (JSON.parse(readFileSync(path.join(directory, name), "utf8")) as { sources: string[] })
          .sources,
    );
}

// The Hermes compiler has no Linux build for Arm.
const bytecodeFlag =
  process.platform === "linux" && process.arch === "arm64" ? "--no-bytecode" : "";
execSync(
  `npx expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY} ${bytecodeFlag}`,
  {
    stdio: "inherit",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_URL: "https://api.example.com",
    },
  },
);

for (const platform of ["ios", "android"]) {
  const sources = listBundledSources(platform);
  if (!sources.includes("/src/register-app.tsx")) {
    throw new Error(`The ${platform} source map does not list /src/register-app.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, bench/ or server/`);
}
