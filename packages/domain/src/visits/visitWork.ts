// The work of a visit as it is being entered, and the one save that records all of it.
import { z } from "zod";
import { priceOfEntry } from "../billing/charges/serviceEntry";
import { priceAt } from "../clinic/catalog";
import * as field from "../common/fields";
import { derivedId, newId } from "../common/ids";
import { groupBy, unique } from "../common/lists";
import { parseOrRefuse, Refusal, refuse } from "../common/refusal";
import type { Instant } from "../common/time";
import { plannedKey } from "../kit/giving/dose";
import { dosesByHorse, type MedicineUse } from "../kit/giving/giving";
import type { Stored } from "../model/entities";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { asAct, create, isBlank, type Write } from "../model/writes";
import { attachmentWrites, type FileRef } from "../records/entries";
import { membersOf, type Stop } from "../schedule/stops";

type Line = Stored<"serviceLine">;

/** One service for some horses, as typed. */
export interface WorkEntry {
  itemId: string;
  horseIds: string[];
  tier: number;
  qty: string;
  /** Only for a tier that has no price yet. */
  unitPrice: string;
  note: string;
  medicines: MedicineUse[];
  files?: FileRef[];
  /** It came from the booking, and nobody added it by hand. */
  planned?: boolean;
}

export const newEntry = (itemId: string, horseIds: string[], medicines: MedicineUse[] = []): WorkEntry => ({
  itemId,
  horseIds,
  medicines,
  tier: 1,
  qty: "1",
  unitPrice: "",
  note: "",
});

export async function linesOfStop(read: Reader, stop: Stop): Promise<Stored<"serviceLine">[]> {
  const histories = await Promise.all(
    unique(stop.appointments.map(({ horseId }) => horseId)).map((id) => read.list("serviceLine", horseGroup(id))),
  );
  return histories.flat().filter(({ visitId }) => visitId === stop.visitId);
}

/** Each planned service with the horses that it was planned for. */
export function plannedWork(stop: Stop): WorkEntry[] {
  const plans = membersOf(stop).flatMap(({ horseId, plannedItemIds = [] }) =>
    plannedItemIds.map((itemId) => ({ itemId, horseId })),
  );
  return Array.from(
    groupBy(plans, ({ itemId }) => itemId),
    ([itemId, wanted]) => ({
      ...newEntry(itemId, unique(wanted.map(({ horseId }) => horseId))),
      planned: true,
    }),
  );
}

/** The line may have been moved to another horse since, and its id then says which horse it was planned for. */
const isRecordOf = ({ id, horseId, catalogItemId, visitId = "" }: Line, itemId: string, plannedFor: string) =>
  catalogItemId === itemId && (horseId === plannedFor || id === derivedId(plannedKey(visitId, itemId), plannedFor));

/** A planned service that has meanwhile been recorded, here or on a colleague's phone, is not given twice. */
export const stillToDo = (entries: readonly WorkEntry[], lines: readonly Line[]): WorkEntry[] =>
  entries.flatMap((entry) => {
    if (!entry.planned || entry.horseIds.length === 0) return entry;
    const horseIds = entry.horseIds.filter((id) => !lines.some((line) => isRecordOf(line, entry.itemId, id)));
    return horseIds.length > 0 ? { ...entry, horseIds } : [];
  });

export interface Occasion {
  visitId?: string | undefined;
  at: Instant;
}

const amount = z.object({ qty: field.quantity });

/** Reads an entry's item, quantity and price. `remembering` gives the catalogue a price typed for the first time. */
export async function readEntry(read: Reader, entry: Pick<WorkEntry, "itemId" | "tier" | "qty" | "unitPrice">) {
  const item = (await read.get("catalogItem", entry.itemId)) ?? refuse("missing_reference", "catalogItemId");
  const { qty } = parseOrRefuse(amount, entry);
  if (!priceAt(item, entry.tier) && isBlank(entry.unitPrice)) refuse("tier_without_price", "unitPrice");
  return { item, qty, ...priceOfEntry(item, entry.tier, entry.unitPrice) };
}

/** One service for each of its horses. Each horse's is an act of its own, with its files and its doses. */
export async function recordEntry(read: Reader, entry: WorkEntry, { visitId, at }: Occasion): Promise<Write[]> {
  const { horseIds, tier, note, medicines: uses } = entry;
  const { item, qty, unitPrice, remembering } = await readEntry(read, entry);
  if (horseIds.length === 0) refuse("no_horse_ticked", "horseIds", { service: item.name });
  const key = entry.planned && visitId ? plannedKey(visitId, item.id) : newId();
  const serviceLineIds = Object.fromEntries(horseIds.map((horseId) => [horseId, derivedId(key, horseId)]));
  const doses = await dosesByHorse(read, { horseIds, visitId, at, key, uses, serviceLineIds });
  const line = { catalogItemId: item.id, tier, qty, unitPrice, note: note || undefined, visitId, at };
  return [
    // The catalogue's new price is apart, so that a clash over it cannot hold up the work.
    ...asAct(remembering),
    ...horseIds.flatMap((horseId, index) => {
      const work = { id: serviceLineIds[horseId]!, horseId };
      const files = attachmentWrites(work, [], entry.files ?? []);
      return asAct([create("serviceLine", { ...line, ...work }), ...files, ...doses[index]!]);
    }),
  ];
}

/** Reports a refusal on `list.index.field`, so that a form with many entries shows it beside the right one. */
export async function within<T>(list: string, index: number, work: () => Promise<T> | T): Promise<T> {
  try {
    return await work();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const [problem] = error.problems;
    throw new Refusal({ ...problem, field: [list, index, problem.field ?? []].flat().join(".") });
  }
}

export async function recordWork(read: Reader, entries: readonly WorkEntry[], occasion: Occasion): Promise<Write[]> {
  const writes: Write[] = [];
  for (const [index, entry] of entries.entries())
    writes.push(...(await within("services", index, () => recordEntry(read, entry, occasion))));
  return writes;
}
