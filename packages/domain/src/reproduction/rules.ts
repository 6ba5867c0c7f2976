import type { RuleBook } from "../model/rules";

export const reproductionRules: RuleBook = {};
