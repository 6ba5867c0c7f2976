import Big from "big.js";
import { ORDINARY_RATE } from "../../billing/fields";
import type { Problem } from "../../common/refusal";
import { fold } from "../../common/search";
import type { Stored } from "../../model/entities";
import type { Reader } from "../../model/rules";
import { isAntibiotic } from "../choices";
import { STOCKED } from "../groups";
import { classesBySubstance } from "./starterProducts";

export type Medicine = Omit<Stored<"product">, "id" | "clinicId" | "authorId"> & { id?: string };

/** What a name says about a medicine: the classes of its substance, or else that nobody has checked. */
function medicineCalled(name: string): Medicine {
  const {
    antibioticClass = "not_antibiotic",
    competitionClass = "fei_unchecked",
    foodClass = "food_unchecked",
    narcotic = false,
  } = classesBySubstance({ name });
  return { name, unit: "units", antibioticClass, competitionClass, foodClass, narcotic, vatRate: ORDINARY_RATE };
}

/** What is known about a batch: its product, with the batch's own pack and any warning that only the batch carries. */
export function medicineOf(item: Stored<"kitItem">, product: Stored<"product"> | undefined): Medicine {
  const medicine = product ?? medicineCalled(item.drug);
  return {
    ...medicine,
    ...(item.antibiotic && !isAntibiotic(medicine) && { antibioticClass: "ema_unchecked" }),
    ...(item.fedProhibited && !isProhibited(medicine) && { competitionClass: "fei_controlled" }),
    packSize: item.packSize ?? medicine.packSize,
    packCost: item.packCost ?? (item.packSize ? undefined : medicine.packCost),
  };
}

export const readMedicine = async (read: Reader, item: Stored<"kitItem">): Promise<Medicine> =>
  medicineOf(item, item.productId ? await read.get("product", item.productId) : undefined);

export const productNamed = async (read: Reader, drug: string): Promise<Stored<"product"> | undefined> =>
  (await read.list("product")).find(({ name }) => fold(name) === fold(drug));

/** What the kit knows about a drug that a script gives only by its name. */
export async function medicineNamed(read: Reader, drug: string): Promise<Medicine | undefined> {
  const product = await productNamed(read, drug);
  const item = (await read.list("kitItem", STOCKED)).find((each) => fold(each.drug) === fold(drug));
  return product ?? (item && readMedicine(read, item));
}

export const isProhibited = ({ competitionClass }: { competitionClass?: string }): boolean =>
  competitionClass === "fei_banned" || competitionClass === "fei_controlled";

export const needsJustification = ({ antibioticClass }: Pick<Medicine, "antibioticClass">): boolean =>
  ["ema_a", "ema_b", "ema_c"].includes(antibioticClass);

export const isBarredFromFood = ({ foodClass, antibioticClass }: Medicine): boolean =>
  foodClass === "food_barred" || antibioticClass === "ema_a";

/** A horse counts as destined for food until its passport says otherwise. */
export const needsExclusion = (medicine: Medicine, horse: Stored<"horse">): boolean =>
  horse.foodChain !== "excluded" && isBarredFromFood(medicine);

/** Why this horse may not have this medicine yet, if there is a reason. */
export function clinicalProblem(
  medicine: Medicine,
  horse: Stored<"horse">,
  { justification, exclusionSigned }: { justification?: string | undefined; exclusionSigned?: boolean | undefined },
): Problem | undefined {
  const params = { drug: medicine.name, horse: horse.name };
  if (needsExclusion(medicine, horse) && !exclusionSigned) return { code: "exclusion_first", params };
  return needsJustification(medicine) && !justification?.trim() ? { code: "antibiotic_reason", params } : undefined;
}

/** The milligrams that a horse needs, and the units of product that hold them. */
export function doseFor(mgPerKg: number, weightKg: number, strength: number): { mg: number; qty: number } {
  const mg = new Big(mgPerKg).times(weightKg);
  const qty = mg.div(strength);
  return { mg: mg.toNumber(), qty: (qty.lt(1) ? qty.prec(2).round(4) : qty.round(2)).toNumber() };
}
