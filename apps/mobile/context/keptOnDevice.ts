import { reportError } from "@equine/sync/reporting";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createJSONStorage } from "zustand/middleware";

/** The options of a small store that outlasts a restart. zustand would say nothing when it cannot be read back. */
export const keptOnDevice = <Stored>(name: string) => ({
  name,
  storage: createJSONStorage<Stored>(() => AsyncStorage),
  onRehydrateStorage: () => (_: unknown, error: unknown) => {
    if (error) reportError(error, `reading ${name}`);
  },
});
