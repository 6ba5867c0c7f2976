// Finding batches, and what was done with them.
import { derivedId } from "../../common/ids";
import { sortBy } from "../../common/lists";
import { fold } from "../../common/search";
import type { Stored } from "../../model/entities";
import type { Reader } from "../../model/rules";
import { batchGroup } from "../groups";

type Item = Stored<"kitItem">;
type BatchInVehicle = Partial<Pick<Item, "productId" | "drug" | "batch" | "expiry" | "vehicle">>;

/** Identifies a manufacturer's batch, whichever vehicle its packs are in. */
export const lotOf = ({ productId, drug, batch }: BatchInVehicle): string => JSON.stringify([productId ?? drug, batch]);

/** Packs with the same key are counted in one `kitItem`. */
export const kitItemKeyOf = ({ productId, drug, batch, expiry, vehicle = "" }: BatchInVehicle): string =>
  JSON.stringify([productId ?? drug, batch, expiry, fold(vehicle)]);

/**
 * The record of a batch in one place, or the id for a new one. The id is derived, so that two phones that receive the
 * same batch make one record. A record whose number was corrected keeps its id, which then stands for another batch.
 */
export async function batchAt(read: Reader, pack: BatchInVehicle): Promise<{ id: string; held?: Item }> {
  const wanted = kitItemKeyOf(pack);
  const held = (await read.list("kitItem")).find((item) => item.batch === pack.batch && kitItemKeyOf(item) === wanted);
  if (held) return { id: held.id, held };
  let id = derivedId("batch", wanted);
  while (await read.get("kitItem", id)) id = derivedId("batch", id);
  return { id };
}

export const batchesOf = async (read: Reader, productId: string): Promise<Item[]> =>
  (await read.list("kitItem")).filter((item) => item.productId === productId);

/** The same batch in every vehicle. */
export const batchInEveryVehicle = async (read: Reader, item: Item): Promise<Item[]> =>
  item.batch
    ? (await read.list("kitItem")).filter((other) => other.batch === item.batch && lotOf(other) === lotOf(item))
    : [item];

/** Oldest first. */
export async function movementsOf(read: Reader, items: readonly Item[]): Promise<Stored<"kitMovement">[]> {
  const lists = await Promise.all(items.map(({ id }) => read.list("kitMovement", batchGroup(id))));
  return sortBy(lists.flat(), ({ at }) => at);
}

export const treatmentsWith = async (read: Reader, items: readonly Item[]): Promise<Stored<"treatment">[]> =>
  (await Promise.all(items.map(({ id }) => read.list("treatment", batchGroup(id))))).flat();
