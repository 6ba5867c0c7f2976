import { randomUUID } from "node:crypto";
import { bankDayAfter } from "@equine/domain/billing/sepa/batches";
import { settingsId, taxProfileId } from "@equine/domain/billing/taxes";
import { CLINIC_IBAN, MANDATE } from "../apps/server/src/billing/testing/fixtures";
import { CLIENT, newVet } from "../apps/server/testing/client";
import { fromMenu } from "./support/device";
import { expect, test } from "./support/fixtures";

const visit = (device, path) => device.page.goto(`/app/${path}`);
const WORK_OF_121 = { line: { qty: 1, unitPrice: "100", vatRate: "0.21" } };

test("a quote's advance is at its rates, and its invoice is on today's terms", async ({ server, newDevice }) => {
  const account = await newVet(server);
  const clientId = await account.create("client", CLIENT);
  const horseId = await account.create("horse", { name: "Faraón", clientId });
  const quote = (...prices) =>
    account.create("quote", {
      clientId,
      status: "approved",
      lines: prices.map(([name, unitPrice, vatRate]) => ({ horseId, name, unitPrice, vatRate })),
    });
  const [mixed, large] = [
    await quote(["Castración", "300", "0.21"], ["Pienso", "200", "0.1"]),
    await quote(["Artroscopia", "1000", "0.21"]),
  ];
  const vet = await newDevice(account);
  await visit(vet, `clients/${clientId}/quotes/${mixed}`);
  await vet.tap(fromMenu("Cobrar un anticipo"));
  await vet.fill({ Importe: "583" });
  await vet.tap("Bizum", "Guardar");
  await vet.sees("Su factura, a día de hoy", "A-0001", "A-0002");
  await vet.inspect("quote-with-advances");
  await vet.tap("Facturar");
  await vet.sees("Factura A-0003", "Pagada");

  await visit(vet, `clients/${clientId}/quotes/${large}`);
  await vet.tap(fromMenu("Cobrar un anticipo"));
  await vet.fill({ Importe: "900" });
  await vet.tap("Efectivo", "Guardar");
  await vet.sees("La ley no permite efectivo");
  await vet.tap("Tarjeta", "Guardar");
  await vet.sees("A-0004");
  await account.create("taxProfile", { id: taxProfileId(clientId), clientId, taxTreatment: "farm" });
  await vet.page.reload();
  await vet.sees("Su factura, a día de hoy", /1\.?100,00/, "se facturó a otro tipo");
  await vet.tap("Facturar");
  await vet.sees("Factura A-0005", "Pago parcial", "200,00");
});

test("with no signal, money goes to the invoice that waits, and a correction lowers what is asked", async ({
  server,
  newDevice,
}) => {
  const account = await newVet(server);
  const { clientId } = await account.treatHorse(WORK_OF_121);
  const vet = await newDevice(account);
  await vet.tap("Cobros");
  await vet.sees("Marta Ruiz");
  await vet.goOffline();
  await vet.tap(/Marta Ruiz/, /Facturar 121,00/);
  await vet.sees("Pendiente de número");
  await visit(vet, `clients/${clientId}/account`);
  await vet.tap("Cobro o entrega a cuenta");
  await vet.fill({ Importe: "50" });
  await vet.tap("Guardar");
  await vet.sees("71,00");
  await vet.goOnline();
  await vet.allSent();
  expect(await account.all("invoice")).toMatchObject([{ total: "121.00", paid: "50.00" }]);

  await vet.tap(/A-0001/);
  await vet.goOffline();
  await vet.tap(fromMenu(/Rectificar o anular/));
  await vet.fill({ Motivo: "Descuento", "Nivelación · Faraón": "50" });
  await vet.tap("Emitir la rectificativa", "Cobrar");
  await expect(vet.field("Importe")).toHaveValue("10,50");
  await vet.tap("Registrar el pago");
  await vet.goOnline();
  await vet.sees("A.R-0001", "Pagada");
  await vet.tap(fromMenu(/Rectificar o anular/), "Anularla entera");
  await vet.fill({ Motivo: "NIF equivocado" });
  await vet.tap("Emitir la rectificativa");
  await vet.sees("A.R-0002");
  await visit(vet, `clients/${clientId}/unbilled`);
  await vet.tap(/Facturar 60,50/);
  await vet.sees("Factura A-0002", "Pagada");
});

