// The app's own declarations of its screens, without the screens, which only its bundler can load.
import { fileURLToPath } from "node:url";
import { build } from "esbuild";

const withoutScreens = {
  name: "without-screens",
  setup: (bundler) => bundler.onResolve({ filter: /./ }, ({ kind }) => ({ external: kind === "dynamic-import" })),
};

const { outputFiles } = await build({
  stdin: {
    contents: ["features", "routes", "sections"].map((file) => `export * from "./${file}";`).join(""),
    resolveDir: fileURLToPath(new URL("../../apps/mobile/app", import.meta.url)),
  },
  plugins: [withoutScreens],
  bundle: true,
  format: "esm",
  write: false,
});

export const { FEATURES, ROUTES, SECTIONS, STAGES } = await import(
  `data:text/javascript;base64,${Buffer.from(outputFiles[0].contents).toString("base64")}`
);
