import { fileURLToPath } from "node:url";

import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("src", import.meta.url)) } },
  test: {
    include: ["{core,server,src,dev}/**/*.test.ts", "test/{server,build}/*.test.ts"],
    globalSetup: "test/support/build-server.ts",
    // A zone ahead of Rio by most of a day exposes any use of the host's local time.
    env: { TZ: "Pacific/Auckland" },
    // Keeps the connection count below PostgreSQL's default limit of 100.
    maxWorkers: 3,
    testTimeout: 120_000,
  },
});
