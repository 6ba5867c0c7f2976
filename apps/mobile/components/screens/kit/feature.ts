import type { Feature } from "@/types/feature";

export const kitFeature: Feature = {};
