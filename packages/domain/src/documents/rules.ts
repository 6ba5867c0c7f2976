import type { RuleBook } from "../model/rules";

export const documentsRules: RuleBook = {};
