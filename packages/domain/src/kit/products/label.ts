// What a prescription repeats from a product's label.
import { formats } from "../../language/formats";
import { say } from "../../language/phrases";
import type { UNITS } from "../choices";
import { kitWords } from "../words";
import type { Medicine } from "./medicine";
import { classesBySubstance } from "./starterProducts";
import { proposedWithdrawal } from "./withdrawal";

/**
 * The label fields that a prescription needs and a product may lack. A value typed on either is copied to the other.
 */
export const LABEL_FIELDS = [
  "substance",
  "pharmaForm",
  "strength",
  "labelledStrength",
  "packSize",
  "route",
  "withdrawalDays",
] as const;

/** Written in Spanish, as the prescription must be. */
export const amountInWords = (qty: number, unit: (typeof UNITS)[number]): string =>
  `${formats("es").number(qty)} ${say(kitWords.value[unit], "es")}`;

export function labelOf(medicine: Medicine) {
  const { name: drug, substance, pharmaForm, strength, unit, packSize, antibioticClass, narcotic, route } = medicine;
  // A product that does not answer these two is taken to be what its substance usually is.
  const usual = classesBySubstance(medicine);
  const { labelledStrength, psychotropic = usual.psychotropic, antimicrobial = usual.antimicrobial } = medicine;
  return {
    ...{ drug, substance, pharmaForm, strength, labelledStrength, unit, packSize, route },
    ...{ antibioticClass, narcotic, psychotropic, antimicrobial },
    withdrawalDays: proposedWithdrawal(medicine),
  };
}
