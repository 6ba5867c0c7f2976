export interface LabValue {
  value: number;
  qualifier?: "<" | ">" | undefined;
  low?: number | undefined;
  high?: number | undefined;
}

/** A value exactly on a limit is normal, but ">20" is above a limit of 20. */
export function outOfRange({ value, qualifier, low, high }: LabValue): "low" | "high" | undefined {
  if (low !== undefined && (qualifier === "<" ? value <= low : value < low)) return "low";
  return high !== undefined && (qualifier === ">" ? value >= high : value > high) ? "high" : undefined;
}

export const hasOpenAlert = (result: { values: readonly LabValue[]; closedAt?: string | undefined }): boolean =>
  !result.closedAt && result.values.some(outOfRange);

export const isOpenSevereMark = (mark: { severity: number; closedAt?: string | undefined }): boolean =>
  !mark.closedAt && mark.severity === 3;
