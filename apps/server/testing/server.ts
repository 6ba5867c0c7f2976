// The real server for tests: on an in-memory database, or on PostgreSQL, behind a switch that delays, fails or refuses calls.
import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import { openSqlite } from "../src/database/connect";
import { openServices, startServer } from "../src/server";
import { readSettings } from "../src/settings";

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;
/** Set for the run of the server's tests that uses PostgreSQL. */
export const ON_POSTGRES = process.env.TEST_ON === "postgres";

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings of an empty installation, and the way to remove it. */
export async function scratchInstallation(onPostgres = ON_POSTGRES) {
  const environment = { DATA_DIR: mkdtempSync(join(tmpdir(), "equine-")), PORT: "0", LOG_LEVEL: "error" };
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  if (onPostgres) {
    await administer(`create database ${name}`);
    environment.DATABASE_URL = Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
  }
  async function remove() {
    rmSync(environment.DATA_DIR, { recursive: true, force: true });
    if (onPostgres) await administer(`drop database ${name} with (force)`);
  }
  return { environment, remove };
}

/** `fault(path, {delay, status, code, dropReply, times})` applies to calls whose URL starts with `path`. */
function faultSwitch() {
  let faults = [];
  const prepare = (app) => {
    app.addHook("onRequest", async (request, reply) => {
      request.fault = faults.find(({ path, times }) => times > 0 && request.url.startsWith(path));
      if (!request.fault) return;
      request.fault.times -= 1;
      const { delay, status, code = "unexpected" } = request.fault;
      if (delay) await sleep(delay);
      if (status) return reply.code(status).send({ code, message: code, problems: [{ code }] });
    });
    app.addHook("onSend", async (request) => void (request.fault?.dropReply && request.raw.socket.destroy()));
  };
  return {
    prepare,
    fault: (path, how) => void faults.push({ path, times: Infinity, ...how }),
    mend: () => (faults = []),
  };
}

export async function startTestServer({ settings = {}, webRoot, logStream } = {}) {
  const { environment, remove } = await scratchInstallation();
  const clock = { offset: 0 };
  const services = await openServices(readSettings({ ...environment, ...settings }), {
    ...(!ON_POSTGRES && { db: openSqlite(":memory:") }),
    time: () => Date.now() + clock.offset,
    passwordCost: 16,
  });
  const { prepare, ...faults } = faultSwitch();
  let app;
  const server = await startServer(services, { webRoot, logStream, prepare: (built) => prepare((app = built)) });
  async function stop() {
    // A browser keeps idle connections open, which a clean shutdown would wait for.
    const stopping = server.stop();
    app.server.closeAllConnections();
    await stopping;
    await remove();
  }
  return { url: server.url, app, services, clock, ...faults, stop };
}
