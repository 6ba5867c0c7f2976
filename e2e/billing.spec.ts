import { randomUUID } from "node:crypto";
import { settingsId } from "@equine/domain/billing/taxes";
import { DAY_MS } from "@equine/domain/common/time";
import { unzipSync } from "fflate";
import sharp from "sharp";
import { sendDueRecords } from "../apps/server/src/billing/agency/queue";
import { startAgencyStandIn } from "../apps/server/src/billing/testing/agencyStandIn";
import { CLINIC_IBAN, MANDATE } from "../apps/server/src/billing/testing/fixtures";
import { CLIENT, newVet, sampleVet } from "../apps/server/testing/client";
import { pdfText } from "../apps/server/testing/pdf";
import { fromMenu } from "./support/device";
import { expect, TABLET, test } from "./support/fixtures";

const visit = (device, path) => device.page.goto(`/app/${path}`);

async function chooseFile(device, button, name, buffer, mimeType = "application/octet-stream") {
  const [chooser] = await Promise.all([device.page.waitForEvent("filechooser"), device.tap(button)]);
  await chooser.setFiles({ name, mimeType, buffer });
}

async function pay(device, amount) {
  await device.tap("Cobrar");
  await device.fill({ Importe: amount });
  await device.tap("Registrar el pago");
}

test("Acceptance 7: a quote of 2 × 80 at tier 2 and 21 % VAT is 193.60, and once approved becomes the next invoice", async ({
  server,
  newDevice,
}) => {
  const account = await newVet(server, { nextInvoiceNo: 41 });
  const clientId = await account.create("client", CLIENT);
  const horseId = await account.create("horse", { name: "Faraón", clientId });
  await account.create("catalogItem", { name: "Odontoplastia", prices: ["95", "80"], vatRate: "0.21" });
  const [vet, owner] = await Promise.all([
    newDevice(account),
    newDevice(await account.invite({ role: "owner", clientId, horseIds: [horseId] })),
  ]);

  await vet.tap(
    "Cobros",
    fromMenu("Presupuestos"),
    /Nuevo presupuesto/,
    /^Caballo: /,
    /Faraón/,
    /Añadir servicio/,
    /Odontoplastia/,
    "Tarifa 2",
  );
  await vet.fill({ Cantidad: "2" });
  await vet.inspect("quote-line");
  await vet.tap("Listo");
  await vet.sees("193,60");
  await vet.inspect("quote-form");
  await vet.tap("Guardar", "Enviar");
  await vet.sees("Enviado");
  await vet.allSent();
  expect(await pdfText((await vet.download("PDF")).bytes)).toMatch(/Presupuesto.*Odontoplastia.*193,60/);

  await owner.page.reload();
  await owner.tap(/Presupuesto por aprobar/, "Aprobar");
  await owner.sees("Aprobado");
  await owner.allSent();
  await vet.page.reload();
  await vet.sees("Aprobado");
  await vet.inspect("quote", { axe: true });
  await vet.goOffline();
  await vet.tap("Facturar");
  await vet.sees("Pendiente de número");
  await vet.goOnline();
  await vet.sees("Factura A-0041", "193,60");
  expect(await account.all("invoice")).toMatchObject([{ number: "A-0041", total: "193.60" }]);
});

