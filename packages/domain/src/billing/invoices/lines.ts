// The lines of an invoice, and of the draft that shows what it will say.
import { sortBy } from "../../common/lists";
import type { Day } from "../../common/time";
import { say } from "../../language/phrases";
import type { Stored } from "../../model/entities";
import { accountGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { underTerms } from "../taxes";
import { negated, type Taxable, unsigned } from "../totals";
import { advanceOf, type AdvancePart } from "./advances";

export type InvoiceLine = Stored<"invoice">["lines"][number];
type Charge = Stored<"charge">;
type Proposal = Pick<Stored<"invoiceDraft">, "clientId" | "terms" | "advance" | "advanceRate" | "deductions"> & {
  id?: string;
};

const ADVANCE = ["Anticipo de servicios veterinarios", "Advance on veterinary services"] as const;

/** The advance that a draft invoices, and in negative those that it deducts. */
const advancesOn = ({ id = "", advance, advanceRate, deductions = [], terms }: Proposal): AdvancePart[] => [
  ...(advance ? [advanceOf(id, advance, terms, advanceRate)] : []),
  ...deductions.map((part) => ({ ...part, net: negated(part.net), tax: negated(part.tax) })),
];

/** Enough of a draft's lines to add them up. */
export const taxablesOf = (proposal: Proposal, charges: readonly Taxable[]): Taxable[] => [
  ...charges,
  ...advancesOn(proposal).map(({ net, vatRate, tax }) => ({ net, vatRate, advance: { tax } })),
];

async function workLine(read: Reader, charge: Charge): Promise<InvoiceLine> {
  const { id, serviceLineId, horseId, name, qty, unitPrice, discount, percent, net, vatRate, date } = charge;
  const horseName = (await read.get("horse", horseId))?.name ?? "";
  // A corrected amount is no longer the quantity times the price, so it is shown as one amount.
  const price = charge.correctedBy
    ? { qty: 1, unitPrice: net, percent: 100 }
    : { qty, unitPrice, percent, ...(discount && { discount }) };
  const figures = { ...price, net, vatRate };
  return { chargeId: id, serviceLineId, horseId, horseName, name, date, ...figures };
}

/** The work by horse and in its order, at the rates that the customer pays, and then the advances. `paidOn` dates a new one. */
export async function linesOf(read: Reader, proposal: Proposal, charges: readonly Charge[], paidOn: Day) {
  const { clientId, terms } = proposal;
  const work = await Promise.all(sortBy(charges, ({ at, name }) => at + name).map((one) => workLine(read, one)));
  const name = say(ADVANCE, (await read.get("client", clientId))?.language ?? "es");
  const advances = advancesOn(proposal).map(async ({ advanceId, net, tax, vatRate }): Promise<InvoiceLine> => {
    const { number, date = paidOn } = (await read.get("invoice", advanceId, accountGroup(clientId))) ?? {};
    const figures = { qty: 1, unitPrice: unsigned(net), percent: 100, net, vatRate };
    return { chargeId: advanceId, horseName: "", name, date, ...figures, advance: { tax, ...(number && { number }) } };
  });
  const byHorse = sortBy(work, ({ horseName, horseId }) => horseName + horseId);
  return [...underTerms(byHorse, terms), ...(await Promise.all(advances))];
}

/** The charges that an invoice holds. A corrective one only repeats the lines of another. */
export const chargeIdsOf = ({ lines, corrects, status }: Stored<"invoice">): string[] =>
  corrects || status === "cancelled" ? [] : lines.flatMap(({ chargeId, advance }) => (advance ? [] : chargeId));
