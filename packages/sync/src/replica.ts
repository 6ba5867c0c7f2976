// The server's records as last pulled. A group is stored as a short run of segments, one per page that touched it:
// a pull only appends, so its cost is the number of groups touched and never the size of what they already hold.
import { addTo } from "@equine/domain/common/lists";
import type { Row } from "@equine/domain/model/declaration";
import { type EntityName, keyOf } from "@equine/domain/model/entities";
import { groupsOf, isEntityName } from "@equine/domain/registry/entities";
import { EntitySets } from "./entitySets";
import type { Change, Repair } from "./protocol";
import { reportError } from "./reporting";
import { sortableNumber, type Step, type Storage } from "./storage";

/** A record, or the id of one that left the group. */
type Entry = [entity: EntityName, record: Row | string];

interface Group {
  byEntity: Map<EntityName, Map<string, Row>>;
  segments: string[];
}

const PREFIX = "g/";
const MOST_SEGMENTS = 12;
const NO_RECORDS: ReadonlyMap<string, Row> = new Map();

const prefixOf = (group: string) => `${PREFIX}${group}/`;
const segmentKey = (group: string, sequence: number) => prefixOf(group) + sortableNumber(sequence);

function absorb(group: Group, key: string, entries: readonly Entry[]): Group {
  for (const [entity, record] of entries) {
    let records = group.byEntity.get(entity);
    if (!records) group.byEntity.set(entity, (records = new Map()));
    if (typeof record === "string") records.delete(record);
    else records.set(record.id, record);
  }
  if (!group.segments.includes(key)) group.segments.push(key);
  return group;
}

export class Replica {
  private groups = new Map<string, Promise<Group>>();
  private changed: EntitySets | "all" = new EntitySets();

  constructor(private readonly storage: Storage) {}

  async records(entity: EntityName, group: string): Promise<ReadonlyMap<string, Row>> {
    return (await this.open(group)).byEntity.get(entity) ?? NO_RECORDS;
  }

  /** Drops what is in memory, after another tab changed the store. */
  forget(): void {
    this.groups = new Map();
    this.changed = "all";
  }

  /** The groups in which each entity's records have changed since the last call. */
  takeChanged(): EntitySets | "all" {
    const { changed } = this;
    this.changed = new EntitySets();
    return changed;
  }

  append(changes: readonly Change[], sequence: number): Step {
    const byGroup = new Map<string, Entry[]>();
    for (const { entity, id, data, left = [] } of changes) {
      // Entities that this app does not know are skipped. They are downloaded again once an updated app knows them.
      if (!isEntityName(entity)) continue;
      for (const group of left) addTo(byGroup, group, [entity, id]);
      if (data) for (const group of groupsOf(entity, data)) addTo(byGroup, group, [entity, data]);
    }
    return this.appendEntries(byGroup, sequence);
  }

  async repair(repairs: readonly Repair[], sequence: number): Promise<Step> {
    const byGroup = new Map<string, Entry[]>();
    for (const { entity, group, records } of repairs) {
      if (!isEntityName(entity)) continue;
      for (const record of [...(await this.records(entity, group)).keys(), ...records])
        addTo(byGroup, group, [entity, record]);
    }
    return this.appendEntries(byGroup, sequence);
  }

  /** Rewrites as one segment each group that has grown many, and each of `also`, which erases what left them. */
  async compact(sequence: number, also: readonly string[] = []): Promise<Step> {
    const chosen: [string, Group][] = [];
    for (const name of new Set([...this.groups.keys(), ...also])) {
      const group = await this.open(name);
      if (also.includes(name) || group.segments.length > MOST_SEGMENTS) chosen.push([name, group]);
    }
    const entriesOf = ({ byEntity }: Group) =>
      [...byEntity].flatMap(([entity, records]) => Array.from(records.values(), (record): Entry => [entity, record]));
    return {
      remove: chosen.flatMap(([, group]) => group.segments),
      put: chosen.map(([name, group]) => [segmentKey(name, sequence), JSON.stringify(entriesOf(group))]),
      done: () => chosen.forEach(([name, group]) => (group.segments = [segmentKey(name, sequence)])),
    };
  }

  /** Removes every segment written before `sequence`, once a full download has replaced them. */
  async sweep(sequence = Number.MAX_SAFE_INTEGER): Promise<Step> {
    const keys = await this.storage.keys(PREFIX);
    return {
      remove: keys.filter((key) => Number(key.slice(key.lastIndexOf("/") + 1)) < sequence),
      done: () => this.forget(),
    };
  }

  /** Every record on disk, by its key. It reads the whole store, so only an upgrade asks. */
  async everyRecord() {
    const names = new Set(
      (await this.storage.keys(PREFIX)).map((key) => key.slice(PREFIX.length, key.lastIndexOf("/"))),
    );
    const records = new Map<string, { entity: EntityName; id: string; data: Row }>();
    for (const name of names) {
      for (const [entity, ofEntity] of (await this.read(name)).byEntity) {
        for (const [id, data] of ofEntity) records.set(keyOf(entity, id), { entity, id, data });
      }
    }
    return records;
  }

  /** Replaces all that is stored with these records, each in the groups that this release gives it. */
  async replaceAll(records: readonly Change[], sequence: number): Promise<Step> {
    return { ...(await this.sweep()), put: this.append(records, sequence).put };
  }

  private appendEntries(byGroup: Map<string, Entry[]>, sequence: number): Step {
    return {
      put: Array.from(byGroup, ([group, entries]) => [segmentKey(group, sequence), JSON.stringify(entries)]),
      done: () => {
        for (const [name, entries] of byGroup) {
          if (this.changed !== "all") for (const [entity] of entries) this.changed.add(entity, name);
          // The update is chained onto the group's promise, because the group may still be loading.
          const updated = this.groups.get(name)?.then((group) => absorb(group, segmentKey(name, sequence), entries));
          if (updated) this.keep(name, updated);
        }
      },
    };
  }

  private open(name: string): Promise<Group> {
    return this.groups.get(name) ?? this.keep(name, this.read(name));
  }

  private keep(name: string, group: Promise<Group>): Promise<Group> {
    this.groups.set(name, group);
    // eslint-disable-next-line no-restricted-syntax -- the caller gets the failure, and the next read tries again
    group.catch(() => this.groups.delete(name));
    return group;
  }

  private async read(name: string): Promise<Group> {
    const group: Group = { byEntity: new Map(), segments: [] };
    for (const [key, json] of await this.storage.entries(prefixOf(name))) {
      try {
        absorb(group, key, JSON.parse(json as string) as Entry[]);
      } catch (error) {
        reportError(error, "reading stored records");
        // A damaged segment must not hide the rest. The next checksum comparison fetches what it held.
        absorb(group, key, []);
      }
    }
    return group;
  }
}