test("Acceptance 8: of 100, paying 40 is partial, 60 more is paid and 1 more is rejected; then it is corrected", async ({
  server,
  newDevice,
}) => {
  const account = await newVet(server);
  await account.treatHorse({ line: { qty: 1, unitPrice: "100", vatRate: "0" } });
  const vet = await newDevice(account);
  await vet.tap("Cobros", /Marta Ruiz/, /Facturar 100,00/);
  await vet.sees("Factura A-0001");
  await pay(vet, "40");
  await vet.sees("Pago parcial");
  await pay(vet, "60");
  await vet.sees("Pagada");
  await expect(vet.control("Cobrar")).toHaveCount(0);
  await vet.allSent();
  const invoiceUrl = vet.page.url();
  await vet.page.goto(`${invoiceUrl}/payment`);
  await vet.fill({ Importe: "1" });
  await vet.tap("Registrar el pago");
  await vet.sees("Es más de lo que queda por pagar: 0,00");
  await vet.inspect("payment-form");
  await vet.page.goto(invoiceUrl);
  const [{ id: invoiceId }] = await account.all("invoice");
  expect(await account.attempt("create", "payment", { invoiceId, amount: "1", method: "cash" })).toBe("overpayment");

  await vet.tap(/Efectivo.*60,00/);
  expect(await pdfText((await vet.download("Recibo")).bytes)).toMatch(/Recibo.*A-0001.*60,00/);
  await vet.tap("Anotado por error");
  await vet.inspect("payment");
  await vet.tap("Anular el pago");
  await vet.sees("Pago parcial", "Anulado · Anotado por error");

  await vet.tap(fromMenu(/Rectificar o anular/));
  await vet.fill({ Motivo: "Descuento acordado", "Nivelación · Faraón": "10" });
  await vet.sees("-10,00");
  await vet.inspect("correction");
  await vet.tap("Emitir la rectificativa");
  await vet.sees("A.R-0001", "50,00");
  await vet.inspect("invoice-corrected");
  await vet.tap(fromMenu(/Rectificar o anular/), "Subir importes");
  await vet.fill({ Motivo: "Precio equivocado", "Nivelación · Faraón": "25" });
  await vet.tap("Emitir la rectificativa");
  await vet.sees("A.R-0002", "75,00");
  await vet.tap(fromMenu(/Rectificar o anular/), "Anularla entera");
  await vet.fill({ Motivo: "NIF equivocado" });
  await vet.tap("Emitir la rectificativa");
  await vet.sees("Anulada", "A.R-0003");
  await vet.tap("Volver", "Cobros", /Marta Ruiz/, /Facturar 115,00/);
  await vet.sees("Factura A-0002", "Saldo a favor", "Pago parcial");
});

test("co-owners are invoiced at once, and a direct debit is collected and then returned", async ({
  server,
  newDevice,
}) => {
  const account = await newVet(server);
  await account.update("clinic", account.clinicId, { iban: CLINIC_IBAN });
  const [marta, pablo] = [
    await account.create("client", CLIENT),
    await account.create("client", { ...CLIENT, name: "Pablo Muñoz" }),
  ];
  const horseId = await account.create("horse", { name: "Faraón", clientId: marta });
  for (const [clientId, percent] of [
    [marta, 66.65],
    [pablo, 33.35],
  ]) {
    await account.create("ownershipShare", { horseId, clientId, percent, from: "2020-01-01" });
  }
  const work = { horseId, name: "Consulta", vatRate: "0" };
  await account.create("serviceLine", {
    ...work,
    unitPrice: "51",
    at: new Date(Date.now() - 40 * DAY_MS).toISOString(),
  });
  await account.create("serviceLine", { ...work, unitPrice: "80" });
  const vet = await newDevice(account);
  await vet.tap("Cobros", "Facturar a todos");
  await vet.sees("33,99", "17,01", "solo puede agrupar el trabajo de un mes");
  await vet.inspect("run");
  await vet.tap(/Emitir 2 facturas · 51,00/);
  await vet.sees("Hecho.");
  await vet.doesNotSee("Emitir");

  await visit(vet, "billing/settings");
  await vet.fill({ "Identificador de acreedor SEPA": "ES12000B12345674" });
  await vet.tap("Guardar");
  await vet.sees("No es un identificador de acreedor válido");
  await vet.fill({ "Identificador de acreedor SEPA": "ES11000B12345674" });
  const logo = await sharp({ create: { width: 90, height: 70, channels: 3, background: "#36c" } })
    .png()
    .toBuffer();
  await chooseFile(vet, "Elegir logotipo", "logo.png", logo, "image/png");
  await expect(vet.page.getByRole("img", { name: "Logotipo" })).toBeVisible();
  await vet.inspect("billing-settings");
  await vet.tap("Guardar");
  await expect
    .poll(() => account.find("billingSettings", settingsId(account.clinicId)))
    .toMatchObject({ creditorId: "ES11000B12345674", logo: expect.stringMatching(/^data:image\/png/) });
  await account.create("mandate", { ...MANDATE, debtorName: "Marta Ruiz", clientId: marta });

  await vet.tap("Cobros", "Por cobrar", /Pablo Muñoz/, /Domiciliar/);
  await vet.fill({ IBAN: "ES10 9999 0001 4100 0000 0003", "Lugar de la firma": "Sevilla" });
  const pad = vet.page.locator("canvas");
  await pad.hover({ position: { x: 30, y: 90 } });
  await vet.page.mouse.down();
  const { x, y } = await pad.boundingBox();
  for (const step of [1, 2, 3, 4, 5])
    await vet.page.mouse.move(x + 30 + step * 40, y + 40 + (step % 2) * 50, { steps: 4 });
  await vet.page.mouse.up();
  await vet.inspect("mandate");
  await vet.tap("Firmar la orden");
  await expect(vet.page.getByRole("alert").first()).toContainText("IBAN");
  await vet.fill({ IBAN: MANDATE.iban });
  await vet.tap("Firmar la orden");
  await expect.poll(async () => (await account.all("mandate")).length).toBe(2);

  await vet.tap("Volver", fromMenu("Remesas"), "Nueva remesa");
  await vet.sees("51,00");
  await vet.inspect("new-batch");
  await vet.tap(/Crear la remesa · 51,00/, fromMenu("Anular la remesa"), "Anular la remesa");
  await vet.sees("Remesa anulada");
  await vet.allSent();
  await vet.tap("Volver", "Nueva remesa", /Crear la remesa · 51,00/);
  const file = (await vet.download("Fichero para el banco")).bytes.toString();
  expect(file).toMatch(/pain\.008\.001\.08.*<CtrlSum>51\.00<\/CtrlSum>.*Pablo Munoz/);
  await vet.inspect("batch", { axe: true });
  await vet.tap("Marcar como cobrada");
  const [, debit] = /<EndToEndId>(\w+)<\/EndToEndId><\/PmtId><InstdAmt Ccy="EUR">17\.01/.exec(file);
  const returned = `<Document><CstmrPmtStsRpt><OrgnlPmtInfAndSts><TxInfAndSts><OrgnlEndToEndId>${debit}</OrgnlEndToEndId><TxSts>RJCT</TxSts><StsRsnInf><Rsn><Cd>AM04</Cd></Rsn></StsRsnInf></TxInfAndSts></OrgnlPmtInfAndSts></CstmrPmtStsRpt></Document>`;
  await chooseFile(vet, fromMenu("Leer fichero de devoluciones"), "devoluciones.xml", Buffer.from(returned));
  await vet.sees("Sin fondos");
  const statuses = async () =>
    Object.fromEntries((await account.all("invoice")).map(({ total, status }) => [total, status]));
  await expect.poll(statuses).toEqual({ 33.99: "paid", 17.01: "issued" });
});

