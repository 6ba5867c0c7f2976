// A script may send a dose as a bare movement. An antibiotic still needs its prescription, which is what gets reported.
import { derivedId } from "../../common/ids";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { create, remove } from "../../model/writes";
import { isAntibiotic, isUnissued } from "../choices";
import { amountInWords, labelOf } from "../products/label";
import { readMedicine } from "../products/medicine";
import { isGiving } from "../stock/stock";

const draftIdOf = (movementId: string) => derivedId("lone-dose", movementId);

/** Drafts the prescription of such a dose, and takes the draft away if the dose is undone. */
export async function lonePrescriptionWrites(read: Reader, movement: Stored<"kitMovement">, item: Stored<"kitItem">) {
  const { id, horseId, treatmentId, reversesId, qty, at } = movement;
  if (reversesId) {
    const draft = await read.get("prescription", draftIdOf(reversesId), horseGroup(horseId ?? ""));
    return draft && isUnissued(draft) && !draft.reportedOn ? [remove("prescription", draft)] : [];
  }
  const medicine = await readMedicine(read, item);
  if (!horseId || !isGiving(movement) || !isAntibiotic(medicine)) return [];
  // The app sends a dose's treatment first and its own prescription last. If the named treatment is missing, it was
  // refused and is waiting for review, so no prescription is drafted here.
  const treatment = treatmentId ? await read.get("treatment", treatmentId, horseGroup(horseId)) : undefined;
  if (treatmentId && (!treatment || treatment.prescriptionId)) return [];
  const given = { ...labelOf(medicine), batch: item.batch, qty, dose: amountInWords(qty, medicine.unit), days: 1 };
  const medicines = [{ ...given, treatmentId }];
  return [create("prescription", { id: draftIdOf(id), horseId, treatmentId, at, supply: "from_kit", medicines })];
}
