import { z } from "zod";
import * as field from "../../common/fields";
import { groupBy, sortBy } from "../../common/lists";

export const MEALS = ["morning", "midday", "afternoon", "night"] as const;

export const feedRow = z.strictObject({
  /** One of `MEALS`, or any text from a script. */
  meal: field.text(40),
  feed: field.text(),
  /** In the yard's own measure: kilos, scoops, flakes. */
  amount: field.spelled("required", (typed) => typed.trim() || undefined),
});

export const feedRows = z.array(feedRow).max(40);

export type FeedRow = z.output<typeof feedRow>;

/** In the order of the day. */
export function rowsByMeal(rows: readonly FeedRow[]): [meal: string, rows: FeedRow[]][] {
  const orderInDay = (meal: string) => (MEALS as readonly string[]).indexOf(meal) + 1 || MEALS.length + 1;
  return sortBy(
    groupBy(rows, ({ meal }) => meal),
    ([meal]) => orderInDay(meal),
  );
}
