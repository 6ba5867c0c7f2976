// Shared by the scripts. They run before anything is installed, so they are plain JavaScript on Node alone.
import { execFileSync, spawn, spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { once } from "node:events";
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));
export const APP = join(ROOT, "apps/mobile");

export function launch(command, args, { cwd = ROOT, env } = {}) {
  // On Windows, npm and npx are batch files, which only a shell can start.
  const shell = process.platform === "win32" && command.startsWith("np");
  return spawn(command, args, { cwd, stdio: "inherit", shell, env: { ...process.env, ...env } });
}

const running = new Set();

/** Runs a command. If it fails, this script ends, and so do the commands that were running beside it. */
export async function run(command, args, options) {
  const child = launch(command, args, options);
  running.add(child);
  const [code] = await once(child, "exit");
  running.delete(child);
  if (code === 0) return;
  for (const other of running) other.kill();
  process.exit(code ?? 1);
}

const SKIPPED = /^(node_modules|testing|ios|android|\.expo)$|\.test\.tsx?$|\.tsbuildinfo$/;

function hashInto(hash, path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return void hash.update(path).update(readFileSync(join(ROOT, path)));
  for (const name of readdirSync(join(ROOT, path)).sort()) if (!SKIPPED.test(name)) hashInto(hash, join(path, name));
}

/** Does the work unless `stamp` says that it was already done for these inputs. */
export async function whenStale({ title, stamp, inputs }, work) {
  const fingerprint = () => {
    const hash = createHash("sha256");
    for (const input of inputs) hashInto(hash, input);
    return hash.digest("hex");
  };
  const stampPath = join(ROOT, stamp);
  const before = fingerprint();
  if (existsSync(stampPath) && readFileSync(stampPath, "utf8") === before) return;
  if (title) console.log(`\n▸ ${title}`);
  await work();
  mkdirSync(dirname(stampPath), { recursive: true });
  writeFileSync(stampPath, before);
}

const PACKAGES = { stamp: "node_modules/.installed", inputs: ["package-lock.json"] };

/** Installs the packages without compiling SQLite, so that work which does not need it can start meanwhile. */
export function unpack() {
  // `npm ci` starts from nothing, so it would throw away the compiled SQLite each time a package is added.
  const command = existsSync(join(ROOT, PACKAGES.stamp)) ? ["install", "--no-save"] : ["ci"];
  return whenStale({ ...PACKAGES, title: "Installing packages" }, () =>
    run("npm", [...command, "--ignore-scripts", "--include=dev", "--loglevel=error"]),
  );
}

/** Compiles SQLite unless it already loads in this version of Node. */
export async function compileSqlite() {
  const probe = 'new (require("better-sqlite3"))(":memory:")';
  if (spawnSync(process.execPath, ["-e", probe], { cwd: ROOT }).status === 0) return;
  console.log("\n▸ Compiling SQLite, which takes a few minutes");
  await run("npm", ["rebuild", "better-sqlite3", "--loglevel=error"]);
}

export const noteInstalled = () => whenStale(PACKAGES, () => undefined);

export function onPath(name) {
  try {
    return execFileSync(process.platform === "win32" ? "where" : "which", [name], {
      encoding: "utf8",
      stdio: "pipe",
    }).split(/\r?\n/)[0];
  } catch {
    return undefined;
  }
}
