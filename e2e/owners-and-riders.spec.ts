import { DAY_MS } from "@equine/domain/common/time";
import { CLIENT, newVet, PASSWORD, sampleVet } from "../apps/server/testing/client";
import { rideAt, TEN_MINUTES } from "../packages/domain/src/sharing/rides/testing/rides";
import { fromTabs } from "./support/device";
import { expect, TABLET, test } from "./support/fixtures";
import { withGps, withReader } from "./support/hardware";

const CHIP = "724010110012345";

async function clinicWithHorses(server) {
  const vet = await newVet(server);
  const clientId = await vet.create("client", CLIENT);
  const horseId = await vet.create("horse", { name: "Faraón", clientId, chipNo: CHIP });
  const otherId = await vet.create("horse", { name: "Duquesa", clientId, chipNo: "941000024680135" });
  return { vet, clientId, horseId, otherId };
}

async function importFile(device, name, content) {
  const [chooser] = await Promise.all([device.page.waitForEvent("filechooser"), device.tap(/Importar un GPX/)]);
  await chooser.setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(content) });
}

test("Acceptance 11: an owner sees only the shared horses, and the board that the groom edits is read-only", async ({
  server,
  newDevice,
}) => {
  const vet = await newVet(server);
  const { clientId, horseId, request } = await vet.treatHorse();
  await vet.create("horse", { name: "Ajeno" });
  await vet.update("clinic", vet.clinicId, { iban: "ES9121000418450200051332" });
  await vet.ok("POST", "/invoices", request);
  await vet.create("payment", { invoiceId: request.id, amount: "40.00", method: "cash" });
  await vet.create("payment", { invoiceId: request.id, amount: "50.00", method: "sepa", status: "pending" });
  await vet.create("appointment", {
    horseId,
    start: new Date(Date.now() + 3 * DAY_MS).toISOString(),
    type: "Revisión dental",
  });

  const groom = await newDevice(await vet.invite({ role: "caretaker", horseIds: [horseId] }, "Nuria Moza"));
  await groom.doesNotSee("Tus facturas");
  await groom.goOffline();
  await groom.tap("Raciones", "Añadir alimento", "Heno", "Guardar");
  await groom.sees("Falta este dato.");
  await groom.fill({ Cantidad: "4 kg" });
  await groom.inspect("feed-form", { axe: true });
  await groom.tap("Guardar", "Añadir alimento", "Noche", "Pienso");
  await groom.fill({ Cantidad: "1 cazo" });
  await groom.tap("Guardar", /Heno.*4 kg/);
  await groom.fill({ Cantidad: "5 kg" });
  await groom.tap("Guardar");
  await groom.sees("5 kg", "1 cazo");
  await groom.goOnline();
  await groom.allSent();
  await groom.inspect("groom-board");

  const { link } = await vet.ok("POST", "/invitations", { role: "owner", horseIds: [horseId], clientId });
  const owner = await newDevice();
  await owner.page.goto(new URL(link).pathname);
  await owner.tap("Crear cuenta");
  await owner.fill({
    "Nombre y apellidos": "Marta Ruiz",
    "Correo electrónico": "marta@example.com",
    Contraseña: PASSWORD,
  });
  await owner.tap("Crear cuenta", "Aceptar la invitación");
  await owner.sees(
    "Hola, Marta",
    "Faraón",
    "Pendiente de pago",
    "103,60",
    /50,00.*en proceso de cobro/,
    "ES91 2100 0418 4502 0005 1332",
  );
  await owner.doesNotSee("Ajeno");
  await owner.inspect("owner-home", { axe: true });
  await owner.tap("Calendario");
  await owner.sees("Revisión dental");
  await owner.inspect("owner-calendar");
  await owner.tap("Raciones");
  await owner.sees("5 kg", "1 cazo", "Último cambio: Nuria Moza");
  await expect(owner.control(/Añadir alimento|Heno/)).toHaveCount(0);
  await owner.inspect("owner-board", { axe: true });
  await owner.tap("Caballos", /Faraón/, fromTabs("Ración"));
  await owner.sees("5 kg");
  await expect(owner.control(/Añadir alimento|Heno/)).toHaveCount(0);
});

