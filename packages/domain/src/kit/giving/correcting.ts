// The one correction and the one undo of a dose. Each writes the treatment, and the rules bring its parts along.
import { z } from "zod";
import { quantity } from "../../common/fields";
import { filterKeys } from "../../common/lists";
import { parseForm } from "../../model/parseForm";
import type { Reader } from "../../model/rules";
import { type Patch, remove, update, type Write } from "../../model/writes";
import { isUnissued } from "../choices";
import { amendMedicine } from "../prescriptions/prescribing";
import { prescriptionOf } from "../prescriptions/prescriptions";
import { amountInWords } from "../products/label";
import type { Treatment } from "./dose";
import { missingChargeOf } from "./waiving";

/** What a prescription's line says about the product, and its treatment does not. */
const LABEL_ONLY = ["substance", "pharmaForm", "labelledStrength", "packSize"] as const;

const typedAmount = z.object({ qty: quantity.optional() });

export type DoseCorrection = Patch<"treatment"> & Partial<Record<(typeof LABEL_ONLY)[number], string>>;

/** Takes the values that changed, as typed. `horseId` moves the dose, and `kitItemId` changes its batch or product. */
export async function correctDose(read: Reader, treatment: Treatment, correction: DoseCorrection): Promise<Write[]> {
  const { exclusionSigned, ...changes } = correction;
  if (changes.dose === "" && treatment.unit) {
    const { qty = treatment.qty ?? 0 } = parseForm(typedAmount, changes);
    changes.dose = amountInWords(qty, treatment.unit);
  }
  // The quantity of what a pharmacy supplies is only on its prescription.
  const isOnlyPrescribed = (name: string) =>
    LABEL_ONLY.some((each) => each === name) || (name === "qty" && !treatment.kitItemId);
  // These also teach the product what its label lacks, unless the use is off-label or they were typed for another product.
  const isOnLabel = (name: string) => !changes.kitItemId && ["route", "withdrawalDays", "offLabel"].includes(name);
  const label = filterKeys<unknown>(changes, (name) => isOnlyPrescribed(name) || isOnLabel(name));
  const draft = Object.keys(label).length > 0 ? await prescriptionOf(read, treatment) : undefined;
  const index = draft?.medicines.findIndex(({ treatmentId }) => treatmentId === treatment.id) ?? -1;
  // An exclusion that was signed for one horse says nothing about another.
  const signed = changes.horseId || exclusionSigned ? { exclusionSigned: exclusionSigned || null } : {};
  return [
    ...(changes.waived === false ? await missingChargeOf(read, treatment) : []),
    ...(draft && isUnissued(draft) && index >= 0 ? await amendMedicine(read, draft, index, label) : []),
    update("treatment", treatment, { ...filterKeys<unknown>(changes, (name) => !isOnlyPrescribed(name)), ...signed }),
  ];
}

/**
 * The stock returns, and the charge, the prescription's line and an exclusion that only this dose caused all go.
 * `restore` brings it all back. */
export const undoDose = (treatment: Treatment): Write[] => [remove("treatment", treatment)];
