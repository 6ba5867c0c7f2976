// The check that ends the simulation and every journey.
import { explainFault } from "@equine/domain/agreement/faults";
import { faultsOnDevice } from "@equine/domain/agreement/rules";
import { Snapshot } from "@equine/domain/agreement/snapshot";
import { META_KEY } from "@equine/sync/deviceState";
import { Replica } from "@equine/sync/replica";
import { checkEveryClinic } from "../src/agreement/check";

/** In words, what `equine-clinic check` would find. */
export async function faultsOnServer({ services }) {
  const found = [];
  for await (const { faults } of checkEveryClinic(services.db)) found.push(...faults.map(explainFault));
  return found;
}

/** In words, what is wrong with the records that one store has on disk. A download that is under way is not judged. */
export async function faultsInStorage(storage) {
  const { viewer, cursor, progress, sweepBefore } = JSON.parse((await storage.read(META_KEY)) ?? "{}");
  if (!cursor || progress !== undefined || sweepBefore !== undefined) return [];
  const held = new Snapshot((await new Replica(storage).everyRecord()).values());
  return (await faultsOnDevice(held, viewer)).map(explainFault);
}
