const preset = require("jest-expo/jest-preset");

const ES_MODULES = [
  "@shopify/flash-list",
  "@gorhom",
  "@notifee",
  "@noble",
  "@sindresorhus",
  "uuid",
  "p-limit",
  "yocto-queue",
  "nativewind",
  "react-error-boundary",
];

module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup", "./testing/setup.js"],
  moduleNameMapper: {
    // As Metro does. The worklets in its compiled files would capture the whole of React Native.
    "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
    "\\.(css|svg)$": "<rootDir>/testing/drawing.js",
    "^@/(.*)$": "<rootDir>/$1",
  },
  transform: { "\\.[jt]sx?$": "./testing/transform.js" },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ES_MODULES.join("|")}|`),
  ),
  // Most of a first run goes on transforming React Native, which each worker would do again.
  maxWorkers: 1,
  testTimeout: 120_000,
};
