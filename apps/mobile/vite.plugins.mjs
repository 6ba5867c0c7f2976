import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import { transformAsync } from "@babel/core";
import { transform as svgToJsx } from "@svgr/core";
import subsetFont from "subset-font";
import { transformWithOxc } from "vite";

/** Reanimated learns from this transform which values an animated style depends on. */
export const worklets = {
  name: "worklets",
  transform: {
    filter: { id: { include: /\.tsx$/, exclude: /node_modules/ }, code: "react-native-reanimated" },
    handler: (code, filename) =>
      transformAsync(code, { filename, configFile: false, plugins: ["react-native-worklets/plugin"] }),
  },
};

/** An imported drawing is a component, as it is on a phone. */
export const drawings = {
  name: "drawings",
  enforce: "pre",
  load: {
    filter: { id: /\.svg$/ },
    async handler(path) {
      const options = { native: true, plugins: ["@svgr/plugin-jsx"] };
      const jsx = await svgToJsx(readFileSync(path, "utf8"), options);
      const { code } = await transformWithOxc(jsx, path, { lang: "jsx", jsx: { importSource: "nativewind" } });
      return { code, moduleType: "js" };
    },
  },
};

/** This file of Expo's holds only types, but imports four of them as if they were values, which fails the build. */
export const expoGlobalTypes = {
  name: "expo-global-types",
  enforce: "pre",
  load: { filter: { id: /expo-modules-core\/src\/ts-declarations\/global\.ts$/ }, handler: () => "export {};" },
};

/** Cuts the seven thousand icons, and their font, down to those whose name stands whole and in quotes in the source. */
export function iconsUsedIn(root, folders) {
  const source = folders
    .flatMap((folder) => readdirSync(join(root, folder), { recursive: true, withFileTypes: true }))
    .flatMap((file) => (file.isFile() ? readFileSync(join(file.parentPath, file.name), "utf8") : []));
  const quoted = new Set(source.join().match(/(?<=")[a-z0-9-]+(?=")/g));
  return {
    name: "icons",
    apply: "build",
    enforce: "pre",
    load: {
      filter: { id: /MaterialCommunityIcons\.(json|ttf)$/ },
      async handler(path) {
        const all = JSON.parse(readFileSync(join(path, "../../glyphmaps/MaterialCommunityIcons.json"), "utf8"));
        const used = Object.entries(all).filter(([name]) => quoted.has(name));
        if (path.endsWith(".json")) return JSON.stringify(Object.fromEntries(used));
        const font = await subsetFont(readFileSync(path), String.fromCodePoint(...used.map(([, code]) => code)));
        const file = this.emitFile({ type: "asset", name: basename(path), source: font });
        return `export default import.meta.ROLLUP_FILE_URL_${file}`;
      },
    },
  };
}
