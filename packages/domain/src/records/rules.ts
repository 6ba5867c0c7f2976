import { dequal } from "dequal";
import { refuse } from "../common/refusal";
import { happensNow, type RuleBook, type RuleContext } from "../model/rules";
import type { LabValue } from "./alerts";
import { keepFileWithEntry, keepEarlierText, moveEntryParts } from "./entries";
import { checkServicesBuyer, checkStudysBuyer, keepStudiesForBuyer } from "./examinations/buyersRecords";
import { moveBuyersService, prePurchaseRules } from "./examinations/prePurchase";
import { VITAL_SIGNS } from "./examinations/vitalSigns";

const entryRules = { defaults: happensNow, consequences: { keepEarlierText, moveEntryParts } };

type Closable = { closedAt?: string | undefined };

function signedClosing({ closedAt }: Closable, previous: Closable | undefined, { viewer }: RuleContext) {
  return closedAt === previous?.closedAt ? undefined : { closedBy: closedAt ? viewer.userId : null };
}

function requireOrdered({ low, high }: Pick<LabValue, "low" | "high">, field: string): void {
  if (low !== undefined && high !== undefined && low > high) refuse("range_inverted", field);
}

export const recordsRules: RuleBook = {
  timelineEntry: entryRules,
  serviceLine: { check: checkServicesBuyer, consequences: { keepEarlierText, moveEntryParts } },
  attachment: { defaults: happensNow, consequences: { keepFileWithEntry } },
  labResult: {
    ...entryRules,
    check(next, previous, context) {
      for (const range of next.values) requireOrdered(range, "values");
      // Correcting the values reopens the alert, because the vet closed it after seeing the old ones.
      const isCorrected =
        previous?.closedAt && next.closedAt === previous.closedAt && !dequal(next.values, previous.values);
      return isCorrected ? { closedAt: null, closedBy: null } : signedClosing(next, previous, context);
    },
  },
  labRange: { check: (range) => requireOrdered(range, "high") },
  bodyMark: { ...entryRules, check: signedClosing },
  dentalExam: entryRules,
  dentalFinding: { defaults: happensNow },
  imagingStudy: { ...entryRules, check: checkStudysBuyer },
  examination: {
    ...entryRules,
    ...prePurchaseRules,
    consequences: { ...entryRules.consequences, moveBuyersService, keepStudiesForBuyer },
  },
  vitalSigns: {
    defaults: happensNow,
    check(signs) {
      if (VITAL_SIGNS.every(({ name }) => signs[name] === undefined) && !signs.mucosa && !signs.gutSounds)
        refuse("nothing_measured");
    },
  },
};
