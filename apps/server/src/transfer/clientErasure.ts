import { filterKeys } from "@equine/domain/common/lists";
import { refuse } from "@equine/domain/common/refusal";
import type { Row } from "@equine/domain/model/declaration";
import { accountGroup } from "@equine/domain/model/groups";
import { patched } from "@equine/domain/model/writes";
import { ERASED, mustBeKept, withoutValues } from "@equine/domain/transfer/retention";
import type { ClinicTransaction } from "../data/clinicTransaction";
import { removeMember } from "../team/memberships";
import { holding, mentioning, recordErasure, rewrite, scrubAudit } from "./scrubbing";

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

  const personal = [client.name, client.phone, client.email, client.address, client.taxId, client.iban].filter(
    (value) => value !== undefined,
  );
  await scrubAudit(transaction, id);
  for (const { entity, record } of await mentioning(transaction, id))
    if (entity !== "client" && !mustBeKept(entity, record))
      rewrite(transaction, entity, record, withoutValues(record, personal));
  for (const yard of await read.list("yard")) {
    if (yard.contactName === client.name)
      rewrite(transaction, "yard", yard, patched(yard, { contactName: null, phone: null }));
  }
  const bare = filterKeys(client, (field) => ["id", "clinicId", "authorId", "language"].includes(field)) as Row;
  rewrite(transaction, "client", client, { ...bare, name: ERASED[client.language] });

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
