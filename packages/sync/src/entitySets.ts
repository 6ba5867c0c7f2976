import type { EntityName } from "@equine/domain/model/entities";

/** For each entity, some of its ids or of its groups. */
export class EntitySets extends Map<EntityName, Set<string>> {
  add(entity: EntityName, name: string): void {
    this.set(entity, (this.get(entity) ?? new Set<string>()).add(name));
  }
}
