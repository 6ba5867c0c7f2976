import { type Problem, Refusal, refuse } from "../common/refusal";
import { fold } from "../common/search";
import { addMinutes, dayOf, daysBetween } from "../common/time";
import { consequence, type Transition } from "../model/consequences";
import { horseGroup } from "../model/groups";
import type { RuleBook, RuleContext } from "../model/rules";
import { remove, update, type Write } from "../model/writes";
import { copySireToTransfer, embryoOf, takeEmbryoFromBank } from "./bank/embryos";
import { strawsLeft } from "./bank/semen";
import { copyBookingToBoard, closeBreedingStep } from "./board/bookings";
import { TRANSFER_METHODS } from "./details";
import { pedigreeRules, requireMale, requireMare } from "./foals/pedigree";
import { chargeLineId, EXTRAS } from "./ids";
import { replanMare, replanMergedMare } from "./mares/consequences";
import { cyclesOf, eventsOfMare, isBreeding, type ReproEvent } from "./mares/cycles";

/** Two foalings closer than this are one. */
const SAME_FOALING_DAYS = 200;
const CLOCK_SLACK_MINUTES = 15;

/** A script may send a check with only its result in words. Anything unclear is doubtful, and books a recheck. */
function findingIn(result = "") {
  const words = fold(result);
  if (/doubt|dudos/.test(words)) return "doubtful";
  if (/negativ|\bopen\b|empty|vacia|\b(not|no) (pregnant|in foal|gestante|prenada)/.test(words)) return "empty";
  if (/twin|gemel/.test(words) && !/\b(no|sin) (twin|gemel)/.test(words)) return "twins";
  return /positiv|pregnant|in foal|gestante|prenada/.test(words) ? "pregnant" : "doubtful";
}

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
  if (previous?.at === event.at || standing?.outcome !== "pregnant" || event.at <= standing.diagnosis!.at) return;
  const problem: Problem = { code: "already_pregnant" };
  if (moment === "entry") throw new Refusal(problem);
  context.flag(problem);
}

/** An event's charges go with it, and move with it, for as long as they are not invoiced. */
const moveBreedingCharges = consequence({
  writes: ["serviceLine"],
  async run({ id, previous, next }: Transition<"reproEvent">, { read }) {
    const horseId = previous?.mareId ?? previous?.stallionId;
    const at = next && !next.enteredInError ? next.at : undefined;
    if (!horseId || at === previous?.at) return [];
    const writes: Write<"serviceLine">[] = [];
    for (const extra of [undefined, ...EXTRAS]) {
      const line = await read.get("serviceLine", chargeLineId(id, extra), horseGroup(horseId));
      if (line && !line.invoiceId) writes.push(at ? update("serviceLine", line, { at }) : remove("serviceLine", line));
    }
    return writes;
  },
});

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
  serviceLine: { consequences: { closeBreedingStep } },
  recordMerge: { consequences: { replanMergedMare } },
  reproEvent: {
    async defaults({ kind, result, stallionId }, { now, read }) {
      return {
        at: now,
        enteredAt: now,
        // Copied, because the mare's owner cannot see the stallion's record.
        stallionName: stallionId && (await read.get("horse", stallionId))?.name,
        pregnancyCheck: kind === "pregnancyCheck" ? { finding: findingIn(result) } : undefined,
        birth:
          kind === "foaling" ? { foals: [{ alive: !/stillb|mortinat|muert|dead/i.test(result ?? "") }] } : undefined,
      };
    },
    async check(next, previous, context) {
      for (const field of ["kind", "mareId"] as const) {
        if (previous && previous[field] !== next[field]) refuse("unchangeable", field);
      }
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
      const embryo = await embryoOf(context.read, next);
      if (embryo && (embryo.embryoDiscarded || (embryo.transferId ?? next.id) !== next.id))
        refuse("embryo_gone", "embryoId");
      await checkAgainstHistory(next, previous, context);
      if (next.stallionId && next.stallionId !== previous?.stallionId) return checkStallion(next, previous, context);
    },
    consequences: { takeEmbryoFromBank, moveBreedingCharges, replanMare },
  },
  embryo: {
    defaults: (_, { now }) => ({ at: now }),
    async check(next, previous, context) {
      requireMare(await horseOf(next.horseId, "horseId", context), "horseId");
      if (next.stallionId) return checkStallion(next, previous, context);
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
    async check({ semenLotId, reason, qty }, previous, { read }) {
      if (previous || reason === "straws_in") return;
      const left = await strawsLeft(read, semenLotId);
      if (qty > left) refuse("not_enough_straws", "qty", { left });
    },
  },
  studTest: {
    check({ date }, _, { today, moment }) {
      if (moment === "entry" && date > today) refuse("future_date", "date");
    },
  },
};
