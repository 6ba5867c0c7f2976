import type { RuleBook } from "../model/rules";
import { correctionRules } from "./corrections";
import { creditRules } from "./credit";
import { invoiceDraftRules } from "./drafts";
import { paymentRules } from "./payments";
import { quotedVisitRules, quoteRules } from "./quotes";
import { mandateRules } from "./sepa/mandates";
import { ownerFoundRules, serviceLineRules } from "./serviceLines";
import { billingSettingsRules, taxProfileRules } from "./taxes";

export const billingRules: RuleBook = {
  horse: ownerFoundRules,
  visit: quotedVisitRules,
  serviceLine: serviceLineRules,
  quote: quoteRules,
  invoiceDraft: invoiceDraftRules,
  correction: correctionRules,
  payment: paymentRules,
  mandate: mandateRules,
  credit: creditRules,
  billingSettings: billingSettingsRules,
  taxProfile: taxProfileRules,
};
