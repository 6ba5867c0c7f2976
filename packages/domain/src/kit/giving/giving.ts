// Recording a dose. Every door, from a visit to a bare record sent through the API, ends in `recordingOf`.
import { z } from "zod";
import * as field from "../../common/fields";
import { derivedId, newId } from "../../common/ids";
import { groupBy, unique } from "../../common/lists";
import { type Problem, Refusal, refuse } from "../../common/refusal";
import { addDays, type Day, dayOf, type Instant } from "../../common/time";
import type { Stored } from "../../model/entities";
import { parseForm } from "../../model/parseForm";
import type { Reader } from "../../model/rules";
import { alone, create, patched, type Write } from "../../model/writes";
import { ANTIBIOTIC_USES } from "../choices";
import { clinicalProblem, type Medicine, needsExclusion, readMedicine } from "../products/medicine";
import { batchProblem, shortage, sumQty } from "../stock/stock";
import { chargingFor, doseIdOf, type KitDose, ledgerOf, plainDose, prescribedLine, takingFromKit } from "./dose";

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
type Use = z.output<typeof typedUse> & { index: number; item: Stored<"kitItem">; medicine: Medicine };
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

async function readUse(read: Reader, use: MedicineUse, index: number): Promise<Use> {
  const parsed = parseForm(typedUse, use);
  const item = (await read.get("kitItem", parsed.kitItemId)) ?? refuse("missing_reference", "kitItemId");
  return { ...parsed, index, item, medicine: await readMedicine(read, item) };
}

function problemOf(uses: Use[], horses: Horse[], at: Instant, day: Day): Problem | undefined {
  const ofUse = (use: Use) => {
    const { item, medicine } = use;
    const taken = sumQty(uses.filter((other) => other.item.id === item.id).flatMap(({ qty }) => horses.map(() => qty)));
    return [
      batchProblem(item, medicine, day),
      shortage(item, taken, at),
      ...horses.map((horse) => clinicalProblem(medicine, horse, use)),
    ];
  };
  return uses.flatMap(ofUse).find(Boolean);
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

function writesOfHorse(read: Reader, uses: Use[], horse: Horse, day: Day, giving: Giving & { key: string }) {
  const { at, visitId, key } = giving;
  // A rule makes a quoted service's doses on the device and on the server, where a merge may have changed the horse's id.
  const whose = giving.serviceLineIds?.[horse.id] === key ? "own" : horse.id;
  // A narcotic goes on the official pad, so it shares a prescription with nothing else.
  const bundles = [...groupBy(uses, (use) => use.medicine.narcotic && use).values()];
  return bundles.map(async (bundle) => {
    const prescriptionId = derivedId("prescribed", key, whose, String(bundle[0]?.index));
    const recorded = bundle.map((use): Recorded => {
      const { item, medicine, qty, dose, route, withdrawalDays, clearanceDays, justification, handedOver } = use;
      const typed = patched({}, { dose, route, withdrawalDays, clearanceDays, justification });
      return {
        medicine,
        dose: {
          ...plainDose(item, medicine, { horse, qty, at, day }),
          ...typed,
          ...{ handedOver, offLabel: use.offLabel, antibioticUse: use.antibioticUse, visitId, prescriptionId },
          id: doseIdOf(key, whose, use.index),
          endDate: addDays(day, use.days - 1),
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
  const reading = Promise.all(giving.uses.map((use, index) => readUse(read, use, index)));
  const uses = await reading.catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    const [problem] = error.problems;
    throw new Refusal({ ...problem, field: `medicines.${problem.field}` });
  });
  const horses = await Promise.all(
    horseIds.map(async (id) => (await read.get("horse", id)) ?? refuse("missing_reference", "horseId")),
  );
  const [clinic] = await read.list("clinic");
  const day = dayOf(at, (clinic ?? refuse("not_found")).timeZone);
  const problem = problemOf(uses, horses, at, day);
  if (problem) throw new Refusal({ ...problem, field: "medicines" });
  return Promise.all(
    horses.map(async (horse) => (await Promise.all(writesOfHorse(read, uses, horse, day, { ...giving, key }))).flat()),
  );
}

export const giveMedicines = async (read: Reader, giving: Giving) => (await dosesByHorse(read, giving)).flat();
