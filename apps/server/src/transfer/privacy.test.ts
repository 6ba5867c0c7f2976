import { DAY_MS } from "@equine/domain/common/time";
import { prescriberId } from "@equine/domain/kit/prescriptions/prescriptions";
import { labelOf } from "@equine/domain/kit/products/label";
import { update } from "@equine/domain/model/writes";
import readXlsxFile from "read-excel-file/node";
import sharp from "sharp";
import { expect, test } from "vitest";
import { newVet, PASSWORD } from "../../testing/client";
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
