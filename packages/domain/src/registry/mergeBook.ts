import { billingMerging } from "../billing/merging";
import { directoryMerging } from "../directory/merging";
import { documentsMerging } from "../documents/merging";
import { kitMerging } from "../kit/merging";
import type { EntityName } from "../model/entities";
import type { MergeBook, MergePolicy } from "../model/merging";
import { recordsMerging } from "../records/merging";
import { reproductionMerging } from "../reproduction/merging";
import { scheduleMerging } from "../schedule/merging";
import { sharingMerging } from "../sharing/merging";
import { teamMerging } from "../team/merging";
import { transferMerging } from "../transfer/merging";

/** A test demands an entry for every entity that names a horse or a client. */
export const mergeBook: MergeBook = {
  ...teamMerging,
  ...directoryMerging,
  ...scheduleMerging,
  ...billingMerging,
  ...kitMerging,
  ...recordsMerging,
  ...reproductionMerging,
  ...documentsMerging,
  ...sharingMerging,
  ...transferMerging,
};

/** The policy with its record type erased. Nothing for an entity that merges leave untouched. */
export function mergePolicyOf(entity: EntityName): MergePolicy<EntityName> | undefined {
  const policy = mergeBook[entity];
  return policy === "untouched" ? undefined : (policy as MergePolicy<EntityName> | undefined);
}
