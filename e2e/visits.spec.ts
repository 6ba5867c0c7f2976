import { starterItemId } from "@equine/domain/clinic/starterCatalog";
import { dayOf, instantAt, wallClock } from "@equine/domain/common/time";
import sharp from "sharp";
import { fromMenu, fromTabs } from "./support/device";
import { expect, TABLET, test } from "./support/fixtures";
import { clinicWithYard, day, ZONE } from "./support/yard";

test("Acceptance 3: a vaccination 350 days into 365 books itself within 14 days, and once dismissed stays so", async ({
  server,
  newDevice,
}) => {
  const { vet, horses } = await clinicWithYard(server, 1);
  await vet.create("protocol", { horseId: horses[0].id, kind: "vaccination", intervalDays: 365, lastDone: day(-350) });
  const phone = await newDevice(vet);
  await phone.sees(/: (toca .*|.* vencid[ao])$/);
  await expect.poll(() => vet.all("appointment")).toHaveLength(1);
  const bookedFor = dayOf((await vet.all("appointment"))[0].start, ZONE);
  expect(bookedFor > day(0) && bookedFor <= day(14)).toBe(true);

  await phone.tap(/: (toca |.* vencid[ao])/);
  await phone.sees("cita: ");
  await phone.inspect("protocols-due");
  await phone.tap("Volver", "7 días", /Alondra Vacunación/, fromMenu("Anular la cita"), "Volver");
  await phone.allSent();
  await phone.page.reload();
  await phone.tap(/: (toca |.* vencid[ao])/);
  await phone.sees("sin cita");
  await phone.tap(/Alondra · Vacunación/, "Dar cita");
  await expect(phone.control("Servicios previstos: Vacunación gripe-tétanos")).toBeVisible();
  await phone.tap("Volver", /Alondra · Vacunación/, "Hecha hoy");
  await phone.sees("No toca nada");
  await phone.allSent();
  expect((await vet.all("appointment")).map(({ status }) => status)).toEqual(["cancelled"]);

  await phone.tap(
    "Volver",
    "Caballos",
    /Alondra/,
    fromTabs("Prevención"),
    "Añadir prevención",
    "Tétanos",
    "Empieza de cero",
    "En 7 días",
  );
  await phone.inspect("protocol-apply");
  await phone.tap("Guardar");
  await phone.sees("Pauta inicial: faltan 3 dosis", "Cada 365 días");
  await phone.inspect("protocols-tab");
});

test("with two vets: the filter, a changed appointment, a photo, an archived service and a late write-up", async ({
  server,
  newDevice,
}) => {
  const { vet, horses, price, book } = await clinicWithYard(server, 3);
  const colleague = await vet.invite({ role: "vet" }, "Diego Prueba");
  const { userId: assigneeId } = await vet.find("membership", colleague.membershipId);
  const itemId = await price("consultation", { prices: ["50.00"] });
  await book(horses[0], "09:00", { assigneeId });
  const own = await book(horses[1], "10:00", { plannedItemIds: [itemId] });
  await book(horses[2], "11:00", { start: instantAt(day(-2), "11:00", ZONE), plannedItemIds: [itemId] });
  const phone = await newDevice(vet);

  await phone.tap("Voy con retraso", "15 min");
  await phone.sees("09:00", "10:15");
  await phone.inspect("two-vets");
  await phone.tap(/: Todos$/, "Lucía Prueba");
  await phone.doesNotSee("Alondra");

  await phone.tap(/^Cita sin hacer/);
  await phone.inspect("missed-visit");
  await phone.tap("Se hizo ese día: anotarla");
  await phone.sees("Se anotará con la fecha de la visita");
  await phone.tap("Terminar visita", /^Consulta/);
  const buffer = await sharp({ create: { width: 64, height: 64, channels: 3, background: "#a55" } })
    .png()
    .toBuffer();
  const [chooser] = await Promise.all([phone.page.waitForEvent("filechooser"), phone.tap("Galería")]);
  await chooser.setFiles({ name: "herida.png", mimeType: "image/png", buffer });
  await expect(phone.control("Quitar herida.png")).toBeVisible();
  await phone.inspect("service-photo");
  await phone.tap("Guardar", "Volver");
  await expect.poll(() => vet.all("attachment")).toMatchObject([{ name: "herida.png", horseId: horses[2].id }]);
  expect(await vet.all("charge")).toMatchObject([{ date: day(-2), net: "50.00" }]);

  await phone.tap("Ajustes", "Catálogo y precios", /^Consulta/, /^Archivad/, "Guardar", "Volver", "Hoy");
  await phone.tap(/Azahara/, "Cambiar", "Servicios previstos: Consulta");
  await phone.fill({ Buscar: "consulta" });
  await phone.tap(/^Consulta/, "Listo", /^Caballos:/, /^Bandolero/, "Listo", "Mañana", "Diego Prueba");
  await phone.fill({ Hora: "1730" });
  await phone.inspect("appointment-edit");
  await phone.tap("Guardar");
  await phone.sees("Mañana 17:30", "Bandolero");
  const changed = { start: instantAt(day(1), "17:30", ZONE), assigneeId };
  await expect.poll(() => vet.find("appointment", own)).toMatchObject({ ...changed, plannedItemIds: [] });

  await phone.tap("Empezarla hoy", "Añadir servicio");
  await phone.fill({ Buscar: "consulta" });
  await phone.sees("No hay nada con ese nombre");
  await expect.poll(async () => dayOf((await vet.find("appointment", own)).start, ZONE)).toBe(day(0));
});

