// One save: the event, its charge, the straws or embryos that it moves, and the order that it uses up.
import { derivedId, newId } from "../../common/ids";
import { Refusal, refuse } from "../../common/refusal";
import { type Day, dayOf } from "../../common/time";
import { giveMedicines, type MedicineUse } from "../../kit/giving/giving";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { asAct, create, createOrUpdate, type Patch, remove, restore, update, type Write } from "../../model/writes";
import { openVisitOf } from "../../schedule/stops";
import { embryosOfFlush, flushesOf } from "../bank/embryos";
import { orderUsedBy } from "../bank/orders";
import { strawWrites } from "../bank/semen";
import { seasonGroup } from "../groups";
import { foalingId } from "../ids";
import { cyclesOf, eventsOfMare, type ReproEvent, stallionKey } from "../mares/cycles";
import { type Charge, chargeWrites } from "./charging";
import { unusualFindingIn } from "./unusualFindings";

/** The year's first id may be held by an earlier foaling of hers, or by one that was moved from her to another mare. */
async function freeFoalingId(read: Reader, mareId: string, day: Day): Promise<string> {
  const year = Number(day.slice(0, 4));
  const groups = [horseGroup(mareId), ...[year - 1, year, year + 1].map(seasonGroup)];
  for (let attempt = 0; ; attempt++) {
    const id = foalingId(mareId, day, attempt);
    if (!(await Promise.all(groups.map((group) => read.get("reproEvent", id, group)))).some(Boolean)) return id;
  }
}

export interface Entry {
  /** The mare, or the stallion of a collection. */
  horse: Stored<"horse">;
  /** The event being corrected. */
  existing?: ReproEvent;
  fields: Partial<ReproEvent> & Pick<ReproEvent, "kind" | "at">;
  /** Null for no charge. A correction that leaves it out keeps the charge as it is. */
  charge?: Charge | null;
  /** The user has seen the warning about an unusual finding, and says that the entry is right. */
  confirmed?: boolean;
  /** The doses to add to it. */
  medicines?: readonly MedicineUse[];
  /** What a flush found, beyond the embryos already on record. */
  embryos?: Patch<"embryo">[];
  /** The embryos on record that a corrected flush did not find after all. */
  mistakenEmbryoIds?: readonly string[];
}

/** Ids are derived, so two phones that correct a flush alike add one embryo between them. */
function newEmbryoIds(flushId: string, held: readonly { id: string }[], count: number): string[] {
  const ids = Array.from({ length: held.length + count }, (_, index) => derivedId("embryo", flushId, String(index)));
  return ids.filter((id) => !held.some((embryo) => embryo.id === id));
}

/** Records an event or corrects one, with all its parts. A new event's own write comes first. */
export async function recordEvent(read: Reader, entry: Entry, timeZone: string): Promise<Write[]> {
  const { horse, existing, charge, confirmed, embryos = [], mistakenEmbryoIds = [] } = entry;
  const { kind, at } = entry.fields;
  const day = dayOf(at, timeZone);
  const id = existing?.id ?? (kind === "foaling" ? await freeFoalingId(read, horse.id, day) : newId());
  const fields = { ...entry.fields, id, [kind === "stallionCollection" ? "stallionId" : "mareId"]: horse.id };
  const event = { ...existing, ...fields } as ReproEvent;
  const others = (await eventsOfMare(read, horse.id)).filter((other) => other.id !== id);
  const unusual = !confirmed && existing?.at !== at && (await unusualFindingIn(read, event, others, timeZone));
  if (unusual) throw new Refusal({ ...unusual, field: "confirmed" });

  const { id: flushId, ...flush } = flushesOf(cyclesOf([...others, event])).find((each) => each.id === id) ?? {};
  const held = await embryosOfFlush(read, event);
  const embryoIds = newEmbryoIds(id, held, embryos.length);
  const isSameSemen = existing && existing.method === event.method && stallionKey(existing) === stallionKey(event);
  const semenOrderId = isSameSemen ? existing.semenOrderId : (await orderUsedBy(read, event, horse.id, day))?.id;
  const charges = charge === undefined ? [] : await chargeWrites(read, horse, event, charge, timeZone);
  const visitId = await openVisitOf(read, horse.id, at);
  const doses = await giveMedicines(read, {
    horseIds: [horse.id],
    visitId,
    at,
    eventId: id,
    uses: entry.medicines ?? [],
  });
  const own = createOrUpdate("reproEvent", existing, { ...fields, semenOrderId });
  const mistaken = held.filter((embryo) => mistakenEmbryoIds.includes(embryo.id));
  return [
    // A correction's consequences start from the parts as the vet has just left them.
    ...(existing ? [...charges, ...mistaken.map((embryo) => remove("embryo", embryo)), own] : [own, ...charges]),
    ...(await strawWrites(read, horse, existing, event)),
    ...embryos.map((embryo, index) =>
      create("embryo", { ...embryo, ...flush, id: embryoIds[index], flushId, horseId: horse.id }),
    ),
    // Doses that are added later were given even if the correction is refused, so they are an act of their own.
    ...(existing ? asAct(doses) : doses),
  ];
}

/** For an event that was entered on the wrong horse. Its parts follow by rule, and the tank's ledger names the right one. */
export async function moveEvent(read: Reader, id: string, fromId: string, horseId: string): Promise<Write[]> {
  const event = await read.get("reproEvent", id, horseGroup(fromId));
  const [from, to] = [await read.get("horse", fromId), await read.get("horse", horseId)];
  if (!event || !from || !to) return refuse("not_found");
  return [
    update("reproEvent", event, event.mareId ? { mareId: horseId } : { stallionId: horseId }),
    ...(await strawWrites(read, from, event, undefined)),
    ...(await strawWrites(read, to, undefined, event)),
  ];
}

/** Undoes an event. Its charges, embryos, bookings and foal go by rule, and its straws return to the tank. */
export async function withdrawEvent(read: Reader, { id }: ReproEvent, horse: Stored<"horse">): Promise<Write[]> {
  const event = await read.get("reproEvent", id, horseGroup(horse.id));
  return event ? [remove("reproEvent", event), ...(await strawWrites(read, horse, event, undefined))] : [];
}

/** Undoes `withdrawEvent`. */
export async function reinstateEvent(read: Reader, event: ReproEvent, horse: Stored<"horse">): Promise<Write[]> {
  if (await read.get("reproEvent", event.id, horseGroup(horse.id))) return [];
  return [restore("reproEvent", event), ...(await strawWrites(read, horse, undefined, event))];
}
