import type { Feature } from "@/types/feature";

export const transferFeature: Feature = {};
