import type { RuleBook } from "../model/rules";
import { ownerFoundRules, serviceLineRules } from "./charges/serviceLines";
import { correctionRules } from "./invoices/corrections";
import { invoiceDraftRules } from "./invoices/drafts";
import { creditRules } from "./payments/credit";
import { paymentRules } from "./payments/payments";
import { quotedVisitRules, quoteRules } from "./quotes/quotes";
import { mandateRules } from "./sepa/mandates";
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
