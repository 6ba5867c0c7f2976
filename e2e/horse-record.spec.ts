import { addDays, dayOf } from "@equine/domain/common/time";
import { CLIENT, newVet } from "../apps/server/testing/client";
import { pdfText } from "../apps/server/testing/pdf";
import { fromMenu, fromTabs } from "./support/device";
import { expect, TABLET, test } from "./support/fixtures";
import { radiograph } from "./support/pictures";

const RED = "rgb(198, 40, 40)";

async function openHorse({ server, newDevice }, { horse = {}, options, prepare } = {}) {
  const api = await newVet(server);
  const clientId = await api.create("client", CLIENT);
  const horseId = await api.create("horse", {
    name: "Faraón",
    clientId,
    breed: "PRE",
    chipNo: "999010110012345",
    ...horse,
  });
  const prepared = await prepare?.({ api, horseId, clientId });
  const vet = await newDevice(api, options);
  await vet.tap("Caballos", /Faraón/);
  return { api, vet, horseId, clientId, prepared };
}

const hasRing = (vet, name) => expect(vet.page.getByRole("img", { name, exact: true }).last()).toBeVisible();

async function choose(vet, button, files) {
  const [chooser] = await Promise.all([vet.page.waitForEvent("filechooser"), vet.tap(button)]);
  await chooser.setFiles(files);
}

test("Acceptance 4: a blood count with a value above its range is saved, shows red and turns the ring red", async ({
  server,
  newDevice,
}) => {
  const { vet, api } = await openHorse(
    { server, newDevice },
    {
      horse: { warnings: "Cocea", competition: true },
      prepare: ({ api, horseId }) =>
        api.create("labResult", {
          horseId,
          panel: "cbc",
          at: "2020-03-01T10:00:00Z",
          values: [{ analyte: "wbc", value: 8, low: 6, high: 12, unit: "10³/µL" }],
        }),
    },
  );
  await hasRing(vet, "Todo en orden");
  await vet.tap(fromTabs("Analítica"), "Nueva analítica");
  await vet.fill({ Hematocrito: "48", Hemoglobina: "alta", Leucocitos: "14,2" });
  await vet.tap("Guardar");
  await vet.sees("Escribe un número, como 14,2 o <5.");
  await vet.inspect("lab-form", { axe: true });
  await vet.fill({ Hemoglobina: "" });
  await vet.doesNotSee("Escribe un número");
  await vet.tap("SAA");
  await vet.fill({ "Amiloide A sérico": "<5" });
  await choose(vet, "Archivo", [
    { name: "informe.pdf", mimeType: "application/pdf", buffer: Buffer.from("%PDF-1.4\n%%EOF") },
    { name: "roto.pdf", mimeType: "application/pdf", buffer: Buffer.from("no es un PDF") },
  ]);
  await vet.sees("informe.pdf", "roto.pdf: No se puede leer este archivo");
  await vet.tap("Guardar");

  await expect(vet.text("Leucocitos 14,2 ▲")).toHaveCSS("color", RED);
  const ring = vet.page.getByRole("img", { name: "Alerta", exact: true }).last().locator("div").first();
  await expect(ring).toHaveCSS("border-color", RED);
  await vet.inspect("horse-lab");
  await vet.tap("Historial", /Leucocitos altos: /);
  await vet.inspect("lab-result");
  await vet.tap(/^Leucocitos/);
  await vet.sees("1 mar 2020");
  await vet.inspect("lab-trend", { axe: true });
  await vet.tap("Cerrar", "Cerrar la alerta");
  await vet.sees(/Alerta cerrada el .* · Lucía Prueba/);
  await vet.tap("Volver");
  await hasRing(vet, "Todo en orden");
  await expect.poll(async () => (await api.all("labResult")).filter(({ closedBy }) => closedBy)).toHaveLength(1);
  expect((await api.all("labResult")).find(({ panel }) => panel === "saa").values).toMatchObject([
    { value: 5, qualifier: "<", high: 20 },
  ]);
});

