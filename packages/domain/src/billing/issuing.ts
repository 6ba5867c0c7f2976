import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { sortBy } from "../common/lists";
import { refuse } from "../common/refusal";
import type { Stored } from "../model/entities";
import type { Reader, RuleBook, RuleContext } from "../model/rules";
import { create, remove, update, type Write } from "../model/writes";
import { chargesOfDraft, invoiceKind } from "./drafts";
import { settlement } from "./payments";
import type { NumberingConfirmation } from "./requests";
import { totalsOf } from "./totals";

type Invoice = Stored<"invoice">;
type Clinic = Stored<"clinic">;

export const chainHash = ({
  prevHash,
  number,
  date,
  total,
}: Pick<Invoice, "prevHash" | "number" | "date" | "total">): string =>
  bytesToHex(sha256(utf8ToBytes(prevHash + number + date + total)));

export const invoiceNumber = (series: string, serial: number): string => `${series}-${String(serial).padStart(4, "0")}`;

/** Simplified invoices must be numbered apart. The dot cannot be typed in a series, so the two never meet. */
export const seriesFor = (clinic: Clinic, kind: Invoice["kind"]): string =>
  kind === "full" ? clinic.invoiceSeries : `${clinic.invoiceSeries}.S`;

export const lastSerialOf = (clinic: Clinic, series: string): number =>
  series === clinic.invoiceSeries ? clinic.nextInvoiceNo - 1 : (clinic.lastSerials?.[series] ?? 0);

/** The clinic's counters once these serials are used. */
const withSerials = (clinic: Clinic, used: Record<string, number>) => ({
  lastSerials: { ...clinic.lastSerials, ...used },
  nextInvoiceNo: (used[clinic.invoiceSeries] ?? clinic.nextInvoiceNo - 1) + 1,
});

/** Lifts the hold that a restore puts on invoicing. Numbering can only move on, so no number is used twice. */
export function confirmedNumbering(clinic: Clinic, confirmation: NumberingConfirmation): Write {
  if (!clinic.invoicingHeld) refuse("unchangeable");
  const used: Record<string, number> = {};
  for (const [field, kind] of [
    ["lastFull", "full"],
    ["lastSimplified", "simplified"],
  ] as const) {
    const series = seriesFor(clinic, kind);
    const limit = lastSerialOf(clinic, series);
    if (confirmation[field] < limit) refuse("too_small", field, { limit });
    if (confirmation[field] > limit) used[series] = confirmation[field];
  }
  return update("clinic", clinic, { ...withSerials(clinic, used), invoicingHeld: null });
}

/** The lines that an invoice of these charges has: by horse, then in the order of the work. */
export async function invoiceLines(read: Reader, charges: readonly Stored<"charge">[]): Promise<Invoice["lines"]> {
  const lines = await Promise.all(
    sortBy(charges, ({ at, name }) => at + name).map(async (charge) => {
      const { id, serviceLineId, horseId, name, qty, unitPrice, discount, percent, net, vatRate, date } = charge;
      const horseName = (await read.get("horse", horseId))?.name ?? "";
      const line = {
        chargeId: id,
        serviceLineId,
        horseId,
        horseName,
        name,
        qty,
        unitPrice,
        percent,
        net,
        vatRate,
        date,
      };
      return discount ? { ...line, discount } : line;
    }),
  );
  return sortBy(lines, ({ horseName, horseId }) => horseName + horseId);
}

async function issue(draft: Stored<"invoiceDraft">, { read, clinic, now, today }: RuleContext): Promise<Write[]> {
  const client = (await read.get("client", draft.clientId)) ?? refuse("missing_reference", "clientId");
  const lines = await invoiceLines(read, await chargesOfDraft(read, draft));
  const totals = totalsOf(lines);
  const kind = invoiceKind(client, totals.total);
  const series = seriesFor(clinic, kind);
  const serial = lastSerialOf(clinic, series) + 1;
  const link = {
    prevHash: clinic.lastInvoiceHash ?? "",
    number: invoiceNumber(series, serial),
    date: today,
    total: totals.total,
  };
  const hashChain = chainHash(link);
  return [
    remove("invoiceDraft", draft),
    create("invoice", {
      id: draft.id,
      clientId: client.id,
      kind,
      series,
      serial,
      issuedAt: now,
      language: client.language,
      issuer: { name: clinic.name, taxId: clinic.taxId, address: clinic.address },
      customer: { name: client.name, taxId: client.taxId, address: client.address, country: client.country },
      lines,
      ...totals,
      ...link,
      ...settlement(totals.total, []),
      hashChain,
    }),
    update("clinic", clinic, { ...withSerials(clinic, { [series]: serial }), lastInvoiceHash: hashChain }),
  ];
}

/** Only the server runs these, inside the clinic's lock, which is what keeps each series gapless. */
export const issuingRules: RuleBook = {
  invoiceDraft: { follow: ({ next }, context) => (next ? issue(next, context) : []) },
};
