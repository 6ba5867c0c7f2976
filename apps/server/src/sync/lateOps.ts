import { mayWriteEntity } from "@equine/domain/engine/access";
import { broughtUpToDate, type SentWrite } from "@equine/domain/engine/lateWrites";
import { mergePolicyOf } from "@equine/domain/registry/mergeBook";
import type { ClinicTransaction } from "../data/clinicTransaction";

/** The op as it is to be applied today, and what its sender must be told about that. */
export async function catchUpOp<Op extends SentWrite>(transaction: ClinicTransaction, sent: Op) {
  const { read, viewer } = transaction;
  const { entity, op, payload } = sent;
  const revives = op === "update" && mayWriteEntity(viewer, entity) && mergePolicyOf(entity)?.isRevivedBy?.(payload);
  if (revives && !(await read.findAnywhere(entity, payload.id)))
    await transaction.writeTrusted([{ entity, op: "restore", payload: { id: payload.id } }]);
  return broughtUpToDate(read, sent, viewer);
}
