import sharp from "sharp";
import { recoveryLink } from "../apps/server/src/accounts/passwords";
import { Caller, CLINIC, newVet, PASSWORD } from "../apps/server/testing/client";
import { Device, fromMenu } from "./support/device";
import { expect, TABLET, test } from "./support/fixtures";

async function addNote(device, text) {
  await device.tap("Nota");
  await device.fill({ Texto: text });
  await device.tap("Guardar");
  await expect(device.control("Visita")).toBeVisible();
}

const notesOn = async (caller) => (await caller.all("timelineEntry")).map(({ text }) => text).sort();

test("two offline devices edit one horse: other fields merge, and the clash is reviewed", async ({
  server,
  newDevice,
}) => {
  const account = await newVet(server);
  const { horseId } = await account.treatHorse();
  const vet = await newDevice(account);
  const assistant = await newDevice(await account.invite({ role: "staff", permissions: ["records"] }));
  for (const [device, edits] of [
    [assistant, { Raza: "Lusitano", Capa: "Torda" }],
    [vet, { Raza: "PRE", "Peso (kg)": "520" }],
  ]) {
    await device.goOffline();
    await device.tap("Caballos", /Faraón/, fromMenu("Editar"));
    await device.fill(edits);
    await device.tap("Guardar");
    await expect(device.control("1 por enviar")).toBeVisible();
  }
  await vet.goOnline();
  await vet.allSent();
  await assistant.goOnline();

  await assistant.tap("1 por revisar");
  await assistant.sees(
    "Caballo · Faraón",
    "Otra persona cambió lo mismo más tarde",
    "Lo que pusiste",
    "Lusitano",
    "Lo que pusieron",
    "PRE",
  );
  await assistant.inspect("review", { axe: true });
  expect(await account.find("horse", horseId)).toMatchObject({ breed: "PRE", coat: "Torda", weightKg: 520 });

  await vet.tap("1 por revisar");
  await vet.sees("Lo que puso Pablo Serrano");
  await assistant.tap("Corregir");
  await assistant.fill({ Raza: "PRE x Lusitano" });
  await assistant.tap("Reenviar");
  await assistant.sees("Nada que revisar");
  await expect.poll(() => account.find("horse", horseId)).toMatchObject({ breed: "PRE x Lusitano" });
  await vet.sees("Nada que revisar");
});

test("a 401 with a full queue leads to sign-in and loses nothing; signing out warns", async ({ server, newDevice }) => {
  const account = await newVet(server);
  await account.treatHorse();
  const phone = await newDevice(account);
  await phone.goOffline();
  await phone.tap("Caballos", /Faraón/);
  for (const text of ["uno", "dos", "tres"]) await addNote(phone, text);
  await account.ok("POST", "/me/password", { currentPassword: PASSWORD, password: PASSWORD });

  await phone.goOnline();
  await phone.sees("Tu sesión ha terminado");
  expect(await notesOn(account)).toEqual([]);
  await phone.fill({ Contraseña: PASSWORD });
  await phone.tap("Entrar");
  await expect.poll(() => notesOn(account)).toEqual(["dos", "tres", "uno"]);

  server.fault("/sync/push", { status: 503 });
  await phone.tap("Caballos", /Faraón/);
  await addNote(phone, "cuatro");
  await phone.tap("Volver", "Ajustes", "Cerrar sesión");
  await phone.sees("Queda 1 cambio sin enviar");
  await phone.tap("Cerrar sesión");
  await phone.sees("Ya tengo cuenta");
  server.mend();
  await phone.signIn(account);
  await expect.poll(() => notesOn(account)).toContain("cuatro");
});

