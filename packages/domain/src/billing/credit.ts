import { exceeds, type Money, subtractMoney } from "../common/money";
import { refuse } from "../common/refusal";
import { accountGroup } from "../model/groups";
import type { Reader, Rules } from "../model/rules";
import { happensNow } from "../records/rules";
import { termsFor } from "./taxes";
import { sumOf } from "./totals";

/** Ley 7/2012, art. 7: no cash at all in an operation of this size, however it is split. */
const CASH_LIMIT = { resident: "1000.00", visitor: "10000.00" };

export async function requireCashAllowed(read: Reader, clientId: string, operation: Money): Promise<void> {
  const { country = "ES" } = (await read.get("client", clientId)) ?? {};
  const isVisitor = country !== "ES" && !(await termsFor(read, clientId)).notSubject;
  const amount = CASH_LIMIT[isVisitor ? "visitor" : "resident"];
  if (!exceeds(amount, operation)) refuse("cash_limit", "method", { amount });
}

/** Below zero when money that was spent as credit has since been returned by the bank. */
export async function creditOf(read: Reader, clientId: string): Promise<Money> {
  const credits = await read.list("credit", accountGroup(clientId));
  const payments = await read.list("payment", accountGroup(clientId));
  return subtractMoney(
    sumOf(credits.filter(({ kind }) => kind !== "refund")),
    sumOf([
      ...credits.filter(({ kind }) => kind === "refund"),
      ...payments.filter(({ method, status }) => method === "credit" && status !== "failed"),
    ]),
  );
}

export async function requireCredit(read: Reader, clientId: string, wanted: Money): Promise<void> {
  const amount = await creditOf(read, clientId);
  if (exceeds(wanted, amount)) refuse("not_enough_credit", "amount", { amount });
}

export const creditRules: Rules<"credit"> = {
  defaults: happensNow,
  async check({ clientId, kind, amount, method }, previous, { read }) {
    if (previous) return;
    if (kind === "released") refuse("invalid_value", "kind");
    if (!method) refuse("required", "method");
    if (kind === "refund") await requireCredit(read, clientId, amount);
    if (method === "cash") await requireCashAllowed(read, clientId, amount);
  },
};
