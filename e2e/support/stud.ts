import { starterItemId } from "@equine/domain/clinic/starterCatalog";
import { addDays, dayOf, instantAt } from "@equine/domain/common/time";
import { newVet } from "../../apps/server/testing/client";
import { expect } from "./fixtures";

const MADRID = "Europe/Madrid";
export const day = (fromToday) => addDays(dayOf(new Date().toISOString(), MADRID), fromToday);
export const on = (fromToday) => instantAt(day(fromToday), "08:00", MADRID);
export const typed = (fromToday) => day(fromToday).split("-").reverse().join("/");
const SERVICES = [
  "reproScan",
  "lavage",
  "insemination",
  "pregnancyCheck",
  "foaling",
  "embryoFlush",
  "embryoTransfer",
  "semenCollection",
];

export async function newStud(server) {
  const vet = await newVet(server);
  for (const key of SERVICES) await vet.update("catalogItem", starterItemId(vet.clinicId, key), { prices: ["40.00"] });
  const yardId = await vet.create("yard", { name: "Yeguada El Pino" });
  await vet.update("clinic", vet.clinicId, { licenceNo: "4100000" });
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

export async function openBreedingOf(device, horseId) {
  await device.page.goto(`/app/horses/${horseId}?tab=reproduction`);
  await device.sees(/Genealogía|No constan sus padres/);
}

export async function save(device) {
  await device.tap("Guardar");
  await expect(device.control("Guardar")).toHaveCount(0);
}
