import { addDays, dayOf, type Instant, instantAt } from "@equine/domain/common/time";
import { update } from "@equine/domain/model/writes";
import { ringOf, ringReasons } from "@equine/domain/records/ring";
import type { ClinicTransaction } from "../data/clinicTransaction";

/** Brings each horse's `statusRing` up to date, and returns the midnight at which it may go stale. */
export async function refreshRings(transaction: ClinicTransaction): Promise<Instant> {
  const { timeZone } = await transaction.clinic();
  const today = dayOf(transaction.now, timeZone);
  const reasons = await ringReasons(transaction.read, today);
  const writes = (await transaction.read.list("horse")).flatMap((horse) => {
    const statusRing = ringOf(reasons.get(horse.id));
    return statusRing === horse.statusRing ? [] : [update("horse", horse, { statusRing })];
  });
  await transaction.writeTrusted(writes);
  return instantAt(addDays(today, 1), "00:00", timeZone);
}
