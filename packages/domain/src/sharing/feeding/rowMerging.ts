// A board's rows are one field, as the specification has them, and are merged one by one.
import { dequal } from "dequal";
import { fold } from "../../common/search";
import type { FeedRow } from "./rows";

type Likeness = (one: FeedRow, other: FeedRow) => boolean;

const sameMeal: Likeness = (one, other) => one.meal === other.meal;
const sameFeed: Likeness = (one, other) => fold(one.feed) === fold(other.feed);
const sameRation: Likeness = (one, other) => sameMeal(one, other) && sameFeed(one, other);
const sameAmount: Likeness = (one, other) => fold(one.amount) === fold(other.amount);
const sameRow: Likeness = (one, other) => sameRation(one, other) && sameAmount(one, other);

/** Rows have no ids, so each is paired with the closest one left in `later`. The rest of `later` is new. */
function pairUp(earlier: readonly FeedRow[], later: readonly FeedRow[], likenesses: readonly Likeness[]) {
  const added = [...later];
  const became: (FeedRow | undefined)[] = earlier.map(() => undefined);
  for (const isLike of likenesses) {
    for (const [at, row] of earlier.entries()) {
      const found = became[at] ? -1 : added.findIndex((candidate) => isLike(row, candidate));
      if (found >= 0) [became[at]] = added.splice(found, 1);
    }
  }
  return { became, added };
}

const EDITS: Likeness[] = [dequal, sameRation, sameFeed, sameMeal, () => true];

/**
 * Both people's changes to the rows that they started from. There is a clash when they changed one row in different
 * ways, or added one feed to one meal in different amounts, and then `mine` is taken.
 */
export function mergeRows(base: readonly FeedRow[], theirs: readonly FeedRow[], mine: readonly FeedRow[]) {
  const [their, my] = [pairUp(base, theirs, EDITS), pairUp(base, mine, EDITS)];
  let clash = false;
  const edited = base.flatMap((row, at) => {
    const [theirRow, myRow] = [their.became[at], my.became[at]];
    if (dequal(myRow, row)) return theirRow ?? [];
    clash ||= !dequal(theirRow, row) && !dequal(theirRow, myRow);
    return myRow ?? [];
  });
  const both = pairUp(their.added, my.added, [sameRow, sameRation]);
  const added = their.added.map((row, at) => {
    const myRow = both.became[at];
    if (!myRow || sameRow(row, myRow)) return row;
    clash = true;
    return myRow;
  });
  return { rows: [...edited, ...added, ...both.added], clash };
}

/** Where a row is among `rows`, even if its amount has been changed since. It is -1 if the row has gone. */
export function placeOfRow(row: FeedRow, rows: readonly FeedRow[]): number {
  const [found] = pairUp([row], rows, [dequal, sameRation]).became;
  return found ? rows.indexOf(found) : -1;
}
