import { DAY_MS } from "@equine/domain/common/time";
import { prescriberId } from "@equine/domain/kit/prescriptions/prescriptions";
import { labelOf } from "@equine/domain/kit/products/label";
import { create, update } from "@equine/domain/model/writes";
import { entriesStillNaming } from "@equine/domain/transfer/naming";
import { eraseEverything, handInAndErase } from "@equine/sync/erasing";
import { reviewActs } from "@equine/sync/reviewList";
import readXlsxFile from "read-excel-file/node";
import sharp from "sharp";
import { expect, test } from "vitest";
import { Caller, newVet, PASSWORD } from "../../testing/client";
import { pdfText } from "../../testing/pdf";
import { Phone } from "../../testing/phone";
import { useServer } from "../../testing/useServer";
import { dataTablesOf } from "../backup/catalogue";
import { signDocument } from "../documents/testing/papers";
import { stockedClinic } from "../kit/testing/stockedClinic";
import { unzipped } from "./testing/files";

const server = useServer();
const PERSON = {
  name: "Olvido Borrable",
  phone: "611999888",
  email: "olvido@example.com",
  address: "Calle del Olvido 7",
  taxId: "X1234567L",
  iban: "ES9121000418450200051332",
};

/** Each table, or entity, that holds the text. */
async function placesHolding(text) {
  const { db } = server.services;
  const places = [];
  for (const table of await dataTablesOf(db)) {
    for (const row of await db.selectFrom(table).selectAll().execute())
      if (JSON.stringify(row).includes(text)) places.push(table === "records" ? row.entity : table);
  }
  return [...new Set(places)].sort();
}

test("a clinic's export holds every record, file and paper, also when lapsed, and its cells stay text", async () => {
  const { vet, horseId: treatedId, productId } = await stockedClinic(server, { product: { withdrawalDays: 0 } });
  const medicines = [{ ...labelOf(await vet.find("product", productId)), dose: "10 ml", days: 3, qty: 30 }];
  const issued = { horseId: treatedId, supply: "from_kit", indication: "Cólico", medicines };
  const prescriptionId = await vet.create("prescription", issued);
  await vet.update("prescription", prescriptionId, { status: "issued" });
  const { clientId, horseId, catalogItemId, request } = await vet.treatHorse();
  await vet.ok("POST", "/invoices", request);
  await vet.create("quote", { clientId, lines: [{ horseId, catalogItemId }] });
  await vet.ok("POST", "/prescriptions", { horseId, drug: "Penicilina", dose: "20 ml", duration: 5 });
  await vet.call("GET", `/documents/${(await signDocument(vet, horseId)).id}/pdf`);
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } })
    .png()
    .toBuffer();
  const { uri } = (await vet.upload(photo)).body;
  await vet.create("horse", { name: "=1+1", chipNo: "004098100012346", photoUri: uri });
  server.clock.offset += 15 * DAY_MS;
  expect((await vet.upload(photo)).body.code).toBe("subscription_lapsed");
  const { changes } = await vet.pull();
  const archive = unzipped((await vet.call("GET", "/export")).bytes);

  const exported = Object.keys(archive)
    .filter((name) => name.startsWith("json/"))
    .flatMap((name) => JSON.parse(archive[name]).map((data) => [`${name.slice(5, -5)} ${data.id}`, data]));
  expect(Object.fromEntries(exported)).toEqual(
    Object.fromEntries(changes.map(({ entity, id, data }) => [`${entity} ${id}`, data])),
  );
  expect(archive[Object.keys(archive).find((name) => name.startsWith(uri.slice(1)))]).toEqual(
    (await vet.call("GET", uri)).bytes,
  );
  for (const { id, number } of await vet.all("invoice"))
    expect(archive[`pdf/invoice/${number}_${id}.pdf`].toString("latin1", 0, 4)).toBe("%PDF");
  expect(archive["README.txt"].toString()).not.toContain("No se han podido");
  const kinds = Object.keys(archive).flatMap((name) => /^pdf\/(\w+)/.exec(name)?.[1] ?? []);
  expect(kinds.sort(), "a draft prescription has no paper").toEqual(["document", "invoice", "prescription", "quote"]);
  expect(await pdfText(archive[Object.keys(archive).find((name) => name.endsWith(`${prescriptionId}.pdf`))])).toContain(
    "Cólico",
  );
  const [{ data: rows }] = await readXlsxFile(archive["spreadsheets/horse.xlsx"]);
  expect(rows.find((row) => row.includes("=1+1"))).toContain("004098100012346");
});

