// Recording a dose. Every door, from a visit to a bare record sent through the API, ends in `recordingOf`.
import { derivedId, newId } from "../../common/ids";
import { groupBy, unique } from "../../common/lists";
import { type Problem, Refusal, refuse } from "../../common/refusal";
import { addDays, type Day, dayOf, type Instant, instantAt, type Time, wallClock } from "../../common/time";
import type { Stored } from "../../model/entities";
import { parseForm } from "../../model/parseForm";
import type { Reader } from "../../model/rules";
import { alone, create, patched, type Write } from "../../model/writes";
import { STOCKED } from "../groups";
import { clinicalProblem, type Medicine, needsExclusion, readMedicine } from "../products/medicine";
import { proposedWithdrawal, withdrawalProblem } from "../products/withdrawal";
import { firstReceiptOf, redateReceipt } from "../stock/receiving";
import { batchProblem, drawingFrom } from "../stock/stock";
import { type Course, totalOf, workedOut } from "./course";
import { chargingFor, doseIdOf, type KitDose, ledgerOf, plainDose, prescribedLine, takingFromKit } from "./dose";
import { courseIn, type MedicineUse, type TypedUse, typedUse } from "./medicineUse";

export type { MedicineUse };

type Horse = Stored<"horse">;
type Use = TypedUse & { index: number; course: Course | undefined; item: Stored<"kitItem">; medicine: Medicine };
export type DosePart = "kitMovement" | "serviceLine" | "prescription";

export interface Recorded {
  dose: KitDose;
  medicine: Medicine;
}

/**
 * The parts of some doses that share one prescription. A device sends them beside the treatments, and does not leave
 * them to the server, so that the price and the prescription's number stay those that the vet saw and may have printed.
 */
export async function recordingOf(
  read: Reader,
  recorded: readonly Recorded[],
  paper: { id: string; series?: string | undefined; indication?: string | undefined },
): Promise<Write<DosePart>[]> {
  const writes: Write<DosePart>[] = [];
  for (const { dose, medicine } of recorded) {
    const { taken, standing } = await ledgerOf(read, dose);
    if (standing.length === 0) writes.push(alone(takingFromKit(dose, taken.length)));
    writes.push(...chargingFor(dose, medicine));
  }
  const { id: treatmentId, horseId, at } = recorded[0]!.dose;
  const medicines = recorded.map(({ dose, medicine }) => prescribedLine(dose, medicine));
  return [...writes, create("prescription", { ...paper, horseId, treatmentId, at, supply: "from_kit", medicines })];
}

async function readUse(read: Reader, use: MedicineUse, index: number, now: Time): Promise<Use> {
  const parsed = parseForm(typedUse, use);
  const item = (await read.get("kitItem", parsed.kitItemId)) ?? refuse("missing_reference", "kitItemId");
  const course = courseIn(parsed, now);
  if (!course && parsed.days > 1 && !parsed.dose) refuse("regimen_required", "everyHours");
  const qty = course ? totalOf(course) : parsed.qty;
  return { ...parsed, index, item, course, qty, medicine: await readMedicine(read, item) };
}

const problemOf = (uses: Use[], horses: Horse[], day: Day): Problem | undefined =>
  uses
    .flatMap((use) => [
      batchProblem(use.item, use.medicine, day),
      withdrawalProblem(use.medicine, use),
      ...horses.map((horse) => clinicalProblem(use.medicine, horse, use)),
    ])
    .find(Boolean);

/** Each horse's uses, with the batch that each comes from once the chosen one has run out. */
async function drawnForEach(read: Reader, uses: Use[], horses: Horse[], at: Instant, day: Day): Promise<Use[][]> {
  const draw = drawingFrom(await read.list("kitItem", STOCKED), day, at);
  const fromBatch = async (use: Use) => {
    const item = draw(use.item, use.qty);
    if (item) return { ...use, item, medicine: await readMedicine(read, item) };
    const params = { drug: use.item.drug, left: use.item.qty };
    return refuse("not_enough_stock", "medicines", params);
  };
  return Promise.all(horses.map(() => Promise.all(uses.map(fromBatch))));
}

/** The narcotics book must not go below zero, so a dose from before its batch's receipt asks when that really was. */
async function redatedReceipts(read: Reader, uses: Use[], at: Instant, timeZone: string) {
  const writes: Write<"kitMovement">[] = [];
  for (const [use] of groupBy(uses, ({ item }) => item.id).values()) {
    const receipt = use?.medicine.narcotic && (await firstReceiptOf(read, use.item));
    if (!receipt || receipt.at <= at) continue;
    const arrived = use.receivedOn && instantAt(use.receivedOn, "00:00", timeZone);
    const params = { drug: use.item.drug, day: dayOf(receipt.at, timeZone) };
    writes.push(
      ...redateReceipt(receipt, arrived && arrived <= at ? arrived : refuse("received_later", "medicines", params)),
    );
  }
  return writes;
}

