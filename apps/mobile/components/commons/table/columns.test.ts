import { sortedRows } from "./columns";

const itself = (value) => value;

test("names sort as people read them, and rows with no value come last either way", () => {
  const names = ["Zambra", "", "beatriz", "Álvaro"];
  expect(sortedRows(names, itself, "asc")).toEqual(["Álvaro", "beatriz", "Zambra", ""]);
  expect(sortedRows(names, itself, "desc")).toEqual(["Zambra", "beatriz", "Álvaro", ""]);
});

test("amounts sort by size, and zero is a value", () => {
  expect(sortedRows([100, undefined, 0, 20, -3], itself, "asc")).toEqual([-3, 0, 20, 100, undefined]);
});
