import { FOLLOWS, type MergeBook } from "../model/merging";

export const reproductionMerging: MergeBook = {
  reproEvent: FOLLOWS,
  // A mare's status also names her foals and their sire. `replanMergedMare` then makes one status of two.
  mareStatus: { find: (read) => read.list("mareStatus") },
  embryo: FOLLOWS,
  semenOrder: FOLLOWS,
  semenLot: FOLLOWS,
  studTest: FOLLOWS,
};
