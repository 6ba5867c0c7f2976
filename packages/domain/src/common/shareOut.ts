/** Divides `room` among lists of these lengths. Each gets up to two places, and the earlier lists get what is left. */
export function shareOut(room: number, lengths: readonly number[]): number[] {
  let left = room;
  const take = (wanted: number) => {
    const taken = Math.min(wanted, left);
    left -= taken;
    return taken;
  };
  const first = lengths.map((length) => take(Math.min(length, 2)));
  return first.map((taken, at) => taken + take((lengths[at] ?? 0) - taken));
}