export interface Giving {
  horseIds: readonly string[];
  visitId?: string | undefined;
  at: Instant;
  uses: readonly MedicineUse[];
  /** The doses' ids are derived from it, so two phones that both record one act make one set of doses. */
  key?: string | undefined;
  /** For each horse, the service that the doses are part of. They are then moved and undone with it. */
  serviceLineIds?: Readonly<Record<string, string>>;
  /** The breeding record that the doses are part of. */
  eventId?: string;
}

function writesOfHorse(
  read: Reader,
  uses: Use[],
  horse: Horse,
  day: Day,
  giving: Giving & { key: string; timeZone: string },
) {
  const { at, visitId, key, timeZone } = giving;
  // A rule makes a quoted service's doses on the device and on the server, where a merge may have changed the horse's id.
  const whose = giving.serviceLineIds?.[horse.id] === key ? "own" : horse.id;
  // A narcotic goes on the official pad, so it shares a prescription with nothing else.
  const bundles = [...groupBy(uses, (use) => use.medicine.narcotic && use).values()];
  return bundles.map(async (bundle) => {
    const prescriptionId = derivedId("prescribed", key, whose, String(bundle[0]?.index));
    const recorded = bundle.map((use): Recorded => {
      const { item, medicine, qty, dose, route, clearanceDays, justification, handedOver, course, firstDoseGiven } =
        use;
      const withdrawalDays = use.withdrawalDays ?? proposedWithdrawal(medicine, use.offLabel);
      const typed = patched({}, { dose, route, withdrawalDays, clearanceDays, justification });
      return {
        medicine,
        dose: {
          ...plainDose(item, medicine, { horse, qty, at, day }),
          ...typed,
          ...{ handedOver, offLabel: use.offLabel, antibioticUse: use.antibioticUse, visitId, prescriptionId },
          id: doseIdOf(key, whose, use.index),
          endDate: addDays(day, use.days - 1),
          ...(course && {
            ...course,
            ...workedOut(course, medicine.unit, day, timeZone),
            firstDoseGiven,
            handedOver: true,
          }),
          serviceLineId: giving.serviceLineIds?.[horse.id],
          eventId: giving.eventId,
          exclusionSigned: needsExclusion(medicine, horse) || undefined,
        },
      };
    });
    const indication =
      unique(bundle.flatMap((use) => use.indication ?? []))
        .join("; ")
        .slice(0, 300) || undefined;
    return [
      ...recorded.map(({ dose }) => create("treatment", dose)),
      ...(await recordingOf(read, recorded, { id: prescriptionId, series: bundle[0]?.series, indication })),
    ];
  });
}

/** The writes of each horse's doses, in the order of `horseIds`. A refusal is reported on the field `medicines`. */
export async function dosesByHorse(read: Reader, giving: Giving): Promise<Write<"treatment" | DosePart>[][]> {
  const { horseIds, at, key = newId() } = giving;
  if (giving.uses.length === 0) return horseIds.map(() => []);
  const { timeZone } = (await read.list("clinic"))[0] ?? refuse("not_found");
  const { day, time } = wallClock(at, timeZone);
  const reading = Promise.all(giving.uses.map((use, index) => readUse(read, use, index, time)));
  const uses = await reading.catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    const [problem] = error.problems;
    throw new Refusal({ ...problem, field: `medicines.${problem.field}` });
  });
  const horses = await Promise.all(
    horseIds.map(async (id) => (await read.get("horse", id)) ?? refuse("missing_reference", "horseId")),
  );
  const problem = problemOf(uses, horses, day);
  if (problem) throw new Refusal({ ...problem, field: "medicines" });
  const drawn = await drawnForEach(read, uses, horses, at, day);
  const receipts = await redatedReceipts(read, drawn.flat(), at, timeZone);
  return Promise.all(
    horses.map(async (horse, index) => [
      ...(index === 0 ? receipts : []),
      ...(await Promise.all(writesOfHorse(read, drawn[index]!, horse, day, { ...giving, key, timeZone }))).flat(),
    ]),
  );
}

export const giveMedicines = async (read: Reader, giving: Giving) => (await dosesByHorse(read, giving)).flat();
