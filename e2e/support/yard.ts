import { randomUUID } from "node:crypto";
import { starterItemId } from "@equine/domain/clinic/starterCatalog";
import { addDays, dayOf, instantAt } from "@equine/domain/common/time";
import { newVet, op } from "../../apps/server/testing/client";

export const ZONE = "Europe/Madrid";
export const day = (fromToday) => addDays(dayOf(new Date().toISOString(), ZONE), fromToday);
export const OWNERS = ["Marta Ruiz", "Pablo Serrano", "Ana Vidal", "Íñigo Lara", "Elena Campos", "Rocío Prieto"];
export const HORSES =
  "Alondra Azahara Bandolero Candela Canela Capote Duquesa Faraón Jaleo Lucero Marisma Romero Triana Zafiro".split(" ");

/** A clinic with one yard of horses, shared among six owners. */
export async function clinicWithYard(server, count) {
  const vet = await newVet(server);
  const yardId = await vet.create("yard", {
    name: "Hípica Los Olivos",
    address: "Camino Inventado 1",
    phone: "500 000 099",
  });
  const owners = OWNERS.map((name, at) => ({ id: randomUUID(), name, phone: `500 000 00${at}` }));
  const horses = HORSES.slice(0, count).map((name, at) => ({
    id: randomUUID(),
    name,
    yardId,
    clientId: owners[at % 6].id,
    chipNo: `9990101100123${10 + at}`,
  }));
  await vet.push(
    ...owners.map((each) => op("create", "client", each)),
    ...horses.map((each) => op("create", "horse", each)),
  );
  const price = async (key, fields) => vet.update("catalogItem", starterItemId(vet.clinicId, key), fields);
  const book = (horse, time, fields) =>
    vet.create("appointment", { horseId: horse.id, start: instantAt(day(0), time, ZONE), ...fields });
  return { vet, horses, price, book };
}