test("Acceptance 12: a ten-minute route shows its distance, and gait times that sum to the duration", async ({
  server,
  newDevice,
}) => {
  const { vet, horseId, otherId } = await clinicWithHorses(server);
  const rider = await newDevice(await vet.invite({ role: "rider", horseIds: [horseId, otherId] }, "Ana Jinete"));
  const { startedAt, fixes } = rideAt(TEN_MINUTES, Date.now() - 300_000);
  Object.assign(fixes[100], { lat: 0, lng: 0 });
  const gps = await withGps(rider, startedAt);
  const liveGait = rider.page.getByRole("status").filter({ hasText: /^(Paso|Trote|Galope)$/ });
  await expect(rider.page.getByRole("tab")).toHaveText([/Caballos/, /Rutas/, /Ajustes/]);

  await rider.tap("Rutas", "Nueva ruta", "Faraón");
  await rider.inspect("recorder-ready");
  await rider.tap("Empezar");
  await rider.sees("Buscando señal GPS");
  await gps.feed(fixes.slice(0, 400));
  await expect(liveGait).toHaveText("Trote");
  await rider.inspect("recorder-live", { axe: true });
  await rider.page.goto("/");
  await rider.tap("Grabando una ruta");
  await gps.feed(fixes.slice(400));
  await expect(liveGait).toHaveText("Galope");
  await rider.tap("Terminar");

  await rider.sees("Ruta de Faraón", "10:00", "1,92 km", "11,5 km/h");
  for (const [name, time] of Object.entries({ Paso: "5:00", Trote: "3:00", Galope: "2:00" }))
    await expect(rider.page.getByRole("group", { name })).toContainText(time);
  const colours = await rider.page
    .locator("polyline")
    .evaluateAll((lines) => lines.map((line) => line.getAttribute("stroke")));
  expect(new Set(colours).size).toBe(3);
  await rider.inspect("route-summary", { axe: true });

  const gpx = await rider.download("Exportar GPX");
  expect(gpx.name).toMatch(/^faraon-[\d-]+\.gpx$/);
  await rider.tap("Volver", "Rutas", "Nueva ruta", "Duquesa");
  await importFile(rider, "caballos.csv", "nombre;chip");
  await rider.sees("Este archivo no es un GPX");
  await importFile(rider, "plan.gpx", gpx.bytes.toString().replace(/<time>.*<\/time>/g, ""));
  await rider.sees("Este GPX no tiene horas");
  await importFile(rider, gpx.name, gpx.bytes);
  await rider.sees("Ruta de Duquesa", "1,92 km");

  await rider.tap("Volver", "Nueva ruta", "Faraón", "Empezar");
  await rider.sees("Buscando señal GPS");
  await rider.tap("Terminar");
  await rider.sees("No hubo señal GPS");
  await rider.doesNotSee(/^0 km/);
  await rider.tap("Volver");
  await rider.allSent();
  await rider.inspect("routes");
  expect((await vet.all("routeSummary")).map(({ distanceM }) => distanceM).sort()).toEqual([1920, 1920, undefined]);
});

test("with the location denied, the route is entered by hand", async ({ server, newDevice }) => {
  const vet = await sampleVet(server);
  const horse = (await vet.all("horse")).find(({ name }) => name === "Faraón");
  const groom = await newDevice(await vet.invite({ role: "caretaker", horseIds: [horse.id] }), TABLET);
  // Any permission that is not listed is denied.
  await groom.page.context().grantPermissions([]);
  await groom.tap("Rutas", "Nueva ruta", "Empezar");
  await groom.sees("Sin permiso de ubicación", "ajustes del sitio");
  await groom.inspect("location-denied");
  await groom.tap(/Anotar a mano/);
  await groom.fill({ "Duración, en minutos": "45", "Distancia, en km": "6,5" });
  await groom.tap("Guardar");
  await groom.sees("6,5 km", "45 min");
  await groom.tap(/26 min/);
  await groom.sees("Velocidad media");
  await groom.inspect("route-tablet");
});

