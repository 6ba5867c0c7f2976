import iconv from "iconv-lite";
import { unzipped } from "../apps/server/src/transfer/testing/files";
import { newVet, PASSWORD } from "../apps/server/testing/client";
import { fromMenu } from "./support/device";
import { expect, TABLET, test } from "./support/fixtures";

const UNTIDY = [
  "Caballos de la consulta;;;;;;;",
  ";;;;;;;",
  "NOMBRE;Nº chip;Sexo;F. nacimiento;Dueño/a;Hípica;Última vacuna;Pelaje y marcas",
  "Faraón;724098100012345;Entero;3-abr-15;Marta Núñez;El Peñón;14/09/2020;Tordo",
  ";;;;;;;",
  "Lúa;7,2401E+14;YEGUA;25.12.2018;MARTA NUÑEZ;el peñón;;Castaña",
  "Trueno;;castrado;2012;Íñigo Sáez;;;",
].join("\r\n");

async function choose(device, label, file = UNTIDY) {
  const [chooser] = await Promise.all([device.page.waitForEvent("filechooser"), device.tap(label)]);
  await chooser.setFiles({ name: "caballos.csv", mimeType: "text/csv", buffer: iconv.encode(file, "windows-1252") });
}

test("an untidy spreadsheet is previewed, corrected and imported once, and its horses are found offline", async ({
  server,
  newDevice,
}) => {
  const vet = await newVet(server);
  const phone = await newDevice(vet);
  await phone.tap("Ajustes", /Importar datos/);
  await phone.sees("Trae tu hoja de cálculo");
  await phone.inspect("import-start", { axe: true });
  expect((await phone.download("Descargar plantilla")).name).toBe("plantilla.xlsx");

  await choose(phone, "Elegir archivo");
  await phone.sees(
    "3 caballos",
    "2 clientes",
    "1 cuadra",
    "más abajo: Pelaje y marcas.",
    "Fila 6 · Nº chip «7,2401E+14»: La hoja de cálculo ha redondeado",
  );
  await phone.inspect("import-preview", { axe: true });
  expect(await vet.all("horse")).toEqual([]);
  await phone.tap(/Pelaje y marcas/, "Capa");
  await phone.doesNotSee("No se importa", "se quedan fuera");
  await phone.inspect("import-columns");
  await phone.tap("Importar");
  await phone.sees("Importación terminada.");
  await phone.inspect("import-done");
  expect(await vet.all("horse")).toContainEqual(
    expect.objectContaining({ name: "Faraón", coat: "Tordo", birthDate: "2015-04-03", sex: "stallion" }),
  );

  await choose(phone, "Elegir otro archivo");
  await phone.sees("No hay nada nuevo en este archivo.");
  await phone.tap("Volver", "Caballos");
  await phone.sees("Trueno");
  await phone.goOffline();
  await phone.page.reload();
  await phone.page.getByRole("searchbox").last().fill("12345");
  await phone.doesNotSee("Trueno");
  await phone.tap(/Faraón/);
  await phone.sees("Marta Núñez");
  expect(await vet.all("appointment"), "a vaccination years overdue is not booked").toEqual([]);
});

test("a doubt about two clients is answered, and their opening debt is collected", async ({ server, newDevice }) => {
  const vet = await newVet(server);
  const phone = await newDevice(vet);
  await phone.tap("Ajustes", /Importar datos/);
  await choose(phone, "Elegir archivo", "Caballo;Propietario;Deuda\nUno;Ana Gil;250\nDos;Gil, Ana;");
  await phone.sees("2 clientes", "1 deuda anterior", "1 duda");
  await phone.inspect("import-question", { axe: true });
  await phone.page.getByRole("radio", { name: "Es la misma ficha" }).click();
  await phone.sees("1 cliente", "Se toma por «Ana Gil»");
  await phone.tap("Importar");
  await phone.sees("Importación terminada.");
  expect(await vet.all("client")).toHaveLength(1);

  await choose(phone, "Elegir otro archivo", "Cliente\nAna Gil\nAna Gil");
  await phone.sees("1 duda", "salvo lo que decidas en las dudas");

  await phone.page.goto("/app/billing/opening-debts");
  await phone.tap(/Ana Gil/);
  await phone.fill({ Cobrado: "100" });
  await phone.inspect("opening-debt");
  await phone.tap("Guardar");
  await phone.sees("150,00");
  await expect.poll(async () => (await vet.all("openingDebt"))[0].paid).toBe("100.00");

  await phone.page.goto("/app/billing");
  await phone.sees("Te deben", "150,00");
  await phone.page.goto(`/app/clients/${(await vet.all("client"))[0].id}/account`);
  await phone.sees("De ello, del programa anterior");
  await phone.tap("Cobro o entrega a cuenta");
  await phone.sees("Este cobro no paga su deuda del programa anterior");
  await expect(phone.page.getByRole("radio", { name: "Saldo a su favor" })).toBeChecked();
});

test("a vet exports the clinic, answers a client's requests, and deletes their own account", async ({
  server,
  newDevice,
}) => {
  const vet = await newVet(server);
  const { clientId, request } = await vet.treatHorse();
  await vet.ok("POST", "/invoices", request);
  const tablet = await newDevice(vet, TABLET);
  await tablet.tap("Ajustes", /Exportar la clínica/);
  const archive = unzipped((await tablet.download("Descargar todo")).bytes);
  expect(Object.keys(archive)).toEqual(
    expect.arrayContaining(["spreadsheets/horse.xlsx", `pdf/invoice/A-0001_${request.id}.pdf`]),
  );
  await tablet.inspect("export", { axe: true });

  await tablet.page.goto(`/app/personal-data/${clientId}`);
  expect(unzipped((await tablet.download("Descargar sus datos")).bytes)["json/client.json"].toString()).toContain(
    "Marta Ruiz",
  );
  await tablet.inspect("client-data");
  await tablet.tap(fromMenu("Suprimir sus datos"));
  await tablet.sees("no se podrán recuperar");
  await tablet.tap("Suprimir sus datos");
  await tablet.sees("Sus datos se han suprimido.", "Cliente suprimido");

  await tablet.tap("Ajustes", /Mi nombre y correo/);
  await tablet.fill({ "Correo electrónico": "lucia@example.com", Contraseña: PASSWORD });
  await tablet.inspect("my-details");
  await tablet.tap("Guardar");
  await tablet.sees("Tus datos se han guardado.");
  await tablet.tap(/Privacidad y tus datos/);
  expect((await tablet.download("Descargar los datos de mi cuenta")).bytes.toString()).toContain("lucia@example.com");
  await tablet.inspect("privacy");
  await tablet.tap("Borrar mi cuenta");
  await tablet.fill({ Contraseña: PASSWORD });
  await tablet.tap("Borrar para siempre");
  await tablet.sees("Ya tengo cuenta");
  expect((await vet.call("GET", "/me")).status).toBe(401);
});
