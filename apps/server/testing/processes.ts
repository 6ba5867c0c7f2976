import { spawn } from "node:child_process";
import { once } from "node:events";
import { rmSync, writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { build } from "esbuild";
import { afterAll, beforeAll } from "vitest";
import { serverBundle } from "../../../scripts/builders.js";

/** Loading their hundreds of files is a quarter of each start, and these tests start the command up to eighty times. */
const INLINED = ["kysely", "zod", "fastify-type-provider-zod"];

/** Runs the real command in its own process. It is bundled afresh, so these tests never see a stale build. */
export function useCommand() {
  const outdir = fileURLToPath(
    new URL(`../../../node_modules/.cache/server-${process.pid}-${Date.now()}`, import.meta.url),
  );
  const children = [];
  const bundle = serverBundle();
  const external = bundle.external.filter((name) => !INLINED.includes(name));
  beforeAll(async () => {
    await build({ ...bundle, external, outdir });
    writeFileSync(`${outdir}/package.json`, JSON.stringify({ type: "module" }));
  });
  afterAll(() => {
    for (const child of children) child.kill("SIGKILL");
    rmSync(outdir, { recursive: true });
  });

  function start(environment, args) {
    const child = spawn(process.execPath, [`${outdir}/main.js`, ...args], { env: environment });
    children.push(child);
    const output = { stdout: "", stderr: "" };
    for (const stream of ["stdout", "stderr"]) child[stream].on("data", (chunk) => (output[stream] += chunk));
    return { child, ended: once(child, "close").then(([code]) => ({ code, ...output })) };
  }

  return {
    run: (environment, ...args) => start(environment, args).ended,
    async serve(environment) {
      const { child, ended } = start(environment, ["serve"]);
      const [line] = await Promise.race([
        once(child.stdout, "data"),
        ended.then(({ stderr }) => Promise.reject(new Error(stderr))),
      ]);
      return { url: /http\S+/.exec(line)[0], kill: (signal) => (child.kill(signal), ended) };
    },
  };
}
