import { derivedId } from "../../common/ids";
import { Refusal, refuse } from "../../common/refusal";
import { dayOf } from "../../common/time";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import { holds } from "../../model/roles";
import type { Reader, RuleContext, Rules } from "../../model/rules";
import { changedFields, create, patched, update } from "../../model/writes";
import { isUnissued } from "../choices";
import { prescribedLine } from "../giving/dose";
import { prescribedGroup } from "../groups";
import { medicineNamed } from "../products/medicine";
import {
  currentParties,
  gapsOf,
  hasNarcotic,
  isClosed,
  mayBeLongTerm,
  type Parties,
  type PrescribedMedicine,
  type Prescription,
} from "./prescriptions";

/** For prescriptions that reach the server with no device's series. */
const SERVER_SERIES = "RX";
const FREE_AFTER_ISSUE = ["reportedOn", "voidedOn", "voidReason"];

/** Series, year and month, and a serial that starts again each month: K7M2QX-2704-003. */
async function nextNumber(read: Reader, series: string, date: string): Promise<string> {
  const prefix = `${series}-${date.slice(2, 4)}${date.slice(5, 7)}-`;
  const last = (await read.list("prescription", prescribedGroup(date)))
    .filter(({ number }) => number.startsWith(prefix))
    .reduce((most, { number }) => Math.max(most, Number(number.slice(prefix.length)) || 0), 0);
  return prefix + String(last + 1).padStart(3, "0");
}

const isNumberTaken = async (read: Reader, { id, number, date }: Prescription) =>
  (await read.list("prescription", prescribedGroup(date))).some((other) => other.number === number && other.id !== id);

async function medicineIn(read: Reader, treatment: Stored<"treatment">) {
  const { productId = "", drug } = treatment;
  return prescribedLine(treatment, (await read.get("product", productId)) ?? (await medicineNamed(read, drug)));
}

const doseOn = (read: Reader, { horseId }: Prescription, { treatmentId = "" }: PrescribedMedicine) =>
  read.get("treatment", treatmentId, horseGroup(horseId));

/** A colleague may have corrected a batch's number or a product's class while the dose was waiting to be sent. */
async function withCorrectionsSince(read: Reader, prescription: Prescription) {
  const medicines = prescription.medicines.map(async (line) => {
    const dose = await doseOn(read, prescription, line);
    if (!dose?.kitItemId) return line;
    const { antibioticClass, narcotic } = (await read.get("product", dose.productId ?? "")) ?? line;
    return patched(line, {
      batch: dose.batch,
      antibioticClass,
      narcotic,
      withdrawalDays: dose.withdrawalDays ?? line.withdrawalDays,
    });
  });
  return { medicines: await Promise.all(medicines) };
}

/** Which doses from the kit a prescription lists, and their quantities, change only with the doses themselves. */
async function requireDosesAsGiven(read: Reader, previous: Prescription, next: Prescription): Promise<void> {
  const lineFor = ({ medicines }: Prescription, id: string) => medicines.find(({ treatmentId }) => treatmentId === id);
  for (const line of [...previous.medicines, ...next.medicines]) {
    if (!line.treatmentId) continue;
    const dose = await doseOn(read, next, line);
    const agrees = dose
      ? !dose.kitItemId || lineFor(next, dose.id)?.qty === dose.qty
      : lineFor(previous, line.treatmentId) !== undefined;
    if (!agrees) refuse("correct_the_dose", "medicines");
  }
}

/** The parties to fix on a prescription that is about to be printed or sent, once nothing is missing. */
export async function partiesForIssue(read: Reader, prescription: Prescription, vetId: string): Promise<Parties> {
  if (hasNarcotic(prescription)) refuse("narcotic_needs_pad", "externalRef");
  const parties = await currentParties(read, prescription, vetId);
  const [first, ...rest] = gapsOf(prescription, parties);
  if (first) throw new Refusal(first, ...rest);
  return parties;
}

/**
 * A phone that has lost its records can repeat a number. The dose has been given by then, so the server renumbers the
 * prescription instead of refusing it.
 */
async function freeNumber(prescription: Prescription, { read, moment, flag }: RuleContext) {
  const { series, date } = prescription;
  if (!(await isNumberTaken(read, prescription))) return {};
  if (moment === "entry") refuse("prescription_number_taken", "number");
  const free = await nextNumber(read, series, date);
  flag({ code: "prescription_renumbered", params: { number: free } });
  return { number: free };
}

async function issued(prescription: Prescription, { read, viewer, today }: RuleContext) {
  if (prescription.status !== "issued") refuse("unchangeable", "status");
  if (!holds(viewer, ["prescribing"])) refuse("forbidden", "status");
  // With a number from elsewhere, the complete prescription is the one on that platform or pad.
  const parties = await (prescription.externalRef ? currentParties : partiesForIssue)(
    read,
    prescription,
    viewer.userId,
  );
  return { parties, failure: null, issuedOn: prescription.issuedOn ?? today };
}

