import type { RuleBook } from "../model/rules";

export const transferRules: RuleBook = {};
