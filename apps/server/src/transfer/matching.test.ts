// No row is joined to another, or left out, without a line that says so and what differs.
import { workbookOf } from "@equine/domain/paper/spreadsheet";
import { expect, test } from "vitest";
import { newVet } from "../../testing/client";
import { useServer } from "../../testing/useServer";
import { importFile } from "./testing/files";

const server = useServer();

async function clinic() {
  const vet = await newVet(server);
  const send = async (lines, query = "") =>
    (await importFile(vet, Array.isArray(lines) ? lines.join("\n") : lines, query)).body;
  return {
    vet,
    send,
    /** Previews the file, and saves it with this answer to every question. */
    async answering(lines, answer) {
      const { problems } = await send(lines, "?dryRun=true");
      const answers = Object.fromEntries(problems.flatMap(({ question }) => (question ? [[question.id, answer]] : [])));
      return send(lines, `?answers=${encodeURIComponent(JSON.stringify(answers))}`);
    },
    named: async (entity, name) => (await vet.all(entity)).find((record) => record.name === name),
  };
}
const codes = (lines) => lines.map(({ line, code }) => `${line} ${code}`);
const madeOf = ({ rows }, entity) => rows.filter((row) => row.entity === entity).map(({ data }) => data);

test.each([
  [
    ["Caballo;Capa;Cuadra;Vacuna", "Luna;Torda;El Pino;01/02/2020", "Luna;Negra;La Loma;05/06/2021"],
    "Coat: “Negra” here, “Torda” there.",
  ],
  [
    ["Caballo;Sexo;Propietario;Vacuna", "Potro;yegua;Ana;01/02/2020", "Potro;entero;Ana;05/06/2021"],
    "Sex: “Stallion” here, “Mare” there.",
  ],
])("namesakes that differ are two horses, each with its own vaccination", async (file, difference) => {
  const { send } = await clinic();
  const report = await send(file);
  const [first, second] = madeOf(report, "horse");
  expect(madeOf(report, "protocol")).toMatchObject([
    { horseId: first.id, lastDone: "2020-02-01" },
    { horseId: second.id, lastDone: "2021-06-05" },
  ]);
  expect(codes(report.problems)).toEqual(["3 row_kept_apart"]);
  expect(report.problems[0].message).toContain(`It appears in row 2. ${difference}`);
  expect(await send(file)).toMatchObject({ rows: [], problems: [] });
});

test("rows that nothing tells apart are joined with a line, and can be declared two", async () => {
  const file = ["Caballo;Vacuna", "Luna;01/02/2020", "Luna;05/06/2021"];
  const { send, answering } = await clinic();
  expect(codes((await send(file, "?dryRun=true")).problems)).toEqual(["3 row_joined", "3 later_date_stands"]);
  expect((await answering(file, "apart")).counts.created).toEqual({ horse: 2, protocol: 2 });
  expect((await send(file)).rows).toEqual([]);
});

test("clients of one name with other details, or of one tax id with other names, are two and reported", async () => {
  const { send } = await clinic();
  const report = await send([
    "Caballo;Propietario;Correo;Dirección;NIF",
    "Uno;Ana Gil;ana@example.com;Calle Sol 1;",
    "Dos;Ana Gil;gil@example.com;Calle Mar 2;",
    "Tres;Luis Paz;;;12345678Z",
    "Cuatro;Eva Roca;;;12345678Z",
    "Cinco;Ana Gil;;;",
  ]);
  expect(new Set(madeOf(report, "horse").map(({ clientId }) => clientId)).size).toBe(5);
  expect(codes(report.problems)).toEqual(["3 row_kept_apart", "5 code_shared", "6 row_kept_apart"]);
  expect(report.problems[0].about.differences.map(({ field }) => field)).toEqual(["email", "address"]);
});

test("an owner whose details are spread over two rows is one, with a remark", async () => {
  const { send } = await clinic();
  const report = await send(["Caballo;Propietario;Teléfono;Correo", "Uno;Ana;600111222;", "Dos;Ana;;ana@example.com"]);
  expect(madeOf(report, "client")).toMatchObject([{ phone: "600111222", email: "ana@example.com" }]);
  expect([codes(report.problems), codes(report.remarks)]).toEqual([[], ["3 row_joined"]]);
});

