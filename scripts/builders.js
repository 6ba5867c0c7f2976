import { readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { APP, compileSqlite, ROOT, run, unpack, whenStale } from "./tasks.js";

const WEB = join(ROOT, "dist/web");

/** esbuild's options for the server. */
export function serverBundle() {
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, "package.json"), "utf8"));
  return {
    absWorkingDir: ROOT,
    entryPoints: { main: "apps/server/src/main.ts", "chunks/pdfWorker": "apps/server/src/paper/pdfWorker.js" },
    outdir: "dist",
    chunkNames: "chunks/[name]-[hash]",
    bundle: true,
    splitting: true,
    platform: "node",
    format: "esm",
    target: "node20",
    external: Object.keys(dependencies),
    // Bundled CommonJS packages expect a `require`.
    banner: {
      js: 'import { createRequire as requireFrom } from "node:module"; const require = requireFrom(import.meta.url);',
    },
  };
}

async function bundleServer() {
  rmSync(join(ROOT, "dist/chunks"), { recursive: true, force: true });
  await (await import("esbuild")).build(serverBundle());
}

async function bundleWebApp() {
  // In a process of its own, since Vite sets NODE_ENV, which the tests that follow would inherit.
  await run("npx", ["vite", "build", "--outDir", WEB, "--emptyOutDir"], { cwd: APP });
  const { generateSW } = await import("workbox-build");
  const { warnings } = await generateSW({
    globDirectory: WEB,
    globPatterns: ["**/*.{js,css,html,ttf,png,wasm}", "manifest.json"],
    dontCacheBustURLsMatching: /^assets\//,
    swDest: join(WEB, "sw.js"),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    navigateFallback: "/index.html",
    navigateFallbackAllowlist: [/^\/(app([/?].*)?)?$/],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  });
  // A file left out of the cache would only show when someone has no signal.
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
  for (const name of readdirSync(WEB, { recursive: true }).filter((file) => /\.(js|css|ttf|wasm)$/.test(file))) {
    writeFileSync(join(WEB, `${name}.gz`), gzipSync(readFileSync(join(WEB, name)), { level: 9 }));
  }
}

/** Bundles the server and the web app, where their sources have changed. */
export async function bundleAll() {
  const shared = ["packages", "package-lock.json", "package.json", "scripts/builders.js"];
  await whenStale(
    { title: "Building the server", stamp: "dist/.server-built", inputs: ["apps/server", ...shared] },
    bundleServer,
  );
  await whenStale(
    { title: "Building the web app", stamp: "dist/.web-built", inputs: ["apps/mobile", ...shared] },
    bundleWebApp,
  );
}

/** Installs, then builds whatever is stale. */
export async function buildAll() {
  await unpack();
  await Promise.all([compileSqlite(), bundleAll()]);
}
