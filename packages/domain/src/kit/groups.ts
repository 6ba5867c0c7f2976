import { monthOf } from "../common/time";

/** The batches with something left, which is all that the kit's first screen reads. */
export const STOCKED = "stocked";
/** Antibiotic prescriptions not yet marked as reported. */
export const UNREPORTED = "unreported";
/** Prescriptions that are drafts, or that failed. */
export const UNISSUED = "unissued";
/** One batch's movements and treatments. */
export const batchGroup = (kitItemId: string) => `batch:${kitItemId}` as const;
/** The prescriptions dated in one month. */
export const prescribedGroup = (day: string) => `prescribed:${monthOf(day)}` as const;
