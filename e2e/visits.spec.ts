import { randomUUID } from "node:crypto";
import { newVet, op } from "../apps/server/testing/client";
import { starterItemId } from "../packages/domain/src/clinic/starterCatalog";
import { addDays, dayOf, instantAt, wallClock } from "../packages/domain/src/common/time";
import { expect, TABLET, test } from "./support/fixtures";

const ZONE = "Europe/Madrid";
const day = (fromToday) => addDays(dayOf(new Date().toISOString(), ZONE), fromToday);
const OWNERS = ["Marta Ruiz", "Pablo Serrano", "Ana Vidal", "Íñigo Lara", "Elena Campos", "Rocío Prieto"];
const HORSES =
  "Alondra Azahara Bandolero Candela Canela Capote Duquesa Faraón Jaleo Lucero Marisma Romero Triana Zafiro".split(" ");

/** A clinic with one yard of horses, shared among six owners. */
async function clinicWithYard(server, count) {
  const vet = await newVet(server);
  const yardId = await vet.create("yard", {
    name: "Hípica Los Olivos",
    address: "Camino Inventado 1",
    phone: "500 000 099",
  });
  const owners = OWNERS.map((name, at) => ({ id: randomUUID(), name, phone: `500 000 00${at}` }));
  const horses = HORSES.slice(0, count).map((name, at) => ({
    id: randomUUID(),
    name,
    yardId,
    clientId: owners[at % 6].id,
    chipNo: `9990101100123${10 + at}`,
  }));
  await vet.push(
    ...owners.map((each) => op("create", "client", each)),
    ...horses.map((each) => op("create", "horse", each)),
  );
  const price = async (key, fields) => vet.update("catalogItem", starterItemId(vet.clinicId, key), fields);
  const book = (horse, time, fields) =>
    vet.create("appointment", { horseId: horse.id, start: instantAt(day(0), time, ZONE), ...fields });
  return { vet, horses, price, book };
}

test("acceptance check 3: 350 days into 365 books itself, and a dismissed booking stays dismissed", async ({
  server,
  newDevice,
}) => {
  const { vet, horses } = await clinicWithYard(server, 1);
  await vet.create("protocol", { horseId: horses[0].id, kind: "vaccination", intervalDays: 365, lastDone: day(-350) });
  const phone = await newDevice(vet);
  await phone.sees("A 1 caballo le toca una pauta");
  await expect.poll(() => vet.all("appointment")).toHaveLength(1);
  const bookedFor = dayOf((await vet.all("appointment"))[0].start, ZONE);
  expect(bookedFor > day(0) && bookedFor <= day(14)).toBe(true);

  await phone.tap(/le toca una pauta/);
  await phone.sees("cita: ");
  await phone.inspect("protocols-due");
  await phone.tap("Volver", "7 días", /Alondra Vacunación/, "Anular la cita", "Volver");
  await phone.allSent();
  await phone.page.reload();
  await phone.tap(/le toca una pauta/);
  await phone.sees("sin cita");
  await phone.tap(/Alondra · Vacunación/, "Hecha hoy");
  await phone.sees("No toca nada");
  await phone.allSent();
  expect((await vet.all("appointment")).map(({ status }) => status)).toEqual(["cancelled"]);

  await phone.tap("Volver", "Caballos", /Alondra/, "Pautas", "Añadir pauta", "Tétanos", "Empieza de cero", "En 7 días");
  await phone.inspect("protocol-apply");
  await phone.tap("Guardar");
  await phone.sees("Pauta inicial: faltan 3 dosis", "Cada 365 días");
  await phone.inspect("protocols-tab");
});

