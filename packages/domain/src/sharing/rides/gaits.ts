export const GAITS = ["walk", "trot", "canter"] as const;
export type Gait = (typeof GAITS)[number];
export type ByGait = Record<Gait, number>;

export const totalOf = ({ walk, trot, canter }: ByGait): number => walk + trot + canter;

// In metres a second.
const TROT_FROM = 2;
const CANTER_ABOVE = 5;
/** A collected canter is slower than an extended trot, so here speed cannot tell them apart. */
const OVERLAP = { from: 3.3, to: 6 };

/** Standing still counts as walk. `felt` is what the motion sensor says, if it was running. */
export function gaitAt(speed: number, felt?: Gait): Gait {
  if (felt && felt !== "walk" && speed >= OVERLAP.from && speed <= OVERLAP.to) return felt;
  return speed < TROT_FROM ? "walk" : speed > CANTER_ABOVE ? "canter" : "trot";
}
