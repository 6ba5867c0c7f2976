import { hasListedCountry } from "../common/countries";
import { readSpanishTaxId } from "../common/fields";
import { type Problem, Refusal, refuse } from "../common/refusal";
import { withoutSeparators } from "../common/typedText";
import { requireUnused, type RuleBook } from "../model/rules";
import { countOwnerEdit, lifeEventRules, recordOwnerEdit } from "./life";

export const directoryRules: RuleBook = {
  client: {
    check({ taxId, country = "ES" }, previous, { moment, flag }) {
      if (country !== previous?.country && !hasListedCountry({ country })) {
        if (moment === "entry") refuse("invalid_country", "country");
        // Refusing a client who was made with no signal would strand their horses. They cannot be invoiced yet.
        flag({ code: "invalid_country", field: "country" });
      }
      if (!taxId) return;
      return {
        taxId:
          country === "ES" ? (readSpanishTaxId(taxId) ?? refuse("invalid_tax_id", "taxId")) : withoutSeparators(taxId),
      };
    },
    checkDelete: ({ id }, context) => requireUnused(context, "client", id),
  },
  yard: { checkDelete: ({ id }, context) => requireUnused(context, "yard", id) },
  horse: {
    defaults: () => ({ statusRing: "green" }),
    async check(next, previous, context) {
      if (next.birthDate && next.birthDate !== previous?.birthDate && next.birthDate > context.today) {
        refuse("future_date", "birthDate");
      }
      const counted = countOwnerEdit(next, previous);
      if (!next.chipNo || next.chipNo === previous?.chipNo) return counted;
      const holder = (await context.read.list("horse")).find(
        ({ id, chipNo }) => chipNo === next.chipNo && id !== next.id,
      );
      if (!holder) return { ...counted, duplicateOfId: null };
      const problem: Problem = { code: "duplicate_chip", field: "chipNo", params: { horse: holder.name } };
      if (context.moment === "entry" || previous) throw new Refusal(problem);
      // Two offline phones made the same horse. Refusing it would strand everything recorded on the second one.
      context.flag({ ...problem, code: "stored_without_chip" });
      return { chipNo: null, duplicateOfId: holder.id };
    },
    checkDelete: ({ id }, context) => requireUnused(context, "horse", id),
    consequences: { recordOwnerEdit },
  },
  ownershipShare: {
    check({ from, to }) {
      if (to && to < from) refuse("ends_before_start", "to");
    },
  },
  lifeEvent: lifeEventRules,
};
