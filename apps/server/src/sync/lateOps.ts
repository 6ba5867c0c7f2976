import type { Problem } from "@equine/domain/common/refusal";
import { mayWriteEntity } from "@equine/domain/engine/access";
import { idsIn } from "@equine/domain/engine/dependents";
import { broughtUpToDate, type SentWrite } from "@equine/domain/engine/lateWrites";
import { REFERABLE, type Row } from "@equine/domain/model/declaration";
import type { EntityName } from "@equine/domain/model/entities";
import { mergePolicyOf } from "@equine/domain/registry/mergeBook";
import type { ClinicTransaction } from "../data/clinicTransaction";

/**
 * Restores each horse, client or yard that a new record names and that a colleague has deleted, thinking it unused.
 * Otherwise the work done on that horse would be refused.
 */
async function bringBackNamedBy(
  transaction: ClinicTransaction,
  entity: EntityName,
  fields: Record<string, unknown>,
  visited = new Set<string>(),
): Promise<Problem[]> {
  const { read, viewer, deletions } = transaction;
  const flags: Problem[] = [];
  for (const target of REFERABLE.filter((each) => mayWriteEntity(viewer, each))) {
    for (const id of idsIn(target, { entity, record: fields as Row })) {
      if (visited.has(id) || (await read.findAnywhere(target, id))) continue;
      visited.add(id);
      const [deleted] = (await deletions.find(target, id)) ?? [];
      if (!deleted) continue;
      flags.push(...(await bringBackNamedBy(transaction, target, deleted.record, visited)));
      const restored = await transaction.write({ entity: target, op: "restore", payload: { id } });
      flags.push({ code: "brought_back", params: { name: String(deleted.record.name) } }, ...restored.flags);
    }
  }
  return flags;
}

/** The op as it is to be applied today, and what its sender must be told about that. */
export async function catchUpOp<Op extends SentWrite & { stamp?: number | undefined }>(
  transaction: ClinicTransaction,
  sent: Op,
) {
  const { read, viewer } = transaction;
  const { entity, op, payload } = sent;
  const revives = op === "update" && mayWriteEntity(viewer, entity) && mergePolicyOf(entity)?.isRevivedBy?.(payload);
  if (revives && !(await read.findAnywhere(entity, payload.id)))
    await transaction.writeTrusted([{ entity, op: "restore", payload: { id: payload.id } }]);
  const late = await broughtUpToDate(read, sent, viewer);
  // Only a device stamps its ops. A script has signal, and is told that what it names has been deleted.
  if (op === "create" && sent.stamp !== undefined && mayWriteEntity(viewer, entity))
    late.flags.push(...(await bringBackNamedBy(transaction, entity, late.write.payload)));
  return late;
}
