const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TEST_FILES = ["test/**", "**/*.test.*"];
const PRODUCT = ["./index.tsx", "./src", "./core", "./server"];

// Each app layer may import only the layers before it.
const APP_LAYERS = [
  "theme",
  "lib",
  "services",
  "i18n",
  "store",
  "hooks",
  "components",
  "providers",
  "app",
].map((layer) => `./src/${layer}`);

const importZones = [
  { target: PRODUCT, from: ["./dev", "./test", "./bench"] },
  { target: "./core", from: ["./src", "./server"] },
  { target: "./server", from: "./src" },
  { target: "./src", from: "./server" },
  ...APP_LAYERS.slice(0, -1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(index + 1),
  })),
];

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "android/", "ios/", "test-results/"] },
  expoConfig,
  { settings: { "import/resolver": { typescript: true } } },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
]);
