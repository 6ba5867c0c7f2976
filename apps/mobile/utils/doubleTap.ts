/** People's double taps are up to about 330 ms apart, and reading what a tap brought up takes longer than this. */
const DOUBLE_TAP_MS = 450;
/** How far, in points, a gloved finger strays between the two halves of a double tap. */
const STRAY = 40;

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A press by a finger or a mouse. */
export interface Tap {
  control: object;
  /** Where the control was when it was pressed. */
  box: Box | undefined;
  x: number;
  y: number;
  at: number;
}

const isWithin = ({ x, y }: Tap, box: Box | undefined) =>
  !box || (x >= box.left && x < box.right && y >= box.top && y < box.bottom);

/**
 * Whether `second` is the other half of a double tap and not a new decision. It comes soon, close by, and on the same
 * control or on one that has appeared or moved into its place. A neighbour that stayed put overlaps neither tap.
 */
export const isDoubleTap = (first: Tap, second: Tap) =>
  Math.abs(second.at - first.at) < DOUBLE_TAP_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) <= STRAY &&
  (isWithin(second, first.box) || isWithin(first, second.box));
