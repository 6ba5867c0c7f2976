import Big from "big.js";
import { groupBy, sortBy, unique } from "../common/lists";
import { fold } from "../common/search";
import type { Day } from "../common/time";
import type { Stored } from "../model/entities";
import type { Reader } from "../model/rules";

export interface Payer {
  clientId: string;
  percent: number;
}

export const sharesAreWhole = (payers: readonly Payer[]): boolean =>
  payers.reduce((sum, { percent }) => sum.plus(percent), new Big(0)).eq(100);

export const isHeldOn = ({ from, to }: Stored<"ownershipShare">, day: Day) => from <= day && (!to || day <= to);

/** Who pays for a horse on a day: its co-owners when their shares make a whole, or else its main owner. */
export function payersOn(horse: Stored<"horse">, shares: readonly Stored<"ownershipShare">[], day: Day): Payer[] {
  const held = shares.filter((share) => share.horseId === horse.id && isHeldOn(share, day));
  if (!sharesAreWhole(held)) return horse.clientId ? [{ clientId: horse.clientId, percent: 100 }] : [];
  return summedByClient(sortBy(held, (share) => share.clientId));
}

/** One entry for each client, with all of their percentages. */
export function summedByClient(payers: readonly Payer[]): Payer[] {
  const percents = new Map<string, number>();
  for (const { clientId, percent } of payers)
    percents.set(clientId, new Big(percents.get(clientId) ?? 0).plus(percent).toNumber());
  return Array.from(percents, ([clientId, percent]) => ({ clientId, percent }));
}

/** The horses of which a client is the main owner or holds a share on that day, by name. */
export async function horsesOwnedBy(read: Reader, clientId: string, day: Day): Promise<Stored<"horse">[]> {
  const shares = (await read.list("ownershipShare")).filter(
    (share) => share.clientId === clientId && isHeldOn(share, day),
  );
  const horses = (await read.list("horse")).filter(
    (horse) => horse.clientId === clientId || shares.some(({ horseId }) => horseId === horse.id),
  );
  return sortBy(horses, ({ name }) => fold(name));
}

/** How many of the clinic's current horses each client owns or part-owns on a day, and each yard keeps, by their id. */
export async function horseCounts(read: Reader, day: Day): Promise<Map<string, number>> {
  const held = (await read.list("ownershipShare")).filter((share) => isHeldOn(share, day));
  const sharesOf = groupBy(held, ({ horseId }) => horseId);
  const counts = new Map<string, number>();
  for (const { id, status, clientId, yardId } of await read.list("horse")) {
    if (status !== "active") continue;
    const coOwners = sharesOf.get(id)?.map((share) => share.clientId) ?? [];
    for (const holder of unique([clientId, yardId, ...coOwners]))
      if (holder) counts.set(holder, (counts.get(holder) ?? 0) + 1);
  }
  return counts;
}
