import { dequal } from "dequal";
import type { MergePolicy, Twins } from "../../model/merging";
import { boardId } from "./board";
import { mergeRows } from "./rowMerging";
import { feedRows } from "./rows";

export const boardTwins: Twins<"feedingBoard"> = {
  keyOf: ({ horseId }) => horseId,
  join(kept, twin, flag) {
    const { rows, clash } = mergeRows([], twin.rows, kept.rows);
    const fits = feedRows.safeParse(rows).success;
    if (clash || !fits) flag({ code: "rations_differ", field: "rows" });
    const latest = twin.updatedAt > kept.updatedAt ? twin : kept;
    const { updatedAt, updatedBy, updatedByName = null } = latest;
    return fits ? { rows, updatedAt, updatedBy, updatedByName } : {};
  },
};

export const boardMerging: MergePolicy<"feedingBoard"> = {
  idFor: { horse: boardId },
  twins: boardTwins,
  settle({ current, values, was }) {
    const [base, mine] = [feedRows.safeParse(was?.rows ?? []).data, feedRows.safeParse(values.rows).data];
    // A script that does not say what it saw replaces the rows.
    if (!current || !was || !base || !mine || dequal(base, current.rows)) return undefined;
    const { rows, clash } = mergeRows(base, current.rows, mine);
    return clash ? { contest: { rows } } : { prevail: { rows } };
  },
};
