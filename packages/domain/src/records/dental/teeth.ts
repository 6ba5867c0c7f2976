// Modified Triadan numbers: the quadrant (1 upper right, 2 upper left, 3 lower left, 4 lower right), then the position.

export const QUADRANTS = [1, 2, 3, 4] as const;
export type Quadrant = (typeof QUADRANTS)[number];

export const TOOTH_FINDINGS = [
  "sharpPoints",
  "hook",
  "ramp",
  "wave",
  "stepMouth",
  "ridges",
  "diastema",
  "periodontal",
  "caries",
  "fracture",
  "pulpExposure",
  "looseTooth",
  "displaced",
  "retainedCap",
  "unerupted",
  "supernumerary",
  "tartar",
  "eotrh",
  "worn",
  "wolfTooth",
  "missing",
  "extracted",
  "otherFinding",
] as const;
export type ToothFinding = (typeof TOOTH_FINDINGS)[number];

export const MOUTH_FINDINGS = ["cheekUlcers", "tongueUlcers", "overbite", "underbite", "bitInjury"] as const;

export const positionOf = (tooth: number): number => tooth % 100;
export const teethOf = (quadrant: Quadrant): number[] => Array.from({ length: 11 }, (_, at) => quadrant * 100 + at + 1);

/** A milk tooth, in quadrants 5 to 8, is drawn in the place of the permanent tooth that follows it. */
export const permanentToothOf = (tooth: number): number => (tooth > 500 ? tooth - 400 : tooth);

const MILK_POSITIONS = [1, 2, 3, 6, 7, 8];

export const isTooth = (tooth: number): boolean =>
  tooth > 500 ? MILK_POSITIONS.includes(positionOf(tooth)) : positionOf(tooth) >= 1 && positionOf(tooth) <= 11;

export function kindOfTooth(tooth: number): "incisor" | "canine" | "wolf" | "premolar" | "molar" {
  const position = positionOf(tooth);
  if (position <= 3) return "incisor";
  return position === 4 ? "canine" : position === 5 ? "wolf" : position <= 8 ? "premolar" : "molar";
}

export const isGone = (finding: ToothFinding): boolean => finding === "missing" || finding === "extracted";

const CHEEK_CYCLE = ["sharpPoints", "hook", "ramp", "caries", "diastema", "fracture", "missing"] as const;
const CYCLES: Record<ReturnType<typeof kindOfTooth>, readonly ToothFinding[]> = {
  incisor: ["tartar", "eotrh", "fracture", "missing"],
  canine: ["tartar", "unerupted", "fracture", "missing"],
  wolf: ["wolfTooth", "unerupted", "extracted"],
  premolar: CHEEK_CYCLE,
  molar: CHEEK_CYCLE,
};

/**
 * What a tap does: it steps the tooth's last finding through those that are common for its kind, and then clears it.
 * Findings picked from the full list stay.
 */
export function cycled(tooth: number, findings: readonly ToothFinding[]): ToothFinding[] {
  const cycle = CYCLES[kindOfTooth(tooth)];
  const step = cycle.findIndex((finding) => finding === findings.at(-1));
  const kept = step < 0 ? [...findings] : findings.slice(0, -1);
  const next = cycle.slice(step + 1).find((finding) => !kept.includes(finding));
  return next ? [...kept, next] : kept;
}
