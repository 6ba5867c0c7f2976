import Big from "big.js";
import { z } from "zod";
import * as field from "../../common/fields";
import { derivedId } from "../../common/ids";
import { sortBy } from "../../common/lists";
import { refuse } from "../../common/refusal";
import { dayOf, type Instant, instantAt } from "../../common/time";
import type { Stored } from "../../model/entities";
import { parseForm } from "../../model/parseForm";
import type { Reader } from "../../model/rules";
import { create, update, type Write } from "../../model/writes";
import { isAntibiotic } from "../choices";
import { batchAt, movementsOf } from "./batches";
import { undoMovement } from "./stock";

const receipt = z.object({
  productId: field.id,
  gtin: field.text(22).optional(),
  batch: field.text(40).optional(),
  expiry: field.expiry.optional(),
  /** Packs, or units for a product with no pack size. */
  qty: field.quantity,
  packSize: field.quantity.optional(),
  packCost: field.money.optional(),
  vehicle: field.text(40).optional(),
  supplier: field.text().optional(),
  deliveryNote: field.text(60).optional(),
});

const dated = receipt.extend({ date: field.day.optional() });

export const unitsIn = (packs: number, { packSize = 1 }: { packSize?: number }): number =>
  new Big(packs).times(packSize).round(4).toNumber();

/** The product that a code was last used for. */
export async function productOfCode(read: Reader, gtin: string): Promise<Stored<"product"> | undefined> {
  const batches = (await read.list("kitItem")).filter((item) => item.gtin === gtin && item.productId);
  return read.get("product", sortBy(batches, ({ movedAt = "" }) => movedAt).at(-1)?.productId ?? "");
}

/** Packs of a batch already in that place join it. */
export async function receivePacks(read: Reader, typed: Record<string, unknown>, now?: Instant): Promise<Write[]> {
  const { qty, date, packSize, ...pack } = parseForm(dated, typed);
  const product = (await read.get("product", pack.productId)) ?? refuse("missing_reference", "productId");
  if (isAntibiotic(product) && !pack.batch) refuse("antibiotic_needs_batch", "batch", { drug: product.name });
  const own = packSize === product.packSize ? undefined : packSize;
  const units = unitsIn(qty, { packSize: packSize ?? product.packSize });
  return receiveUnits(read, { ...pack, packSize: own, qty: units }, date && (await momentOfReceipt(read, date, now)));
}

/** An earlier day's receipt is dated at its start, so that it comes before that day's doses. */
async function momentOfReceipt(read: Reader, date: string, now: Instant | undefined): Promise<Instant> {
  const { timeZone } = (await read.list("clinic"))[0] ?? refuse("not_found");
  if (now && date > dayOf(now, timeZone)) refuse("future_date", "date");
  return now && date === dayOf(now, timeZone) ? now : instantAt(date, "00:00", timeZone);
}

export async function firstReceiptOf(read: Reader, item: Stored<"kitItem">) {
  const ledger = await movementsOf(read, [item]);
  return ledger.find(({ id, reason }) => reason === "in" && !ledger.some(({ reversesId }) => reversesId === id));
}

/** The ledger is never edited, so the packs come in on the right day and the first receipt is undone. */
export function redateReceipt(wrong: Stored<"kitMovement">, at: Instant): Write<"kitMovement">[] {
  const { kitItemId, qty, supplier, deliveryNote } = wrong;
  const id = derivedId("redated", wrong.id);
  return [create("kitMovement", { id, kitItemId, qty, reason: "in", at, supplier, deliveryNote }), undoMovement(wrong)];
}

/** A batch has one cost. Nothing may be handed over at a profit, so while it holds packs of two costs it keeps the lower. */
const costAfter = ({ qty, packCost: held }: Stored<"kitItem">, arriving: string | undefined) =>
  arriving === undefined || (qty > 0 && held !== undefined && new Big(held).lt(arriving)) ? held : arriving;

export async function receiveUnits(
  read: Reader,
  { qty, supplier, deliveryNote, ...pack }: z.output<typeof receipt>,
  at?: Instant,
): Promise<Write[]> {
  const { id, held } = await batchAt(read, pack);
  return [
    held
      ? update("kitItem", held, { gtin: pack.gtin ?? held.gtin, packCost: costAfter(held, pack.packCost) })
      : create("kitItem", { ...pack, id }),
    create("kitMovement", { kitItemId: id, qty, reason: "in", at, supplier, deliveryNote }),
  ];
}