test("Acceptance 10: a paired reader opens a known horse, and offers to create an unknown one with its chip", async ({
  server,
  newDevice,
}) => {
  const { vet } = await clinicWithHorses(server);
  await vet.create("horse", { name: "Potro de Duquesa" });
  const phone = await newDevice(vet);
  const reader = await withReader(phone);
  await phone.page.goto("/app/chip-reader");
  await reader.setBlocked(true);
  await phone.tap("Buscar lector");
  await phone.sees("Sin permiso de Bluetooth");
  await phone.inspect("reader-denied");
  await reader.setBlocked(false);
  await phone.tap("Buscar lector");
  await phone.sees("Lector de prueba", "Conectado");
  await phone.inspect("reader-paired", { axe: true });

  await reader.send(`${CHIP}12\r\n`);
  await phone.sees("no es un chip de 15 dígitos");
  await phone.doesNotSee("Faraón");
  await reader.setPower(false);
  await phone.sees("Conectando");
  await reader.setPower(true);
  await reader.send("10010000724010110012", "345\r\n");
  await phone.sees("Faraón", "724 0101 1001 2345");

  await phone.page.goto("/");
  await phone.sees("Hola");
  await reader.send("724000000000777");
  await phone.sees("724 0000 0000 0777");
  await phone.inspect("chip-unknown");
  await phone.tap("Crear caballo con este chip");
  await expect(phone.field("Microchip")).toHaveValue("724000000000777");

  await reader.send("724000000000888\r\n");
  await phone.tap("Es de un caballo que ya tiene ficha");
  await phone.doesNotSee("Faraón");
  await phone.inspect("chip-assign");
  await phone.tap("Potro de Duquesa");
  await phone.sees("Chip anotado a Potro de Duquesa", "724 0000 0000 0888");
});

test("a lapse makes the clinic read-only, and renewing sends the work that was waiting", async ({
  server,
  newDevice,
}) => {
  const { vet, horseId } = await clinicWithHorses(server);
  const groom = await newDevice(await vet.invite({ role: "caretaker", horseIds: [horseId] }));
  const phone = await newDevice(vet);
  await phone.tap("Ajustes", "Suscripción");
  await phone.sees("Prueba gratuita", "Quedan 14 días", "La compra es simulada");
  await phone.inspect("subscription-trial", { axe: true });
  await phone.tap("Volver");

  await groom.goOffline();
  await groom.tap("Raciones", "Añadir alimento", "Heno");
  await groom.fill({ Cantidad: "4 kg" });
  await groom.tap("Guardar");
  await server.services.db.updateTable("subscriptions").set({ ends_at: new Date().toISOString() }).execute();
  await groom.goOnline();
  await groom.sees("La suscripción de la clínica ha vencido", "4 kg", "1 por enviar");
  await groom.inspect("lapsed-groom");
  await groom.tap("Añadir alimento", "Pienso");
  await groom.fill({ Cantidad: "1 kg" });
  await groom.tap("Guardar");
  await expect(groom.page.getByRole("alert")).toContainText("ha vencido");
  expect(await vet.all("feedingBoard")).toEqual([]);

  await phone.tap("Renovar");
  await phone.sees("Suscripción vencida");
  await phone.inspect("subscription-lapsed");
  await phone.tap("Activar el plan mensual");
  await phone.sees("Plan mensual activo");
  await expect.poll(() => vet.all("feedingBoard")).toMatchObject([{ rows: [{ amount: "4 kg" }] }]);
  await groom.tap("Guardar");
  await groom.sees("Último cambio", "1 kg");
  await groom.doesNotSee("ha vencido");
});

test("a reader in keyboard mode works in the search box, and a read ticks the horse during a yard visit", async ({
  server,
  newDevice,
}) => {
  const phone = await newDevice(await sampleVet(server));
  const reader = await withReader(phone);
  await phone.fill({ "Caballo, cliente o chip": "LA 724 000000000777" });
  await expect(phone.control("Crear caballo con este chip")).toBeVisible();
  await phone.fill({ "Caballo, cliente o chip": "LA 999 010110012604" });
  await phone.sees("Zambra");
  await phone.tap("Borrar la búsqueda", "Nuevo", "Leer un chip", "Buscar lector");
  await phone.sees("Conectado");

  // The sample's first stop is a vaccination of four horses, Canela among them.
  await phone.tap("Volver", /^Empezar/, "Ninguno");
  const box = (name) => phone.page.getByRole("checkbox", { name });
  await expect(box(/Canela/)).not.toBeChecked();
  await reader.send("999010110012456\r\n");
  await expect(box(/Canela/)).toBeChecked();
  await expect(box(/Lucero/)).not.toBeChecked();
});
