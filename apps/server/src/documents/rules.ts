import type { RuleBook } from "@equine/domain/model/rules";

export const documentsServerRules: RuleBook = {};
