// Applies a push act by act. An act lands whole, or nothing of it does.
import { groupBy } from "@equine/domain/common/lists";
import { mayWriteEntity } from "@equine/domain/engine/access";
import type { Stamps } from "@equine/sync/merge";
import { isRefused } from "@equine/sync/protocol";
import type { ClinicTransaction } from "../data/clinicTransaction";
import { applyOp } from "./applyOp";
import { RefusedActs } from "./refusedActs";
import { conflict, type KnownOp, type Report, type Ruling, rulingOn } from "./rulings";

/** One entry of a push. It has no `op` if it is malformed, and a `refusal` if it failed before the clinic was locked. */
export interface Received {
  id: string;
  actId: string | undefined;
  op?: KnownOp;
  refusal?: Ruling;
}

type Readable = Received & { op: KnownOp };
type Judged = { op: KnownOp; ruling: Ruling };

/** The rulings on an act that is refused whole. Each op that is at fault says why, and the rest point to the act. */
const refusedWhole = (ops: readonly Readable[], faultOf: (received: Readable) => Ruling | undefined): Judged[] =>
  ops.map((received) => ({
    op: received.op,
    ruling: { ...(faultOf(received) ?? conflict([{ code: "act_refused" }])) },
  }));

const actOf = (received: Received) => received.actId ?? received;

/** Cuts the batch wherever no act is under way. Each run is one act, unless the ops of several are mixed. */
function runsOf(batch: readonly Received[]): Received[][] {
  const lastOf = new Map(batch.map((received, at) => [actOf(received), at]));
  const runs: Received[][] = [];
  let end = -1;
  for (const [at, received] of batch.entries()) {
    if (at > end) runs.push([]);
    runs.at(-1)!.push(received);
    end = Math.max(end, lastOf.get(actOf(received))!);
  }
  return runs;
}

export class ActJudge {
  /** The rulings made by this push, by op id. */
  readonly fresh = new Map<string, Ruling>();
  private readonly refused: RefusedActs;

  constructor(
    private readonly transaction: ClinicTransaction,
    /** The rulings that earlier pushes gave to these ops. */
    private readonly earlier: ReadonlyMap<string, Ruling>,
    private readonly report: Report,
  ) {
    this.refused = new RefusedActs(transaction);
  }

  rulingOf({ id, op }: Received): Ruling | undefined {
    return op && (this.earlier.get(id) ?? this.fresh.get(id));
  }

  async judgeAll(batch: readonly Received[]): Promise<void> {
    if (batch.some(({ actId }) => actId)) await this.refused.load();
    const acts = groupBy(batch, actOf);
    for (const run of runsOf(batch)) {
      const isMixed = run.some((received) => actOf(received) !== actOf(run[0]!));
      if (isMixed && (await this.landsInOrder(run))) continue;
      // Each act is tried at its first op. It may need another act that lies among its ops, so it gets a second try at
      // its last.
      for (const received of run) {
        const act = acts.get(actOf(received))!;
        if (received === act.at(-1)) await this.judge(act, true);
        else if (isMixed && received === act[0]) await this.judge(act, false);
      }
    }
  }

  /** Acts whose ops are mixed are first tried together, so that the ops run in the order in which they were sent. */
  private async landsInOrder(run: readonly Received[]): Promise<boolean> {
    const ops = this.unjudged(run);
    if (ops.length < run.length || ops.some(({ op }) => op.resolves)) return false;
    const judged = await this.apply(ops);
    if (judged.every(({ ruling }) => isRefused(ruling))) return false;
    for (const act of groupBy(judged, ({ op }) => op.actId ?? op).values()) await this.conclude(act, true);
    return true;
  }

  private unjudged(entries: readonly Received[]): Readable[] {
    const open = entries.filter((received): received is Readable => Boolean(received.op) && !this.rulingOf(received));
    return [...groupBy(open, ({ id }) => id).values()].map(([first]) => first!);
  }

  /** Only a complete act is kept for review, since retrying a part of one would land that part by itself. */
  private async conclude(judged: readonly Judged[], isComplete: boolean): Promise<void> {
    if (isComplete && judged[0]?.op.actId) await this.refused.keep(judged);
    for (const { op, ruling } of judged) this.fresh.set(op.id, ruling);
  }

  private async judge(act: readonly Received[], isLastTry: boolean): Promise<void> {
    const ops = this.unjudged(act);
    if (ops.length === 0) return;
    const wasRefused = (received: Received) => {
      const ruling = this.rulingOf(received);
      return !received.op || (ruling && isRefused(ruling) && !received.op.alone);
    };
    const isBroken = act.some(wasRefused);
    const judged = isBroken ? refusedWhole(ops, ({ refusal }) => refusal) : await this.apply(ops);
    const mayTryAgain = !isBroken && !isLastTry && !ops.some(({ op }) => op.resolves);
    if (mayTryAgain && judged.every(({ ruling }) => isRefused(ruling))) return;
    await this.conclude(judged, !isBroken);
  }

  private async apply(ops: readonly Readable[]): Promise<Judged[]> {
    const { transaction, refused, report } = this;
    const resolves = ops.find(({ op }) => op.resolves)?.op.resolves;
    // The earlier attempt goes even if this one is refused too, because this one then takes its place in the list.
    const stale = resolves && (await refused.resolve(resolves).catch((error: unknown) => rulingOn(error, report)));
    if (stale) return refusedWhole(ops, () => stale);

    const rollBack = transaction.read.savepoint();
    const stamped = new Map<string, Stamps>();
    const judged: Judged[] = [];
    for (const received of ops) {
      const ruling = received.refusal ?? (await this.ruleOn(received.op, stamped));
      judged.push({ op: received.op, ruling });
      if (!isRefused(ruling) || received.op.alone) continue;
      rollBack();
      // A vet may retry the act with their own rights, so the card must show each part that its sender had no right to.
      const beyondRights = ({ op }: Readable) =>
        mayWriteEntity(transaction.viewer, op.entity) ? undefined : conflict([{ code: "forbidden" }]);
      return refusedWhole(ops, (each) => (each === received ? ruling : beyondRights(each)));
    }
    for (const [key, stamps] of stamped) transaction.stamps.set(key, stamps);
    return judged;
  }

  private async ruleOn(op: KnownOp, stamped: Map<string, Stamps>): Promise<Ruling> {
    try {
      if (op.actId) await this.refused.requireNothingAwaited(op);
      return await applyOp(this.transaction, op, stamped);
    } catch (error) {
      return rulingOn(error, this.report);
    }
  }
}
