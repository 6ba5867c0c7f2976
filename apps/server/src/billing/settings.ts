import { spanishTaxId } from "@equine/domain/common/fields";
import { z } from "zod";

/** Sending to the tax agency is off unless the operator sets all of the first four. None has a default. */
export const billingSettings = {
  TAX_AGENCY_URL: z.url({ protocol: /^https$/ }).optional(),
  /** Encrypts clinics' certificates. It is kept out of the database. */
  CERTIFICATE_KEY: z.string().min(32).optional(),
  PRODUCER_NAME: z.string().max(120).optional(),
  PRODUCER_TAX_ID: spanishTaxId.optional(),
  /** A PEM file of authorities to trust in place of the system's. */
  TAX_AGENCY_CA_FILE: z.string().optional(),
  TAX_POLL_SECONDS: z.coerce.number().min(0.1).max(3600).default(2),
};
