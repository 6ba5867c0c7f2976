import type { Feature } from "@/types/feature";

export const reproductionFeature: Feature = {};
