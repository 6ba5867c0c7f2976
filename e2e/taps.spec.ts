// How far the first invoice and each everyday action are, on a phone.
import { randomUUID } from "node:crypto";
import { Caller, CLIENT, CLINIC, PASSWORD } from "../apps/server/testing/client";
import { pdfText } from "../apps/server/testing/pdf";
import { fromTabs } from "./support/device";
import { expect, test } from "./support/fixtures";
import { clinicWithYard, day } from "./support/yard";

const MOST_TAPS = 3;

/** The taps, and the control or text that shows that the action is ready or done. */
const FROM_TODAY = {
  "medicine scan": [["Nuevo", "Escanear medicamento"], "Escribir a mano"],
  "chip scan": [["Nuevo", "Leer un chip"], /Emparejar|Lector de chips/],
  invoice: [["Cobros", /Pablo Serrano/, /Facturar 60,50/], "A.S-0002"],
  payment: [["Nuevo", "Cobrar", /Marta Ruiz/], "Registrar el pago"],
  reschedule: [["+1 h"], "Cita movida"],
};

const FROM_THE_HORSE = {
  note: [["Nota"], "Texto"],
  prescription: [["Añadir", "Recetar"], "Producto"],
  quote: [["Añadir", "Presupuesto"], "Añadir servicio"],
  document: [["Añadir", "Documento para firmar", "Sedación y anestesia"], "Leer y firmar"],
  "lab result": [["Añadir", "Resultado de laboratorio"], "Hematocrito"],
  "mare scan": [["Cría", "Ecografía"], "Ovario izquierdo"],
  foaling: [["Cría", "Parto"], "Potra"],
  visit: [["Visita"], "Terminar visita"],
};

test("each top action is three taps away at most, a booked visit 3 from its invoice, and a yard of 14 at most 10", async ({
  server,
  newDevice,
}) => {
  const { vet, horses, price, book } = await clinicWithYard(server, 14);
  const productId = await vet.create("product", { name: "Vacuna de prueba", unit: "doses" });
  const kitItemId = await vet.create("kitItem", { productId, batch: "K901", expiry: day(400), qty: 20 });
  await price("callOut", { prices: ["42.00"] });
  await price("fluTetanus", { prices: ["38.00"], usualMedicines: [{ productId, qty: 1 }] });
  const catalogItemId = await price("consultation", { prices: ["50.00"] });
  const billed = await vet.create("serviceLine", { horseId: horses[0].id, catalogItemId });
  await vet.ok("POST", "/invoices", { id: randomUUID(), clientId: horses[0].clientId, serviceLineIds: [billed] });
  await vet.create("serviceLine", { horseId: horses[1].id, catalogItemId });
  await book(horses[2], "09:00", { plannedItemIds: [catalogItemId] });
  const phone = await newDevice(vet);

  async function reach(action, taps, shown, most = MOST_TAPS) {
    await test.step(action, async () => {
      phone.taps = 0;
      await phone.tap(...taps);
      await phone.sees(shown);
      expect(phone.taps).toBeLessThanOrEqual(most);
    });
  }
  /** Goes back until this tab shows, and taps it. */
  async function backTo(name) {
    const [home, back] = [phone.page.getByRole("tab", { name, exact: true }), phone.control("Volver")];
    await expect(async () => {
      if (!(await home.isVisible())) await back.first().click({ timeout: 1000 });
      await expect(home).toBeVisible({ timeout: 300 });
    }).toPass();
    await home.click();
  }

  for (const [action, [taps, shown]] of Object.entries(FROM_TODAY)) {
    await reach(action, taps, shown);
    await backTo("Hoy");
  }

  await reach("a booked visit to its invoice", ["Empezar", "Terminar visita", /Facturar 111,32/], "A.S-0003");
  await backTo("Hoy");

  const yard = ["Nuevo", "Visita", /^Hípica Los Olivos/, "Añadir servicio", /^Vacunación gripe/, "Terminar visita"];
  await reach("an unbooked yard to its invoices", [...yard, /Facturar a los 6 clientes/], "A.S-0009", 10);
  await expect.poll(() => vet.all("invoice")).toHaveLength(3 + 6);
  expect((await vet.find("kitItem", kitItemId)).qty).toBe(20 - 14);
  await backTo("Caballos");

  await phone.tap(/Alondra/);
  for (const [action, [taps, shown]] of Object.entries(FROM_THE_HORSE)) {
    await reach(action, taps, shown);
    await backTo("Historial");
  }

  for (const section of [
    "Tratamientos",
    "Dental",
    "Lesiones",
    "Analítica",
    "Imagen",
    "Cría",
    "Prevención",
    "Ración",
    "Rutas",
    "Historial",
  ]) {
    phone.taps = 0;
    await phone.tap(fromTabs(section));
    await expect(phone.page.getByRole("tab", { name: section, selected: true })).toBeVisible();
    expect(phone.taps, section).toBeLessThanOrEqual(2);
  }

  await vet.ok("POST", "/clinics", { ...CLINIC, name: "Segunda Clínica", invoiceSeries: "B" });
  await phone.page.goto("/");
  await reach("switch clinic", ["Cambiar a Segunda Clínica"], "Aún no hay caballos", 1);
});

