import { z } from "zod";
import { countryOf } from "../../common/countries";
import * as field from "../../common/fields";
import { derivedId } from "../../common/ids";
import { unique } from "../../common/lists";
import { exceeds } from "../../common/money";
import { refuse } from "../../common/refusal";
import { addDays, type Day, dayOf, type Instant, instantAt, weekdayOf } from "../../common/time";
import type { Phrase } from "../../language/phrases";
import type { Stored } from "../../model/entities";
import { accountGroup, booksGroup, UNPAID } from "../../model/groups";
import type { ServerReader } from "../../model/reader";
import type { Reader } from "../../model/rules";
import { create, type Write } from "../../model/writes";
import { creditOf } from "../payments/credit";
import { owedOn, payableInvoices, paymentsOf, stillPayable } from "../payments/payments";
import { settingsOf } from "../taxes";
import { sumOf } from "../totals";
import { bankReference, mandateInForce, needsAddress } from "./mandates";

export type Batch = Stored<"sepaBatch">;
type Payment = Stored<"payment">;

export const batchRequest = z.object({
  id: field.id,
  invoiceIds: z.array(field.id).min(1).max(2000),
  collectionDate: field.day,
});

export const RETURN_REASONS = {
  AM04: ["Sin fondos", "No funds"],
  AC01: ["IBAN incorrecto", "Wrong IBAN"],
  AC04: ["Cuenta cancelada", "Account closed"],
  AC06: ["Cuenta bloqueada", "Account blocked"],
  MD01: ["Sin orden de domiciliación", "No mandate"],
  MD06: ["El titular pidió el reembolso", "The holder claimed a refund"],
  MD07: ["El titular ha fallecido", "The holder has died"],
  MS02: ["Rechazado por el titular", "Refused by the holder"],
  MS03: ["Sin motivo", "No reason given"],
} as const satisfies Record<string, Phrase>;

/** Why the debits of a file that never reached the bank fail. */
export const BATCH_WITHDRAWN = "batch_withdrawn";

/** Easter Sunday by Gauss's rule, in the form that holds from 1900 to 2099. */
function easterOf(year: number): Day {
  const moon = (19 * (year % 19) + 24) % 30;
  const sunday = (2 * (year % 4) + 4 * (year % 7) + 6 * moon + 5) % 7;
  const isLate = sunday === 6 && (moon === 29 || (moon === 28 && year % 19 > 10));
  return addDays(`${year}-03-22`, moon + sunday - (isLate ? 7 : 0));
}

/** A day on which the euro's settlement system, TARGET, is open. */
export function isBankDay(day: Day): boolean {
  const easter = easterOf(Number(day.slice(0, 4)));
  const isHoliday = ["01-01", "05-01", "12-25", "12-26"].includes(day.slice(5));
  return weekdayOf(day) < 6 && !isHoliday && day !== addDays(easter, -2) && day !== addDays(easter, 1);
}

export function bankDayAfter(day: Day, count = 1): Day {
  const next = addDays(day, 1);
  return isBankDay(next) && count === 1 ? next : bankDayAfter(next, isBankDay(next) ? count - 1 : count);
}

const debtorIds = async (read: Reader) => unique((await read.list("invoice", UNPAID)).map(({ clientId }) => clientId));

export async function debtorsWithNoMandate(read: Reader): Promise<Stored<"client">[]> {
  const clients = await Promise.all((await debtorIds(read)).map((id) => read.get("client", id)));
  return clients.flatMap((client) => (client && !client.sepaMandateId ? client : []));
}

/** Debtors who signed a mandate that can no longer be used, and whom a new batch therefore leaves out. */
export async function debtorsToSignAgain(read: Reader, today: Day): Promise<Stored<"client">[]> {
  const found = (await debtorIds(read)).map(async (id) => {
    const client = await read.get("client", id);
    return client?.sepaMandateId && !(await mandateInForce(read, id, today)) ? [client] : [];
  });
  return (await Promise.all(found)).flat();
}

/** The unpaid invoices of clients who have a mandate, and that no live batch holds. */
export async function collectable(read: Reader, today: Day) {
  const found = (await debtorIds(read)).map(async (id) => {
    if (!(await mandateInForce(read, id, today))) return [];
    // Clients with credit are marked, because a vet seldom means to debit someone whose money the clinic already holds.
    const hasCredit = exceeds(await creditOf(read, id), "0");
    return (await payableInvoices(read, id)).map((payable) => ({ ...payable, hasCredit }));
  });
  return (await Promise.all(found)).flat();
}

