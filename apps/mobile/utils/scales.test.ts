import { placeInRange, scaleOver } from "./scales";

const BANDS = [{ low: 6, high: 12 }, { high: 20 }, { low: 800 }, { low: 0, high: 0.2 }, { low: -2, high: 2 }];
const VALUES = [-5, 0, 0.1, 5.9, 6, 9, 12, 14.2, 799, 801, 40_000];

test.each(BANDS)("a value is drawn on the bar, and inside the band only when it is within %j", (band) => {
  for (const value of VALUES) {
    const { from, to, at } = placeInRange(value, band);
    expect([value, at > 0 && at < 1]).toEqual([value, true]);
    expect([value, from <= at && at <= to]).toEqual([
      value,
      value >= (band.low ?? -Infinity) && value <= (band.high ?? Infinity),
    ]);
  }
});

test("values that are all the same are drawn in the middle", () => {
  expect(scaleOver([7, 7])(7)).toBe(0.5);
});
