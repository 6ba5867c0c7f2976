import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { refuse } from "../../common/refusal";
import { addDays, dayOf } from "../../common/time";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { accountGroup } from "../../model/groups";
import type { RuleBook, RuleContext } from "../../model/rules";
import { create, type Patch, remove, update, type Write } from "../../model/writes";
import { customerOf } from "../agency/issuable";
import { newChainAfterRestore, registerInvoice } from "../agency/records";
import { operationDay } from "../fields";
import { paymentsOf, settlement } from "../payments/payments";
import type { NumberingConfirmation } from "../requests";
import { amountsOf, dueOf, settingsOf } from "../taxes";
import { recountAdvanceLeft, withAdvanceAsIssued } from "./advances";
import { freeWork } from "./corrections";
import { differenceOf, isCancellation } from "./differences";
import { chargesOfDraft, invoiceKind } from "./drafts";
import { linesOf } from "./lines";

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

const SERIES_SUFFIX = { full: "", simplified: ".S", corrective: ".R" };

/**
 * The law wants a separate series for each kind of invoice. Users cannot type a dot in a series, so the suffixed series
 * never equal one that was typed.
 */
export const seriesFor = (clinic: Clinic, kind: Invoice["kind"]): string => clinic.invoiceSeries + SERIES_SUFFIX[kind];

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
    ["lastCorrective", "corrective"],
  ] as const) {
    const series = seriesFor(clinic, kind);
    const limit = lastSerialOf(clinic, series);
    const last = confirmation[field] ?? limit;
    if (last < limit) refuse("too_small", field, { limit });
    if (last > limit) used[series] = last;
  }
  return update("clinic", clinic, { ...withSerials(clinic, used), invoicingHeld: null });
}

type Content = Pick<
  Invoice,
  "id" | "clientId" | "kind" | "language" | "customer" | "lines" | "taxes" | "base" | "total" | "paid" | "status"
> &
  Patch<"invoice">;

/** Gives an invoice its number, its place in both chains and its issuer's details as they are now. */
async function numbered(content: Content, context: RuleContext, corrected?: Invoice) {
  const { clinic, now, today } = context;
  const { lastInvoiceDate = today } = clinic;
  if (today < lastInvoiceDate) refuse("invoice_before_last", undefined, { day: lastInvoiceDate });
  const series = seriesFor(clinic, content.kind);
  const serial = lastSerialOf(clinic, series) + 1;
  const link = {
    prevHash: clinic.lastInvoiceHash ?? "",
    number: invoiceNumber(series, serial),
    date: today,
    total: content.total,
  };
  const hashChain = chainHash(link);
  const issuer = { name: clinic.name, taxId: clinic.taxId ?? refuse("clinic_tax_id_missing"), address: clinic.address };
  const invoice = { ...content, ...link, series, serial, issuedAt: now, issuer, hashChain } as Invoice;
  const { writes, checkUrl } = await registerInvoice(invoice, context, corrected);
  return [
    create("invoice", { ...invoice, checkUrl }),
    update("clinic", clinic, {
      ...withSerials(clinic, { [series]: serial }),
      lastInvoiceHash: hashChain,
      lastInvoiceDate: today,
    }),
    ...writes,
  ];
}

async function issue(draft: Stored<"invoiceDraft">, context: RuleContext) {
  const { read, today } = context;
  const client = (await read.get("client", draft.clientId)) ?? refuse("missing_reference", "clientId");
  const charges = await chargesOfDraft(read, draft);
  const { terms } = draft;
  // Tax on an advance falls due on the day that it was paid, which may be before there was signal.
  const paidOn = draft.advance && draft.at < context.now ? dayOf(draft.at, context.clinic.timeZone) : today;
  const lines = await linesOf(read, draft, charges, paidOn);
  const amounts = amountsOf(lines, terms);
  const content = {
    id: draft.id,
    clientId: client.id,
    kind: invoiceKind(client),
    language: client.language,
    customer: customerOf(client, terms),
    dueDate: addDays(today, (await settingsOf(read)).paymentDays),
    lines,
    terms,
    ...amounts,
    quoteId: draft.quoteId,
    ...settlement(dueOf(amounts), await paymentsOf(read, client.id, draft.id)),
  };
  return [remove("invoiceDraft", draft), ...(await numbered(content, context))];
}

async function issueCorrective(correction: Stored<"correction">, context: RuleContext) {
  const { read } = context;
  const { id: correctionId, clientId, invoiceId, reason } = correction;
  const original =
    (await read.get("invoice", invoiceId, accountGroup(clientId))) ?? refuse("missing_reference", "invoiceId");
  const { id, number, date, language, customer, terms } = original;
  const difference = await differenceOf(read, await withAdvanceAsIssued(read, original), correction);
  const content = {
    ...({ id: correctionId, clientId, kind: "corrective", language, customer, terms } as const),
    corrects: { id, number, date, operatedOn: operationDay(original), reason },
    ...difference,
    // A corrective invoice changes what is owed on the original, so nothing is ever owed on the corrective itself.
    ...settlement("0.00", []),
  };
  return [
    ...(await numbered(content, context, original)),
    ...(isCancellation(correction) ? await freeWork(context, original, difference.lines) : []),
  ];
}

const issueInvoice = consequence({
  writes: ["invoiceDraft", "invoice", "clinic", "taxRecord", "taxLedger"],
  run: ({ next }: Transition<"invoiceDraft">, context) => (next ? issue(next, context) : []),
});

const issueCorrectiveInvoice = consequence({
  writes: ["invoice", "clinic", "taxRecord", "taxLedger", "charge", "serviceLine", "quote"],
  run: ({ next }: Transition<"correction">, context) => (next ? issueCorrective(next, context) : []),
});

/** Only the server runs these, inside the clinic's lock, which is what keeps each series gapless. */
export const issuingRules: RuleBook = {
  clinic: { consequences: { newChainAfterRestore } },
  invoice: { consequences: { recountAdvanceLeft } },
  invoiceDraft: { consequences: { issueInvoice } },
  correction: { consequences: { issueCorrectiveInvoice } },
};
