import type { ClinicStore } from "../clinicStore";
import { TrackingReader } from "./trackingReader";

export type Query<T> = (read: TrackingReader) => Promise<T>;

interface Options<T> {
  load: Query<T>;
  onAnswer(answer: T): void;
  onError(error: unknown): void;
  /** The screen that shows the answer. A query without one is always kept current. */
  screen?: ScreenQueries;
  /** Waits until the store has been quiet for this long, for work that no screen is waiting for. */
  settleMs?: number;
}

/** Runs a query, and runs it again whenever something that it read has changed. */
export class LiveQuery<T> {
  private reader: TrackingReader | undefined;
  private mustRun = true;
  /** An answer is held back until nothing that it was made from has changed, so it never mixes two states. */
  private heldBack: { answer: T } | undefined;
  private hasAnswered = false;
  private isUpdating = false;
  private updated = Promise.resolve();
  private isStopped = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly store: ClinicStore,
    private readonly options: Options<T>,
  ) {
    options.screen?.queries.add(this);
    this.unsubscribe = store.state.subscribe(() => this.updateSoon());
    this.updateSoon();
  }

  /** Whether the last answer that was handed over may no longer be true. */
  get isBehind(): boolean {
    return this.hasAnswered && (this.isUpdating || this.needsUpdate || this.heldBack !== undefined);
  }

  /** For a change to something that the query uses and the store does not hold. */
  runAgain(): void {
    this.mustRun = true;
    void this.update();
  }

  /** Resolves once the answer is current, or the screen has been hidden. */
  update(): Promise<void> {
    if (!this.isUpdating) this.updated = this.runUntilCurrent();
    return this.updated;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
    this.unsubscribe();
    this.options.screen?.queries.delete(this);
  }

  private get needsUpdate(): boolean {
    return this.mustRun || Boolean(this.reader?.mayHaveChanged);
  }

  private updateSoon(): void {
    const { settleMs } = this.options;
    clearTimeout(this.timer);
    if (settleMs === undefined) void this.update();
    else this.timer = setTimeout(() => void this.update(), settleMs);
  }

  private async runUntilCurrent(): Promise<void> {
    const { load, onAnswer, onError, screen } = this.options;
    this.isUpdating = true;
    try {
      for (;;) {
        if (this.isStopped || screen?.isShown === false) return;
        if (!this.needsUpdate) break;
        if (this.mustRun) {
          this.mustRun = false;
          this.reader = new TrackingReader(this.store);
          this.heldBack = { answer: await load(this.reader) };
        } else if (await this.reader?.hasChanged()) this.mustRun = true;
      }
      const ready = this.heldBack;
      this.heldBack = undefined;
      if (!ready) return;
      this.hasAnswered = true;
      onAnswer(ready.answer);
    } catch (error) {
      // A failed run did not get to all of its reads, so any change to the store is a reason to try again.
      this.mustRun = true;
      if (!this.isStopped) onError(error);
    } finally {
      this.isUpdating = false;
    }
  }
}

/** The live queries of one screen. None of them runs while it is hidden. */
export class ScreenQueries {
  readonly queries = new Set<Pick<LiveQuery<unknown>, "isBehind" | "update">>();
  isShown = false;

  /** Starts the queries. If the screen may hold outdated answers, it returns a promise of their replacement. */
  show(): Promise<unknown> | undefined {
    this.isShown = true;
    const catchingUp = [...this.queries].flatMap((query) => {
      const { isBehind } = query;
      const updated = query.update();
      return isBehind ? [updated] : [];
    });
    return catchingUp.length > 0 ? Promise.all(catchingUp) : undefined;
  }

  hide(): void {
    this.isShown = false;
  }
}
