import { lineNet } from "../billing/totals";
import { derivedId } from "../common/ids";
import { sortBy } from "../common/lists";
import { splitMoney } from "../common/money";
import type { Payer } from "../directory/ownership";
import type { Stored } from "../model/entities";
import type { Reader } from "../model/rules";
import { create, type Write } from "../model/writes";
import { type Occasion, readEntry, within, type WorkEntry } from "./visitWork";

/** What a stop costs, whichever horses are seen. */
export const FEE_KEYS = ["callOut", "mileage", "outOfHours"] as const;
export const isFee = ({ starterKey }: Stored<"catalogItem">): boolean => FEE_KEYS.some((key) => key === starterKey);

export type FeeEntry = Pick<WorkEntry, "itemId" | "tier" | "qty" | "unitPrice">;
export type Sharing = "byOwner" | "byHorse";

/** A horse and who pays for it, or one equal part of a fee. There are no payers while the owner is unknown. */
interface Part {
  horseId: string;
  payers: Payer[];
}

function partsOf(seen: readonly Part[], by: Sharing): Part[] {
  const horses = sortBy(seen, ({ horseId }) => horseId);
  if (by === "byHorse") return horses;
  const parts = new Map<string, Part>();
  for (const { horseId, payers } of horses) {
    // A horse with no known owner still takes a part, which is charged once its owner is found.
    if (payers.length === 0) parts.set(horseId, { horseId, payers });
    for (const { clientId } of payers)
      if (!parts.has(clientId)) parts.set(clientId, { horseId, payers: [{ clientId, percent: 100 }] });
  }
  return sortBy(parts, ([key]) => key).map(([, part]) => part);
}

/** Each fee as one line for each owner or horse. The lines add up to the fee exactly. */
export async function recordFees(
  read: Reader,
  { fees, sharing, seen }: { fees: readonly FeeEntry[]; sharing: Sharing; seen: readonly Part[] },
  { visitId = "", at }: Occasion,
): Promise<Write[]> {
  const parts = partsOf(seen, sharing);
  const linesOf = async (fee: FeeEntry) => {
    const { item, qty, unitPrice, remembering } = await readEntry(read, fee);
    const nets = splitMoney(
      lineNet({ qty, unitPrice }),
      parts.map(() => 1),
    );
    const name = `${item.name.slice(0, 90)}${qty === 1 ? "" : ` × ${fee.qty.trim()}`} (1/${parts.length})`;
    const lines = parts.map((part, index) =>
      create("serviceLine", {
        // The ids are derived, so two offline phones that finish the same visit cannot charge its fees twice.
        id: derivedId("fee", visitId, item.id, String(index)),
        ...{ catalogItemId: item.id, tier: fee.tier, visitId, at },
        ...part,
        ...(parts.length === 1 ? { qty, unitPrice } : { name, unitPrice: nets[index] }),
      }),
    );
    return [...remembering, ...lines];
  };
  const writes = await Promise.all(fees.map((fee, index) => within("fees", index, () => linesOf(fee))));
  return writes.flat();
}
