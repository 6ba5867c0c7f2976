import { create } from "zustand";

/** True while a finger is on something that is drawn on. iOS would take a vertical stroke for a scroll. */
export const useScrollLock = create<boolean>(() => false);
