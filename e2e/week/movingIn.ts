import { workbookOf, XLSX_TYPE } from "@equine/domain/paper/spreadsheet";
import { CLINIC } from "../../apps/server/testing/client";
import { expect } from "../support/fixtures";
import { ASSISTANT, OWNER, SHEETS, VET } from "./practice";
import { signUp } from "./week";

export async function openClinic(week) {
  const { phone } = week;
  await signUp(phone, VET);
  await phone.fill({ "Nombre de la clínica": CLINIC.name });
  await phone.tap("Crear clínica");
  await phone.sees("Aún no hay caballos");
  await phone.tap("Ajustes", "Datos de la clínica");
  await phone.fill({ NIF: CLINIC.taxId, Dirección: CLINIC.address });
  await phone.tap("Guardar", "Hoy");
  week.api = await week.observe(VET);
}

export async function importPractice({ phone }) {
  await phone.tap("Importar una hoja de cálculo");
  const [chooser] = await Promise.all([phone.page.waitForEvent("filechooser"), phone.tap("Elegir archivo")]);
  await chooser.setFiles({ name: "consulta.xlsx", mimeType: XLSX_TYPE, buffer: Buffer.from(await workbookOf(SHEETS)) });
  await phone.sees("25 caballos", "7 clientes", "2 cuadras");
  await phone.tap("Importar");
  await phone.sees("Importación terminada.");
  await phone.tap("Volver");
  await phone.sees("Prevención pendiente en 14 caballos");
}

async function makeInvitation(phone) {
  await phone.tap("Crear invitación");
  return phone.text(/^http/).textContent();
}

export async function inviteAssistantAndOwner(week) {
  const { phone } = week;
  await phone.tap("Ajustes", "Equipo y accesos", "Invitar", "Auxiliar");
  const assistant = await week.join(await makeInvitation(phone), ASSISTANT);
  await assistant.tap("3 días");
  await assistant.sees("Hípica Los Olivos", "14 caballos");
  await assistant.inspect("week-assistant");
  await assistant.page.close();

  await phone.tap("Volver", "Volver", "Hoy");
  await phone.fill({ "Caballo, cliente o chip": OWNER.name });
  await phone.tap(/^Marta Ruiz/, "Invitar a la aplicación");
  const owner = await week.join(await makeInvitation(phone), OWNER);
  await owner.sees("Alondra", "Duquesa", "Triana");
  await owner.page.goto("about:blank");
  week.owner = owner;
}

/** A product is described once, when its first pack comes in. */
async function describeProduct(phone, typed, pick, label, ...choices) {
  await phone.tap("Producto: Elegir");
  await phone.fill({ Buscar: typed });
  await phone.tap(pick, ...choices);
  await phone.fill(label);
  await phone.tap("Guardar el producto");
}

export async function receiveDelivery({ phone }) {
  await phone.tap("Nuevo", "Escanear medicamento");
  await expect(phone.field("Lote")).toHaveValue("V2741");
  await describeProduct(phone, "Equivac", "Añadir «Equivac»", { "Contenido del envase": "10" }, "dosis");
  await phone.tap("Envases: más");
  await phone.fill({ Proveedor: "Distribuciones de Prueba", Albarán: "AL-118" });
  await phone.tap("Añadir al botiquín");

  for (const [name, packSize, price, batch] of [
    ["Detomidina", "10", "4,80", "D77"],
    ["Bencilpenicilina", "100", "0,35", "P310"],
  ]) {
    await phone.tap("Escribir a mano");
    const label = { "Contenido del envase": packSize, "Precio sin IVA por unidad": price };
    await describeProduct(phone, name, new RegExp(`^${name}`), label, /^10\s%$/);
    await expect(phone.field("Albarán")).toHaveValue("AL-118");
    await phone.fill({ Lote: batch, Caducidad: "31/01/2029" });
    await phone.tap("Añadir al botiquín");
  }
  await phone.tap("Terminar", "Ajustes", "Catálogo y precios", /^Vacunación gripe/, "Añadir medicamento", "Equivac");
  await phone.inspect("week-usual");
  await phone.tap("Guardar");
  await phone.sees("Precios sin IVA");
}
