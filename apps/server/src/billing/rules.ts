import { ledgerOf } from "@equine/domain/billing/agency/records";
import { refuse } from "@equine/domain/common/refusal";
import type { RuleBook } from "@equine/domain/model/rules";

export const billingServerRules: RuleBook = {
  clinic: {
    async check(next, previous, { read }) {
      if (next.taxId !== previous?.taxId && (await ledgerOf(read))?.sendingSince) refuse("tax_id_in_use", "taxId");
    },
  },
};