/** Links a new prescription to its treatment, and an issued one to the horse's owner. */
const linkPrescription = consequence({
  writes: ["treatment", "prescription"],
  async run({ previous, next }: Transition<"prescription">, { read }) {
    if (!next) return [];
    const treatment = !previous && (await read.get("treatment", next.treatmentId ?? "", horseGroup(next.horseId)));
    // If the horse had no owner at the dose, the issued prescription names the current one, which lets them read it.
    const clientId = !next.clientId && !isUnissued(next) && (await read.get("horse", next.horseId))?.clientId;
    return [
      ...(treatment && !treatment.prescriptionId ? [update("treatment", treatment, { prescriptionId: next.id })] : []),
      ...(clientId ? [update("prescription", next, { clientId })] : []),
    ];
  },
});

/** A deleted draft's number is free again, and may have been used by the time that the draft comes back. */
const renumberRestoredDraft = consequence({
  writes: ["prescription"],
  run: async ({ next, restored }: Transition<"prescription">, { read }) =>
    next && restored && (await isNumberTaken(read, next))
      ? [update("prescription", next, { number: await nextNumber(read, next.series, next.date) })]
      : [],
});

/** The doses of a voided prescription go on a new draft, where they can be corrected or undone and issued again. */
const redraftVoidedDoses = consequence({
  writes: ["prescription", "treatment"],
  async run({ previous, next }: Transition<"prescription">, { read }) {
    if (!previous || previous.voidedOn || !next?.voidedOn) return [];
    const doses = (await Promise.all(next.medicines.map((line) => doseOn(read, next, line)))).filter((dose) => !!dose);
    if (doses.length === 0) return [];
    const id = derivedId("redrafted", next.id);
    const { horseId, treatmentId, clientId, yardId, series, date, at, supply, longTerm, indication, warnings } = next;
    const heading = {
      horseId,
      treatmentId,
      clientId,
      yardId,
      series,
      date,
      at,
      supply,
      longTerm,
      indication,
      warnings,
    };
    const unlinked = next.medicines.map((line) => patched(line, { treatmentId: null }));
    return [
      update("prescription", next, { treatmentId: null, medicines: unlinked }),
      create("prescription", { ...heading, id, medicines: next.medicines }),
      ...doses.map((dose) => update("treatment", dose, { prescriptionId: id })),
    ];
  },
});

export const prescriptionRules: Rules<"prescription"> = {
  async defaults({ horseId = "", treatmentId, series = SERVER_SERIES, number, medicines, ...given }, context) {
    const { read, now, clinic } = context;
    const date = given.date ?? dayOf(given.at ?? now, clinic.timeZone);
    const treatment = !medicines && treatmentId && (await read.get("treatment", treatmentId, horseGroup(horseId)));
    const horse = await read.get("horse", horseId);
    return {
      at: now,
      date,
      series,
      number: number ?? (await nextNumber(read, series, date)),
      clientId: horse?.clientId,
      yardId: horse?.yardId,
      medicines: treatment ? [await medicineIn(read, treatment)] : [],
    };
  },

  async check(next, previous, context) {
    const changed = Object.keys(changedFields(previous ?? { status: "draft" }, next));
    if (changed.includes("voidedOn") || changed.includes("voidReason")) {
      if (!holds(context.viewer, ["prescribing"])) refuse("forbidden", "voidedOn");
      if (previous?.status !== "issued" || !next.voidedOn) refuse("unchangeable", "voidedOn");
      if (!next.voidReason) refuse("required", "voidReason");
    }
    const frozen = previous && !isUnissued(previous) && changed.find((field) => !FREE_AFTER_ISSUE.includes(field));
    if (frozen) refuse("prescription_closed", frozen);
    if (next.longTerm && !mayBeLongTerm(next)) refuse("not_long_term", "longTerm");
    if (previous && changed.includes("medicines")) await requireDosesAsGiven(context.read, previous, next);
    return {
      ...(!previous && (await freeNumber(next, context))),
      ...(!previous && isUnissued(next) && (await withCorrectionsSince(context.read, next))),
      // A colleague with no signal may void it again, and the first date stands.
      ...(previous?.voidedOn && { voidedOn: previous.voidedOn }),
      ...(changed.includes("status") && (await issued(next, context))),
    };
  },

  async checkDelete(prescription, { read }) {
    if (isClosed(prescription)) refuse("prescription_closed");
    // The antibiotics report is made from these prescriptions, so one can be deleted only after its doses are undone.
    if (prescription.supply !== "from_kit") return;
    for (const { treatmentId = "" } of prescription.medicines)
      if (await read.get("treatment", treatmentId, horseGroup(prescription.horseId))) refuse("in_use");
  },

  consequences: { linkPrescription, renumberRestoredDraft, redraftVoidedDoses },
};
