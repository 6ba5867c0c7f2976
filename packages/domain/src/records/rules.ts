import { dequal } from "dequal";
import { readSpanishTaxId, withoutSeparators } from "../common/fields";
import { type Problem, Refusal, refuse } from "../common/refusal";
import { daysBetween } from "../common/time";
import { requireUnused } from "../model/dependents";
import { accountGroup, horseGroup } from "../model/groups";
import type { RuleBook, RuleContext } from "../model/rules";
import type { LabValue } from "./alerts";
import { attachmentDefaults, followEntry } from "./entries";
import { lifeEventRules } from "./life";
import { prePurchaseRules } from "./prePurchase";

const LONGEST_TREATMENT_DAYS = 3660;

export const happensNow = (_: unknown, { now }: RuleContext) => ({ at: now });

const entryRules = { defaults: happensNow, follow: followEntry };

type Closable = { closedAt?: string | undefined };

function signedClosing({ closedAt }: Closable, previous: Closable | undefined, { viewer }: RuleContext) {
  return closedAt === previous?.closedAt ? undefined : { closedBy: closedAt ? viewer.userId : null };
}

function requireOrdered({ low, high }: Pick<LabValue, "low" | "high">, field: string): void {
  if (low !== undefined && high !== undefined && low > high) refuse("range_inverted", field);
}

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
  lifeEvent: lifeEventRules,
  timelineEntry: entryRules,
  serviceLine: { follow: followEntry },
  attachment: { defaults: attachmentDefaults },
  labResult: {
    ...entryRules,
    check(next, previous, context) {
      for (const range of next.values) requireOrdered(range, "values");
      // The alert that was closed was about other values.
      const isCorrected =
        previous?.closedAt && next.closedAt === previous.closedAt && !dequal(next.values, previous.values);
      return isCorrected ? { closedAt: null, closedBy: null } : signedClosing(next, previous, context);
    },
  },
  labRange: { check: (range) => requireOrdered(range, "high") },
  bodyMark: { ...entryRules, check: signedClosing },
  dentalExam: entryRules,
  dentalFinding: { defaults: happensNow },
  imagingStudy: entryRules,
  examination: {
    ...entryRules,
    ...prePurchaseRules,
    follow: async (change, context) => [
      ...(await followEntry(change, context)),
      ...(await prePurchaseRules.follow(change, context)),
    ],
  },
  treatment: {
    check({ startDate, endDate }) {
      if (endDate < startDate) refuse("ends_before_start", "endDate");
      if (daysBetween(startDate, endDate) > LONGEST_TREATMENT_DAYS) refuse("treatment_too_long", "endDate");
    },
  },
};
