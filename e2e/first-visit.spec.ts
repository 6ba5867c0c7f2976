import { CLIENT, newVet, PASSWORD, signUp } from "../apps/server/testing/client";
import { pdfText } from "../apps/server/testing/pdf";
import { fromMenu } from "./support/device";
import { expect, TABLET, test } from "./support/fixtures";

test("Acceptance 1: a new vet's first horse has a green ring and an empty timeline; then a visit to its invoice", async ({
  newDevice,
}) => {
  const vet = await newDevice();
  await vet.sees("Equine Veterinary Clinic");
  await vet.inspect("welcome", { axe: true });
  await vet.tap("Crear cuenta");
  await vet.fill({
    "Nombre y apellidos": "Lucía Prueba",
    "Correo electrónico": "lucia@example.com",
    Contraseña: PASSWORD,
  });
  await vet.tap("Crear cuenta");

  await vet.sees("Crea tu clínica");
  await vet.fill({
    "Nombre de la clínica": "Equinos de Prueba",
  });
  await vet.inspect("create-clinic");
  await vet.tap("Crear clínica");
  await vet.sees("Hola, Lucía", "Aún no hay caballos");
  await vet.inspect("today-empty");

  await vet.tap("Nuevo", "Más", "Cliente");
  await vet.fill({ Nombre: CLIENT.name, NIF: CLIENT.taxId, Dirección: CLIENT.address, Teléfono: "500 000 001" });
  await vet.tap("Guardar", "Añadir caballo");
  await vet.fill({
    Nombre: "Faraón",
    Microchip: "724 0101.1001 2345",
    "Fecha de nacimiento": "3/4/2018",
    Raza: "PRE",
    "Peso (kg)": "520,5",
  });
  await vet.tap("Entero");
  await vet.inspect("horse-form", { axe: true });
  await vet.tap("Guardar");
  await vet.sees("724 0101 1001 2345", "520,5 kg", "Aún no hay historial");
  await expect(vet.page.getByRole("img", { name: "Todo en orden" })).toBeVisible();

  await vet.tap("Nueva cita", "Hoy");
  await vet.fill({ Hora: "930", Motivo: "Revisión dental" });
  await vet.inspect("appointment-form");
  await vet.tap("Guardar", "Volver", "Volver");
  await vet.sees("09:30", "Revisión dental");
  await vet.allSent();

  await vet.goOffline();
  await vet.tap("Empezar", "Añadir servicio");
  await vet.fill({ Buscar: "nivelacion" });
  await vet.tap(/Nivelación dental/, "Tarifa 2", "Cantidad: más");
  await vet.fill({ "Precio sin IVA": "80", Nota: "Puntas de esmalte" });
  await vet.sees("193,60");
  await vet.inspect("service");
  await vet.tap("Guardar");
  await vet.sees("Nivelación dental × 2");
  await vet.inspect("visit");
  await vet.tap("Terminar visita");
  await vet.sees("Base imponible");
  await vet.inspect("visit-finished");
  await vet.tap(/Facturar 193,60/);
  await vet.sees("Falta este dato");
  await vet.fill({ "Tu NIF": "B12345675", "Tu dirección fiscal": "Calle Inventada 1, Sevilla" });
  await vet.tap(/Facturar 193,60/);
  await vet.sees("Este NIF no es válido");
  await vet.fill({ "Tu NIF": "es b-12.345.674" });
  await vet.tap(/Facturar 193,60/);
  await vet.sees("Pendiente de número");
  await expect(vet.control("PDF")).toHaveCount(0);
  await vet.inspect("invoice-pending");

  await vet.goOnline();
  await vet.sees("Factura A-0001", "Pendiente de pago");
  const pdf = await vet.download("PDF");
  expect(pdf.name).toBe("Factura-A-0001.pdf");
  const text = await pdfText(pdf.bytes);
  for (const part of [
    "Equinos de Prueba",
    "B12345674",
    "A-0001",
    "Marta Ruiz",
    "12345678Z",
    "Faraón",
    "Nivelación dental",
    "160,00 €",
    "33,60 €",
    "193,60 €",
  ]) {
    expect(text).toContain(part);
  }

  await vet.inspect("invoice");

  await vet.tap("Volver", /^Todo en orden Faraón/);
  await vet.sees("Puntas de esmalte", "facturado");
  await vet.tap("Visita", "Añadir servicio", /Nivelación dental/);
  await expect(vet.control(/Tarifa 2, 80,00/)).toBeVisible();
});

