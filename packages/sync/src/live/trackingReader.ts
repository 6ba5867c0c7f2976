import type { EntityName, Stored } from "@equine/domain/model/entities";
import type { EntityIn, InGroup, Reader } from "@equine/domain/model/reader";
import type { Viewer } from "@equine/domain/model/roles";
import { dequal } from "dequal";
import type { ClinicStore } from "../clinicStore";
import type { Upload } from "../deviceState";
import type { ReviewItem } from "../queuedOp";
import type { View } from "./views";

/** One `get` or `list`, with what it returned. */
interface RecordsRead {
  entity: EntityName;
  group: string;
  view: View;
  ask(): Promise<unknown>;
  answer: unknown;
}

/**
 * What a live query reads through. It remembers each answer that it gave, and so can tell whether the query would
 * now get different ones. It offers no way to the store's state that it does not track.
 */
export class TrackingReader implements Reader {
  private readonly recordsRead: RecordsRead[] = [];
  private readonly stateChecks: (() => boolean)[] = [];

  constructor(private readonly store: ClinicStore) {}

  get clinicId(): string {
    return this.store.clinicId;
  }

  get viewer(): Viewer {
    return this.trackState(() => this.store.viewer);
  }

  get reviewItems(): readonly ReviewItem[] {
    return this.trackState(() => this.store.state.review.items);
  }

  get uploads(): readonly Upload[] {
    return this.trackState(() => this.store.state.uploads.items);
  }

  isPending(entity: EntityName, id: string): boolean {
    return this.trackState(() => this.store.isPending(entity, id));
  }

  get<E extends EntityIn<G[0]>, const G extends InGroup>(
    entity: E,
    id: string,
    ...group: G
  ): Promise<Stored<E> | undefined> {
    return this.trackRecords(entity, group[0] ?? entity, () => this.store.get<E, G>(entity, id, ...group));
  }

  list<E extends EntityIn<G[0]>, const G extends InGroup>(entity: E, ...group: G): Promise<readonly Stored<E>[]> {
    return this.trackRecords(entity, group[0] ?? entity, () => this.store.list<E, G>(entity, ...group));
  }

  /** A quick check that reads no records. When it is false, every answer still holds. */
  get mayHaveChanged(): boolean {
    return this.stateChanged || this.recordsRead.some(({ view }) => view.dropped);
  }

  /**
   * Repeats the reads of the groups that changed, and compares the answers. They are often equal: the change was to
   * another record of the group, or the server sent back just what this device had saved.
   */
  async hasChanged(): Promise<boolean> {
    if (this.stateChanged) return true;
    for (const read of this.recordsRead) {
      if (!read.view.dropped) continue;
      const view = this.store.views.of(read.entity, read.group);
      const answer = await read.ask();
      if (!dequal(answer, read.answer)) return true;
      Object.assign(read, { view, answer });
    }
    return false;
  }

  private get stateChanged(): boolean {
    return this.stateChecks.some((hasChanged) => hasChanged());
  }

  private trackState<T>(ask: () => T): T {
    const answer = ask();
    this.stateChecks.push(() => !dequal(ask(), answer));
    return answer;
  }

  private async trackRecords<T>(entity: EntityName, group: string, ask: () => Promise<T>): Promise<T> {
    const view = this.store.views.of(entity, group);
    const answer = await ask();
    this.recordsRead.push({ entity, group, view, ask, answer });
    return answer;
  }
}
