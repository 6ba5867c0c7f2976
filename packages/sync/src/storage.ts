export type Value = string | Uint8Array;

export interface Batch {
  put?: [key: string, value: Value][];
  remove?: string[];
  /** Writes nothing unless the key still holds this text. It is how two tabs share one store. */
  guard?: [key: string, expected: string | undefined];
  /**
   * The write need not wait for the disk. A power cut may undo all of it, which is safe because the server would send
   * the same data again.
   */
  repeatable?: boolean;
}

/** An ordered key-value store: IndexedDB on the web, SQLite on phones. Keys are ASCII. */
export interface Storage {
  read(key: string): Promise<Value | undefined>;
  /** In key order. */
  entries(prefix: string): Promise<[key: string, value: Value][]>;
  keys(prefix: string): Promise<string[]>;
  /** Durable, and all or nothing: removals first, then puts. False when the guard stopped it. */
  write(batch: Batch): Promise<boolean>;
}

/** Sorts after every key that starts with the prefix. */
export const endOfPrefix = (prefix: string): string => `${prefix}\x7f`;

export const sortableNumber = (value: number): string => String(value).padStart(15, "0");

export const joinBatches = (...batches: Batch[]): Batch => ({
  put: batches.flatMap(({ put = [] }) => put),
  remove: batches.flatMap(({ remove = [] }) => remove),
});

/** The JSON values under a prefix, kept in memory and in key order. */
export class StoredList<T> {
  private byKey = new Map<string, T>();

  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
    private readonly keyOf: (item: T) => string,
  ) {}

  get items(): T[] {
    return [...this.byKey.values()];
  }

  get size(): number {
    return this.byKey.size;
  }

  has(key: string): boolean {
    return this.byKey.has(this.prefix + key);
  }

  /** Picks up what another tab wrote, and tells whether there was anything. Items never change under one key. */
  async reload(): Promise<boolean> {
    const keys = await this.storage.keys(this.prefix);
    if (keys.length === this.byKey.size && keys.every((key) => this.byKey.has(key))) return false;
    const entries = await this.storage.entries(this.prefix);
    this.byKey = new Map(entries.map(([key, json]) => [key, JSON.parse(json as string) as T]));
    return true;
  }

  change({ add = [], drop = [] }: { add?: readonly T[]; drop?: readonly T[] }): Step {
    const keyed = add.map((item) => [this.prefix + this.keyOf(item), item] as const);
    const remove = drop.map((item) => this.prefix + this.keyOf(item));
    return {
      put: keyed.map(([key, item]) => [key, JSON.stringify(item)]),
      remove,
      done: () => {
        for (const key of remove) this.byKey.delete(key);
        for (const [key, item] of keyed) this.byKey.set(key, item);
      },
    };
  }
}

/** A write, and the change to memory that follows once it is stored: nothing is shown as saved before it is. */
export interface Step extends Batch {
  done?(): void;
}
