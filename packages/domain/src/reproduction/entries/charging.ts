// What a breeding record costs, and who pays for it.
import { amendService, recordService } from "../../billing/charges/serviceEntry";
import { priceAt } from "../../clinic/catalog";
import { type StarterKey, starterItemId } from "../../clinic/starterCatalog";
import { sortBy } from "../../common/lists";
import { refuse } from "../../common/refusal";
import { dayOf } from "../../common/time";
import { payersOn } from "../../directory/ownership";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import type { Reader, RuleContext } from "../../model/rules";
import { create, type Patch, remove, update, type Write } from "../../model/writes";
import { openVisitOf } from "../../schedule/stops";
import { chargeLineId, type Extra, EXTRAS } from "../ids";
import { patientOf, type ReproEvent } from "../mares/cycles";

const SERVICES = {
  cycle: "reproScan",
  insemination: "insemination",
  flush: "embryoFlush",
  transfer: "embryoTransfer",
  pregnancyCheck: "pregnancyCheck",
  foaling: "foaling",
  loss: "consultation",
  stallionCollection: "semenCollection",
} as const satisfies Record<ReproEvent["kind"], StarterKey>;

export interface Charge {
  tier: number;
  /** For a service that has no price yet. */
  unitPrice?: string;
  /** In place of the horse's owners, for whom it is empty. A correction that leaves it out keeps the payers. */
  payerId?: string;
}

/** The catalogue's service, at the tier that this horse was last charged for it. */
async function usualService(read: Reader, horse: Stored<"horse">, key: StarterKey) {
  const item = await read.get("catalogItem", starterItemId(horse.clinicId, key));
  const lines = await read.list("serviceLine", horseGroup(horse.id));
  const last = sortBy(lines, ({ at }) => at).findLast(({ catalogItemId }) => catalogItemId === item?.id);
  return item && { item, tier: last?.tier ?? 1 };
}

export const usualCharge = (read: Reader, horse: Stored<"horse">, kind: ReproEvent["kind"]) =>
  usualService(read, horse, SERVICES[kind]);

/** The work noted on a scan or a check that is a service of its own. */
export const extrasOf = ({ actions = [], reduced }: { actions?: readonly string[]; reduced?: boolean }): Extra[] => [
  ...(["lavage", "caslick"] as const).filter((action) => actions.includes(action)),
  ...(reduced ? (["twinReduction"] as const) : []),
];

/** One with no `price` in the catalogue cannot be charged. */
export async function extraCharges(read: Reader, horse: Stored<"horse">, extras: readonly Extra[]) {
  const found = await Promise.all(extras.map((extra) => usualService(read, horse, extra)));
  return extras.flatMap((extra, at) => {
    const usual = found[at];
    return usual && !usual.item.archived ? [{ ...usual, extra, price: priceAt(usual.item, usual.tier) }] : [];
  });
}

type Line = Stored<"serviceLine">;

const extrasOfEvent = (event: ReproEvent | undefined) => extrasOf({ ...event?.scan, ...event?.pregnancyCheck });
const stands = (event: ReproEvent | undefined): event is ReproEvent => event !== undefined && !event.enteredInError;

/** The ids under which an event's own service and its extras are charged, if they are. */
export const lineIdsOf = (event: ReproEvent): string[] =>
  [undefined, ...extrasOfEvent(event)].map((extra) => chargeLineId(event.id, extra));

const lineOf = (read: Reader, event: ReproEvent, extra?: Extra) =>
  read.get("serviceLine", chargeLineId(event.id, extra), horseGroup(patientOf(event)));

/** What an event is charged: its own service first, then its extras. */
export const linesOfEvent = async (read: Reader, event: ReproEvent): Promise<Line[]> =>
  (await Promise.all([undefined, ...EXTRAS].map((extra) => lineOf(read, event, extra)))).filter((line) => !!line);

/** The one client who pays for a line in place of the horse's owner, if there is one. */
export const otherPayerOf = ({ payers: [first, ...rest] }: Line, horse: Stored<"horse">): string | undefined =>
  rest.length === 0 && first?.clientId !== horse.clientId ? first?.clientId : undefined;

