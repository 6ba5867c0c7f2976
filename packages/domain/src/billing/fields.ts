import { z } from "zod";
import * as field from "../common/fields";
import { withoutSeparators } from "../common/typedText";
import type { Grant } from "../model/roles";

export const MOST_INVOICE_LINES = 2000;
export const MONEY_READERS: readonly Grant[] = ["billing", "owner"];
export const METHODS = ["cash", "card", "transfer", "sepa"] as const;
export const TAX_NAMES = ["iva", "igic", "ipsi"] as const;
export const TAX_TREATMENTS = ["ordinary", "farm", "abroad"] as const;
export const SEPA_VERSIONS = ["pain08", "pain02"] as const;
export const SHARINGS = ["byOwner", "byHorse"] as const;
export const ORDINARY_RATE = "0.21";

/** Advance invoices that later ones have not deducted in full. */
export const OPEN_ADVANCES = "advances:open";
/** Quotes that are still on their way to an invoice. */
export const OPEN_QUOTES = "quotes:open";
/** Services that may have been recorded twice, and that nobody has settled yet. */
export const TWINS = "twins";

export const isUnpaid = ({ status }: { status: string }): boolean => status === "issued" || status === "partial";

/** How one customer is taxed by one clinic. Quotes and invoices keep their own copy. */
export const taxTerms = z
  .strictObject({
    taxName: z.enum(TAX_NAMES),
    /** The most that any line is taxed at. */
    topRate: field.fraction.optional(),
    /** A service to a business abroad, which carries no Spanish tax. */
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
