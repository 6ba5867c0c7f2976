import type { Language } from "@equine/domain/language/phrases";
import type { Account, MembershipSummary } from "@equine/domain/team/requests";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { keptOnDevice } from "./keptOnDevice";

interface Preferences {
  language: Language;
  /** The last user. Kept after a session ends, to fill in their email. */
  account?: Account;
  /** The clinics that this device holds for them, so that it opens and switches with no network. */
  clinics: MembershipSummary[];
  activeClinicId?: string;
  /** The name of a clinic that took away their access, until they have read that it did. */
  removedFrom?: string;
}

/** Small settings only. Records live in each clinic's store, and the token in the vault. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: "es", clinics: [] }), {
    ...keptOnDevice("equine-preferences"),
    version: 1,
    skipHydration: true,
  }),
);
