import { MINUTE_MS } from "@equine/domain/common/time";
import { parse } from "csv-parse/sync";
import readXlsxFile from "read-excel-file/node";
import { expect, test, vi } from "vitest";
import { THOROUGH } from "../../../../packages/domain/testing/thorough";
import { newVet, sampleVet } from "../../testing/client";
import { useServer } from "../../testing/useServer";
import { changeClinic } from "../data/clinicTransaction";
import { snapshotOf } from "./snapshot";
import { horseRows, importFile, unzipped } from "./testing/files";
import { convertedByLibreOffice } from "./testing/libreOffice";

const server = useServer();

const ended = (vet, { body: { id } }) =>
  vi.waitUntil(
    async () => {
      const job = await vet.ok("GET", `/jobs/${id}`);
      return job.state !== "running" && job;
    },
    { timeout: 60_000 },
  );
const startImport = (vet, file) => importFile(vet, file, "", "datos.csv", "/jobs/import");
const startExport = (vet) => vet.call("POST", "/jobs/export", {});

test("an import job answers at once, and ends with its report or its reason", async () => {
  const vet = await newVet(server);
  const started = await startImport(vet, horseRows(30));
  expect(started).toMatchObject({ status: 202, body: { state: "running", percent: 0 } });
  expect(await ended(vet, started)).toMatchObject({
    state: "done",
    percent: 100,
    report: { counts: { created: { horse: 30 } } },
  });
  expect(await ended(vet, await startImport(vet, ";;"))).toMatchObject({
    state: "failed",
    problem: { code: "empty_table" },
  });
});

test("an export job shows how far it is, and holds the moment at which it began", async () => {
  const vet = await newVet(server);
  const { horseId, request } = await vet.treatHorse();
  await vet.ok("POST", "/invoices", request);
  const { app } = server;
  const inject = app.inject.bind(app);
  let resume;
  const held = new Promise((resolve) => (resume = resolve));
  // The invoice's PDF holds the export up, half way through.
  const spy = vi.spyOn(app, "inject").mockImplementation((options) => held.then(() => inject(options)));
  const started = await startExport(vet);
  await vi.waitUntil(async () => (await vet.ok("GET", `/jobs/${started.body.id}`)).percent > 0, { timeout: 20_000 });
  expect(await vet.ok("GET", `/jobs/${started.body.id}`)).toMatchObject({ state: "running" });
  expect((await vet.call("GET", `/jobs/${started.body.id}/file`)).status).toBe(404);
  await vet.create("payment", { invoiceId: request.id, amount: "1.00", method: "cash" });
  await vet.create("timelineEntry", { horseId, text: "Later" });
  resume();
  await ended(vet, started);
  spy.mockRestore();
  const archive = unzipped((await vet.call("GET", `/jobs/${started.body.id}/file`)).bytes);
  expect(JSON.parse(archive["json/invoice.json"])).toMatchObject([{ paid: "0.00" }]);
  expect([archive["json/payment.json"], archive["json/timelineEntry.json"]]).toEqual([undefined, undefined]);
});

test("a snapshot has all or none of each change made while it is copied", async () => {
  const vet = await newVet(server);
  const { clientId, horseId } = await vet.treatHorse();
  const actor = { clinicId: vet.clinicId, user: await vet.ok("GET", "/me") };
  const renames = [
    { entity: "client", op: "update", payload: { id: clientId, name: "Marta Gil" } },
    { entity: "horse", op: "update", payload: { id: horseId, name: "Sultán" } },
  ];
  let change;
  // Both are renamed just after the client has been copied, and before the horse is.
  const db = server.services.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      if (result.rows.some(({ data }) => data?.includes('"Marta Ruiz"') && JSON.parse(data).id === clientId))
        change ??= changeClinic(server.services, actor, (transaction) => transaction.writeTrusted(renames));
      return result;
    },
  });
  const snapshot = await snapshotOf(db, vet.clinicId);
  await expect(change).resolves.toBeUndefined();
  const rows = await snapshot.selectFrom("records").select("data").where("id", "in", [clientId, horseId]).execute();
  await snapshot.destroy();
  expect(["Faraón,Marta Ruiz", "Marta Gil,Sultán"]).toContain(
    String(rows.map(({ data }) => JSON.parse(data).name).sort()),
  );
});

