// What erasing a client and erasing an account have in common.
import { unique } from "@equine/domain/common/lists";
import type { Row } from "@equine/domain/model/declaration";
import type { EntityName, Stored } from "@equine/domain/model/entities";
import { create, patched } from "@equine/domain/model/writes";
import { groupsOf, isEntityName } from "@equine/domain/registry/entities";
import type { KeptOp } from "@equine/sync/protocol";
import { sql } from "kysely";
import type { ClinicTransaction } from "../data/clinicTransaction";

export const holding = (column: string, text: string) =>
  sql<boolean>`replace(${sql.ref(column)}, ${text}, '') <> ${sql.ref(column)}`;

/** The records that hold this text anywhere, those staged by this transaction included. */
export async function mentioning({ db, clinicId, read, stored }: ClinicTransaction, text: string) {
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
    const record = (await read.findAnywhere(entity, id)) as Row | undefined;
    if (record) found.push({ entity, record });
  }
  return found;
}

/** Bypasses the rules and the audit log, which would keep a snapshot of what is being erased. */
export function rewrite({ read }: ClinicTransaction, entity: EntityName, previous: Row, next: Row): void {
  if (JSON.stringify(previous) !== JSON.stringify(next)) read.stage({ entity, id: previous.id, previous, next });
}

export async function scrubAudit(transaction: ClinicTransaction, entityId: string): Promise<void> {
  for (const { entity, record } of await mentioning(transaction, `"entityId":"${entityId}"`))
    if (entity === "auditLog")
      rewrite(transaction, entity, record, patched(record, { title: null, before: null, after: null }));
}

/** Drops what never became a record or no longer is one: deleted records, and refused edits of the person or their rides. */
export async function forgetUnstored({ db, clinicId, read }: ClinicTransaction, id: string): Promise<void> {
  await db.deleteFrom("deletions").where("clinic_id", "=", clinicId).where(holding("records", id)).execute();
  for (const act of await read.list("refusedAct")) {
    if ((act.items as unknown as KeptOp[]).some(({ op: { payload } }) => payload.id === id || payload.riderId === id))
      read.stage({ entity: "refusedAct", id: act.id, previous: act, next: undefined });
  }
}

/**
 * For each entity, the field that names a user, and the patch that removes their details when they are erased. A
 * ride's figures stay in the horse's record.
 */
const TRACES: Partial<Record<EntityName, [field: string, patch: Record<string, unknown>]>> = {
  auditLog: ["userId", { userName: "—" }],
  refusedAct: ["userId", { userName: "—" }],
  prescriber: ["userId", { displayName: null, taxId: null, licenceNo: null, phone: null, email: null }],
  route: ["riderId", { points: [] }],
  routeSummary: ["riderId", { riderName: null }],
  feedingBoard: ["updatedBy", { updatedByName: null }],
};

/** Takes a user's name and details out of the records that they left, and out of the audit of their memberships. */
export async function forgetUser(transaction: ClinicTransaction, id: string): Promise<void> {
  const held = await transaction.db
    .selectFrom("grants")
    .select("membership_id")
    .where("clinic_id", "=", transaction.clinicId)
    .where("user_id", "=", id)
    .execute();
  for (const membershipId of unique(held.map((grant) => grant.membership_id)))
    await scrubAudit(transaction, membershipId);
  await forgetUnstored(transaction, id);
  for (const field of unique(Object.values(TRACES).map(([name]) => name))) {
    for (const { entity, record } of await mentioning(transaction, `"${field}":"${id}"`)) {
      const [name, patch] = TRACES[entity] ?? [];
      if (patch && name === field && record[name] === id) rewrite(transaction, entity, record, patched(record, patch));
    }
  }
}

/** The last write of an erasure. Devices see it after the rewritten records, and then drop their earlier copies. */
export async function recordErasure(
  transaction: ClinicTransaction,
  subject: Pick<Stored<"erasure">, "id" | "clientId" | "namedIn">,
): Promise<void> {
  const groups = transaction.read.changes.flatMap(({ entity, previous }) =>
    previous ? groupsOf(entity, previous) : [],
  );
  await transaction.writeTrusted([
    create("erasure", { ...subject, at: transaction.now, rewrittenGroups: unique(groups) }),
  ]);
}
