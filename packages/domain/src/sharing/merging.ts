import { FOLLOWS, type MergeBook } from "../model/merging";
import { boardMerging } from "./feeding/merging";

export const sharingMerging: MergeBook = { feedingBoard: boardMerging, route: FOLLOWS, routeSummary: FOLLOWS };
