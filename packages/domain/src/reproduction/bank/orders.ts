import { sortBy } from "../../common/lists";
import type { Day } from "../../common/time";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { update } from "../../model/writes";
import { isOpenOrder } from "../groups";
import { type ReproEvent, stallionKey } from "../mares/cycles";

/** The chilled semen that a mare could be given on this day, the longest waiting first. */
export async function ordersAtHand(read: Reader, mareId: string, day: Day): Promise<Stored<"semenOrder">[]> {
  const orders = (await read.list("semenOrder", horseGroup(mareId))).filter(
    // An order still marked "to order" on its arrival day is taken to have been placed by phone and not updated.
    (order) => isOpenOrder(order) && (order.status !== "to_order" || order.arrivesOn <= day),
  );
  return sortBy(orders, ({ arrivesOn }) => arrivesOn);
}

/** The order of chilled semen that the insemination used: the one that it has, or else the longest waiting. */
export async function orderUsedBy(read: Reader, event: ReproEvent, mareId: string, day: Day) {
  if (event.method !== "ai_chilled") return undefined;
  const own = event.semenOrderId && (await read.get("semenOrder", event.semenOrderId, horseGroup(mareId)));
  const orders = [...(own ? [own] : []), ...(await ordersAtHand(read, mareId, day))];
  return orders.find((order) => stallionKey(order) === stallionKey(event));
}

/** An insemination uses up its order. Undoing it, or correcting it to other semen, leaves the order at hand again. */
export const useSemenOrder = consequence({
  writes: ["semenOrder"],
  async run({ previous, next }: Transition<"reproEvent">, { read }) {
    if (previous?.semenOrderId === next?.semenOrderId) return [];
    const mark = async (event: ReproEvent | undefined, status: Stored<"semenOrder">["status"]) => {
      const order =
        event?.semenOrderId &&
        event.mareId &&
        (await read.get("semenOrder", event.semenOrderId, horseGroup(event.mareId)));
      return order ? [update("semenOrder", order, { status })] : [];
    };
    return [...(await mark(previous, "semen_arrived")), ...(await mark(next, "semen_used"))];
  },
});
