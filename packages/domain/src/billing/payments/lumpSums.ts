// Money that does not belong to exactly one invoice.
import { z } from "zod";
import * as field from "../../common/fields";
import { newId } from "../../common/ids";
import { exceeds, type Money, subtractMoney } from "../../common/money";
import { parseOrRefuse } from "../../common/refusal";
import type { Stored } from "../../model/entities";
import { accountGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { create, type Patch, separately, type Write } from "../../model/writes";
import { draftAdvance } from "../invoices/drafts";
import { lesser } from "../totals";
import { creditOf, overdrawnOf } from "./credit";
import { payableBills } from "./payments";

export const lumpSum = z.object({ amount: field.positiveMoney });
export type Received = Pick<Patch<"credit">, "amount" | "method" | "providerRef" | "at">;

function sharedOut(sum: Money, payable: readonly { bill: { id: string }; amount: Money }[]) {
  let left = sum;
  const shares: { invoiceId: string; amount: Money }[] = [];
  for (const { bill, amount: most } of payable) {
    if (!exceeds(left, "0")) break;
    const amount = lesser(left, most);
    shares.push({ invoiceId: bill.id, amount });
    left = subtractMoney(left, amount);
  }
  return { shares, left };
}

/** One sum settles these invoices, oldest first, and the rest is kept as credit or invoiced as an advance. */
export async function spreadPayment(
  read: Reader,
  clientId: string,
  invoiceIds: readonly string[],
  received: Received,
  rest: "credit" | "advance" = "credit",
): Promise<Write[]> {
  const ticked = (await payableBills(read, clientId)).filter(({ bill }) => invoiceIds.includes(bill.id));
  const { shares, left } = sharedOut(parseOrRefuse(lumpSum, received).amount, ticked);
  // Each payment stands by itself, so that one invoice paid elsewhere meanwhile does not hold up the rest of the money.
  const writes = separately(shares.map((share) => create("payment", { ...received, ...share, clientId })));
  // Money that makes up for an excess refund pays a debt, so it is never an advance.
  const kept = rest === "credit" ? left : lesser(left, await overdrawnOf(read, clientId));
  const ahead = subtractMoney(left, kept);
  return [
    ...writes,
    ...(kept === "0.00" ? [] : [create("credit", { ...received, clientId, amount: kept })]),
    ...(ahead === "0.00" ? [] : paidAdvance({ ...received, clientId, amount: ahead })),
  ];
}

/** An advance's invoice with its payment. */
export function paidAdvance(
  received: Received & { clientId: string },
  onQuote?: Parameters<typeof draftAdvance>[2],
): Write[] {
  const invoiceId = newId();
  return [draftAdvance(invoiceId, received, onQuote), create("payment", { ...received, invoiceId })];
}

/** Pays the client's open invoices from their credit, as far as it goes. */
export async function spendCredit(read: Reader, clientId: string): Promise<Write[]> {
  const { shares } = sharedOut(await creditOf(read, clientId), await payableBills(read, clientId));
  return shares.map((share) => create("payment", { ...share, clientId, method: "credit" }));
}

/**
 * Money that was taken twice with no signal: what the invoice cannot take is kept as credit, or handed back. If its
 * draft was refused because a colleague invoiced the same work first, `chargeIds` lead to that colleague's invoice.
 */
export async function settleExtra(
  read: Reader,
  { clientId, invoiceId, amount, method, providerRef, at }: Stored<"payment">,
  outcome: "kept" | "returned",
  chargeIds: readonly string[] = [],
): Promise<Write[]> {
  if (method === "credit") return [];
  const charges = await Promise.all(chargeIds.map((id) => read.get("charge", id, accountGroup(clientId))));
  const invoiceIds = [invoiceId, ...charges.flatMap((charge) => charge?.invoiceId ?? [])];
  const writes = await spreadPayment(read, clientId, invoiceIds, { amount, method, providerRef, at });
  const extra = outcome === "returned" && writes.find(({ entity }) => entity === "credit");
  const refund = extra && create("credit", { clientId, kind: "refund", method, amount: String(extra.payload.amount) });
  return refund ? [...writes, refund] : writes;
}
