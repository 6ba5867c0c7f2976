import { kitRules } from "../kit/rules";
import { documentsRules } from "../documents/rules";
import { reproductionRules } from "../reproduction/rules";
import { sharingRules } from "../sharing/rules";
import { transferRules } from "../transfer/rules";
import { scheduleRules } from "../schedule/rules";
import { billingRules } from "../billing/rules";
import { clinicRules } from "../clinic/rules";
import { recordsRules } from "../records/rules";
import type { RuleBook } from "./rules";

/** Every subject's rules. Several subjects may have rules for one entity; they run in this order. */
export const sharedRules: readonly RuleBook[] = [
  clinicRules,
  recordsRules,
  billingRules,
  scheduleRules,
  kitRules,
  documentsRules,
  reproductionRules,
  sharingRules,
  transferRules,
];
