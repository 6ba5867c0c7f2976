import { addTo } from "@equine/domain/common/lists";
import type { StagedChange } from "@equine/domain/engine/staging";
import type { Row } from "@equine/domain/model/declaration";
import type { EntityName } from "@equine/domain/model/entities";
import { changedFields, patched } from "@equine/domain/model/writes";
import { groupsOf } from "@equine/domain/registry/entities";
import type { QueuedOp } from "./queuedOp";

function replay(record: Row | undefined, { previous, next }: StagedChange): Row | undefined {
  if (!next) return undefined;
  return previous ? patched(record ?? previous, changedFields(previous, next)) : (record ?? next);
}

/** The queue's edits laid over the server's records, field by field, so that a pull never hides an unsent edit. */
export class Overlay {
  private readonly edits = new Map<EntityName, Map<string, StagedChange[]>>();

  constructor(queue: readonly QueuedOp[]) {
    for (const change of queue.flatMap(({ changes }) => changes)) {
      if (!this.edits.has(change.entity)) this.edits.set(change.entity, new Map());
      addTo(this.edits.get(change.entity)!, change.id, change);
    }
  }

  touches(entity: EntityName, id: string): boolean {
    return this.edits.get(entity)?.has(id) ?? false;
  }

  /** The groups in which the queue's last edit leaves a record. */
  groupsAfterEdits(entity: EntityName, id: string): string[] {
    const record = this.edits.get(entity)?.get(id)?.at(-1)?.next;
    return record ? groupsOf(entity, record) : [];
  }

  over(entity: EntityName, group: string, pulled: ReadonlyMap<string, Row>): ReadonlyMap<string, Row> {
    const edits = this.edits.get(entity);
    if (!edits) return pulled;
    const view = new Map(pulled);
    for (const [id, changes] of edits) {
      const base = pulled.get(id);
      const record = base ? changes.reduce<Row | undefined>(replay, base) : changes.at(-1)?.next;
      if (record && groupsOf(entity, record).includes(group)) view.set(id, record);
      else view.delete(id);
    }
    return view;
  }
}
