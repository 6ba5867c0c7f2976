// The arithmetic of corrective invoices.
import { z } from "zod";
import { money } from "../../common/fields";
import { groupBy } from "../../common/lists";
import { exceeds, type Money, subtractMoney, sumMoney } from "../../common/money";
import { parseOrRefuse, refuse } from "../../common/refusal";
import type { Stored } from "../../model/entities";
import { accountGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { type Amounts, amountsOf } from "../taxes";
import { negated, sumOf, unsigned } from "../totals";
import { taxOnPart } from "./advances";
import { SIMPLIFIED_LIMIT } from "./drafts";
import type { InvoiceLine } from "./lines";

type Invoice = Stored<"invoice">;
type Changes = Pick<Stored<"correction">, "reductions" | "increases">;

export const isCancellation = ({ reductions, increases }: Changes): boolean => !reductions && !increases;

export const correctivesOf = async (read: Reader, { id, clientId }: Invoice): Promise<Invoice[]> =>
  (await read.list("invoice", accountGroup(clientId))).filter(({ corrects }) => corrects?.id === id);

/** An invoice's lines as its corrective invoices have left them. */
export async function standingLines(read: Reader, invoice: Invoice): Promise<InvoiceLine[]> {
  const changes = groupBy(
    (await correctivesOf(read, invoice)).flatMap(({ lines }) => lines),
    ({ chargeId }) => chargeId,
  );
  return invoice.lines.map((line) => {
    const all = [line, ...(changes.get(line.chargeId) ?? [])];
    const tax = sumMoney(all.flatMap(({ advance }) => advance?.tax ?? []));
    return {
      ...line,
      net: sumMoney(all.map(({ net }) => net)),
      ...(line.advance && { advance: { ...line.advance, tax } }),
    };
  });
}

/** The most that can come off a line. Of an advance, that is what no invoice has deducted. */
export const reducibleOf = ({ advanceLeft }: Invoice, line: InvoiceLine): Money =>
  line.advance ? (advanceLeft?.net ?? "0.00") : line.net;

const typedAmounts = z.object({ amounts: z.array(z.object({ chargeId: z.string(), amount: money })) });

/** Reads the amounts typed beside an invoice's lines. A blank or a zero leaves its line alone. */
export function typedChanges(kind: keyof Changes | "cancellation", byCharge: Record<string, string>): Changes {
  if (kind === "cancellation") return {};
  const amounts = Object.entries(byCharge).map(([chargeId, typed]) => ({ chargeId, amount: typed.trim() || "0" }));
  return { [kind]: parseOrRefuse(typedAmounts, { amounts }).amounts.filter(({ amount }) => amount !== "0.00") };
}

/** The signed change to each line. */
function changesTo(invoice: Invoice, standing: readonly InvoiceLine[], asked: Changes): Money[] {
  if (isCancellation(asked)) {
    if (invoice.advanceLeft && invoice.advanceLeft.net !== standing[0]?.net) refuse("advance_deducted");
    return standing.map(({ net }) => negated(net));
  }
  const known = new Set(standing.map(({ chargeId }) => chargeId));
  const byLine = (field: keyof Changes) => {
    if (asked[field]?.some(({ chargeId }) => !known.has(chargeId))) refuse("missing_reference", field);
    return groupBy(asked[field] ?? [], ({ chargeId }) => chargeId);
  };
  const [reductions, increases] = [byLine("reductions"), byLine("increases")];
  return standing.map((line) => {
    const [off, on] = [sumOf(reductions.get(line.chargeId) ?? []), sumOf(increases.get(line.chargeId) ?? [])];
    const most = reducibleOf(invoice, line);
    if (exceeds(off, most)) refuse("reduction_too_large", "reductions", { name: line.name, amount: most });
    if (line.advance && on !== "0.00") refuse("advance_not_raised", "increases");
    return subtractMoney(on, off);
  });
}

/** A line that is taken off whole keeps its quantity and price. Any other change is one amount. */
function correctiveLine({ advanceLeft }: Invoice, issued: InvoiceLine, net: Money): InvoiceLine {
  const { discount: _, ...plain } = issued;
  const line = net === negated(issued.net) ? issued : { ...plain, qty: 1, unitPrice: unsigned(net), percent: 100 };
  if (!issued.advance) return { ...line, net };
  const tax = advanceLeft ? taxOnPart(advanceLeft, unsigned(net)) : issued.advance.tax;
  return { ...line, net, advance: { ...issued.advance, tax: negated(tax) } };
}

/**
 * What a corrective invoice says. Its amounts are the invoice's after the change less those before it, and not the
 * tax on its own lines, so that rounding leaves no cent behind however many corrections there are.
 */
export async function differenceOf(
  read: Reader,
  invoice: Invoice,
  asked: Changes,
): Promise<Amounts & { lines: InvoiceLine[] }> {
  const standing = await standingLines(read, invoice);
  const lines = changesTo(invoice, standing, asked)
    .map((net, index) => correctiveLine(invoice, invoice.lines[index]!, net))
    .filter(({ net }) => isCancellation(asked) || net !== "0.00");
  if (lines.length === 0) refuse("nothing_to_correct", "reductions");

  const [before, after] = [amountsOf(standing, invoice.terms), amountsOf([...standing, ...lines], invoice.terms)];
  if (after.taxes.some(({ base }) => exceeds("0", base))) refuse("advance_exceeds_work", "reductions");
  if (invoice.kind === "simplified" && exceeds(after.total, SIMPLIFIED_LIMIT))
    refuse("simplified_too_large", "increases", { amount: SIMPLIFIED_LIMIT });
  const taxes = after.taxes.map(({ rate, base, tax }, index) => ({
    rate,
    base: subtractMoney(base, before.taxes[index]!.base),
    tax: subtractMoney(tax, before.taxes[index]!.tax),
  }));
  return {
    lines,
    taxes: taxes.filter(({ rate }) => lines.some(({ vatRate }) => vatRate === rate)),
    base: subtractMoney(after.base, before.base),
    total: subtractMoney(after.total, before.total),
    ...(before.withheld && { withheld: subtractMoney(after.withheld ?? "0", before.withheld) }),
  };
}
