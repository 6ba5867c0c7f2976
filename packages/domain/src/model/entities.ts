/** Every entity's declaration, by name. `registry/entities.ts` fills it in, so the kernel imports no subject. */
export interface Entities {}

export type EntityName = keyof Entities;
type Types<E extends EntityName> = NonNullable<Entities[E]["types"]>;
export type Stored<E extends EntityName> = Types<E>["stored"];
export type Input<E extends EntityName> = Types<E>["input"];

export const keyOf = (entity: string, id: string): string => `${entity}/${id}`;
