// What a prescription repeats from a product's label.
import { formats } from "../../language/formats";
import { say } from "../../language/phrases";
import type { UNITS } from "../choices";
import { LAW } from "../law";
import { kitWords } from "../words";
import type { Medicine } from "./medicine";

/**
 * The label fields that a prescription needs and a product may lack. A value typed on either is copied to the other.
 */
export const LABEL_FIELDS = ["substance", "pharmaForm", "strength", "packSize", "route", "withdrawalDays"] as const;

/** Written in Spanish, as the prescription must be. */
export const amountInWords = (qty: number, unit: (typeof UNITS)[number]): string =>
  `${formats("es").number(qty)} ${say(kitWords.value[unit], "es")}`;

export function labelOf(medicine: Medicine) {
  const { name: drug, substance, pharmaForm, strength, unit, packSize, antibioticClass, narcotic, route } = medicine;
  const isEssential = medicine.foodClass === "food_essential";
  const withdrawalDays = medicine.withdrawalDays ?? (isEssential ? LAW.essentialWithdrawalDays : undefined);
  return { drug, substance, pharmaForm, strength, unit, packSize, antibioticClass, narcotic, route, withdrawalDays };
}
