// A bill is an invoice, or the draft that is waiting to become one. Screens treat the two alike.
import { sortBy } from "../../common/lists";
import type { Money } from "../../common/money";
import { refuse } from "../../common/refusal";
import { dayOf, type Instant } from "../../common/time";
import type { Stored } from "../../model/entities";
import { accountGroup, booksGroup, UNPAID } from "../../model/groups";
import type { GroupOf } from "../../model/reader";
import type { Reader } from "../../model/rules";
import { findBill, owedOn, paymentsOf, stillPayable } from "../payments/payments";
import type { Terms } from "../taxes";
import { linesOf } from "./lines";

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

const newestFirst = (bills: Iterable<Bill>) => sortBy(bills, ({ at, invoice }) => at + (invoice?.number ?? ""), "desc");

async function billsIn(read: Reader, group: GroupOf<"invoiceDraft">): Promise<Bill[]> {
  const [drafts, invoices] = await Promise.all([read.list("invoiceDraft", group), read.list("invoice", group)]);
  // During a sync a device can hold both a draft and its invoice. They share an id, so the invoice replaces the draft.
  const bills = new Map([...drafts, ...invoices].map((record) => [record.id, billOf(record)]));
  return newestFirst(bills.values());
}

export const billsOfClient = (read: Reader, clientId: string) => billsIn(read, accountGroup(clientId));
/** A draft has no date until it is issued, so it belongs to no month. */
export const billsOfMonth = async (read: Reader, month: string) =>
  newestFirst((await read.list("invoice", booksGroup(month))).map(billOf));
export const unpaidBills = (read: Reader) => billsIn(read, UNPAID);

/** The lines that a draft's invoice will have. If a charge has been deleted since, the server will refuse the draft. */
async function draftedLines(read: Reader, draft: Stored<"invoiceDraft">) {
  const [clinic] = await read.list("clinic");
  const charges = await Promise.all(draft.chargeIds.map((id) => read.get("charge", id, accountGroup(draft.clientId))));
  const held = charges.filter((charge) => charge !== undefined);
  return linesOf(read, draft, held, dayOf(draft.at, (clinic ?? refuse("not_found")).timeZone));
}

export async function billDetail(read: Reader, clientId: string, id: string): Promise<BillDetail | undefined> {
  const record = await findBill(read, clientId, id);
  if (!record) return undefined;
  const bill = billOf(record);
  const payments = sortBy(await paymentsOf(read, clientId, id), ({ at }) => at);
  return {
    ...bill,
    customerName: bill.invoice?.customer.name ?? (await read.get("client", clientId))?.name ?? "",
    lines: "number" in record ? record.lines : await draftedLines(read, record),
    terms: record.terms,
    payments,
    payable: stillPayable(owedOn(record), payments),
  };
}
