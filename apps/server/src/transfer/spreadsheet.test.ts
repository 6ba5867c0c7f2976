import { workbookOf } from "@equine/domain/paper/spreadsheet";
import readXlsxFile from "read-excel-file/node";
import { expect, test } from "vitest";

test("another library reads back each cell as it was given, and text stays text", async () => {
  const rows = [
    ["Chip", "Nota", "Precio", "Activo"],
    ["004123456789012", '=HYPERLINK("x") <&> _x0041_ ñ', 12.5, true],
  ];
  const wide = [Array.from({ length: 30 }, (_, at) => `c${at}`)];
  const bytes = await workbookOf([
    { name: "Caballos", rows },
    { name: "A/B", rows: wide },
  ]);
  expect(await readXlsxFile(Buffer.from(bytes))).toEqual([
    { sheet: "Caballos", data: rows },
    { sheet: "A B", data: wide },
  ]);
});
