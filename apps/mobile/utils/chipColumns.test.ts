import { CHIP_GAP, leastChipWidth } from "./chipColumns";

/** How many chips a wrapping row puts on each line. */
function lines(widths, room) {
  const least = leastChipWidth(widths, room);
  const counts = [];
  let used = Infinity;
  for (const width of widths.map((natural) => Math.max(natural, least))) {
    if (used + width > room) {
      counts.push(0);
      used = 0;
    }
    counts[counts.length - 1] += 1;
    used += width + CHIP_GAP;
  }
  return counts;
}

test.each([
  ["grades 0 to 5 on a small phone", Array(6).fill(56), 328, [3, 3]],
  ["the same on a tablet", Array(6).fill(56), 788, [6]],
  ["the days of the week", Array(7).fill(56), 328, [4, 3]],
  ["four words that just overflow", [95, 90, 85, 66], 328, [2, 2]],
  ["unequal words that fit one line", [125, 80, 90], 328, [3]],
  ["labels too long to pair", [300, 250, 280], 328, [1, 1, 1]],
])("%s", (_, widths, room, expected) => expect(lines(widths, room)).toEqual(expected));
