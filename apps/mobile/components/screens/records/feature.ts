import type { Feature } from "@/types/feature";

export const recordsFeature: Feature = {};
