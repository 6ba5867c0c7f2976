import { starterItemId } from "@equine/domain/clinic/starterCatalog";
import { addDays, dayOf } from "@equine/domain/common/time";
import { upgradeRecord } from "@equine/domain/engine/upgrade";
import { papersWithoutHorse } from "@equine/domain/history/keptPapers";
import { billBuyer } from "@equine/domain/records/examinations/prePurchase";
import { scribble } from "@equine/domain/sample/documents";
import sharp from "sharp";
import { expect, test } from "vitest";
import { newVet, op } from "../../testing/client";
import { pdfText } from "../../testing/pdf";
import { Phone } from "../../testing/phone";
import { useServer } from "../../testing/useServer";
import { draftFields, OWNER_SIGNS, signDocument } from "../documents/testing/papers";
import { unzipped } from "../transfer/testing/files";

const server = useServer();
const day = (offset) => addDays(dayOf(new Date().toISOString(), "Europe/Madrid"), offset);
const sole = (clientId) => [{ clientId, percent: 100 }];
const horsesOf = (...members) => Promise.all(members.map(async (member) => (await member.all("horse")).length));
const everythingOf = async (member) => JSON.stringify((await member.pull()).changes);

async function market() {
  const vet = await newVet(server);
  const { horseId, clientId: sellerId } = await vet.treatHorse({ horse: { chipNo: "724010110012345" } });
  const buyerId = await vet.create("client", { name: "Ana Vidal" });
  return {
    vet,
    horseId,
    sellerId,
    buyerId,
    seller: await vet.invite({ role: "owner", horseIds: [horseId], clientId: sellerId }),
    buyer: await vet.invite({ role: "owner", horseIds: [], clientId: buyerId }),
    sell: (date = day(0), owners = sole(buyerId)) =>
      vet.create("lifeEvent", { horseId, kind: "horseSold", date, owners }),
  };
}

test("a sale withdraws the consent that the seller was sent, and words the drafts for the buyer", async () => {
  const { vet, horseId, seller, buyerId, sell } = await market();
  const fields = await draftFields(vet, horseId, { key: "euthanasia" });
  const sentId = await vet.create("document", { ...fields, status: "to_sign", vetSignature: scribble(4) });
  await vet.create("document", await draftFields(vet, horseId));
  await vet.create("document", { ...(await draftFields(vet, horseId)), templateKey: null });
  await sell();

  expect(await seller.attempt("update", "document", { id: sentId, ...OWNER_SIGNS })).toBe("forbidden");
  const documents = await vet.all("document");
  expect(documents).toMatchObject(Array(3).fill({ status: "draft", clientId: buyerId }));
  for (const document of documents) expect(JSON.stringify(document.wording)).toContain("Ana Vidal");
  expect(JSON.stringify(documents)).not.toMatch(/Marta|12345678Z|vetSignature/);

  const late = { ...fields, vetSignature: scribble(4) };
  const verdicts = await vet.push(
    op("create", "document", { id: crypto.randomUUID(), ...late, status: "to_sign" }),
    op("create", "document", { id: crypto.randomUUID(), ...late, ...OWNER_SIGNS }),
  );
  expect(verdicts.map(({ problems, applied }) => [problems[0].code, applied])).toEqual([
    ["signer_sold_the_horse", undefined],
    ["signer_sold_the_horse", true],
  ]);
});

test("access follows the dates: an earlier sale changes nothing, and a correction or an undo moves it", async () => {
  const { vet, horseId, seller, buyer, sell } = await market();
  const otherId = await vet.create("client", { name: "Pablo Lara" });
  const other = await vet.invite({ role: "owner", horseIds: [], clientId: otherId });
  const sellersRider = await vet.invite({ role: "rider", horseIds: [horseId] });
  await sellersRider.create("route", { horseId, durationS: 600 });
  const saleId = await sell(day(-2));
  const buyersGroom = await vet.invite({ role: "caretaker", horseIds: [horseId] });
  const everyone = () => horsesOf(seller, sellersRider, buyer, buyersGroom, other);
  expect([await everyone(), await buyer.all("route")]).toEqual([[0, 0, 1, 1, 0], []]);

  const earlierId = await sell(day(-9), sole(otherId));
  expect(await everyone()).toEqual([0, 0, 1, 1, 0]);
  await vet.write("delete", "lifeEvent", { id: earlierId });
  await vet.update("lifeEvent", saleId, { owners: sole(otherId) });
  expect(await everyone()).toEqual([0, 0, 0, 0, 1]);
  await vet.write("delete", "lifeEvent", { id: saleId });
  expect(await everyone()).toEqual([1, 1, 0, 0, 0]);
  expect(await sellersRider.all("route")).toHaveLength(1);
  await vet.write("restore", "lifeEvent", { id: saleId });
  expect(await everyone()).toEqual([0, 0, 0, 0, 1]);
});

