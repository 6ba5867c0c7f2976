import { derivedId } from "../../common/ids";
import { filterKeys } from "../../common/lists";
import { type Problem, Refusal, refuse } from "../../common/refusal";
import { addDays, dayOf, daysBetween, instantAt } from "../../common/time";
import { consequence, type Transition } from "../../model/consequences";
import { horseGroup } from "../../model/groups";
import type { RuleContext, Rules } from "../../model/rules";
import { changedFields, type Patch, patched } from "../../model/writes";
import { amountInWords } from "../products/label";
import { clinicalProblem, readMedicine } from "../products/medicine";
import { lawfulWithdrawal, proposedWithdrawal, withdrawalProblem } from "../products/withdrawal";
import { batchProblem, shortage } from "../stock/stock";
import { isCourse, workedOut } from "./course";
import { asKitDose, copiedFromBatch, plainDose, regimenOf, type Treatment } from "./dose";
import { moveDoseCharge, moveDoseStock, movePrescriptionLine } from "./following";
import { excludeFromFoodChain } from "./foodChain";
import { recordingOf } from "./giving";

const LONGEST_TREATMENT_DAYS = 3660;
const COURSE_FIELDS = ["doseQty", "everyHours", "courseDays", "firstDoseTime"] as const;

function requirePlausibleSpan({ startDate, endDate }: Treatment): void {
  if (endDate < startDate) refuse("ends_before_start", "endDate");
  if (daysBetween(startDate, endDate) > LONGEST_TREATMENT_DAYS) refuse("treatment_too_long", "endDate");
}

/** The values that a correction implies for the treatment's other fields. Those that it set itself are left alone. */
export async function impliedBy(previous: Treatment, next: Treatment, { read, clinic, now }: RuleContext) {
  const changed = changedFields(previous, next);
  const implied: Patch<"treatment"> = {};
  if ("horseId" in changed) {
    const service = await read.get("serviceLine", next.serviceLineId ?? "", horseGroup(next.horseId));
    Object.assign(implied, {
      yardId: (await read.get("horse", next.horseId))?.yardId,
      serviceLineId: service?.id,
      eventId: undefined,
    });
  }
  const item = await read.get("kitItem", next.kitItemId ?? "");
  if (item && "kitItemId" in changed) {
    const copied = copiedFromBatch(item, await readMedicine(read, item));
    const isSameProduct = item.productId !== undefined && item.productId === previous.productId;
    Object.assign(implied, isSameProduct ? { batch: item.batch } : copied);
  }
  const { qty, unit } = { ...next, unit: implied.unit ?? next.unit };
  if (qty && unit && regimenOf(previous) === undefined) implied.dose = amountInWords(qty, unit);
  if (item && ("at" in changed || "startDate" in changed)) {
    const day = "startDate" in changed || !next.at ? next.startDate : dayOf(next.at, clinic.timeZone);
    const endDate = addDays(day, daysBetween(previous.startDate, previous.endDate));
    const noon = instantAt(day, "12:00", clinic.timeZone);
    Object.assign(implied, { startDate: day, endDate, at: noon < now ? noon : now });
  }
  if (isCourse(next) && unit && (COURSE_FIELDS.some((name) => name in changed) || implied.startDate || implied.unit)) {
    const { endDate, ...amounts } = workedOut(next, unit, String(implied.startDate ?? next.startDate), clinic.timeZone);
    const isRedosed = implied.unit ?? COURSE_FIELDS.some((name) => name in changed);
    Object.assign(implied, { endDate }, isRedosed && amounts);
  }
  return filterKeys<unknown>(implied, (name) => !(name in changed));
}

/** A dose that was given is kept, so at sync its problem is flagged. A correction with a problem is refused. */
function report(problem: Problem | undefined, isNew: boolean, { moment, flag }: RuleContext): void {
  if (!problem) return;
  if (moment === "entry" || !isNew) throw new Refusal(problem);
  flag(problem);
}

/** A quantity beside a number of days reads as a daily dose, so more than one day needs the dose and its interval. */
function requireRegimen(next: Treatment, changed: object, { moment, isRestoring }: RuleContext): void {
  if (moment !== "entry" || isRestoring) return;
  const emptied = COURSE_FIELDS.find((name) => name in changed && next[name] === undefined);
  if (emptied) refuse("required", emptied);
  const isBare = next.kitItemId && next.endDate > next.startDate && !next.frequency && regimenOf(next) === undefined;
  if (isBare && ("endDate" in changed || "dose" in changed)) refuse("regimen_required", "dose");
}

