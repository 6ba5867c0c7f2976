import type { RuleBook } from "../model/rules";
import { invoiceDraftRules } from "./drafts";
import { paymentRules } from "./payments";
import { ownerFoundRules, serviceLineRules } from "./serviceLines";

export const billingRules: RuleBook = {
  horse: ownerFoundRules,
  serviceLine: serviceLineRules,
  invoiceDraft: invoiceDraftRules,
  payment: paymentRules,
};
