import { dayOf, instantAt } from "@equine/domain/common/time";
import { fromMenu, fromTabs } from "../support/device";
import { expect, test } from "../support/fixtures";
import { clinicWithYard, day, ZONE } from "../support/yard";

const TOUCH = { hasTouch: true };

export function doubleTaps() {
  test("a double tap moves one stop, starts a visit without ending it, and ends it without invoicing", async ({
    server,
    newDevice,
  }) => {
    const { vet, horses, price, book } = await clinicWithYard(server, 3);
    const plannedItemIds = [await price("consultation", { prices: ["50.00"] })];
    for (const [at, horse] of horses.entries()) await book(horse, `1${at}:00`, { plannedItemIds });
    const phone = await newDevice(vet, TOUCH);
    const stops = async () => {
      await phone.allSent();
      return (await vet.all("appointment")).map(({ start, status }) => `${dayOf(start, ZONE)} ${status}`).sort();
    };

    await phone.doubleTap("+1 día", 330);
    await expect.poll(stops).toEqual([day(0), day(0), day(1)].map((on) => `${on} scheduled`));

    await phone.tap(/Azahara/);
    await phone.doubleTap("Empezar visita", 250);
    await phone.sees("Total sin IVA");
    expect((await stops()).join()).not.toContain("done");

    await phone.doubleTap("Terminar visita", 180);
    await phone.sees("Informe de la visita");
    await expect.poll(stops).toContain(`${day(0)} done`);
    expect(await vet.all("invoice")).toEqual([]);
  });

  test("a double tap sends a quote without approving it, approves it without invoicing, and leaves a menu open", async ({
    server,
    newDevice,
  }) => {
    const { vet, price } = await clinicWithYard(server, 1);
    await price("consultation", { prices: ["50.00"] });
    const phone = await newDevice(vet, TOUCH);
    const status = async () => (await phone.allSent(), (await vet.all("quote"))[0].status);
    await phone.tap("Cobros", fromMenu("Presupuestos"), /Nuevo presupuesto/, /^Caballo: /, /Alondra/);
    await phone.tap(/Añadir servicio/, /^Consulta/, "Listo", "Guardar");

    await phone.doubleTap("Enviar", 330);
    await expect.poll(status).toBe("sent");
    await phone.doubleTap("Más opciones", 250);
    await phone.sees("Rechazar");
    await phone.page.keyboard.press("Escape");
    await phone.doubleTap("Aprobar", 250);
    await expect.poll(status).toBe("approved");
    expect(await vet.all("invoice")).toEqual([]);
  });

  test("a double tap saves one mare's scan and none for the next, while a stepper counts both taps", async ({
    server,
    newDevice,
  }) => {
    const { vet, horses, price } = await clinicWithYard(server, 3);
    await price("reproScan", { prices: ["40.00"] });
    for (const { id: mareId } of horses) {
      await vet.update("horse", mareId, { sex: "mare" });
      const scan = { left: { follicles: [32] } };
      await vet.create("reproEvent", {
        mareId,
        at: instantAt(day(-2), "08:00", ZONE),
        kind: "cycle",
        nextScanHours: 48,
        scan,
      });
    }
    const phone = await newDevice(vet, TOUCH);
    await phone.tap("Cría", /^Alondra/);
    await phone.fill({ "Ovario izquierdo": "35" });
    await phone.doubleTap("Ovario izquierdo: más", 180);
    await expect(phone.field("Ovario izquierdo")).toHaveValue("37");

    await phone.doubleTap("Guardar y siguiente yegua", 330);
    await expect(phone.page.getByRole("heading", { name: "Azahara" })).toBeVisible();
    await phone.allSent();
    await expect.poll(() => vet.all("reproEvent")).toHaveLength(4);
  });
}

