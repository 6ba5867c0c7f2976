import Big from "big.js";
import { z } from "zod";
import * as field from "../common/fields";
import { toMoney } from "../common/money";
import { parseOrRefuse } from "../common/refusal";
import type { Stored } from "../model/entities";
import { createOrUpdate, isBlank, type Patch, update, type Write } from "../model/writes";
import { tierLabel } from "./requests";

type Item = Stored<"catalogItem">;

const orNull = <T extends z.ZodType>(schema: T) =>
  z.preprocess((typed) => (isBlank(typed) ? null : typed), schema.nullable());
const price = orNull(field.money);
const typedPrices = z.object({ tier1: price, tier2: price, tier3: price, vatPercent: field.number(2, 0, 100) });

export const typedRate = typedPrices.pick({ vatPercent: true });

export const rateOfPercent = (vatPercent: string): string =>
  new Big(parseOrRefuse(typedRate, { vatPercent }).vatPercent).div(100).toFixed();

export type ItemEntry = Record<keyof z.input<typeof typedPrices>, string> & Patch<"catalogItem">;

/** Saves a catalogue item. For an existing item, only the fields in `changed` are written. */
export function saveItem(item: Item | undefined, entry: ItemEntry, changed: Partial<ItemEntry>): Write {
  const typed = parseOrRefuse(typedPrices, entry);
  const prices = [typed.tier1, typed.tier2, typed.tier3];
  while (prices.at(-1) === null) prices.pop();
  const { tier1, tier2, tier3, vatPercent, ...rest } = item ? changed : entry;
  return createOrUpdate("catalogItem", item, {
    ...rest,
    ...((tier1 ?? tier2 ?? tier3) !== undefined && { prices }),
    ...(vatPercent !== undefined && { vatRate: rateOfPercent(vatPercent) }),
  });
}

export const priceChange = z.object({ percent: field.number(2, -90, 500) });

/** Every price in use, changed by a percentage and rounded to the cent. Recorded lines hold their own copy. */
export function repriced(items: readonly Item[], typed: string): { item: Item; prices: Item["prices"] }[] {
  const factor = new Big(parseOrRefuse(priceChange, { percent: typed }).percent).div(100).plus(1);
  return items
    .filter(({ archived, prices }) => !archived && prices.some(Boolean))
    .map((item) => ({ item, prices: item.prices.map((each) => each && toMoney(factor.times(each))) }));
}

export const setPrices = (changes: ReturnType<typeof repriced>): Write[] =>
  changes.map(({ item, prices }) => update("catalogItem", item, { prices }));

const label = orNull(tierLabel);
const typedNames = z.object({ tier1: label, tier2: label, tier3: label });

/** A tier left blank goes back to its number. */
export function nameTiers(clinic: Stored<"clinic">, typed: Record<"tier1" | "tier2" | "tier3", string>): Write {
  const { tier1, tier2, tier3 } = parseOrRefuse(typedNames, typed);
  return update("clinic", clinic, { tierNames: [tier1, tier2, tier3] });
}
