// Applies a push act by act. An act lands whole, or nothing of it does.
import { groupBy } from "@equine/domain/common/lists";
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
    const acts = groupBy(batch, (received) => received.actId ?? received);
    for (const [at, received] of batch.entries()) {
      const act = acts.get(received.actId ?? received)!;
      // An act is applied at its first op. If other ops lie among its own it may need them, so it gets a second try at
      // its last.
      if (received === act[0]) await this.judge(act, batch[at + act.length - 1] === act.at(-1));
      else if (received === act.at(-1)) await this.judge(act, true);
    }
  }

  private async judge(act: readonly Received[], isLastTry: boolean): Promise<void> {
    const unjudged = act.filter((received): received is Readable => Boolean(received.op) && !this.rulingOf(received));
    const ops = [...groupBy(unjudged, ({ id }) => id).values()].map(([first]) => first!);
    if (ops.length === 0) return;
    const wasRefused = (received: Received) => {
      const ruling = this.rulingOf(received);
      return !received.op || (ruling && isRefused(ruling) && !received.op.alone);
    };
    const isBroken = act.some(wasRefused);
    const judged = isBroken ? refusedWhole(ops, ({ refusal }) => refusal) : await this.apply(ops);
    const mayTryAgain = !isBroken && !isLastTry && !ops.some(({ op }) => op.resolves);
    if (mayTryAgain && judged.every(({ ruling }) => isRefused(ruling))) return;
    // Only a complete act is kept, since retrying a part of one would land that part by itself.
    if (act[0]?.actId && !isBroken) await this.refused.keep(judged);
    for (const { op, ruling } of judged) this.fresh.set(op.id, ruling);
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
      return refusedWhole(ops, (each) => (each === received ? ruling : undefined));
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