test("a dental examination is kept and reported, and a severe mark turns the ring red", async ({
  server,
  newDevice,
}) => {
  const { vet } = await openHorse({ server, newDevice });
  await vet.tap(
    fromTabs("Dental"),
    "Nueva exploración dental",
    "106",
    /^106, Puntas/,
    "105",
    /^105, Diente/,
    /^105, No erup/,
  );
  await vet.tap("Inferior izquierda", "309", /^309: /, "Caries");
  await vet.fill({ "Nota del diente": "Revisar en 6 meses" });
  await vet.tap("Listo");
  await vet.inspect("dental-form");
  await vet.tap("Guardar", /^Exploración dental/);
  await vet.inspect("dental-exam");
  await vet.allSent();
  const report = await pdfText((await vet.download("Informe para el propietario")).bytes);
  expect(report).toMatch(/105 .*Extraído 106 .*Gancho 309 .*Caries.*Revisar en 6 meses/);
  await vet.tap("Volver", "Nueva exploración dental");
  await expect(vet.control("105, Ausente")).toBeVisible();
  await expect(vet.control("106")).toBeVisible();

  await vet.tap("Volver", fromTabs("Lesiones"), "Frente");
  await vet.page.getByRole("img", { name: "Caballo visto de frente" }).scrollIntoViewIfNeeded();
  await vet.inspect("body-front");
  await vet.tap("Derecha");
  const drawing = vet.page.getByRole("img", { name: "Caballo visto por su derecha" });
  const { width, height } = await drawing.boundingBox();
  await drawing.click({ position: { x: width * 0.13, y: height * 0.74 } });
  await vet.tap("3 · Grave");
  await vet.inspect("mark-form");
  await vet.tap("Guardar");
  await hasRing(vet, "Alerta");
  await vet.inspect("body");
  await vet.tap("Historial", "Lesión grave: Corvejón, pie derecho", "Marcar como resuelta", "Volver");
  await hasRing(vet, "Todo en orden");
});

test("studies are added with no signal, and two images are compared under a slider", async ({ server, newDevice }) => {
  const { vet, api } = await openHorse({ server, newDevice });
  await vet.goOffline();
  await vet.tap(fromTabs("Imagen"));
  for (const [day, name, width] of [
    ["Ayer", "antes.png", 120],
    ["Hoy", "despues.png", 80],
  ]) {
    await vet.tap("Nuevo estudio", "Menudillo", day);
    await choose(vet, "Galería", [await radiograph(name, width)]);
    await expect(vet.control(`Quitar ${name}`)).toBeVisible();
    await vet.tap("Guardar");
  }
  await expect(vet.pendingMarks.first()).toBeVisible();
  await vet.inspect("imaging");
  await vet.tap("despues.png", "Acercar");
  await expect
    .poll(async () => (await vet.page.getByAltText("despues.png").last().boundingBox()).width)
    .toBeGreaterThan(600);
  await vet.tap("Volver", "Comparar dos imágenes", "despues.png", "antes.png");
  await vet.sees("Antes y después");
  const curtain = async () => Math.round((await vet.page.getByTestId("curtain").boundingBox()).width);
  await expect.poll(curtain).toBe(195);
  await vet.page.mouse.move(195, 400);
  await vet.page.mouse.down();
  await vet.page.mouse.move(260, 400, { steps: 5 });
  await vet.page.mouse.up();
  await expect.poll(curtain).toBe(260);
  await vet.inspect("compare");
  await vet.goOnline();
  await vet.allSent();
  for (const { fileUri } of await api.all("attachment")) expect((await api.call("GET", fileUri)).status).toBe(200);
  expect(await api.all("attachment")).toHaveLength(2);
});

test("a buyer pays for the pre-purchase examination, and the sale leaves the seller their charges alone", async ({
  server,
  newDevice,
}) => {
  const { vet, api, clientId, prepared } = await openHorse(
    { server, newDevice },
    {
      async prepare({ api, horseId, clientId }) {
        await api.create("serviceLine", { horseId, name: "Consulta", unitPrice: "50", vatRate: "0.21" });
        await api.create("client", { name: "Pablo Lara" });
        return {
          buyerId: await api.create("client", { name: "Ana Vidal" }),
          seller: await api.invite({ role: "owner", horseIds: [horseId], clientId }),
        };
      },
    },
  );
  const { buyerId, seller } = prepared;
  await vet.tap(
    "Añadir",
    "Examen precompra",
    /^Comprador/,
    /Ana Vidal/,
    "Pulso (lpm): más",
    "Corazón: Con hallazgos",
    "Riesgo moderado",
  );
  await vet.fill({ "Precio sin IVA": "250" });
  await vet.inspect("pre-purchase");
  await vet.tap("Guardar");
  await vet.sees(/Pulso \(lpm\): 36 · Corazón: Con hallazgos/);
  await expect.poll(() => api.all("examination")).toHaveLength(1);
  expect(await seller.all("examination")).toEqual([]);

  await vet.tap(
    fromMenu("Propiedad e historia"),
    "Venta",
    "Añadir propietario",
    /Ana Vidal/,
    "Añadir propietario",
    /Pablo Lara/,
  );
  await vet.fill({ "Parte de Ana Vidal (%)": "60" });
  await vet.tap("Guardar");
  await vet.sees("Las partes tienen que sumar el 100 %.");
  await vet.inspect("sale", { axe: true });
  await vet.fill({ "Parte de Pablo Lara (%)": "40" });
  await vet.doesNotSee("Las partes tienen que sumar");
  await vet.tap("Guardar");
  await vet.sees("Propietarios anteriores", "60 %");
  await vet.inspect("life");
  await expect.poll(() => seller.all("horse")).toEqual([]);
  expect(await seller.all("charge")).toMatchObject([{ name: "Consulta", clientId }]);
  expect((await api.all("charge")).filter((charge) => charge.clientId === buyerId)).toMatchObject([{ net: "250.00" }]);
  await vet.allSent();
  expect(await pdfText((await vet.download("Historia clínica en PDF")).bytes)).toMatch(/Ana Vidal.*Consulta.*Venta/);
});

