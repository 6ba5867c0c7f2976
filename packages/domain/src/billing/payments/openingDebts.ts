import { sortBy } from "../../common/lists";
import { type Money, subtractMoney, sumMoney } from "../../common/money";
import type { Stored } from "../../model/entities";
import { accountGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";

export type OpeningDebt = Stored<"openingDebt">;

export const leftOf = ({ amount, paid }: OpeningDebt): Money => subtractMoney(amount, paid);
export const leftOfAll = (debts: readonly OpeningDebt[]): Money => sumMoney(debts.map(leftOf));

const oldestFirst = (debts: readonly OpeningDebt[]) => sortBy(debts, ({ date = "" }) => date);

/** The opening debts that one client still owes, or else everyone's. Oldest first. */
export async function unpaidOpeningDebts(read: Reader, clientId?: string): Promise<OpeningDebt[]> {
  const debts = await (clientId ? read.list("openingDebt", accountGroup(clientId)) : read.list("openingDebt"));
  return oldestFirst(debts.filter((debt) => leftOf(debt) !== "0.00"));
}

/** One client's opening debts, paid or not, or else everyone's that are still owed. Oldest first. */
export async function openingDebts(read: Reader, clientId?: string) {
  const debts = clientId
    ? oldestFirst(await read.list("openingDebt", accountGroup(clientId)))
    : await unpaidOpeningDebts(read);
  return Promise.all(
    debts.map(async (debt) => ({ debt, clientName: (await read.get("client", debt.clientId))?.name })),
  );
}
