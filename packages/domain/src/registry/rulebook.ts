import { twinRules } from "../billing/charges/twins";
import { billingRules } from "../billing/rules";
import { clinicRules } from "../clinic/rules";
import { directoryRules } from "../directory/rules";
import { documentsRules } from "../documents/rules";
import { doseRules, kitRules } from "../kit/rules";
import type { RuleBook } from "../model/rules";
import { recordsRules } from "../records/rules";
import { reproductionRules } from "../reproduction/rules";
import { scheduleRules } from "../schedule/rules";
import { sharingRules } from "../sharing/rules";
import { teamRules } from "../team/rules";
import { transferRules } from "../transfer/rules";
import { visitsRules } from "../visits/rules";

/**
 * Every subject's rules. Where several subjects have rules for one entity, their checks and consequences run in this
 * order. A service is therefore charged before it counts as a dose, and before it closes a breeding step.
 */
export const sharedRules: readonly RuleBook[] = [
  teamRules,
  clinicRules,
  directoryRules,
  recordsRules,
  billingRules,
  twinRules,
  scheduleRules,
  kitRules,
  doseRules,
  documentsRules,
  reproductionRules,
  visitsRules,
  sharingRules,
  transferRules,
];
