import { z } from "zod";
import * as field from "../common/fields";
import * as choices from "./choices";

export const days = field.integer(0, 3650);
export const amount = field.number(4, 0, 1_000_000);

/** What the label says. A prescription copies it, so later changes to the product leave the prescription alone. */
export const label = {
  substance: field.text().optional(),
  pharmaForm: field.text().optional(),
  /** Milligrams of active substance in one unit. */
  strength: field.quantity.optional(),
  /** The strength as the label writes it, where that is not in milligrams: "300.000 UI/ml". */
  labelledStrength: field.text(60).optional(),
  unit: z.enum(choices.UNITS).default("units"),
  packSize: field.quantity.optional(),
  antibioticClass: z.enum(choices.ANTIBIOTIC_CLASSES).default("not_antibiotic"),
  narcotic: z.boolean().default(false),
  psychotropic: z.boolean().optional(),
  /** It acts on protozoa, fungi or viruses. An antibiotic need not say so. */
  antimicrobial: z.boolean().optional(),
  route: field.text(40).optional(),
  withdrawalDays: days.optional(),
};

/** So much, every so many hours, for so many days, from a time of the first day. */
export const course = {
  doseQty: field.quantity.optional(),
  everyHours: field.integer(1, 720).optional(),
  courseDays: field.integer(1, 3650).optional(),
  firstDoseTime: field.time.optional(),
  /** The vet gave the first dose, and handed over only the rest. */
  firstDoseGiven: z.boolean().optional(),
};

export const prescribedMedicine = z.strictObject({
  drug: field.text(),
  ...label,
  dose: field.text(),
  days: field.integer(1, 3650),
  qty: field.quantity.optional(),
  batch: field.text(40).optional(),
  offLabel: z.boolean().default(false),
  antibioticUse: z.enum(choices.ANTIBIOTIC_USES).default("therapeutic"),
  justification: field.text(300).optional(),
  treatmentId: field.id.optional(),
});
