import { byId, sortBy, unique } from "../common/lists";
import { type Day, monthsSpanning } from "../common/time";
import { accountGroup, booksGroup, horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { TAX_FAULTS, TAX_QUEUE } from "./agency/entities";
import { ledgerOf } from "./agency/records";
import { findCharge } from "./charges/serviceLines";
import { twinProblem } from "./charges/twins";
import { OPEN_QUOTES } from "./fields";
import { advancesTakenBack } from "./invoices/advances";
import { fiscalProblemOf, proposalFor } from "./invoices/drafts";
import { linesOf } from "./invoices/lines";
import { findBill } from "./payments/payments";
import { paidFromCredit } from "./quotes/quoteMoney";
import { bookingOf } from "./quotes/quotes";
import { paymentsOfBatch } from "./sepa/batches";
import { dueOf } from "./taxes";

const newestFirst = <T extends { at: string }>(records: Iterable<T>) => sortBy(records, ({ at }) => at, "desc");

export const findServiceLine = (read: Reader, horseId: string, id: string) =>
  read.get("serviceLine", id, horseGroup(horseId));

export const findInvoice = (read: Reader, clientId: string, id: string) =>
  read.get("invoice", id, accountGroup(clientId));

export const creditsOfClient = async (read: Reader, clientId: string) =>
  newestFirst(await read.list("credit", accountGroup(clientId)));

export const findQuote = (read: Reader, clientId: string, id: string) => read.get("quote", id, accountGroup(clientId));

export const quotesOfClient = async (read: Reader, clientId: string) =>
  newestFirst(await read.list("quote", accountGroup(clientId)));

export const openQuotes = (read: Reader) => read.list("quote", OPEN_QUOTES);

/** One month's quotes together with the open ones of any month, newest first. */
export async function quotesOpenOrOfMonth(read: Reader, month: string) {
  const quotes = [...(await openQuotes(read)), ...(await read.list("quote", booksGroup(month)))];
  return newestFirst(byId(quotes).values());
}

/** Approved quotes whose work is neither done nor booked, each with its client's name. */
export async function quotesToBook(read: Reader) {
  const approved = (await openQuotes(read)).filter((quote) => quote.status === "approved" && !quote.workedAt);
  const found = await Promise.all(
    approved.map(async (quote) =>
      (await bookingOf(read, quote)) ? [] : [{ quote, name: (await read.get("client", quote.clientId))?.name }],
    ),
  );
  return found.flat();
}

export const findSepaBatch = (read: Reader, month: string, id: string) => read.get("sepaBatch", id, booksGroup(month));

/** The batches made in the months from `from` to `to`, newest first, each with its payments. */
export async function sepaBatchesBetween(read: Reader, from: Day, to: Day) {
  const months = await Promise.all(monthsSpanning(from, to).map((month) => read.list("sepaBatch", booksGroup(month))));
  return Promise.all(
    newestFirst(months.flat()).map(async (batch) => ({ batch, payments: await paymentsOfBatch(read, batch) })),
  );
}

/** How sending to the tax agency stands: the records that wait, and those in which it found a fault. */
export const taxSendingState = async (read: Reader) => ({
  ledger: await ledgerOf(read),
  queued: await read.list("taxRecord", TAX_QUEUE),
  faulty: await read.list("taxRecord", TAX_FAULTS),
});

/** Some of a client's charges: the invoice that the unbilled ones would make, and the bills that the rest are on. */
export async function invoicePreview(read: Reader, clientId: string, chargeIds: readonly string[], today: Day) {
  const found = await Promise.all(chargeIds.map((id) => findCharge(read, clientId, id)));
  const charges = found.filter((charge) => charge !== undefined);
  const unbilled = charges.filter(({ invoiceId }) => !invoiceId);
  const invoiceIds = unique(charges.flatMap(({ invoiceId }) => invoiceId ?? []));
  const proposal = await proposalFor(read, clientId, unbilled);
  const [[clinic], client] = [await read.list("clinic"), await read.get("client", clientId)];
  const takenBack = await advancesTakenBack(read, clientId, unbilled, proposal.terms);
  return {
    client,
    problem: clinic && client && (await fiscalProblemOf(read, clinic, client, proposal, unbilled)),
    takenBack,
    fromCredit: await paidFromCredit(read, clientId, dueOf(proposal.amounts), takenBack.amount),
    unbilled,
    twin: await twinProblem(read, unbilled),
    proposal,
    lines: await linesOf(read, proposal, unbilled, today),
    bills: await Promise.all(invoiceIds.map((id) => findBill(read, clientId, id))),
  };
}
