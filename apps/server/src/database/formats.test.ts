import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { horseGroup } from "@equine/domain/model/groups";
import { expect, onTestFinished, test } from "vitest";
import { Caller, PASSWORD } from "../../testing/client";
import { Phone } from "../../testing/phone";
import { openServices, startServer } from "../server";
import { embeddedPathOf, readSettings } from "../settings";

const FORMATS = new URL("../../testing/formats/", import.meta.url);

test.each(readdirSync(FORMATS))(
  "the database and the device store of version %s still open, sync and invoice",
  async (version) => {
    const saved = (name) => gunzipSync(readFileSync(new URL(`${version}/${name}.gz`, FORMATS)));
    const { email, clinicId, horseId, clientId, store } = JSON.parse(saved("device.json"));
    const settings = readSettings({ DATA_DIR: mkdtempSync(join(tmpdir(), "equine-")), PORT: "0" });
    writeFileSync(embeddedPathOf(settings), saved("clinic.sqlite"));
    const server = await startServer(await openServices(settings));
    onTestFinished(() => server.stop().then(() => rmSync(settings.DATA_DIR, { recursive: true })));
    const vet = new Caller(server, { clinicId });
    Object.assign(vet, await vet.ok("POST", "/auth/login", { email, password: PASSWORD }));

    const phone = new Phone(vet);
    phone.storage.data = new Map(store);
    await phone.restart();
    const notes = await phone.store.list("timelineEntry", horseGroup(horseId));
    expect(notes.map(({ text }) => text).sort(), "before it has any signal").toEqual(["Sent", "Unsent"]);
    await phone.sync();
    expect(phone.review).toEqual([]);
    await phone.expectToEqualServer();
    expect(await vet.find("client", clientId)).toMatchObject({ phone: "600123456" });

    const [first] = await vet.all("invoice");
    expect(first).toMatchObject({ number: "A-0001", total: "193.60", paid: "50.00" });
    expect(await vet.ok("POST", "/invoices", (await vet.treatHorse()).request)).toMatchObject({
      number: "A-0002",
      prevHash: first.hashChain,
    });
  },
);
