import { keyOf } from "@equine/domain/model/entities";
import { checksumOf } from "./checksum";
import type { ClinicStore } from "./clinicStore";
import { Overtaken } from "./deviceState";
import { MOST_GROUPS_PER_CHECK } from "./protocol";
import type { Transport } from "./transport";

/** Compares with the server what screens have read and `checked` does not list yet, and replaces whatever differs. */
export async function healDrift(store: ClinicStore, transport: Transport, checked: Set<string>): Promise<void> {
  const { state } = store;
  const { meta } = state;
  const unchecked = [...store.groupsRead]
    .flatMap(([group, entities]) => entities.map((entity) => ({ entity, group })))
    .filter(({ entity, group }) => !checked.has(keyOf(entity, group)))
    .slice(0, MOST_GROUPS_PER_CHECK);
  if (!meta.cursor || unchecked.length === 0) return;

  const sums = await Promise.all(
    unchecked.map(async (each) => ({
      ...each,
      checksum: checksumOf((await state.replica.records(each.entity, each.group)).values()),
    })),
  );
  const { compared, repairs } = await transport.verify(meta.cursor, sums);
  if (!compared) return;
  if (repairs.length > 0) {
    await state.inTurn(async () => {
      if (state.meta !== meta) throw new Overtaken();
      const sequence = meta.sequence + 1;
      await state.commit([await state.replica.repair(repairs, sequence)], { ...meta, sequence });
    });
  }
  for (const { entity, group } of unchecked) checked.add(keyOf(entity, group));
}
