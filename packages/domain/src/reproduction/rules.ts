import { type Problem, Refusal, refuse } from "../common/refusal";
import { addMinutes, dayOf, daysBetween } from "../common/time";
import type { RuleBook, RuleContext } from "../model/rules";
import { checkEmbryoIsFree, copySireToTransfer, dropSurplusEmbryos, takeEmbryoFromBank } from "./bank/embryos";
import { orderUsedBy, useSemenOrder } from "./bank/orders";
import { strawsLeft } from "./bank/semen";
import { copyBookingToBoard, closeBreedingStep } from "./board/bookings";
import { TRANSFER_METHODS } from "./details";
import { matchBreedingCharges, requireUninvoiced, requireWithItsEvent } from "./entries/charging";
import { moveBreedingCharges, moveBreedingDoses, requireDosesFit } from "./entries/parts";
import { pedigreeRules, requireMale, requireMare } from "./foals/pedigree";
import { replanMare, replanMergedMare } from "./mares/consequences";
import { cyclesOf, eventsOfMare, isBreeding, patientOf, type ReproEvent } from "./mares/cycles";

/** Two foalings closer than this are one. */
const SAME_FOALING_DAYS = 200;
const CLOCK_SLACK_MINUTES = 15;

const horseOf = async (id: string, field: string, { read }: RuleContext) =>
  (await read.get("horse", id)) ?? refuse("missing_reference", field);

async function checkParties(event: ReproEvent, previous: ReproEvent | undefined, context: RuleContext) {
  const { kind, method, mareId, stallionId, embryoTransfer } = event;
  const day = dayOf(event.at, context.clinic.timeZone);
  const isCollection = kind === "stallionCollection";
  if (isCollection ? !stallionId && !mareId : !mareId) refuse("required", isCollection ? "stallionId" : "mareId");
  if (embryoTransfer?.donorId && embryoTransfer.donorId === mareId) refuse("donor_is_recipient", "donorId");
  const parties = { mareId, stallionId, donorId: embryoTransfer?.donorId };
  for (const [field, id] of Object.entries(parties)) {
    if (!id || (isCollection && field === "mareId")) continue;
    const horse = await horseOf(id, field, context);
    (field === "stallionId" ? requireMale : requireMare)(horse, field);
    const needsEntire = isCollection || (kind === "insemination" && method !== "ai_frozen");
    if (field === "stallionId" && needsEntire && horse.sex === "gelding" && id !== previous?.stallionId) {
      refuse("not_a_stallion", field, { horse: horse.name });
    }
    if (horse.birthDate && day <= horse.birthDate) refuse("bred_before_birth", "day", { horse: horse.name });
  }
}

async function checkAgainstHistory(event: ReproEvent, previous: ReproEvent | undefined, context: RuleContext) {
  const { read, clinic, moment } = context;
  if (!event.mareId || event.enteredInError || (!isBreeding(event) && event.kind !== "foaling")) return;
  const others = (await eventsOfMare(read, event.mareId)).filter(({ id }) => id !== event.id);
  if (event.kind === "foaling") {
    const twin = others.find(
      ({ kind, at }) => kind === "foaling" && Math.abs(daysBetween(at, event.at)) < SAME_FOALING_DAYS,
    );
    if (twin) refuse("already_foaled", "day", { day: dayOf(twin.at, clinic.timeZone) });
    return;
  }
  // Once a later foaling, loss or breeding is known, a late entry starts no second ongoing pregnancy.
  const standing = cyclesOf(others).at(-1);
  const isInPlace = previous?.at === event.at && previous.mareId === event.mareId;
  if (isInPlace || standing?.outcome !== "pregnant" || event.at <= standing.diagnosis!.at) return;
  const problem: Problem = { code: "already_pregnant" };
  if (moment === "entry") throw new Refusal(problem);
  context.flag(problem);
}

async function checkStallion(
  { stallionId, stallionName }: { stallionId?: string; stallionName?: string },
  _: unknown,
  context: RuleContext,
) {
  if (!stallionId) return stallionName ? undefined : refuse("required", "stallionName");
  const stallion = await horseOf(stallionId, "stallionId", context);
  requireMale(stallion, "stallionId");
  return { stallionName: stallion.name };
}