test("one client's export has their data and nobody else's", async () => {
  const vet = await newVet(server);
  const [own, other] = [
    await vet.treatHorse(),
    await vet.treatHorse({ client: { name: "Ajena" }, horse: { name: "Ajeno" } }),
  ];
  for (const { request } of [own, other]) await vet.ok("POST", "/invoices", request);
  await vet.create("timelineEntry", { horseId: own.horseId, text: "Ajenos a esto", vetOnly: true });
  const archive = unzipped((await vet.call("GET", `/clients/${own.clientId}/export`)).bytes);
  expect(JSON.parse(archive["json/client.json"])).toMatchObject([{ name: "Marta Ruiz" }]);
  expect(JSON.parse(archive["json/horse.json"])).toMatchObject([{ name: "Faraón" }]);
  expect(Object.keys(archive).filter((name) => name.startsWith("pdf/"))).toEqual([
    `pdf/invoice/A-0001_${own.request.id}.pdf`,
  ]);
  expect(Object.values(archive).join()).not.toContain("Ajen");
});

test("erasing a client leaves their details on the invoice alone, on the server and on devices", async () => {
  const vet = await newVet(server);
  const { clientId, horseId, request } = await vet.treatHorse({ client: { ...PERSON, phone: "600000000" } });
  const owner = await vet.invite({ role: "owner", horseIds: [horseId], clientId }, "Titular");
  const [phone, offline] = [await Phone.of(vet), await Phone.of(vet)];
  const client = await phone.store.get("client", clientId);
  await phone.save(update("client", client, { phone: PERSON.phone }));
  await phone.sync();
  await offline.save(update("client", client, { email: "late@example.com" }));
  const erase = () => vet.call("POST", `/clients/${clientId}/erasure`, {});
  expect((await erase()).body.code).toBe("erasure_before_billing");
  const invoice = await vet.ok("POST", "/invoices", request);
  expect([(await erase()).status, (await erase()).status]).toEqual([200, 200]);

  for (const device of [phone, offline]) {
    await device.sync();
    await device.expectToEqualServer();
    for (const text of [PERSON.phone, PERSON.iban, PERSON.email, "late@example.com", owner.email])
      expect(device.storage.text).not.toContain(text);
  }
  for (const text of [PERSON.phone, PERSON.email, "late@example.com"]) expect(await placesHolding(text)).toEqual([]);
  for (const text of [PERSON.name, PERSON.address]) expect(await placesHolding(text)).toEqual(["invoice"]);
  expect(await vet.find("invoice", invoice.id)).toEqual(invoice);
  expect((await owner.call("GET", "/sync/pull")).status).toBe(403);
});

test("deleting an account needs its password, and takes its name out of the clinics that stay", async () => {
  const vet = await newVet(server);
  const staff = await vet.invite(
    { role: "staff", permissions: ["billing", "records", "prescribing"], horseIds: [] },
    "Efímero Pérez",
  );
  const { id: userId } = await staff.ok("GET", "/me");
  await staff.create("prescriber", { id: prescriberId(vet.clinicId, userId), userId, phone: "655444333" });
  await staff.ok("POST", "/invoices", (await vet.treatHorse()).request);
  const phone = await Phone.of(vet);
  const erase = (caller, password = PASSWORD) => caller.call("POST", "/me/erasure", { password });
  expect(await staff.ok("GET", "/me/export")).toMatchObject({
    account: { email: staff.email },
    memberships: [{ role: "staff" }],
    prescriberDetails: [{ phone: "655444333" }],
  });
  expect([(await erase(staff, "a guess")).body.code, (await erase(vet)).body.code]).toEqual([
    "wrong_password",
    "last_vet",
  ]);

  expect((await erase(staff)).status).toBe(200);
  await phone.sync();
  for (const text of ["Efímero", staff.email, "655444333"])
    expect([await placesHolding(text), phone.storage.text.includes(text)]).toEqual([[], false]);
  expect((await staff.call("GET", "/me")).status).toBe(401);

  const beginner = await newVet(server, { name: "Nunca Facturó" });
  expect([(await erase(vet)).status, (await erase(beginner)).status]).toEqual([200, 200]);
  expect([await placesHolding(vet.email), await placesHolding("Nunca Facturó")]).toEqual([[], []]);
  expect(await placesHolding(vet.clinicId)).toContain("invoice");
});

