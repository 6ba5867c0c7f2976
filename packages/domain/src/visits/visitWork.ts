// The work of a visit as it is being entered, and the one save that records all of it.
import { z } from "zod";
import { priceOfEntry } from "../billing/charges/serviceEntry";
import { priceAt } from "../clinic/catalog";
import * as field from "../common/fields";
import { derivedId, newId } from "../common/ids";
import { groupBy, unique } from "../common/lists";
import { parseOrRefuse, Refusal, refuse } from "../common/refusal";
import { dayOf, type Instant } from "../common/time";
import { giveMedicines, type MedicineUse } from "../kit/giving/giving";
import type { Stored } from "../model/entities";
import type { Reader } from "../model/rules";
import { create, isBlank, type Write } from "../model/writes";
import { attachmentWrites, type FileRef } from "../records/entries";
import { protocolsStartedBy } from "../schedule/protocols/protocols";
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

/** A planned service that has meanwhile been recorded, here or on a colleague's phone, is not given twice. */
export const stillToDo = (entries: readonly WorkEntry[], lines: readonly Line[]): WorkEntry[] =>
  entries.flatMap((entry) => {
    if (!entry.planned || entry.horseIds.length === 0) return entry;
    const horseIds = entry.horseIds.filter(
      (id) => !lines.some(({ horseId, catalogItemId }) => horseId === id && catalogItemId === entry.itemId),
    );
    return horseIds.length > 0 ? { ...entry, horseIds } : [];
  });

export interface Occasion {
  visitId?: string | undefined;
  at: Instant;
  timeZone: string;
  /** False for someone who may bill a service but not plan care. */
  startsProtocols: boolean;
}

const amount = z.object({ qty: field.quantity });

/** Reads an entry's item, quantity and price. `remembering` gives the catalogue a price typed for the first time. */
export async function readEntry(read: Reader, entry: Pick<WorkEntry, "itemId" | "tier" | "qty" | "unitPrice">) {
  const item = (await read.get("catalogItem", entry.itemId)) ?? refuse("missing_reference", "catalogItemId");
  const { qty } = parseOrRefuse(amount, entry);
  if (!priceAt(item, entry.tier) && isBlank(entry.unitPrice)) refuse("tier_without_price", "unitPrice");
  return { item, qty, ...priceOfEntry(item, entry.tier, entry.unitPrice) };
}

/** The charge, the stock movements, the treatments and the protocols of one service, for each of its horses. */
export async function recordEntry(read: Reader, entry: WorkEntry, occasion: Occasion): Promise<Write[]> {
  const { visitId, at, timeZone } = occasion;
  const { horseIds, tier, note, medicines } = entry;
  const { item, qty, unitPrice, remembering } = await readEntry(read, entry);
  if (horseIds.length === 0) refuse("no_horse_ticked", "horseIds", { service: item.name });
  const keys = occasion.startsProtocols ? (item.fulfils ?? []) : [];
  const protocols = await Promise.all(horseIds.map((id) => protocolsStartedBy(read, keys, id, dayOf(at, timeZone))));
  // As with fees, a planned service that two offline phones record is one line and one dose.
  const key = entry.planned && visitId ? derivedId("planned", visitId, item.id) : undefined;
  const line = { catalogItemId: item.id, tier, qty, unitPrice, note: note || undefined, visitId, at };
  return [
    ...remembering,
    ...horseIds.flatMap((horseId) => {
      const work = { id: key ? derivedId(key, horseId) : newId(), horseId };
      return [create("serviceLine", { ...line, ...work }), ...attachmentWrites(work, [], entry.files ?? [])];
    }),
    ...protocols.flat(),
    ...(await giveMedicines(read, { horseIds, visitId, at, key, uses: medicines })),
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
