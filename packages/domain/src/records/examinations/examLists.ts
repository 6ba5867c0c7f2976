// What the examination forms offer as chips.
export const EXAM_KINDS = ["generalExam", "lamenessExam", "prePurchaseExam"] as const;
export const MUCOSA = ["mucosaPink", "mucosaPale", "mucosaCongested", "mucosaYellow", "mucosaBlue"] as const;
export const GUT_SOUNDS = ["gutNormal", "gutIncreased", "gutReduced", "gutAbsent"] as const;
export const LIMBS = ["leftFore", "rightFore", "leftHind", "rightHind"] as const;
export const FLEXIONS = ["flexDistal", "flexCarpus", "flexHock", "flexProximal"] as const;
export const FLEXION_RESPONSES = ["flexNegative", "flexMild", "flexMarked"] as const;
export const NERVE_BLOCKS = ["blockPalmarDigital", "blockAbaxial", "blockLow", "blockHigh", "blockJoint"] as const;
export const BLOCK_RESPONSES = ["blockNoChange", "blockPartial", "blockAbolished"] as const;
export const SYSTEMS = [
  "systemEyes",
  "systemMouth",
  "systemHeart",
  "systemLungs",
  "systemSkin",
  "systemBack",
  "systemLimbs",
  "systemFeet",
  "systemExercise",
] as const;
export const SYSTEM_VERDICTS = ["nothingFound", "somethingFound"] as const;
export const OPINIONS = ["riskLow", "riskModerate", "riskHigh"] as const;
