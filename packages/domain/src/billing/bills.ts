// A bill is an invoice, or the draft that is waiting to become one. Screens treat the two alike.
import { sortBy } from "../common/lists";
import type { Money } from "../common/money";
import type { Instant } from "../common/time";
import type { Stored } from "../model/entities";
import { accountGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { invoiceLines } from "./issuing";
import { findBill, owedOn, paymentsOf, stillPayable } from "./payments";
import { type Terms, underTerms } from "./taxes";

export interface Bill {
  id: string;
  clientId: string;
  total: Money;
  at: Instant;
  /** Absent while the number is pending. */
  invoice?: Stored<"invoice">;
}

export interface BillDetail extends Bill {
  customerName: string;
  lines: Stored<"invoice">["lines"];
  payments: Stored<"payment">[];
  payable: Money;
  terms?: Terms;
}

export function billOf(record: Stored<"invoice"> | Stored<"invoiceDraft">): Bill {
  const { id, clientId } = record;
  return "number" in record
    ? { id, clientId, total: record.total, at: record.issuedAt, invoice: record }
    : { id, clientId, total: record.gross, at: record.at };
}

/** Newest first. */
export async function billsIn(read: Reader, group: string): Promise<Bill[]> {
  const [drafts, invoices] = await Promise.all([read.list("invoiceDraft", group), read.list("invoice", group)]);
  // For a moment a device can hold both, and the invoice stands.
  const bills = new Map([...drafts, ...invoices].map((record) => [record.id, billOf(record)]));
  return sortBy(bills.values(), ({ at, invoice }) => at + (invoice?.number ?? ""), "desc");
}

export async function billDetail(read: Reader, clientId: string, id: string): Promise<BillDetail | undefined> {
  const record = await findBill(read, clientId, id);
  if (!record) return undefined;
  const bill = billOf(record);
  const payments = sortBy(await paymentsOf(read, clientId, id), ({ at }) => at);
  const drafted = async () =>
    (await read.list("charge", accountGroup(clientId))).filter(({ invoiceId }) => invoiceId === id);
  return {
    ...bill,
    customerName: bill.invoice?.customer.name ?? (await read.get("client", clientId))?.name ?? "",
    lines: bill.invoice?.lines ?? underTerms(await invoiceLines(read, await drafted()), record.terms),
    terms: record.terms,
    payments,
    payable: stillPayable(owedOn(record), payments),
  };
}