export function typedInput() {
  const UNANSWERED = "Este número se puede leer de dos maneras";

  test("an SAA of 1.850 is asked about, also in a kept draft, and is saved as answered", async ({
    server,
    newDevice,
  }) => {
    const { vet } = await clinicWithYard(server, 1);
    const phone = await newDevice(vet);
    await phone.tap("Caballos", /Alondra/, fromTabs("Analítica"), "Nueva analítica", "SAA");
    await phone.fill({ "Amiloide A sérico": "1.850" });
    await phone.tap("Guardar");
    await phone.sees("¿Qué número es 1.850?", UNANSWERED);
    await expect(phone.control("1,85")).toBeVisible();
    await phone.inspect("number-asked-lab", { axe: true });

    await phone.page.reload();
    await phone.tap("SAA", "1850", "Guardar");
    await expect.poll(() => vet.all("labResult")).toMatchObject([{ values: [{ value: 1850 }] }]);
  });

  test("a pack of 1.000 and a count of 15.000 are asked about, the app's own 1,125 is not, and 06/2088 is an expiry", async ({
    server,
    newDevice,
  }) => {
    const { vet } = await clinicWithYard(server, 0);
    const productId = await vet.create("product", { name: "Suero inventado", unit: "millilitres" });
    const kitItemId = await vet.create("kitItem", { productId, batch: "S1", qty: "1.125" });
    const phone = await newDevice(vet);

    await phone.page.goto(`/app/kit/product-form?productId=${productId}`);
    await phone.fill({ "Contenido del envase": "1.000" });
    await phone.tap("Guardar el producto");
    await phone.sees("¿Qué número es 1.000?", UNANSWERED);
    await phone.inspect("number-asked-pack");
    await phone.tap("1000", "Guardar el producto");
    await expect.poll(() => vet.find("product", productId)).toMatchObject({ packSize: 1000 });

    await phone.page.goto(`/app/kit/batches/${kitItemId}`);
    await phone.tap("Corregir el recuento");
    await expect(phone.field("Lo que hay en realidad")).toHaveValue("1,125");
    await phone.doesNotSee("¿Qué número");
    await phone.fill({ "Lo que hay en realidad": "15.000" });
    await phone.tap("Guardar el recuento");
    await phone.sees(UNANSWERED);
    await phone.inspect("number-asked-count");
    await phone.tap("15000", "Guardar el recuento");
    await expect.poll(() => vet.find("kitItem", kitItemId)).toMatchObject({ qty: 15_000 });

    await phone.page.goto(`/app/kit/batches/${kitItemId}/edit`);
    await phone.fill({ Caducidad: "06/2088" });
    await phone.tap("Guardar");
    await expect.poll(() => vet.find("kitItem", kitItemId)).toMatchObject({ expiry: "2088-06-30" });
  });

  test("a pasted phone is read, a client is found however typed, and a tax id only by who may read it", async ({
    server,
    newDevice,
  }) => {
    const { vet } = await clinicWithYard(server, 1);
    const clientId = await vet.create("client", { name: "Mª José O'Farrell", taxId: "12345678Z" });
    const phone = await newDevice(vet);
    await phone.page.goto(`/app/client-form?clientId=${clientId}`);
    await phone.fill({ Teléfono: "\u202a+34 500\u00a011\u201122 33\u202c" });
    await phone.tap("Guardar");
    await expect.poll(() => vet.find("client", clientId)).toMatchObject({ phone: "+34 500 11-22 33" });

    const search = async (device, query) => {
      await device.page.getByRole("searchbox").first().fill("nadie");
      await device.sees("Nada coincide");
      await device.page.getByRole("searchbox").first().fill(query);
    };
    await phone.page.goto("/app");
    for (const query of ["O’Farrell", "maria jose", "12.345.678-z", "500112233"]) {
      await search(phone, query);
      await phone.sees("Mª José O'Farrell");
    }

    const assistant = await newDevice(await vet.invite({ role: "staff", permissions: ["schedule"] }));
    await search(assistant, "o´farrell");
    await assistant.sees("Mª José O'Farrell");
    await assistant.page.getByRole("searchbox").first().fill("12345678Z");
    await assistant.sees("Nada coincide");
  });
}
