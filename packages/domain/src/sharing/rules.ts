import type { RuleBook } from "../model/rules";
import { feedingRules } from "./feeding/rules";
import { routeRules, markRoutesBeforeSale } from "./rides/rules";

export const sharingRules: RuleBook = {
  feedingBoard: feedingRules,
  route: routeRules,
  lifeEvent: { consequences: { markRoutesBeforeSale } },
};
