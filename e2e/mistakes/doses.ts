import { stockedClinic } from "../../apps/server/src/kit/testing/stockedClinic";
import { fromMenu } from "../support/device";
import { expect, TABLET, test } from "../support/fixtures";
import { clinicWithYard, day } from "../support/yard";

/** A yard whose flu vaccination takes one dose from a batch of ten, with a 60.00 call-out. */
async function vaccinatingYard(server, count) {
  const yard = await clinicWithYard(server, count);
  const { vet, price } = yard;
  const productId = await vet.create("product", { name: "Equivac", unit: "doses", route: "IM", unitPrice: "14.00" });
  const kitItemId = await vet.create("kitItem", { productId, batch: "V1", expiry: "2099-01-31", qty: 10 });
  const itemId = await price("fluTetanus", { prices: ["38.00"], usualMedicines: [{ productId, qty: 1 }] });
  await price("callOut", { prices: ["60.00"] });
  return { ...yard, itemId, stock: async () => (await vet.find("kitItem", kitItemId)).qty };
}

export function doseMistakes() {
  test("a dose has one form from its movement, charge and prescription, until its invoice fixes it", async ({
    server,
    newDevice,
  }) => {
    const { vet, horseId, clientId, kitItemId } = await stockedClinic(server);
    await vet.create("kitMovement", { kitItemId, horseId, reason: "use", qty: 12 });
    const phone = await newDevice(vet);
    const correctTo = async (qty) => {
      await phone.fill({ "Cantidad (ml)": String(qty) });
      await phone.tap("Guardar");
      const parts = async () => [
        100 - (await vet.find("kitItem", kitItemId)).qty,
        (await vet.all("treatment"))[0].qty,
        (await vet.all("charge"))[0].qty,
        (await vet.all("prescription"))[0].medicines[0].qty,
      ];
      await expect.poll(parts).toEqual(Array(4).fill(qty));
    };

    await phone.tap("Botiquín", /^Flunixino/, /^Lote L1/, /^Administrado · Faraón/);
    await phone.sees("El botiquín, el cargo y la receta cambian con ella.");
    await phone.inspect("dose-form", { axe: true });
    await correctTo(2);
    await phone.inspect("dose-ledger");

    const [[line], [prescription]] = [await vet.all("serviceLine"), await vet.all("prescription")];
    await phone.page.goto(`/app/horses/${horseId}/prescriptions/${prescription.id}`);
    await phone.tap(/^Flunixino/);
    await correctTo(3);
    const tablet = await newDevice(vet, TABLET);
    await tablet.page.goto(`/app/horses/${horseId}/service?lineId=${line.id}`);
    await expect(tablet.field("Cantidad (ml)")).toHaveValue("3");
    await tablet.inspect("dose-form-tablet");

    await vet.ok("POST", "/invoices", { id: crypto.randomUUID(), clientId, serviceLineIds: [line.id] });
    await phone.tap(/^Flunixino/);
    await phone.sees("Ya está facturado");
    await expect(phone.field("Cantidad (ml)")).toHaveCount(0);
    await phone.inspect("dose-invoiced");
    await phone.tap("Ver la factura");
    await phone.sees("Pendiente de pago");
  });

  test("a dose on an invoice and a prescription is corrected once each paper is taken back", async ({
    server,
    newDevice,
  }) => {
    const { vet, horseId, clientId, productId, kitItemId } = await stockedClinic(server);
    await vet.create("kitItem", { productId, batch: "L2", expiry: "2099-07-31", qty: 50 });
    await vet.create("kitMovement", { kitItemId, horseId, reason: "use", qty: 12 });
    const [[line], [prescription]] = [await vet.all("serviceLine"), await vet.all("prescription")];
    await vet.update("prescription", prescription.id, { status: "issued", externalRef: "R-1" });
    await vet.ok("POST", "/invoices", { id: crypto.randomUUID(), clientId, serviceLineIds: [line.id] });
    const stock = async () => Object.fromEntries((await vet.all("kitItem")).map(({ batch, qty }) => [batch, qty]));
    const phone = await newDevice(vet);
    const openDose = () => phone.page.goto(`/app/horses/${horseId}/service?lineId=${line.id}`);

    await openDose();
    await phone.tap("Ver la receta", fromMenu("Anular la receta"));
    await phone.inspect("voiding");
    await phone.fill({ "Motivo de la anulación": "Dosis equivocada" });
    await phone.tap("Anular la receta");
    await phone.sees("Anulada el");
    await phone.inspect("voided");
    await phone.tap("Volver", /^Medicamento y lote/, /L2/);
    await phone.inspect("invoiced-batch");
    await phone.tap("Guardar");
    await expect.poll(stock).toEqual({ L1: 100, L2: 38 });

    await openDose();
    await phone.tap("Ver la factura", fromMenu("Rectificar o anular"), "Anularla entera");
    await phone.fill({ Motivo: "Dosis equivocada" });
    await phone.tap("Emitir la rectificativa");
    await expect.poll(async () => (await vet.find("serviceLine", line.id)).invoiceId).toBeUndefined();
    await openDose();
    await phone.fill({ "Cantidad (ml)": "2" });
    await phone.tap("Guardar");
    await expect.poll(stock).toEqual({ L1: 100, L2: 48 });
    expect(await vet.all("charge")).toMatchObject([{ net: "3.00" }]);
  });

  test("the billing desk can waive a dose, and is not offered its quantity", async ({ server, newDevice }) => {
    const { vet, horseId, kitItemId } = await stockedClinic(server);
    await vet.create("kitMovement", { kitItemId, horseId, reason: "use", qty: 12 });
    const [line] = await vet.all("serviceLine");
    const desk = await newDevice(await vet.invite({ role: "staff", permissions: ["billing"], horseIds: [] }));
    await desk.page.goto(`/app/horses/${horseId}/service?lineId=${line.id}`);
    await desk.sees("la corrige quien lleva el historial");
    await expect(desk.field("Cantidad")).toHaveCount(0);
    await desk.tap(fromMenu("Quitar este servicio"));
    await expect.poll(() => vet.all("charge")).toEqual([]);
    expect(await vet.all("treatment")).toMatchObject([{ qty: 12 }]);
  });

  test("a barred drug given to the wrong horse is undone, brought back and moved, with no signal", async ({
    server,
    newDevice,
  }) => {
    const { vet, horseId, clientId } = await stockedClinic(server, { product: { foodClass: "food_barred" } });
    const otherId = await vet.create("horse", { name: "Duquesa", clientId });
    const phone = await newDevice(vet);
    const standing = async () => {
      await phone.goOnline();
      await phone.allSent();
      const horses = [await vet.find("horse", horseId), await vet.find("horse", otherId)];
      return [...horses.map(({ foodChain }) => foodChain), (await vet.all("kitItem"))[0].qty];
    };
    await phone.page.goto(`/app/horses/${horseId}?tab=treatments`);
    await phone.goOffline();
    await phone.tap("Administrar", "Añadir medicamento", /^Flunixino/, /^He firmado la exclusión/);
    await phone.fill({ "Cantidad (ml)": "10" });
    await phone.tap("Guardar", /^Flunixino/, fromMenu("Deshacer este tratamiento"));
    await phone.sees("Tratamiento deshecho.");
    await phone.tap("Deshacer");
    await expect(phone.control(/^Flunixino/)).toBeVisible();
    await expect.poll(standing).toEqual(["excluded", "unknown", 90]);

    await phone.tap(/^Flunixino/, /^Caballo: Faraón/, /^Duquesa/, /^He firmado la exclusión/, "Guardar");
    await expect.poll(standing).toEqual(["unknown", "excluded", 90]);
    expect(await vet.all("charge")).toMatchObject([{ horseId: otherId }]);
  });

  test("a vaccination ticked by mistake goes with its vaccine, protocols and share of the call-out", async ({
    server,
    newDevice,
  }) => {
    const { vet, horses, book, itemId, stock } = await vaccinatingYard(server, 3);
    const visitId = crypto.randomUUID();
    for (const horse of horses) await book(horse, "10:00", { visitId, plannedItemIds: [itemId] });
    const phone = await newDevice(vet);
    const books = async () => ({
      stock: await stock(),
      protocols: (await vet.all("protocol")).length,
      shares: (await vet.all("serviceLine")).flatMap(({ fee, unitPrice }) => (fee ? unitPrice : [])),
    });
    const whole = { stock: 7, protocols: 6, shares: ["20.00", "20.00", "20.00"] };
    await phone.tap(/Hípica Los Olivos/, "Empezar visita", "Terminar visita");
    await expect.poll(books).toEqual(whole);

    await phone.page.goto(`/app/horses/${horses[0].id}`);
    await phone.sees("Equivac · 1 dosis");
    await phone.doesNotSee("(1/3)");
    await phone.inspect("act-history");
    await phone.tap(/Equivac · 1 dosis/);
    await phone.inspect("service-with-dose");
    await phone.tap(fromMenu("Quitar este servicio"));
    await expect.poll(books).toEqual({ stock: 8, protocols: 4, shares: ["30.00", "30.00"] });
    await phone.tap("Deshacer");
    await expect.poll(books).toEqual(whole);

    await phone.tap(/Equivac · 1 dosis/, "Ayer", "Guardar");
    const days = async () => (await vet.all("treatment")).map(({ startDate }) => startDate).sort();
    await expect.poll(days).toEqual([day(-1), day(0), day(0)]);
    expect(await books()).toEqual(whole);
  });

  test("a service that two offline phones add is settled before it is invoiced", async ({ server, newDevice }) => {
    const { vet, horses, itemId, stock } = await vaccinatingYard(server, 1);
    const [{ id: horseId, clientId }] = horses;
    const phones = [await newDevice(vet), await newDevice(vet)];
    for (const phone of phones) {
      await phone.page.goto(`/app/horses/${horseId}/service?itemId=${itemId}`);
      await phone.sees("Equivac");
      await phone.goOffline();
    }
    for (const phone of phones) await phone.tap("Guardar");
    for (const [index, phone] of phones.entries()) {
      await phone.goOnline();
      await expect.poll(stock).toBe(9 - index);
    }

    const [phone] = phones;
    await phone.page.goto("/app");
    await phone.sees("1 servicio anotado dos veces");
    await phone.page.goto(`/app/clients/${clientId}/unbilled`);
    await phone.inspect("twin-unbilled");
    await phone.tap("Aclararlo");
    await phone.inspect("twins", { axe: true });
    await phone.tap("Se hizo una vez");
    await phone.sees("No queda ningún servicio por aclarar.");
    await phone.page.goBack();
    await phone.tap(/^Facturar 62,92/);
    await expect.poll(() => vet.all("invoice")).toMatchObject([{ base: "52.00" }]);
    expect(await stock()).toBe(9);
  });
}
