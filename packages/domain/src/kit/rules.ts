import type { RuleBook } from "../model/rules";

export const kitRules: RuleBook = {};