export const reproductionRules: RuleBook = {
  horse: pedigreeRules,
  appointment: { consequences: { copyBookingToBoard } },
  serviceLine: { check: requireWithItsEvent, consequences: { closeBreedingStep } },
  recordMerge: { consequences: { replanMergedMare } },
  reproEvent: {
    async defaults({ stallionId }, { now, read }) {
      return {
        at: now,
        enteredAt: now,
        // Copied, because the mare's owner cannot see the stallion's record.
        stallionName: stallionId && (await read.get("horse", stallionId))?.name,
      };
    },
    async check(next, previous, context) {
      if (previous && previous.kind !== next.kind) refuse("unchangeable", "kind");
      if (context.moment === "entry" && next.at > addMinutes(context.now, CLOCK_SLACK_MINUTES)) {
        refuse("future_date", "day");
      }
      await checkParties(next, previous, context);
      const { kind, method, ejaculate, scan } = next;
      const isTransferMethod = TRANSFER_METHODS.some((each) => each === method);
      if (method && isBreeding(next) && isTransferMethod !== (kind === "transfer"))
        refuse("method_does_not_fit", "method");
      if (ejaculate && ejaculate.progressive > (ejaculate.totalMotility ?? 100)) {
        refuse("progressive_above_total", "progressive");
      }
      if (scan && (scan.oedema ?? 0) > scan.oedemaScale) refuse("too_large", "oedema", { limit: scan.oedemaScale });
      await checkAgainstHistory(next, previous, context);
      if (previous) await requireUninvoiced(context.read, previous, next);
      if (previous) await requireDosesFit(previous, next, context);
      const isMoved = previous && previous.mareId !== next.mareId;
      const day = dayOf(next.at, context.clinic.timeZone);
      const hasNewStallion = next.stallionId && next.stallionId !== previous?.stallionId;
      return {
        ...(await checkEmbryoIsFree(next, previous, context)),
        ...(isMoved && { semenOrderId: (await orderUsedBy(context.read, next, patientOf(next), day))?.id }),
        ...(hasNewStallion && (await checkStallion(next, previous, context))),
      };
    },
    checkDelete: (event, { read }) => requireUninvoiced(read, event, undefined),
    consequences: {
      takeEmbryoFromBank,
      dropSurplusEmbryos,
      useSemenOrder,
      moveBreedingDoses,
      moveBreedingCharges,
      matchBreedingCharges,
      replanMare,
    },
  },
  embryo: {
    defaults: (_, { now }) => ({ at: now }),
    async check(next, previous, context) {
      requireMare(await horseOf(next.horseId, "horseId", context), "horseId");
      // A colleague may have moved its flush to another mare while this embryo was waiting to be sent.
      const flush = !previous && next.flushId && (await context.server?.findAnywhere("reproEvent", next.flushId));
      if (flush && flush.mareId !== next.horseId) refuse("missing_reference", "flushId");
      if (next.stallionId) return checkStallion(next, previous, context);
    },
    checkDelete({ transferId }) {
      if (transferId) refuse("embryo_transferred");
    },
    consequences: { copySireToTransfer },
  },
  semenOrder: {
    async check(next, previous, context) {
      requireMare(await horseOf(next.horseId, "horseId", context), "horseId");
      if (next.arrivesOn < dayOf(next.orderBy, context.clinic.timeZone)) refuse("ends_before_start", "arrivesOn");
      return checkStallion(next, previous, context);
    },
  },
  semenLot: { check: checkStallion },
  strawMovement: {
    defaults: (_, { now }) => ({ at: now }),
    async check({ semenLotId, reason, qty, eventId }, previous, { read, moment, flag }) {
      if (previous || reason === "straws_in") return;
      const left = await strawsLeft(read, semenLotId);
      if (qty <= left) return;
      const problem: Problem = { code: "not_enough_straws", field: "qty", params: { left } };
      // The mare has been inseminated by now, so the count is what must be wrong.
      if (moment === "sync" && eventId) flag(problem);
      else throw new Refusal(problem);
    },
  },
  studTest: {
    check({ date }, _, { today, moment }) {
      if (moment === "entry" && date > today) refuse("future_date", "date");
    },
  },
};