test("a horse with no name, a total and a title are each accounted for", async () => {
  const { send } = await clinic();
  const report = await send(["Mi lista", "Caballo;Propietario;Nacimiento", ";Ana Gil;01/02/2020", "Total;1;"]);
  expect(codes(report.problems)).toEqual(["3 horse_without_name"]);
  expect(codes(report.remarks)).toEqual(["1 row_above_headings", "4 row_of_totals"]);
});

const STABLE = [
  "Caballo;Propietario;Teléfono;Cuadra;Vacuna",
  "Uno;Ana Gil;600111222;El Pino;01/02/2020",
  "Dos;Luis Paz;600333444;;",
  "Tres;Eva Roca;600555666;;",
  "Cuatro;E. Roca;600777888;;",
  "Cinco;Ana Gil;600111222;;",
];

test.each([
  ["an import", () => undefined],
  ["hand", (vet) => vet.create("client", { name: "Luis Paz", phone: "600333444" })],
])("nothing comes back after a deletion, a merge or an erasure of records made by %s", async (_, prepare) => {
  const { vet, send, named } = await clinic();
  await prepare(vet);
  await send(STABLE);
  const idOf = async (entity, name) => (await named(entity, name)).id;
  await vet.write("delete", "horse", { id: await idOf("horse", "Cuatro") });
  await vet.write("delete", "protocol", { id: (await vet.all("protocol"))[0].id });
  for (const [entity, kept, merged] of [
    ["client", "Eva Roca", "E. Roca"],
    ["horse", "Uno", "Cinco"],
  ])
    await vet.ok("POST", "/merges", { entity, keptId: await idOf(entity, kept), mergedId: await idOf(entity, merged) });
  await vet.ok("POST", `/clients/${await idOf("client", "Luis Paz")}/erasure`, {});
  const { cursor } = await vet.pull();

  const again = await send(STABLE);
  expect(codes(again.problems)).toEqual(["2 deleted_since", "3 erased_since", "5 deleted_since"]);
  expect(codes(again.remarks)).toContain("6 merged_since");
  const corrected = await send(STABLE.map((line) => line.replace("600333444", "600333445")));
  expect(codes(corrected.problems)).toContain("3 erased_since");
  expect((await vet.pull(cursor)).changes).toEqual([]);
});

test("a corrected phone makes no duplicate, and is offered until it is answered", async () => {
  const { vet, send, answering, named } = await clinic();
  await send(STABLE);
  const corrected = STABLE.map((line) => line.replace("600111222", "600111223"));
  const offer = await send(corrected);
  expect(offer.rows).toEqual([]);
  expect(offer.problems).toMatchObject([
    {
      line: 2,
      about: { differences: [{ field: "phone", held: "600111222", given: "600111223" }] },
      question: { options: ["same", "update", "apart"], chosen: "same" },
    },
  ]);
  expect((await answering(corrected, "update")).counts).toMatchObject({ created: {}, updated: 1 });
  expect((await named("client", "Ana Gil")).phone).toBe("600111223");
  expect(await vet.all("horse")).toHaveLength(5);
  expect(await send(corrected)).toMatchObject({ rows: [], problems: [] });
});

test("a namesake added above a row that has not changed is no correction of it", async () => {
  const { send } = await clinic();
  await send(STABLE);
  const report = await send([STABLE[0], "Seis;Luis Paz;600999000;;", ...STABLE.slice(1)]);
  expect(report.counts.created).toEqual({ client: 1, horse: 1 });
});

test("a horse's row that may be a correction changes nothing until it is answered", async () => {
  const { vet, send, answering } = await clinic();
  await send(["Caballo;Capa;Vacuna", "Luna;Torda;01/02/2020"]);
  const file = ["Caballo;Capa;Vacuna", "Luna;Negra;05/06/2021"];
  expect(await send(file)).toMatchObject({ rows: [], problems: [{ code: "row_may_correct" }] });
  await answering(file, "update");
  expect(await vet.all("horse")).toMatchObject([{ coat: "Negra" }]);
  expect(await vet.all("protocol")).toMatchObject([{ lastDone: "2021-06-05" }]);
});

