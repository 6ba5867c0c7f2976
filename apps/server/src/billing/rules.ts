import { ledgerOf } from "@equine/domain/billing/agency/records";
import { issuingRules } from "@equine/domain/billing/invoices/issuing";
import { refuse } from "@equine/domain/common/refusal";
import type { RuleBook } from "@equine/domain/model/rules";
import type { ServerSubject } from "../data/serverSubject";
import { requireOwnSeries } from "./series";

const billingServerRules: RuleBook = {
  clinic: {
    async check(next, previous, { read }) {
      if (next.taxId !== previous?.taxId && (await ledgerOf(read))?.sendingSince) refuse("tax_id_in_use", "taxId");
    },
  },
};

export const billingSubject: ServerSubject = {
  rules: [issuingRules, billingServerRules],
  checkWrite: (changes, { db, counter }) => requireOwnSeries(db, counter, changes),
};