test("switching clinic works offline, nothing crosses, and both queues are sent", async ({ server, newDevice }) => {
  const first = await newVet(server, { name: "Clínica Norte" });
  const second = new Caller(server, {
    token: first.token,
    clinicId: (await first.ok("POST", "/clinics", { ...CLINIC, name: "Clínica Sur" })).id,
  });
  await first.create("horse", { name: "Lucero" });
  await second.create("horse", { name: "Canela" });
  const phone = await newDevice(first);
  await phone.tap("Cambiar a Clínica Sur");
  await expect(phone.control("Cambiar a Clínica Norte")).toBeVisible();
  await phone.sees("Sin citas");
  await phone.goOffline();

  await phone.tap("Caballos", /Canela/);
  await addNote(phone, "del sur");
  await phone.tap("Volver", "Ajustes", /^Tus clínicas/);
  await phone.sees("1 por enviar");
  await phone.inspect("clinic-picker");
  await phone.tap(/^Clínica Norte/, "Caballos");
  await phone.sees("Lucero");
  await phone.doesNotSee("Canela");
  await phone.tap(/Lucero/);
  await addNote(phone, "del norte");

  await phone.goOnline();
  await expect.poll(() => notesOn(second)).toEqual(["del sur"]);
  await expect.poll(() => notesOn(first)).toEqual(["del norte"]);
});

test("billing-only staff join by link, invoice, see no clinical text, and lose everything when removed", async ({
  server,
  newDevice,
}) => {
  const account = await newVet(server);
  const { horseId } = await account.treatHorse({ line: { note: "Hallazgo clínico" } });
  await account.create("timelineEntry", { horseId, text: "Nota clínica" });
  const vet = await newDevice(account, TABLET);
  await vet.tap("Ajustes", "Equipo y accesos", "Invitar", "Solo cobros");
  await vet.inspect("wide-invite");
  await vet.tap("Crear invitación");
  const link = await vet.text(/\/app\/join\//).textContent();

  const clerk = await newDevice();
  await clerk.page.goto(link);
  await clerk.sees("para aceptar la invitación");
  await clerk.tap("Crear cuenta");
  await clerk.fill({
    "Nombre y apellidos": "Ana Vidal",
    "Correo electrónico": "ana@example.com",
    Contraseña: PASSWORD,
  });
  await clerk.tap("Crear cuenta", "Aceptar la invitación", /Faraón/);
  await clerk.sees("Nivelación × 2");
  await clerk.doesNotSee("Hallazgo clínico", "Nota clínica");
  await expect(clerk.control("Nota")).toHaveCount(0);
  await clerk.tap("Volver");
  await expect(clerk.page.getByRole("tablist").last().getByRole("tab")).toHaveText([/Caballos/, /Cobros/, /Ajustes/]);
  await clerk.tap("Cobros", /Marta Ruiz/, /Facturar 193,60/);
  await clerk.sees("Factura A-0001");

  await vet.tap("Ajustes", "Auditoría", "Filtrar: Todo", "Factura", /A-0001/);
  await vet.sees("Ana Vidal", "193,60");
  await vet.inspect("wide-audit");
  await vet.tap(
    "Cerrar",
    "Ajustes",
    "Equipo y accesos",
    /Ana Vidal/,
    fromMenu("Quitar de la clínica"),
    "Quitar de la clínica",
  );
  await clerk.sees("Crea tu clínica");
  expect(await storedText(clerk.page)).not.toMatch(/Marta|Faraón/);
});

/** Everything in the browser's IndexedDB. */
const storedText = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const stores = (await indexedDB.databases()).filter(({ name }) => name.startsWith("equine-"));
    const values = stores.map(async ({ name }) =>
      result((await result(indexedDB.open(name))).transaction("entries").objectStore("entries").getAll()),
    );
    return JSON.stringify(await Promise.all(values));
  });

