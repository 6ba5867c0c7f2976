import { chunks } from "@equine/domain/common/lists";
import { parseOrRefuse, refuse } from "@equine/domain/common/refusal";
import { isEntityName } from "@equine/domain/registry/entities";
import { LARGEST_OP, opSchema, type Verdict } from "@equine/sync/protocol";
import { upgradeOp, upgradeVerdict } from "@equine/sync/upgrade";
import { type Actor, changeClinic } from "../data/clinicTransaction";
import { ROWS_PER_STATEMENT } from "../database/connect";
import type { Services } from "../services";
import { ActJudge, type Received } from "./acts";
import { isFromBeforeRestore, readCursor } from "./cursor";
import { type KnownOp, type Report, type Ruling, rulingOn } from "./rulings";

function readOp(raw: unknown): KnownOp {
  if (JSON.stringify(raw).length > LARGEST_OP) refuse("op_too_large");
  const op = parseOrRefuse(opSchema, raw);
  return isEntityName(op.entity) ? upgradeOp({ ...op, entity: op.entity }) : refuse("unknown_entity");
}

async function receive(raw: unknown, services: Services, actor: Actor, report: Report): Promise<Received> {
  let op: KnownOp | undefined;
  try {
    op = readOp(raw);
    for (const subject of services.subjects) await subject.checkOp?.(op, services, actor);
    return { id: op.id, actId: op.actId ?? undefined, op };
  } catch (error) {
    // Even a malformed op belongs to the act that it names, which must then be refused with it.
    const { id, actId } = (op ?? raw ?? {}) as { id?: unknown; actId?: unknown };
    return {
      id: typeof id === "string" ? id.slice(0, 200) : "",
      actId: typeof actId === "string" ? actId.toLowerCase() : undefined,
      op,
      refusal: rulingOn(error, report),
    };
  }
}

/** The ops of an act are all `sent` or all `conflict`, so one that landed with a problem is `sent`, and still lists it. */
function asAnswered({ entity, actId }: KnownOp, ruling: Ruling): Ruling {
  return upgradeVerdict(entity, actId && ruling.applied ? { ...ruling, state: "sent" } : ruling);
}

/** Applies a batch in one transaction. Each op gets its own verdict, which is stored with it and given again on a replay. */
export async function push(
  services: Services,
  actor: Actor,
  { ops, cursor }: { ops: unknown[]; cursor?: string },
  report: Report,
): Promise<Verdict[]> {
  const batch: Received[] = [];
  for (const raw of ops) batch.push(await receive(raw, services, actor, report));
  const valid = batch.flatMap(({ op }) => op ?? []);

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

    const judge = new ActJudge(transaction, rulings, report);
    await judge.judgeAll(batch);
    const rows = [...judge.fresh].map(([id, ruling]) => ({ ...owner, id, verdict: JSON.stringify(ruling) }));
    for (const some of chunks(rows, ROWS_PER_STATEMENT)) await db.insertInto("ops").values(some).execute();
    return batch.map((received) => ({
      id: received.id,
      ...(received.op ? asAnswered(received.op, judge.rulingOf(received)!) : received.refusal!),
    }));
  });
}
