import * as sheetJs from "@e965/xlsx";
import { workbookOf } from "@equine/domain/paper/spreadsheet";
import { describe, expect, test } from "vitest";
import { THOROUGH } from "../../../../packages/domain/testing/thorough";
import { newVet } from "../../testing/client";
import { useServer } from "../../testing/useServer";
import { importFile } from "./testing/files";
import { convertedByLibreOffice } from "./testing/libreOffice";

const server = useServer();

const preview = async (file) => (await importFile(await newVet(server), file, "?dryRun=true")).body;

describe.each(["xls", "ods"])("an %s file", (format) => {
  const workbook = () =>
    workbookOf([
      {
        name: "Caballos",
        rows: [
          [],
          ["Caballo", "Chip", "Nacimiento", "Peso"],
          ["Faraón", "004098100012346", { day: "2015-04-03" }, 512.5],
          [],
          ["Lúa", 724098100012345],
        ],
      },
    ]);
  const expected = {
    problems: [],
    rows: [
      { line: 3, data: { name: "Faraón", chipNo: "004098100012346", birthDate: "2015-04-03", weightKg: 512.5 } },
      { line: 5, data: { name: "Lúa", chipNo: "724098100012345" } },
    ],
  };

  test("is read", async () => {
    const file = sheetJs.write(sheetJs.read(await workbook(), { cellNF: true }), { bookType: format, type: "buffer" });
    expect(await preview(file)).toMatchObject(expected);
  });

  test.runIf(THOROUGH)("is read as LibreOffice saves it", { timeout: 120_000 }, async () => {
    const saved = await convertedByLibreOffice({ "horses.xlsx": await workbook() }, format);
    expect(await preview(saved[`horses.${format}`])).toMatchObject(expected);
  });
});

test("contacts are read as Android and iOS write them", async () => {
  const { rows, problems } = await preview(
    [
      "BEGIN:VCARD",
      "VERSION:2.1",
      "FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=4D=61=72=74=61=20=4E=C3=BA=C3=",
      "=B1=65=7A",
      "TEL;HOME:965000005",
      "TEL;CELL;PREF:600 111 222",
      "PHOTO;ENCODING=BASE64;JPEG:/9j/4AAQ",
      " SkZJRg==",
      "",
      "END:VCARD",
      "BEGIN:VCARD",
      "VERSION:3.0",
      "N:Sáez;Íñigo;;;",
      "item1.EMAIL;type=INTERNET;type=pref:inigo@example.com",
      "item2.ADR;type=HOME:;;Calle Sol\\, 1;Alcoy;Alicante;03801;España",
      "END:VCARD",
      "BEGIN:VCARD",
      "VERSION:4.0",
      "TEL;VALUE=uri:tel:+34600333444",
      "END:VCARD",
    ].join("\r\n"),
  );
  expect(rows).toMatchObject([
    { line: 1, entity: "client", data: { name: "Marta Núñez", phone: "600 111 222", otherContacts: "965000005" } },
    {
      line: 11,
      data: { name: "Íñigo Sáez", email: "inigo@example.com", address: "Calle Sol, 1, 03801 Alcoy, Alicante" },
    },
  ]);
  expect(problems).toMatchObject([{ line: 17, code: "row_without_name" }]);
  expect((await preview("BEGIN:VCARD\nVERSION:3.0\nFN:Ana")).code).toBe("unreadable_contact");
});
