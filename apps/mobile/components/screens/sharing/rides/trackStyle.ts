import type { Gait } from "@equine/domain/sharing/rides/gaits";

/** Blue, orange and purple stay apart for colour-blind eyes, and none is a status colour. White text reads on each. */
export const GAIT_COLOURS: Record<Gait, string> = { walk: "#1F74A8", trot: "#B85C00", canter: "#6B2190" };

export const MAP_HEIGHT = 260;