test("cash taken twice with no signal is kept as credit, and an advance is invoiced and then deducted", async ({
  server,
  newDevice,
}) => {
  const account = await newVet(server);
  const { request, clientId, horseId } = await account.treatHorse();
  await account.ok("POST", "/invoices", request);
  const vet = await newDevice(account);
  await vet.tap("Nuevo", "Cobrar");
  await vet.sees("Marta Ruiz");
  await vet.inspect("collect");
  await vet.goOffline();
  await vet.tap(/Marta Ruiz/);
  await vet.fill({ Importe: "100" });
  await vet.tap("Registrar el pago");
  await account.create("payment", { id: randomUUID(), invoiceId: request.id, amount: "150", method: "cash" });
  await vet.goOnline();
  await vet.tap("Volver", "Dejarlo a su favor");
  await expect.poll(() => account.all("credit")).toMatchObject([{ clientId, amount: "56.40" }]);
  expect((await account.find("invoice", request.id)).status).toBe("paid");

  await visit(vet, `clients/${clientId}/account`);
  await vet.tap("Cobro o entrega a cuenta");
  await vet.fill({ Importe: "100" });
  await vet.inspect("advance", { axe: true });
  await vet.tap("Guardar");
  await vet.sees("Anticipo por descontar");
  await vet.allSent();
  await account.create("serviceLine", { horseId, name: "Castración", unitPrice: "200", vatRate: "0.21" });
  await visit(vet, `clients/${clientId}/unbilled`);
  await vet.sees(/56,40.* se pagarán con su saldo/);
  await vet.tap(/Facturar 142,00/);
  await vet.sees("Factura A-0003", "Anticipos ya facturados");
  await vet.inspect("invoice-with-advance");
  expect(await pdfText((await vet.download("PDF")).bytes)).toMatch(/Castración.*Anticipo.*A-0002.*-82,64.*142,00/);
  await visit(vet, `clients/${clientId}/account`);
  await vet.sees("quedan 85,60");
});

