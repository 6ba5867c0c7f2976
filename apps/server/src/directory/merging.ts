import { chargeId } from "@equine/domain/billing/charges/serviceLines";
import { taxProfileId } from "@equine/domain/billing/taxes";
import { refuse } from "@equine/domain/common/refusal";
import { mergedHorse, mergedRecord, type mergeRequest, withIdsReplaced } from "@equine/domain/directory/merging";
import type { Row } from "@equine/domain/model/declaration";
import type { EntityName, Stored } from "@equine/domain/model/entities";
import { create } from "@equine/domain/model/writes";
import type { z } from "zod";
import type { ClinicTransaction } from "../data/clinicTransaction";
import { reviseRights } from "./sharedHorses";

/**
 * A merge does not rewrite these. The audit log must keep the ids as they were, and memberships are changed separately,
 * together with their grants.
 */
const LEFT_ALONE = ["auditLog", "membership"];

/** Every record that names this id anywhere, so that an entity added later cannot be forgotten. */
async function naming({ db, clinicId, stored }: ClinicTransaction, id: string) {
  const rows = await db
    .selectFrom("records")
    .select(["entity", "id", "data"])
    .where("clinic_id", "=", clinicId)
    .where("entity", "not in", LEFT_ALONE)
    .where("data", "like", `%${id}%`)
    .execute();
  const found = rows.map((row) => ({
    entity: row.entity as EntityName,
    id: row.id,
    record: JSON.parse(row.data!) as Row,
  }));
  await stored.prefetch(found);
  return found;
}

/**
 * Moves everything of the duplicate to the kept record and deletes the duplicate. No rule runs, since no work is done
 * or billed again: only ids change, and an invoice's hashes cover none of them.
 */
export async function mergeRecords(
  transaction: ClinicTransaction,
  { entity, keptId, mergedId }: z.output<typeof mergeRequest>,
): Promise<void> {
  const { read } = transaction;
  if (keptId === mergedId) refuse("merge_with_itself", "mergedId");
  if ((await read.list("recordMerge")).some((done) => done.keptId === keptId && done.mergedId === mergedId)) return;
  const kept = (await read.get(entity, keptId)) ?? refuse("not_found", "keptId");
  const duplicate = (await read.get(entity, mergedId)) ?? refuse("not_found", "mergedId");
  const others = (await naming(transaction, mergedId)).filter(({ id }) => id !== keptId && id !== mergedId);

  const ids = new Map([[mergedId, keptId]]);
  // A charge's id is derived from its payer, so it changes too. With the old id, its service would be charged again.
  for (const { entity: kind, record } of entity === "client" ? others : []) {
    const charge = record as Stored<"charge">;
    if (kind !== "charge" || charge.id !== chargeId(charge.serviceLineId, mergedId)) continue;
    const id = chargeId(charge.serviceLineId, keptId);
    if (await read.findAnywhere("charge", id)) refuse("merge_of_co_payers");
    ids.set(charge.id, id);
  }

  // A tax profile's id is derived from its client too. The duplicate's moves only if the kept client has none.
  if (entity === "client" && !(await read.get("taxProfile", taxProfileId(keptId))))
    ids.set(taxProfileId(mergedId), taxProfileId(keptId));

  // Two sets of shares would add up to 200 %. The duplicate's stay in the record of the merge.
  const shares = entity === "horse" ? await read.list("ownershipShare") : [];
  const dropped = shares.some(({ horseId }) => horseId === keptId)
    ? shares.filter(({ horseId }) => horseId === mergedId)
    : [];

  for (const { entity: kind, id, record } of others) {
    const next = dropped.some((share) => share.id === id) ? undefined : withIdsReplaced(record, ids);
    read.stage({ entity: kind, id, previous: record, next: next?.id === id ? next : undefined });
    if (next && next.id !== id) read.stage({ entity: kind, id: next.id, previous: undefined, next });
  }
  const next =
    entity === "horse"
      ? mergedHorse(kept as Stored<"horse">, duplicate as Stored<"horse">)
      : mergedRecord(kept, duplicate);
  read.stage({ entity, id: keptId, previous: kept, next });
  read.stage({ entity, id: mergedId, previous: duplicate, next: undefined });

  await reviseRights(transaction, (rights) =>
    rights.clientId === mergedId || rights.horseIds.includes(mergedId) ? withIdsReplaced(rights, ids) : undefined,
  );
  const asItWas = { ...duplicate, ...(dropped.length > 0 && { owners: dropped }) };
  await transaction.writeTrusted([
    create("recordMerge", { name: duplicate.name, keptId, mergedId, mergedRecord: asItWas, at: transaction.now }),
  ]);
}
