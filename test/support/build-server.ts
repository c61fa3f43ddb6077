import { execSync } from "node:child_process";

/** Vitest's global setup. Process-level tests run the built server. */
export function setup(): void {
  execSync("npm run build", { stdio: "pipe" });
}