test("on a tablet: the cash flow, a debtor's reminder and payment, and the accountant's zip", async ({
  server,
  newDevice,
}) => {
  const vet = await newDevice(await sampleVet(server), TABLET);
  await vet.tap("Cobros", "Tesorería");
  await vet.sees("Ingresos previstos", "Quién debe");
  await vet.inspect("cash-flow-tablet", { axe: true });
  await vet.page.setViewportSize({ width: 390, height: 844 });
  await vet.inspect("cash-flow");
  await vet.tap(/1 factura · /, "Recordar");
  await vet.sees("Le recordamos que tiene pendiente");
  await vet.tap("Cerrar");
  await vet.inspect("account");
  const account = vet.page.url();
  await vet.tap("Cobro o entrega a cuenta", "Guardar");
  await expect(vet.page).toHaveURL(account);
  await expect(vet.control("Extracto")).toBeVisible();
  await expect(vet.control("Recordar")).toHaveCount(0);

  await visit(vet, "billing/accountant");
  await vet.tap(/^T\d/);
  await vet.inspect("accountant");
  const daysAgo = (days) => new Date(Date.now() - days * 864e5).toISOString().slice(0, 10);
  await vet.fill({ Desde: daysAgo(22), Hasta: daysAgo(0) });
  const files = Object.keys(unzipSync((await vet.download("Descargar el zip")).bytes));
  expect(files[0]).toMatch(/\.xlsx$/);
  expect(files[1]).toMatch(/^PDF\/Factura-EJ/);
  await vet.tap("Volver", "Cobros");
  await vet.inspect("billing");
});

test("a vet turns sending on, and sees what the agency refused and how to fix it", async ({ server, newDevice }) => {
  const agency = await startAgencyStandIn();
  try {
    Object.assign(server.services.settings, agency.settings);
    const account = await newVet(server);
    const vet = await newDevice(account);
    await visit(vet, "billing/tax-agency");
    await vet.sees("No se está enviando nada a Hacienda");
    await chooseFile(vet, "Añadir el certificado", "clinica.p12", Buffer.from(agency.upload.certificate, "base64"));
    await vet.fill({ "Contraseña del certificado": agency.upload.certificatePassword });
    await vet.tap("Guardar");
    await vet.sees("válido hasta");
    await vet.tap("Activar el envío");
    await vet.fill({ "Código postal del domicilio fiscal": "41001" });
    await vet.tap("Activar para siempre");
    await vet.sees("se comunican a Hacienda desde");

    const { request } = await account.treatHorse({ client: { ...CLIENT, name: "Desconocido" } });
    await account.ok("POST", "/invoices", request);
    await sendDueRecords(server.services);
    await vet.page.reload();
    await vet.tap("Comprobar");
    await vet.sees("Todo cuadra", "1 registro por corregir");
    await vet.inspect("tax-agency");
    await vet.tap(/A-0001/);
    await vet.tap(/no está en el censo/);
    await vet.inspect("tax-record");
    await vet.tap("Enviar la subsanación");
    await vet.sees("Subsanación · Por enviar");
  } finally {
    agency.stop();
  }
});

test("a client's account and reminder say which part of the debt is being collected", async ({ server, newDevice }) => {
  const account = await newVet(server);
  const { clientId, request } = await account.treatHorse();
  const { id: invoiceId } = await account.ok("POST", "/invoices", request);
  await account.create("payment", { invoiceId, amount: "50", method: "transfer", status: "pending" });
  await account.create("credit", { clientId, amount: "20", method: "card" });

  const vet = await newDevice(account);
  await visit(vet, `clients/${clientId}/account`);
  await vet.sees("193,60", "De ello, en proceso de cobro", "50,00");
  await vet.inspect("account-under-way");
  await vet.tap("Recordar");
  await vet.sees(/que no tiene que pagar: 50,00/);

  const owner = await newDevice(await account.invite({ role: "owner", horseIds: [], clientId }));
  await owner.sees("123,60", /Hay 50,00.* en proceso de cobro/, /Tienes 20,00.* a tu favor/);
  await owner.inspect("owner-under-way");
});
