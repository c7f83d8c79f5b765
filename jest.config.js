const UNTRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "fast-png",
  "iobuffer",
  "image-dimensions",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["**/*.test.{ts,tsx}"],
  modulePathIgnorePatterns: ["<rootDir>/.expo", "<rootDir>/dist"],
  resolver: "react-native-reanimated/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1", "\\.otf$": "<rootDir>/test/fakes/font.ts" },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join("|")})`],
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 120_000 };
