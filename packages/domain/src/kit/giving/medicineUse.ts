import { z } from "zod";
import * as field from "../../common/fields";
import { readTime, type Time } from "../../common/time";
import { ANTIBIOTIC_USES } from "../choices";
import { course } from "../medicineFields";
import { type Course, doseCountOf, totalOf } from "./course";

/** A form's values for one medicine, as typed. Quantities are for each horse. */
export interface MedicineUse {
  kitItemId: string;
  /** What leaves the kit or, with `everyHours`, each dose of the course. */
  qty: string;
  /** How it is taken, where that is more than the quantity given once. */
  dose?: string;
  route?: string;
  days?: string;
  /** Makes it a course. */
  everyHours?: string;
  /** The time of the act, when empty. */
  firstDoseTime?: string;
  firstDoseGiven?: boolean;
  /** When a narcotic really arrived, if its receipt is dated after this dose. */
  receivedOn?: string;
  indication?: string;
  withdrawalDays?: string;
  clearanceDays?: string;
  /** Left with the owner to finish a course, and so billed at cost. */
  handedOver?: boolean;
  offLabel?: boolean;
  antibioticUse?: (typeof ANTIBIOTIC_USES)[number];
  justification?: string;
  /** The vet has signed the horse's exclusion from the food chain in its passport. */
  exclusionSigned?: boolean;
  /** The prescription series of the device on which it is entered. */
  series?: string;
}

export const typedUse = z.object({
  kitItemId: field.id,
  qty: field.quantity,
  dose: field.text().optional(),
  route: field.text(40).optional(),
  days: field.integer(1, 3650).default(1),
  everyHours: course.everyHours,
  firstDoseTime: course.firstDoseTime,
  firstDoseGiven: z.boolean().default(true),
  receivedOn: field.day.optional(),
  indication: field.text(140).optional(),
  withdrawalDays: field.integer(0, 3650).optional(),
  clearanceDays: field.integer(1, 3650).optional(),
  handedOver: z.boolean().default(false),
  offLabel: z.boolean().default(false),
  antibioticUse: z.enum(ANTIBIOTIC_USES).default("therapeutic"),
  justification: field.text(300).optional(),
  exclusionSigned: z.boolean().default(false),
  series: z.string().optional(),
});

export type TypedUse = z.output<typeof typedUse>;

/** The course that a use describes, unless it comes to a single dose. */
export function courseIn(
  { qty, everyHours, days, firstDoseTime }: Pick<TypedUse, "qty" | "everyHours" | "days" | "firstDoseTime">,
  now: Time,
): Course | undefined {
  if (!everyHours) return undefined;
  const described = { doseQty: qty, everyHours, courseDays: days, firstDoseTime: firstDoseTime ?? now };
  return doseCountOf(described) > 1 ? described : undefined;
}

const typedAmounts = typedUse.pick({ qty: true, days: true, everyHours: true, firstDoseTime: true });

/** What a half-filled card comes to for one horse. What cannot be read yet counts as nothing. */
export function amountsIn(use: MedicineUse, now: Time): { qty: number; course?: Course | undefined } {
  const firstDoseTime = readTime(use.firstDoseTime ?? "");
  const typed = typedAmounts.safeParse({
    qty: use.qty,
    days: use.days || undefined,
    everyHours: use.everyHours || undefined,
    firstDoseTime,
  }).data;
  const described = typed && courseIn(typed, now);
  return { qty: described ? totalOf(described) : (typed?.qty ?? 0), course: described };
}
