import { addDays, dayOf, instantAt } from "@equine/domain/common/time";
import { starterItemId } from "@equine/domain/clinic/starterCatalog";
import { newVet, sampleVet } from "../apps/server/testing/client";
import { expect, TABLET, test } from "./support/fixtures";

const MADRID = "Europe/Madrid";
const day = (fromToday) => addDays(dayOf(new Date().toISOString(), MADRID), fromToday);
const on = (fromToday) => instantAt(day(fromToday), "08:00", MADRID);
const typed = (fromToday) => day(fromToday).split("-").reverse().join("/");
const SERVICES = [
  "reproScan",
  "insemination",
  "pregnancyCheck",
  "foaling",
  "embryoFlush",
  "embryoTransfer",
  "semenCollection",
];

async function newStud(server) {
  const vet = await newVet(server);
  for (const key of SERVICES) await vet.update("catalogItem", starterItemId(vet.clinicId, key), { prices: ["40.00"] });
  const yardId = await vet.create("yard", { name: "Yeguada El Pino" });
  const clientId = await vet.create("client", { name: "Marta Ruiz" });
  const stallionId = await vet.create("horse", { name: "Hechicero", sex: "stallion", clientId });
  const addMare = async (name, events = [], owner = clientId) => {
    const mareId = await vet.create("horse", { name, sex: "mare", yardId, clientId: owner });
    for (const [fromToday, fields] of events) await vet.create("reproEvent", { mareId, at: on(fromToday), ...fields });
    return mareId;
  };
  const covered = { kind: "insemination", method: "natural", stallionId };
  const booked = async (horseId) =>
    (await vet.all("appointment")).filter((each) => each.horseId === horseId && each.status === "scheduled");
  return { vet, yardId, clientId, stallionId, addMare, covered, booked };
}

const OVULATED = { kind: "cycle", scan: { left: { structure: "ovulated" } } };
const PREGNANT = { kind: "pregnancyCheck", result: "positive" };

async function openBreedingOf(device, horseId) {
  await device.page.goto(`/app/horses/${horseId}?tab=reproduction`);
  await device.sees("Genealogía");
}

async function save(device) {
  await device.tap("Guardar");
  await expect(device.control("Guardar")).toHaveCount(0);
}

test("a nine-mare round with no signal takes at most 6 taps a mare, and charges and books each", async ({
  server,
  newDevice,
}) => {
  const { vet, addMare, booked } = await newStud(server);
  const names = ["Alondra", "Azahara", "Candela", "Canela", "Duquesa", "Marisma", "Soleá", "Triana", "Zambra"];
  const growing = (size) => ({
    kind: "cycle",
    nextScanHours: 48,
    scan: { left: { follicles: [size] }, right: { follicles: [20] }, oedema: 2 },
  });
  const ids = [];
  for (const name of names)
    ids.push(
      await addMare(name, [
        [-4, growing(26)],
        [-2, growing(32)],
      ]),
    );
  const phone = await newDevice(vet);
  await phone.goOffline();
  await phone.tap("Cría");
  await phone.sees("Yeguada El Pino", "OI 32 · OD 20");
  await phone.inspect("breeding-board", { axe: true });

  phone.taps = 0;
  await phone.tap(/^Alondra/);
  for (const name of names) {
    await expect(phone.page.getByRole("heading", { name })).toBeVisible();
    await phone.tap("Ovario izquierdo: más", "3");
    if (name === "Alondra") {
      await phone.tap("Inducir");
      await phone.sees("Ovulación esperada", "Antes: 32");
      await phone.inspect("breeding-scan", { axe: true });
    }
    await phone.tap(name === "Zambra" ? "Guardar" : "Guardar y siguiente yegua");
    expect(phone.taps).toBeLessThanOrEqual(6);
    phone.taps = 0;
  }
  await phone.sees("No queda ninguna yegua por ver hoy");
  await phone.tap("Hoy");
  await phone.sees("1 yegua a punto de ovular");

  await phone.goOnline();
  await phone.allSent();
  expect((await vet.all("charge")).map(({ net }) => net)).toEqual(names.map(() => "40.00"));
  const next = await Promise.all(ids.map(booked));
  expect(next.map((own) => own.length)).toEqual(names.map(() => 1));
  expect(new Set(next.slice(1).map(([{ visitId }]) => visitId)).size).toBe(1);
});

