// Money taken before the work. Tax falls due when it is paid, so it is invoiced at once and later invoices deduct it.
import Big from "big.js";
import { derivedId } from "../../common/ids";
import { byId, groupBy, sortBy } from "../../common/lists";
import { exceeds, type Money, subtractMoney, sumMoney, toMoney } from "../../common/money";
import { say } from "../../language/phrases";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { accountGroup, UNPAID } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { create, update, type Write } from "../../model/writes";
import { OPEN_ADVANCES, OPEN_QUOTES, ORDINARY_RATE } from "../fields";
import { type Terms, underTerms } from "../taxes";
import { lesser, type Taxable, taxOn, totalsOf } from "../totals";

type Draft = Stored<"invoiceDraft">;

/** An advance, or some of it. */
export type AdvancePart = NonNullable<Draft["deductions"]>[number];

/** `quoteId` is set while the quote that it was paid on is open. Until then, no other work deducts it. */
export type OpenAdvance = AdvancePart & { quoteId?: string | undefined };
export type Work = Taxable & { quoteId?: string | undefined };

/**
 * Splits the money received into base and tax. The tax is the remainder, and not the base times the rate, because some
 * totals have no exact base: at 21 %, none comes to 100.00.
 */
export function advanceOf(advanceId: string, received: Money, terms?: Terms, rate?: string): AdvancePart {
  const { topRate = ORDINARY_RATE, withholdingRate = "0" } = terms ?? {};
  const vatRate = rate ?? topRate;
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
export async function openAdvances(read: Reader, clientId: string): Promise<OpenAdvance[]> {
  const isTheirs = (record: { clientId: string }) => record.clientId === clientId;
  const invoices = sortBy((await read.list("invoice", OPEN_ADVANCES)).filter(isTheirs), ({ issuedAt }) => issuedAt);
  const issued = byId(invoices);
  const drafts = (await read.list("invoiceDraft", UNPAID)).filter(isTheirs);
  const taken = groupBy(
    drafts.flatMap(({ deductions = [] }) => deductions),
    ({ advanceId }) => advanceId,
  );
  const open = [
    ...invoices.flatMap(({ id, advanceLeft, quoteId }) =>
      advanceLeft ? { ...advanceLeft, advanceId: id, quoteId } : [],
    ),
    ...drafts.flatMap(({ id, advance, terms, advanceRate, quoteId }) =>
      advance && !issued.has(id) ? { ...advanceOf(id, advance, terms, advanceRate), quoteId } : [],
    ),
  ]
    .map((advance) => less(advance, taken.get(advance.advanceId) ?? []))
    .filter(({ net }) => exceeds(net, "0"));
  const quotes = byId(open.some(({ quoteId }) => quoteId) ? await read.list("quote", OPEN_QUOTES) : []);
  return open.map(({ quoteId, ...advance }) => (quoteId && quotes.has(quoteId) ? { ...advance, quoteId } : advance));
}

/**
 * What these advances take off some work: each covers work at its own rate, and never more than there is. Those of a
 * quote go first, and cover only that quote's work.
 */
export function deductionsFrom(advances: readonly OpenAdvance[], work: readonly Work[], terms?: Terms) {
  const deductions: AdvancePart[] = [];
  const rated = underTerms(work, terms);
  const inTurn = [...advances.filter(({ quoteId }) => quoteId), ...advances.filter(({ quoteId }) => !quoteId)];
  for (const { rate, base, tax } of totalsOf(rated).taxes) {
    let uncovered = { net: base, tax };
    const byQuote = groupBy(
      rated.filter(({ vatRate }) => vatRate === rate),
      ({ quoteId }) => quoteId,
    );
    const quoted = new Map(Array.from(byQuote, ([quoteId, lines]) => [quoteId, totalsOf(lines).base]));
    for (const { quoteId, ...advance } of inTurn.filter(({ vatRate }) => vatRate === rate)) {
      const most = quoteId ? (quoted.get(quoteId) ?? "0.00") : uncovered.net;
      const net = lesser(advance.net, most);
      if (net === "0.00") continue;
      const deduction = { ...advance, net, tax: lesser(taxOnPart(advance, net), uncovered.tax) };
      deductions.push(deduction);
      uncovered = less(uncovered, [deduction]);
      quoted.set(quoteId, subtractMoney(most, net));
    }
  }
  return deductions;
}

const RATE_CHANGED = ["Anticipo facturado a otro tipo", "Advance invoiced at another rate"] as const;

/**
 * A quote's advance cannot be deducted once its work is taxed at another rate. These correctives take it back, so its
 * money becomes credit, which pays the work's invoice.
 */
export async function advancesTakenBack(read: Reader, clientId: string, work: readonly Work[], terms: Terms) {
  const billed = new Set(work.flatMap(({ quoteId }) => quoteId ?? []));
  // Work of the same quote that is left for a later invoice still needs its advance.
  const charges = billed.size > 0 ? await read.list("charge", accountGroup(clientId)) : [];
  const unbilled = charges.filter(({ invoiceId, quoteId = "" }) => !invoiceId && billed.has(quoteId));
  const byQuote = groupBy(underTerms<Work>([...work, ...unbilled], terms), ({ quoteId }) => quoteId);
  const writes: Write<"correction">[] = [];
  let amount = "0.00";
  for (const { advanceId, quoteId, vatRate, net, tax } of await openAdvances(read, clientId)) {
    const lines = quoteId && byQuote.get(quoteId);
    if (!lines || lines.some((line) => line.vatRate === vatRate)) continue;
    const invoice = await read.get("invoice", advanceId, OPEN_ADVANCES);
    if (!invoice) continue;
    const [id, reason] = [derivedId("takenBack", advanceId, net), say(RATE_CHANGED, invoice.language)];
    const reductions = [{ chargeId: advanceId, amount: net }];
    writes.push(create("correction", { id, clientId, invoiceId: advanceId, reason, reductions }));
    amount = sumMoney([amount, net, tax]);
  }
  return { writes, amount };
}

type Invoice = Stored<"invoice">;

const linesByCharge = (invoices: readonly Invoice[]) =>
  groupBy(
    invoices.flatMap((invoice) => invoice.lines),
    ({ chargeId }) => chargeId,
  );

function leftAfter(lines: readonly Taxable[] | undefined, vatRate: string) {
  const { base: net, total } = totalsOf(lines ?? []);
  return { vatRate, net, tax: subtractMoney(total, net) };
}

/** An advance with what the issued invoices leave of it, before any correction that is waiting for its number. */
export async function withAdvanceAsIssued(read: Reader, invoice: Invoice): Promise<Invoice> {
  if (!invoice.advanceLeft) return invoice;
  const lines = linesByCharge(await read.list("invoice", accountGroup(invoice.clientId)));
  return { ...invoice, advanceLeft: leftAfter(lines.get(invoice.id), invoice.advanceLeft.vatRate) };
}

/** What is left of an advance is summed again from all its lines, because a restore may bring invoices in any order. */
export const recountAdvanceLeft = consequence({
  writes: ["invoice"],
  async run({ previous, next }: Transition<"invoice">, { read }) {
    const touched = previous ? [] : (next?.lines.filter(({ advance }) => advance) ?? []);
    if (!next || touched.length === 0) return [];
    const invoices = await read.list("invoice", accountGroup(next.clientId));
    const lines = linesByCharge(invoices);
    return touched.flatMap(({ chargeId, vatRate }) => {
      const advance = invoices.find(({ id }) => id === chargeId);
      return advance ? update("invoice", advance, { advanceLeft: leftAfter(lines.get(chargeId), vatRate) }) : [];
    });
  },
});