test("a rider's account takes its tracks with it, and the horse keeps the rides' figures", async () => {
  const vet = await newVet(server);
  const horseId = await vet.create("horse", { name: "Luna" });
  const ride = async (displayName, lat) => {
    const rider = await vet.invite({ role: "rider", horseIds: [horseId] }, displayName);
    const points = [{ lat, lng: -6, t: "2020-01-01T10:00:00.000Z", speed: 1.2, gait: "walk" }];
    await rider.create("route", { horseId, points, distanceM: 900, gaitSeconds: { walk: 600, trot: 0, canter: 0 } });
    return rider;
  };
  const leaving = await ride("Jinete Fugaz", 37.98765);
  await ride("Jinete Fiel", 37.12345);
  const phone = await Phone.of(vet);
  expect(phone.storage.text).toContain("37.98765");

  expect((await leaving.ok("GET", "/me/export")).rides).toMatchObject([{ points: [{ lat: 37.98765 }] }]);
  await leaving.ok("POST", "/me/erasure", { password: PASSWORD });
  await phone.sync();
  for (const text of ["37.98765", "Fugaz"])
    expect([await placesHolding(text), phone.storage.text.includes(text)]).toEqual([[], false]);
  expect(await placesHolding("37.12345")).toEqual(["route"]);
  expect(await vet.all("routeSummary")).toMatchObject([{ distanceM: 900 }, { distanceM: 900 }]);
});

test("erasing a client takes their merged duplicates and their rides, and lists the notes that name them", async () => {
  const vet = await newVet(server);
  const twin = { name: "Remedios Doble", phone: "622777666", email: "doble@example.com", address: "Calle Doble 9" };
  const clientId = await vet.create("client", {
    name: "Remedios Única Pérez",
    phone: "633555444",
    email: "r@example.com",
    address: "Calle Única 1",
  });
  const [mergedId, firstId] = [await vet.create("client", { name: "R. Intermedia" }), await vet.create("client", twin)];
  const horseId = await vet.create("horse", { name: "Luna", clientId: firstId });
  const owner = await vet.invite({ role: "owner", horseIds: [horseId], clientId: firstId }, "Reme Amazona");
  await owner.create("route", { horseId, points: [{ lat: 37.55443, lng: -6, t: 1_600_000_000_000 }], distanceM: 900 });
  await vet.ok("POST", "/merges", { entity: "client", keptId: mergedId, mergedId: firstId });
  await vet.ok("POST", "/merges", { entity: "client", keptId: clientId, mergedId });
  const noteId = await vet.create("timelineEntry", { horseId, text: "Habla Remedios Doble" });
  await vet.update("timelineEntry", noteId, { text: "Avisar a REMEDIOS UNICA" });
  await vet.create("bodyMark", { horseId, view: "left", zone: "hock", severity: 1, note: "Llamar al 622 77 76 66" });
  await vet.create("timelineEntry", { horseId, text: "Sin remedios caseros" });
  const phone = await Phone.of(vet);

  await vet.ok("POST", `/clients/${clientId}/erasure`, {});
  await phone.sync();
  for (const text of [...Object.values(twin), "Intermedia", "37.55443"])
    expect([text, await placesHolding(text), phone.storage.text.includes(text)]).toEqual([text, [], false]);
  // Their account is their own, and may serve other clinics.
  for (const text of ["Amazona", owner.email])
    expect([await placesHolding(text), phone.storage.text.includes(text)]).toEqual([["users"], false]);
  const named = async () => (await entriesStillNaming(phone.store, clientId)).map(({ text }) => text);
  expect(await named()).toEqual(["Avisar a REMEDIOS UNICA", "Llamar al 622 77 76 66"]);

  await vet.update("timelineEntry", noteId, { text: "Avisar a la dueña" });
  await phone.sync();
  expect([await named(), await placesHolding("REMEDIOS UNICA")]).toEqual([["Llamar al 622 77 76 66"], []]);
});

test("an erasure deletes the files that nothing shows, and none that a record shows or still waits for", async () => {
  const vet = await newVet(server);
  const clientId = await vet.create("client", { name: "Con Fotos" });
  const horseId = await vet.create("horse", { name: "Luna", clientId });
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } })
    .png()
    .toBuffer();
  const uris = [];
  for (let count = 0; count < 4; count += 1) uris.push((await vet.upload(photo)).body.uri);
  const [shown, waiting, deleted, forgotten] = uris;
  await vet.update("horse", horseId, { photoUri: shown });
  const id = await vet.create("documentFile", { horseId, name: "DNI", fileUri: deleted });
  await vet.write("delete", "documentFile", { id });
  const idOf = (uri) => uri.split("/").at(-1);
  const { db, files } = server.services;
  await db
    .updateTable("media")
    .set({ created_at: "2020-01-01T00:00:00.000Z" })
    .where("id", "in", [shown, forgotten].map(idOf))
    .execute();

  await vet.ok("POST", `/clients/${clientId}/erasure`, {});
  const left = [];
  for await (const key of files.list()) if (key.startsWith(vet.clinicId)) left.push(idOf(key));
  expect(left.sort()).toEqual([shown, waiting].flatMap((uri) => [idOf(uri), `${idOf(uri)}.thumbnail`]).sort());
  expect((await vet.call("GET", deleted)).status).toBe(404);
});