test("from the scan to a linked foal, which two offline phones make once", async ({ server, newDevice }) => {
  const { vet, addMare, stallionId, yardId } = await newStud(server);
  const mareId = await addMare("Zambra");
  const phone = await newDevice(vet);
  await openBreedingOf(phone, mareId);
  await phone.tap("Ecografía", "Más datos, fecha y nota");
  await phone.fill({ "Ovario izquierdo": "42", Día: typed(-341) });
  await phone.tap("Inseminar", "Guardar", "Semen fresco", "Semental: Elegir");
  await phone.tap("Hechicero");
  await phone.fill({ Día: typed(-340) });
  await phone.inspect("breeding-insemination");
  await save(phone);
  await phone.tap("Diagnóstico de gestación", "Gestante", "Más datos, fecha y nota");
  await phone.fill({ Día: typed(-325) });
  await save(phone);
  await phone.sees("Gestante · día 340", "Parto previsto");
  await phone.inspect("breeding-mare", { axe: true });
  await phone.allSent();

  const colleague = await newDevice(vet);
  await openBreedingOf(colleague, mareId);
  for (const device of [phone, colleague]) {
    await device.goOffline();
    await device.tap("Parto", "Potra");
    await device.inspect("breeding-foaling");
    await device.tap("Guardar");
    await device.sees("Parto anotado", "Cría de Zambra");
  }
  await phone.tap("En pie en 1 h: Ya", "Anotar IgG o corregir");
  await phone.fill({ "IgG (mg/dL)": "600", Nombre: "Soleá" });
  await save(phone);
  await phone.sees("IgG: fallo parcial", "Soleá");
  await phone.inspect("breeding-birth", { axe: true });
  for (const device of [phone, colleague]) {
    await device.goOnline();
    await device.allSent();
  }
  const foals = (await vet.all("horse")).filter(({ damId }) => damId);
  expect(foals).toMatchObject([{ name: "Soleá", sex: "mare", damId: mareId, sireId: stallionId, yardId }]);
  expect((await vet.all("serviceLine")).filter(({ name }) => /parto/.test(name))).toHaveLength(1);
});

test("an embryo's foal has the donor as dam and the recipient as carrier", async ({ server, newDevice }) => {
  const { vet, addMare, covered, clientId, stallionId } = await newStud(server);
  const donorId = await addMare("Azahara", [
    [-9, covered],
    [-8, OVULATED],
  ]);
  const carrierId = await addMare("Candela", [[-7, OVULATED]], await vet.create("client", { name: "Pablo Serrano" }));
  const phone = await newDevice(vet);
  await openBreedingOf(phone, donorId);
  await phone.tap("Lavado embrionario", "Blastocisto");
  await phone.inspect("breeding-flush");
  await save(phone);
  await phone.tap(/^Embrión de Azahara/, /Candela.*Sincronía ideal/, "Embrión: Elegir");
  await phone.tap(/^Azahara/);
  await phone.sees("ovuló 1 día después que la donante");
  await phone.inspect("breeding-transfer");
  await save(phone);
  await openBreedingOf(phone, carrierId);
  await phone.sees("Cubierta · día 8");
  // Events are timed to the minute, and this one must fall after the transfer.
  await phone.tap("Parto", "15 minutos después", "Guardar");
  await phone.sees("Serían 8 días de gestación");
  await phone.tap("Es correcto", "Guardar", /Cría de Azahara/);
  await phone.allSent();
  const [foal] = (await vet.all("horse")).filter(({ damId }) => damId);
  expect(foal).toMatchObject({ damId: donorId, carrierId, sireId: stallionId, clientId });
  await openBreedingOf(phone, foal.id);
  await phone.sees("Yegua receptora", "Hechicero");
});

test("twins are urgent, a loss clears the agenda, and a collection gives its doses", async ({ server, newDevice }) => {
  const { vet, addMare, covered, booked, stallionId } = await newStud(server);
  await addMare("Triana", [
    [-15, covered],
    [-14, OVULATED],
  ]);
  const losing = await addMare("Marisma", [
    [-100, covered],
    [-35, PREGNANT],
  ]);
  expect(await booked(losing)).toHaveLength(6);
  const phone = await newDevice(vet);
  await phone.tap("Cría", /^Triana/, "Gemelos");
  await save(phone);
  await phone.tap("Hoy");
  await phone.sees("Urgente: reducción gemelar");

  await openBreedingOf(phone, losing);
  await phone.tap("Pérdida");
  await save(phone);
  await phone.sees("Aborto");

  await openBreedingOf(phone, stallionId);
  await phone.tap("Recogida de semen");
  await phone.fill({
    "Volumen sin gel (mL)": "60",
    "Concentración (millones/mL)": "150",
    "Motilidad total (%)": "50",
    "Motilidad progresiva (%)": "60",
  });
  await phone.tap("Guardar");
  await phone.sees("La motilidad progresiva no puede superar", "5 dosis de 11,1 mL");
  await phone.fill({ "Motilidad total (%)": "75" });
  await phone.inspect("breeding-collection");
  await save(phone);
  await phone.sees("10 dosis en fresco o 5 refrigeradas", "Yeguas cubiertas");
  await phone.allSent();
  expect(await booked(losing)).toEqual([]);
});

test("on a tablet: foalings due, the tank, an order and the season's figures", async ({ server, newDevice }) => {
  const tablet = await newDevice(await sampleVet(server), TABLET);
  await tablet.tap("Cría", "Partos");
  await tablet.sees("Gestante · día 325");
  await tablet.tap("Semen y embriones", /Almirante · AL-01/);
  await tablet.fill({ Pajuelas: "21" });
  await tablet.tap("Anotar el movimiento");
  await tablet.sees("Solo quedan 20 pajuelas");
  await tablet.fill({ Pajuelas: "8" });
  await tablet.tap("Anotar el movimiento");
  await tablet.sees("12 pajuelas");
  await tablet.tap("Para hoy", /Zambra × Almirante/, "Pedido");
  await save(tablet);
  await tablet.sees("Llegada");
  await tablet.tap("Partos", "Resultados");
  await tablet.sees("Temporada 20");
  await tablet.inspect("breeding-tablet", { axe: true });
});
