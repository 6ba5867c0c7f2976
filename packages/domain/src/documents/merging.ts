import { FOLLOWS, type MergeBook } from "../model/merging";

/** A signed document keeps its wording, in which the horse and the owner are named as they were. */
export const documentsMerging: MergeBook = { document: FOLLOWS, documentCode: FOLLOWS, documentFile: FOLLOWS };