test("chips and a drag reschedule with undo, and a visit ends with a recheck and a report", async ({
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
  await expect(phone.text("Se solapa")).toHaveCount(2);
  await phone.inspect("today-overlap");
  await phone.tap("Deshacer");
  await phone.doesNotSee("Se solapa");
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
  await phone.tap("Terminar visita", "7 días");
  await phone.sees("Revisión: ");
  await phone.tap(/Informe de la visita/);
  await expect(phone.page.locator("#printed-page")).toHaveAttribute("srcdoc", /Alondra[^]*Consulta/);
});

test("an emergency with no signal: vital signs, a referral sheet, and a reminder until the horse has an owner", async ({
  server,
  newDevice,
}) => {
  const { vet, price } = await clinicWithYard(server, 1);
  await price("emergency", { prices: ["110.00"] });
  const phone = await newDevice(vet);
  await phone.goOffline();
  await phone.tap("Nuevo");
  await expect(phone.front().getByRole("button")).toHaveText([
    /./,
    /Visita/,
    /Nota/,
    /Cita/,
    /Escanear/,
    /chip/,
    /Cobrar/,
    /Más/,
  ]);
  await phone.tap("Más");
  await phone.inspect("quick-actions");
  await phone.tap("Urgencia", "Empezar urgencia");
  await expect(phone.page.getByRole("alert")).toBeVisible();
  await phone.fill({ "Nombre del caballo": "alon" });
  await phone.sees("¿Es Alondra?");
  await phone.fill({ "Nombre del caballo": "Tormenta" });
  await phone.tap("Cólico", "Empezar urgencia", "Tomar constantes", "Guardar");
  await phone.sees("Anota al menos una constante");
  await phone.tap("Pulso (lpm): más", "Pulso (lpm): más", "Pulso (lpm): más", "Temperatura (°C): más", "Ausente");
  await phone.inspect("vital-signs");
  await phone.tap("Guardar", "Tomar constantes", "Pulso (lpm): más", "Pulso (lpm): más", "Guardar");
  await phone.sees("FC 48 ▲ · T 37,8 °C · Motilidad: ausente", "FC 52 ▲", "aún no tiene propietario");
  await phone.inspect("emergency", { axe: true });

  await phone.tap(/FC 52/, fromMenu("Quitar esta toma"));
  await phone.doesNotSee("FC 52");
  await phone.tap("Deshacer", "Hoja de derivación");
  await phone.fill({ Hospital: "Hospital de Prueba", "Motivo y hallazgos": "Dolor <b>que no cede</b>" });
  await phone.tap("Guardar y compartir");
  await expect(phone.page.locator("#printed-page")).toHaveAttribute(
    "srcdoc",
    /Hospital de Prueba[^]*&lt;b&gt;que no cede[^]*FC 48[^]*FC 52/,
  );
  await phone.tap("Volver", "Terminar visita");
  await phone.sees("Trabajo realizado");
  await phone.tap("Volver", /^Añadir propietario/, /^Propietario:/, /Marta Ruiz/, "Guardar");
  await expect(phone.control("Trabajo sin facturar")).toContainText(/133,10.*1 cliente/);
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
  await tablet.tap("Buscar");
  for (const [typed, found] of [
    ["FARAON", "Faraón"],
    ["inigo", "Íñigo Lara"],
    ["500 000 002", "Ana Vidal"],
    ["0012 319", "Lucero"],
    ["olivos", "Hípica Los Olivos"],
  ]) {
    await tablet.page.getByRole("searchbox").fill(typed);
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

  await tablet.tap("Ajustes", "Catálogo y precios", fromMenu("Cambiar todos los precios"));
  await tablet.fill({ Porcentaje: "3,5" });
  await tablet.tap("Aplicar");
  await tablet.sees("51,75");
  await tablet.inspect("wide-catalogue");
  await tablet.tap(/^Consulta/);
  await tablet.fill({ "Tarifa 2, sin IVA": "42,5", "IVA (%)": "10" });
  await tablet.tap("Guardar", "Ajustes", "Plazos de prevención", /^Herraje/);
  await tablet.fill({ "Cada (días)": "49" });
  await tablet.tap("Guardar");
  await tablet.sees("Cada 49 días");
  await tablet.tap("Ajustes", "Horario de trabajo");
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
