// Entering a service from the catalogue. A tier with no price yet takes the typed one, and the catalogue remembers it.
import { z } from "zod";
import { priceAt, rememberPrice } from "../../clinic/catalog";
import { money, quantity } from "../../common/fields";
import type { Money } from "../../common/money";
import { parseOrRefuse } from "../../common/refusal";
import type { Stored } from "../../model/entities";
import { create, type Patch, update, type Write } from "../../model/writes";
import { grossOf } from "../totals";

type Item = Stored<"catalogItem">;
type Line = Stored<"serviceLine">;

const firstPrice = z.object({ unitPrice: money });

export function priceOfEntry(item: Item, tier: number, typed: unknown): { unitPrice: Money; remembering: Write[] } {
  const listed = priceAt(item, tier);
  const unitPrice = listed ?? parseOrRefuse(firstPrice, { unitPrice: typed }).unitPrice;
  return { unitPrice, remembering: listed ? [] : [rememberPrice(item, tier, unitPrice)] };
}

export function recordService(item: Item, entry: Patch<"serviceLine"> & { tier: number }): Write[] {
  const { unitPrice, remembering } = priceOfEntry(item, entry.tier, entry.unitPrice);
  return [...remembering, create("serviceLine", { ...entry, catalogItemId: item.id, unitPrice })];
}

/** A line keeps its price unless its tier changes. */
export function amendService(
  line: Line,
  item: Item | undefined,
  { unitPrice: typed, ...changes }: Patch<"serviceLine"> & { tier?: number },
): Write[] {
  if (!item || changes.tier === undefined) return [update("serviceLine", line, changes)];
  const { unitPrice, remembering } = priceOfEntry(item, changes.tier, typed);
  return [...remembering, update("serviceLine", line, { ...changes, unitPrice })];
}

/** What a half-filled entry comes to, once it can be read. */
export function previewOfService(
  item: Item | undefined,
  line: Line | undefined,
  entry: { tier: number; qty: string; unitPrice: string },
) {
  const known = line?.tier === entry.tier ? line.unitPrice : item && priceAt(item, entry.tier);
  const [unitPrice, qty, vatRate] = [
    known ?? money.safeParse(entry.unitPrice).data,
    quantity.safeParse(entry.qty).data,
    (line ?? item)?.vatRate,
  ];
  return {
    needsPrice: !known,
    gross: unitPrice && qty && vatRate ? grossOf([{ unitPrice, qty, vatRate, discount: line?.discount }]) : undefined,
  };
}