test("a yard of 14 horses, with no signal, from Today to six invoices in under 10 taps", async ({
  server,
  newDevice,
}) => {
  const { vet, horses, price, book } = await clinicWithYard(server, 14);
  const productId = await vet.create("product", { name: "Vacuna de prueba", unit: "doses" });
  const kitItemId = await vet.create("kitItem", {
    productId,
    drug: "Vacuna de prueba",
    batch: "K901",
    expiry: day(400),
    qty: 20,
  });
  await price("callOut", { prices: ["40.00"] });
  const itemId = await price("fluTetanus", {
    prices: ["45.00", "38.00", "32.00"],
    usualMedicines: [{ productId, qty: 1 }],
  });
  const visitId = randomUUID();
  for (const horse of horses) await book(horse, "09:00", { visitId, plannedItemIds: [itemId] });
  const phone = await newDevice(vet);
  await phone.sees("14 caballos");
  await phone.goOffline();

  phone.taps = 0;
  await phone.tap("Empezar", /Tarifa 2, 38,00/, /Triana/);
  await phone.sees("K901", "13 caballos", "534,00");
  await phone.page.reload();
  await phone.sees("K901", "13 caballos", "534,00");
  await phone.inspect("yard-visit", { axe: true });
  await phone.tap("Terminar visita");
  await phone.sees("Facturar a los 6 clientes");
  await phone.inspect("yard-finished");
  await phone.tap(/Facturar a los 6 clientes/);
  await expect(phone.text("Pendiente de número")).toHaveCount(6);
  expect(phone.taps).toBe(5);

  await phone.goOnline();
  await expect.poll(() => vet.all("invoice")).toHaveLength(6);
  const invoices = await vet.all("invoice");
  const callOuts = invoices.flatMap(({ lines }) => lines).filter(({ name }) => name.startsWith("Desplazamiento"));
  expect(callOuts.map(({ net }) => net).sort()).toEqual(["6.66", "6.66", "6.67", "6.67", "6.67", "6.67"]);
  expect(invoices.reduce((cents, { base }) => cents + Math.round(base * 100), 0)).toBe(53_400);
  expect((await vet.find("kitItem", kitItemId)).qty).toBe(7);
  expect((await vet.all("treatment")).map(({ batch }) => batch)).toEqual(Array(13).fill("K901"));
  expect(await vet.all("prescription")).toHaveLength(13);
  const flu = (await vet.all("protocol")).filter(({ disease }) => disease === "influenza");
  expect(flu.map(({ doses }) => doses)).toEqual(Array(13).fill([day(0)]));
});

test("chips and a drag reschedule with undo, and a booked visit is three taps to its invoice", async ({
  server,
  newDevice,
}) => {
  const { vet, horses, price, book } = await clinicWithYard(server, 3);
  const itemId = await price("consultation", { prices: ["50.00"] });
  const first = await book(horses[0], "09:00", { plannedItemIds: [itemId] });
  const second = await book(horses[1], "10:00");
  const third = await book(horses[2], "16:00");
  const isAt = (id, fromToday, time) =>
    expect
      .poll(async () => wallClock((await vet.find("appointment", id)).start, ZONE))
      .toEqual({ day: day(fromToday), time });
  const phone = await newDevice(vet);
  const { mouse } = phone.page;
  const drag = async (name, toY) => {
    const { x, y, height } = await phone.control(name).first().boundingBox();
    await mouse.move(x + 100, y + height / 2);
    await mouse.down();
    await expect(
      phone.page
        .getByRole("status")
        .filter({ hasText: /, \d\d:\d\d/ })
        .filter({ hasNotText: "movida" }),
    ).toBeVisible();
    await mouse.move(x + 100, toY(y + height / 2), { steps: 8 });
    await phone.inspect("dragging");
    await mouse.up();
  };

  await phone.tap("+1 h");
  await expect(phone.text("Se solapa con otra cita")).toHaveCount(2);
  await phone.inspect("today-overlap");
  await phone.tap("Deshacer");
  await phone.doesNotSee("Se solapa con otra cita");
  await drag(/Azahara/, (y) => y + 80);
  await isAt(second, 0, "11:00");
  await phone.tap("Voy con retraso", "30 min");
  await isAt(first, 0, "09:30");
  await isAt(third, 0, "16:30");

  await phone.tap("3 días");
  const tomorrow = await phone.text("Libre").first().boundingBox();
  await drag(/Bandolero/, () => tomorrow.y + 5);
  await isAt(third, 1, "16:30");
  await phone.tap(/Azahara/);
  await phone.sees("Empezar visita");
  await phone.inspect("booked-visit");
  await phone.tap("+1 día", "Volver");
  await isAt(second, 1, "11:30");

  await phone.tap("Empezar");
  await phone.sees("Total sin IVA");
  await phone.inspect("routine-visit");
  await phone.tap("Terminar visita", /Facturar 60,50/);
  await phone.sees("Emitida");
  await phone.tap("Volver", "7 días");
  await phone.sees("Revisión: ");
  await phone.tap(/Informe de la visita/);
  await expect(phone.page.locator("#printed-page")).toHaveAttribute("srcdoc", /Alondra[^]*Consulta/);
});

