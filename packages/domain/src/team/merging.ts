import type { MergeBook } from "../model/merging";

export const teamMerging: MergeBook = {
  // The server changes a membership together with its grant, so that the member's devices learn of the new rights.
  membership: "untouched",
  auditLog: "untouched",
};
