import { billingServerRules } from "../billing/rules";
import { documentsServerRules } from "../documents/rules";
import { transferServerRules } from "../transfer/rules";
import { issuingRules } from "@equine/domain/billing/issuing";
import { sharedRules } from "@equine/domain/model/rulebook";
import type { RuleBook } from "@equine/domain/model/rules";

/** The rules that devices run too, then those that only the server may run. */
export const serverRules: readonly RuleBook[] = [
  ...sharedRules,
  issuingRules,
  billingServerRules,
  documentsServerRules,
  transferServerRules,
];
