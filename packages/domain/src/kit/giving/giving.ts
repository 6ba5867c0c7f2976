// Giving a medicine: one act writes the movement, the treatment, the charge and the prescription.
import Big from "big.js";
import { z } from "zod";
import * as field from "../../common/fields";
import { derivedId, newId } from "../../common/ids";
import { groupBy } from "../../common/lists";
import { toMoney } from "../../common/money";
import { type Problem, Refusal, refuse } from "../../common/refusal";
import { addDays, type Day, dayOf, type Instant } from "../../common/time";
import { say } from "../../language/phrases";
import type { Stored } from "../../model/entities";
import { parseForm } from "../../model/parseForm";
import type { Reader } from "../../model/rules";
import { create, update, type Write } from "../../model/writes";
import { ANTIBIOTIC_USES } from "../choices";
import type { PrescribedMedicine } from "../prescriptions/prescriptions";
import { amountInWords, labelOf } from "../products/label";
import { clinicalProblem, type Medicine, needsExclusion, readMedicine } from "../products/medicine";
import { batchProblem, shortage, sumQty } from "../stock/stock";
import { kitWords } from "../words";

/** A form's values for one medicine, as typed. Quantities are for each horse. */
export interface MedicineUse {
  kitItemId: string;
  /** What leaves the kit. */
  qty: string;
  /** How it is taken, where that is more than the quantity given once. */
  dose?: string;
  route?: string;
  days?: string;
  indication?: string;
  withdrawalDays?: string;
  clearanceDays?: string;
  /** Left with the owner to finish a course, and so billed at cost. */
  handedOver?: boolean;
  offLabel?: boolean;
  antibioticUse?: (typeof ANTIBIOTIC_USES)[number];
  justification?: string;
  /** The vet has signed the horse's exclusion from the food chain in its passport. */
  exclusionSigned?: boolean;
  /** The prescription series of the device on which it is entered. */
  series?: string;
}

const typedUse = z.object({
  kitItemId: field.id,
  qty: field.quantity,
  dose: field.text().optional(),
  route: field.text(40).optional(),
  days: field.integer(1, 3650).default(1),
  indication: field.text(140).optional(),
  withdrawalDays: field.integer(0, 3650).optional(),
  clearanceDays: field.integer(1, 3650).optional(),
  handedOver: z.boolean().default(false),
  offLabel: z.boolean().default(false),
  antibioticUse: z.enum(ANTIBIOTIC_USES).default("therapeutic"),
  justification: field.text(300).optional(),
  exclusionSigned: z.boolean().default(false),
  series: z.string().optional(),
});

type Horse = Stored<"horse">;
type Dose = z.output<typeof typedUse> & { index: number; item: Stored<"kitItem">; medicine: Medicine };

/**
 * The ids of a dose's stock movement and service line are derived from its treatment's, so both can be found from it.
 */
export const movementIdOf = (treatmentId: string): string => derivedId("dose", treatmentId);
export const lineIdOf = (treatmentId: string): string => derivedId("medicine-line", treatmentId);

async function readDose(read: Reader, use: MedicineUse, index: number): Promise<Dose> {
  const parsed = parseForm(typedUse, use);
  const item = (await read.get("kitItem", parsed.kitItemId)) ?? refuse("missing_reference", "kitItemId");
  return { ...parsed, index, item, medicine: await readMedicine(read, item) };
}

function problemOf(doses: Dose[], horses: Horse[], day: Day): Problem | undefined {
  const ofDose = ({ item, medicine, justification, exclusionSigned }: Dose) => {
    const taken = sumQty(
      doses.filter((other) => other.item.id === item.id).flatMap(({ qty }) => horses.map(() => qty)),
    );
    const asTreated = horses.map((horse): Horse => (exclusionSigned ? { ...horse, foodChain: "excluded" } : horse));
    return [
      batchProblem(item, medicine, day),
      shortage(item, taken),
      ...asTreated.map((horse) => clinicalProblem(medicine, horse, justification)),
    ];
  };
  return doses.flatMap(ofDose).find(Boolean);
}

/** Vets may not sell medicines, so what is handed over is billed at what it cost. Nothing when no price is known. */
export function priceOf(medicine: Medicine, qty: number, handedOver: boolean) {
  const { unitPrice, packCost, packSize, vatRate } = medicine;
  if (!handedOver) return unitPrice ? { qty, unitPrice, vatRate } : undefined;
  if (!packCost || !packSize) return undefined;
  return { qty: 1, unitPrice: toMoney(new Big(packCost).times(qty).div(packSize)), vatRate };
}

