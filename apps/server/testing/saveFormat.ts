// Saves this version's declarations, and a database and a device store for every later version to open. Run it at a release:
//   npx tsx apps/server/testing/saveFormat.ts
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { SCHEMA_VERSION } from "@equine/domain/registry/entities";
import { create, update } from "@equine/domain/model/writes";
import manifest from "../../../package.json" with { type: "json" };
import { RELEASES, summariseDeclarations } from "../src/data/releases";
import { openServices, startServer } from "../src/server";
import { embeddedPathOf, readSettings } from "../src/settings";
import { newVet } from "./client";
import { Phone } from "./phone";

const settings = readSettings({ DATA_DIR: mkdtempSync(join(tmpdir(), "equine-")), PORT: "0" });
const server = await startServer(await openServices(settings));
const vet = await newVet(server);
const { clientId, horseId, request } = await vet.treatHorse();
await vet.ok("POST", "/invoices", request);
await vet.create("payment", { invoiceId: request.id, amount: "50.00", method: "cash" });
await vet.create("kitItem", { drug: "Pasta inventada", batch: "L1", qty: 3 });
await vet.create("protocol", { horseId, kind: "dental", intervalDays: 365, lastDone: "2020-01-01" });
const phone = await Phone.of(vet);
await phone.save(create("timelineEntry", { horseId, text: "Sent" }));
await phone.sync();
await phone.save(
  create("timelineEntry", { horseId, text: "Unsent" }),
  update("client", await phone.store.get("client", clientId), { phone: "600123456" }),
);
await server.stop();

const folder = new URL(`formats/${manifest.version}/`, import.meta.url);
const device = { email: vet.email, clinicId: vet.clinicId, horseId, clientId, store: [...phone.storage.data] };
mkdirSync(folder, { recursive: true });
writeFileSync(new URL("clinic.sqlite.gz", folder), gzipSync(readFileSync(embeddedPathOf(settings))));
writeFileSync(new URL("device.json.gz", folder), gzipSync(JSON.stringify(device)));
rmSync(settings.DATA_DIR, { recursive: true });

const releases = { [SCHEMA_VERSION]: summariseDeclarations(), ...RELEASES };
writeFileSync(new URL("../src/data/releases.json", import.meta.url), `${JSON.stringify(releases, null, 2)}\n`);
