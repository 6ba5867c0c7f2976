import { createContext, use } from "react";
import type { Feature } from "@/types/feature";

/** The shell provides every subject's feature, so that shared components and screens import no other subject. */
export const FeaturesContext = createContext<readonly Feature[]>([]);

export const useFeatures = (): readonly Feature[] => use(FeaturesContext);
