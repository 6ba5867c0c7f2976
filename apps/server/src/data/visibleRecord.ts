import { refuse } from "@equine/domain/common/refusal";
import { visibleTo } from "@equine/domain/model/access";
import type { EntityName, Stored } from "@equine/domain/model/entities";
import type { Member } from "../http/guards";
import type { Services } from "../services";
import { ClinicReader } from "./clinicReader";

/** A record as the member may see it. One that they may not see is "not found", which gives nothing away. */
export async function visibleRecord<E extends EntityName>(
  { db }: Services,
  member: Member,
  entity: E,
  id: string,
): Promise<Stored<E>> {
  const record = (await new ClinicReader(db, member.clinicId).find(entity, id))?.record;
  return ((record && visibleTo(member.viewer, entity, record)) as Stored<E> | undefined) ?? refuse("not_found");
}
