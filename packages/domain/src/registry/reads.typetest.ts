// Checked by the compiler and never run. It fails if a read that could silently miss starts to compile.
import type { accountGroup, horseGroup } from "../model/groups";
import type { EntityIn } from "../model/reader";

type Is<Expected extends boolean, Actual extends Expected> = Actual;
type ReadableIn<Entity, Group extends string | undefined> = Entity extends EntityIn<Group> ? true : false;
type Account = ReturnType<typeof accountGroup>;
type Horse = ReturnType<typeof horseGroup>;

export type Checks = [
  Is<true, ReadableIn<"horse", undefined>>,
  Is<true, ReadableIn<"kitItem", undefined>>,
  Is<true, ReadableIn<"invoice", Account>>,
  Is<false, ReadableIn<"invoice", undefined>>,
  Is<false, ReadableIn<"invoice", Horse>>,
  Is<false, ReadableIn<"horse", Horse>>,
  Is<false, ReadableIn<"invoice", Account | undefined>>,
  // A group function that lacks `as const` would let its entity be read in any group at all.
  Is<true, [EntityIn<"no such group">] extends [never] ? true : false>,
];
