import { workbookOf } from "@equine/domain/paper/spreadsheet";
import { dueDate } from "@equine/domain/schedule/protocols/protocols";
import { importTemplate } from "@equine/domain/transfer/template";
import { strToU8, unzipSync, zipSync } from "fflate";
import iconv from "iconv-lite";
import readXlsxFile from "read-excel-file/node";
import { expect, test } from "vitest";
import { newVet } from "../../testing/client";
import { ON_POSTGRES } from "../../testing/server";
import { useServer } from "../../testing/useServer";
import { currentGrant } from "../data/grants";
import { importTables } from "./importing";
import { tablesIn } from "./tableFile";
import { horseRows, importFile } from "./testing/files";

const server = useServer();

const CLEAN = [
  [
    "Nombre",
    "Microchip",
    "Sexo",
    "Fecha de nacimiento",
    "Peso",
    "Propietario",
    "NIF",
    "CP",
    "Población",
    "Cuadra",
    "Última vacunación",
  ],
  [
    "Faraón",
    "724098100012345",
    "stallion",
    "2015-04-03",
    "512.5",
    "Marta Núñez",
    "12345678Z",
    "08001",
    "Barcelona",
    "El Peñón",
    "2020-09-14",
  ],
  [
    "Lúa",
    "004098100012346",
    "mare",
    "2018-12-25",
    "430",
    "Marta Núñez",
    "12345678Z",
    "08001",
    "Barcelona",
    "El Peñón",
    "",
  ],
];
const UNTIDY = [
  ["Mis caballos"],
  [],
  [
    "CABALLO",
    "Nº de chip",
    "sexo",
    "F. nacimiento",
    "Peso (kg)",
    "Dueño/a",
    "DNI propietario",
    "C.P.",
    "Localidad",
    "Hípica",
    "Fecha vacuna",
  ],
  [
    " Faraón ",
    "724 098 100 012 345",
    "Entero",
    "3 de abril de 2015",
    "512,5 kg",
    "Marta Núñez",
    "12345678-z",
    "8001",
    "Barcelona",
    "El Peñón",
    "14-sept-20",
  ],
  ["", "", "", "", "", "", "", "", "", "", ""],
  ["* * *"],
  ["Lúa", "'004098100012346", "YEGUA", "25.12.18", "430", "MARTA NUÑEZ", "", "8001", "Barcelona", "el peñon", "-"],
];
const csv = (rows, separator = ";") =>
  rows.map((row) => row.map((cell) => (cell.includes(separator) ? `"${cell}"` : cell)).join(separator)).join("\r\n");
const problemsOf = ({ body }) => body.problems.map(({ line, code }) => `${line} ${code}`);

test("files as people save them give the same records as a clean one", async () => {
  const vet = await newVet(server);
  const preview = async (content) => {
    const { body } = await importFile(vet, content, "?dryRun=true");
    return { problems: body.problems, made: body.rows.map(({ entity, data }) => [entity, data]) };
  };
  const clean = await preview(csv(CLEAN, ","));
  expect(clean).toMatchObject({
    problems: [],
    made: [
      ["client", { name: "Marta Núñez", taxId: "12345678Z", address: "08001 Barcelona" }],
      ["yard", { name: "El Peñón" }],
      [
        "horse",
        { name: "Faraón", chipNo: "724098100012345", sex: "stallion", birthDate: "2015-04-03", weightKg: 512.5 },
      ],
      ["protocol", { kind: "vaccination", lastDone: "2020-09-14", importedOn: expect.any(String) }],
      ["horse", { name: "Lúa", chipNo: "004098100012346" }],
    ],
  });
  for (const content of [
    csv(UNTIDY),
    `\ufeff${csv(UNTIDY, ",")}`,
    iconv.encode(csv(UNTIDY), "windows-1252"),
    iconv.encode(csv(UNTIDY, "\t"), "utf16le", { addBOM: true }),
    await workbookOf([{ name: "Hoja1", rows: UNTIDY }]),
  ])
    expect(await preview(content)).toEqual(clean);
  expect(await vet.all("horse"), "a preview saves nothing").toEqual([]);
});

test("what is ruined or ambiguous is reported with its line and never stored, and a corrected file fills it in", async () => {
  const vet = await newVet(server);
  const header = "Nombre;Chip;Sexo;Nacimiento;Peso";
  const reply = await importFile(
    vet,
    [
      header,
      "Uno;7,2401E+14;macho;04/25/2015;1.050",
      "Dos;4098100012346;;04/05/2015;",
      ";724098100012347;;;",
      "Tres;724098100012348;;;",
      "Cuatro;724098100012348;;;",
      "Cinco;;;;450;5",
    ].join("\n"),
  );
  expect(problemsOf(reply)).toEqual([
    "2 ruined_number",
    "2 ambiguous_sex",
    "2 month_first_dates",
    "2 ambiguous_number",
    "3 lost_zeros",
    "3 month_first_dates",
    "4 row_without_name",
    "6 code_of_another_horse",
    "7 too_many_cells",
  ]);
  expect(reply.body.problems[0].message).toMatch(/^Chip “7,2401E\+14”: The spreadsheet rounded/);
  const chips = async () => Object.fromEntries((await vet.all("horse")).map(({ name, chipNo }) => [name, chipNo]));
  expect(await chips()).toStrictEqual({ Uno: undefined, Dos: undefined, Tres: "724098100012348" });

  expect((await importFile(vet, `${header}\nUno;724010000012345;;;`)).body.counts).toMatchObject({
    created: {},
    updated: 1,
  });
  expect((await chips()).Uno).toBe("724010000012345");
});