test.each([
  [["Uno;Gil Mora, Ana;", "Dos;Ana Gil Mora;"], {}],
  [["Uno;Ana Gil;600111222", "Dos;Ana Gil;965000005"], { phone: "600111222", otherContacts: "965000005" }],
])("the user is asked whether %j are one client", async (rows, kept) => {
  const file = ["Caballo;Propietario;Teléfono", ...rows];
  const { vet, send, answering } = await clinic();
  expect((await send(file, "?dryRun=true")).problems).toMatchObject([{ line: 3, question: { chosen: "apart" } }]);
  expect((await answering(file, "same")).counts.created).toEqual({ client: 1, horse: 2 });
  expect(await vet.all("client")).toMatchObject([kept]);
  expect(await send(file)).toMatchObject({ rows: [], problems: [] });
});

test("phones with words round them, and several phones or emails in a cell, are read", async () => {
  const { send } = await clinic();
  const report = await send([
    "Cliente;Teléfono;Correo",
    "A;TELF.963000001;",
    "B;964000004 AYTO;",
    "C;600 111 222 / 965 000 005;",
    "D;600111223,965000006;Ana <ana@example.com>, gil@example.com",
    "E;llamar al hijo;ana gil@example.com",
    "F;600111224-965000007;",
  ]);
  expect(madeOf(report, "client").map(({ phone, email, otherContacts }) => [phone, email, otherContacts])).toEqual([
    ["963000001", undefined, undefined],
    ["964000004", undefined, "964000004 AYTO"],
    ["600 111 222", undefined, "965 000 005"],
    ["600111223", "ana@example.com", "965000006, gil@example.com"],
    [undefined, undefined, undefined],
    ["600111224", undefined, "965000007"],
  ]);
  expect(codes(report.problems)).toEqual(["6 invalid_phone", "6 invalid_email"]);
});

test("co-owners come from one cell, a column or a row each, and pay their shares", async () => {
  const { vet, send, named } = await clinic();
  const file = [
    "Caballo;Propietario;%;Copropietarios",
    "Uno;Ana 60%, Luis (40 %);;",
    "Dos;Ana;70;Luis",
    "Tres;Ana;25 %;",
    "Tres;Luis;75 %;",
    "Cuatro;Ana;;Luis / Eva",
    "Cinco;Ana;60;Luis 60%",
  ];
  const report = await send(file);
  expect(
    madeOf(report, "ownershipShare")
      .map(({ percent }) => percent)
      .sort(),
  ).toEqual([25, 30, 33.33, 33.33, 33.34, 40, 60, 70, 75]);
  expect(codes(report.problems)).toEqual(["6 shares_assumed", "7 shares_left_out"]);
  expect(report.counts.created).toMatchObject({ horse: 5, client: 3 });
  const horseId = (await named("horse", "Uno")).id;
  await vet.create("serviceLine", { horseId, name: "Visita", unitPrice: "100.00", vatRate: "0.21" });
  const nets = Object.fromEntries((await vet.all("charge")).map(({ clientId, net }) => [clientId, net]));
  expect(nets).toEqual({ [(await named("client", "Ana")).id]: "60.00", [(await named("client", "Luis")).id]: "40.00" });
  expect((await send(file)).rows).toEqual([]);
});

test("an opening debt is kept once, is never invoiced, and takes payments up to its amount", async () => {
  const { vet, send } = await clinic();
  const file = [
    "Caballo;Propietario;Saldo pendiente",
    "Uno;Ana;1.250,50 €",
    "Dos;Ana;1.250,50 €",
    "Tres;Luis;-20",
    "Seis;Eva;0",
  ];
  expect(codes((await send(file)).problems)).toEqual(["3 row_joined", "4 debt_below_zero"]);
  const [debt] = await vet.all("openingDebt");
  expect(await vet.all("openingDebt")).toMatchObject([{ amount: "1250.50", paid: "0.00" }]);
  expect([await vet.all("charge"), await vet.all("invoice")]).toEqual([[], []]);
  await expect(vet.update("openingDebt", debt.id, { paid: "1300" })).rejects.toThrow("more than is left to pay");
  await vet.update("openingDebt", debt.id, { paid: "1250.50" });
  expect((await send(file)).rows).toEqual([]);

  const invoices = await send([
    "Cliente;Factura;Fecha;Importe pendiente",
    "Luis;25/1;03/04/2025;10",
    "Luis;25/2;04/04/2025;10",
  ]);
  expect(invoices.problems).toEqual([]);
  expect(madeOf(invoices, "openingDebt")).toMatchObject([
    { reference: "25/1", date: "2025-04-03" },
    { reference: "25/2" },
  ]);
});