/** A mandate that names no country takes the client's, or else the account's. */
function addressOn(
  { iban, address, debtorTown, debtorCountry }: Stored<"mandate">,
  { country }: Stored<"invoice">["customer"],
) {
  if (!needsAddress(iban)) return {};
  const place = {
    country: countryOf({ country: debtorCountry ?? country ?? iban.slice(0, 2) }),
    ...(debtorTown && { town: debtorTown }),
  };
  return { address: { text: address, ...place } };
}

/** Each debit is a pending payment, which holds its amount: that keeps an invoice out of a second batch. */
export async function createBatch(
  read: ServerReader,
  { id, invoiceIds, collectionDate }: z.output<typeof batchRequest>,
  clinic: Stored<"clinic">,
  now: Instant,
): Promise<Write[]> {
  const { creditorId, sepaVersion } = await settingsOf(read);
  if (!creditorId) refuse("sepa_not_set_up", "creditorId");
  if (!clinic.iban) refuse("sepa_not_set_up", "iban");
  const today = dayOf(now, clinic.timeZone);
  if (collectionDate <= today) refuse("collection_too_soon", "collectionDate", { day: bankDayAfter(today) });
  if (!isBankDay(collectionDate)) refuse("bank_closed", "collectionDate");

  const debits: Batch["debits"] = [];
  for (const invoiceId of unique(invoiceIds)) {
    const invoice = (await read.findAnywhere("invoice", invoiceId)) ?? refuse("missing_reference", "invoiceIds");
    const { clientId, number, customer } = invoice;
    const mandate =
      (await mandateInForce(read, clientId, today)) ?? refuse("no_mandate", "invoiceIds", { client: customer.name });
    const amount = stillPayable(owedOn(invoice), await paymentsOf(read, clientId, invoiceId));
    if (amount === "0.00") refuse("nothing_to_collect", "invoiceIds", { number });
    const { debtorName, iban } = mandate;
    const signed = { mandateReference: bankReference(mandate.id), signedOn: dayOf(mandate.at, clinic.timeZone) };
    const paymentId = derivedId("debit", id, invoiceId);
    debits.push({
      paymentId,
      invoiceId,
      clientId,
      number,
      amount,
      debtorName,
      iban,
      ...addressOn(mandate, customer),
      ...signed,
    });
  }

  const creditor = { name: clinic.name, creditorId, iban: clinic.iban };
  const pending = {
    method: "sepa",
    status: "pending",
    at: instantAt(collectionDate, "12:00", clinic.timeZone),
  } as const;
  return [
    create("sepaBatch", { id, at: now, collectionDate, sepaVersion, creditor, debits, total: sumOf(debits) }),
    ...debits.map(({ paymentId, invoiceId, clientId, amount, mandateReference }) =>
      create("payment", { ...pending, id: paymentId, invoiceId, clientId, amount, mandateReference }),
    ),
  ];
}

/** A batch's payments are all dated on its collection day, so they are all in that month's group. */
export async function paymentsOfBatch(read: Reader, { debits, collectionDate }: Batch): Promise<Payment[]> {
  const payments = await Promise.all(
    debits.map(({ paymentId }) => read.get("payment", paymentId, booksGroup(collectionDate))),
  );
  return payments.filter((payment) => payment !== undefined);
}

/** The debits that are still to be collected although their mandate was revoked after the file was made. */
export async function revokedDebits(read: Reader, batch: Batch): Promise<Batch["debits"]> {
  const pending = new Set(
    (await paymentsOfBatch(read, batch)).flatMap(({ id, status }) => (status === "pending" ? id : [])),
  );
  const found = batch.debits.map(async (debit) => {
    const { paymentId, clientId, mandateReference } = debit;
    // A client's record names a mandate only until it is revoked, which saves loading nearly every account.
    if (!pending.has(paymentId) || (await read.get("client", clientId))?.sepaMandateId === mandateReference) return [];
    const mandates = await read.list("mandate", accountGroup(clientId));
    return mandates.some(({ id, revoked }) => revoked && bankReference(id) === mandateReference) ? [debit] : [];
  });
  return (await Promise.all(found)).flat();
}
