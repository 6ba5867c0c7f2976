import { randomUUID } from "node:crypto";
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { draftInvoice } from "@equine/domain/billing/invoices/drafts";
import { accountGroup } from "@equine/domain/model/groups";
import { create } from "@equine/domain/model/writes";
import { zipSync } from "fflate";
import sharp from "sharp";
import { expect, onTestFinished, test } from "vitest";
import { newVet, op, sampleVet } from "../../testing/client";
import { Phone } from "../../testing/phone";
import { useCommand } from "../../testing/processes";
import { startS3StandIn } from "../../testing/s3StandIn";
import { ON_POSTGRES, scratchInstallation } from "../../testing/server";
import { verifyClinic } from "../billing/verify";
import { openSqlite } from "../database/connect";
import { migrateInside } from "../database/migrate";
import { openServices, startServer } from "../server";
import { embeddedPathOf, readSettings } from "../settings";
import { unzipped } from "../transfer/testing/files";
import { backUpToday } from "./automatic";
import { writeBackup } from "./backup";
import { restoreBackup } from "./restore";

const command = useCommand();

/** Embedded, whichever database the run is for. */
function embedded() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "equine-"));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true, force: true }));
  return { DATA_DIR, PORT: "0", LOG_LEVEL: "error" };
}

async function installation() {
  const { environment, remove } = await scratchInstallation();
  onTestFinished(remove);
  return environment;
}

async function serve(environment) {
  const services = await openServices(readSettings(environment), { passwordCost: 16 });
  return { ...(await startServer(services)), services };
}

const byKey = ({ changes }) => Object.fromEntries(changes.map(({ entity, id, data }) => [`${entity} ${id}`, data]));
const picture = () =>
  sharp({ create: { width: 64, height: 64, channels: 3, background: "red", noise: { type: "gaussian" } } })
    .png()
    .toBuffer();

test("a backup taken during writes restores every record, file and key, from either database to either", async () => {
  const directions = ON_POSTGRES
    ? [
        [embedded, installation],
        [installation, embedded],
      ]
    : [[embedded, embedded]];
  for (const [from, to] of directions) {
    const source = { ...(await from()), CERTIFICATE_KEY: randomUUID() };
    const target = { ...(await to()), ...(to === embedded && (await startS3StandIn()).settings) };
    const file = join(source.DATA_DIR, "backup.zip");
    const server = await serve(source);
    const vet = await sampleVet(server);
    // The server would otherwise seal the sample's signed documents in the middle of the comparison.
    for (const { id, verifyCode } of await vet.all("document"))
      if (verifyCode) await vet.ok("GET", `/documents/${id}/pdf`);
    const { uri } = (await vet.upload(await picture())).body;
    await vet.create("horse", { name: "Con foto \u2028 ñ", photoUri: uri });
    const before = byKey(await vet.pull());

    let isDone = false;
    const backup = command.run(source, "backup", file).finally(() => (isDone = true));
    const pairs = [];
    while (!isDone) {
      const [clientId, id] = [randomUUID(), randomUUID()];
      await vet.push(
        op("create", "client", { id: clientId, name: "During" }),
        op("create", "horse", { id, name: "During", clientId }),
      );
      pairs.push([`client ${clientId}`, `horse ${id}`]);
    }
    expect(await backup).toMatchObject({ code: 0, stderr: "" });
    const after = byKey(await vet.pull());
    const files = [];
    for await (const key of server.services.files.list()) files.push([key, await server.services.files.get(key)]);
    await server.stop();

    expect(await command.run(target, "restore", file)).toMatchObject({
      code: 0,
      stdout: expect.stringMatching(/^Restored 1 clinic.*set CERTIFICATE_KEY/s),
    });
    expect(readFileSync(join(target.DATA_DIR, "certificate-key.txt"), "utf8")).toBe(source.CERTIFICATE_KEY);
    vet.server = await serve(target);
    const restored = byKey(await vet.pull());
    const written = pairs.filter(([client]) => restored[client]).length;
    expect(written).toBeGreaterThan(0);
    const expected = {
      ...before,
      ...Object.fromEntries(
        pairs
          .slice(0, written)
          .flat()
          .map((key) => [key, after[key]]),
      ),
    };
    expected[`clinic ${vet.clinicId}`].invoicingHeld = true;
    const ledger = Object.keys(before).find((key) => key.startsWith("taxLedger"));
    const another = expect.not.stringMatching(before[ledger].installation);
    expected[ledger] = { ...before[ledger], head: undefined, serial: 0, installation: another };
    expect(Object.fromEntries(Object.entries(restored).filter(([key]) => !key.startsWith("restoration")))).toEqual(
      expected,
    );
    expect(files.length).toBeGreaterThan(1);
    for (const [key, bytes] of files) expect(await vet.server.services.files.get(key)).toEqual(bytes);
    await vet.server.stop();
  }
});

