import { sortBy } from "../common/lists";
import { type Money, subtractMoney } from "../common/money";
import type { Stored } from "../model/entities";
import type { Reader } from "../model/rules";

export const leftOf = ({ amount, paid }: Stored<"openingDebt">): Money => subtractMoney(amount, paid);

/** One client's opening debts, paid or not, or else everyone's that are still owed. Oldest first. */
export async function openingDebts(read: Reader, clientId?: string) {
  const debts = (await read.list("openingDebt")).filter((debt) =>
    clientId ? debt.clientId === clientId : leftOf(debt) !== "0.00",
  );
  return Promise.all(
    sortBy(debts, ({ date = "" }) => date).map(async (debt) => ({
      debt,
      clientName: (await read.get("client", debt.clientId))?.name,
    })),
  );
}
