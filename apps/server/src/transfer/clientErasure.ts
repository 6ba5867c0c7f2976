import { filterKeys } from "@equine/domain/common/lists";
import { refuse } from "@equine/domain/common/refusal";
import type { Row } from "@equine/domain/model/declaration";
import { accountGroup } from "@equine/domain/model/groups";
import { retiredIds } from "@equine/domain/model/merging";
import { patched } from "@equine/domain/model/writes";
import { ERASED, mustBeKept, withoutValues } from "@equine/domain/transfer/retention";
import type { ClinicTransaction } from "../data/clinicTransaction";
import { removeMember } from "../team/memberships";
import { forgetUnstored, holding, mentioning, recordErasure, rewrite, scrubAudit } from "./scrubbing";

const detailsOf = ({ name, phone, email, address, taxId, iban }: Record<string, unknown>) =>
  [name, phone, email, address, taxId, iban].filter((value) => typeof value === "string");

/** Forgets the duplicates that were merged into the client, which may spell their details differently, and returns those. */
async function eraseDuplicates(transaction: ClinicTransaction, id: string, name: string): Promise<string[]> {
  const retired = await retiredIds(transaction.read);
  const merges = (await transaction.read.list("recordMerge")).filter(({ mergedId }) => retired.get(mergedId) === id);
  for (const merge of merges) {
    rewrite(transaction, "recordMerge", merge, { ...merge, name, mergedRecord: { id: merge.mergedId } });
    for (const each of [merge.id, merge.mergedId]) await scrubAudit(transaction, each);
    await forgetUnstored(transaction, merge.mergedId);
  }
  return merges.flatMap(({ mergedRecord }) => detailsOf(mergedRecord));
}

/** Leaves the client as a nameless payer of what the law makes the clinic keep. */
export async function eraseClient(transaction: ClinicTransaction, id: string): Promise<void> {
  const { db, read, clinicId } = transaction;
  const client = (await read.get("client", id)) ?? refuse("not_found");
  if (await read.get("erasure", id)) return;
  if ((await read.list("charge", accountGroup(id))).some(({ invoiceId }) => !invoiceId))
    refuse("erasure_before_billing");

  for (const membership of await read.list("membership")) {
    if (membership.clientId !== id) continue;
    await removeMember(transaction, membership);
    await scrubAudit(transaction, membership.id);
  }
  await db.deleteFrom("invitations").where("clinic_id", "=", clinicId).where(holding("rights", id)).execute();

  const name = ERASED[client.language];
  const personal = [...detailsOf(client), ...(await eraseDuplicates(transaction, id, name))];
  await scrubAudit(transaction, id);
  for (const { entity, record } of await mentioning(transaction, id))
    if (entity !== "client" && !mustBeKept(entity, record))
      rewrite(transaction, entity, record, withoutValues(record, personal));
  for (const yard of await read.list("yard")) {
    if (yard.contactName === client.name)
      rewrite(transaction, "yard", yard, patched(yard, { contactName: null, phone: null }));
  }
  const bare = filterKeys(client, (field) => ["id", "clinicId", "authorId", "language"].includes(field)) as Row;
  rewrite(transaction, "client", client, { ...bare, name });

  // Stored verdicts are scrubbed too, because they repeat the values that lost a conflict.
  for (const value of personal) {
    await db
      .updateTable("ops")
      .set({ verdict: JSON.stringify({ state: "sent" }) })
      .where("clinic_id", "=", clinicId)
      .where(holding("verdict", JSON.stringify(value)))
      .execute();
  }
  await recordErasure(transaction, { id, clientId: id });
}
