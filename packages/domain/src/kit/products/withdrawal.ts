// The shortest withdrawal that the law allows, which may be longer than the label's.
import type { Problem } from "../../common/refusal";
import { LAW } from "../law";
import { isBarredFromFood, type Medicine } from "./medicine";

interface Use {
  offLabel?: boolean | undefined;
  withdrawalDays?: number | undefined;
}

function cascadeDays(labelDays: number | undefined): number {
  const { timesLabel, daysIfLabelSaysZero, daysIfLabelSaysNothing } = LAW.cascade;
  return labelDays === undefined ? daysIfLabelSaysNothing : Math.ceil(labelDays * timesLabel) || daysIfLabelSaysZero;
}

/** Nothing where the label decides, or where the horse leaves the food chain for good. */
export function leastWithdrawal(medicine: Medicine, { offLabel }: Use): number | undefined {
  if (isBarredFromFood(medicine)) return undefined;
  if (medicine.foodClass === "food_essential") return LAW.essentialWithdrawalDays;
  return offLabel ? cascadeDays(medicine.withdrawalDays) : undefined;
}

/** The use's own period, raised to the least where it is shorter or missing. */
export function lawfulWithdrawal(medicine: Medicine, use: Use): number | undefined {
  const least = leastWithdrawal(medicine, use);
  return least === undefined ? use.withdrawalDays : Math.max(least, use.withdrawalDays ?? 0);
}

export const proposedWithdrawal = (medicine: Medicine, offLabel = false): number | undefined =>
  lawfulWithdrawal(medicine, { offLabel, withdrawalDays: medicine.withdrawalDays });

export function withdrawalProblem(medicine: Medicine, use: Use): Problem | undefined {
  const days = leastWithdrawal(medicine, use) ?? 0;
  return (use.withdrawalDays ?? days) < days
    ? { code: "withdrawal_too_short", field: "withdrawalDays", params: { drug: medicine.name, days } }
    : undefined;
}