test("examinations are recorded and found by kind, and a treatment is stopped early", async ({ server, newDevice }) => {
  const day = (offset) => addDays(dayOf(new Date().toISOString(), "Europe/Madrid"), offset);
  const { vet, api } = await openHorse(
    { server, newDevice },
    {
      async prepare({ api, horseId }) {
        await api.create("timelineEntry", { horseId, text: "Come bien" });
        await api.create("treatment", {
          horseId,
          drug: "Omeprazol",
          dose: "2 g",
          startDate: day(-3),
          endDate: day(20),
        });
      },
    },
  );
  await vet.tap("Añadir", "Examen general", "Temperatura (°C): más", "Temperatura (°C): más", "Pálidas");
  await vet.fill({ "Pulso (lpm)": "900" });
  await vet.tap("Guardar");
  await expect(vet.field("Pulso (lpm)")).toHaveAttribute("aria-invalid", "true");
  await vet.fill({ "Pulso (lpm)": "52" });
  await vet.tap(
    "Guardar",
    "Añadir",
    "Examen de cojera",
    "Mano izquierda",
    "0",
    "Flexión distal: Leve",
    "Flexión de carpo: Leve",
  );
  await vet.tap("Flexión de carpo: Leve", "Bloqueo digital palmar: Desaparece", "Guardar");
  await vet.tap(fromMenu("Buscar en el historial"), "Filtrar: Todo", "Examen");
  await vet.sees("Temperatura (°C): 37,9 · Pulso (lpm): 52 · Mucosas: Pálidas");
  await vet.sees(
    "Mano izquierda · Grado de cojera (AAEP): 0/5 · Flexión distal: Leve · Bloqueo digital palmar: Desaparece",
  );
  await vet.doesNotSee("Come bien");
  await vet.inspect("timeline-filter", { axe: true });
  await vet.tap("Filtrar: Examen", "Todo");
  await vet.sees("Come bien");

  await vet.tap("En tratamiento: Omeprazol", /^Omeprazol/);
  await vet.fill({ "Última dosis": day(-1).split("-").reverse().join("/") });
  await vet.tap("Guardar");
  await hasRing(vet, "Todo en orden");
  await expect.poll(() => api.all("treatment")).toMatchObject([{ endDate: day(-1) }]);
});

test("a note is corrected and moved, a duplicate is merged, and a death shows in the list", async ({
  server,
  newDevice,
}) => {
  const { vet, api } = await openHorse(
    { server, newDevice },
    {
      options: TABLET,
      async prepare({ api, horseId }) {
        for (const text of ["Tos seca", "Come bien", "Herrado", "Cojera AI"])
          await api.create("timelineEntry", { horseId, text });
        await api.create("horse", { name: "Copia", chipNo: "999010110012345" }).catch(() => undefined);
      },
    },
  );
  await vet.fill({ "Buscar en el historial": "cojera" });
  await vet.doesNotSee("Tos seca");
  await vet.inspect("horse-wide");
  await vet.tap(/Cojera AI/, "Editar");
  await vet.fill({ Texto: "Cojera AD" });
  await vet.tap("Guardar");
  await vet.sees("Cojera AD", "Versiones anteriores", "Cojera AI");
  await vet.tap(fromMenu("Mover a otro caballo"), /Copia/);
  await vet.sees("Nada coincide");

  await vet.tap("Hoy", /Copia parece estar dos veces/);
  await vet.inspect("merge");
  await vet.tap("Fusionar");
  await vet.sees("Fichas fusionadas");
  await vet.sees("Cojera AD");
  expect(await api.all("horse")).toMatchObject([{ name: "Faraón" }]);
  await vet.tap(fromMenu("Propiedad e historia"), "Fallecimiento", "Guardar");
  await vet.sees("Reactivar");
  await vet.tap("Caballos");
  await expect(vet.page.getByRole("row", { name: /Faraón.*Fallecido/ })).toBeVisible();
});
