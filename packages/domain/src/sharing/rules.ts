import type { RuleBook } from "../model/rules";

export const sharingRules: RuleBook = {};
