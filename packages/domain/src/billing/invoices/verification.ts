import { byId, groupBy, sortBy } from "../../common/lists";
import { subtractMoney, sumMoney } from "../../common/money";
import type { Stored } from "../../model/entities";
import { recordHash, type TaxRecord } from "../agency/records";
import { chainHash } from "./issuing";

type Invoice = Stored<"invoice">;

export interface ChainFault {
  fault: "altered" | "unlinked" | "gap" | "head" | "record";
  /** The number of the invoice at which the fault was found. */
  number: string;
}

export interface ChainReport {
  invoices: number;
  records: number;
  faults: ChainFault[];
}

/** What is kept of each record once its own hash is checked, so that a long history can be read a page at a time. */
export function invoiceLink(invoice: Invoice) {
  const { id, number, series, serial, prevHash, hashChain, base, total, lines, taxes } = invoice;
  const addsUp = sumMoney([...lines.map(({ net }) => net), ...taxes.map(({ tax }) => tax)]) === total;
  const isIntact = addsUp && chainHash(invoice) === hashChain;
  return { id, number, series, serial, prevHash, hashChain, total, taxTotal: subtractMoney(total, base), isIntact };
}

export function recordLink(record: TaxRecord) {
  const { invoiceId, number, installation, serial, hash, total, taxTotal } = record;
  const [prevHash, isIntact] = [record.previousLink?.hash, recordHash(record) === hash];
  return { invoiceId, number, installation, serial, prevHash, hash, total, taxTotal, isIntact };
}

type InvoiceLink = ReturnType<typeof invoiceLink>;
type RecordLink = ReturnType<typeof recordLink>;

function* invoiceFaults(invoices: readonly InvoiceLink[], lastHash = ""): Iterable<ChainFault> {
  const hashes = new Set(["", ...invoices.map(({ hashChain }) => hashChain)]);
  const followers = groupBy(invoices, ({ prevHash }) => prevHash);
  for (const invoice of invoices) {
    const { number, prevHash } = invoice;
    if (!invoice.isIntact) yield { fault: "altered", number };
    if (!hashes.has(prevHash) || followers.get(prevHash)?.[0] !== invoice) yield { fault: "unlinked", number };
  }
  if (!hashes.has(lastHash) || followers.has(lastHash)) yield { fault: "head", number: "" };
  for (const series of groupBy(invoices, (invoice) => invoice.series).values()) {
    const ordered = sortBy(series, ({ serial }) => serial);
    for (const [index, { serial, number }] of ordered.entries()) {
      if (index > 0 && serial !== ordered[index - 1]!.serial + 1) yield { fault: "gap", number };
    }
  }
}

function* recordFaults(records: readonly RecordLink[], invoices: readonly InvoiceLink[]): Iterable<ChainFault> {
  const issued = byId(invoices);
  for (const chain of groupBy(records, ({ installation }) => installation).values()) {
    const ordered = sortBy(chain, ({ serial }) => serial);
    for (const [index, record] of ordered.entries()) {
      const invoice = issued.get(record.invoiceId);
      const isSound =
        record.isIntact &&
        record.prevHash === ordered[index - 1]?.hash &&
        invoice?.total === record.total &&
        invoice.number === record.number &&
        invoice.taxTotal === record.taxTotal;
      if (!isSound) yield { fault: "record", number: record.number };
    }
  }
}

/** Follows both chains through every invoice and tax record of a clinic. */
export function verifyChains(
  clinic: Stored<"clinic">,
  ledger: Stored<"taxLedger"> | undefined,
  invoices: readonly InvoiceLink[],
  records: readonly RecordLink[],
): ChainReport {
  const faults = [...invoiceFaults(invoices, clinic.lastInvoiceHash), ...recordFaults(records, invoices)];
  const head = ledger?.head;
  if (head && !records.some(({ hash }) => hash === head.hash)) faults.push({ fault: "record", number: head.number });
  return { invoices: invoices.length, records: records.length, faults };
}

export const CHAIN_FAULTS = {
  altered: [
    "La factura {{number}} ha cambiado desde que se emitió.",
    "Invoice {{number}} has changed since it was issued.",
  ],
  unlinked: [
    "La factura {{number}} no enlaza con la anterior.",
    "Invoice {{number}} does not link to the one before it.",
  ],
  gap: ["Falta o se repite un número antes de {{number}}.", "A number is missing or repeated before {{number}}."],
  head: ["La cadena no acaba en la última factura emitida.", "The chain does not end at the last invoice issued."],
  record: ["El registro de facturación de {{number}} no cuadra.", "The tax record of {{number}} does not agree."],
} as const;
