import { z } from "zod";
import * as field from "../common/fields";
import { unique } from "../common/lists";
import type { Row } from "../model/declaration";
import type { Stored } from "../model/entities";
import type { Reader } from "../model/rules";
import { patched } from "../model/writes";

export const mergeRequest = z.object({ entity: z.enum(["horse", "client"]), keptId: field.id, mergedId: field.id });

/** The value with each of these ids replaced, however deep it lies. */
export function withIdsReplaced<T>(value: T, ids: ReadonlyMap<string, string>): T {
  if (typeof value === "string") return (ids.get(value) ?? value) as T;
  if (Array.isArray(value)) return value.map((item: unknown) => withIdsReplaced(item, ids)) as T;
  if (typeof value !== "object" || value === null) return value;
  return Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, withIdsReplaced(inner, ids)])) as T;
}

/** A phone that was offline during a merge still names the duplicate. Its work goes to the record that was kept. */
export async function withMergedIdsReplaced(
  read: Reader,
  { id, ...fields }: Record<string, unknown>,
): Promise<Record<string, unknown>> {
  const merges = await read.list("recordMerge");
  return {
    id,
    ...(merges.length > 0 ? withIdsReplaced(fields, new Map(merges.map((m) => [m.mergedId, m.keptId]))) : fields),
  };
}

/** The kept record's values are used, and the duplicate's fill only the fields that it leaves empty. */
export const mergedRecord = (kept: Row, duplicate: Row): Row => ({ ...duplicate, ...kept });

/** Merges two horses, keeping from either record the facts that matter for treating the horse safely. */
export function mergedHorse(kept: Stored<"horse">, duplicate: Stored<"horse">): Row {
  const both = [kept, duplicate];
  const merged = mergedRecord(kept, duplicate);
  const toItself = ["damId", "sireId", "carrierId", "duplicateOfId"].filter((link) =>
    both.some(({ id }) => id === merged[link]),
  );
  return patched(merged, {
    ...Object.fromEntries(toItself.map((link) => [link, null])),
    warnings: unique(both.flatMap(({ warnings }) => warnings ?? [])).join(" · ") || null,
    competition: kept.competition || duplicate.competition,
    foodChain:
      duplicate.foodChain === "excluded" || kept.foodChain === "unknown" ? duplicate.foodChain : kept.foodChain,
    status: duplicate.status === "dead" ? "dead" : kept.status,
  });
}
