import { derivedId } from "../../common/ids";
import { addTo, filterKeys, unique } from "../../common/lists";
import type { EntityName } from "../../model/entities";
import type { Place } from "../requests";
import { type Entry, type Fields, IDENTITIES, type Identity, type Imported, inAnyOrder, spelling } from "./identities";

export interface PlannedWrite extends Place {
  entity: EntityName;
  op: "create" | "update";
  data: Entry;
}

/** Limits how many namesakes are compared, so that a file with thousands does not take quadratic time. */
export const MOST_NAMESAKES = 50;

/** The clinic's records of one entity and those that the file adds, indexed, with the writes that are planned. */
export class Register {
  readonly identity: Identity;
  private readonly byId = new Map<string, Entry>();
  private readonly byKey = new Map<string, Entry[]>();
  private readonly writes = new Map<string, PlannedWrite>();

  constructor(
    private readonly clinicId: string,
    readonly entity: Imported,
  ) {
    this.identity = IDENTITIES[entity];
  }

  get planned(): PlannedWrite[] {
    return [...this.writes.values()];
  }

  get(id: string): Entry | undefined {
    return this.byId.get(id);
  }

  isMadeAt(id: string, { line, sheet }: Place): boolean {
    const write = this.writes.get(id);
    return write?.op === "create" && write.line === line && write.sheet === sheet;
  }

  /** Makes a record known, with no write. */
  enter(record: Entry): Entry {
    this.byId.set(record.id, record);
    for (const key of this.nameKeysOf(record)) addTo(this.byKey, key, record);
    this.indexCodes(record, record);
    return record;
  }

  create(place: Place, data: Entry, notStored: readonly string[] = []): Entry {
    const stored = { ...filterKeys(data, (name) => !notStored.includes(name)), id: data.id };
    this.writes.set(data.id, { ...place, entity: this.entity, op: "create", data: stored });
    return this.enter(data);
  }

  amend(place: Place, record: Entry, patch: Fields): void {
    if (Object.keys(patch).length === 0) return;
    const write = this.writes.get(record.id) ?? {
      ...place,
      entity: this.entity,
      op: "update",
      data: { id: record.id },
    };
    this.writes.set(record.id, { ...write, data: { ...write.data, ...patch } });
    this.indexCodes(Object.assign(record, patch), patch);
  }

  holdersOf(code: string, fields: Fields): Entry[] {
    return fields[code] ? this.under(`${code} ${spelling(fields, code)}`) : [];
  }

  /** The records of this name, those of the same owner first. */
  namesakesOf(fields: Fields): Entry[] {
    return unique(this.nameKeysOf(fields).flatMap((key) => this.under(key)));
  }

  /** A person's names may come in any order. */
  nameOf(fields: Fields): string {
    if (this.entity === "client") return inAnyOrder(fields.name);
    return this.identity.named.map((name) => spelling(fields, name)).join("/");
  }

  /** The same for every row that says the same. It is also the id of the record that the row makes. */
  markOf(fields: Fields): string {
    const said = Object.keys(fields).map((name) => `${name}=${spelling(fields, name)}`);
    return derivedId(this.clinicId, "import", this.entity, ...said.sort());
  }

  /** The same for every row of this name and owner, whatever else has been corrected. */
  nameMarkOf(fields: Fields): string {
    return derivedId(this.clinicId, "imported name", this.entity, this.nameKeysOf(fields)[0]!);
  }

  private nameKeysOf(fields: Fields): string[] {
    const { within } = this.identity;
    const name = `name ${this.nameOf(fields)}`;
    return within ? [`${name} of ${spelling(fields, within)}`, name] : [name];
  }

  private under(key: string): Entry[] {
    return this.byKey.get(key)?.slice(0, MOST_NAMESAKES) ?? [];
  }

  private indexCodes(record: Entry, values: Fields): void {
    const { codes = [], sought = [] } = this.identity;
    for (const code of [...codes, ...sought])
      if (values[code]) addTo(this.byKey, `${code} ${spelling(values, code)}`, record);
  }
}
