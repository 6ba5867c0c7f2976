import Big from "big.js";
import { derivedId } from "../../common/ids";
import { byId, groupBy, sortBy } from "../../common/lists";
import type { Problem } from "../../common/refusal";
import { fold } from "../../common/search";
import { type Day, daysBetween, type Instant } from "../../common/time";
import type { Stored } from "../../model/entities";
import type { Reader } from "../../model/rules";
import { create, type Write } from "../../model/writes";
import { INWARD_REASONS, isAntibiotic } from "../choices";
import { STOCKED } from "../groups";
import { type Medicine, medicineOf } from "../products/medicine";

type Item = Stored<"kitItem">;
type Movement = Stored<"kitMovement">;

export const NEAR_EXPIRY_DAYS = 60;

export const sumQty = (amounts: readonly number[]): number =>
  amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)).toNumber();

export const signedQty = ({ reason, qty }: Pick<Movement, "reason" | "qty">): number =>
  (INWARD_REASONS as readonly string[]).includes(reason) ? qty : -qty;

export const isGiving = ({ reason }: Pick<Movement, "reason">): boolean => reason === "use" || reason === "handed_over";

/** A batch is still usable on its expiry day. */
export const isExpired = ({ expiry }: { expiry?: Day }, day: Day): boolean => expiry !== undefined && expiry < day;

export const expiresSoon = ({ expiry }: Item, today: Day): boolean =>
  expiry !== undefined && daysBetween(today, expiry) <= NEAR_EXPIRY_DAYS;

/** Whether the batch's latest count already includes what happened at this moment. */
export const isCounted = ({ countedAt }: Item, at: Instant | undefined): boolean =>
  countedAt !== undefined && at !== undefined && at < countedAt;

export const shortage = (item: Item, qty: number, at?: Instant): Problem | undefined =>
  qty > item.qty && !isCounted(item, at)
    ? { code: "not_enough_stock", params: { drug: item.drug, left: item.qty } }
    : undefined;

/** Why a batch cannot be given on a day, whatever the amount. */
export function batchProblem(item: Item, medicine: Medicine, day: Day): Problem | undefined {
  const params = { drug: item.drug, day: item.expiry ?? day };
  if (isExpired(item, day)) return { code: "batch_expired", params };
  return isAntibiotic(medicine) && !item.batch ? { code: "antibiotic_needs_batch", params } : undefined;
}

/**
 * Gives a function that finds the batch for each dose in turn: the chosen one while it lasts, and then the first to
 * expire of the same product in the same vehicle. One dose is never split between batches.
 */
export function drawingFrom(stocked: readonly Item[], day: Day, at?: Instant) {
  const taken = new Map<string, number>();
  const inDate = sortBy(stocked, ({ expiry, id }) => (expiry ?? "9999") + id).filter((item) => !isExpired(item, day));
  return (chosen: Item, qty: number): Item | undefined => {
    const follows = ({ productId, vehicle = "", antibiotic, batch }: Item) =>
      productId &&
      productId === chosen.productId &&
      fold(vehicle) === fold(chosen.vehicle ?? "") &&
      (batch ?? !antibiotic);
    const needed = ({ id }: Item) => sumQty([taken.get(id) ?? 0, qty]);
    const item = [chosen, ...inDate.filter(follows)].find((each) => !shortage(each, needed(each), at));
    if (item) taken.set(item.id, needed(item));
    return item;
  };
}

export const undoId = (movementId: string): string => derivedId("undo", movementId);

/** A transfer cannot be undone, only transferred back. An undo cannot itself be undone. */
export const isReversible = ({ reason }: Movement): boolean => !/^(transfer|undo)_/.test(reason);

/** It is dated as the movement that it reverses, so that a count made since then still stands. */
export const undoMovement = (movement: Movement): Write<"kitMovement"> =>
  create("kitMovement", {
    id: undoId(movement.id),
    kitItemId: movement.kitItemId,
    horseId: movement.horseId,
    qty: movement.qty,
    reason: signedQty(movement) > 0 ? "undo_in" : "undo_out",
    at: movement.at,
    reversesId: movement.id,
  });

export const correctCount = (item: Item, counted: number): Write[] => [
  create("kitCount", { kitItemId: item.id, qty: counted }),
];

/** The movement by which a count changes a batch. Nothing when there is no difference. */
export function countDifference(id: string, item: Item, difference: number, at: Instant): Write<"kitMovement">[] {
  if (difference === 0) return [];
  const reason = difference > 0 ? "count_up" : "count_down";
  return [create("kitMovement", { id, kitItemId: item.id, qty: Math.abs(difference), reason, at })];
}

export interface ProductStock {
  key: string;
  medicine: Medicine;
  /** The one that expires first comes first. */
  batches: Item[];
  /** Expired batches do not count. */
  usable: number;
  proposed: Item | undefined;
  low: boolean;
  expiring: boolean;
}

/** The kit by product. It reads no movement, so its cost does not grow with the years. */
export async function stockByProduct(read: Reader, today: Day): Promise<ProductStock[]> {
  const products = byId(await read.list("product"));
  const items = sortBy(await read.list("kitItem", STOCKED), ({ expiry }) => expiry ?? "9999");
  const stocked = groupBy(items, (item) => item.productId ?? `drug:${item.drug}`);
  const stockOf = (key: string, medicine: Medicine, batches: Item[]): ProductStock => {
    const inDate = batches.filter((item) => !isExpired(item, today));
    const usable = sumQty(inDate.map(({ qty }) => qty));
    const low = !medicine.archived && usable <= (medicine.minStock ?? 0);
    const expiring = batches.some((item) => expiresSoon(item, today));
    return { key, medicine, batches, usable, proposed: inDate[0], low, expiring };
  };
  const stocks = [
    ...Array.from(stocked, ([key, batches]) =>
      stockOf(key, products.get(key) ?? medicineOf(batches[0]!, undefined), batches),
    ),
    ...[...products.values()]
      .filter(({ id, archived }) => !archived && !stocked.has(id))
      .map((product) => stockOf(product.id, product, [])),
  ];
  return sortBy(stocks, ({ medicine }) => fold(medicine.name));
}

/** A medicine is found by its name, its substance or a batch number. */
export const searchTextOf = ({ medicine, batches }: ProductStock): string =>
  [medicine.name, medicine.substance, ...batches.map(({ batch }) => batch)].join(" ");