/** The lines that a correction or an undo leaves with no work behind them. */
async function linesDropped(read: Reader, previous: ReproEvent, next: ReproEvent | undefined): Promise<Line[]> {
  if (!stands(next)) return stands(previous) ? linesOfEvent(read, previous) : [];
  const dropped = extrasOfEvent(previous).filter((extra) => !extrasOfEvent(next).includes(extra));
  return (await Promise.all(dropped.map((extra) => lineOf(read, previous, extra)))).filter((line) => !!line);
}

/** Invoiced work is taken back by a corrective invoice first. */
export async function requireUninvoiced(read: Reader, previous: ReproEvent, next: ReproEvent | undefined) {
  if ((await linesDropped(read, previous, next)).some(({ invoiceId }) => invoiceId)) refuse("already_invoiced");
}

/** A charge that went to another horse by itself would no longer follow its event's corrections, or go with it. */
export async function requireWithItsEvent(next: Line, previous: Line | undefined, { read }: RuleContext) {
  if (!previous || previous.horseId === next.horseId) return;
  const events = await read.list("reproEvent", horseGroup(previous.horseId));
  if (events.some((event) => lineIdsOf(event).includes(next.id))) refuse("follows_breeding_record", "horseId");
}

async function extraLines(
  read: Reader,
  horse: Stored<"horse">,
  { id, at }: ReproEvent,
  extras: readonly Extra[],
  { visitId, payers }: Pick<Patch<"serviceLine">, "visitId" | "payers">,
) {
  const line = { horseId: horse.id, at, visitId, payers };
  return (await extraCharges(read, horse, extras)).flatMap(({ extra, item, tier, price }) =>
    price
      ? create("serviceLine", { ...line, id: chargeLineId(id, extra), catalogItemId: item.id, tier, unitPrice: price })
      : [],
  );
}

/** An event's charges follow its date and its extras, and go with it. One that is not charged gains no charge. */
export const matchBreedingCharges = consequence({
  writes: ["serviceLine"],
  async run({ previous, next }: Transition<"reproEvent">, { read }) {
    if (!previous) return [];
    // The lines of a moved event are with its new horse by now.
    const dropped = await linesDropped(read, next ? { ...previous, mareId: patientOf(next) } : previous, next);
    const removals = dropped.filter(({ invoiceId }) => !invoiceId).map((line) => remove("serviceLine", line));
    if (!stands(next)) return removals;
    const kept = (await linesOfEvent(read, next)).filter(({ id }) => !dropped.some((line) => line.id === id));
    const horse = kept[0] && (await read.get("horse", kept[0].horseId));
    if (!kept[0] || !horse) return removals;
    const added = extrasOfEvent(next).filter(
      (extra) =>
        !extrasOfEvent(previous).includes(extra) && !kept.some(({ id }) => id === chargeLineId(next.id, extra)),
    );
    const redated = kept.filter(({ invoiceId }) => !invoiceId && next.at !== previous.at);
    return [
      ...removals,
      ...redated.map((line) => update("serviceLine", line, { at: next.at })),
      ...(await extraLines(read, horse, next, added, kept[0])),
    ];
  },
});

/** Charges an event, or changes the tier or the payer of the charge that it has. Null makes it free. */
export async function chargeWrites(
  read: Reader,
  horse: Stored<"horse">,
  event: ReproEvent,
  charge: Charge | null,
  timeZone: string,
): Promise<Write[]> {
  const lines = await linesOfEvent(read, event);
  if (!charge) return lines.map((line) => remove("serviceLine", line));
  const { tier, unitPrice, payerId } = charge;
  const payers = payerId
    ? [{ clientId: payerId, percent: 100 }]
    : payersOn(horse, await read.list("ownershipShare"), dayOf(event.at, timeZone));
  const item = (await usualCharge(read, horse, event.kind))?.item;
  if (lines.length > 0) {
    const repaid = payerId === undefined ? {} : { payers };
    return lines.flatMap((line) =>
      line.id === chargeLineId(event.id) && line.tier !== tier
        ? amendService(line, item, { tier, unitPrice, ...repaid })
        : update("serviceLine", line, repaid),
    );
  }
  const shared = { visitId: await openVisitOf(read, horse.id, event.at), payers };
  const own = { ...shared, id: chargeLineId(event.id), horseId: horse.id, at: event.at, tier, unitPrice };
  return [
    ...(item ? recordService(item, own) : []),
    ...(await extraLines(read, horse, event, extrasOfEvent(event), shared)),
  ];
}
