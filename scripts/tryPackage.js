// Installs the package outside the checkout and does the main job with it. With --git, from this repository's last commit.
import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { ROOT } from "./tasks.js";

const scratch = mkdtempSync(join(tmpdir(), "equine-package-"));
// The install still compiles SQLite, but optimising it would take ten times as long and prove nothing more.
const compiler = { CFLAGS: "-O0", CXXFLAGS: "-O0" };
const env = { ...process.env, ...compiler, PORT: "0", DATA_DIR: join(scratch, "data"), DATABASE_URL: "" };
const inScratch = (command, ...args) => execFileSync(command, args, { cwd: scratch, env, encoding: "utf8" }).trim();

function source() {
  if (process.argv.includes("--git")) return `git+${pathToFileURL(ROOT)}`;
  execFileSync("npm", ["pack", "--loglevel=error", "--pack-destination", scratch], { cwd: ROOT, stdio: "inherit" });
  return `./${readdirSync(scratch).find((name) => name.endsWith(".tgz"))}`;
}

async function useServer(url) {
  const headers = { "content-type": "application/json" };
  async function call(path, body) {
    const response = await fetch(url + path, { headers, ...(body && { method: "POST", body: JSON.stringify(body) }) });
    assert.equal(response.status, 200, path);
    return response;
  }
  const post = async (path, body) => (await call(path, body)).json();

  assert.match(await (await call("/")).text(), /<script/);
  const cached = [...(await (await call("/sw.js")).text()).matchAll(/url:"([^"]+)"/g)];
  assert.ok(cached.some(([, path]) => path.endsWith(".ttf")));
  for (const [, path] of cached) await (await call(`/${path}`)).arrayBuffer();

  const { token } = await post("/auth/register", {
    displayName: "Vet",
    email: "vet@example.com",
    password: "a long password",
  });
  headers.authorization = `Bearer ${token}`;
  headers["x-clinic-id"] = (
    await post("/clinics", { name: "Clinic", taxId: "B12345674", address: "Street 1", invoiceSeries: "A" })
  ).id;
  const [clientId, horseId, lineId, id] = Array.from({ length: 4 }, () => randomUUID());
  const ops = Object.entries({
    client: { id: clientId, name: "Owner" },
    horse: { id: horseId, name: "Horse", clientId },
    serviceLine: { id: lineId, horseId, name: "Visit", unitPrice: "50.00", vatRate: "0.21" },
  }).map(([entity, payload]) => ({ id: randomUUID(), entity, op: "create", payload }));
  await post("/sync/push", { ops });
  assert.equal((await post("/invoices", { id, clientId, serviceLineIds: [lineId] })).total, "60.50");
  assert.match(await (await call(`/invoices/${id}/pdf`)).text(), /^%PDF/);
}

let server;
try {
  const { version, allowScripts } = JSON.parse(readFileSync(join(ROOT, "package.json"), "utf8"));
  writeFileSync(join(scratch, "package.json"), JSON.stringify({ private: true, allowScripts }));
  inScratch("npm", "install", "--loglevel=error", "--no-audit", "--no-fund", source());
  assert.ok(!existsSync(join(scratch, "node_modules/expo")), "Expo is not installed");
  assert.equal(inScratch("npx", "--no", "--", "equine-clinic", "--version"), version);

  const command = join(scratch, "node_modules/.bin/equine-clinic");
  server = spawn(command, ["serve"], { cwd: scratch, env, stdio: ["ignore", "pipe", "inherit"] });
  const [line] = await Promise.race([once(server.stdout, "data"), once(server, "exit")]);
  await useServer(/http\S+/.exec(line)[0]);
  inScratch(command, "backup", "backup.zip");
  env.DATA_DIR = join(scratch, "restored");
  assert.match(inScratch(command, "restore", "backup.zip"), /^Restored 1 clinic/);
  console.log("The installed package serves the app, issues an invoice, backs up and restores.");
} finally {
  server?.kill("SIGKILL");
  rmSync(scratch, { recursive: true, force: true, maxRetries: 3 });
}
