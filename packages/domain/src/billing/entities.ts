import { z } from "zod";
import * as field from "../common/fields";
import { monthOf } from "../common/time";
import { LANGUAGES } from "../language/phrases";
import { clientAudience, declareEntity } from "../model/declaration";
import { accountGroup, booksGroup, horseGroup, UNBILLED, UNPAID } from "../model/groups";
import { CLINICIANS, type Grant } from "../model/roles";
import {
  invoicedLateGroup,
  isUnpaid,
  METHODS,
  MONEY_READERS,
  MOST_INVOICE_LINES,
  OPEN_ADVANCES,
  operationDay,
  OWNER_CHANGED,
  prePurchasePayer,
  SHARINGS,
  taxTerms,
  TWINS,
} from "./fields";

export { billingSettings, taxProfile, quote, correction, credit } from "./accountEntities";
export { mandate, sepaBatch } from "./sepa/entities";
export { taxLedger, taxRecord } from "./agency/entities";

const STAFF: readonly Grant[] = ["staff"];

/** Work done on a horse. Its name and price are copied in, so later catalogue changes leave it alone. */
export const serviceLine = declareEntity(
  {
    fields: {
      horseId: field.id,
      catalogItemId: field.id.optional(),
      name: field.text(),
      tier: field.integer(1, 3).default(1),
      qty: field.quantity.default(1),
      unitPrice: field.money,
      discount: field.fraction.optional(),
      vatRate: field.fraction,
      /** Fixed when the work is done: a later sale does not move the debt. Empty while the horse has no owner. */
      payers: z.array(z.strictObject({ clientId: field.id, percent: field.number(2, 0.01, 100) })).max(100),
      note: field.longText.optional(),
      visitId: field.id.optional(),
      at: field.instant,
      /**
       * On a fee that a visit's horses share. `round` counts the times that it has been shared out. A line that is sent
       * without one is the whole fee, and a rule splits it.
       */
      fee: z
        .strictObject({ sharing: z.enum(SHARINGS), qty: field.quantity, round: field.integer(1, 1_000_000).optional() })
        .optional(),
      /** The horse's other lines of this service and day that the sender's device had. Scripts leave it out. */
      knownLineIds: z.array(field.id).optional(),
      /** Another line that may be the same work. Neither this one nor its doses are invoiced until it is cleared. */
      twinOfId: field.id.optional(),
      /** A sale has shown that its payers did not own the horse that day, and nobody has yet said who pays. */
      ownerChanged: z.boolean().optional(),
      /** The buyer whose pre-purchase examination it is. No other owner sees the line, its note or its files. */
      clientId: field.id.optional(),
    },
    derived: { invoiceId: field.id.optional(), quoteId: field.id.optional() },
  },
  {
    read: [...CLINICIANS, "documents", "billing", "owner"],
    // Whoever shares the horse sees what was done. What it cost each owner is in that owner's charge.
    restricted: {
      tier: STAFF,
      unitPrice: STAFF,
      discount: STAFF,
      vatRate: STAFF,
      payers: STAFF,
      invoiceId: STAFF,
      quoteId: STAFF,
      note: [...CLINICIANS, "documents", "owner"],
    },
    write: [...CLINICIANS, "billing"],
    deletable: true,
    references: { horseId: "horse", catalogItemId: "catalogItem", clientId: "client" },
    audience: ({ horseId, clientId }) => (clientId ? { clientId } : { horseId }),
    groups: ({ horseId, twinOfId, ownerChanged }) => [
      horseGroup(horseId),
      twinOfId !== undefined && TWINS,
      ownerChanged && OWNER_CHANGED,
    ],
    urgent: ({ twinOfId, ownerChanged = false }) => twinOfId !== undefined || ownerChanged,
    upgrade: { added: { clientId: prePurchasePayer } },
  },
);

const chargedWork = {
  serviceLineId: field.id,
  horseId: field.id,
  name: field.text(),
  qty: field.quantity,
  unitPrice: field.money,
  discount: field.fraction.optional(),
  /** The payer's share of the line. */
  percent: z.number(),
  net: z.string(),
  vatRate: field.fraction,
  /** The day of the work. */
  date: field.day,
};

/** One payer's part of one service line. Invoices bill charges. */
export const charge = declareEntity(
  {
    fields: {
      ...chargedWork,
      clientId: field.id,
      at: field.instant,
      visitId: field.id.optional(),
      invoiceId: field.id.optional(),
      quoteId: field.id.optional(),
      /** It was on an invoice that was cancelled, whose payments carry over to its next one. */
      freed: z.boolean().optional(),
      /** What the correctives of that invoice had added to it, or taken off. `net` includes this. */
      correctedBy: z.string().optional(),
    },
  },
  {
    read: MONEY_READERS,
    write: "server",
    references: { clientId: "client" },
    audience: clientAudience,
    groups: ({ clientId, invoiceId }) => [accountGroup(clientId), !invoiceId && UNBILLED],
    urgent: ({ invoiceId }) => !invoiceId,
  },
);

const advanceFigures = { vatRate: field.fraction, net: field.money, tax: field.money };

