import { Refusal, refuse } from "../common/refusal";
import { dayOf, daysBetween } from "../common/time";
import type { Stored } from "../model/entities";
import { horseGroup } from "../model/groups";
import type { Reader, Rules } from "../model/rules";
import { changedFields } from "../model/writes";
import { holds } from "../team/roles";
import { prescribedGroup } from "./groups";
import { isAntibiotic } from "./listed";
import { currentParties, gapsOf, hasNarcotic, isOpen, type Parties, type Prescription } from "./prescriptions";

/** For prescriptions that reach the server with no device's series. */
const SERVER_SERIES = "RX";

/** Series, year and month, and a serial that starts again each month: K7M2QX-2704-003. */
async function nextNumber(read: Reader, series: string, date: string): Promise<string> {
  const prefix = `${series}-${date.slice(2, 4)}${date.slice(5, 7)}-`;
  const last = (await read.list("prescription", prescribedGroup(date)))
    .filter(({ number }) => number.startsWith(prefix))
    .reduce((most, { number }) => Math.max(most, Number(number.slice(prefix.length)) || 0), 0);
  return prefix + String(last + 1).padStart(3, "0");
}

const medicineIn = ({ id, drug, dose, route, startDate, endDate, withdrawalDays }: Stored<"treatment">) => ({
  treatmentId: id,
  drug,
  dose,
  route,
  withdrawalDays,
  days: daysBetween(startDate, endDate) + 1,
});

/** The parties to fix on a prescription that is about to be printed or sent, once nothing is missing. */
export async function partiesForIssue(read: Reader, prescription: Prescription, vetId: string): Promise<Parties> {
  if (hasNarcotic(prescription)) refuse("narcotic_needs_pad", "externalRef");
  const parties = await currentParties(read, prescription, vetId);
  const [first, ...rest] = gapsOf(prescription, parties);
  if (first) throw new Refusal(first, ...rest);
  return parties;
}

export const prescriptionRules: Rules<"prescription"> = {
  async defaults({ horseId = "", treatmentId, series = SERVER_SERIES, number, medicines, ...given }, context) {
    const { read, now, clinic } = context;
    const date = given.date ?? dayOf(given.at ?? now, clinic.timeZone);
    const treatment = !medicines && treatmentId && (await read.get("treatment", treatmentId, horseGroup(horseId)));
    return {
      at: now,
      date,
      series,
      number: number ?? (await nextNumber(read, series, date)),
      clientId: (await read.get("horse", horseId))?.clientId,
      medicines: treatment ? [medicineIn(treatment)] : [],
    };
  },

  async check(next, previous, { read, viewer }) {
    const changed = Object.keys(changedFields(previous ?? { status: "draft" }, next));
    const frozen = previous && !isOpen(previous) && changed.find((field) => field !== "reportedOn");
    if (frozen) refuse("prescription_closed", frozen);
    if (!previous) {
      const month = await read.list("prescription", prescribedGroup(next.date));
      if (month.some(({ number }) => number === next.number)) refuse("prescription_number_taken", "number");
    }
    if (next.longTerm && (hasNarcotic(next) || next.medicines.some(isAntibiotic))) refuse("not_long_term", "longTerm");
    if (!changed.includes("status")) return;
    if (next.status !== "issued") refuse("unchangeable", "status");
    if (!holds(viewer, ["prescribing"])) refuse("forbidden", "status");
    // With a number from elsewhere, the complete prescription is the one on that platform or pad.
    const parties = await (next.externalRef ? currentParties : partiesForIssue)(read, next, viewer.userId);
    return { parties, failure: null };
  },

  checkDelete(prescription) {
    if (!isOpen(prescription) || prescription.reportedOn) refuse("prescription_closed");
  },
};
