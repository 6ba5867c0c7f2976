import type { RuleBook } from "../model/rules";
import { chargeFoundOwner, chargeMergedOwner, serviceLineRules } from "./charges/serviceLines";
import { offerLateWork, offerWorkToOwners } from "./charges/soldWork";
import { correctionRules } from "./invoices/corrections";
import { invoiceDraftRules } from "./invoices/drafts";
import { creditRules } from "./payments/credit";
import { paymentRules } from "./payments/payments";
import { startQuotedWork, quoteRules } from "./quotes/quotes";
import { mandateRules } from "./sepa/mandates";
import { billingSettingsRules, taxProfileRules } from "./taxes";

export const billingRules: RuleBook = {
  horse: { consequences: { chargeFoundOwner } },
  recordMerge: { consequences: { chargeMergedOwner } },
  visit: { consequences: { startQuotedWork } },
  lifeEvent: { consequences: { offerWorkToOwners } },
  serviceLine: { ...serviceLineRules, consequences: { ...serviceLineRules.consequences, offerLateWork } },
  quote: quoteRules,
  invoiceDraft: invoiceDraftRules,
  correction: correctionRules,
  payment: paymentRules,
  mandate: mandateRules,
  credit: creditRules,
  billingSettings: billingSettingsRules,
  taxProfile: taxProfileRules,
};
