import type { Reader } from "../../model/rules";
import { antibioticReport } from "./antibiotics";
import { narcoticsBalance } from "./narcotics";
import { recallReport } from "./recall";
import { treatmentRegister } from "./register";
import type { Report, ReportKind, ReportQuery } from "./report";

export const REPORTS: Record<ReportKind, (read: Reader, query: ReportQuery) => Promise<Report>> = {
  antibiotics: antibioticReport,
  register: treatmentRegister,
  narcotics: narcoticsBalance,
  recall: recallReport,
};
