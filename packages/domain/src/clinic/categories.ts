export const CATEGORIES = [
  "visit",
  "prevention",
  "identity",
  "dental",
  "lameness",
  "imaging",
  "laboratory",
  "treatment",
  "breeding",
  "other",
] as const;
