import { dequal } from "dequal";
import type { Fields, Op } from "./protocol";

/** When each field was last edited. A field unchanged since the record was created has no stamp. */
export type Stamps = Record<string, number>;

export interface Merge {
  /** The op's values that stand. */
  won: Fields;
  lost: Fields;
  replaced: Fields;
  stamps: Stamps;
}

/** An op's stamp is capped at the server's time, so that a device whose clock is ahead cannot win over later edits. */
export const stampOf = ({ stamp, queuedAt }: Op, serverTime: number): number =>
  Math.min(stamp ?? (queuedAt ? Date.parse(queuedAt) : serverTime), serverTime);

/**
 * Last write wins, per field. An edit made in sight of the current value always wins, whatever its clock said; only
 * edits that did not see each other are ordered by stamp, and then the losing value is handed back.
 */
export function mergeFields(
  current: Fields,
  stamps: Stamps,
  edit: { values: Fields; was?: Fields; stamp: number },
): Merge {
  const merge: Merge = { won: {}, lost: {}, replaced: {}, stamps: { ...stamps } };
  for (const [field, value] of Object.entries(edit.values)) {
    const standing = current[field] ?? null;
    const standingStamp = stamps[field] ?? 0;
    const agrees = dequal(value, standing);
    const sawStanding = edit.was && dequal(edit.was[field] ?? null, standing);
    if (!agrees && !sawStanding && edit.stamp < standingStamp) {
      merge.lost[field] = value;
      continue;
    }
    merge.won[field] = value;
    merge.stamps[field] = Math.max(edit.stamp, standingStamp);
    if (edit.was && !agrees && !sawStanding) merge.replaced[field] = standing;
  }
  return merge;
}
