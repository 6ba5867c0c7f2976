import { sortBy } from "../common/lists";
import { fold } from "../common/search";
import type { Day } from "../common/time";
import { papersOfAct } from "../kit/giving/papers";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { embryoBank, embryosOfFlush } from "./bank/embryos";
import { ordersAtHand } from "./bank/orders";
import { linesOfEvent, usualCharge } from "./entries/charging";
import { dosesOfEvent } from "./entries/parts";
import { EMBRYO_BANK, isOpenOrder, LACKING_OUTCOME, lacksOutcome, OPEN_ORDERS, strawGroup } from "./groups";
import { cyclesOf, eventsOfMare, inOrder, payerOf, type ReproEvent } from "./mares/cycles";

export const findBreedingEvent = (read: Reader, horseId: string, id: string) =>
  read.get("reproEvent", id, horseGroup(horseId));

/** The checks and foalings whose outcome the vet has yet to say, oldest first, each with its mare. */
export const eventsLackingOutcome = async (read: Reader) =>
  Promise.all(
    inOrder(await read.list("reproEvent", LACKING_OUTCOME)).map(async (event) => ({
      event,
      mare: await read.get("horse", event.mareId ?? ""),
    })),
  );

/** Oldest first, without those entered in error. */
export const eventsOfStallion = async (read: Reader, stallionId: string) =>
  inOrder(await read.list("reproEvent", horseGroup(stallionId)));

export const findEmbryo = (read: Reader, donorId: string, id: string) => read.get("embryo", id, horseGroup(donorId));

export const embryosOfDonor = (read: Reader, donorId: string) => read.list("embryo", horseGroup(donorId));

export const embryosInBank = (read: Reader) => read.list("embryo", EMBRYO_BANK);

export const openSemenOrders = (read: Reader) => read.list("semenOrder", OPEN_ORDERS);

export const semenOrdersOfMare = (read: Reader, mareId: string) => read.list("semenOrder", horseGroup(mareId));

export const openSemenOrdersOfMare = async (read: Reader, mareId: string) =>
  (await semenOrdersOfMare(read, mareId)).filter(isOpenOrder);

/** Newest first. */
export const strawMovementsOfLot = async (read: Reader, lotId: string) =>
  sortBy(await read.list("strawMovement", strawGroup(lotId)), ({ at }) => at, "desc");

export const findStudTest = (read: Reader, stallionId: string, id: string) =>
  read.get("studTest", id, horseGroup(stallionId));

export const studTestsOfStallion = (read: Reader, stallionId: string) => read.list("studTest", horseGroup(stallionId));

/** The horses that can be a dam or a sire: the active ones of that sex or of no recorded sex, by name. */
export const activeHorsesOfSex = async (read: Reader, sex: "mare" | "stallion") =>
  sortBy(
    (await read.list("horse")).filter((horse) => horse.status === "active" && (horse.sex ?? sex) === sex),
    ({ name }) => fold(name),
  );

/** What a breeding form opens with. Undefined if the horse is missing, or `eventId` is not an event of this kind. */
export async function breedingFormContext(
  read: Reader,
  { horseId, kind, eventId }: { horseId: string; kind: ReproEvent["kind"]; eventId?: string },
  today: Day,
) {
  const horse = await read.get("horse", horseId);
  const existing = eventId ? await findBreedingEvent(read, horseId, eventId) : undefined;
  if (!horse || (eventId && existing?.kind !== kind)) return undefined;
  const earlier = (await eventsOfMare(read, horseId)).filter(({ at }) => !existing || at < existing.at);
  const [charged, doses] = existing
    ? [await linesOfEvent(read, existing), await dosesOfEvent(read, existing)]
    : [[], []];
  return {
    ...{ kind, horse, existing, earlier, charged, doses },
    papers: await papersOfAct(read, doses, ...charged),
    usual: await usualCharge(read, horse, kind),
    payerId: payerOf(cyclesOf(earlier).at(-1)),
    order: (await ordersAtHand(read, horseId, today))[0],
    unreadResult: existing && lacksOutcome(existing) ? existing.result : undefined,
    found: existing ? await embryosOfFlush(read, existing) : [],
    bank: kind === "transfer" ? await embryoBank(read) : [],
  };
}
