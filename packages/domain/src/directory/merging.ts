// What two records of one horse or one client become. `engine/merging.ts` moves everything else.
import { dequal } from "dequal";
import { z } from "zod";
import * as field from "../common/fields";
import { unique } from "../common/lists";
import type { Row } from "../model/declaration";
import type { Stored } from "../model/entities";
import { FOLLOWS, type LateContext, type LateEdit, type Mergeable, MERGEABLE, type MergeBook } from "../model/merging";
import { patched } from "../model/writes";
import { client, horse } from "./entities";
import { summedByClient } from "./ownership";

type Horse = Stored<"horse">;

export const mergeRequest = z.object({
  entity: z.enum(MERGEABLE),
  keptId: field.id,
  mergedId: field.id,
  /** The fields in which the duplicate's value is the right one. In the others the kept record's stands. */
  fromDuplicate: z.array(field.text(40)).max(40).optional(),
});
export type MergeRequest = z.output<typeof mergeRequest>;

const BETWEEN_WARNINGS = " · ";
const warningsIn = (text: string | null | undefined) => text?.split(BETWEEN_WARNINGS) ?? [];
const PARENTS = ["damId", "sireId", "carrierId"] as const;

/** Whatever makes a horse's treatment safer survives, whichever record held it. Nobody chooses these. */
export function safestOf(kept: Horse, duplicate: Horse): Partial<Horse> {
  const both = [kept, duplicate];
  const warnings = unique(both.flatMap((each) => warningsIn(each.warnings))).join(BETWEEN_WARNINGS);
  const foodChain = (["excluded", "included"] as const).find((value) => both.some((each) => each.foodChain === value));
  return {
    ...(warnings && { warnings }),
    ...(foodChain && { foodChain }),
    competition: kept.competition || duplicate.competition,
    ...(both.some(({ status }) => status === "dead") && { status: "dead" }),
  };
}

const decidedFor = (entity: Mergeable, kept: Row, duplicate: Row) =>
  entity === "horse" ? safestOf(kept as Horse, duplicate as Horse) : {};

/** The fields that the two records fill in differently: those that the vet chooses, and those that safety decides. */
export function differencesOf(entity: Mergeable, kept: Row, duplicate: Row) {
  const decided = decidedFor(entity, kept, duplicate);
  const differing = Object.keys({ horse, client }[entity].schema.shape).filter(
    (name) => name !== "id" && !dequal(kept[name], duplicate[name]),
  );
  const toChoose = differing.filter((name) => !(name in decided) && name in kept && name in duplicate);
  return { toChoose, settled: differing.filter((name) => !toChoose.includes(name)) };
}

/** The kept record's values stand, but for those that the vet took from the duplicate, which also fills the gaps. */
export function mergedRecord(entity: Mergeable, kept: Row, duplicate: Row, fromDuplicate: readonly string[] = []): Row {
  const chosen = differencesOf(entity, kept, duplicate).toChoose.filter((name) => fromDuplicate.includes(name));
  const merged: Row = { ...duplicate, ...kept, ...Object.fromEntries(chosen.map((name) => [name, duplicate[name]])) };
  const toItself = [...PARENTS, "duplicateOfId"].filter((link) =>
    [kept.id, duplicate.id].some((id) => id === merged[link]),
  );
  return patched(merged, {
    ...Object.fromEntries(toItself.map((link) => [link, null])),
    ...decidedFor(entity, kept, duplicate),
    // An exclusion that no dose caused must outlast the undoing of the other record's dose.
    ...([kept, duplicate].some((each) => each.foodChain === "excluded" && !each.foodChainBeforeDose) && {
      foodChainBeforeDose: null,
    }),
  });
}

/** Someone who saw only one of two merged records must not remove what made the other one safer. */
async function keepSafest({ current, values, was }: LateEdit<"horse">, { read, flag }: LateContext) {
  if (!current || !was || !(await read.list("recordMerge")).some(({ keptId }) => keptId === current.id))
    return undefined;
  const isUnseen = (name: keyof Horse) => name in values && (was[name] ?? null) !== (current[name] ?? null);
  const drop = (
    [
      ["foodChain", "excluded"],
      ["status", "dead"],
    ] as const
  ).flatMap(([name, safest]) => (isUnseen(name) && current[name] === safest && values[name] !== safest ? name : []));
  for (const name of drop) flag({ code: "merged_value_stands", field: name });

  const unseen = warningsIn(current.warnings).filter((warning) => !warningsIn(was.warnings).includes(warning));
  const typed = typeof values.warnings === "string" ? warningsIn(values.warnings) : [];
  const warnings = unique([...unseen, ...typed]).join(BETWEEN_WARNINGS);
  const joinsWarnings = isUnseen("warnings") && horse.schema.shape.warnings!.safeParse(warnings).success;
  return {
    drop,
    prevail: {
      ...(joinsWarnings && { warnings }),
      ...(values.foodChain === "excluded" && { foodChain: values.foodChain }),
    },
  };
}

export const directoryMerging: MergeBook = {
  horse: {
    settle: keepSafest,
    // The index does not cover a suspected duplicate's link, which must not keep a horse from being deleted.
    find: async (read, { duplicate }) =>
      (await read.list("horse")).filter((each) => each.duplicateOfId === duplicate.id),
  },
  client: FOLLOWS,
  ownershipShare: {
    // Two sets of shares would add up to 200 %. Those of the record that gave the horse its owner stand.
    leavesOut(shares, { entity, kept, duplicate, result }) {
      if (entity === "client") return [];
      const isOwnedAsKept = result.clientId === kept.clientId;
      const takesDuplicates = result.clientId === duplicate.clientId && (!isOwnedAsKept || shares.kept.length === 0);
      return takesDuplicates ? shares.kept : shares.duplicate;
    },
  },
  lifeEvent: { tidy: ({ owners }) => (owners ? { owners: summedByClient(owners) } : {}) },
  // An earlier merge then names the record that stands for both of its own.
  recordMerge: { find: (read) => read.list("recordMerge") },
};