test("a restore changes nothing when there is data, or when the backup is damaged or too new", async () => {
  const environment = await installation();
  const settings = readSettings(environment);
  const file = join(environment.DATA_DIR, "backup.zip");
  const server = await serve(environment);
  const vet = await newVet(server);
  await command.run(environment, "backup", file);
  const horseId = await vet.create("horse", { name: "Newer" });
  expect(await command.run(environment, "restore", file)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^There is already data .*--force.*\n$/),
  });
  if (!ON_POSTGRES) await expect(restoreBackup(settings, file, { force: true })).rejects.toThrow("Stop it first");

  const good = readFileSync(file);
  const entries = unzipped(good);
  const newer = Buffer.from(JSON.stringify({ ...JSON.parse(entries["manifest.json"]), migration: "9999-future" }));
  for (const [bytes, message] of [
    [good.subarray(0, good.length / 2), "is damaged"],
    [Buffer.from(good).fill(7, 200, 900), "is damaged"],
    [zipSync({ ...entries, "tables/users": Buffer.from("") }), "fails its checksum"],
    [zipSync({ ...entries, "files/../../escape": Buffer.from("") }), "is damaged"],
    [zipSync({ ...entries, "manifest.json": newer }), "newer version"],
  ]) {
    writeFileSync(`${file}.bad`, bytes);
    await expect(restoreBackup(settings, `${file}.bad`, { force: true })).rejects.toThrow(message);
  }
  expect(await vet.find("horse", horseId)).toBeDefined();
  await server.stop();
});

