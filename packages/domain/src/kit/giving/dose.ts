// A dose is one act. Its treatment is the fact, and its stock movement, charge and prescription line are its parts.
import Big from "big.js";
import { derivedId } from "../../common/ids";
import { toMoney } from "../../common/money";
import { type Day, daysBetween, type Instant } from "../../common/time";
import { say } from "../../language/phrases";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { create, patched } from "../../model/writes";
import { type PrescribedMedicine, prescriptionOf } from "../prescriptions/prescriptions";
import { amountInWords, labelOf } from "../products/label";
import type { Medicine } from "../products/medicine";
import { isGiving, sumQty } from "../stock/stock";
import { kitWords } from "../words";
import { givenNowOf } from "./course";

export type Treatment = Stored<"treatment">;
/** A treatment as it is written, before the rules have stamped it with its clinic and author. */
export type Dose = Omit<Treatment, "clinicId" | "authorId">;
/** A treatment that came out of the kit. */
export type KitDose = Dose & { kitItemId: string; qty: number; at: Instant };
type Movement = Stored<"kitMovement">;

/** As many as one prescription holds. */
const MOST_DOSES_OF_SERVICE = 20;

/** Names the act of a planned service, so that two offline phones that both record it make one line and one dose. */
export const plannedKey = (visitId: string, itemId: string): string => derivedId("planned", visitId, itemId);

export const doseIdOf = (key: string, horseId: string, index: number): string =>
  derivedId("given", key, horseId, String(index));

/** The id of a dose's service line is derived from its treatment's, so each can be found from the other. */
export const lineIdOf = (treatmentId: string): string => derivedId("medicine-line", treatmentId);

/** What a treatment copies from its batch and from the product's label. */
export function copiedFromBatch(item: Stored<"kitItem">, medicine: Medicine) {
  const { drug, unit, route, withdrawalDays } = labelOf(medicine);
  const { id: productId, competitionClass, clearanceDays } = medicine;
  return { drug, unit, route, withdrawalDays, productId, competitionClass, clearanceDays, batch: item.batch };
}

/** A single dose, given as the label says. */
export const plainDose = (
  item: Stored<"kitItem">,
  medicine: Medicine,
  { horse, qty, at, day }: { horse: Stored<"horse">; qty: number; at: Instant; day: Day },
): Omit<KitDose, "id"> => ({
  ...copiedFromBatch(item, medicine),
  horseId: horse.id,
  yardId: horse.yardId,
  kitItemId: item.id,
  qty,
  dose: amountInWords(qty, medicine.unit),
  at,
  startDate: day,
  endDate: day,
});

/** How it is taken, where the treatment says more than the quantity that left the kit. */
export const regimenOf = ({ dose, qty, unit }: Dose): string | undefined =>
  qty && unit && dose === amountInWords(qty, unit) ? undefined : dose;

/**
 * Vets may not sell medicines, so what is handed over is billed at what it cost. The part of it that the vet gave on
 * the spot, `givenNow`, has the product's price. Nothing when no price is known.
 */
export function priceOf(medicine: Medicine, qty: number, handedOver: boolean, givenNow = 0) {
  const { name, unit, unitPrice, packCost, packSize, vatRate } = medicine;
  if (!handedOver)
    return unitPrice ? { name: `${name} (${say(kitWords.value[unit], "es")})`, qty, unitPrice, vatRate } : undefined;
  const given = Math.min(givenNow, qty);
  const left = sumQty([qty, -given]);
  const parts = [
    ...(given > 0 && unitPrice ? [{ words: amountInWords(given, unit), net: new Big(unitPrice).times(given) }] : []),
    ...(left > 0 && packCost && packSize
      ? [
          {
            words: amountInWords(left, unit) + (given > 0 ? " (cesión)" : ""),
            net: new Big(packCost).times(left).div(packSize),
          },
        ]
      : []),
  ];
  if (parts.length === 0) return undefined;
  const net = toMoney(parts.reduce((sum, part) => sum.plus(part.net), new Big(0)));
  return {
    name: `${name} · ${parts.map(({ words }) => words).join(" + ")}`.slice(0, 120),
    qty: 1,
    unitPrice: net,
    vatRate,
  };
}

/** `earlier` is the number of movements that the dose has had on this horse, so that no two get the same id. */
export const takingFromKit = ({ id, kitItemId, horseId, qty, at, handedOver }: KitDose, earlier: number) =>
  create("kitMovement", {
    id: derivedId("dose", id, horseId, at, String(earlier)),
    kitItemId,
    horseId,
    qty,
    reason: handedOver ? "handed_over" : "use",
    at,
    treatmentId: id,
  });

