/** A normal range, which may be open at either end. */
export interface Band {
  low?: number | undefined;
  high?: number | undefined;
}

export const limitsOf = ({ low, high }: Band = {}): number[] => [low, high].filter((limit) => limit !== undefined);

/** Places numbers from 0 to 1, with the least and the greatest of `values` at `margin` from the ends. */
export function scaleOver(values: readonly number[], margin = 0): (value: number) => number {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return (value) => (most > least ? margin + ((value - least) / (most - least)) * (1 - 2 * margin) : 0.5);
}

/** Where a band starts and ends, and where a value falls, on a bar from 0 to 1. The band takes the middle half if it can. */
export function placeInRange(value: number, { low, high }: Band) {
  const half = (low === undefined || high === undefined ? Math.abs(high ?? low ?? value) : high - low) / 2;
  const place = scaleOver([value, low === undefined ? 0 : low - half, (high ?? (low ?? value) + half) + half], 0.04);
  return { from: low === undefined ? 0 : place(low), to: high === undefined ? 1 : place(high), at: place(value) };
}
