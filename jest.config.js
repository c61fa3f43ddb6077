// Fourteen hours ahead of UTC, so a date read in the wrong zone changes day.
process.env.TZ = "Pacific/Kiritimati";

module.exports = {
  testTimeout: 240_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/screens/*.test.{ts,tsx}"],
    setupFiles: ["<rootDir>/test/screens/native-mocks.ts"],
    // Jest has no XMLHttpRequest, so axios's Node.js build makes the requests.
    moduleNameMapper: { "^axios$": require.resolve("axios") },
  })),
};
