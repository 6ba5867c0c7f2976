// Babel needs over a minute for the app's own files on a cold cache, and esbuild a few seconds.
const { createHash } = require("node:crypto");
const { transformSync, version } = require("esbuild");
const preset = require("jest-expo/jest-preset");

const babel = require("babel-jest").createTransformer(preset.transform["\\.[jt]sx?$"][1]);

/** Libraries are written in Flow, and only Babel can hoist a mock or make a worklet. */
const needsBabel = (source, path) => path.includes("node_modules") || /jest\.mock|react-native-reanimated/.test(source);

const OPTIONS = {
  format: "cjs",
  jsx: "automatic",
  target: "es2022",
  sourcemap: "inline",
  // Screens load with import(), which Metro handles in the app and Jest does not.
  supported: { "dynamic-import": false },
};

module.exports = {
  getCacheKey: (source, path, options) =>
    needsBabel(source, path)
      ? babel.getCacheKey(source, path, options)
      : createHash("sha256")
          .update(JSON.stringify([source, path, OPTIONS, version]))
          .digest("hex"),
  process: (source, path, options) =>
    needsBabel(source, path)
      ? babel.process(source, path, options)
      : transformSync(source, { ...OPTIONS, sourcefile: path, loader: path.endsWith(".ts") ? "ts" : "tsx" }),
};
