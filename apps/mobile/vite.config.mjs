// Builds the web app, and serves it for `npm run dev`. Metro builds for phones only, because on the web it loads all
// the code that any two screens share before the first screen.
import { fileURLToPath } from "node:url";
import react from "@vitejs/plugin-react";
import tailwind from "tailwindcss";
import { defineConfig, normalizePath } from "vite";
import { drawings, expoGlobalTypes, iconsUsedIn, worklets } from "./vite.plugins.mjs";

const root = normalizePath(fileURLToPath(new URL(".", import.meta.url)));

const EXTENSIONS = [".tsx", ".ts", ".mjs", ".js"];
const extensions = [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS, ".json"];

/** React Native's libraries ship JSX in .js files. */
const moduleTypes = { ".js": "jsx" };

/** The first screens, and the rows that the subjects add to Today. ESLint checks that those files are named so. */
const FIRST_SCREENS = /(\/WelcomeScreen|\/TodayScreen|Attention)\.tsx$/;

// Few files, since a browser stores them for offline use one after another. Each takes what it imports with it.
const groups = [
  { name: "start", tags: ["$initial"] },
  { name: "today", test: (id) => FIRST_SCREENS.test(normalizePath(id)) },
  { name: "screens", test: (id) => normalizePath(id).startsWith(root) },
];

export default defineConfig(({ command }) => {
  const isDev = command === "serve";
  // The released app has no server address, so it talks to the server that serves it.
  const server = isDev && { EXPO_PUBLIC_SERVER_URL: process.env.EXPO_PUBLIC_SERVER_URL };
  return {
    logLevel: isDev ? "info" : "error",
    clearScreen: false,
    plugins: [
      react({ jsxImportSource: "nativewind" }),
      drawings,
      expoGlobalTypes,
      worklets,
      iconsUsedIn(root, ["app", "components", "constants", "hooks", "utils"]),
    ],
    resolve: {
      extensions,
      alias: [
        { find: /^@\//, replacement: root },
        { find: "react-native", replacement: "react-native-web" },
      ],
    },
    define: { __DEV__: isDev, global: "globalThis", "process.env": { EXPO_OS: "web", ...server } },
    css: { postcss: { plugins: [tailwind(`${root}tailwind.config.js`)] } },
    // The development server bundles the libraries apart from the app, so it needs the same settings again.
    optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions }, plugins: [expoGlobalTypes] } },
    build: {
      assetsInlineLimit: 0,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes, output: { codeSplitting: { groups } } },
    },
  };
});
