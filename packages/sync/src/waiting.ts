// How an op depends on an act that was refused: it names a record which that act would have made.
import type { Op } from "./protocol";

/** Whether the op is about a record that does not exist before it. */
export const makesRecord = ({ op }: Pick<Op, "op">): boolean => op === "create" || op === "restore";

/** The texts in the op that may be the id of a record that it needs, each with its field. */
export const idsNeededBy = (op: Op): { field: string; id: string }[] =>
  Object.entries(op.payload).flatMap(([field, value]) =>
    field === "id" && makesRecord(op)
      ? []
      : [value].flat().flatMap((id) => (typeof id === "string" ? [{ field, id }] : [])),
  );
