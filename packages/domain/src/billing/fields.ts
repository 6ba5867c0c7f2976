import { z } from "zod";
import { starterItemId } from "../clinic/starterCatalog";
import * as field from "../common/fields";
import type { Day } from "../common/time";
import { withoutSeparators } from "../common/typedText";
import type { Grant } from "../model/roles";

export const MOST_INVOICE_LINES = 2000;
export const MONEY_READERS: readonly Grant[] = ["billing", "owner"];
export const METHODS = ["cash", "card", "transfer", "bizum", "sepa"] as const;
export const TAX_NAMES = ["iva", "igic", "ipsi"] as const;
export const TAX_TREATMENTS = ["ordinary", "farm", "otherTerritory", "abroad"] as const;
export const SEPA_VERSIONS = ["pain08", "pain02"] as const;
export const SHARINGS = ["byOwner", "byHorse"] as const;
export const ORDINARY_RATE = "0.21";
/** The rates of IVA that the tax agency accepts today. */
export const VAT_RATES = [ORDINARY_RATE, "0.1", "0.04", "0"];

/** Advance invoices that later ones have not deducted in full. */
export const OPEN_ADVANCES = "advances:open";
/** Quotes that are still on their way to an invoice. */
export const OPEN_QUOTES = "quotes:open";
/** Refunds of money that the client turned out not to have. */
export const UNCOVERED_REFUNDS = "refunds:uncovered";
/** Services that may have been recorded twice, and that nobody has settled yet. */
export const TWINS = "twins";

/** The invoices of one month's work that were issued in a later month. */
export const invoicedLateGroup = (day: string) => `invoicedLate:${day.slice(0, 7)}` as const;

interface Dated {
  date: Day;
  lines: readonly { date: Day; advance?: unknown }[];
  corrects?: { operatedOn?: Day | undefined } | undefined;
}

/**
 * The date of operation, on which an invoice's tax falls due: its last day of work, or the day that its advance was
 * paid. A corrective invoice has its original's.
 */
export function operationDay({ date, lines, corrects }: Dated): Day {
  const work = lines.filter(({ advance }) => !advance);
  const days = (work.length > 0 ? work : lines).map((line) => line.date);
  const last = corrects?.operatedOn ?? days.sort().at(-1) ?? date;
  return last < date ? last : date;
}

export const isUnpaid = ({ status }: { status: string }): boolean => status === "issued" || status === "partial";

/** How one customer is taxed by one clinic. Quotes and invoices keep their own copy. */
export const taxTerms = z
  .strictObject({
    taxName: z.enum(TAX_NAMES),
    /** The most that any line is taxed at. */
    topRate: field.fraction.optional(),
    /** A service to a business abroad or in another of Spain's tax territories, which is taxed there and not here. */
    notSubject: z.boolean().optional(),
    withholdingRate: field.fraction.optional(),
  })
  .refine(({ notSubject, topRate }) => !notSubject || topRate === "0", "invalid_value");

/** A SEPA creditor id. The three characters after its check digits are the bank's choice and are not checked. */
export function creditorIdFor(taxId: string, suffix = "000"): string {
  const digits = [...`${taxId}ES00`].map((character) => parseInt(character, 36)).join("");
  const remainder = [...digits].reduce((left, digit) => (left * 10 + Number(digit)) % 97, 0);
  return `ES${String(98 - remainder).padStart(2, "0")}${suffix}${taxId}`;
}

export const creditorId = field.spelled("invalid_creditor_id", (typed) => {
  const [whole, suffix, taxId] = /^ES\d\d([0-9A-Z]{3})([0-9A-Z]{9})$/.exec(withoutSeparators(typed)) ?? [];
  return taxId && field.readSpanishTaxId(taxId) && whole === creditorIdFor(taxId, suffix) ? whole : undefined;
});

/** The service lines whose day turned out to belong to another owner. */
export const OWNER_CHANGED = "ownerChanged";

type Priced = { clinicId: string; catalogItemId?: string; payers?: readonly { clientId: string }[] };

/** The one client who pays for a line, if it is the catalogue's pre-purchase examination. */
export const prePurchasePayer = ({ clinicId, catalogItemId, payers = [] }: Priced): string | undefined =>
  payers.length === 1 && catalogItemId && catalogItemId === starterItemId(clinicId, "prePurchase")
    ? payers[0]!.clientId
    : undefined;
