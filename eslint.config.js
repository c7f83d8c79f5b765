const expo = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const LAYERS = ["app", "components", "stores", "lib", "constants", "modules"];
const TESTS = ["**/*.test.{ts,tsx}", "test/**", "e2e/**", "bench/**"];

const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: [...LAYERS.slice(0, index + 1), "test"].map((above) => `./${above}`),
  message: `Imports run down this list and never back: ${LAYERS.join(", ")}.`,
}));

module.exports = defineConfig([
  globalIgnores(["dist", ".expo", "ios", "android", "test-results", "expo-env.d.ts"]),
  expo,
  { settings: { "import/resolver": { typescript: true } } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "import/no-restricted-paths": [
        "error",
        { zones: [...upwardImports, { target: "./lib/model", from: "./lib", except: ["model"] }] },
      ],
    },
  },
  {
    files: ["lib/model/**"],
    rules: { "no-restricted-imports": ["error", { patterns: ["react*", "expo*", "@expo*"] }] },
  },
  {
    files: [...TESTS, "*.js"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    // Jest's module registry is reached through require.
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
]);
