import { refuse } from "../../common/refusal";
import { daysBetween } from "../../common/time";
import type { Stored } from "../../model/entities";

const LONGEST_TREATMENT_DAYS = 3660;

export function requirePlausibleSpan({ startDate, endDate }: Stored<"treatment">): void {
  if (endDate < startDate) refuse("ends_before_start", "endDate");
  if (daysBetween(startDate, endDate) > LONGEST_TREATMENT_DAYS) refuse("treatment_too_long", "endDate");
}