test("repeating an import changes nothing, even after edits, and namesakes stay apart", async () => {
  const vet = await newVet(server);
  const file =
    "Caballo;Propietario;Teléfono;Desparasitación\nLuna;Ana Gil;600111222;01/02/2020\nLuna;Ana Gil;600333444;\nSol;Ana Gil;+34 600 111 222;";
  expect((await importFile(vet, file)).body.counts.created).toEqual({ client: 2, horse: 3, protocol: 1 });
  await vet.update("horse", (await vet.all("horse")).find(({ name }) => name === "Sol").id, { name: "Sol II" });
  const { cursor } = await vet.pull();
  expect((await importFile(vet, file)).body).toMatchObject({ rows: [], problems: [] });
  expect((await vet.pull(cursor)).changes).toEqual([]);
});

test("a long import makes no duplicates when it runs twice at once", async () => {
  const vet = await newVet(server);
  const replies = await Promise.all([1, 2].map(() => importFile(vet, horseRows(450))));
  expect(replies.flatMap(problemsOf)).toEqual([]);
  expect(await vet.all("protocol")).toHaveLength(450);
  const rings = (await vet.all("horse")).map(({ statusRing }) => statusRing);
  expect(rings, "each is overdue").toEqual(Array(450).fill("yellow"));
});

test("others can write while an import runs, and a chip that they take meanwhile stays theirs", async () => {
  const vet = await newVet(server);
  const { clinicId } = vet;
  const counter = await server.services.db.selectFrom("clinics").selectAll().where("id", "=", clinicId).execute();
  const user = await vet.ok("GET", "/me");
  const member = {
    clinicId,
    user,
    ...(await currentGrant(server.services.db, clinicId, user.id)),
    counter: counter[0],
  };
  const tables = await tablesIn({ bytes: Buffer.from(horseRows(250)), name: "" });
  let row, chipNo, holderId;
  async function onProgress(done) {
    if (done < 0.5 || row) return;
    const stored = (await vet.all("horse")).map(({ name }) => name);
    row = tables[0].rows.findLast(({ cells }) => !stored.includes(cells[0]));
    chipNo = row.cells[1];
    holderId = await vet.create("horse", { name: "Otro", chipNo });
  }
  const report = await importTables(server.services, member, tables, { dryRun: false, onProgress });
  expect(report.problems).toMatchObject([{ line: row.line, code: "stored_without_chip" }]);
  expect((await vet.all("horse")).filter((horse) => horse.chipNo === chipNo)).toMatchObject([{ id: holderId }]);
});

test("the template, once filled in, brings in every kind of sheet", async () => {
  const vet = await newVet(server);
  const filled = {
    Horses: { Horse: "Luna", Microchip: 724098100012345, "Date of birth": 42097 },
    Clients: { Client: "Jane", Surname: "Doe", Country: "United Kingdom", "Tax id": "gb 123456" },
    Catalogue: {
      Service: "Shockwave",
      Category: "Lameness",
      Price: "1.250,50 €",
      "Price 3": 45.300000000000004,
      VAT: "10 %",
    },
    History: { Horse: "Luna", Day: "03/04/2020", "Clinical notes": "Colic" },
    Kit: { Medicine: "Invented paste", Batch: "0012", Expiry: "02/2040", Quantity: "2,5", Antibiotic: "sí" },
  };
  const sheets = (await readXlsxFile(Buffer.from(await importTemplate("en")))).map(({ sheet, data: [headings] }) => ({
    name: sheet,
    rows: [headings, headings.map((heading) => filled[sheet][heading])],
  }));
  const { body } = await importFile(vet, await workbookOf(sheets));
  expect(body.problems).toEqual([]);
  expect(body.sheets.flatMap(({ columns }) => columns.filter(({ column }) => !column))).toEqual([]);
  expect(await vet.all("horse")).toMatchObject([{ chipNo: "724098100012345", birthDate: "2015-04-03" }]);
  expect(await vet.all("client")).toMatchObject([{ name: "Jane Doe", country: "GB", taxId: "GB123456" }]);
  expect(await vet.all("catalogItem")).toContainEqual(
    expect.objectContaining({ category: "lameness", prices: ["1250.50", null, "45.30"], vatRate: "0.1" }),
  );
  expect(await vet.all("kitItem")).toMatchObject([{ batch: "0012", expiry: "2040-02-29", qty: 2.5, antibiotic: true }]);
  expect((await importFile(vet, await workbookOf(sheets))).body.rows).toEqual([]);
  expect(await vet.all("kitMovement")).toMatchObject([{ qty: 2.5, reason: "in" }]);
});

