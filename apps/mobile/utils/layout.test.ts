import { layoutOf, placementOf } from "./layout";

test.each([
  [390, 844, "phone"],
  [932, 430, "phone"],
  [767, 1024, "phone"],
  [768, 1024, "tablet"],
  [1024, 768, "tablet"],
  [1180, 820, "desk"],
  [1440, 480, "desk"],
])("a window of %i by %i is a %s", (width, height, layout) => {
  expect(layoutOf({ width, height })).toBe(layout);
});

test.each([
  [[true], ["page"]],
  [[false], ["page"]],
  [
    [true, false, false],
    ["behind", "covered", "drawer"],
  ],
  [
    [true, false, true],
    ["covered", "covered", "page"],
  ],
  [
    [true, true, false],
    ["covered", "behind", "drawer"],
  ],
])("a stack whose screens need the page as in %j is drawn as %j", (needsPage, placements) => {
  expect(needsPage.map((_, index) => placementOf(index, needsPage))).toEqual(placements);
});