test("a deposit, a collected batch and a return are undone, and nobody is asked for money twice", async ({
  server,
  newDevice,
}) => {
  const account = await newVet(server);
  await account.update("clinic", account.clinicId, { iban: CLINIC_IBAN });
  await account.create("billingSettings", { id: settingsId(account.clinicId), creditorId: "ES11000B12345674" });
  const { request, clientId, horseId } = await account.treatHorse(WORK_OF_121);
  const { date } = await account.ok("POST", "/invoices", request);
  await account.create("mandate", { ...MANDATE, clientId });
  await account.create("credit", { clientId, amount: "150", method: "transfer" });
  const vet = await newDevice(account);
  await visit(vet, `clients/${clientId}/account`);
  await vet.tap("Recordar");
  await vet.sees("No tiene que pagar nada");
  await vet.tap("Cerrar");
  await vet.inspect("account-with-credit");
  await vet.tap(/^Entrega a cuenta/, "Borrar: se anotó por error", "Recordar");
  await vet.sees(/tiene pendiente 121,00/);
  await vet.allSent();

  const batch = { id: randomUUID(), invoiceIds: [request.id], collectionDate: bankDayAfter(date, 15) };
  await account.ok("POST", "/sepa/batches", batch);
  const statusOfDebit = async () => (await account.all("payment"))[0].status;
  await visit(vet, "billing/debits");
  await vet.tap(/121,00/, "Marcar como cobrada");
  await expect.poll(statusOfDebit).toBe("confirmed");
  await vet.tap(/A-0001/, "Sin fondos", "Marcar como devuelto");
  await expect.poll(statusOfDebit).toBe("failed");
  await vet.tap(/A-0001/, "Deshacer: el pago sigue en pie");
  await expect.poll(statusOfDebit).toBe("confirmed");
  await vet.tap(fromMenu("Aún no se ha cobrado"));
  await expect.poll(statusOfDebit).toBe("pending");

  const owner = await newDevice(await account.invite({ role: "owner", clientId, horseIds: [horseId] }));
  await owner.sees("Se cargará en tu cuenta el");
  await owner.doesNotSee("Paga por transferencia");
});

test("unbilled work is priced, waived and ticked line by line", async ({ server, newDevice }) => {
  const account = await newVet(server);
  const { clientId, horseId } = await account.treatHorse(WORK_OF_121);
  for (const name of ["Herraje", "Consulta"])
    await account.create("serviceLine", { horseId, name, unitPrice: "50", vatRate: "0.21" });
  const vet = await newDevice(account);
  await visit(vet, `clients/${clientId}/unbilled`);
  await vet.tap("Cambiar precios o elegir líneas", "Precio de Nivelación");
  await vet.fill({ "Precio sin IVA": "80", "Descuento (%)": "10" });
  await vet.sees("87,12");
  await vet.inspect("line-price", { axe: true });
  await vet.tap("Guardar", "Precio de Consulta", "Sin cargo", "Guardar", /^Herraje/);
  await vet.sees("Facturar 87,12");
  await vet.inspect("line-by-line", { axe: true });
  await vet.tap(/Facturar 87,12/);
  await vet.sees("Factura A-0001");
  expect((await account.all("charge")).filter(({ invoiceId }) => !invoiceId)).toMatchObject([{ name: "Herraje" }]);
});

test("a quote of 726 asks for its client's details before any part of it is invoiced", async ({
  server,
  newDevice,
}) => {
  const account = await newVet(server);
  const clientId = await account.create("client", { name: "Pablo Muñoz" });
  const horseId = await account.create("horse", { name: "Faraón", clientId });
  const lines = [{ horseId, name: "Castración", unitPrice: "600", vatRate: "0.21" }];
  const quoteId = await account.create("quote", { clientId, status: "approved", lines });
  const vet = await newDevice(account);
  await visit(vet, `clients/${clientId}/quotes/${quoteId}`);
  await vet.sees("Guardar los datos");
  await vet.inspect("quote-needs-details");
  await vet.fill({ "NIF del cliente": CLIENT.taxId, "Dirección del cliente": CLIENT.address });
  await vet.tap("Guardar los datos", fromMenu("Cobrar un anticipo"));
  await vet.fill({ Importe: "363" });
  await vet.tap("Guardar");
  await expect.poll(() => account.all("invoice")).toMatchObject([{ kind: "full", total: "363.00" }]);
});
