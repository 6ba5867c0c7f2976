// A correction to a product or a batch is copied to the doses already given, so that it is typed only once.
import { groupBy } from "../../common/lists";
import type { Stored } from "../../model/entities";
import type { Reader } from "../../model/rules";
import { changedFields, patched, update, type Write } from "../../model/writes";
import { isUnissued } from "../choices";
import { type PrescribedMedicine, prescriptionOf } from "../prescriptions/prescriptions";
import { LABEL_FIELDS, labelOf } from "../products/label";
import { lawfulWithdrawal } from "../products/withdrawal";
import { batchesOf, batchInEveryVehicle, treatmentsWith } from "../stock/batches";

type Treatment = Stored<"treatment">;

const CLASSES = ["antibioticClass", "narcotic", "psychotropic", "antimicrobial", "competitionClass", "foodClass"];

/** Changes these treatments' lines on the prescriptions that can still change. */
async function amendDrafts(
  read: Reader,
  treatments: readonly Treatment[],
  amended: (medicine: PrescribedMedicine) => PrescribedMedicine,
) {
  const writes: Write<"prescription">[] = [];
  for (const own of groupBy(treatments, ({ prescriptionId }) => prescriptionId).values()) {
    const draft = await prescriptionOf(read, own[0]!);
    if (!draft || !isUnissued(draft)) continue;
    const medicines = draft.medicines.map((one) => (own.some(({ id }) => id === one.treatmentId) ? amended(one) : one));
    writes.push(update("prescription", draft, { medicines }));
  }
  return writes;
}

/**
 * Copies a product's corrections to its doses. A figure is copied only where the dose had none. A changed class always
 * replaces the old one, because classes decide what is reported and which warnings are shown.
 */
export async function relabelDoses(read: Reader, previous: Stored<"product">, next: Stored<"product">) {
  const [before, label] = [labelOf(previous), labelOf(next)];
  const learnt = LABEL_FIELDS.filter((name) => before[name] === undefined && label[name] !== undefined);
  const changed = changedFields(previous, next);
  const isReclassed = CLASSES.some((name) => name in changed);
  if (learnt.length === 0 && !isReclassed) return [];

  const treatments = await treatmentsWith(read, await batchesOf(read, next.id));
  const { antibioticClass, narcotic, psychotropic, antimicrobial } = label;
  const { competitionClass } = next;
  const drafts = await amendDrafts(read, treatments, (medicine) => {
    const gaps = learnt.filter((name) => medicine[name] === undefined && !medicine.offLabel);
    const filled = Object.fromEntries(gaps.map((name) => [name, label[name]]));
    return patched(medicine, { ...filled, antibioticClass, narcotic, psychotropic, antimicrobial });
  });
  const doses = treatments.map(async (treatment) => {
    const isLearnt = learnt.includes("withdrawalDays") && treatment.withdrawalDays === undefined;
    const prescribed = isLearnt ? (await prescriptionOf(read, treatment))?.medicines : undefined;
    const isOnLabel = isLearnt && !prescribed?.some((one) => one.treatmentId === treatment.id && one.offLabel);
    const withdrawalDays = isOnLabel ? label.withdrawalDays : lawfulWithdrawal(next, treatment);
    return update("treatment", treatment, { competitionClass, withdrawalDays });
  });
  return [...drafts, ...(await Promise.all(doses))];
}

/** A mistyped number or expiry is also put right on what was moved to other vehicles, or a recall would miss it. */
export async function renumberDoses(read: Reader, previous: Stored<"kitItem">, next: Stored<"kitItem">) {
  const { batch, expiry } = next;
  if (batch === previous.batch && expiry === previous.expiry) return [];
  const twins = (await batchInEveryVehicle(read, previous)).filter(
    (twin) => twin.id !== next.id && twin.expiry === previous.expiry,
  );
  const treatments = await treatmentsWith(read, [next]);
  return [
    ...treatments.map((treatment) => update("treatment", treatment, { batch })),
    ...twins.map((twin) => update("kitItem", twin, { batch, expiry })),
  ];
}
