// A change that is sent to one part of a dose, or to the service that brought it, becomes a change to its treatment.
import { derivedId } from "../../common/ids";
import { Refusal, refuse } from "../../common/refusal";
import { dayOf, type Instant } from "../../common/time";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import { CLINICIANS, holds } from "../../model/roles";
import type { RuleContext, Rules } from "../../model/rules";
import { changedFields, create, type Patch, patched, remove, update } from "../../model/writes";
import { clinicalProblem, readMedicine } from "../products/medicine";
import { batchProblem, isGiving } from "../stock/stock";
import { asKitDose, copiedFromBatch, doseOfLine, dosesOfService, ledgerOf, lineIdOf, type Treatment } from "./dose";
import { impliedBy } from "./treatmentRules";

type Line = Stored<"serviceLine">;

const ownTreatmentId = (movementId: string) => derivedId("given", movementId);

const treatmentNamedBy = ({ treatmentId = "", horseId = "" }: Stored<"kitMovement">, { read }: RuleContext) =>
  read.get("treatment", treatmentId, horseGroup(horseId));

async function doseUndoneBy({ reversesId, horseId }: Stored<"kitMovement">, context: RuleContext) {
  const undone = reversesId && horseId && (await context.read.get("kitMovement", reversesId, horseGroup(horseId)));
  return undone ? treatmentNamedBy(undone, context) : undefined;
}

/** A bare `use` on a horse makes its treatment, and undoing a dose's movement undoes the dose. */
const recordDoseOfMovement = consequence({
  writes: ["treatment"],
  async run({ next }: Transition<"kitMovement">, context) {
    const { read } = context;
    if (!next?.horseId || next.followsDose) return [];
    const { kitItemId, horseId, qty, at, treatmentId } = next;
    const undone = await doseUndoneBy(next, context);
    if (undone) return [remove("treatment", undone)];
    if (!treatmentId || !isGiving(next)) return [];
    const taken = { kitItemId, qty, at, handedOver: next.reason === "handed_over" };
    const named = await treatmentNamedBy(next, context);
    if (!named) return [create("treatment", { ...taken, id: treatmentId, horseId })];
    const item = !named.kitItemId && (await read.get("kitItem", kitItemId));
    if (!item) return [];
    return [
      update("treatment", named, { ...copiedFromBatch(item, await readMedicine(read, item)), ...named, ...taken }),
    ];
  },
});

export const doseMovementRules: Rules<"kitMovement"> = {
  defaults: ({ id = "", horseId, reason = "in" }) =>
    horseId && isGiving({ reason }) ? { treatmentId: ownTreatmentId(id) } : {},

  /** A movement that waited in review takes what its dose says now, since the dose may have been corrected meanwhile. */
  async check(next, previous, context) {
    const undone = previous ? undefined : await doseUndoneBy(next, context);
    // Whoever keeps the kit may take back their own entry, but not a treatment that a clinician recorded.
    if (undone && undone.authorId !== context.viewer.userId) requireClinician([undone], context);
    if (previous || !next.treatmentId || !isGiving(next) || next.treatmentId === ownTreatmentId(next.id)) return;
    const treatment = (await treatmentNamedBy(next, context)) ?? refuse("missing_reference", "treatmentId");
    if ((await ledgerOf(context.read, treatment)).standing.length > 0) refuse("dose_already_taken");
    const dose = asKitDose(treatment, [next]);
    return dose && { kitItemId: dose.kitItemId, qty: dose.qty, reason: dose.handedOver ? "handed_over" : "use" };
  },

  consequences: { recordDoseOfMovement },
};

/** The doses that must change because a line has: the one that it charges for, or those of the service. */
async function dosesFollowing(previous: Line, next: Line, { read }: RuleContext) {
  const { horseId, at, qty } = changedFields(previous, next) as Partial<Line>;
  if (!horseId && !at && !qty) return [];
  const moved: Patch<"treatment"> = patched({}, { horseId, at });
  const charged = await doseOfLine(read, previous);
  if (!charged) {
    const doses = horseId || at ? await dosesOfService(read, previous) : [];
    return doses.map((dose) => ({ dose, moved: { ...moved, serviceLineId: next.id } }));
  }
  // What is handed over is charged as one lot, so its line's quantity is not the dose's.
  const isOneLot = asKitDose(charged, (await ledgerOf(read, charged)).taken)?.handedOver;
  return [{ dose: charged, moved: { ...moved, ...(qty && !isOneLot && { qty }) }, isLotCounted: isOneLot && qty }];
}

const moveDosesWithLine = consequence({
  writes: ["treatment"],
  async run({ previous, next }: Transition<"serviceLine">, context) {
    if (!previous) return [];
    if (!next) return (await dosesOfService(context.read, previous)).map((dose) => remove("treatment", dose));
    const writes = (await dosesFollowing(previous, next, context)).map(async ({ dose, moved }) =>
      update("treatment", dose, { ...(await impliedBy(dose, patched(dose, moved), context)), ...moved }),
    );
    return Promise.all(writes);
  },
});

function requireClinician(doses: readonly unknown[], { viewer }: RuleContext): void {
  if (doses.length > 0 && !holds(viewer, CLINICIANS)) refuse("dose_needs_clinician");
}

/** Nobody has signed the other horse's exclusion, and the line's form does not ask for it. */
export async function requireFitFor(
  horseId: string,
  { productId = "", justification }: Treatment,
  { read }: RuleContext,
) {
  const [product, horse] = [await read.get("product", productId), await read.get("horse", horseId)];
  const problem = product && horse && clinicalProblem(product, horse, { justification });
  if (problem?.code === "exclusion_first") throw new Refusal(problem);
}

/** A dose's charge that was deleted by itself comes back only if the dose is still the one that it charged for. */
async function requireSameDose(line: Line, { read }: RuleContext): Promise<void> {
  const dose = await doseOfLine(read, line);
  const movements = await read.list("kitMovement", horseGroup(line.horseId));
  const taken = movements.filter(({ treatmentId }) => treatmentId && lineIdOf(treatmentId) === line.id);
  if (!dose && taken.length === 0) return;
  const isOneLot = dose && asKitDose(dose, taken)?.handedOver;
  if (!dose || dose.waived || line.qty !== (isOneLot ? 1 : dose.qty)) refuse("dose_has_changed");
}

export async function requireInDate(at: Instant, { kitItemId = "" }: Treatment, { read, clinic }: RuleContext) {
  const item = await read.get("kitItem", kitItemId);
  const problem = item && batchProblem(item, await readMedicine(read, item), dayOf(at, clinic.timeZone));
  if (problem) throw new Refusal(problem);
}

export const doseLineRules: Rules<"serviceLine"> = {
  async check(next, previous, context) {
    if (context.isRestoring) await requireSameDose(next, context);
    const following = previous ? await dosesFollowing(previous, next, context) : [];
    requireClinician(following, context);
    for (const each of following) {
      if ("isLotCounted" in each && each.isLotCounted) refuse("correct_the_dose", "qty");
      if (each.moved.horseId) await requireFitFor(each.moved.horseId, each.dose, context);
      if (each.moved.at) await requireInDate(next.at, each.dose, context);
    }
  },
  checkDelete: async (line, context) => requireClinician(await dosesOfService(context.read, line), context),
  consequences: { moveDosesWithLine },
};
