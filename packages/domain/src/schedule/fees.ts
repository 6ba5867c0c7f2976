import { lineNet } from "../billing/totals";
import { sortBy } from "../common/lists";
import { splitMoney } from "../common/money";
import { refuse } from "../common/refusal";
import { dayOf } from "../common/time";
import type { Stored } from "../model/entities";
import type { Reader } from "../model/rules";
import { create, type Write } from "../model/writes";
import { type Payer, payersOn } from "../records/ownership";
import { type Occasion, readEntry, within, type WorkEntry } from "./visitWork";

/** What a stop costs, whichever horses are seen. */
export const FEE_KEYS = ["callOut", "mileage", "outOfHours"] as const;
export const isFee = ({ starterKey }: Stored<"catalogItem">): boolean => FEE_KEYS.some((key) => key === starterKey);

export type FeeEntry = Pick<WorkEntry, "itemId" | "tier" | "qty" | "unitPrice">;
export type Sharing = "byOwner" | "byHorse";

/** One equal part of a fee. With no `payers`, the horse's owners share it as they share its other bills. */
interface Part {
  horseId: string;
  payers?: Payer[];
}

export async function partsOf(read: Reader, horseIds: readonly string[], by: Sharing, day: string): Promise<Part[]> {
  if (by === "byHorse") return [...horseIds].sort().map((horseId) => ({ horseId }));
  const shares = await read.list("ownershipShare");
  const parts = new Map<string, Part>();
  for (const horseId of horseIds) {
    const horse = (await read.get("horse", horseId)) ?? refuse("missing_reference", "horseId");
    const owners = payersOn(horse, shares, day);
    // The owner who is still unknown pays a part too, once found.
    if (owners.length === 0) parts.set(horseId, { horseId });
    for (const { clientId } of owners)
      if (!parts.has(clientId)) parts.set(clientId, { horseId, payers: [{ clientId, percent: 100 }] });
  }
  return sortBy(parts, ([key]) => key).map(([, part]) => part);
}

/** Each fee as one line for each owner or horse. The lines add up to the fee exactly. */
export async function recordFees(
  read: Reader,
  { fees, sharing, horseIds }: { fees: readonly FeeEntry[]; sharing: Sharing; horseIds: readonly string[] },
  { visitId, at, timeZone }: Occasion,
): Promise<Write[]> {
  const parts = await partsOf(read, horseIds, sharing, dayOf(at, timeZone));
  const linesOf = async (fee: FeeEntry) => {
    const { item, qty, unitPrice, remembering } = await readEntry(read, fee);
    const line = { catalogItemId: item.id, tier: fee.tier, visitId, at };
    if (parts.length === 1) return [...remembering, create("serviceLine", { ...line, ...parts[0], qty, unitPrice })];
    const nets = splitMoney(
      lineNet({ qty, unitPrice }),
      parts.map(() => 1),
    );
    const name = `${item.name.slice(0, 108)} (1/${parts.length})`;
    return [
      ...remembering,
      ...parts.map((part, index) => create("serviceLine", { ...line, ...part, name, unitPrice: nets[index] })),
    ];
  };
  const writes = await Promise.all(fees.map((fee, index) => within("fees", index, () => linesOf(fee))));
  return writes.flat();
}
