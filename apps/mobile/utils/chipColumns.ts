export const CHIP_GAP = 8;

const sum = (widths: readonly number[]) => widths.reduce((total, width) => total + width + CHIP_GAP, -CHIP_GAP);

/**
 * The least width to give each chip so that the rows come out even, as 3 + 3 and not 5 + 1: a chip left alone on its row
 * would stretch across it and pass for the main button. Chips are equal in width where the widest allows it.
 */
export function leastChipWidth(widths: readonly number[], room: number): number {
  const share = (columns: number) => Math.floor((room + CHIP_GAP) / columns - CHIP_GAP);
  if (sum(widths) <= room) return 0;
  for (let rows = 2; rows <= widths.length / 2; rows++) {
    const columns = Math.ceil(widths.length / rows);
    if (Math.max(...widths) <= share(columns)) return share(columns);
    const least = share(columns + 1) + 1;
    const row = (at: number) => widths.slice(at * columns, (at + 1) * columns).map((width) => Math.max(width, least));
    if (Array.from({ length: rows }, (_, at) => sum(row(at))).every((width) => width <= room)) return least;
  }
  return 0;
}
