export const COLOURS = {
  brand: "#C23C64",
  "brand-deep": "#A82F54",
  blush: "#FCE7F3",
  sky: "#72C3E0",
  ink: "#292929",
  muted: "#4D5C61",
  ground: "#F4F7F7",
  white: "#FFFFFF",
  edge: "#767676",
  rule: "#DFE5E5",
  track: "#E4EAEA",
  good: "#007E4E",
  "good-deep": "#00613C",
  watch: "#E5C23A",
  "watch-deep": "#5C4A00",
  alarm: "#C62828",
  "alarm-deep": "#A31D1D",
  "alarm-wash": "#FDE8E8",
  butter: "#FEF9C3",
  mint: "#D1FAE5",
  powder: "#DBEAFE",
  lilac: "#F3E8FF",
  ice: "#CFFAFE",
} as const;

export type Colour = keyof typeof COLOURS;

export const PASTELS = ["butter", "blush", "powder", "mint", "lilac", "ice"] as const satisfies Colour[];

export const FONTS = {
  display: "AfacadFlux_600SemiBold",
  figure: "AfacadFlux_500Medium",
  body: "Raleway_500Medium",
  strong: "Raleway_700Bold",
} as const;

/** The least size of anything that can be tapped, in points: a gloved thumb. */
export const TARGET = 56;

/** How long a control takes to change its look, in milliseconds. */
export const TRANSITION_MS = 200;