test("an owner sees their horse and its photo, never a vet-only note, and un-sharing erases them", async ({
  server,
  newDevice,
}) => {
  const account = await newVet(server);
  const { horseId, clientId } = await account.treatHorse();
  await account.create("horse", { name: "Ajeno" });
  await account.create("timelineEntry", { horseId, text: "Entre colegas", vetOnly: true });
  const member = await account.invite({ role: "owner", horseIds: [horseId], clientId }, "Marta Ruiz");
  const [vet, owner] = [await newDevice(account), await newDevice(member)];

  await vet.goOffline();
  await vet.tap("Caballos", /Faraón/, fromMenu("Editar"));
  const buffer = await sharp({ create: { width: 300, height: 200, channels: 3, background: "#8B5A2B" } })
    .jpeg()
    .toBuffer();
  const [chooser] = await Promise.all([vet.page.waitForEvent("filechooser"), vet.tap("Elegir foto")]);
  await chooser.setFiles({ name: "faraon.jpg", mimeType: "image/jpeg", buffer });
  await vet.sees("Foto elegida");
  await vet.tap("Guardar");
  await expect(vet.control("2 por enviar")).toBeVisible();
  await expect(vet.page).toHaveURL(new RegExp(`/horses/${horseId}`));
  await vet.page.reload();
  await expect(vet.pendingMarks).toHaveCount(1);
  await vet.goOnline();
  await expect(vet.pendingMarks).toHaveCount(0);

  await owner.sees("Tus caballos", "Faraón");
  await expect(owner.page.locator("img[src^='blob:']").first()).toBeVisible({ timeout: 20_000 });
  await owner.inspect("owner-home", { axe: true });
  await owner.tap(/Faraón/);
  await owner.sees("Nivelación");
  expect(await storedText(owner.page)).not.toMatch(/Ajeno|Entre colegas/);

  await account.ok("PUT", `/memberships/${member.membershipId}`, { role: "owner", horseIds: [] });
  await owner.sees("No se encuentra");
  expect(await storedText(owner.page)).not.toMatch(/Faraón|Nivelación|image\//);
});

test("two tabs share one queue, and closing one loses nothing", async ({ server, newDevice }) => {
  const account = await newVet(server);
  await account.treatHorse();
  const first = await newDevice(account);
  await first.tap("Caballos", /Faraón/);
  await first.goOffline();
  const second = new Device(await first.page.context().newPage());
  await second.page.goto(first.page.url());

  await addNote(first, "primera pestaña");
  await addNote(second, "segunda pestaña");
  for (const tab of [first, second]) {
    await tab.sees("primera pestaña", "segunda pestaña");
    await expect(tab.control("2 por enviar")).toBeVisible();
  }
  await first.page.close();
  await second.goOnline();
  await expect(second.pendingMarks).toHaveCount(0);
  expect(await notesOn(account)).toEqual(["primera pestaña", "segunda pestaña"]);
});

test("a full device says so and never shows the note as saved; a wrong clock is reported", async ({
  server,
  newDevice,
  provoked,
}) => {
  provoked.push(/^Reported error in (saving a form|keeping a draft|sync):.*(storage_failed|QuotaExceededError)/);
  const account = await newVet(server);
  await account.treatHorse();
  server.clock.offset = 3_600_000;
  const phone = await newDevice(account);
  await phone.sees("La hora de este dispositivo está mal");
  await phone.tap("Caballos", /Faraón/, "Nota");
  await phone.fill({ Texto: "No cabe" });
  await phone.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("full", "QuotaExceededError");
    };
  });
  await phone.tap("Guardar");
  await phone.sees("No se ha guardado");
  await expect(phone.field("Texto")).toHaveValue("No cabe");
  expect(await notesOn(account)).toEqual([]);
});

test("a forgotten password is set anew from the operator's link, then changed, and a device is disconnected", async ({
  server,
  newDevice,
}) => {
  const account = await newVet(server);
  const phone = await newDevice();
  await phone.tap("Ya tengo cuenta", "He olvidado la contraseña");
  await phone.fill({ "Correo electrónico": account.email });
  await phone.tap("Pedir enlace");
  await phone.sees("Este servidor no envía correos");
  await phone.page.goto(await recoveryLink(server.services, account.email));
  await phone.fill({ "Contraseña nueva": "the second password" });
  await phone.tap("Guardar", "Ajustes", "Cambiar la contraseña");
  await phone.fill({ "Contraseña actual": "the second password", "Contraseña nueva": "the third password" });
  await phone.tap("Guardar");
  await phone.sees("Contraseña cambiada");

  const other = new Caller(
    server,
    await account.ok("POST", "/auth/login", { email: account.email, password: "the third password" }),
  );
  await phone.tap("Dispositivos", "Desconectar");
  await expect(phone.control("Desconectar")).toHaveCount(0);
  expect((await other.call("GET", "/me")).status).toBe(401);
});
