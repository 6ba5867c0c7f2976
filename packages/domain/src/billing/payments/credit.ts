import { countryOf } from "../../common/countries";
import { derivedId } from "../../common/ids";
import { sortBy } from "../../common/lists";
import { exceeds, type Money, subtractMoney, sumMoney } from "../../common/money";
import { refuse } from "../../common/refusal";
import { consequence, type Transition } from "../../model/consequences";
import { accountGroup } from "../../model/groups";
import { happensNow, type Reader, type Rules } from "../../model/rules";
import { create, update, type Write } from "../../model/writes";
import { termsFor } from "../taxes";
import { beyond, sumOf } from "../totals";

/** Ley 7/2012, art. 7: no cash at all in an operation of this size, however it is split. */
const CASH_LIMIT = { resident: "1000.00", visitor: "10000.00" };

export async function requireCashAllowed(read: Reader, clientId: string, operation: Money): Promise<void> {
  const country = countryOf((await read.get("client", clientId)) ?? {});
  const isVisitor = country !== "ES" && !(await termsFor(read, clientId)).notSubject;
  const amount = CASH_LIMIT[isVisitor ? "visitor" : "resident"];
  if (!exceeds(amount, operation)) refuse("cash_limit", "method", { amount });
}

const spentCredit = async (read: Reader, clientId: string) =>
  (await read.list("payment", accountGroup(clientId))).filter(
    ({ method, status }) => method === "credit" && status !== "failed",
  );

/** A client's credit balance. It is below zero if the bank returned a payment whose money had already been refunded. */
export async function creditOf(read: Reader, clientId: string): Promise<Money> {
  const credits = await read.list("credit", accountGroup(clientId));
  return subtractMoney(
    sumOf(credits.filter(({ kind }) => kind !== "refund")),
    sumOf([...credits.filter(({ kind }) => kind === "refund"), ...(await spentCredit(read, clientId))]),
  );
}

/** What a client owes because they were refunded money that the clinic then lost. */
export const overdrawnOf = async (read: Reader, clientId: string): Promise<Money> =>
  beyond("0.00", await creditOf(read, clientId));

export async function requireCredit(read: Reader, clientId: string, wanted: Money): Promise<void> {
  const amount = await creditOf(read, clientId);
  if (exceeds(wanted, amount)) refuse("not_enough_credit", "amount", { amount });
}

/** Why a payment from credit fails: the money behind the credit was returned, or its invoice was raised again. */
export const CREDIT_GONE = "credit_gone";

/** Takes back the latest payments made from credit that is no longer there, so that their invoices are owed again. */
async function takeBackOverspent(read: Reader, clientId: string) {
  let balance = await creditOf(read, clientId);
  const writes: Write<"payment">[] = [];
  for (const payment of sortBy(await spentCredit(read, clientId), ({ at }) => at, "desc")) {
    if (!exceeds("0", balance)) break;
    balance = sumMoney([balance, payment.amount]);
    const stillCovered = { ...payment, id: derivedId("covered", payment.id), amount: balance };
    if (exceeds(balance, "0")) writes.push(create("payment", stillCovered));
    writes.push(update("payment", payment, { status: "failed", failureReason: CREDIT_GONE }));
  }
  return writes;
}

/** Credit that is reduced or deleted may already have been spent. */
const takeBackSpentCredit = consequence({
  writes: ["payment"],
  run: ({ previous, next }: Transition<"credit">, { read }) =>
    previous && exceeds(previous.amount, next?.amount ?? "0") ? takeBackOverspent(read, previous.clientId) : [],
});

/** Marks the refunds of a client whose credit is below zero, so that the list of debtors finds them without opening every account. */
export async function markedRefunds(read: Reader, clientId: string): Promise<Write<"credit">[]> {
  const refunds = (await read.list("credit", accountGroup(clientId))).filter(({ kind }) => kind === "refund");
  const uncovered = (refunds.length > 0 && exceeds("0", await creditOf(read, clientId))) || null;
  return refunds.map((refund) => update("credit", refund, { uncovered }));
}

const markUncoveredRefunds = consequence({
  writes: ["credit"],
  async run({ previous, next }: Transition<"credit">, { read }) {
    const clientId = (next ?? previous)?.clientId;
    if (!clientId || (previous?.amount === next?.amount && previous?.clientId === next?.clientId)) return [];
    return markedRefunds(read, clientId);
  },
});

export const creditRules: Rules<"credit"> = {
  defaults: happensNow,
  async check({ clientId, kind, amount, method }, previous, { read }) {
    if (previous) return;
    if (kind === "released") refuse("invalid_value", "kind");
    if (!method) refuse("required", "method");
    if (kind === "refund") await requireCredit(read, clientId, amount);
    if (method === "cash") await requireCashAllowed(read, clientId, amount);
  },
  checkDelete({ kind }) {
    if (kind === "released") refuse("unchangeable");
  },
  consequences: { takeBackSpentCredit, markUncoveredRefunds },
};