export function chargingFor(dose: KitDose, medicine: Medicine) {
  const { id, horseId, qty, at, visitId, handedOver = false, waived } = dose;
  const price = !waived && priceOf(medicine, qty, handedOver, givenNowOf(dose));
  return price ? [create("serviceLine", { ...price, id: lineIdOf(id), horseId, visitId, at })] : [];
}

/** A course's last dose may fall on the morning after its last day, and that does not make it a day longer. */
export function daysOf({ startDate, endDate, courseDays }: Dose): number {
  const spanned = daysBetween(startDate, endDate) + 1;
  return courseDays !== undefined && Math.abs(spanned - courseDays) <= 1 ? courseDays : spanned;
}

/** What a prescription's line repeats from its treatment. */
export function prescribedFrom(treatment: Dose) {
  const {
    id: treatmentId,
    drug,
    dose,
    route,
    batch,
    qty,
    withdrawalDays,
    justification,
    offLabel,
    antibioticUse,
  } = treatment;
  const days = daysOf(treatment);
  return patched<Partial<PrescribedMedicine>>(
    {},
    { treatmentId, drug, dose, days, route, batch, qty, withdrawalDays, justification, offLabel, antibioticUse },
  );
}

export const prescribedLine = (treatment: Dose, medicine: Medicine | undefined) =>
  patched({ ...(medicine && labelOf(medicine)) }, prescribedFrom(treatment)) as PrescribedMedicine;

/** A dose's movements on its present horse, and those of them that have not been undone. */
export async function ledgerOf(read: Reader, { id, horseId }: Pick<Dose, "id" | "horseId">) {
  const all = await read.list("kitMovement", horseGroup(horseId));
  const taken = all.filter((movement) => movement.treatmentId === id && isGiving(movement));
  const isUndone = (movement: Movement) => all.some(({ reversesId }) => reversesId === movement.id);
  return { taken, standing: taken.filter((movement) => !isUndone(movement)) };
}

export const lineOfDose = (read: Reader, { id, horseId }: Pick<Dose, "id" | "horseId">) =>
  read.get("serviceLine", lineIdOf(id), horseGroup(horseId));

/** For whoever cannot read treatments, such as the billing desk. A script's free line looks the same. */
export const mayChargeForDose = ({ catalogItemId, quoteId }: Stored<"serviceLine">): boolean =>
  !catalogItemId && !quoteId;

/** The dose that a service line charges for, if it is such a line. */
export async function doseOfLine(read: Reader, line: Stored<"serviceLine">): Promise<Treatment | undefined> {
  if (line.catalogItemId) return undefined;
  const treatments = await read.list("treatment", horseGroup(line.horseId));
  return treatments.find(({ id, kitItemId }) => kitItemId && lineIdOf(id) === line.id);
}

/** The first release linked no dose to its service, but the ids of a planned service and its doses share a key. */
function wasPlannedWith({ id, horseId, visitId = "", catalogItemId = "" }: Stored<"serviceLine">, dose: Treatment) {
  if (dose.serviceLineId || !visitId || dose.visitId !== visitId) return false;
  const key = plannedKey(visitId, catalogItemId);
  const doseIds = Array.from({ length: MOST_DOSES_OF_SERVICE }, (_, index) => doseIdOf(key, horseId, index));
  return id === derivedId(key, horseId) && doseIds.includes(dose.id);
}

/** The doses that were given as part of a service. */
export const dosesOfService = async (read: Reader, line: Stored<"serviceLine">) =>
  (await read.list("treatment", horseGroup(line.horseId))).filter(
    (dose) => dose.serviceLineId === line.id || wasPlannedWith(line, dose),
  );

/**
 * The treatment as a dose from the kit, or nothing if it is not one. The first release kept the hour and the handing
 * over only on the movement, so `taken` supplies them where the treatment has none.
 */
export function asKitDose(treatment: Treatment, taken: readonly Movement[]): KitDose | undefined {
  const { kitItemId, qty, startDate } = treatment;
  if (!kitItemId || !qty) return undefined;
  const at = treatment.at ?? taken[0]?.at ?? `${startDate}T12:00:00.000Z`;
  return { ...treatment, kitItemId, qty, at, handedOver: treatment.handedOver ?? taken[0]?.reason === "handed_over" };
}

export async function partsOfDose(read: Reader, treatment: Treatment) {
  const ledger = await ledgerOf(read, treatment);
  return {
    ...ledger,
    fromKit: asKitDose(treatment, ledger.taken),
    line: await lineOfDose(read, treatment),
    prescription: await prescriptionOf(read, treatment),
  };
}