const CODE_OR_JSON = /^[[{]["{[]|\d{4}-\d\d-\d\dT\d\d|^(true|false|mare|stallion|gelding|issued|confirmed)$/;

async function exportedSheets() {
  const vet = await sampleVet(server);
  const clientId = await vet.create("client", { name: "Ana Gil" });
  const horseId = await vet.create("horse", {
    name: "=1+1",
    clientId,
    sex: "mare",
    chipNo: "004098100012346",
    birthDate: "2015-04-03",
  });
  await vet.create("timelineEntry", { horseId, text: "De noche", at: "2020-07-01T22:30:00.000Z" });
  const archive = Object.entries(unzipped((await vet.call("GET", "/export")).bytes));
  return Object.fromEntries(
    archive.flatMap(([name, bytes]) => (name.startsWith("spreadsheets/") ? [[name.slice(13), bytes]] : [])),
  );
}

test("an export's sheets hold words, names and the clinic's time", { timeout: 120_000 }, async () => {
  const rows = {};
  for (const [name, bytes] of Object.entries(await exportedSheets())) rows[name] = (await readXlsxFile(bytes))[0].data;
  expect(rows["horse.xlsx"].find((row) => row.includes("=1+1"))).toEqual(
    expect.arrayContaining(["Ana Gil", "Yegua", "No", new Date("2015-04-03")]),
  );
  const at = rows["timelineEntry.xlsx"].find((row) => row.includes("De noche")).find((cell) => cell instanceof Date);
  expect(at.getTime() / 1000).toBeCloseTo(Date.parse("2020-07-02T00:30Z") / 1000, 1);
  const raw = Object.entries(rows).flatMap(([name, sheet]) =>
    sheet
      .flat()
      .flatMap((cell) => (typeof cell === "string" && CODE_OR_JSON.test(cell) ? `${name}: ${cell.slice(0, 80)}` : [])),
  );
  expect(raw).toEqual([]);
});

test.runIf(THOROUGH)(
  "LibreOffice opens every sheet of an export, and shows the same",
  { timeout: 300_000 },
  async () => {
    const sheets = await exportedSheets();
    const shown = await convertedByLibreOffice(sheets, "csv:Text - txt - csv (StarCalc):44,34,76");
    expect(Object.keys(shown).sort()).toEqual(
      Object.keys(sheets)
        .map((name) => name.replace("xlsx", "csv"))
        .sort(),
    );
    const rowOf = (name, text) => parse(shown[name]).find((row) => row.includes(text));
    expect(rowOf("horse.csv", "=1+1")).toEqual(
      expect.arrayContaining(["Ana Gil", "Yegua", "004098100012346", "03/04/2015"]),
    );
    expect(rowOf("timelineEntry.csv", "De noche")).toContain("02/07/2020 00:30");
  },
);

test("a job is its starter's alone, fails when its server is lost, and goes after an erasure or an hour", async () => {
  const vet = await newVet(server);
  const statusOf = async (caller, { id }) => (await caller.call("GET", `/jobs/${id}/file`)).status;
  const storedFiles = async () => {
    const keys = [];
    for await (const key of server.services.files.list()) if (key.startsWith(vet.clinicId)) keys.push(key);
    return keys.length;
  };
  const first = await ended(vet, await startExport(vet));
  const strangers = [await vet.invite({ role: "vet" }), await newVet(server)];
  expect(await Promise.all([vet, ...strangers].map((caller) => statusOf(caller, first)))).toEqual([200, 404, 404]);
  await vet.ok("POST", `/clients/${await vet.create("client", { name: "Ana" })}/erasure`, {});
  await vi.waitUntil(async () => (await statusOf(vet, first)) === 404 && (await storedFiles()) === 0);

  const { id } = await ended(vet, await startExport(vet));
  const status = JSON.stringify({ id, state: "running", percent: 40 });
  await server.services.db.updateTable("jobs").set({ status }).where("id", "=", id).execute();
  server.clock.offset += 3 * MINUTE_MS;
  expect(await vet.ok("GET", `/jobs/${id}`)).toMatchObject({ state: "failed", problem: { code: "job_interrupted" } });
  server.clock.offset += 60 * MINUTE_MS;
  await ended(vet, await startImport(vet, "Caballo\nLuna"));
  expect([await statusOf(vet, { id }), await storedFiles()]).toEqual([404, 0]);
});
