import { fileURLToPath } from "node:url";
import { labelOf } from "@equine/domain/kit/products/label";
import { strFromU8, unzipSync } from "fflate";
import { startServiceStandIn } from "../apps/server/src/kit/testing/serviceStandIn";
import { stockedClinic } from "../apps/server/src/kit/testing/stockedClinic";
import { newVet } from "../apps/server/testing/client";
import { pdfText } from "../apps/server/testing/pdf";
import { startTestServer } from "../apps/server/testing/server";
import { fromMenu } from "./support/device";
import { filming } from "./support/fakeCamera";
import { test as base, expect, TABLET } from "./support/fixtures";

const qrTest = base.extend(filming("https://example.com/01/09520001000010/10/Q77B?17=400131", "qrcode"));

qrTest("Acceptance 6: scanning a medicine's QR fills in its batch and expiry", async ({ server, newDevice }) => {
  const phone = await newDevice(await newVet(server), { permissions: ["camera"] });
  await phone.tap("Nuevo", "Escanear medicamento");
  await expect(phone.field("Lote")).toHaveValue("Q77B");
  await expect(phone.field("Caducidad")).toHaveValue("31/01/2040");
});

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  service: async ({}, provide) => {
    const service = await startServiceStandIn();
    await provide(service);
    service.stop();
  },
  server: async ({ service }, provide) => {
    const webRoot = fileURLToPath(new URL("../dist/web", import.meta.url));
    const server = await startTestServer({ webRoot, settings: { PRESCRIPTION_SERVICE_URL: service.url } });
    await provide(server);
    await server.stop();
  },
});

const matrixTest = test.extend(filming("(01)09520001000010(10)L2345A(17)400630"));

matrixTest(
  "with no signal, a DataMatrix fills in batch and expiry, and its product is remembered",
  async ({ server, newDevice }) => {
    const vet = await newVet(server);
    const phone = await newDevice(vet, { permissions: ["camera"] });
    await phone.tap("Botiquín");
    await phone.sees("El botiquín está vacío");
    await phone.goOffline();
    await phone.tap("Escanear");
    await expect(phone.field("Lote")).toHaveValue("L2345A");
    await expect(phone.field("Caducidad")).toHaveValue("30/06/2040");
    await phone.tap("Producto: Elegir");
    await phone.fill({ Buscar: "meloxi" });
    await phone.tap(/^Meloxicam/);
    await phone.sees("no están verificados");
    await phone.tap("dosis");
    await phone.inspect("kit-product-form");
    await phone.tap("Guardar el producto", "Cantidad: más");
    await phone.inspect("kit-receive", { axe: true });
    await phone.tap("Añadir al botiquín");
    await phone.sees("Puedes escanear el siguiente");
    await phone.inspect("kit-scan");
    await phone.tap("Terminar", "Escanear");
    await expect(phone.control("Producto: Meloxicam")).toBeVisible();
    await phone.goOnline();
    await phone.allSent();
    expect(await vet.all("kitItem")).toMatchObject([
      { gtin: "09520001000010", batch: "L2345A", expiry: "2040-06-30", qty: 2 },
    ]);
  },
);

test("Acceptance 5: a use of 3 from a batch of 2 is blocked; once recounted it is given, moved and wasted", async ({
  server,
  newDevice,
}) => {
  const { vet } = await stockedClinic(server, { product: { unit: "doses" }, item: { qty: 2 } });
  const phone = await newDevice(vet);
  await phone.tap("Botiquín", /^Flunixino/, /^Lote L1/, "Dar a un caballo", /^Faraón/);
  await phone.fill({ "Cantidad (dosis)": "3" });
  await phone.tap("Guardar");
  await phone.sees("No hay existencias suficientes de Flunixino: quedan 2");
  await phone.inspect("kit-short");
  expect(await vet.all("kitItem")).toMatchObject([{ qty: 2 }]);
  await phone.tap("Corregir el recuento");
  await phone.fill({ "Lo que hay en realidad": "10" });
  await phone.tap("Guardar el recuento");
  await phone.doesNotSee("Solo quedan");
  await phone.tap("Guardar");
  await phone.sees("Administrado · Faraón");
  await phone.inspect("kit-batch", { axe: true });

  await phone.tap(fromMenu("Traspasar"));
  await phone.fill({ "Cantidad (dosis)": "5" });
  await phone.tap(/^A qué vehículo/);
  await phone.fill({ Buscar: "Furgoneta" });
  await phone.inspect("kit-vehicle");
  await phone.tap(/Furgoneta/);
  await phone.inspect("kit-transfer");
  await phone.tap("Guardar", fromMenu("Desechar"), "Todo lo que queda");
  await phone.fill({ Motivo: "Vial roto" });
  await phone.inspect("kit-waste");
  await phone.tap("Guardar");
  await phone.sees("Desechado", "Vial roto");
  await phone.allSent();
  const stock = Object.fromEntries((await vet.all("kitItem")).map(({ vehicle = "main", qty }) => [vehicle, qty]));
  expect(stock).toEqual({ main: 0, Furgoneta: 5 });
  expect(await vet.all("prescription")).toMatchObject([{ status: "draft", medicines: [{ batch: "L1", qty: 3 }] }]);
});

