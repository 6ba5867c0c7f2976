import { monthOf } from "../common/time";

/** Drafts, and documents that wait for an owner's signature. */
export const UNSIGNED = "unsigned";
/** The signed and revoked documents of one UTC month. */
export const papersGroup = (at: string) => `papers:${monthOf(at)}` as const;
