// A signature is kept as its pen strokes: small enough to live in a record, sharp at any size, and checkable anywhere.
import { z } from "zod";

/** Each stroke is its points' coordinates in turn: x, y, x, y… in whole screen points. */
export type Signature = number[][];

export interface Point {
  x: number;
  y: number;
}

const FARTHEST = 4000;
const MOST_POINTS = 1500;
const MOST_STROKES = 200;
/** The least size of a signature, in screen points. Initials pass both limits; taps or a slip of the finger do not. */
export const LEAST_SPAN = 30;
const LEAST_INK = 80;
const MARGIN = 4;

const pointsOf = (stroke: readonly number[]): Point[] =>
  Array.from({ length: Math.floor(stroke.length / 2) }, (_, at) => ({ x: stroke[2 * at]!, y: stroke[2 * at + 1]! }));

export const strokesOf = (signature: Signature): Point[][] => signature.map(pointsOf);

function boundsOf(signature: Signature) {
  const points = strokesOf(signature).flat();
  const range = (axis: keyof Point) => {
    const least = points.reduce((found, point) => Math.min(found, point[axis]), FARTHEST);
    return [least, points.reduce((found, point) => Math.max(found, point[axis] - least), 0)] as const;
  };
  const [[left, width], [top, height]] = [range("x"), range("y")];
  return { left, top, width, height };
}

const lengthOf = (points: Point[]) =>
  points.slice(1).reduce((sum, { x, y }, at) => sum + Math.hypot(x - points[at]!.x, y - points[at]!.y), 0);

/** False for a blank canvas, a dot or a slip of the finger. */
export function isRealSignature(signature: Signature | null | undefined): boolean {
  if (!signature) return false;
  const { width, height } = boundsOf(signature);
  const ink = strokesOf(signature).reduce((sum, points) => sum + lengthOf(points), 0);
  return ink >= LEAST_INK && Math.max(width, height) >= LEAST_SPAN;
}

/** The field for a record that needs a signature. */
export const signatureField = z
  .array(
    z
      .array(z.number().int().min(0).max(FARTHEST))
      .min(2)
      .max(2 * MOST_POINTS),
  )
  .max(MOST_STROKES)
  .refine((strokes) => strokes.flat().length <= 2 * (MOST_POINTS + 2 * MOST_STROKES), "invalid_value")
  .refine(isRealSignature, "signature_required");

/** What a canvas recorded, thinned so that the longest scribble still fits the field. */
export function signatureFrom(drawn: readonly { points: readonly Point[] }[]): Signature {
  const strokes = drawn.filter(({ points }) => points.length > 0).slice(0, MOST_STROKES);
  const step = Math.ceil(strokes.reduce((count, { points }) => count + points.length, 0) / (MOST_POINTS - 2));
  const whole = (value: number) => Math.min(FARTHEST, Math.max(0, Math.round(value)));
  return strokes.map(({ points }) =>
    points.filter((_, at) => at % step === 0 || at === points.length - 1).flatMap(({ x, y }) => [whole(x), whole(y)]),
  );
}

/** Curves through the midpoints, which hides the corners between samples. A lone point becomes a dot. */
function smoothPath([first, ...rest]: Point[]): string {
  if (!first) return "";
  const curves = rest.map(({ x, y }, at) => {
    const next = rest[at + 1];
    return next ? `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}` : `L${x} ${y}`;
  });
  return `M${first.x} ${first.y}${curves.join("") || "l0.5 0"}`;
}

export const SIGNATURE_INK = "#1B2A6B";

/** The signature cropped to its ink. It is made of numbers alone, so it is safe inside a page. */
export function signatureSvg(signature: Signature): string {
  const { left, top, width, height } = boundsOf(signature);
  const [across, down] = [width + 2 * MARGIN, height + 2 * MARGIN];
  const pen = Math.min(2 * MARGIN, Math.max(across / 150, down / 55, 1.2)).toFixed(1);
  const path = strokesOf(signature).map(smoothPath).join("");
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${across}" height="${down}" viewBox="${left - MARGIN} ${top - MARGIN} ${across} ${down}"><path d="${path}" fill="none" stroke="${SIGNATURE_INK}" stroke-width="${pen}" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
}
