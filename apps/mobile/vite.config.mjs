// The released web app. Metro builds for phones and for development, but on the web it loads all the code that any
// two screens share before the first screen.
import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import { fileURLToPath } from "node:url";
import tailwind from "tailwindcss";
import { defineConfig, normalizePath } from "vite";
import { drawings, iconsUsedIn, worklets } from "./vite.plugins.mjs";

const root = normalizePath(fileURLToPath(new URL(".", import.meta.url)));
const EXTENSIONS = [".tsx", ".ts", ".mjs", ".js"];

const SCREENS = `${root}components/screens`;
/** The rows that the subjects add to Today. */
const attentionRows = readdirSync(SCREENS, { recursive: true })
  .filter((file) => basename(file) === "feature.ts")
  .flatMap((file) => {
    const [, path] = /attention:[^"]*"([^"]+)"/.exec(readFileSync(join(SCREENS, file), "utf8")) ?? [];
    return path ? normalizePath(join(SCREENS, file, "..", `${path}.tsx`)) : [];
  });
const isFirstScreen = (path) => /\/(Welcome|Today)Screen\.tsx$/.test(path) || attentionRows.includes(path);

// Few files, since a browser stores them for offline use one after another. Each takes what it imports with it.
const groups = [
  { name: "start", tags: ["$initial"] },
  { name: "today", test: (id) => isFirstScreen(normalizePath(id)) },
  { name: "screens", test: (id) => normalizePath(id).startsWith(root) },
];

export default defineConfig({
  logLevel: "error",
  plugins: [drawings, iconsUsedIn(root, ["app", "components", "constants", "hooks", "utils"]), worklets],
  resolve: {
    extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS, ".json"],
    alias: [
      { find: /^@\//, replacement: root },
      { find: "react-native", replacement: "react-native-web" },
      { find: /\.wasm$/, replacement: ".wasm?url" },
    ],
  },
  // With no server address, the web app talks to the server that serves it.
  define: { __DEV__: false, global: "globalThis", "process.env": { EXPO_OS: "web" } },
  oxc: { jsx: { runtime: "automatic", importSource: "nativewind" } },
  css: { postcss: { plugins: [tailwind(`${root}tailwind.config.js`)] } },
  build: {
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    rolldownOptions: {
      // React Native's libraries ship JSX in .js files, and Expo's import types as if they were values.
      moduleTypes: { ".js": "jsx" },
      shimMissingExports: true,
      output: { codeSplitting: { groups } },
    },
  },
});
