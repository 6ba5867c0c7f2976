import { dequal } from "dequal";
import { derivedId } from "../../common/ids";
import { type Problem, Refusal, refuse } from "../../common/refusal";
import { fold } from "../../common/search";
import { dayOf } from "../../common/time";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { happensNow, type Reader, type Rules } from "../../model/rules";
import { create, update } from "../../model/writes";
import { isAntibiotic } from "../choices";
import { relabelDoses, renumberDoses } from "../giving/corrections";
import { batchGroup } from "../groups";
import { isProhibited, type Medicine, medicineOf, productNamed, readMedicine } from "../products/medicine";
import { batchAt, batchesOf, kitItemKeyOf, treatmentsWith } from "./batches";
import {
  batchProblem,
  countDifference,
  isCounted,
  isGiving,
  isReversible,
  shortage,
  signedQty,
  sumQty,
  undoId,
} from "./stock";

type Item = Stored<"kitItem">;
type Movement = Stored<"kitMovement">;

const LONGEST_PRODUCT_NAME = 90;

const openingId = (kitItemId: string) => derivedId("opening", kitItemId);

const differenceId = (countId: string) => derivedId("count", countId);

const copiedFrom = (product: Medicine) => ({
  drug: product.name,
  antibiotic: isAntibiotic(product),
  fedProhibited: isProhibited(product),
});

/** A corrected product corrects its batches, and the doses and draft prescriptions that copied its label. */
export const spreadProductCorrection = consequence({
  writes: ["kitItem", "treatment", "prescription"],
  async run({ previous, next }: Transition<"product">, { read }) {
    if (!previous || !next) return [];
    const copies = dequal(copiedFrom(previous), copiedFrom(next)) ? [] : await batchesOf(read, next.id);
    return [
      ...copies.map((item) => update("kitItem", item, copiedFrom(next))),
      ...(await relabelDoses(read, previous, next)),
    ];
  },
});

/** A new batch gets its opening movement. A corrected batch number is copied to the doses given from it. */
const openOrRenumberBatch = consequence({
  writes: ["kitMovement", "kitItem", "treatment"],
  async run({ id, previous, next }: Transition<"kitItem">, { read }) {
    if (!next) return [];
    if (previous) return renumberDoses(read, previous, next);
    return next.qty > 0
      ? [create("kitMovement", { id: openingId(id), kitItemId: id, qty: next.qty, reason: "in" })]
      : [];
  },
});

/** A batch that came with only a name gets a product, so that it can be priced, classed and prescribed. */
const makeProductOfBatch = consequence({
  writes: ["product", "kitItem"],
  async run({ previous, next }: Transition<"kitItem">, { read, clinic }) {
    if (previous || !next || next.productId) return [];
    // A namesake that the batch did not join lacks one of its warnings, and still knows the rest.
    const namesake = await productNamed(read, next.drug);
    const medicine = medicineOf({ ...next, drug: next.drug.slice(0, LONGEST_PRODUCT_NAME) }, namesake);
    const productId = derivedId(
      "product",
      clinic.id,
      fold(next.drug),
      medicine.antibioticClass,
      medicine.competitionClass,
    );
    const made = await read.get("product", productId);
    return [
      ...(made ? [] : [create("product", { ...(!namesake && { unitAssumed: true }), ...medicine, id: productId })]),
      update("kitItem", next, { ...copiedFrom(made ?? medicine), productId }),
    ];
  },
});

export const kitItemRules: Rules<"kitItem"> = {
  /** A batch from a spreadsheet or a script joins the product of its name, unless that would lose one of its warnings. */
  async defaults({ productId, drug = "", antibiotic, fedProhibited, packSize }, { read }) {
    const product = await (productId ? read.get("product", productId) : productNamed(read, drug));
    if (!product) return {};
    const copied = copiedFrom(product);
    const losesWarning = (antibiotic && !copied.antibiotic) || (fedProhibited && !copied.fedProhibited);
    // The product's cost is that of its usual pack, and says nothing about one of another size.
    const packCost = packSize === undefined ? product.packCost : undefined;
    return !productId && losesWarning ? {} : { ...copied, productId: product.id, packCost };
  },
  async check(next, previous, { read }) {
    if (!previous?.batch || next.batch) return;
    if (previous.antibiotic) refuse("antibiotic_needs_batch", "batch", { drug: next.drug });
    if ((await treatmentsWith(read, [next])).length > 0) refuse("required", "batch");
  },
  consequences: { makeProductOfBatch, openOrRenumberBatch },
};

async function checkUndo(undo: Movement, read: Reader): Promise<void> {
  const original = await read.get("kitMovement", undo.reversesId ?? "", batchGroup(undo.kitItemId));
  if (!original || original.kitItemId !== undo.kitItemId) refuse("missing_reference", "reversesId");
  // The derived id is what makes a second undo of the same movement impossible.
  const mirrors = undo.id === undoId(original.id) && signedQty(undo) === -signedQty(original);
  if (!mirrors || !isReversible(original)) refuse("invalid_value", "reversesId");
}

