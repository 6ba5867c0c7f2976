import { dequal } from "dequal";
import { joiningTwins } from "../../model/merging";
import type { RuleContext, Rules } from "../../model/rules";
import { memberName } from "../members";
import { boardTwins } from "./merging";

const changedBy = async ({ read, viewer, now }: RuleContext) => ({
  updatedBy: viewer.userId,
  updatedByName: (await memberName(read, viewer.userId)) ?? null,
  updatedAt: now,
});

const joinTwinBoards = joiningTwins("feedingBoard", boardTwins, (_, read) => read.list("feedingBoard"));

export const feedingRules: Rules<"feedingBoard"> = {
  defaults: (_, context) => changedBy(context),
  check: (next, previous, context) => (previous && !dequal(next.rows, previous.rows) ? changedBy(context) : undefined),
  consequences: { joinTwinBoards },
};
