import { z } from "zod";
import { money } from "../common/fields";
import { groupBy } from "../common/lists";
import { exceeds, type Money, subtractMoney, sumMoney } from "../common/money";
import { parseOrRefuse, refuse } from "../common/refusal";
import type { Stored } from "../model/entities";
import { accountGroup, horseGroup } from "../model/groups";
import type { Reader, Rules } from "../model/rules";
import { update, type Write } from "../model/writes";
import { quotesOfCharges } from "./drafts";
import { paymentsOf } from "./payments";
import { chargesOfLine } from "./serviceLines";
import { type Amounts, amountsOf } from "./taxes";
import { negated, sumOf } from "./totals";

type Invoice = Stored<"invoice">;
type Line = Invoice["lines"][number];
type Correction = Pick<Stored<"correction">, "clientId" | "invoiceId" | "reductions">;

export const correctivesOf = async (read: Reader, { id, clientId }: Invoice): Promise<Invoice[]> =>
  (await read.list("invoice", accountGroup(clientId))).filter(({ corrects }) => corrects?.id === id);

/** An invoice's lines, less what its corrective invoices have taken off. */
export async function standingLines(read: Reader, invoice: Invoice): Promise<Line[]> {
  const taken = groupBy(
    (await correctivesOf(read, invoice)).flatMap(({ lines }) => lines),
    ({ chargeId }) => chargeId,
  );
  return invoice.lines.map((line) => ({
    ...line,
    net: sumMoney([line.net, ...(taken.get(line.chargeId) ?? []).map(({ net }) => net)]),
  }));
}

export async function correctedInvoice(read: Reader, { clientId, invoiceId }: Correction): Promise<Invoice> {
  const invoice = await read.get("invoice", invoiceId, accountGroup(clientId));
  if (invoice?.clientId !== clientId) refuse("missing_reference", "invoiceId");
  return invoice.corrects || invoice.status === "cancelled" ? refuse("not_correctable") : invoice;
}

const typedAmounts = z.object({ reductions: z.array(z.object({ chargeId: z.string(), amount: money })) });

/** Reads the amounts typed beside an invoice's lines. A blank or a zero leaves its line alone. */
export function typedReductions(byCharge: Record<string, string>): { chargeId: string; amount: Money }[] {
  const reductions = Object.entries(byCharge).map(([chargeId, typed]) => ({ chargeId, amount: typed.trim() || "0" }));
  return parseOrRefuse(typedAmounts, { reductions }).reductions.filter(({ amount }) => amount !== "0.00");
}

const takingOff = ({ discount: _, ...line }: Line, amount: Money): Line => ({
  ...line,
  qty: 1,
  unitPrice: amount,
  percent: 100,
  net: negated(amount),
});

/**
 * What a corrective invoice says. Its amounts are the invoice's after the change less those before it, and not the
 * tax on its own lines, so that rounding leaves no cent behind however many corrections there are.
 */
export async function differenceOf(
  read: Reader,
  invoice: Invoice,
  { reductions }: Pick<Correction, "reductions">,
): Promise<Amounts & { lines: Line[] }> {
  const standing = await standingLines(read, invoice);
  const asked = groupBy(reductions ?? [], ({ chargeId }) => chargeId);
  const known = new Set(standing.map(({ chargeId }) => chargeId));
  if ([...asked.keys()].some((id) => !known.has(id))) refuse("missing_reference", "reductions");
  const changes = standing.map((line, index) => {
    const amount = reductions ? sumOf(asked.get(line.chargeId) ?? []) : line.net;
    if (exceeds(amount, line.net)) refuse("reduction_too_large", "reductions", { name: line.name, amount: line.net });
    const isWhole = amount === invoice.lines[index]?.net;
    const shown = isWhole ? { ...line, net: negated(amount) } : takingOff(line, amount);
    return { left: { ...line, net: subtractMoney(line.net, amount) }, shown };
  });

  const before = amountsOf(standing, invoice.terms);
  const after = amountsOf(
    changes.map(({ left }) => left),
    invoice.terms,
  );
  const taxes = after.taxes.map(({ rate, base, tax }, index) => ({
    rate,
    base: subtractMoney(base, before.taxes[index]!.base),
    tax: subtractMoney(tax, before.taxes[index]!.tax),
  }));
  return {
    lines: changes.map(({ shown }) => shown).filter(({ net }) => !reductions || net !== "0.00"),
    taxes: taxes.filter(({ base }) => !reductions || base !== "0.00"),
    base: subtractMoney(after.base, before.base),
    total: subtractMoney(after.total, before.total),
    ...(before.withheld && { withheld: subtractMoney(after.withheld ?? "0", before.withheld) }),
  };
}

/** Lets a cancelled invoice's work be billed again. A line stays frozen while a co-owner's share is invoiced. */
export async function freeWork(read: Reader, { id, clientId }: Invoice): Promise<Write[]> {
  const charges = (await read.list("charge", accountGroup(clientId))).filter(({ invoiceId }) => invoiceId === id);
  const writes = charges.map((charge) => update("charge", charge, { invoiceId: null, freed: true }));
  for (const { serviceLineId, horseId } of charges) {
    const line = await read.get("serviceLine", serviceLineId, horseGroup(horseId));
    if (!line) continue;
    const other = (await chargesOfLine(read, line)).find(({ invoiceId }) => invoiceId && invoiceId !== id);
    writes.push(update("serviceLine", line, { invoiceId: other?.invoiceId ?? null }));
  }
  const quotes = await quotesOfCharges(read, charges);
  return [...writes, ...quotes.map((quote) => update("quote", quote, { status: "approved", invoiceId: null }))];
}

/** Corrections of an invoice that have not reached the server yet. */
export async function waitingCorrections(read: Reader, clientId: string, invoiceId: string) {
  const group = accountGroup(clientId);
  const issued = new Set((await read.list("invoice", group)).map(({ id }) => id));
  return (await read.list("correction", group)).filter((one) => one.invoiceId === invoiceId && !issued.has(one.id));
}

export const correctionRules: Rules<"correction"> = {
  async check(correction, previous, { read, clinic }) {
    if (previous) return;
    const { id, clientId, invoiceId } = correction;
    if (clinic.invoicingHeld) refuse("invoicing_held");
    if (await read.get("invoice", id, accountGroup(clientId))) refuse("already_exists");
    await differenceOf(read, await correctedInvoice(read, correction), correction);
    if ((await waitingCorrections(read, clientId, invoiceId)).length > 0) refuse("correction_waiting");
    const payments = await paymentsOf(read, clientId, invoiceId);
    if (payments.some(({ status }) => status === "pending")) refuse("payment_under_way");
  },
};
