import { refuse } from "../common/refusal";
import { FOLLOWS, type MergeBook } from "../model/merging";

export const transferMerging: MergeBook = {
  erasure: {
    // Joining an erased client to a named one would say again whose records they were.
    async check(read, { kept, duplicate }) {
      for (const { id } of [kept, duplicate]) if (await read.get("erasure", id)) refuse("merge_of_erased");
    },
  },
  openingDebt: FOLLOWS,
  invoiceCopy: { find: (read) => read.list("invoiceCopy") },
};