const codesOf = async (caller) => (await caller.call("GET", "/sync/pull")).body.problems.map(({ code }) => code);

test("a disconnected phone hands its unsent work in for review, changes nothing itself, and erases its copy", async () => {
  const vet = await newVet(server);
  const { horseId } = await vet.treatHorse();
  const stolen = new Caller(server, {
    clinicId: vet.clinicId,
    ...(await vet.ok("POST", "/auth/login", { email: vet.email, password: PASSWORD })),
  });
  const phone = await Phone.of(stolen);
  await phone.save(create("timelineEntry", { horseId, text: "Sin enviar" }));
  const { id } = (await vet.ok("GET", "/me/devices")).find(({ current }) => !current);
  await vet.ok("DELETE", `/me/devices/${id}`);
  await vet.ok("POST", "/me/password", { currentPassword: PASSWORD, password: "another long password" });
  expect(await codesOf(stolen)).toEqual(["signed_out", "device_disconnected"]);

  await handInAndErase(phone.store.state, phone.transport);
  expect(phone.storage.text).not.toMatch(/Faraón|Marta|Sin enviar/);
  expect(await stolen.attempt("update", "horse", { id: horseId, name: "Robado" })).toBe("device_disconnected");
  expect([await vet.all("timelineEntry"), await vet.all("horse")]).toMatchObject([[], [{ name: "Faraón" }]]);
  const [card] = await reviewActs((await Phone.of(vet)).store);
  expect(card.items).toMatchObject([
    { op: { payload: { text: "Sin enviar" } }, problems: [{ code: "device_disconnected" }] },
  ]);
  await stolen.ok("POST", "/auth/logout", {});
  expect((await stolen.call("POST", "/sync/push", { ops: [] })).status).toBe(401);
});

test("a deleted account's devices are told so, and keep nothing", async () => {
  const vet = await newVet(server);
  const horseId = await vet.create("horse", { name: "Luna" });
  const staff = await vet.invite({ role: "staff", permissions: ["records"] }, "Pasajero Gómez");
  const phone = await Phone.of(staff);
  await phone.save(create("timelineEntry", { horseId, text: "Sin enviar" }));
  await staff.ok("POST", "/me/erasure", { password: PASSWORD });
  expect(await codesOf(staff)).toEqual(["signed_out", "account_deleted"]);
  await eraseEverything(phone.store.state);
  expect(phone.storage.text).not.toMatch(/Luna|Pasajero|Sin enviar|example\.com/);
});

test("a removed groom's review cards show nothing that the clinic wrote", async () => {
  const vet = await newVet(server);
  const horseId = await vet.create("horse", { name: "Luna" });
  const row = (feed) => ({ meal: "morning", feed, amount: "1" });
  const boardId = await vet.create("feedingBoard", { horseId, rows: [row("Fenilbutazona")] });
  const groom = await vet.invite({ role: "caretaker", horseIds: [horseId] });
  const phone = await Phone.of(groom);
  const add = async (feed) => {
    const board = await phone.store.get("feedingBoard", boardId);
    await phone.save(update("feedingBoard", board, { rows: [...board.rows, row(feed)] }));
  };
  await add("Avena");
  await vet.write("delete", "feedingBoard", { id: boardId });
  await phone.sync();
  expect(JSON.stringify(phone.review)).toContain("Fenilbutazona");
  await vet.write("restore", "feedingBoard", { id: boardId });
  await phone.sync();
  await add("Heno");

  await vet.ok("DELETE", `/memberships/${groom.membershipId}`);
  await phone.sync();
  expect(phone.review).toMatchObject([
    { op: { payload: { rows: [{ feed: "Heno" }] } }, problems: [{ code: "not_a_member" }] },
  ]);
  expect(phone.storage.text).not.toContain("Fenilbutazona");
});

test("an erasure also seeks each of the client's other phones and emails", async () => {
  const vet = await newVet(server);
  const otherContacts = "965 000 005 (casa), otra@example.com";
  const clientId = await vet.create("client", { name: PERSON.name, otherContacts });
  const horseId = await vet.create("horse", { name: "Luna", clientId });
  await vet.create("openingDebt", { clientId, amount: "10", reference: "Avisar al 965 000 005 u otra@example.com" });
  for (const text of ["Llamar al 965000005", "Escribir a otra@example.com", "Cojea en casa"])
    await vet.create("timelineEntry", { horseId, kind: "note", text, at: "2020-04-03T10:00:00Z" });

  await vet.ok("POST", `/clients/${clientId}/erasure`, {});
  expect(await vet.all("openingDebt")).toMatchObject([{ reference: "Avisar al — u —" }]);
  expect((await vet.all("erasure"))[0].namedIn).toHaveLength(2);
});
