import { fromMenu } from "../support/device";
import { expect } from "../support/fixtures";
import { sign } from "../support/signing";
import { MARES } from "./practice";
import { find } from "./week";

async function save(phone) {
  await phone.tap("Guardar");
  await expect(phone.control("Guardar")).toHaveCount(0);
}

async function pick(phone, field, name, option = new RegExp(name)) {
  await phone.tap(field);
  await phone.fill({ Buscar: name });
  await phone.tap(option);
  await expect(phone.field("Buscar")).toHaveCount(0);
}

const addClient = (phone, field, name) => pick(phone, field, name, `Añadir «${name}»`);

/** The import's due dates have booked it. Marta is there, and pays in cash. */
export async function vaccinateYard({ phone }) {
  await phone.sees("Hípica Los Olivos");
  await phone.inspect("week-today");
  await phone.tap("Empezar", /Tarifa 2, 38,00/, "Kilometraje");
  await phone.fill({ Kilómetros: "30" });
  await phone.sees("587,50");
  await phone.inspect("week-fees");
  await phone.page.reload();
  await phone.sees("V2741", "14 caballos", "587,50");
  await phone.inspect("week-yard", { axe: true });
  await phone.tap("Terminar visita");
  await phone.sees("Facturar a los 6 clientes · 710,86");
  await phone.inspect("week-yard-done");
  const marta = phone.page
    .locator("div", { has: phone.text("Marta Ruiz") })
    .filter({ has: phone.control(/Facturar 149,13/) });
  await phone.control(/Facturar 149,13/, marta.last()).click();
  await phone.sees("Pendiente de número");
  await phone.tap("Cobrar", "Registrar el pago");
  await phone.sees("Efectivo");
  await phone.inspect("week-paid");
}

async function addService(phone, name, medicine, qty) {
  await pick(phone, "Añadir servicio", name);
  if (medicine) {
    await phone.tap("Añadir medicamento", new RegExp(`^${medicine}`));
    await phone.fill({ "Cantidad (ml)": qty, Indicación: "Cólico" });
  }
  await save(phone);
}

export async function colic({ phone }) {
  await phone.tap("Urgencia");
  await phone.fill({ "Nombre del caballo": "Tormenta" });
  await phone.tap("Cólico", "Empezar urgencia", "Tomar constantes", "Pulso (lpm): más", "Ausente");
  await save(phone);
  await phone.inspect("week-colic");

  await phone.tap("Consentimiento", "Sedación y anestesia");
  await phone.fill({ Procedimiento: "Sondaje y palpación rectal" });
  await phone.tap("Leer y firmar");
  await phone.fill({ "Nombre de quien firma": "Luis Mena", "DNI, NIE o pasaporte": "X1234567L" });
  await sign(phone);
  await phone.tap("Finalizar");
  await phone.sees("Pendiente de llegar al servidor");
  await phone.tap("Volver");
  await phone.sees("Consentimiento: sedación");

  await addService(phone, "Sedación", "Detomidina", "0,8");
  await addService(phone, "Atención de cólico", "Bencilpenicilina", "25");
  await phone.tap("Terminar visita");
  await phone.inspect("week-colic-done");
  await phone.tap(/^Poner Tormenta a nombre de Luis Mena/);
  await phone.sees("409,52", "Datos de Luis Mena");
  await phone.inspect("week-colic-owner");
}

/** None of the mares has been scanned before, so none is on the board yet. */
export async function mareRound({ phone }) {
  await phone.tap("Nuevo", "Visita");
  await phone.tap(/^Yeguada El Pino/);
  await phone.sees("Terminar visita");
  await phone.inspect("week-stud");
  await phone.tap("Volver", "Cría");
  for (const mare of MARES) {
    await pick(phone, "Ecografiar", mare);
    await phone.tap("Ovario izquierdo: más", "3");
    if (mare === MARES.at(-1)) break;
    await save(phone);
  }
  await phone.tap("Inseminar");
  await phone.tap("Guardar", "Semen fresco", "Semental: Elegir", "Hechicero");
  await save(phone);
  await phone.tap("Hoy");
  await phone.tap("Continuar", "Terminar visita");
  await phone.sees("Facturar 516,67");
}

export async function foaling({ phone }) {
  await find(phone, "Zambra");
  await phone.tap("Cría", "Parto", "Potra", "Semental: Elegir", "Hechicero");
  await phone.fill({ Nombre: "Zarzuela" });
  await phone.tap("Guardar");
  await phone.sees("Parto anotado", "Zarzuela");
  await phone.inspect("week-foal");
}

/** Bandolero is Ana's, and Sofía pays for the examination and for the call-out. */
export async function prePurchase({ phone }) {
  await find(phone, "Bandolero");
  await phone.tap("Visita", /Bandolero/, "Añadir", "Examen precompra");
  await addClient(phone, /^Comprador/, "Sofía Blanco");
  await phone.tap("Corazón: Con hallazgos", "Riesgo moderado");
  await save(phone);
  await phone.tap("Volver");
  await phone.inspect("week-prepurchase");
  await phone.tap("Terminar visita");
  await phone.sees("Sofía Blanco", "Facturar 353,32");
  await phone.doesNotSee("Informe de la visita");
  await phone.inspect("week-prepurchase-done");
}

export async function sale({ phone }) {
  // Everything so far but Marta's invoice and Zafiro: 2404.19 − 149.13 − 196.02.
  await phone.sees("8 clientes", "2059,04", "1 receta de antibióticos");
  await phone.inspect("week-friday");
  await find(phone, "Bandolero");
  await phone.tap(fromMenu("Propiedad e historia"), "Venta");
  await pick(phone, "Añadir propietario", "Sofía Blanco", /^Sofía Blanco/);
  await save(phone);
  await phone.sees("Propietarios anteriores");
  await phone.tap("Volver", "Volver");
}

export async function death({ phone }) {
  await find(phone, "Zafiro");
  await phone.tap("Visita");
  await addService(phone, "Eutanasia");
  await phone.tap("Terminar visita");
  await phone.sees("Facturar 196,02");
  await phone.inspect("week-death");
  await phone.tap(/^Anotar el fallecimiento/);
  await save(phone);
  await phone.doesNotSee("Anotar el fallecimiento", "Volver a ver en");
}
