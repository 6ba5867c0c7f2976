// What a service brings with it from other subjects, by whichever door it was recorded.
import { derivedId } from "../common/ids";
import { Refusal } from "../common/refusal";
import { addDays, dayOf } from "../common/time";
import { giveMedicines, type MedicineUse } from "../kit/giving/giving";
import { clinicalProblem, isProhibited } from "../kit/products/medicine";
import { isExpired, stockByProduct } from "../kit/stock/stock";
import { consequence, type Transition } from "../model/consequences";
import type { Stored } from "../model/entities";
import type { Reader, RuleBook } from "../model/rules";
import { create, remove } from "../model/writes";
import { fulfils, protocolsOf, protocolsStartedBy, timingOf } from "../schedule/protocols/protocols";
import { stopOfHorse } from "../schedule/stops";
import { chargeDosesWithService, moveServiceWithDose } from "./doses";
import { shareFees } from "./fees";

type Line = Stored<"serviceLine">;

const isSameWork = ({ previous, next }: Transition<"serviceLine">) =>
  previous?.at === next?.at && previous?.horseId === next?.horseId && previous?.catalogItemId === next?.catalogItemId;

const keysOf = async (read: Reader, line: Line | undefined) =>
  (line?.catalogItemId && (await read.get("catalogItem", line.catalogItemId))?.fulfils) || [];

/** A protocol that a service started expects its first dose one day after its anchor, and has no other history. */
const hasLostItsService = ({ unstarted, courseDays, doses }: Stored<"protocol">) =>
  unstarted && !doses && courseDays?.length === 1 && courseDays[0] === 1;

const dropStartedProtocols = consequence({
  writes: ["protocol"],
  async run(change: Transition<"serviceLine">, { read }) {
    const keys = isSameWork(change) ? [] : await keysOf(read, change.previous);
    const protocols = keys.length > 0 ? await protocolsOf(read, change.previous!.horseId) : [];
    return protocols
      .filter((protocol) => fulfils(keys, protocol) && hasLostItsService(protocol))
      .map((protocol) => remove("protocol", protocol));
  },
});

/** A service from so long ago that its protocol would be overdue from the start is history, and starts none. */
const startProtocols = consequence({
  writes: ["protocol"],
  async run(change: Transition<"serviceLine">, context) {
    const { read, clinic } = context;
    const keys = isSameWork(change) ? [] : await keysOf(read, change.next);
    if (!change.next || keys.length === 0) return [];
    const day = dayOf(change.next.at, clinic.timeZone);
    const current = keys.filter((key) => addDays(day, timingOf(clinic, key).intervalDays) >= context.today);
    return protocolsStartedBy(read, current, change.next.horseId, day);
  },
});

/**
 * A quoted service takes its usual medicines, each from the first batch to expire that holds enough. One that needs a
 * vet's signature, reason or warning is left for the vet to add to the service.
 */
const giveQuotedMedicines = consequence({
  writes: ["treatment", "kitMovement", "serviceLine", "prescription"],
  async run({ previous, next, restored }: Transition<"serviceLine">, { read, clinic }) {
    if (previous || restored || !next?.quoteId) return [];
    const { id, horseId, visitId, at } = next;
    const usual = (await read.get("catalogItem", next.catalogItemId ?? ""))?.usualMedicines ?? [];
    const horse = usual.length > 0 && (await read.get("horse", horseId));
    if (!horse) return [];
    const day = dayOf(at, clinic.timeZone);
    const stocks = await stockByProduct(read, day);
    // The device and the server both number the prescription, and with a series of the quote's own they agree.
    const series = `P${next.quoteId.slice(0, 6).toUpperCase()}`;
    const uses = usual.flatMap(({ productId, qty }): MedicineUse[] => {
      const { medicine, batches } = stocks.find(({ key }) => key === productId) ?? {};
      const item = batches?.find((batch) => batch.qty >= qty && !isExpired(batch, day));
      if (!medicine || !item || clinicalProblem(medicine, horse, {})) return [];
      return horse.competition && isProhibited(medicine) ? [] : [{ kitItemId: item.id, qty: String(qty), series }];
    });
    const giving = { horseIds: [horseId], visitId, at, uses, key: id, serviceLineIds: { [horseId]: id } };
    return giveMedicines(read, giving).catch(unlessRefused);
  },
});

/** The quoted work is recorded even if the kit cannot supply it, as when an antibiotic's batch has no number. */
function unlessRefused(error: unknown): never[] {
  if (error instanceof Refusal) return [];
  throw error;
}

interface Work {
  horseId: string;
  visitId?: string | undefined;
}

/** Work that is moved to a horse outside its visit brings that horse into the visit. */
const joinVisit = consequence({
  writes: ["appointment"],
  async run({ previous, next }: { previous?: Work; next?: Work }, { read }) {
    if (!previous || !next?.visitId || previous.horseId === next.horseId) return [];
    const { horseId, visitId } = next;
    const stop = await stopOfHorse(read, visitId, previous.horseId);
    if (!stop || (await stopOfHorse(read, visitId, horseId))) return [];
    const { start, status, durationMin, assigneeId, type } = stop.appointments[0];
    const id = derivedId("joined", visitId, horseId);
    return [create("appointment", { id, horseId, visitId, start, status, durationMin, assigneeId, type })];
  },
});

export const visitsRules: RuleBook = {
  serviceLine: {
    consequences: {
      dropStartedProtocols,
      startProtocols,
      giveQuotedMedicines,
      chargeDosesWithService,
      joinVisit,
      shareFees,
    },
  },
  treatment: { consequences: { joinVisit, moveServiceWithDose } },
};