test("after a restore, devices give back the invoices and tax records that the backup lacks, unchanged", async () => {
  const environment = await installation();
  const file = join(environment.DATA_DIR, "backup.zip");
  const vet = await newVet(await serve(environment));
  const { clientId, horseId, catalogItemId, request } = await vet.treatHorse();
  await writeBackup(file, vet.server.services.db);

  // One device does the work and another invoices it, so their resent ops come in the wrong order.
  const [field, desk] = [await Phone.of(vet), await Phone.of(vet)];
  await vet.ok("POST", "/invoices", request);
  await field.save(create("serviceLine", { horseId, catalogItemId }));
  await field.sync();
  await desk.sync();
  const unbilled = (await desk.store.list("charge", accountGroup(clientId))).filter(({ invoiceId }) => !invoiceId);
  const draft = draftInvoice(clientId, unbilled);
  await desk.save(draft);
  await desk.save(create("payment", { invoiceId: draft.payload.id, clientId, amount: "10.00", method: "cash" }));
  await desk.sync();
  const kept = async () =>
    Object.entries(byKey(await vet.pull())).filter(([key]) =>
      /^(invoice|charge|invoiceCopy|payment|taxRecord) /.test(key),
    );
  const issued = Object.fromEntries(await kept());
  const [invoice] = await vet.all("invoice");
  const { seal } = await vet.find("invoiceSeal", invoice.id);
  const record = (await vet.all("taxRecord")).find(({ invoiceId }) => invoiceId === invoice.id);
  const { seal: recordSeal } = await vet.find("invoiceSeal", record.id);

  await vet.server.stop();
  await restoreBackup(readSettings(environment), file, { force: true });
  vet.server = await serve(environment);
  const genuine = { invoiceJson: JSON.stringify(invoice), seal };
  for (const forged of [
    { ...genuine, invoiceJson: JSON.stringify({ ...invoice, total: "1.00" }) },
    { ...genuine, taxRecords: [{ json: JSON.stringify({ ...record, total: "1.00" }), seal: recordSeal }] },
    { invoiceJson: JSON.stringify(record), seal: recordSeal },
  ])
    expect(await vet.attempt("create", "invoiceCopy", forged)).toBe("broken_seal");
  expect(await vet.all("invoice")).toEqual([]);
  for (const phone of [desk, field]) await phone.sync();
  expect([desk.review, field.review]).toEqual([[], []]);
  expect(Object.fromEntries(await kept())).toEqual(issued);

  const next = (await vet.treatHorse()).request;
  expect((await vet.call("POST", "/invoices", next)).body.code).toBe("invoicing_held");
  expect((await vet.call("POST", "/invoices/numbering", { lastFull: 1, lastSimplified: 0 })).body.code).toBe(
    "too_small",
  );
  await vet.ok("POST", "/invoices/numbering", { lastFull: 2, lastSimplified: 0 });
  expect(await vet.ok("POST", "/invoices", next)).toMatchObject({
    number: "A-0003",
    prevHash: issued[`invoice ${draft.payload.id}`].hashChain,
  });
  expect(await verifyClinic(vet.server.services.db, vet.clinicId)).toMatchObject({
    invoices: 3,
    records: 3,
    faults: [],
  });
  await vet.server.stop();
});

test.skipIf(ON_POSTGRES)(
  "the embedded database is backed up before an upgrade and daily, and either copy restores over a ruined one",
  async () => {
    const environment = { ...embedded(), BACKUP_DAYS: "2" };
    const settings = readSettings(environment);
    const old = openSqlite(embeddedPathOf(settings));
    await migrateInside(old, "0001-foundation");
    await old.destroy();
    const vet = await newVet(await serve(environment));
    for (const day of ["01", "02", "02", "03"]) await backUpToday(settings, new Date(`2030-01-${day}`));
    const folder = join(settings.DATA_DIR, "backups");
    const names = readdirSync(folder).sort();
    expect(names).toEqual([expect.stringMatching(/^before-upgrade-/), "daily-2030-01-02.zip", "daily-2030-01-03.zip"]);
    await expect(writeBackup(join(folder, "no", "such"), vet.server.services.db)).rejects.toThrow("ENOENT");
    await vet.server.stop();

    writeFileSync(embeddedPathOf(settings), "not a database any more");
    expect(await restoreBackup(settings, join(folder, names[0]), { force: true })).toMatchObject({ clinics: 0 });
    expect(await restoreBackup(settings, join(folder, names[2]))).toMatchObject({ clinics: 1 });
  },
);

test("an invoice that was cancelled after the backup is cancelled again, and its work is free to bill", async () => {
  const environment = await installation();
  const file = join(environment.DATA_DIR, "backup.zip");
  const vet = await newVet(await serve(environment));
  const { clientId, request } = await vet.treatHorse();
  await vet.ok("POST", "/invoices", request);
  await writeBackup(file, vet.server.services.db);
  const desk = await Phone.of(vet);
  await desk.save(create("correction", { clientId, invoiceId: request.id, reason: "Cliente equivocado" }));
  await desk.sync();
  const books = async () =>
    Object.fromEntries(Object.entries(byKey(await vet.pull())).filter(([key]) => /^(invoice|charge) /.test(key)));
  const corrected = await books();
  expect(corrected[`invoice ${request.id}`].status).toBe("cancelled");

  await vet.server.stop();
  await restoreBackup(readSettings(environment), file, { force: true });
  vet.server = await serve(environment);
  await desk.sync();
  expect([desk.review, await books()]).toEqual([[], corrected]);
  await vet.server.stop();
});
