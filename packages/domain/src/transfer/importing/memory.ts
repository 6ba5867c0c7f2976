import { addTo } from "../../common/lists";
import type { Reader } from "../../model/rules";

/** A hash of what a row said, with the record that it became. */
export type Mark = readonly [mark: string, recordId: string];

/** What only the server knows about a clinic's past. */
export interface Past {
  marks: readonly Mark[];
  deletedIds: readonly string[];
}

export type Fate = "deleted" | "erased";

/** What earlier imports made of each row, and what has happened to those records since. */
export class ImportMemory {
  /** The marks to store once this import has been saved. */
  readonly learnt: Mark[] = [];
  private readonly byMark = new Map<string, string[]>();
  private readonly successors = new Map<string, string>();
  private readonly fates = new Map<string, Fate>();

  static async open(read: Reader, { marks, deletedIds }: Past): Promise<ImportMemory> {
    const memory = new ImportMemory();
    for (const [mark, recordId] of marks) addTo(memory.byMark, mark, recordId);
    for (const id of deletedIds) memory.fates.set(id, "deleted");
    for (const { id } of await read.list("erasure")) memory.fates.set(id, "erased");
    for (const { mergedId, keptId, formerIds = {} } of await read.list("recordMerge"))
      for (const [former, next] of Object.entries({ ...formerIds, [mergedId]: keptId }))
        memory.successors.set(former, next);
    return memory;
  }

  recordsUnder(mark: string): readonly string[] {
    return this.byMark.get(mark) ?? [];
  }

  /** The record that stands for this one after any merges. */
  successorOf(id: string): string {
    const passed = new Set<string>();
    while (this.successors.has(id) && !passed.has(id)) {
      passed.add(id);
      id = this.successors.get(id)!;
    }
    return id;
  }

  fateOf(id: string): Fate | undefined {
    return this.fates.get(this.successorOf(id));
  }

  learn(mark: string, recordId: string): void {
    if (mark !== recordId && !this.recordsUnder(mark).includes(recordId)) this.learnt.push([mark, recordId]);
  }
}