/** A period that was typed too short is a problem. Any other is raised to the least that the law allows. */
async function withdrawalOf(next: Treatment, previous: Treatment | undefined, given: Treatment, context: RuleContext) {
  const changed = changedFields(previous ?? {}, next);
  const isAffected = ["withdrawalDays", "offLabel", "productId"].some((name) => name in changed);
  const product = isAffected && (await context.read.get("product", next.productId ?? ""));
  if (!product) return {};
  if (!context.isRestoring && given.withdrawalDays !== previous?.withdrawalDays)
    report(withdrawalProblem(product, next), !previous, context);
  return { withdrawalDays: lawfulWithdrawal(product, next) };
}

/** A treatment that names a batch and no prescription came from a script, and gets the parts that the app would send. */
const completeBareDose = consequence({
  writes: ["kitMovement", "serviceLine", "prescription"],
  async run({ previous, next }: Transition<"treatment">, context) {
    const { read } = context;
    const dose = next && !previous?.kitItemId && (previous || !next.prescriptionId) && asKitDose(next, []);
    const item = dose && (await read.get("kitItem", dose.kitItemId));
    if (!dose || !item) return [];
    const medicine = await readMedicine(read, item);
    const parts = await recordingOf(read, [{ dose, medicine }], { id: derivedId("prescribed", dose.id) });
    const problem = batchProblem(item, medicine, dose.startDate) ?? shortage(item, dose.qty, dose.at);
    const isStockWaiting = problem && parts.some(({ entity }) => entity === "kitMovement");
    if (isStockWaiting) report(problem, true, context);
    return parts.filter(
      ({ entity }) =>
        !(entity === "kitMovement" && isStockWaiting) && !(entity === "prescription" && dose.prescriptionId),
    );
  },
});

export const treatmentRules: Rules<"treatment"> = {
  async defaults({ horseId = "", kitItemId = "", prescriptionId, qty, startDate, ...given }, { read, now, clinic }) {
    const item = qty && !prescriptionId && (await read.get("kitItem", kitItemId));
    const horse = item && (await read.get("horse", horseId));
    if (!horse) return {};
    const isEarlier = startDate && startDate !== dayOf(now, clinic.timeZone);
    const at = given.at ?? (isEarlier ? instantAt(startDate, "12:00", clinic.timeZone) : now);
    const day = startDate ?? dayOf(at, clinic.timeZone);
    const medicine = await readMedicine(read, item);
    const withdrawalDays = proposedWithdrawal(medicine, given.offLabel);
    return { ...plainDose(item, medicine, { horse, qty, at, day }), withdrawalDays };
  },

  async check(given, previous, context) {
    const { read } = context;
    const implied = previous ? await impliedBy(previous, given, context) : {};
    const next = patched(given, implied);
    requirePlausibleSpan(next);
    const changed = changedFields(previous ?? {}, next);
    if (previous?.kitItemId && !(next.kitItemId && next.qty)) refuse("required", next.qty ? "kitItemId" : "qty");
    const item = await read.get("kitItem", next.kitItemId ?? "");
    if (previous && next.kitItemId && ("kitItemId" in changed || "startDate" in changed)) {
      if (context.moment === "entry" && next.startDate > context.today) refuse("future_date", "startDate");
      const batch = item ?? refuse("missing_reference", "kitItemId");
      report(batchProblem(batch, await readMedicine(read, batch), next.startDate), false, context);
    }
    const product =
      ("horseId" in changed || "productId" in changed) && (await read.get("product", next.productId ?? ""));
    const horse = product && (await read.get("horse", next.horseId));
    if (product && horse && !context.isRestoring) report(clinicalProblem(product, horse, next), !previous, context);
    requireRegimen(next, changed, context);
    const withdrawal = await withdrawalOf(next, previous, given, context);
    if (previous) return { ...implied, ...withdrawal };
    // While the dose was waiting to be sent, a colleague may have corrected its batch's number or removed its service.
    const service = await read.get("serviceLine", next.serviceLineId ?? "", horseGroup(next.horseId));
    const event = await read.get("reproEvent", next.eventId ?? "", horseGroup(next.horseId));
    return { ...withdrawal, ...(item && { batch: item.batch }), serviceLineId: service?.id, eventId: event?.id };
  },

  consequences: { moveDoseStock, moveDoseCharge, movePrescriptionLine, completeBareDose, excludeFromFoodChain },
};
