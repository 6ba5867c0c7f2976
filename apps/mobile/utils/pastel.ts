import { type Colour, PASTELS } from "@/constants/theme";

/** Taken from the id, so a horse keeps its colour on every screen and device. */
export const pastelOf = (id: string): Colour => PASTELS[parseInt(id.slice(0, 6), 16) % PASTELS.length] ?? "powder";
