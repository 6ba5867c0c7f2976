import type { ScreenQueries } from "@equine/sync/live/liveQuery";
import { createContext } from "react";

/** Absent for whatever is always in view, such as the rail. */
export const ScreenQueriesContext = createContext<ScreenQueries | undefined>(undefined);
