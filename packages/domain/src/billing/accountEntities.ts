import { z } from "zod";
import * as field from "../common/fields";
import { clientAudience, declareEntity } from "../model/declaration";
import { accountGroup, booksGroup } from "../model/groups";
import {
  creditorId,
  METHODS,
  MONEY_READERS,
  MOST_INVOICE_LINES,
  OPEN_QUOTES,
  SEPA_VERSIONS,
  TAX_NAMES,
  TAX_TREATMENTS,
  taxTerms,
  UNCOVERED_REFUNDS,
} from "./fields";

/** One per clinic. */
export const billingSettings = declareEntity(
  {
    fields: {
      taxName: z.enum(TAX_NAMES).default("iva"),
      /** The tax rate of a clinic that charges IGIC (Canary Islands) or IPSI (Ceuta and Melilla) in place of VAT. */
      localRate: field.fraction.optional(),
      /** Set by a self-employed vet. It applies only to clients marked as withholding. */
      withholdingRate: field.fraction.optional(),
      paymentDays: field.integer(0, 365).default(30),
      invoiceNote: field.text(600).optional(),
      creditorId: creditorId.optional(),
      sepaVersion: z.enum(SEPA_VERSIONS).default("pain08"),
    },
    /** A small PNG as a data URI, so that papers drawn with no signal have it too. The server shrinks it. */
    derived: { logo: z.string().optional() },
  },
  {
    read: ["staff", "owner"],
    restricted: { creditorId: [...MONEY_READERS, "settings"] },
    write: ["settings"],
    audited: true,
    audience: () => ({ everyone: true }),
  },
);

/** One per client whose tax is not the ordinary one. */
export const taxProfile = declareEntity(
  {
    fields: {
      clientId: field.id,
      taxTreatment: z.enum(TAX_TREATMENTS).default("ordinary"),
      withholds: z.boolean().default(false),
    },
  },
  {
    read: ["billing"],
    write: ["billing"],
    editable: ["taxTreatment", "withholds"],
    audited: true,
    references: { clientId: "client" },
  },
);

/** An API client may leave out the values that the catalogue supplies, or may send a whole service line. */
const quoteLine = z.object({
  horseId: field.id.nullish(),
  catalogItemId: field.id.nullish(),
  name: field.text().nullish(),
  tier: field.integer(1, 3).default(1),
  qty: field.quantity.default(1),
  unitPrice: field.money.nullish(),
  discount: field.fraction.nullish(),
  vatRate: field.fraction.nullish(),
  note: z.union([z.literal(""), field.text(600)]).nullish(),
});

export const quote = declareEntity(
  {
    fields: {
      clientId: field.id,
      lines: z.array(quoteLine).min(1, "quote_empty").max(200),
      status: z.enum(["draft", "sent", "approved", "rejected", "invoiced"]).default("draft"),
      note: field.text(2000).optional(),
      at: field.instant,
      /** The booked visit, which starts with the quote's lines in it. */
      visitId: field.id.optional(),
      /** When its lines became recorded work. That happens once, by its visit or by converting it. */
      workedAt: field.instant.optional(),
    },
    derived: { total: z.string(), terms: taxTerms.optional(), invoiceId: field.id.optional() },
  },
  {
    read: MONEY_READERS,
    write: MONEY_READERS,
    deletable: true,
    audited: true,
    references: { clientId: "client" },
    mentions: { "lines.horseId": "horse" },
    audience: ({ clientId, status }) => (status === "draft" ? {} : { clientId }),
    groups: ({ clientId, status, at }) => [
      accountGroup(clientId),
      booksGroup(at),
      status !== "rejected" && status !== "invoiced" && OPEN_QUOTES,
    ],
    urgent: ({ status }) => status === "sent" || status === "approved",
  },
);

const lineChanges = z
  .array(z.strictObject({ chargeId: field.id, amount: field.positiveMoney }))
  .min(1, "nothing_to_correct")
  .max(MOST_INVOICE_LINES);

/** The order for a corrective invoice, which the server issues with the same id. */
export const correction = declareEntity(
  {
    fields: {
      clientId: field.id,
      invoiceId: field.id,
      reason: field.text(300),
      /** What comes off each line and what is added to it, before tax. With neither, the invoice is cancelled. */
      reductions: lineChanges.optional(),
      increases: lineChanges.optional(),
    },
  },
  {
    read: ["billing"],
    write: ["billing"],
    editable: [],
    references: { clientId: "client", invoiceId: "invoice" },
    groups: ({ clientId }) => [accountGroup(clientId)],
  },
);

/** Money of the client's that is on no invoice. A payment by "credit" spends it. */
export const credit = declareEntity(
  {
    fields: {
      clientId: field.id,
      /** A "released" credit is money that had been paid on an invoice beyond its corrected total. */
      kind: z.enum(["deposit", "refund", "released"]).default("deposit"),
      amount: field.positiveMoney,
      method: z.enum(METHODS).optional(),
      providerRef: field.text().optional(),
      at: field.instant,
    },
    /** On each refund of a client whose credit is below zero. */
    derived: { uncovered: z.boolean().optional() },
  },
  {
    read: MONEY_READERS,
    write: ["billing"],
    editable: [],
    deletable: true,
    audited: true,
    references: { clientId: "client" },
    audience: clientAudience,
    groups: ({ clientId, at, uncovered }) => [
      accountGroup(clientId),
      booksGroup(at),
      uncovered === true && UNCOVERED_REFUNDS,
    ],
  },
);
