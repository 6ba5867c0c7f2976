import Big from "big.js";
import { sortBy } from "../common/lists";
import type { Day } from "../common/time";
import type { Stored } from "../model/entities";

export interface Payer {
  clientId: string;
  percent: number;
}

export const makeWhole = (payers: readonly Payer[]): boolean =>
  payers.reduce((sum, { percent }) => sum.plus(percent), new Big(0)).eq(100);

/** Who pays for a horse on a day: its co-owners when their shares make a whole, or else its main owner. */
export function payersOn(horse: Stored<"horse">, shares: readonly Stored<"ownershipShare">[], day: Day): Payer[] {
  const held = shares.filter(({ horseId, from, to }) => horseId === horse.id && from <= day && (!to || day <= to));
  if (!makeWhole(held)) return horse.clientId ? [{ clientId: horse.clientId, percent: 100 }] : [];
  const percents = new Map<string, number>();
  for (const { clientId, percent } of sortBy(held, (share) => share.clientId)) {
    percents.set(clientId, new Big(percents.get(clientId) ?? 0).plus(percent).toNumber());
  }
  return Array.from(percents, ([clientId, percent]) => ({ clientId, percent }));
}
