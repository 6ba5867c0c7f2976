const preset = require("jest-expo/jest-preset");

const ES_MODULES = [
  "@shopify/flash-list",
  "@gorhom",
  "@notifee",
  "@noble",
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
  moduleNameMapper: { "\\.(css|svg)$": "<rootDir>/testing/drawing.js", "^@/(.*)$": "<rootDir>/$1" },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ES_MODULES.join("|")}|`),
  ),
  testTimeout: 120_000,
};
