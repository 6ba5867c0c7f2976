import { readSpanishTaxId, withoutSeparators } from "../common/fields";
import { type Problem, Refusal, refuse } from "../common/refusal";
import { daysBetween } from "../common/time";
import { requireUnused } from "../model/dependents";
import { accountGroup, horseGroup } from "../model/groups";
import type { RuleBook, RuleContext } from "../model/rules";

const LONGEST_TREATMENT_DAYS = 3660;

export const happensNow = (_: unknown, { now }: RuleContext) => ({ at: now });

export const recordsRules: RuleBook = {
  client: {
    check({ taxId, country = "ES" }) {
      if (!taxId) return;
      return {
        taxId:
          country === "ES" ? (readSpanishTaxId(taxId) ?? refuse("invalid_tax_id", "taxId")) : withoutSeparators(taxId),
      };
    },
    checkDelete: ({ id }, { read }) => requireUnused(read, "client", id, accountGroup(id)),
  },
  yard: { checkDelete: ({ id }, { read }) => requireUnused(read, "yard", id) },
  horse: {
    defaults: () => ({ statusRing: "green" }),
    async check(next, previous, context) {
      if (next.birthDate && next.birthDate !== previous?.birthDate && next.birthDate > context.today) {
        refuse("future_date", "birthDate");
      }
      if (!next.chipNo || next.chipNo === previous?.chipNo) return;
      const holder = (await context.read.list("horse")).find(
        ({ id, chipNo }) => chipNo === next.chipNo && id !== next.id,
      );
      if (!holder) return { duplicateOfId: null };
      const problem: Problem = { code: "duplicate_chip", field: "chipNo", params: { horse: holder.name } };
      if (context.moment === "entry" || previous) throw new Refusal(problem);
      // Two offline phones made the same horse. Refusing it would strand everything recorded on the second one.
      context.flag({ ...problem, code: "stored_without_chip" });
      return { chipNo: null, duplicateOfId: holder.id };
    },
    checkDelete: ({ id }, { read }) => requireUnused(read, "horse", id, horseGroup(id)),
  },
  ownershipShare: {
    check({ from, to }) {
      if (to && to < from) refuse("ends_before_start", "to");
    },
  },
  timelineEntry: { defaults: happensNow },
  labResult: { defaults: happensNow },
  bodyMark: { defaults: happensNow },
  treatment: {
    check({ startDate, endDate }) {
      if (endDate < startDate) refuse("ends_before_start", "endDate");
      if (daysBetween(startDate, endDate) > LONGEST_TREATMENT_DAYS) refuse("treatment_too_long", "endDate");
    },
  },
};