test("from the welcome screen, 25 taps and fields make a full invoice with a vaccine from stock", async ({
  server,
  newDevice,
}) => {
  const phone = await newDevice();
  const email = "primera@example.com";
  await phone.tap("Crear cuenta");
  await phone.fill({ "Nombre y apellidos": "Lucía Prueba", "Correo electrónico": email, Contraseña: PASSWORD });
  await phone.tap("Crear cuenta");
  await phone.fill({ "Nombre de la clínica": CLINIC.name });
  await phone.inspect("first-clinic");
  await phone.tap("Crear clínica");
  await phone.sees("Primeros pasos");
  await phone.inspect("first-today", { axe: true });

  await phone.tap(/^Haz tu primera visita/);
  await phone.fill({ "Nombre del caballo": "Faraón", "Nombre del propietario": CLIENT.name });
  await phone.tap("Gripe y tétanos");
  await phone.inspect("first-horse");
  await phone.tap("Empezar visita");
  await phone.fill({ "Precio sin IVA": "45" });
  await phone.inspect("first-visit");
  await phone.tap("Anotar la vacuna y su lote");
  await phone.fill({
    "Nombre de la vacuna": "Vacuna de prueba",
    Lote: "K901",
    // Many packs print only the month.
    Caducidad: "05/2099",
    "Dosis que tienes de este lote": "10",
  });
  await phone.inspect("first-vaccine", { axe: true });
  await phone.tap("Guardar en el botiquín y usar");
  await phone.sees(/Vacuna de prueba · .*K901/);
  await phone.tap("Terminar visita");

  await phone.fill({
    "Tu NIF": CLINIC.taxId,
    "Tu dirección fiscal": CLINIC.address,
    "NIF del cliente": CLIENT.taxId,
    "Dirección del cliente": CLIENT.address,
  });
  await phone.inspect("first-details", { axe: true });
  await phone.tap(/^Facturar 54,45/);
  await phone.sees("Factura A-0001");
  expect(phone.taps + phone.fieldsFilled).toBeLessThanOrEqual(25);

  const text = await pdfText((await phone.download("PDF")).bytes);
  for (const part of [CLINIC.taxId, CLINIC.address, CLIENT.name, CLIENT.taxId, CLIENT.address, "9,45 €", "54,45 €"])
    expect(text).toContain(part);
  const vet = new Caller(server);
  vet.token = (await vet.ok("POST", "/auth/login", { email, password: PASSWORD })).token;
  [{ clinicId: vet.clinicId }] = await vet.ok("GET", "/me/memberships");
  expect(await vet.all("kitItem")).toMatchObject([{ batch: "K901", expiry: "2099-05-31", qty: 9 }]);
  expect(await vet.all("treatment")).toMatchObject([{ drug: "Vacuna de prueba", batch: "K901", qty: 1 }]);
  // The vet's licence number and the yard's code have not been asked for yet.
  expect(await vet.all("prescription")).toMatchObject([{ status: "draft" }]);

  await phone.page.goto("/");
  await phone.sees("Faraón");
  await phone.doesNotSee("Primeros pasos");
});
