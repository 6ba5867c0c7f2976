import { derivedId } from "../common/ids";
import { addTo, filterKeys } from "../common/lists";
import { compact } from "../common/search";
import type { EntityName } from "../model/entities";
import type { Place } from "./requests";

export type Fields = Record<string, unknown>;
export type Entry = Fields & { id: string };

export interface PlannedWrite extends Place {
  entity: EntityName;
  op: "create" | "update";
  data: Entry;
}

/**
 * Limits how many namesakes are compared, so that a file with thousands does not take quadratic time. Beyond the limit,
 * derived ids still prevent duplicates.
 */
const MOST_NAMESAKES = 50;

/** A text without its case, accents, spaces or punctuation. */
export const plain = (value: unknown): string => (typeof value === "string" ? compact(value) || value : "");

export interface Identity {
  /** Fields that identify a record by themselves. */
  unique?: readonly string[];
  /** Fields that must all agree. */
  named: readonly string[];
  /** Fields that tell namesakes apart, when both have them. */
  distinct?: readonly string[];
}

// A phone may be written with its country's prefix or without.
const spelling = (record: Fields, name: string) => plain(record[name]).slice(name === "phone" ? -9 : 0);

/** The clinic's records of one entity and those that the file adds, so that each thing is made once. */
export class Register {
  private readonly byId = new Map<string, Entry>();
  private readonly byUnique = new Map<string, Entry>();
  private readonly byName = new Map<string, Entry[]>();
  private readonly writes = new Map<string, PlannedWrite>();

  constructor(
    private readonly clinicId: string,
    private readonly entity: EntityName,
    private readonly identity: Identity,
    /** Records that are recognised but never written to. */
    private readonly closed: ReadonlySet<string>,
  ) {}

  get planned(): PlannedWrite[] {
    return [...this.writes.values()];
  }

  /** Makes a record known, with no write. */
  enter(record: Entry): Entry {
    this.byId.set(record.id, record);
    addTo(this.byName, this.nameOf(record), record);
    this.index(record);
    return record;
  }

  holderOf(name: string, fields: Fields): Entry | undefined {
    return fields[name] ? this.byUnique.get(`${name} ${spelling(fields, name)}`) : undefined;
  }

  /** The record that an earlier import of the same row made, whatever it has been renamed to since. */
  madeFrom(fields: Fields): Entry | undefined {
    return this.byId.get(this.idFor(fields));
  }

  /** Finds the record or plans it. One that exists only gains the values that it lacks. */
  settle(place: Place, given: Fields, onlyIfNew: Fields = {}): Entry {
    const fields = filterKeys(given, (_, value) => value !== undefined);
    const id = this.idFor(fields);
    const found = this.byId.get(id) ?? this.find(fields);
    if (!found) {
      const data = { ...fields, ...onlyIfNew, id };
      this.writes.set(id, { ...place, entity: this.entity, op: "create", data: { ...data } });
      return this.enter(data);
    }
    const isFree = (name: string) => found[name] === undefined && !this.holderOf(name, fields);
    this.amend(place, found, filterKeys(fields, isFree));
    return found;
  }

  amend(place: Place, record: Entry, patch: Fields): void {
    if (Object.keys(patch).length === 0 || this.closed.has(record.id)) return;
    const write = this.writes.get(record.id) ?? {
      ...place,
      entity: this.entity,
      op: "update",
      data: { id: record.id },
    };
    this.writes.set(record.id, { ...write, data: { ...write.data, ...patch } });
    this.index(Object.assign(record, patch));
  }

  private find(fields: Fields): Entry | undefined {
    const { unique = [], distinct = [] } = this.identity;
    const differs = (other: Entry) =>
      [...unique, ...distinct].some(
        (name) => fields[name] && other[name] && spelling(fields, name) !== spelling(other, name),
      );
    return (
      unique.map((name) => this.holderOf(name, fields)).find(Boolean) ??
      this.byName
        .get(this.nameOf(fields))
        ?.slice(0, MOST_NAMESAKES)
        .find((other) => !differs(other))
    );
  }

  private nameOf(fields: Fields): string {
    return this.identity.named.map((name) => spelling(fields, name)).join("/");
  }

  private idFor(fields: Fields): string {
    const { unique = [], distinct = [] } = this.identity;
    const marks = [...unique, ...distinct].map((name) => spelling(fields, name));
    return derivedId(this.clinicId, "import", this.entity, this.nameOf(fields), ...marks);
  }

  private index(record: Entry): void {
    for (const name of this.identity.unique ?? [])
      if (record[name]) this.byUnique.set(`${name} ${spelling(record, name)}`, record);
  }
}
