import { sortBy } from "../../common/lists";
import type { Day } from "../../common/time";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { isOpenOrder } from "../groups";

/** The chilled semen that a mare could be given on this day, the longest waiting first. */
export async function ordersAtHand(read: Reader, mareId: string, day: Day): Promise<Stored<"semenOrder">[]> {
  const orders = (await read.list("semenOrder", horseGroup(mareId))).filter(
    // An order still marked "to order" on its arrival day is taken to have been placed by phone and not updated.
    (order) => isOpenOrder(order) && (order.status !== "to_order" || order.arrivesOn <= day),
  );
  return sortBy(orders, ({ arrivesOn }) => arrivesOn);
}
