import type { LaunchOptions } from "@playwright/test";
import { sync as findExecutable } from "which";

const COMMAND_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function getLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    COMMAND_NAMES.map((name) => findExecutable(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error("Chromium is not on PATH. Set CHROMIUM_PATH to its executable.");
  return { executablePath, args: ["--disable-gpu", "--disable-quic"] };
}
