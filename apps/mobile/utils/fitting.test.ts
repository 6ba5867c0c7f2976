import { fitAnswers, tabsInView } from "./fitting";

const answersPerRow = (...given) => fitAnswers(...given).columns;
const GRADES = ["0", "1", "2", "3", "4", "5"];

test("answers share one row when each can have a thumb's width, and even rows otherwise", () => {
  expect(answersPerRow(GRADES, 358)).toBe(6);
  expect(answersPerRow(GRADES, 328)).toBe(3);
});

test("long words and large type take more rows, and a label is never given less than a row", () => {
  const methods = ["Transferencia", "Tarjeta", "Domiciliación"];
  expect(answersPerRow(methods, 520)).toBe(3);
  expect(answersPerRow(methods, 328)).toBe(2);
  expect(answersPerRow(methods, 328, 1.3)).toBe(1);
  expect(answersPerRow(["Electroencefalografía"], 60)).toBe(1);
  expect(answersPerRow([], 328)).toBe(1);
});

test("tabs that do not fit leave room for their menu, and the chosen one stays in view", () => {
  const widths = [100, 100, 100, 60];
  expect(tabsInView(widths, 0, 360, 70)).toEqual([0, 1, 2, 3]);
  expect(tabsInView(widths, 0, 340, 70)).toEqual([0, 1]);
  expect(tabsInView(widths, 3, 340, 70)).toEqual([0, 1, 3]);
  expect(tabsInView(widths, 2, 50, 70)).toEqual([2]);
});

test("answers of unequal length share one row rather than leave the last alone on a second", () => {
  const { columns, shares } = fitAnswers(["Hemograma", "Bioquímica", "SAA"], 328);
  expect(columns).toBe(3);
  expect(shares[2]).toBeLessThan(shares[0]);
  expect(shares[2] * 328).toBeGreaterThan(56);
});
