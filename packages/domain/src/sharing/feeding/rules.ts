import { dequal } from "dequal";
import type { RuleContext, Rules } from "../../model/rules";
import { memberName } from "../members";

const changedBy = async ({ read, viewer, now }: RuleContext) => ({
  updatedBy: viewer.userId,
  updatedByName: (await memberName(read, viewer.userId)) ?? null,
  updatedAt: now,
});

export const feedingRules: Rules<"feedingBoard"> = {
  defaults: (_, context) => changedBy(context),
  check: (next, previous, context) => (previous && !dequal(next.rows, previous.rows) ? changedBy(context) : undefined),
};
