// On a cold cache Babel needs over a minute for the whole app, so esbuild takes the files that it can.
const { createHash } = require("node:crypto");
const { transformSync, version } = require("esbuild");
const preset = require("jest-expo/jest-preset");

const babel = require("babel-jest").createTransformer(preset.transform["\\.[jt]sx?$"][1]);

/** Only Babel can read Flow, hoist a mock, make a worklet or work out a native component. */
const needsBabel = (source, path) =>
  /node_modules.@?react-native[\\/]/.test(path) ||
  /@flow|jest\.mock|worklet["']|react-native-reanimated|codegenNativeCom/.test(source);

const OPTIONS = {
  format: "cjs",
  jsx: "automatic",
  define: { "process.env.EXPO_OS": '"ios"' },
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
