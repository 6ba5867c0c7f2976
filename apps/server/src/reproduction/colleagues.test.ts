import { strawsLeft } from "@equine/domain/reproduction/bank/semen";
import { moveEvent, recordEvent, withdrawEvent } from "@equine/domain/reproduction/entries/recording";
import { findBreedingEvent } from "@equine/domain/reproduction/queries";
import { expect, test } from "vitest";
import { newVet } from "../../testing/client";
import { Phone } from "../../testing/phone";
import { useServer } from "../../testing/useServer";

const server = useServer();
const at = "2026-04-10T08:00:00.000Z";

async function twoPhonesAtAStud() {
  const vet = await newVet(server);
  const clientId = await vet.create("client", { name: "Marta Ruiz" });
  const mareIds = [];
  for (const name of ["Zambra", "Candela", "Brisa"])
    mareIds.push(await vet.create("horse", { name, sex: "mare", clientId }));
  const lotId = await vet.create("semenLot", { name: "L1", stallionName: "Almirante" });
  await vet.create("strawMovement", { semenLotId: lotId, reason: "straws_in", qty: 6 });
  const phones = [await Phone.of(vet), await Phone.of(vet)];
  const syncAll = async () => {
    for (const phone of [...phones, phones[0]]) await phone.sync();
  };
  const frozen = (straws) => ({
    kind: "insemination",
    method: "ai_frozen",
    stallionName: "Almirante",
    semen: { lotId, straws },
  });
  return { vet, clientId, mareIds, lotId, phones, syncAll, frozen };
}

const enter = (phone, mareId, fields, { eventId, ...entry } = {}) =>
  phone.store.save(async (read) => {
    const [horse, existing] = [
      await read.get("horse", mareId),
      eventId && (await findBreedingEvent(read, mareId, eventId)),
    ];
    return recordEvent(
      read,
      { horse, existing, fields: { at, ...fields }, confirmed: true, ...entry },
      "Europe/Madrid",
    );
  });

test("two offline phones that make the same correction move the straws once", async () => {
  const { vet, mareIds, lotId, phones, syncAll, frozen } = await twoPhonesAtAStud();
  await enter(phones[0], mareIds[0], frozen(4));
  await syncAll();
  const [{ id: eventId }] = await vet.all("reproEvent");
  for (const phone of phones) await enter(phone, mareIds[0], frozen(2), { eventId });
  await syncAll();
  expect(await strawsLeft(phones[0].store, lotId)).toBe(4);
  expect(phones.flatMap(({ review }) => review)).toEqual([]);
});

test("an insemination lands, and is flagged, though a colleague took the straws first", async () => {
  const { vet, mareIds, phones, syncAll, frozen } = await twoPhonesAtAStud();
  for (const [index, phone] of phones.entries()) await enter(phone, mareIds[index], frozen(4));
  await syncAll();
  expect(await vet.all("reproEvent")).toHaveLength(2);
  expect(JSON.stringify(phones[1].review)).toContain("not_enough_straws");
});

test("a transfer lands, and is flagged, though a colleague transferred that embryo first", async () => {
  const { vet, mareIds, phones, syncAll } = await twoPhonesAtAStud();
  await enter(phones[0], mareIds[2], { kind: "flush", embryosFound: 1 }, { embryos: [{ embryoAgeDays: 8 }] });
  await syncAll();
  const embryoTransfer = { donorId: mareIds[2], embryoId: (await vet.all("embryo"))[0].id };
  for (const [index, phone] of phones.entries())
    await enter(phone, mareIds[index], { kind: "transfer", embryoTransfer });
  await syncAll();
  expect(await vet.all("reproEvent")).toHaveLength(3);
  expect(await vet.all("embryo")).toMatchObject([{ recipientId: mareIds[0] }]);
  expect(JSON.stringify(phones[1].review)).toContain("embryo_gone");
});

test("undoing an insemination that a colleague has invoiced is refused whole", async () => {
  const { vet, clientId, mareIds, lotId, phones, syncAll, frozen } = await twoPhonesAtAStud();
  const [phone] = phones;
  await enter(phone, mareIds[0], frozen(4), { charge: { tier: 1, unitPrice: "90" } });
  await syncAll();
  const [[event], [line]] = [await vet.all("reproEvent"), await vet.all("serviceLine")];
  await phone.store.save(async (read) => withdrawEvent(read, event, await read.get("horse", mareIds[0])));
  await vet.ok("POST", "/invoices", { id: crypto.randomUUID(), clientId, serviceLineIds: [line.id] });
  await syncAll();
  expect(await vet.all("reproEvent")).toHaveLength(1);
  expect(await strawsLeft(phone.store, lotId)).toBe(2);
  expect(JSON.stringify(phone.review)).toContain("already_invoiced");
});

test("two offline phones that move one insemination to one mare take its straws and charge it once", async () => {
  const { vet, mareIds, lotId, phones, syncAll, frozen } = await twoPhonesAtAStud();
  await enter(phones[0], mareIds[0], frozen(4), { charge: { tier: 1, unitPrice: "90" } });
  await syncAll();
  const [{ id }] = await vet.all("reproEvent");
  for (const phone of phones) await phone.store.save((read) => moveEvent(read, id, mareIds[0], mareIds[1]));
  await syncAll();
  expect(await strawsLeft(phones[1].store, lotId)).toBe(2);
  expect(await vet.all("charge")).toMatchObject([{ horseId: mareIds[1] }]);
  expect(phones.flatMap(({ review }) => review)).toEqual([]);
});

test("an embryo added to a flush that a colleague has moved is refused with its correction", async () => {
  const { vet, mareIds, phones, syncAll } = await twoPhonesAtAStud();
  const embryos = [{ embryoAgeDays: 8 }];
  await enter(phones[0], mareIds[0], { kind: "flush", embryosFound: 1 }, { embryos });
  await syncAll();
  const [{ id: eventId }] = await vet.all("reproEvent");
  await phones[0].store.save((read) => moveEvent(read, eventId, mareIds[0], mareIds[1]));
  await enter(phones[1], mareIds[0], { kind: "flush", embryosFound: 2 }, { eventId, embryos });
  await syncAll();
  expect(await vet.all("reproEvent")).toMatchObject([{ mareId: mareIds[1], embryosFound: 1 }]);
  expect(await vet.all("embryo")).toMatchObject([{ horseId: mareIds[1] }]);
  expect(JSON.stringify(phones[1].review)).toContain("missing_reference");
});