async function arrival(movement: Movement, item: Item, read: Reader) {
  const { movedAt: _, timesCounted: __, countedAt: ___, ...pack } = item;
  const there = { ...pack, vehicle: movement.vehicle };
  const { id, held } = await batchAt(read, there);
  return [
    ...(held ? [] : [create("kitItem", { ...there, id, qty: 0 })]),
    create("kitMovement", {
      id: derivedId("arrival", movement.id),
      kitItemId: id,
      qty: movement.qty,
      reason: "transfer_in",
      at: movement.at,
      vehicle: item.vehicle,
    }),
  ];
}

function refuseAt(field: string, problem: Problem | undefined): void {
  if (problem) throw new Refusal({ ...problem, field });
}

async function undoesLatestCount(read: Reader, { reversesId, at }: Movement, item: Item): Promise<boolean> {
  if (!reversesId || at !== item.countedAt) return false;
  return (await read.list("kitCount", batchGroup(item.id))).some(({ id }) => differenceId(id) === reversesId);
}

/**
 * A movement changes its batch's quantity, and a transfer also arrives in the other vehicle. One that is dated before
 * the batch's latest count was already seen by that count, so the count's difference is amended to cancel it.
 */
const moveStock = consequence({
  writes: ["kitItem", "kitMovement"],
  async run({ previous, next }: Transition<"kitMovement">, { read }) {
    const item = next && (await read.get("kitItem", next.kitItemId));
    if (previous || !next || !item) return [];
    const change = next.id === openingId(item.id) ? 0 : signedQty(next);
    refuseAt("qty", shortage(item, -change, next.at));
    const movedAt = next.at > (item.movedAt ?? "") ? next.at : item.movedAt;
    const timesCounted = next.reason.startsWith("count_") ? (item.timesCounted ?? 0) + 1 : item.timesCounted;
    const countedAt = (await undoesLatestCount(read, next, item)) ? null : item.countedAt;
    return [
      update("kitItem", item, { qty: sumQty([item.qty, change]), movedAt, timesCounted, countedAt }),
      ...(isCounted(item, next.at)
        ? countDifference(derivedId("counted", next.id), item, -change, item.countedAt!)
        : []),
      ...(next.reason === "transfer_out" ? await arrival(next, item, read) : []),
    ];
  },
});

/** A batch holds what its latest count found, and whatever has moved since. Counts may arrive in any order. */
const bringBatchToCount = consequence({
  writes: ["kitItem", "kitMovement"],
  async run({ next }: Transition<"kitCount">, { read }) {
    const item = next && (await read.get("kitItem", next.kitItemId));
    if (!item || isCounted(item, next.at)) return [];
    const since = (await read.list("kitMovement", batchGroup(item.id))).filter(({ at }) => at > next.at);
    const left = Math.max(0, sumQty([next.qty, ...since.map(signedQty)]));
    return [
      update("kitItem", item, { countedAt: next.at }),
      ...countDifference(differenceId(next.id), item, sumQty([left, -item.qty]), next.at),
    ];
  },
});

export const kitCountRules: Rules<"kitCount"> = {
  defaults: happensNow,
  // A clock that is set ahead must not make the count swallow the doses that are still to come.
  check: ({ at }, previous, { now }) => (!previous && at > now ? { at: now } : undefined),
  consequences: { bringBatchToCount },
};

export const kitMovementRules: Rules<"kitMovement"> = {
  defaults: (_, { now, viewer }) => ({ at: now, userId: viewer.userId }),

  async check(next, previous, { read, clinic }) {
    if (previous) return;
    const item = (await read.get("kitItem", next.kitItemId)) ?? refuse("missing_reference", "kitItemId");
    if (next.reason === "transfer_in" || next.id === openingId(item.id)) refuse("invalid_value", "reason");
    if (next.reason === "transfer_out" && kitItemKeyOf({ ...item, vehicle: next.vehicle }) === kitItemKeyOf(item))
      refuse("same_vehicle", "vehicle");
    if (next.timesCounted !== undefined && next.timesCounted !== (item.timesCounted ?? 0))
      refuse("counted_meanwhile", undefined, { drug: item.drug, left: item.qty });
    if (next.reversesId || next.reason.startsWith("undo_")) await checkUndo(next, read);
    if (isGiving(next)) {
      const medicine = await readMedicine(read, item);
      refuseAt("kitItemId", batchProblem(item, medicine, dayOf(next.at, clinic.timeZone)));
      if (isAntibiotic(medicine) && !next.horseId) refuse("antibiotic_needs_horse", "horseId");
    }
  },

  consequences: { moveStock },
};
