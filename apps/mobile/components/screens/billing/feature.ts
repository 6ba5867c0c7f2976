import type { Feature } from "@/types/feature";

export const billingFeature: Feature = {};