test("an emergency starts with only a name and no signal, and is charged once it has an owner", async ({
  server,
  newDevice,
}) => {
  const { vet, price } = await clinicWithYard(server, 1);
  await price("emergency", { prices: ["110.00"] });
  const phone = await newDevice(vet);
  await phone.goOffline();
  await phone.tap("Nuevo");
  await phone.inspect("quick-actions");
  await phone.tap("Urgencia", "Empezar urgencia");
  await expect(phone.page.getByRole("alert")).toBeVisible();
  await phone.fill({ "Nombre del caballo": "Tormenta" });
  await phone.tap("Cólico", "Empezar urgencia", "Tomar constantes", "Guardar");
  await phone.sees("Anota al menos una constante");
  await phone.tap("Pulso (lpm): más", "Pulso (lpm): más", "Pulso (lpm): más", "Temperatura (°C): más", "Ausente");
  await phone.inspect("vital-signs");
  await phone.tap("Guardar", "Tomar constantes", "Pulso (lpm): más", "Pulso (lpm): más", "Guardar");
  await phone.sees("FC 48 ▲ · T 37,8 °C · Motilidad: ausente", "FC 52 ▲", "aún no tiene propietario");
  await phone.inspect("emergency", { axe: true });

  await phone.tap("Hoja de derivación");
  await phone.fill({ Hospital: "Hospital de Prueba", "Motivo y hallazgos": "Dolor <b>que no cede</b>" });
  await phone.tap("Guardar y compartir");
  await expect(phone.page.locator("#printed-page")).toHaveAttribute(
    "srcdoc",
    /Hospital de Prueba[^]*&lt;b&gt;que no cede[^]*FC 48[^]*FC 52/,
  );
  await phone.tap("Volver", "Terminar visita", "Añadir propietario", /^Propietario:/, /Marta Ruiz/, "Guardar");
  await phone.sees("Facturar 133,10");
  await phone.goOnline();
  await expect.poll(() => vet.all("vitalSigns")).toHaveLength(2);
});

