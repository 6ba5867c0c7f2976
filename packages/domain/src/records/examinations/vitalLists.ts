export const MUCOSA_COLOURS = ["mucosaPink", "mucosaPale", "mucosaCongested", "mucosaYellow", "mucosaBlue"] as const;
export const GUT_SOUNDS = ["gutNormal", "gutIncreased", "gutReduced", "gutAbsent"] as const;