test("nothing is dropped or misread in silence", async () => {
  const vet = await newVet(server);
  const preview = (file) => importFile(vet, file, "?dryRun=true");
  expect(problemsOf(await preview("Caballo;Propietario;Móvil\nLuna;;600111222"))).toEqual(["2 owner_without_name"]);
  for (const [header, columns] of [
    ["Servicio;Precio (IVA incluido);Precio (€)", ["service", null, "price1"]],
    ["Caballo;Vacuna (próxima);Peso (lbs);Vacuna (gripe)", ["horse", null, null, "vaccination"]],
  ])
    expect((await preview(header)).body.sheets[0].columns.map(({ column }) => column)).toEqual(columns);
});

test("a sex is read only from a cell that says nothing else", async () => {
  const vet = await newVet(server);
  const file = "Caballo;Sexo\nUno;No castrado\nDos;Yegua (hija de semental PRE)\nTres;Macho (castrado)";
  expect(problemsOf(await importFile(vet, file))).toEqual(["2 ambiguous_sex", "3 ambiguous_sex"]);
  expect((await vet.all("horse")).flatMap(({ sex }) => sex ?? [])).toEqual(["gelding"]);
});

test("a last vaccination is a dose of the routine protocol, and of no other disease's", async () => {
  const vet = await newVet(server);
  const protocol = {
    horseId: await vet.create("horse", { name: "Luna" }),
    kind: "vaccination",
    lastDone: "2020-01-01",
  };
  const westNile = await vet.create("protocol", { ...protocol, disease: "westNile" });
  const flu = await vet.create("protocol", { ...protocol, disease: "influenza", unstarted: true, courseDays: [1] });
  await importFile(vet, "Caballo;Última vacunación\nLuna;05/06/2020");
  expect((await vet.find("protocol", westNile)).lastDone).toBe("2020-01-01");
  expect(dueDate(await vet.find("protocol", flu))).toBe("2021-06-05");
  expect(await vet.all("protocol")).toHaveLength(2);
});

test("an imported batch joins the product of its name, so its dose is charged and excludes the horse", async () => {
  const vet = await newVet(server);
  const label = { unit: "millilitres", unitPrice: "2.00", foodClass: "food_barred" };
  const productId = await vet.create("product", { name: "Fenilbutazona", ...label });
  await vet.create("product", { name: "Pomada", ...label });
  await importFile(vet, "Medicamento;Lote;Cantidad;Antibiótico\nFENILBUTAZONA;F1;100;no\nPomada;P1;5;sí");
  const batches = Object.fromEntries((await vet.all("kitItem")).map((item) => [item.batch, item]));
  expect([batches.F1.productId, batches.P1.antibiotic]).toEqual([productId, true]);
  // Its namesake is not an antibiotic, so it gets a product of its own that keeps the warning.
  expect(await vet.find("product", batches.P1.productId)).toMatchObject({
    antibioticClass: "ema_unchecked",
    foodClass: "food_barred",
  });
  const horseId = await vet.create("horse", { name: "Luna", clientId: await vet.create("client", { name: "Ana" }) });
  await vet.create("kitMovement", { kitItemId: batches.F1.id, horseId, reason: "use", qty: 10 });
  expect((await vet.find("horse", horseId)).foodChain).toBe("excluded");
  expect(await vet.all("charge")).toMatchObject([{ net: "20.00" }]);
});

test("columns that are not recognised can be chosen", async () => {
  const vet = await newVet(server);
  const file = "Bicho;De quién\nLuna;Ana Gil";
  expect(problemsOf(await importFile(vet, file))).toEqual(["1 no_name_column"]);
  const choices = encodeURIComponent(JSON.stringify([{ kind: "horse", columns: ["horse", "client"] }]));
  expect((await importFile(vet, file, `?choices=${choices}`)).body.counts.created).toEqual({ client: 1, horse: 1 });
});

test.skipIf(ON_POSTGRES)(
  "a file past the limits, a zip bomb or a damaged file is refused and changes nothing",
  async () => {
    const vet = await newVet(server);
    const { cursor } = await vet.pull();
    const workbook = await workbookOf([{ name: "Caballos", rows: CLEAN }]);
    const withSheet = (content) =>
      zipSync({ ...unzipSync(workbook), "xl/worksheets/sheet1.xml": content }, { level: 1 });
    const farCell =
      '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>';
    for (const [content, code] of [
      [Buffer.alloc(26 * 1024 * 1024, "a"), "file_too_large"],
      ["Luna\n".repeat(60_001), "table_too_large"],
      [withSheet(new Uint8Array(160 * 1024 * 1024)), "table_too_large"],
      [withSheet(strToU8(farCell)), "table_too_large"],
      [workbook.slice(0, -40), "unreadable_table"],
      [Buffer.from("d0cf11e0a1b11ae1000000000000", "hex"), "unreadable_table"],
      ['Nombre;Raza\nLuna;PRE\n"Sol;PRE\nMar;PRE', "unclosed_quote"],
      ["\n;;\n", "empty_table"],
    ])
      expect((await importFile(vet, content)).body.code).toBe(code);
    expect((await vet.pull(cursor)).changes).toEqual([]);
  },
);
