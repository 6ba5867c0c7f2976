import type { Feature } from "@/types/feature";

export const documentsFeature: Feature = {};
