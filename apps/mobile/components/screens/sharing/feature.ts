import type { Feature } from "@/types/feature";

export const sharingFeature: Feature = {};
