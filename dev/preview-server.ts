import { execSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

import sirv from "sirv";

/** Exports the browser preview and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<{ url: string; stop: () => void }> {
  execSync("npx expo export --platform web", {
    cwd: __dirname,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
  const server = createServer(sirv(path.join(__dirname, "dist"), { single: true, maxAge: 3_600 }));
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close(),
  };
}
