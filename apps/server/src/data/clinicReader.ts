import { refuse } from "@equine/domain/common/refusal";
import { mayReadEntity, visibleTo } from "@equine/domain/engine/access";
import type { Row } from "@equine/domain/model/declaration";
import type { EntityName, Stored } from "@equine/domain/model/entities";
import type { Viewer } from "@equine/domain/model/roles";
import type { EntityIn, InGroup, ServerReader } from "@equine/domain/model/reader";
import type { Services } from "../services";
import { UnrestrictedReader } from "./unrestrictedReader";

export interface Caller {
  clinicId: string;
  viewer: Viewer;
}

/**
 * A clinic's records as the caller's own device would hold them. A record that the caller may not see is absent, and
 * so is each restricted field that they may not read.
 */
export class ClinicReader implements ServerReader {
  constructor(
    private readonly unrestricted: ServerReader,
    private readonly caller: Caller,
  ) {}

  async get<E extends EntityIn<G[0]>, const G extends InGroup>(
    entity: E,
    id: string,
    ...group: G
  ): Promise<Stored<E> | undefined> {
    return this.visiblePart(entity, await this.unrestricted.get<E, G>(entity, id, ...group));
  }

  async list<E extends EntityIn<G[0]>, const G extends InGroup>(entity: E, ...group: G): Promise<readonly Stored<E>[]> {
    if (!mayReadEntity(this.caller.viewer, entity)) return [];
    const records = await this.unrestricted.list<E, G>(entity, ...group);
    return records.map((record) => this.visiblePart(entity, record)).filter((record) => record !== undefined);
  }

  async findAnywhere<E extends EntityName>(entity: E, id: string): Promise<Stored<E> | undefined> {
    return this.visiblePart(entity, await this.unrestricted.findAnywhere(entity, id));
  }

  /** The record that a route names by its id. Refuses a hidden record as "not found", which hides whether it exists. */
  async require<E extends EntityName>(entity: E, id: string): Promise<Stored<E>> {
    return (await this.findAnywhere(entity, id)) ?? refuse("not_found");
  }

  clinic(): Promise<Stored<"clinic">> {
    return this.require("clinic", this.caller.clinicId);
  }

  private visiblePart<E extends EntityName>(entity: E, record: Stored<E> | undefined) {
    return (record && visibleTo(this.caller.viewer, entity, record as Row)) as Stored<E> | undefined;
  }
}

/** The reader for a route. It remembers what it has read, so take a new one to see the result of a change. */
export const readerFor = ({ db }: Pick<Services, "db">, caller: Caller): ClinicReader =>
  new ClinicReader(new UnrestrictedReader(db, caller.clinicId, "ClinicReader applies the caller's rights"), caller);
