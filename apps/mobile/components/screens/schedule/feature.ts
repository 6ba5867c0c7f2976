import type { Feature } from "@/types/feature";

export const scheduleFeature: Feature = {};