test("Acceptance 2: work done offline survives a reload, then reaches a second browser", async ({
  server,
  newDevice,
}) => {
  const account = await newVet(server);
  await account.treatHorse();
  const phone = await newDevice(account);
  await phone.goOffline();

  await phone.tap("Caballos", /Faraón/, "Nota");
  await phone.fill({ Texto: "Menos calor en el menudillo" });
  await phone.tap("Guardar", "Visita", "Añadir servicio", /^Consulta/);
  await phone.fill({ "Precio sin IVA": "12,5" });
  await phone.tap("Guardar");
  await phone.sees("Terminar visita");
  await phone.tap("Volver");
  await expect(phone.pendingMarks).toHaveCount(2);

  await phone.page.reload();
  await phone.sees("Menos calor en el menudillo", "Consulta", "15,13");
  await expect(phone.pendingMarks).toHaveCount(2);
  await expect(phone.control("5 por enviar")).toBeVisible();
  await phone.inspect("horse-offline");

  await phone.goOnline();
  await expect(phone.pendingMarks).toHaveCount(0);
  await phone.allSent();
  const desk = await newDevice(account, TABLET);
  await desk.tap("Caballos", /Faraón/);
  await desk.sees("Menos calor en el menudillo", "Consulta", "Todo enviado");
});

test("bad input is named where it happened, and what was typed stays", async ({ server, newDevice }) => {
  const account = await newVet(server);
  await account.treatHorse({ horse: { chipNo: "724010110012345" } });
  const vet = await newDevice();
  await vet.tap("Ya tengo cuenta");
  await vet.fill({ "Correo electrónico": account.email, Contraseña: "not the password" });
  await vet.tap("Entrar");
  await vet.sees("El correo o la contraseña no son correctos");
  await vet.fill({ Contraseña: PASSWORD });
  await vet.goOffline();
  await vet.tap("Entrar");
  await vet.sees("No hay conexión con el servidor");
  await vet.goOnline();
  await vet.tap("Entrar", "Nuevo", "Más", "Caballo");

  await vet.fill({ Nombre: "Duquesa", Microchip: "7240101" });
  await vet.tap("Guardar");
  await vet.sees("El microchip tiene que tener 15 dígitos");
  await vet.fill({ Microchip: "724 0101 1001 2345" });
  await vet.tap("Guardar");
  await vet.sees("Este microchip ya es de Faraón");
  await vet.page.reload();
  await expect(vet.field("Nombre")).toHaveValue("Duquesa");

  await vet.tap("Volver", "Nuevo", "Más", "Cliente");
  await vet.fill({ Nombre: "Ana Vidal", NIF: "12345678A" });
  await vet.tap("Guardar");
  await vet.sees("Este NIF no es válido");
  await expect(vet.field("Nombre")).toHaveValue("Ana Vidal");
});

test("the sample clinic is marked everywhere, works at both sizes and in English, and can be deleted", async ({
  server,
  newDevice,
}) => {
  const account = await signUp(server);
  const phone = await newDevice();
  await phone.tap("Ya tengo cuenta");
  await phone.fill({ "Correo electrónico": account.email, Contraseña: PASSWORD });
  await phone.tap("Entrar", /Probar con una clínica de ejemplo/);
  await phone.sees("Clínica de ejemplo · datos inventados", "Hípica Los Olivos", "Revisión de cojera");
  await phone.inspect("today", { axe: true });
  await phone.tap("Caballos");
  await phone.sees("Bandolero");
  await phone.inspect("horses");
  await phone.fill({ "Nombre, teléfono o chip": "faraon" });
  await phone.tap(/Faraón/);
  await phone.sees(/Leucocitos altos: /);
  await phone.inspect("horse", { axe: true });
  await phone.tap("Volver", "Cobros", "Por cobrar");
  await phone.sees("quedan");
  await phone.inspect("billing");
  await phone.tap(/quedan/);
  expect(await pdfText((await phone.download("PDF")).bytes)).toContain("EJEMPLO · datos inventados");

  const tablet = await newDevice(account, TABLET);
  await tablet.tap(/16:00/, /^Alerta Faraón/);
  await tablet.sees("Leucocitos 14,2", "Hípica Los Olivos");
  await tablet.inspect("wide-horse", { axe: true });
  await tablet.page.goBack();
  await tablet.sees("Empezar visita");
  await tablet.tap("Hoy", "Nueva cita", "Calendario");
  await tablet.inspect("wide-calendar");
  await tablet.page.keyboard.press("Escape");
  await expect(tablet.page.locator("[aria-modal=true]")).toHaveCount(0);

  await tablet.tap("Ajustes", "English");
  await tablet.sees("Clinic details");
  await tablet.inspect("wide-settings");
  await tablet.tap("Audit log");
  await tablet.sees("Team member");
  await tablet.tap("Back");
  await tablet.tap(fromMenu("Delete the sample clinic"), "Delete the sample clinic");
  await tablet.sees("Create your clinic");
  expect(await account.ok("GET", "/me/memberships")).toEqual([]);
});
