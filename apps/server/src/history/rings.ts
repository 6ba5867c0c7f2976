import { unique } from "@equine/domain/common/lists";
import { addDays, dayOf, instantAt } from "@equine/domain/common/time";
import type { StagedChange } from "@equine/domain/engine/staging";
import { RING_SOURCES, ringOf, ringReasons } from "@equine/domain/history/ring";
import { update } from "@equine/domain/model/writes";
import type { ClinicTransaction } from "../data/clinicTransaction";

/** The horses whose ring a change may have altered. */
function horsesAffectedBy({ entity, id, previous, next }: StagedChange): string[] {
  if (entity === "horse") return previous && previous.status !== next?.status ? [id] : [];
  const sources: readonly string[] = RING_SOURCES;
  return sources.includes(entity) ? [previous, next].flatMap((record) => (record ? String(record.horseId) : [])) : [];
}

async function affectedHorses({ read, stored }: ClinicTransaction) {
  const ids = unique(read.changes.flatMap(horsesAffectedBy));
  await stored.prefetch(ids.map((id) => ({ entity: "horse", id })));
  return (await Promise.all(ids.map((id) => read.get("horse", id)))).filter((horse) => horse !== undefined);
}

/** Brings `statusRing` up to date: on the horses that this transaction touched, and on all of them once a day. */
export async function refreshRings(transaction: ClinicTransaction): Promise<void> {
  const { read, counter, now } = transaction;
  const some = counter.refresh_at <= now ? undefined : await affectedHorses(transaction);
  if (some?.length === 0) return;
  const { timeZone } = await transaction.clinic();
  const today = dayOf(now, timeZone);
  const reasons = await ringReasons(read, today, some);
  const writes = (some ?? (await read.list("horse"))).flatMap((horse) => {
    const statusRing = ringOf(reasons.get(horse.id));
    return statusRing === horse.statusRing ? [] : [update("horse", horse, { statusRing })];
  });
  await transaction.writeTrusted(writes);
  counter.refresh_at = instantAt(addDays(today, 1), "00:00", timeZone);
}
