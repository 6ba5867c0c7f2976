// Prescribing what the owner will get from a pharmacy or has left over, and completing any draft.
import { newId } from "../../common/ids";
import { Refusal, refuse } from "../../common/refusal";
import { addDays, type Day } from "../../common/time";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import { parseForm } from "../../model/parseForm";
import type { Reader } from "../../model/rules";
import { create, isBlank, patched, update, type Write } from "../../model/writes";
import { daysOf } from "../giving/dose";
import { prescribedMedicine } from "../medicineFields";
import { LABEL_FIELDS, labelOf } from "../products/label";
import { clinicalProblem, type Medicine, needsExclusion } from "../products/medicine";
import { lawfulWithdrawal } from "../products/withdrawal";
import type { PrescribedMedicine, Prescription } from "./prescriptions";

interface Prescribing {
  horse: Stored<"horse">;
  prescriptionId: string;
  series?: string | undefined;
  today: Day;
  /** Absent for a drug that is known only by its name. */
  product?: Medicine | undefined;
  exclusionSigned?: boolean;
  typed: object;
}

function courseOf(medicine: PrescribedMedicine, startDate: Day, given?: Stored<"treatment">) {
  const { dose, route, days, withdrawalDays, justification, offLabel, antibioticUse } = medicine;
  // The last dose of a course by the hour may fall on the morning after its last day.
  const endDate = given && daysOf(given) === days ? given.endDate : addDays(startDate, days - 1);
  return { dose, route, withdrawalDays, justification, offLabel, antibioticUse, startDate, endDate };
}

/** A withdrawal that was not typed is raised to the least that the law allows. One typed too short is refused later. */
function lineFrom(known: object | undefined, typed: object, product: Medicine | undefined): PrescribedMedicine {
  const line = parseForm(prescribedMedicine, { ...known, ...typed });
  const isTyped = "withdrawalDays" in typed && !isBlank(typed.withdrawalDays);
  return product && !isTyped ? patched(line, { withdrawalDays: lawfulWithdrawal(product, line) }) : line;
}

/** Adds a medicine and its treatment to a prescription, which is drafted if it is the first. */
export async function prescribe(read: Reader, prescribing: Prescribing): Promise<Write[]> {
  const { horse, prescriptionId, series, today, product, typed } = prescribing;
  const treatmentId = newId();
  const medicine = lineFrom(product && labelOf(product), { ...typed, treatmentId }, product);
  const exclusionSigned = (product && needsExclusion(product, horse) && prescribing.exclusionSigned) || undefined;
  const problem = product && clinicalProblem(product, horse, { ...medicine, exclusionSigned });
  if (problem) throw new Refusal(problem);
  const draft = await read.get("prescription", prescriptionId, horseGroup(horse.id));
  if (draft && [medicine, ...draft.medicines].some(({ narcotic }) => narcotic)) refuse("narcotic_needs_pad");
  return [
    create("treatment", {
      ...courseOf(medicine, today),
      id: treatmentId,
      horseId: horse.id,
      drug: medicine.drug,
      exclusionSigned,
      productId: product?.id,
      competitionClass: product?.competitionClass,
      clearanceDays: product?.clearanceDays,
      yardId: horse.yardId,
      prescriptionId,
    }),
    draft
      ? update("prescription", draft, { medicines: [...draft.medicines, medicine] })
      : create("prescription", { id: prescriptionId, horseId: horse.id, treatmentId, series, medicines: [medicine] }),
  ];
}

/**
 * Changes one medicine of a draft and its treatment. Label values that the product lacks are saved on it too, so that
 * they are typed only once.
 */
export async function amendMedicine(read: Reader, draft: Prescription, index: number, typed: object): Promise<Write[]> {
  const line = draft.medicines[index] ?? refuse("not_found");
  const treatment = await read.get("treatment", line.treatmentId ?? "", horseGroup(draft.horseId));
  const product = await read.get("product", treatment?.productId ?? "");
  const medicine = lineFrom(line, typed, product);
  // Values typed for an off-label use are not the label's, so they are not saved on the product.
  const learnt = LABEL_FIELDS.filter((name) => !medicine.offLabel && product?.[name] === undefined);
  return [
    update("prescription", draft, { medicines: draft.medicines.map((each, at) => (at === index ? medicine : each)) }),
    ...(treatment ? [update("treatment", treatment, courseOf(medicine, treatment.startDate, treatment))] : []),
    ...(product ? [update("product", product, Object.fromEntries(learnt.map((name) => [name, medicine[name]])))] : []),
  ];
}