/** An invoice waiting for its number. The server replaces it with the invoice of the same id. */
export const invoiceDraft = declareEntity(
  {
    fields: {
      clientId: field.id,
      chargeIds: z.array(field.id).max(MOST_INVOICE_LINES),
      /** In place of charges: what the client handed over before the work, tax included. */
      advance: field.positiveMoney.optional(),
      /** The quote that the advance is paid on, and which of its rates this part of the money covers. */
      quoteId: field.id.optional(),
      advanceRate: field.fraction.optional(),
      /** The client's credit pays it, as far as that goes. */
      spendsCredit: z.boolean().optional(),
      /** What earlier advances take off this work. */
      deductions: z
        .array(z.strictObject({ advanceId: field.id, ...advanceFigures }))
        .max(MOST_INVOICE_LINES)
        .optional(),
      /** The work at its own rates, as the user saw it. The server issues no invoice if that has changed. */
      total: field.money,
      terms: taxTerms.optional(),
      at: field.instant,
    },
    derived: { gross: z.string(), due: z.string() },
  },
  {
    read: ["billing"],
    write: ["billing"],
    editable: [],
    references: { clientId: "client" },
    groups: ({ clientId }) => [accountGroup(clientId), UNPAID],
  },
);

const party = z.object({
  name: z.string(),
  taxId: z.string().optional(),
  address: z.string().optional(),
  country: z.string().optional(),
});

const invoiceLine = z.object({
  ...chargedWork,
  serviceLineId: field.id.optional(),
  horseId: field.id.optional(),
  horseName: z.string(),
  /** On a line about an advance, the id of the advance's invoice. */
  chargeId: field.id,
  advance: z.object({ tax: z.string(), number: z.string().optional() }).optional(),
});

export const invoice = declareEntity(
  {
    fields: {
      clientId: field.id,
      kind: z.enum(["full", "simplified", "corrective"]),
      series: z.string(),
      serial: z.number(),
      number: z.string(),
      date: field.day,
      issuedAt: field.instant,
      language: z.enum(LANGUAGES),
      issuer: party,
      customer: party,
      lines: z.array(invoiceLine),
      taxes: z.array(z.object({ rate: z.string(), base: z.string(), tax: z.string() })),
      base: z.string(),
      total: z.string(),
      terms: taxTerms.optional(),
      /** Income tax that the customer keeps back. It lowers what they pay, and never the total. */
      withheld: z.string().optional(),
      dueDate: field.day.optional(),
      /** On a corrective invoice, whose amounts are the differences. */
      corrects: z
        .object({
          id: field.id,
          number: z.string(),
          date: field.day,
          operatedOn: field.day.optional(),
          reason: z.string(),
        })
        .optional(),
      /** What its corrective invoices have taken off the amount to pay. Below zero when they have raised it. */
      reducedBy: z.string().optional(),
      timesCorrected: z.number().optional(),
      /** On an advance's invoice, what later ones have still to deduct. */
      advanceLeft: z.object({ vatRate: z.string(), net: z.string(), tax: z.string() }).optional(),
      /** The quote that an advance was paid on. */
      quoteId: field.id.optional(),
      /** The tax agency's address for checking it. Only on invoices issued while their records are being sent. */
      checkUrl: z.string().optional(),
      paid: z.string(),
      status: z.enum(["issued", "partial", "paid", "cancelled"]),
      prevHash: z.string(),
      hashChain: z.string(),
    },
  },
  {
    read: MONEY_READERS,
    write: "server",
    audited: true,
    references: { clientId: "client" },
    mentions: { "lines.horseId": "horse" },
    audience: clientAudience,
    groups: ({ clientId, date, lines, corrects, status, advanceLeft }) => {
      const operatedOn = operationDay({ date, lines, corrects });
      return [
        accountGroup(clientId),
        booksGroup(date),
        monthOf(operatedOn) !== monthOf(date) && invoicedLateGroup(operatedOn),
        isUnpaid({ status }) && UNPAID,
        Number(advanceLeft?.net) > 0 && OPEN_ADVANCES,
      ];
    },
    urgent: ({ status, advanceLeft }) => isUnpaid({ status }) || Number(advanceLeft?.net) > 0,
  },
);

export const payment = declareEntity(
  {
    fields: {
      invoiceId: field.id,
      clientId: field.id,
      amount: field.positiveMoney,
      method: z.enum([...METHODS, "credit"]),
      providerRef: field.text().optional(),
      status: z.enum(["pending", "confirmed", "failed"]).default("confirmed"),
      /** Why it was reversed, or the bank's code for a return. */
      failureReason: field.text().optional(),
      /** The mandate that a direct debit was made under. */
      mandateReference: field.text(35).optional(),
      at: field.instant,
      /** When money that had come in went back. The takings of `at` stand, and this day has the opposite entry. */
      returnedAt: field.instant.optional(),
    },
    /** What a failed payment goes back to if that is undone. */
    derived: { statusBefore: z.enum(["pending", "confirmed"]).optional() },
  },
  {
    read: MONEY_READERS,
    write: ["billing"],
    editable: ["status", "providerRef", "failureReason", "at", "returnedAt"],
    audited: true,
    references: { invoiceId: "invoice", clientId: "client" },
    audience: clientAudience,
    groups: ({ clientId, at, returnedAt = at }) => [
      accountGroup(clientId),
      booksGroup(at),
      booksGroup(returnedAt) !== booksGroup(at) && booksGroup(returnedAt),
    ],
  },
);
