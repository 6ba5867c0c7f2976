// What screens read: the server's records of one entity in one group, with the queue's edits laid over them.
import type { Row } from "@equine/domain/model/declaration";
import type { EntityName } from "@equine/domain/model/entities";
import type { DeviceState, StoreChange } from "../deviceState";

interface Records {
  pulled: ReadonlyMap<string, Row>;
  byId: ReadonlyMap<string, Row>;
  all?: readonly Row[];
}

export interface View {
  readonly records: Promise<Records>;
  /** The same records, once they have been read from storage. */
  loaded?: Records;
  /** Set when a change may have altered the records. The next read then makes a new view. */
  dropped: boolean;
}

/** Keeps each view until a change reaches its entity and its group. */
export class Views {
  private readonly byEntity = new Map<EntityName, Map<string, View>>();

  constructor(
    private readonly state: DeviceState,
    private readonly onOpen: (entity: EntityName, group: string) => void,
  ) {
    state.subscribe((change) => this.dropChanged(change));
  }

  of(entity: EntityName, group: string): View {
    return this.byEntity.get(entity)?.get(group) ?? this.open(entity, group);
  }

  private open(entity: EntityName, group: string): View {
    this.onOpen(entity, group);
    const { overlay, replica } = this.state;
    const view: View = {
      dropped: false,
      records: replica
        .records(entity, group)
        .then((pulled) => (view.loaded = { pulled, byId: overlay.over(entity, group, pulled) })),
    };
    // eslint-disable-next-line no-restricted-syntax -- the caller gets the failure, and the next read tries again
    view.records.catch(() => view.dropped || this.drop(entity, group));
    this.byEntity.set(entity, (this.byEntity.get(entity) ?? new Map<string, View>()).set(group, view));
    return view;
  }

  private drop(entity: EntityName, group: string): void {
    const views = this.byEntity.get(entity);
    const view = views?.get(group);
    if (view) view.dropped = true;
    views?.delete(group);
  }

  private dropChanged({ pulled, edited }: StoreChange): void {
    for (const [entity, views] of this.byEntity) {
      const ids = [...(edited.get(entity) ?? [])];
      const entered = new Set(ids.flatMap((id) => this.state.overlay.groupsAfterEdits(entity, id)));
      // An edit's own groups are not enough, because a colleague may have moved the record since it was made.
      const holdsEdited = ({ loaded }: View) =>
        ids.some((id) => !loaded || loaded.pulled.has(id) || loaded.byId.has(id));
      for (const [group, view] of views) {
        if (pulled === "all" || pulled.get(entity)?.has(group) || entered.has(group) || holdsEdited(view))
          this.drop(entity, group);
      }
    }
  }
}
