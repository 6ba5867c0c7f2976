import { chunks } from "@equine/domain/common/lists";
import { parseOrRefuse, type Problem, Refusal, refuse } from "@equine/domain/common/refusal";
import { explainWithField } from "@equine/domain/describing/problems";
import { visibleTo } from "@equine/domain/engine/access";
import type { Reconcile } from "@equine/domain/engine/apply";
import { ConsequenceError } from "@equine/domain/engine/consequences";
import { type EntityName, keyOf } from "@equine/domain/model/entities";
import { fillersOf } from "@equine/domain/engine/upgrade";
import { senderFields } from "@equine/domain/model/validation";
import { changedFields } from "@equine/domain/model/writes";
import { declarationOf, isEntityName } from "@equine/domain/registry/entities";
import { type Merge, mergeFields, stampOf, type Stamps } from "@equine/sync/merge";
import { type Fields, LARGEST_OP, type Op, opSchema, type Verdict } from "@equine/sync/protocol";
import { upgradeOp, upgradeVerdict } from "@equine/sync/upgrade";
import { type Actor, changeClinic, type ClinicTransaction } from "../data/clinicTransaction";
import { ROWS_PER_STATEMENT } from "../database/connect";
import type { Services } from "../services";
import { isFromBeforeRestore, readCursor } from "./cursor";

type KnownOp = Op & { entity: EntityName };
type Ruling = Omit<Verdict, "id">;

/** Where a record's stamps hold the time of its deletion. No field has this name. */
const DELETION = "";

const someOf = (fields: Fields | undefined) => (fields && Object.keys(fields).length > 0 ? fields : undefined);

const conflict = (problems: Problem[]): Ruling => ({
  state: "conflict",
  reason: problems[0] && explainWithField(problems[0], "en"),
  problems,
});

/**
 * Turns an error that the op itself caused into its verdict, so that the rest of the batch goes on. Any other error,
 * such as a database failure, is thrown again: the whole call then fails, and the device retries it.
 */
function rulingOn(error: unknown, report: (error: unknown) => void): Ruling {
  if (error instanceof Refusal) return conflict(error.problems);
  if (!(error instanceof ConsequenceError || error instanceof TypeError || error instanceof RangeError)) throw error;
  report(error);
  return conflict([{ code: "unexpected" }]);
}

function readOp(raw: unknown): KnownOp {
  if (JSON.stringify(raw).length > LARGEST_OP) refuse("op_too_large");
  const op = parseOrRefuse(opSchema, raw);
  return isEntityName(op.entity) ? upgradeOp({ ...op, entity: op.entity }) : refuse("unknown_entity");
}

async function applyOp(transaction: ClinicTransaction, op: KnownOp): Promise<Ruling> {
  const { entity, was } = op;
  const { id } = op.payload;
  const held = await transaction.stored.find(entity, id);
  const isDeleted =
    (held ?? transaction.read.changeTo(entity, id)) && !(await transaction.read.findAnywhere(entity, id));
  const key = keyOf(entity, id);
  const stamps = transaction.stamps.get(key) ?? (JSON.parse(held?.stamps ?? "{}") as Stamps);
  const stamp = stampOf(op, Date.parse(transaction.now));
  if (isDeleted && op.op === "update") refuse("deleted");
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
  const { flags, changes } = await transaction.write(op, reconcile);
  for (const gone of changes.filter(({ next }) => !next))
    transaction.stamps.set(keyOf(gone.entity, gone.id), { [DELETION]: stamp });
  if (merge) transaction.stamps.set(key, merge.stamps);

  const [lost, replaced] = [someOf(merge?.lost), someOf(merge?.replaced)];
  const problems: Problem[] = lost ? [{ code: "newer_value_stands" }, ...flags] : flags;
  return problems.length > 0 ? { ...conflict(problems), applied: true, lost, replaced } : { state: "sent", replaced };
}

/** Applies a batch in one transaction. Each op gets its own verdict, which is stored with it and given again on a replay. */
export async function push(
  services: Services,
  actor: Actor,
  { ops, cursor }: { ops: unknown[]; cursor?: string },
  report: (error: unknown) => void,
): Promise<Verdict[]> {
  const read: (KnownOp | Verdict)[] = [];
  for (const raw of ops) {
    try {
      const op = readOp(raw);
      for (const subject of services.subjects) await subject.checkOp?.(op, services, actor);
      read.push(op);
    } catch (error) {
      const id = (raw as { id?: unknown } | null)?.id;
      read.push({ id: typeof id === "string" ? id.slice(0, 200) : "", ...rulingOn(error, report) });
    }
  }
  const valid = read.filter((op) => "payload" in op);

  return changeClinic(services, actor, async (transaction) => {
    const { db } = transaction;
    // A cursor ahead of the clinic's counter shows that the database was restored. Taking the lock raised the counter
    // by one, so the earlier value is compared: otherwise a cursor that is ahead by exactly one would pass.
    const counter = { ...transaction.counter, version: transaction.counter.version - 1 };
    if (cursor && isFromBeforeRestore(readCursor(cursor), counter)) refuse("server_restored");

    const owner = { clinic_id: actor.clinicId, user_id: actor.user.id };
    const ids = ["", ...valid.map(({ id }) => id)];
    const earlier = await db
      .selectFrom("ops")
      .select(["id", "verdict"])
      .where((is) => is.and(owner))
      .where("id", "in", ids)
      .execute();
    const rulings = new Map(earlier.map(({ id, verdict }) => [id, JSON.parse(verdict) as Ruling]));
    await transaction.stored.prefetch(valid.map(({ entity, payload }) => ({ entity, id: payload.id })));

    const fresh: { id: string; verdict: string }[] = [];
    for (const op of valid) {
      if (rulings.has(op.id)) continue;
      const ruling = await applyOp(transaction, op).catch((error: unknown) => rulingOn(error, report));
      rulings.set(op.id, ruling);
      fresh.push({ id: op.id, verdict: JSON.stringify(ruling) });
    }
    for (const batch of chunks(fresh, ROWS_PER_STATEMENT)) {
      await db
        .insertInto("ops")
        .values(batch.map((row) => ({ ...owner, ...row })))
        .execute();
    }
    return read.map((op) => ("payload" in op ? { id: op.id, ...upgradeVerdict(op.entity, rulings.get(op.id)!) } : op));
  });
}
