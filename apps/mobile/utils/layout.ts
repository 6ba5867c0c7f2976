/** A phone has a bottom bar, a tablet a rail of icons, and a desk a labelled rail. */
export type Layout = "phone" | "tablet" | "desk";

const TABLET_FROM = 768;
const DESK_FROM = 1100;

/** No phone is this tall when it lies on its side, and every tablet is. */
export const TALL_FROM = 500;

export function layoutOf({ width, height }: { width: number; height: number }): Layout {
  if (width >= DESK_FROM) return "desk";
  return width >= TABLET_FROM && height >= TALL_FROM ? "tablet" : "phone";
}

export const RAIL_WIDTHS = { phone: 0, tablet: 80, desk: 208 } satisfies Record<Layout, number>;

/** A page fills the space beside the rail. It is `behind` while a drawer lies over it, and still in view. */
export type Placement = "page" | "behind" | "drawer" | "covered";

/** Where one screen of the stack is drawn, given which screens need the whole page. The first always does. */
export function placementOf(index: number, needsPage: readonly boolean[]): Placement {
  const top = needsPage.length - 1;
  const page = Math.max(0, needsPage.lastIndexOf(true));
  if (index === page) return index === top ? "page" : "behind";
  return index === top ? "drawer" : "covered";
}
