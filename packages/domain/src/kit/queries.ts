import { byId, sortBy } from "../common/lists";
import { matcher } from "../common/search";
import type { Day } from "../common/time";
import type { Stored } from "../model/entities";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { batchGroup, prescribedGroup, UNISSUED } from "./groups";
import { medicineOf } from "./products/medicine";
import { searchTextOf, stockByProduct } from "./stock/stock";

const newestFirst = <T extends { at: string }>(records: readonly T[]) => sortBy(records, ({ at }) => at, "desc");

export const findBatch = (read: Reader, id: string) => read.get("kitItem", id);

const allBatches = (read: Reader) => read.list("kitItem");

/**
 * A product's batches, or those entered under the name `drug` with no product. The ones with something left come
 * first, and then the one that expires soonest.
 */
export async function medicineWithBatches(read: Reader, productId: string | undefined, drug: string | undefined) {
  const batches = (await allBatches(read)).filter(
    (item) => item.productId === productId && (productId ?? item.drug === drug),
  );
  const medicine = (await read.get("product", productId ?? "")) ?? (batches[0] && medicineOf(batches[0], undefined));
  return { medicine, batches: sortBy(batches, ({ qty, expiry }) => `${qty > 0 ? 0 : 1}${expiry ?? "9999"}`) };
}

/** The vehicle of every batch, with repeats, and empty text for a batch that names none. */
export const vehiclesOfBatches = async (read: Reader) => (await allBatches(read)).map(({ vehicle }) => vehicle ?? "");

export const movementsOfBatch = async (read: Reader, kitItemId: string) =>
  newestFirst(await read.list("kitMovement", batchGroup(kitItemId)));

export const findTreatment = (read: Reader, horseId: string, id: string) =>
  read.get("treatment", id, horseGroup(horseId));

export const treatmentsOfHorse = (read: Reader, horseId: string) => read.list("treatment", horseGroup(horseId));

export const findPrescription = (read: Reader, horseId: string, id: string) =>
  read.get("prescription", id, horseGroup(horseId));

/** The prescriptions as they are stored now, leaving out any that has been deleted. */
export async function rereadPrescriptions(read: Reader, prescriptions: readonly Stored<"prescription">[]) {
  const found = await Promise.all(
    prescriptions.map(({ id, date }) => read.get("prescription", id, prescribedGroup(date))),
  );
  return found.filter((prescription) => prescription !== undefined);
}

/** Drafts and failed prescriptions of any month come first, since they still need the vet, and then the month's others. */
export async function prescriptionsUnissuedOrOfMonth(read: Reader, month: string) {
  const all = [
    ...newestFirst(await read.list("prescription", UNISSUED)),
    ...newestFirst(await read.list("prescription", prescribedGroup(month))),
  ];
  return [...byId(all).values()];
}

/** The names of a service's usual medicines that the kit knows but has no usable batch of. */
export async function usualMedicinesRunOut(read: Reader, item: Stored<"catalogItem">, today: Day) {
  const usual = item.usualMedicines ?? [];
  return (usual.length > 0 ? await stockByProduct(read, today) : [])
    .filter(({ key, proposed }) => !proposed && usual.some(({ productId }) => productId === key))
    .map(({ medicine }) => medicine.name);
}

/** The kit's medicines whose name, substance or batch number holds every word of the query. */
export async function searchMedicines(read: Reader, query: string, today: Day) {
  if (!query.trim()) return [];
  const matches = matcher(query);
  return (await stockByProduct(read, today)).filter((stock) => matches(searchTextOf(stock)));
}
