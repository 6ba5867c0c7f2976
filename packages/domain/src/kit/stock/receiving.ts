import Big from "big.js";
import { z } from "zod";
import * as field from "../../common/fields";
import { sortBy } from "../../common/lists";
import { refuse } from "../../common/refusal";
import type { Stored } from "../../model/entities";
import { parseForm } from "../../model/parseForm";
import type { Reader } from "../../model/rules";
import { create, update, type Write } from "../../model/writes";
import { isAntibiotic } from "../choices";
import { batchAt } from "./batches";

const receipt = z.object({
  productId: field.id,
  gtin: field.text(22).optional(),
  batch: field.text(40).optional(),
  expiry: field.expiry.optional(),
  /** Packs, or units for a product with no pack size. */
  qty: field.quantity,
  vehicle: field.text(40).optional(),
  supplier: field.text().optional(),
  deliveryNote: field.text(60).optional(),
});

export const unitsIn = (packs: number, { packSize = 1 }: { packSize?: number }): number =>
  new Big(packs).times(packSize).round(4).toNumber();

/** The product that a code was last used for. */
export async function productOfCode(read: Reader, gtin: string): Promise<Stored<"product"> | undefined> {
  const batches = (await read.list("kitItem")).filter((item) => item.gtin === gtin && item.productId);
  return read.get("product", sortBy(batches, ({ movedAt = "" }) => movedAt).at(-1)?.productId ?? "");
}

/** Packs of a batch already in that place join it. */
export async function receivePacks(read: Reader, typed: Record<string, unknown>): Promise<Write[]> {
  const { qty, ...pack } = parseForm(receipt, typed);
  const product = (await read.get("product", pack.productId)) ?? refuse("missing_reference", "productId");
  if (isAntibiotic(product) && !pack.batch) refuse("antibiotic_needs_batch", "batch", { drug: product.name });
  return receiveUnits(read, { ...pack, qty: unitsIn(qty, product) });
}

export async function receiveUnits(
  read: Reader,
  { qty, supplier, deliveryNote, ...pack }: z.output<typeof receipt>,
): Promise<Write[]> {
  const { id, held } = await batchAt(read, pack);
  return [
    held ? update("kitItem", held, { gtin: pack.gtin ?? held.gtin }) : create("kitItem", { ...pack, id }),
    create("kitMovement", { kitItemId: id, qty, reason: "in", supplier, deliveryNote }),
  ];
}
