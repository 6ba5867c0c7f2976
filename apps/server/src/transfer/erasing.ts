import { filterKeys, unique } from "@equine/domain/common/lists";
import { refuse } from "@equine/domain/common/refusal";
import type { Row } from "@equine/domain/model/declaration";
import { type EntityName, groupsOf, isEntityName } from "@equine/domain/model/entities";
import { accountGroup } from "@equine/domain/model/groups";
import { create, patched } from "@equine/domain/model/writes";
import type { Account } from "@equine/domain/team/requests";
import { ERASED, KEPT_BY_LAW, mustBeKept, withoutValues } from "@equine/domain/transfer/retention";
import { sql } from "kysely";
import { asServer } from "../data/asServer";
import type { ClinicTransaction } from "../data/clinicTransaction";
import { nowOf, type Services } from "../services";
import { removeMember } from "../team/memberships";

const holding = (column: string, text: string) =>
  sql<boolean>`replace(${sql.ref(column)}, ${text}, '') <> ${sql.ref(column)}`;

/** The records that hold this text anywhere, those staged by this transaction included. */
async function mentioning({ db, clinicId, read, stored }: ClinicTransaction, text: string) {
  const rows = await db
    .selectFrom("records")
    .select(["entity", "id"])
    .where("clinic_id", "=", clinicId)
    .where(holding("data", text))
    .execute();
  const keys = rows.flatMap(({ entity, id }) => (isEntityName(entity) ? [{ entity, id }] : []));
  await stored.prefetch(keys);
  const staged = read.changes.filter(({ previous, next }) => !previous && JSON.stringify(next ?? {}).includes(text));
  const found: { entity: EntityName; record: Row }[] = [];
  for (const { entity, id } of [...keys, ...staged]) {
    const record = (await read.get(entity, id)) as Row | undefined;
    if (record) found.push({ entity, record });
  }
  return found;
}

/** Bypasses the rules and the audit log, which would keep a snapshot of what is being erased. */
function rewrite({ read }: ClinicTransaction, entity: EntityName, previous: Row, next: Row): void {
  if (JSON.stringify(previous) !== JSON.stringify(next)) read.stage({ entity, id: previous.id, previous, next });
}

async function scrubAudit(transaction: ClinicTransaction, entityId: string): Promise<void> {
  for (const { entity, record } of await mentioning(transaction, `"entityId":"${entityId}"`))
    if (entity === "auditLog")
      rewrite(transaction, entity, record, patched(record, { title: null, before: null, after: null }));
}

/** The last write of an erasure. Devices see it after the rewritten records, and then drop their earlier copies. */
async function recordErasure(
  transaction: ClinicTransaction,
  subject: { id: string; clientId?: string },
): Promise<void> {
  const groups = transaction.read.changes.flatMap(({ entity, previous }) =>
    previous ? groupsOf(entity, previous) : [],
  );
  await transaction.writeTrusted([
    create("erasure", { ...subject, at: transaction.now, rewrittenGroups: unique(groups) }),
  ]);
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

  // A stored verdict repeats the values that lost a conflict.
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

/** By entity: the field that names a user, and what goes with their account. The horse keeps a ride's figures. */
const TRACES: Partial<Record<EntityName, [field: string, patch: Record<string, unknown>]>> = {
  auditLog: ["userId", { userName: "—" }],
  route: ["riderId", { points: [] }],
  routeSummary: ["riderId", { riderName: null }],
  feedingBoard: ["updatedBy", { updatedByName: null }],
};

async function forgetTraces(transaction: ClinicTransaction): Promise<void> {
  const { id } = transaction.user;
  for (const field of unique(Object.values(TRACES).map(([name]) => name))) {
    for (const { entity, record } of await mentioning(transaction, `"${field}":"${id}"`)) {
      const [name, patch] = TRACES[entity] ?? [];
      if (patch && name === field && record[name] === id) rewrite(transaction, entity, record, patched(record, patch));
    }
  }
}

/** True when the clinic should go too: nobody is left in it, and it holds nothing that must be kept. */
async function leaveClinic(transaction: ClinicTransaction): Promise<boolean> {
  const { db, read, user, clinicId } = transaction;
  const members = await read.list("membership");
  const own = members.find(({ userId }) => userId === user.id);
  if (own && (await transaction.clinic()).sample && (await transaction.clinic()).authorId === user.id) return true;
  if (own && members.length > 1) await removeMember(transaction, own);
  else if (own) {
    const kept = await db
      .selectFrom("records")
      .select("id")
      .where("clinic_id", "=", clinicId)
      .where("entity", "in", KEPT_BY_LAW)
      .where("data", "is not", null)
      .limit(1)
      .execute();
    if (kept.length === 0) return true;
    read.stage({ entity: "membership", id: own.id, previous: own, next: undefined });
  }

  const held = await db
    .selectFrom("grants")
    .select("membership_id")
    .where("clinic_id", "=", clinicId)
    .where("user_id", "=", user.id)
    .execute();
  for (const id of unique(held.map(({ membership_id }) => membership_id))) await scrubAudit(transaction, id);
  await forgetTraces(transaction);
  await recordErasure(transaction, { id: user.id });
  return false;
}

/** Deletes an account and takes its name out of every clinic that it was ever in, all at once or not at all. */
export async function eraseAccount(services: Services, user: Account): Promise<void> {
  const emptied = await services.db.transaction().execute(async (db) => {
    const clinics = await db
      .selectFrom("grants")
      .select("clinic_id")
      .distinct()
      .where("user_id", "=", user.id)
      .orderBy("clinic_id")
      .execute();
    const gone: string[] = [];
    for (const { clinic_id } of clinics) {
      if (!(await asServer(db, { clinicId: clinic_id, user }, nowOf(services), leaveClinic))) continue;
      await db.deleteFrom("clinics").where("id", "=", clinic_id).execute();
      gone.push(clinic_id);
    }
    await db.deleteFrom("users").where("id", "=", user.id).execute();
    return gone;
  });
  for (const clinicId of emptied) await services.files.removeFolder(clinicId);
}