test("a pushed clientId is a change of owner, so the seller reads no later note", async () => {
  const { vet, horseId, seller, sellerId, buyer, buyerId } = await market();
  await vet.update("horse", horseId, { clientId: buyerId });
  await vet.create("timelineEntry", { horseId, text: "Posterior" });
  expect(await everythingOf(seller)).not.toContain("Posterior");
  expect(await buyer.all("timelineEntry")).toHaveLength(1);
  expect(await vet.all("lifeEvent")).toMatchObject([{ kind: "horseSold", date: day(0), owners: sole(buyerId) }]);
  expect(await vet.all("ownershipShare")).toMatchObject([{ clientId: sellerId, to: day(-1) }]);
  await vet.update("horse", horseId, { clientId: null });
  expect([await horsesOf(seller, buyer), (await vet.find("horse", horseId)).clientId]).toEqual([[0, 0], undefined]);
});

test("a pre-purchase examination, its priced row and its radiographs are the buyer's, who then gets the horse", async () => {
  const { vet, horseId, seller, buyer, buyerId, sell } = await market();
  const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: "grey" } })
    .png()
    .toBuffer();
  const fileOn = async (entryId) => {
    const { uri } = (await vet.upload(picture)).body;
    await vet.create("attachment", { horseId, entryId, fileUri: uri, name: "SECRETO.png", fileType: "image/png" });
    return uri;
  };
  const study = (region, more) => vet.create("imagingStudy", { horseId, modality: "xray", region, ...more });
  await vet.create("timelineEntry", { horseId, text: "Del vendedor" });
  const files = [await fileOn(await study("SECRETO antes"))];
  const exam = {
    horseId,
    kind: "prePurchaseExam",
    clientId: buyerId,
    note: "SECRETO soplo",
    at: new Date().toISOString(),
  };
  const entryId = await vet.create("examination", exam);
  const phone = await Phone.of(vet);
  const bill = await billBuyer(
    phone.store,
    await phone.store.get("horse", horseId),
    { ...exam, id: entryId, unitPrice: "250" },
    "es",
  );
  const lineId = await vet.create("serviceLine", bill.payload);
  await vet.update("serviceLine", lineId, { note: "SECRETO en la fila" });
  const catalogItemId = starterItemId(vet.clinicId, "prePurchase");
  await vet.create("serviceLine", { horseId, catalogItemId, unitPrice: "1", note: "SECRETO del catálogo" });
  files.push(await fileOn(lineId), await fileOn(await study("SECRETO después")));
  await study("Casco del dueño", { forOwners: true });

  expect(await everythingOf(seller)).not.toContain("SECRETO");
  expect(await seller.all("imagingStudy")).toMatchObject([{ region: "Casco del dueño" }]);
  expect(await pdfText((await vet.call("GET", `/horses/${horseId}/pdf`)).bytes)).not.toContain("SECRETO");
  for (const uri of files)
    expect([(await seller.call("GET", uri)).status, (await buyer.call("GET", uri)).status]).toEqual([404, 200]);
  const report = await buyer.call("GET", `/horses/${horseId}/pdf?paper=examination&entryId=${entryId}`);
  expect(await pdfText(report.bytes)).toMatch(/Faraón[^]*Ana Vidal[^]*SECRETO soplo/);
  expect((await buyer.call("GET", `/horses/${horseId}/pdf`)).status).toBe(404);
  expect(await everythingOf(buyer)).not.toMatch(/Del vendedor|Marta/);
  const { entries } = await papersWithoutHorse((await Phone.of(buyer)).store, buyerId);
  expect(entries).toMatchObject(Array(3).fill({ horseName: "Faraón" }));

  await sell();
  expect(await horsesOf(seller, buyer)).toEqual([0, 1]);
});

test("a pre-purchase service that an earlier release stored becomes its payer's", () => {
  const clinicId = crypto.randomUUID();
  const stored = (key) => ({ clinicId, catalogItemId: starterItemId(clinicId, key), payers: sole("buyer") });
  expect(upgradeRecord("serviceLine", stored("prePurchase")).clientId).toBe("buyer");
  expect(upgradeRecord("serviceLine", stored("consultation"))).not.toHaveProperty("clientId");
});

test.each([
  ["a client", true],
  ["a stranger", false],
])(
  "after a sale to %s, the seller's export stops at the sale and their signed papers stay in reach",
  async (_, isClient) => {
    const { vet, horseId, seller, sellerId, buyerId, sell } = await market();
    await vet.create("timelineEntry", { horseId, text: "Anterior", at: `${day(-3)}T10:00:00.000Z` });
    const { id } = await signDocument(vet, horseId);
    await vet.create("timelineEntry", { horseId, text: "Posterior", at: `${day(-1)}T10:00:00.000Z` });
    await sell(day(-2), isClient ? sole(buyerId) : []);
    await vet.update("horse", horseId, { warnings: "Posterior también" });

    const archive = unzipped((await vet.call("GET", `/clients/${sellerId}/export`)).bytes);
    expect(JSON.parse(archive["json/timelineEntry.json"])).toMatchObject([{ text: "Anterior" }]);
    expect(JSON.parse(archive["json/horse.json"])).toMatchObject([{ name: "Faraón" }]);
    expect(Object.values(archive).join()).not.toMatch(new RegExp(`Posterior|${buyerId}`));
    const { documents } = await papersWithoutHorse((await Phone.of(seller)).store, sellerId);
    expect(documents).toMatchObject([{ record: { id }, horseName: "Faraón" }]);
    expect((await seller.call("GET", `/documents/${id}/pdf`)).status).toBe(200);
  },
);
