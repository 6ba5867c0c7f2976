export interface LabValue {
  value: number;
  low?: number | undefined;
  high?: number | undefined;
}

/** A value exactly on a limit is normal. */
export function outOfRange({ value, low, high }: LabValue): "low" | "high" | undefined {
  if (low !== undefined && value < low) return "low";
  return high !== undefined && value > high ? "high" : undefined;
}

export const hasOpenAlert = (result: { values: readonly LabValue[]; closedAt?: string | undefined }): boolean =>
  !result.closedAt && result.values.some(outOfRange);

export const isOpenSevereMark = (mark: { severity: number; closedAt?: string | undefined }): boolean =>
  !mark.closedAt && mark.severity === 3;
