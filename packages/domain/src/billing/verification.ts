import { byId, groupBy, sortBy } from "../common/lists";
import { subtractMoney, sumMoney } from "../common/money";
import type { Stored } from "../model/entities";
import { recordHash, type TaxRecord } from "./agency/records";
import { chainHash } from "./issuing";

type Invoice = Stored<"invoice">;

export interface ChainFault {
  fault: "altered" | "unlinked" | "gap" | "head" | "record";
  /** The invoice at which it shows. */
  number: string;
}

export interface ChainReport {
  invoices: number;
  records: number;
  faults: ChainFault[];
}

function* invoiceFaults(invoices: readonly Invoice[], lastHash = ""): Iterable<ChainFault> {
  const hashes = new Set(["", ...invoices.map(({ hashChain }) => hashChain)]);
  const followers = groupBy(invoices, ({ prevHash }) => prevHash);
  for (const invoice of invoices) {
    const { number, prevHash, lines, taxes, total } = invoice;
    const addsUp = sumMoney([...lines.map(({ net }) => net), ...taxes.map(({ tax }) => tax)]) === total;
    if (chainHash(invoice) !== invoice.hashChain || !addsUp) yield { fault: "altered", number };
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

function* recordFaults(records: readonly TaxRecord[], invoices: readonly Invoice[]): Iterable<ChainFault> {
  const issued = byId(invoices);
  for (const chain of groupBy(records, ({ installation }) => installation).values()) {
    const ordered = sortBy(chain, ({ serial }) => serial);
    for (const [index, record] of ordered.entries()) {
      const invoice = issued.get(record.invoiceId);
      const isSound =
        recordHash(record) === record.hash &&
        record.previousLink?.hash === ordered[index - 1]?.hash &&
        invoice?.total === record.total &&
        invoice.number === record.number &&
        subtractMoney(invoice.total, invoice.base) === record.taxTotal;
      if (!isSound) yield { fault: "record", number: record.number };
    }
  }
}

/** Recomputes both chains from every invoice and tax record of a clinic. */
export function verifyChains(
  clinic: Stored<"clinic">,
  ledger: Stored<"taxLedger"> | undefined,
  invoices: readonly Invoice[],
  records: readonly TaxRecord[],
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
