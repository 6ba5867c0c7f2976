import { derivedId } from "../../common/ids";
import { sortBy } from "../../common/lists";
import type { Problem } from "../../common/refusal";
import { addDays, addMonths, type Day } from "../../common/time";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { update, type Write } from "../../model/writes";
import { isAntimicrobial, isUnissued } from "../choices";
import { prescribedGroup, UNISSUED } from "../groups";
import { LAW } from "../law";
import { licenceOf, readLicence } from "./licence";

export type Prescription = Stored<"prescription">;
export type PrescribedMedicine = Prescription["medicines"][number];
export type Parties = NonNullable<Prescription["parties"]>;

export const prescriberId = (clinicId: string, userId: string): string => derivedId("prescriber", clinicId, userId);

/** Whether it has been sent, issued or reported, after which its doses cannot be changed or undone. */
export const isClosed = (prescription: Prescription): boolean =>
  !isUnissued(prescription) || prescription.reportedOn !== undefined;

export const hasNarcotic = ({ medicines }: Prescription): boolean => medicines.some(({ narcotic }) => narcotic);

/** Whether the app prints this prescription. One with a number from a platform or an official pad was written there. */
export const isForHandSigning = ({ status, externalRef, voidedOn }: Prescription): boolean =>
  status === "issued" && !externalRef && !voidedOn;

/** The date that the paper bears. A draft left for a week must not be printed already out of date. */
export const dateOf = ({ supply, date, issuedOn = date }: Prescription): Day =>
  supply === "from_kit" ? date : issuedOn;

export const mayBeLongTerm = ({ medicines }: Prescription): boolean =>
  !medicines.some((medicine) => medicine.narcotic || medicine.psychotropic || isAntimicrobial(medicine));

export function validUntil(prescription: Prescription): Day {
  const { medicines, longTerm } = prescription;
  const date = dateOf(prescription);
  if (medicines.some(isAntimicrobial)) return addDays(date, LAW.validity.antibioticDays);
  if (hasNarcotic(prescription)) return addDays(date, LAW.narcoticValidityDays);
  return addMonths(date, longTerm && mayBeLongTerm(prescription) ? LAW.validity.longTermMonths : LAW.validity.months);
}

/** The whole packs that a quantity takes, and the percentage of them that is used. */
export function packsOf({ qty, packSize }: PrescribedMedicine): { packs: number; percent: number } | undefined {
  if (!qty || !packSize) return undefined;
  const packs = Math.ceil(Number((qty / packSize).toFixed(8)));
  return { packs, percent: Number(((100 * qty) / (packs * packSize)).toFixed(2)) };
}

/** Looks in the month's prescriptions first, so that a report does not have to load each horse's history. */
export async function prescriptionOf(read: Reader, { prescriptionId: id, startDate, horseId }: Stored<"treatment">) {
  if (!id) return undefined;
  return (
    (await read.get("prescription", id, prescribedGroup(startDate))) ??
    read.get("prescription", id, horseGroup(horseId))
  );
}

/** The parties as they stand now, with `vetId` as the prescriber. */
export async function currentParties(read: Reader, prescription: Prescription, vetId: string): Promise<Parties> {
  const clinic = await read.get("clinic", prescription.clinicId);
  const horse = await read.get("horse", prescription.horseId);
  const owner = await read.get("client", prescription.clientId ?? horse?.clientId ?? "");
  const yard = await read.get("yard", prescription.yardId ?? horse?.yardId ?? "");
  const vet = await read.get("prescriber", prescriberId(prescription.clinicId, vetId));
  const member = (await read.list("membership")).find(({ userId }) => userId === vetId);
  return {
    ownerName: owner?.name,
    ownerPhone: owner?.phone,
    ownerEmail: owner?.email,
    regaCode: yard?.regaCode,
    horseName: horse?.name,
    animalCode: horse?.ueln ?? horse?.chipNo,
    vetId,
    vetName: vet?.displayName ?? member?.displayName,
    vetPhone: vet?.phone ?? clinic?.phone,
    vetEmail: vet?.email ?? clinic?.email,
    licenceNo: clinic && (await licenceOf(read, clinic, vetId)),
  };
}

const NEEDED = [
  ["ownerName", "missing_owner"],
  ["regaCode", "missing_rega"],
  ["animalCode", "missing_animal_code"],
  ["licenceNo", "missing_licence"],
] as const;

const MEDICINE_FIELDS = ["substance", "pharmaForm", "packSize", "qty", "route", "withdrawalDays"] as const;

const isIncomplete = (medicine: PrescribedMedicine) =>
  MEDICINE_FIELDS.some((name) => medicine[name] === undefined) || !(medicine.strength ?? medicine.labelledStrength);

/** The details that Annex III requires and that are still missing. They prevent issuing, but never recording a dose. */
export function gapsOf(prescription: Prescription, parties: Parties): Problem[] {
  const gaps: Problem[] = NEEDED.filter(([name]) => !parties[name]).map(([, code]) => ({ code }));
  if (parties.licenceNo && !readLicence(parties.licenceNo)) gaps.push({ code: "invalid_licence" });
  if (parties.ownerName && !parties.ownerPhone) gaps.push({ code: "missing_owner_phone" });
  if (!parties.vetName || !parties.vetPhone || !parties.vetEmail) gaps.push({ code: "missing_vet_contact" });
  if (!prescription.indication) gaps.push({ code: "missing_indication" });
  if (prescription.medicines.length === 0) gaps.push({ code: "missing_medicines" });
  for (const [index, medicine] of prescription.medicines.entries())
    if (isIncomplete(medicine)) gaps.push({ code: "missing_label", params: { drug: medicine.drug, index } });
  return gaps;
}

export const issueByHand = (draft: Prescription): Write => update("prescription", draft, { status: "issued" });

export const isVoidable = ({ status, voidedOn }: Prescription): boolean => status === "issued" && !voidedOn;

export const voidPrescription = (issued: Prescription, today: Day, voidReason: string): Write =>
  update("prescription", issued, { voidedOn: today, voidReason });

/** The drafts that this vet could print as they are. A failed one may yet be issued by the service. */
export async function readyToIssue(read: Reader, vetId: string): Promise<Prescription[]> {
  const ready: Prescription[] = [];
  for (const draft of sortBy(await read.list("prescription", UNISSUED), ({ date, number }) => date + number)) {
    if (draft.status !== "draft" || hasNarcotic(draft)) continue;
    if (gapsOf(draft, await currentParties(read, draft, vetId)).length === 0) ready.push(draft);
  }
  return ready;
}
