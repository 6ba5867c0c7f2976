import type { MergeRequest } from "@equine/domain/directory/merging";
import { planMerge } from "@equine/domain/engine/merging";
import { withIdsReplaced } from "@equine/domain/model/merging";
import type { ClinicTransaction } from "../data/clinicTransaction";
import { reviseRights } from "./sharedHorses";

/** Stages the domain's plan, and gives the kept record to whoever had the duplicate. */
export async function mergeRecords(transaction: ClinicTransaction, request: MergeRequest): Promise<void> {
  const { keptId, mergedId } = request;
  const plan = await planMerge(transaction.read, request, transaction.now);
  if (!plan) return;
  for (const change of plan.changes) transaction.read.stage(change);
  await reviseRights(transaction, (rights) =>
    rights.clientId === mergedId || rights.horseIds.includes(mergedId)
      ? withIdsReplaced(rights, new Map([[mergedId, keptId]]))
      : undefined,
  );
  await transaction.writeTrusted([plan.record]);
}
