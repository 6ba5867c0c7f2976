import { z } from "zod";
import * as field from "../common/fields";
import { TIME_ZONES } from "../common/time";
import { LANGUAGES } from "../language/phrases";

export const clinicFields = {
  name: field.text(),
  /** Asked for with the first invoice, which cannot be issued without it. */
  taxId: field.spanishTaxId.optional(),
  address: field.text(300).optional(),
  invoiceSeries: field
    .spelled("invalid_series", (typed) => /^[A-Z0-9][A-Z0-9/-]{0,19}$/.exec(typed.trim().toUpperCase())?.[0])
    .default("A"),
  nextInvoiceNo: field.integer(1, 99_999_999).default(1),
};

/** The language of the starter catalogue and of a sample's texts. */
const language = z.enum(LANGUAGES).default("es");

export const newClinic = z.object({ ...clinicFields, timeZone: z.enum(TIME_ZONES).optional(), language });
export const newSampleClinic = z.object({ language });

export const tierLabel = field.text(20);
