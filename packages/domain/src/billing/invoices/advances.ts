// Money taken before the work. Tax falls due when it is paid, so it is invoiced at once and later invoices deduct it.
import Big from "big.js";
import { byId, groupBy, sortBy } from "../../common/lists";
import { exceeds, type Money, subtractMoney, sumMoney, toMoney } from "../../common/money";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { accountGroup, UNPAID } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { update } from "../../model/writes";
import { OPEN_ADVANCES, ORDINARY_RATE } from "../fields";
import { type Terms, underTerms } from "../taxes";
import { lesser, type Taxable, taxOn, totalsOf } from "../totals";

type Draft = Stored<"invoiceDraft">;

/** An advance, or some of it. */
export type AdvancePart = NonNullable<Draft["deductions"]>[number];

/**
 * Splits the money received into base and tax. The tax is the remainder, and not the base times the rate, because some
 * totals have no exact base: at 21 %, none comes to 100.00.
 */
export function advanceOf(advanceId: string, received: Money, terms?: Terms): AdvancePart {
  const { topRate: vatRate = ORDINARY_RATE, withholdingRate = "0" } = terms ?? {};
  const net = toMoney(new Big(received).div(new Big(1).plus(vatRate).minus(withholdingRate)));
  return { advanceId, vatRate, net, tax: subtractMoney(sumMoney([received, taxOn(net, withholdingRate)]), net) };
}

/** The tax on part of what is left. The last part takes the rest, so that no cent stays behind. */
export const taxOnPart = (left: Pick<AdvancePart, "net" | "tax" | "vatRate">, net: Money): Money =>
  net === left.net ? left.tax : lesser(taxOn(net, left.vatRate), left.tax);

const less = <Part extends Pick<AdvancePart, "net" | "tax">>(part: Part, taken: readonly AdvancePart[]): Part => ({
  ...part,
  net: subtractMoney(part.net, sumMoney(taken.map(({ net }) => net))),
  tax: subtractMoney(part.tax, sumMoney(taken.map(({ tax }) => tax))),
});

/**
 * What a client has paid ahead and no invoice has deducted, oldest first. Drafts are counted too, so that the answer is
 * right on a device with no signal.
 */
export async function openAdvances(read: Reader, clientId: string): Promise<AdvancePart[]> {
  const isTheirs = (record: { clientId: string }) => record.clientId === clientId;
  const invoices = sortBy((await read.list("invoice", OPEN_ADVANCES)).filter(isTheirs), ({ issuedAt }) => issuedAt);
  const issued = byId(invoices);
  const drafts = (await read.list("invoiceDraft", UNPAID)).filter(isTheirs);
  const taken = groupBy(
    drafts.flatMap(({ deductions = [] }) => deductions),
    ({ advanceId }) => advanceId,
  );
  return [
    ...invoices.flatMap(({ id, advanceLeft }) => (advanceLeft ? { ...advanceLeft, advanceId: id } : [])),
    ...drafts.flatMap(({ id, advance, terms }) => (advance && !issued.has(id) ? advanceOf(id, advance, terms) : [])),
  ]
    .map((advance) => less(advance, taken.get(advance.advanceId) ?? []))
    .filter(({ net }) => exceeds(net, "0"));
}

/** What these advances take off some work: each covers work at its own rate, and never more than there is. */
export function deductionsFrom(advances: readonly AdvancePart[], work: readonly Taxable[], terms?: Terms) {
  const deductions: AdvancePart[] = [];
  for (const { rate, base, tax } of totalsOf(underTerms(work, terms)).taxes) {
    let uncovered = { net: base, tax };
    for (const advance of advances.filter(({ vatRate }) => vatRate === rate)) {
      const net = lesser(advance.net, uncovered.net);
      if (net === "0.00") break;
      const deduction = { ...advance, net, tax: lesser(taxOnPart(advance, net), uncovered.tax) };
      deductions.push(deduction);
      uncovered = less(uncovered, [deduction]);
    }
  }
  return deductions;
}

/** What is left of an advance is summed again from all its lines, because a restore may bring invoices in any order. */
export const recountAdvanceLeft = consequence({
  writes: ["invoice"],
  async run({ previous, next }: Transition<"invoice">, { read }) {
    const touched = previous ? [] : (next?.lines.filter(({ advance }) => advance) ?? []);
    if (!next || touched.length === 0) return [];
    const invoices = await read.list("invoice", accountGroup(next.clientId));
    const lines = groupBy(
      invoices.flatMap((invoice) => invoice.lines),
      ({ chargeId }) => chargeId,
    );
    return touched.flatMap(({ chargeId, vatRate }) => {
      const advance = invoices.find(({ id }) => id === chargeId);
      const { base: net, total } = totalsOf(lines.get(chargeId) ?? []);
      return advance
        ? update("invoice", advance, { advanceLeft: { vatRate, net, tax: subtractMoney(total, net) } })
        : [];
    });
  },
});
