// What a breeding record costs, and who pays for it.
import { recordService } from "../../billing/charges/serviceEntry";
import { priceAt } from "../../clinic/catalog";
import { type StarterKey, starterItemId } from "../../clinic/starterCatalog";
import { sortBy } from "../../common/lists";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import type { Write } from "../../model/writes";
import { openVisitOf } from "../../schedule/stops";
import { chargeLineId, type Extra } from "../ids";
import type { ReproEvent } from "../mares/cycles";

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
  /** In place of the horse's owners. */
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

export async function chargeWrites(read: Reader, horse: Stored<"horse">, event: ReproEvent, charge: Charge) {
  const { id, kind, at, scan, pregnancyCheck } = event;
  const { tier, unitPrice, payerId } = charge;
  const line = {
    horseId: horse.id,
    at,
    visitId: await openVisitOf(read, horse.id, at),
    payers: payerId ? [{ clientId: payerId, percent: 100 }] : undefined,
  };
  const usual = await usualCharge(read, horse, kind);
  const writes: Write[] = usual ? recordService(usual.item, { ...line, id: chargeLineId(id), tier, unitPrice }) : [];
  for (const each of await extraCharges(read, horse, extrasOf({ ...scan, ...pregnancyCheck }))) {
    if (each.price)
      writes.push(...recordService(each.item, { ...line, id: chargeLineId(id, each.extra), tier: each.tier }));
  }
  return writes;
}
