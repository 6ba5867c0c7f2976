import { dayOf, instantAt } from "@equine/domain/common/time";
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

  test("a double tap sends a quote without approving it, approves it without invoicing, and leaves a sheet open", async ({
    server,
    newDevice,
  }) => {
    const { vet, price } = await clinicWithYard(server, 1);
    await price("consultation", { prices: ["50.00"] });
    const phone = await newDevice(vet, TOUCH);
    const status = async () => (await phone.allSent(), (await vet.all("quote"))[0].status);
    await phone.tap("Cobros", "Presupuestos", /Nuevo presupuesto/, /^Caballo: /, /Alondra/);
    await phone.tap(/Añadir servicio/, /^Consulta/, "Listo", "Guardar");

    await phone.doubleTap("Enviar", 330);
    await expect.poll(status).toBe("sent");
    await phone.doubleTap("Rechazar", 250);
    await phone.tap("Cerrar");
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
