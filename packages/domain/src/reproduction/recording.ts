// One save: the event, its charge, the straws or embryos that it moves, and the order that it uses up.
import { z } from "zod";
import { recordService } from "../billing/serviceEntry";
import { type StarterKey, starterItemId } from "../clinic/starterCatalog";
import * as field from "../common/fields";
import { newId } from "../common/ids";
import { filterKeys, sortBy, unique } from "../common/lists";
import { parseOrRefuse, type Problem, Refusal } from "../common/refusal";
import { addDays, dayOf, type Instant, instantAt } from "../common/time";
import type { Stored } from "../model/entities";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { create, createOrUpdate, isBlank, type Patch, remove, update, type Write } from "../model/writes";
import { visitIdOf } from "../schedule/stops";
import {
  cyclesOf,
  eventsOfMare,
  GESTATION,
  largestFollicle,
  lengthOf,
  type ReproEvent,
  siringOf,
  stallionKey,
  synchronyOf,
} from "./cycles";
import { chargeLineId, foalingId } from "./ids";

const LARGEST_USUAL_FOLLICLE_MM = 70;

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

/** Reads a form's values. What is empty or unticked is left out. */
export const readTyped = <Schema extends z.ZodObject>(schema: Schema, values: Record<string, unknown>) =>
  parseOrRefuse(
    schema,
    filterKeys(values, (name, value) => name in schema.shape && !isBlank(value) && value !== false),
  );

export function readMoment(values: { day: string; time: string }, timeZone: string): Instant {
  const { day, time } = readTyped(z.object({ day: field.day, time: field.time }), values);
  return instantAt(day, time, timeZone);
}

/** The catalogue's service for this kind of event, at the tier that this horse was last charged. */
export async function usualCharge(read: Reader, horse: Stored<"horse">, kind: ReproEvent["kind"]) {
  const item = await read.get("catalogItem", starterItemId(horse.clinicId, SERVICES[kind]));
  const lines = await read.list("serviceLine", horseGroup(horse.id));
  const last = sortBy(lines, ({ at }) => at).findLast(({ catalogItemId }) => catalogItemId === item?.id);
  return item && { item, tier: last?.tier ?? 1 };
}

export async function openVisitOf(read: Reader, horseId: string): Promise<string | undefined> {
  const open = (await read.list("appointment", horseGroup(horseId))).find(({ status }) => status === "in_progress");
  return open && visitIdOf(open);
}

/** The recipient's latest ovulation against an embryo of this age, transferred at this moment. */
export function synchronyFor(events: readonly ReproEvent[], at: Instant, ageDays: number, timeZone: string) {
  const [ovulation] = cyclesOf(events.filter((event) => event.at < at)).at(-1)?.ovulations ?? [];
  return ovulation && synchronyOf(dayOf(ovulation.seenAt, timeZone), addDays(dayOf(at, timeZone), -ageDays));
}

/** What is possible but odd enough to ask about. */
function doubtAbout(event: ReproEvent, others: ReproEvent[], timeZone: string): Problem | undefined {
  const cycle = cyclesOf([...others, event]).find(({ events }) => events.includes(event));
  const days = event.kind === "foaling" && cycle ? lengthOf(cycle, timeZone) : undefined;
  if (days !== undefined && (days < GESTATION.earliest || days > GESTATION.latest)) {
    return { code: "unusual_gestation", params: { days } };
  }
  if (event.kind === "insemination" && unique(cycle?.breedings.map(stallionKey) ?? []).length > 1) {
    return { code: "unusual_second_stallion" };
  }
  if (event.embryoTransfer && synchronyFor(others, event.at, event.embryoTransfer.ageDays, timeZone)?.fit === "unfit") {
    return { code: "unusual_synchrony" };
  }
  return largestFollicle(event) > LARGEST_USUAL_FOLLICLE_MM ? { code: "unusual_follicle" } : undefined;
}

async function freeFoalingId(read: Reader, mareId: string, day: string): Promise<string> {
  for (let attempt = 0; ; attempt++) {
    const id = foalingId(mareId, day, attempt);
    if (!(await read.get("reproEvent", id, horseGroup(mareId)))) return id;
  }
}

/** The ledger only grows, so a corrected insemination gives back its straws and takes the right ones. */
function strawWrites(before: ReproEvent["semen"], after: ReproEvent["semen"], note: string): Write[] {
  if (before?.lotId === after?.lotId && before?.straws === after?.straws) return [];
  const move = (semen: ReproEvent["semen"], reason: "straws_in" | "straws_used") =>
    semen?.lotId && semen.straws
      ? [create("strawMovement", { semenLotId: semen.lotId, qty: semen.straws, reason, note })]
      : [];
  return [...move(before, "straws_in"), ...move(after, "straws_used")];
}

export interface Entry {
  /** The mare, or the stallion of a collection. */
  horse: Stored<"horse">;
  /** The event being corrected. */
  existing?: ReproEvent;
  fields: Partial<ReproEvent> & Pick<ReproEvent, "kind" | "at">;
  charge?: { tier: number; unitPrice?: string; payerId?: string };
  /** The user has seen the doubt about it, and it is right. */
  confirmed?: boolean;
  /** What a flush found. */
  embryos?: Patch<"embryo">[];
}

export async function recordEvent(read: Reader, entry: Entry, timeZone: string): Promise<Write[]> {
  const { horse, existing, charge, confirmed, embryos = [] } = entry;
  const { kind, at, method } = entry.fields;
  const id = existing?.id ?? (kind === "foaling" ? await freeFoalingId(read, horse.id, dayOf(at, timeZone)) : newId());
  const fields = { ...entry.fields, id, [kind === "stallionCollection" ? "stallionId" : "mareId"]: horse.id };
  const event = { ...existing, ...fields } as ReproEvent;
  const others = (await eventsOfMare(read, horse.id)).filter((other) => other.id !== id);
  const doubt = !confirmed && existing?.at !== at && doubtAbout(event, others, timeZone);
  if (doubt) throw new Refusal({ ...doubt, field: "confirmed" });

  const writes = [
    createOrUpdate("reproEvent", existing, fields),
    ...strawWrites(existing?.semen, event.semen, horse.name),
  ];
  if (existing) return writes;

  const cycle = cyclesOf(others.filter((other) => other.at <= at)).at(-1);
  const { stallionId, stallionName } = (cycle && siringOf(cycle)) ?? {};
  for (const embryo of embryos) {
    writes.push(create("embryo", { ...embryo, horseId: horse.id, flushId: id, at, stallionId, stallionName }));
  }
  const orders = method === "ai_chilled" ? await read.list("semenOrder", horseGroup(horse.id)) : [];
  const order = orders.find(
    (each) => ["semen_ordered", "semen_arrived"].includes(each.status) && stallionKey(each) === stallionKey(event),
  );
  if (order) writes.push(update("semenOrder", order, { status: "semen_used" }));

  const usual = charge && (await usualCharge(read, horse, kind));
  if (!charge || !usual) return writes;
  const { tier, unitPrice, payerId } = charge;
  const line = {
    id: chargeLineId(id),
    horseId: horse.id,
    at,
    tier,
    unitPrice,
    visitId: await openVisitOf(read, horse.id),
  };
  const payers = payerId ? [{ clientId: payerId, percent: 100 }] : undefined;
  return [...writes, ...recordService(usual.item, { ...line, payers })];
}

export const withdrawEvent = (event: ReproEvent, horse: Stored<"horse">): Write[] => [
  event.kind === "foaling" ? update("reproEvent", event, { enteredInError: true }) : remove("reproEvent", event),
  ...strawWrites(event.semen, undefined, horse.name),
];
