import type { RuleBook } from "../model/rules";

export const scheduleRules: RuleBook = {};
