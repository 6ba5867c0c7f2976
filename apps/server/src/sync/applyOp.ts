import { type Problem, refuse } from "@equine/domain/common/refusal";
import { visibleTo } from "@equine/domain/engine/access";
import type { Reconcile } from "@equine/domain/engine/apply";
import { fillersOf } from "@equine/domain/engine/upgrade";
import { type EntityName, keyOf } from "@equine/domain/model/entities";
import { senderFields } from "@equine/domain/model/validation";
import { changedFields } from "@equine/domain/model/writes";
import { declarationOf } from "@equine/domain/registry/entities";
import { type Merge, mergeFields, stampOf, type Stamps } from "@equine/sync/merge";
import type { Fields } from "@equine/sync/protocol";
import type { ClinicTransaction } from "../data/clinicTransaction";
import { catchUpOp } from "./lateOps";
import { conflict, type KnownOp, type Ruling } from "./rulings";

/** Where a record's stamps hold the time of its deletion. No field has this name. */
const DELETION = "";
/** Also in the stamps of a record that was deleted as a part of another. */
const AS_A_PART = " ";

const someOf = (fields: Fields | undefined) => (fields && Object.keys(fields).length > 0 ? fields : undefined);

/** Whether the record existed and no longer does. */
export async function wasDeleted(
  { stored, read }: ClinicTransaction,
  entity: EntityName,
  id: string,
): Promise<boolean> {
  return (
    Boolean(read.changeTo(entity, id) ?? (await stored.find(entity, id))) && !(await read.findAnywhere(entity, id))
  );
}

/** Stages one op, or throws a `Refusal`. The field stamps that it sets go in `stamped`, until its act has landed. */
export async function applyOp(
  transaction: ClinicTransaction,
  sent: KnownOp,
  stamped: Map<string, Stamps>,
): Promise<Ruling> {
  const { write: op, flags, contested } = await catchUpOp(transaction, sent);
  const { entity, was } = op;
  const { id } = op.payload;
  const held = await transaction.stored.find(entity, id);
  const isDeleted = await wasDeleted(transaction, entity, id);
  const key = keyOf(entity, id);
  const stamps = stamped.get(key) ?? transaction.stamps.get(key) ?? (JSON.parse(held?.stamps ?? "{}") as Stamps);
  const stamp = stampOf(op, Date.parse(transaction.now));
  if (isDeleted && op.op === "update") refuse("deleted");
  // The sender's own delete found it gone already. It comes back only with the act that took it, which stands.
  if (isDeleted && op.op === "restore" && AS_A_PART in stamps) refuse("deleted");
  if (isDeleted && op.op === "create") {
    const { deletable, idempotent } = declarationOf(entity);
    // A device that had not heard of the delete is repeating the first record, such as an automatic booking.
    if (idempotent === true && (!deletable || stamp < (stamps[DELETION] ?? 0))) return { state: "sent" };
    if (!deletable) refuse("deleted");
  }

  let merge: Merge | undefined;
  const reconcile: Reconcile = (current, { id: _, ...values }) => {
    if (op.op === "delete") {
      if (!was) return {};
      // A delete is refused if someone edited the record after its sender last saw it, since that edit would be lost.
      const seen = senderFields(declarationOf(entity), visibleTo(transaction.viewer, entity, current) ?? {});
      // An older app's copy lacks the fields that an upgrade filled in, and those are nobody's edit.
      const isFilledIn = (field: string) => !(field in was) && !(field in stamps) && field in fillersOf(entity);
      return Object.keys(changedFields(was, seen)).every(isFilledIn) ? {} : refuse("newer_value_stands");
    }
    merge = mergeFields(current, stamps, { values, was, stamp });
    return merge.won;
  };
  const { flags: raised, changes } = await transaction.write({ entity, op: op.op, payload: op.payload }, reconcile);
  // This comes after the write, so that a lack of rights is what a sender without them is told.
  if (op.op === "restore" && !isDeleted && changes.length > 0) refuse("not_found");
  flags.push(...raised);
  for (const gone of changes.filter(({ next }) => !next))
    stamped.set(keyOf(gone.entity, gone.id), { [DELETION]: stamp, ...(gone.id !== id && { [AS_A_PART]: stamp }) });
  if (merge) stamped.set(key, merge.stamps);

  const [lost, replaced] = [someOf(merge?.lost), someOf(merge?.replaced)];
  const problems: Problem[] = lost ? [{ code: "newer_value_stands" }, ...flags] : flags;
  if (problems.length === 0) return { state: "sent", replaced };
  return { ...conflict(problems), applied: true, lost, lostTo: lost && contested, replaced };
}