test("an antibiotic goes from the warning to a prescription that fails, is issued and is reported", async ({
  server,
  service,
  newDevice,
}) => {
  const { vet, horseId, productId } = await stockedClinic(server, {
    product: { name: "Penicilina", antibioticClass: "ema_d", competitionClass: "fei_controlled", strength: 300 },
    horse: { competition: true, weightKg: 500 },
    yard: { regaCode: null },
  });
  await vet.create("kitItem", { productId, batch: "VIEJO", expiry: "2020-01-31", qty: 50 });
  const phone = await newDevice(vet);
  await phone.tap("Botiquín");
  await phone.sees("Caducado");
  await phone.inspect("kit-list", { axe: true });
  await phone.page.goto(`/app/horses/${horseId}?tab=treatments`);
  await phone.tap("Administrar", "Añadir medicamento", /^Penicilina/);
  await phone.sees("Competición (Faraón): Penicilina es medicación controlada");
  await phone.tap("Calcular la dosis");
  await phone.fill({ "Dosis (mg/kg)": "15" });
  await phone.sees("15 mg/kg × 500 kg = 7500 mg", "7500 mg ÷ 300 mg/ml = 25 ml");
  await phone.tap("Usar 25 ml", /^Lote VIEJO/, "Guardar");
  await phone.sees("caducó el 31 ene 2020");
  await phone.tap(/^Lote L1/);
  await phone.fill({ Indicación: "Herida infectada" });
  await phone.inspect("kit-give", { axe: true });
  await phone.tap("Guardar");
  await phone.sees("Tiempo de espera: hasta el", "Espera para competir: sin dato");
  await phone.inspect("kit-treatments");

  await phone.tap(/^Penicilina/, /^Receta/);
  await expect(phone.control("Enviar al servicio de recetas")).toBeDisabled();
  await phone.inspect("kit-gaps", { axe: true });
  await phone.tap(/Falta el código REGA/);
  await phone.fill({ "Código REGA": "ES410000000001" });
  service.mode = "fail";
  await phone.tap("Guardar", "Enviar al servicio de recetas");
  await phone.sees("El servicio no ha respondido");
  Object.assign(service, { mode: "issue", delay: 1 });
  await phone.tap("Reintentar el envío");
  await phone.sees("PRUEBA-1");
  expect(service.issued).toMatchObject([
    { parties: { regaCode: "ES410000000001" }, medicines: [{ batch: "L1", qty: 25 }] },
  ]);

  const tablet = await newDevice(vet, TABLET);
  await tablet.tap("Botiquín", "Informes");
  await tablet.sees("PRUEBA-1", "ES410000000001");
  await tablet.inspect("kit-report", { axe: true });
  expect(await pdfText((await tablet.download("PDF")).bytes)).toMatch(/Penicilina.*PRUEBA-1/);
  const sheet = unzipSync((await tablet.download("Hoja de cálculo")).bytes)["xl/worksheets/sheet1.xml"];
  expect(strFromU8(sheet)).toContain("ES410000000001");
  await tablet.tap("Marcar 1 receta como comunicada");
  await expect.poll(async () => (await vet.all("prescription"))[0].reportedOn).toBeTruthy();
});

test("a denied camera leaves manual entry, and prescriptions are printed to sign by hand, singly or together", async ({
  server,
  newDevice,
}) => {
  const { vet, horseId, productId } = await stockedClinic(server);
  const phone = await newDevice(vet, { permissions: [] });
  await phone.tap("Botiquín", "Escanear");
  await phone.sees("Sin permiso para la cámara");
  await phone.tap("Escribir a mano", "Producto: Elegir", /^Flunixino Flunixino/);
  await phone.fill({ Lote: "A-MANO", Caducidad: "31/12/2090" });
  await phone.tap("Añadir al botiquín", "Terminar");
  await phone.sees("200 ml");

  await phone.page.goto(`/app/horses/${horseId}?tab=treatments`);
  await phone.tap("Recetar", "Producto: Elegir", /^Flunixino Flunixino/);
  await phone.fill({ Dosis: "10 ml cada 24 horas", "Cantidad total (ml)": "30" });
  await phone.inspect("kit-prescribe");
  await phone.tap("Guardar", /Falta la indicación/);
  await phone.fill({ Indicación: "Cojera" });
  await phone.tap("Guardar", "Emitir en papel");
  await phone.sees("Emitida para firmar a mano");
  await expect.poll(async () => (await vet.all("prescription"))[0]?.status).toBe("issued");
  await phone.allSent();
  await phone.inspect("kit-issued");
  expect(await pdfText((await phone.download("Imprimir las tres copias")).bytes)).toMatch(
    /Receta veterinaria.*10 ml cada 24 horas/,
  );

  const medicines = [{ ...labelOf(await vet.find("product", productId)), dose: "10 ml", days: 1, qty: 10 }];
  for (const date of ["2026-01-15", "2026-02-15"])
    await vet.create("prescription", { horseId, date, medicines, indication: "Cólico" });
  await phone.page.goto("/app/prescriptions");
  await phone.sees("15 ene 2026");
  await phone.inspect("kit-prescriptions");
  await phone.tap("Emitir en papel las 2 completas", "Emitir e imprimir");
  await expect(phone.page.locator("#printed-page")).toHaveAttribute("srcdoc", /RX-2601-001[^]*RX-2602-001/);
});
