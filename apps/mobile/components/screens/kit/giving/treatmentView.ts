import { partsOfDose, regimenOf } from "@equine/domain/kit/giving/dose";
import { papersOfAct } from "@equine/domain/kit/giving/papers";
import { isWaived } from "@equine/domain/kit/giving/waiving";
import { findBatch, findTreatment } from "@equine/domain/kit/queries";
import type { Language } from "@equine/domain/language/phrases";
import type { Reader } from "@equine/domain/model/rules";
import { fieldsAsInputText } from "../fieldsAsInputText";

export async function readTreatment(read: Reader, horseId: string, treatmentId: string) {
  const [treatment, horse] = [await findTreatment(read, horseId, treatmentId), await read.get("horse", horseId)];
  if (!treatment || !horse) return undefined;
  const parts = await partsOfDose(read, treatment);
  return {
    ...parts,
    treatment,
    horse,
    item: await findBatch(read, treatment.kitItemId ?? ""),
    prescribed: parts.prescription?.medicines.find((line) => line.treatmentId === treatmentId),
    waived: await isWaived(read, treatment),
    papers: await papersOfAct(read, [treatment]),
  };
}

export type TreatmentView = NonNullable<Awaited<ReturnType<typeof readTreatment>>>;

export function valuesOfTreatment({ treatment, fromKit, prescribed, waived }: TreatmentView, language: Language) {
  const { horseId, kitItemId = "", startDate, endDate } = treatment;
  return {
    ...fieldsAsInputText(fromKit ?? prescribed, ["qty"], language),
    ...{ horseId, kitItemId, startDate, endDate },
    dose: regimenOf(treatment) ?? "",
    ...fieldsAsInputText(
      treatment,
      ["route", "frequency", "withdrawalDays", "clearanceDays", "justification"],
      language,
    ),
    ...fieldsAsInputText(prescribed, ["substance", "pharmaForm", "labelledStrength", "packSize"], language),
    ...fieldsAsInputText(treatment, ["doseQty", "everyHours", "courseDays", "firstDoseTime"], language),
    firstDoseGiven: treatment.firstDoseGiven ?? false,
    handedOver: fromKit?.handedOver ?? false,
    waived,
    offLabel: prescribed?.offLabel ?? false,
    antibioticUse: prescribed?.antibioticUse ?? "therapeutic",
    exclusionSigned: false,
  };
}

export type TreatmentValues = ReturnType<typeof valuesOfTreatment>;
