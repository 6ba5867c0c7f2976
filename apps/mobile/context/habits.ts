import { create } from "zustand";
import { persist } from "zustand/middleware";
import { keptOnDevice } from "./keptOnDevice";

interface Habits {
  /** How often each catalogue item has been picked. */
  itemUses: Record<string, number>;
  /** The users who agreed to a recogniser that sends their speech to the maker of the phone or browser. */
  remoteDictationUserIds: string[];
  /** The clinics whose first steps the user has put away. */
  settledClinicIds: string[];
}

/** What this device has learnt about how it is used. None of it is synced. */
export const useHabits = create<Habits>()(
  persist(
    (): Habits => ({ itemUses: {}, remoteDictationUserIds: [], settledClinicIds: [] }),
    keptOnDevice("equine-habits"),
  ),
);

export const countUse = (itemId: string): void =>
  void useHabits.setState(({ itemUses }) => ({ itemUses: { ...itemUses, [itemId]: (itemUses[itemId] ?? 0) + 1 } }));