test("one box finds horses, clients, yards, phones and chips with no signal; bad input is refused in place", async ({
  server,
  newDevice,
}) => {
  const { vet, horses, price } = await clinicWithYard(server, 14);
  await vet.update("horse", horses[13].id, { status: "dead" });
  await price("consultation", { prices: ["50.00"] });
  const tablet = await newDevice(vet, TABLET);
  await tablet.sees("Sin citas");
  await tablet.goOffline();
  for (const [typed, found] of [
    ["FARAON", "Faraón"],
    ["inigo", "Íñigo Lara"],
    ["500 000 002", "Ana Vidal"],
    ["0012 319", "Lucero"],
    ["olivos", "Hípica Los Olivos"],
  ]) {
    await tablet.fill({ "Caballo, cliente o chip": typed });
    await expect(tablet.control(new RegExp(`^(Todo en orden )?${found}`)).first()).toBeVisible();
    await expect(tablet.control(/Zafiro/)).toHaveCount(0);
  }
  await tablet.tap(/^Hípica Los Olivos/);
  await tablet.sees("13 caballos");
  await tablet.inspect("wide-yard");
  await tablet.tap("Nueva cita", /^Caballos:/);
  await tablet.fill({ Buscar: "zafiro" });
  await tablet.tap(/Zafiro/, "Listo", "Guardar");
  await tablet.sees("Zafiro ha fallecido");

  await tablet.tap(
    "Volver",
    "Empezar visita de cuadra",
    "Añadir servicio",
    /^Consulta/,
    "Cantidad, nota y medicamentos",
  );
  await tablet.fill({ Cantidad: "0" });
  await tablet.tap("Guardar y seguir");
  await expect(tablet.field("Cantidad")).toHaveAttribute("aria-invalid", "true");
  await tablet.fill({ Cantidad: "1" });
  await tablet.tap("Tarifa 3", "Guardar y seguir");
  await expect(tablet.field("Precio sin IVA")).toHaveAttribute("aria-invalid", "true");
  await tablet.inspect("wide-yard-visit");
  await tablet.tap(/Tarifa 1, 50,00/, "Ninguno", /Romero/, "Guardar y seguir");
  await tablet.sees("60,50");

  await tablet.tap("Ajustes", "Catálogo y precios", "Cambiar todos los precios");
  await tablet.fill({ Porcentaje: "3,5" });
  await tablet.tap("Aplicar");
  await tablet.sees("51,75");
  await tablet.inspect("wide-catalogue");
  await tablet.tap(/^Consulta/);
  await tablet.fill({ "Tarifa 2, sin IVA": "42,5", "IVA (%)": "10" });
  await tablet.tap("Guardar", "Pautas por defecto", /^Herraje/);
  await tablet.fill({ "Cada (días)": "49" });
  await tablet.tap("Guardar");
  await tablet.sees("Cada 49 días");
  await tablet.tap("Horario de trabajo");
  await tablet.fill({ "Termina a las": "15:00" });
  await tablet.tap("Guardar");
  await tablet.goOnline();
  await expect.poll(() => vet.all("clinic")).toMatchObject([{ workEnd: "15:00" }]);
  expect(await vet.all("serviceLine")).toMatchObject([{ unitPrice: "50.00", vatRate: "0.21" }]);
  expect(await vet.find("catalogItem", starterItemId(vet.clinicId, "consultation"))).toMatchObject({
    prices: ["51.75", "42.50"],
    vatRate: "0.1",
  });
});

test("dictation asks before speech leaves the device, adds to the text, and explains a denied microphone", async ({
  server,
  newDevice,
}) => {
  const { vet } = await clinicWithYard(server, 1);
  const phone = await newDevice(vet);
  // A recogniser that cannot work on the device. It hears one phrase, and is denied the next time.
  await phone.page.evaluate(() => {
    let starts = 0;
    window.SpeechRecognition = class {
      start() {
        const phrase = Object.assign([{ transcript: `mejora en ${this.lang}` }], { isFinal: true });
        if (starts++ === 0) this.onresult({ resultIndex: 0, results: [phrase] });
        else this.onerror({ error: "not-allowed" });
        setTimeout(() => this.onend());
      }
      stop() {}
    };
  });
  await phone.tap("Caballos", /Alondra/, "Nota");
  await phone.fill({ Texto: "Menos calor." });
  await phone.tap("Dictar");
  await phone.sees("tu voz se enviaría");
  await phone.inspect("dictation");
  await phone.tap("Aceptar y dictar");
  await expect(phone.field("Texto")).toHaveValue("Menos calor. Mejora en es-ES");
  await phone.tap("Dictar");
  await phone.sees("Sin permiso para el micrófono");
  await expect(phone.field("Texto")).toBeEditable();
});
