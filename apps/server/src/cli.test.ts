import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, onTestFinished, test } from "vitest";
import { THOROUGH } from "../../../packages/domain/testing/thorough";
import { Caller, newVet, op } from "../testing/client";
import { useCommand } from "../testing/processes";
import { ON_POSTGRES, scratchInstallation } from "../testing/server";

const command = useCommand();

async function installation() {
  const { environment, remove } = await scratchInstallation();
  onTestFinished(remove);
  return environment;
}

test.skipIf(ON_POSTGRES)(
  "a port in use, an unwritable folder or a bad setting stops the server with one line",
  async () => {
    const environment = await installation();
    const first = await command.serve(environment);
    writeFileSync(`${environment.DATA_DIR}/file`, "");
    for (const [settings, line] of [
      [{ PORT: new URL(first.url).port }, /^Port \d+ is already in use\..*\n$/],
      [{ DATA_DIR: `${environment.DATA_DIR}/file/data` }, /^Cannot write to the data folder .*\n$/],
      [{ PORT: "eighty" }, /^The setting PORT is not valid.*\n$/],
    ]) {
      expect(await command.run({ ...environment, ...settings }, "serve")).toMatchObject({
        code: 1,
        stderr: expect.stringMatching(line),
      });
    }
    expect(await first.kill("SIGTERM")).toMatchObject({ code: 0, stderr: "" });
  },
);

test("the operator's command prints a recovery link that works once", async () => {
  const environment = await installation();
  const elsewhere = { DATA_DIR: `${environment.DATA_DIR}/elsewhere` };
  expect((await command.run(elsewhere, "mark-restored")).stderr).toMatch(/^There is no database in/);
  const server = await command.serve(environment);
  const vet = await newVet(server);
  const code = (await command.run(environment, "reset-password", vet.email.toUpperCase())).stdout.trim();
  const reset = () => vet.call("POST", "/auth/recovery/confirm", { code, password: "another password" });
  expect([(await reset()).status, (await reset()).status, (await vet.call("GET", "/me")).status]).toEqual([
    200, 404, 401,
  ]);
  await server.kill("SIGTERM");
});

test("kill -9 during writes loses nothing that was acknowledged", { timeout: 600_000 }, async () => {
  const environment = await installation();
  let server = await command.serve(environment);
  const vet = await newVet(server);
  const acknowledged = [];
  // PostgreSQL outlives the kill, so it is the embedded database that needs the many rounds.
  for (let round = 0; round < (THOROUGH && !ON_POSTGRES ? 50 : 3); round++) {
    const write = async () => {
      const ops = [1, 2, 3].map(() => op("create", "client", { id: randomUUID(), name: "Marta" }));
      await vet.push(...ops);
      acknowledged.push(...ops.map(({ payload }) => payload.id));
    };
    await write();
    const writers = [1, 2, 3].map(async () => {
      for (let count = 0; count < 1000; count++) await write();
    });
    await Promise.allSettled([...writers, sleep((round * 7) % 60).then(() => server.kill("SIGKILL"))]);
    vet.server = server = await command.serve(environment);
  }
  const stored = new Set((await vet.all("client")).map(({ id }) => id));
  expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
  expect(stored.size % 3, "a batch is stored whole or not at all").toBe(0);
  await server.kill("SIGTERM");
});

test("two servers on one database skip no change, number without gaps and share the sign-in limit", async () => {
  const environment = await installation();
  const servers = [await command.serve(environment), await command.serve(environment)];
  const vet = await newVet(servers[0]);
  const on = (index) => new Caller(servers[index % 2], { token: vet.token, clinicId: vet.clinicId });

  let writing = true;
  const writers = Promise.all(
    Array.from({ length: 8 }, async (_, writer) => {
      for (let count = 0; count < 5; count++) {
        const { request } = await on(writer).treatHorse();
        await Promise.all([on(0).ok("POST", "/invoices", request), on(1).ok("POST", "/invoices", request)]);
      }
    }),
  ).finally(() => (writing = false));
  const seen = new Set();
  for (let cursor = "", last = false; !last;) {
    last = !writing;
    const pulled = await on(seen.size).pull(cursor, 7);
    for (const { entity, id, data } of pulled.changes) if (data) seen.add(entity + id);
    cursor = pulled.cursor;
  }
  await writers;
  expect(seen).toEqual(new Set((await vet.pull()).changes.map(({ entity, id }) => entity + id)));

  const invoices = (await vet.all("invoice")).sort((a, b) => a.serial - b.serial);
  expect(invoices.map(({ serial }) => serial)).toEqual(Array.from({ length: 40 }, (_, at) => at + 1));
  expect(invoices.map(({ prevHash }) => prevHash)).toEqual([
    "",
    ...invoices.slice(0, -1).map(({ hashChain }) => hashChain),
  ]);

  const guesses = await Promise.all(
    Array.from({ length: 14 }, (_, at) => on(at).call("POST", "/auth/login", { email: vet.email, password: "wrong" })),
  );
  expect(guesses.filter(({ status }) => status === 429)).toHaveLength(4);
  await Promise.all(servers.map((server) => server.kill("SIGTERM")));
});