interface Occasion {
  horse: Horse;
  at: Instant;
  day: Day;
  visitId: string | undefined;
  key: string;
}

function writesOfDose(dose: Dose, { horse, at, day, visitId, key }: Occasion, prescriptionId: string) {
  const { item, medicine, qty, days, handedOver, justification, offLabel, antibioticUse } = dose;
  const treatmentId = derivedId("given", key, horse.id, String(dose.index));
  const label = labelOf(medicine);
  const amount = amountInWords(qty, medicine.unit);
  const given = {
    drug: medicine.name,
    dose: dose.dose ?? amount,
    route: dose.route ?? label.route,
    withdrawalDays: dose.withdrawalDays ?? label.withdrawalDays,
    batch: item.batch,
    qty,
    unit: medicine.unit,
    justification,
  };
  const price = priceOf(medicine, qty, handedOver);
  const name = handedOver
    ? `${medicine.name} · ${amount}`
    : `${medicine.name} (${say(kitWords.value[medicine.unit], "es")})`;
  const writes = [
    create("treatment", {
      ...given,
      id: treatmentId,
      horseId: horse.id,
      startDate: day,
      endDate: addDays(day, days - 1),
      competitionClass: medicine.competitionClass,
      clearanceDays: dose.clearanceDays ?? medicine.clearanceDays,
      productId: medicine.id,
      kitItemId: item.id,
      yardId: horse.yardId,
      visitId,
      prescriptionId,
    }),
    create("kitMovement", {
      id: movementIdOf(treatmentId),
      kitItemId: item.id,
      horseId: horse.id,
      qty,
      reason: handedOver ? "handed_over" : "use",
      at,
      treatmentId,
    }),
    ...(price
      ? [create("serviceLine", { ...price, id: lineIdOf(treatmentId), horseId: horse.id, name, visitId, at })]
      : []),
  ];
  const prescribed: PrescribedMedicine = { ...label, ...given, days, offLabel, antibioticUse, treatmentId };
  return { writes, prescribed };
}

function writesOfPrescription(doses: Dose[], occasion: Occasion): Write[] {
  const id = derivedId("prescribed", occasion.key, occasion.horse.id, String(doses[0]?.index));
  const given = doses.map((dose) => writesOfDose(dose, occasion, id));
  const indications = new Set(doses.flatMap(({ indication }) => indication ?? []));
  return [
    ...given.flatMap(({ writes }) => writes),
    create("prescription", {
      id,
      horseId: occasion.horse.id,
      treatmentId: given[0]?.prescribed.treatmentId,
      series: doses[0]?.series,
      at: occasion.at,
      supply: "from_kit",
      indication: [...indications].join("; ").slice(0, 300),
      medicines: given.map(({ prescribed }) => prescribed),
    }),
  ];
}

export interface Giving {
  horseIds: readonly string[];
  visitId?: string | undefined;
  at: Instant;
  uses: readonly MedicineUse[];
  /**
   * Identifies the act. The doses' ids are derived from it, so two phones that both record it make one set of doses.
   */
  key?: string | undefined;
}

/** A refusal about any of the medicines is reported on the field `medicines`. */
export async function giveMedicines(read: Reader, giving: Giving): Promise<Write[]> {
  const { horseIds, visitId, at, uses, key = newId() } = giving;
  if (uses.length === 0) return [];
  const doses = await Promise.all(uses.map((use, index) => readDose(read, use, index))).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    const [problem] = error.problems;
    throw new Refusal({ ...problem, field: `medicines.${problem.field}` });
  });
  const horses = await Promise.all(
    horseIds.map(async (id) => (await read.get("horse", id)) ?? refuse("missing_reference", "horseId")),
  );
  const [clinic] = await read.list("clinic");
  const day = dayOf(at, (clinic ?? refuse("not_found")).timeZone);
  const problem = problemOf(doses, horses, day);
  if (problem) throw new Refusal({ ...problem, field: "medicines" });

  // A narcotic goes on the official pad, so it shares a prescription with nothing else.
  const bundles = [...groupBy(doses, (dose) => dose.medicine.narcotic && dose).values()];
  return horses.flatMap((horse) => [
    ...(doses.some(({ medicine }) => needsExclusion(medicine, horse))
      ? [update("horse", horse, { foodChain: "excluded" })]
      : []),
    ...bundles.flatMap((bundle) => writesOfPrescription(bundle, { horse, at, day, visitId, key })),
  ]);
}