test("old notes reach their horse whole, on their day and for vets only, or say why not", async () => {
  const { vet, send, named } = await clinic();
  const long = `Cojera\n${"de la mano. ".repeat(200).trim()}`;
  const file = await workbookOf([
    {
      name: "Visitas",
      rows: [
        ["Fecha", "Caballo", "Propietario", "Observaciones", "Veterinario"],
        ["03/04/2020", "Luna", "Ana", long, "Dra. Sanz"],
        ["04/04/2020", "Luna", "", "¿De cuál?", ""],
        ["05/04/2020", "Nadie", "", "Sin caballo", ""],
        ["31/02/2020", "Luna", "Ana", "Sin día", ""],
      ],
    },
    {
      name: "Hoja2",
      rows: [
        ["Caballo", "Propietario", "Notas"],
        ["Luna", "Ana", "Muerde"],
        ["Luna", "Luis", ""],
      ],
    },
  ]);
  expect(codes((await send(file)).problems)).toEqual([
    "3 note_of_several_horses",
    "4 note_without_horse",
    "5 invalid_date",
    "5 note_unreadable",
  ]);
  const ana = await named("client", "Ana");
  const horseId = (await vet.all("horse")).find(({ clientId }) => clientId === ana.id).id;
  const notes = (await vet.all("timelineEntry")).sort((a, b) => a.at.localeCompare(b.at));
  expect(notes).toMatchObject([
    { horseId, text: `${long}\n— Dra. Sanz`, at: "2020-04-03T10:00:00.000Z", vetOnly: true },
    { horseId, text: "Muerde", vetOnly: true },
  ]);
  await vet.write("delete", "timelineEntry", { id: notes[0].id });
  expect((await send(file)).rows).toEqual([]);
});

test("a second row of a batch says that its quantity is not added", async () => {
  const { send } = await clinic();
  const report = await send(["Medicamento;Lote;Cantidad", "Pomada;P1;5", "Pomada;P1;7"]);
  expect(codes(report.problems)).toEqual(["3 row_joined", "3 stock_not_added"]);
});

test("a co-owner's row gives the horse the values that its first row lacks, but never another horse's chip", async () => {
  const { send, named } = await clinic();
  const file = [
    "Caballo;Propietario;Porcentaje;Chip;Capa",
    "Luna;Ana;60;;",
    "Luna;Luis;40;724098100012345;Torda",
    "Sol;Ana;50;;",
    "Sol;Luis;50;724098100012345;",
  ];
  expect(codes((await send(file)).problems)).toContain("5 code_of_another_horse");
  expect(await named("horse", "Luna")).toMatchObject({ chipNo: "724098100012345", coat: "Torda" });
  expect(await named("horse", "Sol")).not.toHaveProperty("chipNo");
  expect((await send(file)).rows).toEqual([]);
});

test("a client's total debt and their unpaid invoices are not added up without a line, in either order", async () => {
  const files = [
    ["Cliente;Deuda", "Ana;30"],
    ["Cliente;Factura;Deuda", "Ana;25/1;30"],
  ];
  for (const [first, second] of [files, files.toReversed()]) {
    const { send } = await clinic();
    expect((await send(first)).problems).toEqual([]);
    expect(codes((await send(second)).problems)).toEqual(["2 debt_may_repeat"]);
    expect((await send(second)).problems).toEqual([]);
  }
});

test("a holding's code with no yard is reported", async () => {
  const { send } = await clinic();
  const report = await send(["Caballo;Cuadra;REGA", "Luna;;ES030140000001"]);
  expect(codes(report.problems)).toEqual(["2 code_without_yard"]);
  expect(report.counts.created).toEqual({ horse: 1 });
});
