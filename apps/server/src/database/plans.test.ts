import Sqlite from "better-sqlite3";
import { expect, onTestFinished, test, vi } from "vitest";
import { newVet, PASSWORD } from "../../testing/client";
import { ON_POSTGRES, startTestServer } from "../../testing/server";

/** How SQLite finds the rows of each statement that `work` prepares. */
async function plansOf(work) {
  const spy = vi.spyOn(Sqlite.prototype, "prepare");
  await work();
  const prepared = spy.mock.calls.map(([sql], at) => ({ sql, database: spy.mock.contexts[at] }));
  spy.mockRestore();
  // An export's temporary copy, which holds one clinic, is closed by now.
  return prepared
    .filter(({ sql, database }) => database.open && /^(select|update|delete)\b.*\bwhere\b/s.test(sql))
    .flatMap(({ sql, database }) =>
      database
        .prepare(`explain query plan ${sql}`)
        .all(Array.from(sql.matchAll(/\?/g), () => null))
        .map(({ detail }) => `${detail} ← ${sql}`),
    );
}

test.skipIf(ON_POSTGRES)("no query reads other clinics' rows, and an owner's download reads only theirs", async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  let owner;
  const working = await plansOf(async () => {
    const vet = await newVet(server);
    const { clientId, horseId, request } = await vet.treatHorse();
    await vet.ok("POST", "/invoices", request);
    await vet.pull((await vet.pull()).cursor);
    for (const url of [
      "/export",
      `/clients/${clientId}/export`,
      "/billing/verification",
      "/invitations",
      "/me/devices",
    ])
      await vet.ok("GET", url);
    owner = await vet.invite({ role: "owner", horseIds: [horseId], clientId });
    await vet.ok("POST", "/auth/login", { email: vet.email, password: PASSWORD });
  });
  expect(working.length).toBeGreaterThan(20);
  expect(working.filter((plan) => plan.startsWith("SCAN"))).toEqual([]);

  const downloading = (await plansOf(() => owner.pull())).filter((plan) => plan.startsWith("SEARCH records"));
  expect(downloading).toEqual([expect.stringContaining("reach=?"), expect.stringContaining("reach=?")]);
});
