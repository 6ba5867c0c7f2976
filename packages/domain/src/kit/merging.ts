import { FOLLOWS, type MergeBook } from "../model/merging";

export const kitMerging: MergeBook = { kitMovement: FOLLOWS, treatment: FOLLOWS, prescription: FOLLOWS };
