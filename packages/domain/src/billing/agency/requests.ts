import { z } from "zod";
import { countryOf, hasListedCountry } from "../../common/countries";
import * as field from "../../common/fields";
import { refuse } from "../../common/refusal";
import { withoutSeparators } from "../../common/typedText";
import type { Stored } from "../../model/entities";

/** The postcodes of Álava, Gipuzkoa, Navarra and Bizkaia, which have tax agencies of their own. */
const FORAL = /^(01|20|31|48)/;

export const certificateUpload = z.object({
  /** A PKCS #12 file in base64. */
  certificate: z.string().min(1).max(100_000),
  certificatePassword: z.string().max(200).default(""),
});

export const sendingRequest = z.object({
  fiscalPostcode: field
    .matching("invalid_postcode", /^(0[1-9]|[1-4]\d|5[0-2])\d{3}$/)
    .refine((postcode) => !FORAL.test(postcode), "foral_territory"),
});

/** With nothing given, the record is sent again unchanged. A name or a tax id must be the invoice's own. */
export const amendment = z.object({
  name: field.text().optional(),
  taxId: field.text(30).optional(),
  /** Only for an invoice whose country is not on the agency's list. */
  country: field.listedCountry.optional(),
  unlisted: z.boolean().default(false),
});

/** An amendment may not tell the agency of another customer than the one that the invoice prints. */
export function amendedCustomer({ customer }: Stored<"invoice">, typed: z.output<typeof amendment>) {
  const { name, taxId } = customer;
  if (typed.name && typed.name !== name) refuse("customer_needs_reissue", "name");
  if (typed.taxId && withoutSeparators(typed.taxId) !== withoutSeparators(taxId ?? ""))
    refuse("customer_needs_reissue", "taxId");
  const { country, unlisted } = typed;
  if (taxId && !hasListedCountry(customer))
    return { name, taxId, unlisted, country: country ?? refuse("required", "country") };
  if (country && country !== countryOf(customer)) refuse("customer_needs_reissue", "country");
  return { name, taxId, unlisted };
}
