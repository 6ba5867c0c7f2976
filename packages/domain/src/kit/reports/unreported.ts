// Which antibiotic prescriptions have to be reported, and by when.
import { sortBy } from "../../common/lists";
import { addDays, type Day } from "../../common/time";
import type { Reader } from "../../model/rules";
import { isAntibiotic, isUnissued } from "../choices";
import { UNREPORTED } from "../groups";
import { LAW } from "../law";
import { dateOf, type Prescription } from "../prescriptions/prescriptions";

export const reportDueOn = (prescription: Prescription): Day => addDays(dateOf(prescription), LAW.reportWithinDays);

/** A dose from the kit was given whatever the state of its paper. Anything else counts once it leaves the draft. */
const isReportable = (prescription: Prescription) =>
  !prescription.voidedOn &&
  prescription.medicines.some(isAntibiotic) &&
  (prescription.supply === "from_kit" || !isUnissued(prescription));

export const reportableAmong = (prescriptions: readonly Prescription[]) =>
  sortBy(prescriptions.filter(isReportable), ({ date, number }) => date + number);

/** Oldest first. */
export const unreportedAntibiotics = async (read: Reader): Promise<Prescription[]> =>
  reportableAmong(await read.list("prescription", UNREPORTED));
