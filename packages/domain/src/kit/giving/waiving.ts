// The billing desk cannot write treatments, so it waives a dose by deleting its charge, and `waived` stays unset.
import type { Reader } from "../../model/rules";
import { readMedicine } from "../products/medicine";
import { chargingFor, partsOfDose, type Treatment } from "./dose";

/** The write that charges a dose which has a price but no charge. There is none for a dose marked as `waived`. */
export async function missingChargeOf(read: Reader, treatment: Treatment) {
  const { line, fromKit } = await partsOfDose(read, treatment);
  const item = !line && fromKit && (await read.get("kitItem", fromKit.kitItemId));
  return item ? chargingFor(fromKit, await readMedicine(read, item)) : [];
}

export const isWaived = async (read: Reader, treatment: Treatment): Promise<boolean> =>
  treatment.waived === true || (await missingChargeOf(read, treatment)).length > 0;
