// One save: the event, its charge, the straws or embryos that it moves, and the order that it uses up.
import { newId } from "../../common/ids";
import { Refusal } from "../../common/refusal";
import { type Day, dayOf } from "../../common/time";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { create, createOrUpdate, type Patch, remove, update, type Write } from "../../model/writes";
import { flushesOf } from "../bank/embryos";
import { ordersAtHand } from "../bank/orders";
import { foalingId } from "../ids";
import { cyclesOf, eventsOfMare, type ReproEvent, stallionKey } from "../mares/cycles";
import { type Charge, chargeWrites } from "./charging";
import { unusualFindingIn } from "./unusualFindings";

async function freeFoalingId(read: Reader, mareId: string, day: Day): Promise<string> {
  for (let attempt = 0; ; attempt++) {
    const id = foalingId(mareId, day, attempt);
    if (!(await read.get("reproEvent", id, horseGroup(mareId)))) return id;
  }
}

/** Straw movements are never edited, so correcting an insemination returns its straws and then takes the right ones. */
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
  charge?: Charge;
  /** The user has seen the warning about an unusual finding, and says that the entry is right. */
  confirmed?: boolean;
  /** What a flush found, beyond the embryos already on record. */
  embryos?: Patch<"embryo">[];
}

/** The event's own write comes first. */
export async function recordEvent(read: Reader, entry: Entry, timeZone: string): Promise<Write[]> {
  const { horse, existing, charge, confirmed, embryos = [] } = entry;
  const { kind, at, method } = entry.fields;
  const day = dayOf(at, timeZone);
  const id = existing?.id ?? (kind === "foaling" ? await freeFoalingId(read, horse.id, day) : newId());
  const fields = { ...entry.fields, id, [kind === "stallionCollection" ? "stallionId" : "mareId"]: horse.id };
  const event = { ...existing, ...fields } as ReproEvent;
  const others = (await eventsOfMare(read, horse.id)).filter((other) => other.id !== id);
  const unusual = !confirmed && existing?.at !== at && (await unusualFindingIn(read, event, others, timeZone));
  if (unusual) throw new Refusal({ ...unusual, field: "confirmed" });

  const { id: flushId, ...flush } = flushesOf(cyclesOf([...others, event])).find((each) => each.id === id) ?? {};
  const writes = [
    createOrUpdate("reproEvent", existing, fields),
    ...strawWrites(existing?.semen, event.semen, horse.name),
    ...embryos.map((embryo) => create("embryo", { ...embryo, ...flush, flushId, horseId: horse.id })),
  ];
  if (existing) return writes;

  const orders = method === "ai_chilled" ? await ordersAtHand(read, horse.id, day) : [];
  const order = orders.find((each) => stallionKey(each) === stallionKey(event));
  if (order) writes.push(update("semenOrder", order, { status: "semen_used" }));
  return charge ? [...writes, ...(await chargeWrites(read, horse, event, charge))] : writes;
}

export const withdrawEvent = (event: ReproEvent, horse: Stored<"horse">): Write[] => [
  event.kind === "foaling" ? update("reproEvent", event, { enteredInError: true }) : remove("reproEvent", event),
  ...strawWrites(event.semen, undefined, horse.name),
];
