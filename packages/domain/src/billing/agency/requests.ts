import { z } from "zod";
import * as field from "../../common/fields";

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

/** The customer's corrected details. If none is given, the record is sent again unchanged. */
export const amendment = z.object({
  name: field.text().optional(),
  taxId: field.text(30).optional(),
  unlisted: z.boolean().default(false),
});
