import { writeFileSync } from "node:fs";
import { sampleVet } from "../apps/server/testing/client";
import { pdfText } from "../apps/server/testing/pdf";
import { fromMenu } from "./support/device";
import { expect, TABLET, test } from "./support/fixtures";
import { sign } from "./support/signing";
import { day, newStud, openBreedingOf, save, typed } from "./support/stud";

const OVULATED = { kind: "cycle", scan: { left: { structure: "ovulated" } } };
const PREGNANT = { kind: "pregnancyCheck", pregnancyCheck: { finding: "pregnant" } };

/** Signs the document whose form is open, and returns the text of the server's PDF. */
async function signedPdf(device, name) {
  await device.tap("Leer y firmar");
  await sign(device, { label: "Firma del veterinario" });
  await device.tap("Finalizar");
  await device.sees("Firmado el");
  await device.doesNotSee("Pendiente de llegar");
  const { bytes } = await device.download("Compartir PDF");
  if (process.env.SCREENSHOTS) writeFileSync(`${process.env.SCREENSHOTS}/${name}.pdf`, bytes);
  await device.tap("Volver");
  return pdfText(bytes);
}

test("a nine-mare round with no signal takes at most 6 taps a mare, and charges and books each", async ({
  server,
  newDevice,
}) => {
  const { vet, addMare, booked } = await newStud(server);
  const names = ["Alondra", "Azahara", "Candela", "Canela", "Duquesa", "Marisma", "Soleá", "Triana", "Zambra"];
  const growing = (size) => ({
    kind: "cycle",
    nextScanHours: 48,
    scan: { left: { follicles: [size] }, right: { follicles: [20] }, oedema: 2 },
  });
  const ids = [];
  for (const name of names)
    ids.push(
      await addMare(name, [
        [-4, growing(26)],
        [-2, growing(32)],
      ]),
    );
  const productId = await vet.create("product", { name: "Gonadotropina", unit: "doses" });
  const kitItemId = await vet.create("kitItem", { productId, batch: "G1", expiry: day(400), qty: 5 });
  const phone = await newDevice(vet);
  await phone.goOffline();
  await phone.tap("Cría");
  await phone.sees("Yeguada El Pino", "OI 32 · OD 20");
  await phone.inspect("breeding-board", { axe: true });

  phone.taps = 0;
  await phone.tap(/^Alondra/);
  for (const name of names) {
    await expect(phone.page.getByRole("heading", { name })).toBeVisible();
    await phone.tap("Ovario izquierdo: más", "3");
    if (name === "Alondra") {
      await phone.tap("Inducir");
      await phone.sees("Ovulación esperada", "Antes: 32");
      await phone.inspect("breeding-scan", { axe: true });
      await phone.tap("Añadir medicamento", /^Gonadotropina/);
      await phone.inspect("breeding-scan-drug");
    }
    await phone.tap(name === "Zambra" ? "Guardar" : "Guardar y siguiente yegua");
    // Choosing a drug from the kit is not part of a routine scan.
    if (name !== "Alondra") expect(phone.taps).toBeLessThanOrEqual(6);
    phone.taps = 0;
  }
  await phone.sees("No queda ninguna yegua por ver hoy");
  await phone.tap("Todas");
  await expect(phone.control(/^Alondra A punto de ovular .*OI 40/)).toBeVisible();
  await phone.sees("En celo · día");
  await phone.inspect("breeding-all", { axe: true });
  await phone.tap("Hoy");
  await phone.sees("1 yegua a punto de ovular");

  await phone.goOnline();
  await phone.allSent();
  expect((await vet.all("charge")).map(({ net }) => net)).toEqual(names.map(() => "40.00"));
  expect(await vet.all("treatment")).toMatchObject([{ horseId: ids[0], drug: "Gonadotropina" }]);
  expect((await vet.find("kitItem", kitItemId)).qty).toBe(4);
  const next = await Promise.all(ids.map(booked));
  expect(next.map((own) => own.length)).toEqual(names.map(() => 1));
  expect(new Set(next.slice(1).map(([{ visitId }]) => visitId)).size).toBe(1);
});

test("from the scan to a linked foal, which two offline phones make once, and her signed papers", async ({
  server,
  newDevice,
}) => {
  const { vet, addMare, booked, stallionId, yardId } = await newStud(server);
  const mareId = await addMare("Zambra");
  const phone = await newDevice(vet);
  await openBreedingOf(phone, mareId);
  await phone.tap("Ecografía", "Más datos, fecha y nota");
  await phone.fill({ "Ovario izquierdo": "42", Día: typed(-341) });
  await phone.tap("Inseminar", "Guardar", "Semen fresco", "Semental: Elegir");
  await phone.tap("Hechicero");
  await phone.fill({ Día: typed(-340) });
  await phone.inspect("breeding-insemination");
  await save(phone);
  await phone.tap("Diagnóstico de gestación", "Gestante", "Más datos, fecha y nota");
  await phone.fill({ Día: typed(-325) });
  await save(phone);
  await phone.sees("Gestante · día 340", "Parto previsto");
  await phone.inspect("breeding-mare", { axe: true });
  await phone.allSent();
  expect((await booked(mareId)).map(({ type }) => type)).toEqual(["Parto previsto"]);

  const colleague = await newDevice(vet);
  await openBreedingOf(colleague, mareId);
  for (const device of [phone, colleague]) {
    await device.goOffline();
    await device.tap("Parto", "Potra");
    await device.inspect("breeding-foaling");
    await device.tap("Guardar");
    await device.sees("Parto anotado", "Potra de Zambra");
  }
  await phone.tap("En pie en 1 h: Ya", "Anotar IgG o corregir");
  await phone.fill({ "IgG (mg/dL)": "600", Nombre: "Soleá" });
  await save(phone);
  await phone.sees("IgG: fallo parcial", "Soleá");
  await phone.inspect("breeding-birth", { axe: true });
  for (const device of [phone, colleague]) {
    await device.goOnline();
    await device.allSent();
  }
  const foals = (await vet.all("horse")).filter(({ damId }) => damId);
  expect(foals).toMatchObject([{ name: "Soleá", sex: "mare", damId: mareId, sireId: stallionId, yardId }]);
  expect((await vet.all("serviceLine")).filter(({ name }) => /parto/.test(name))).toHaveLength(1);

  await phone.tap("Certificado de parto");
  expect(await signedPdf(phone, "foaling")).toMatch(new RegExp(`Zambra.*${typed(0)}.*Soleá · Potra.*Hechicero`));
  await openBreedingOf(phone, mareId);
  await phone.tap("Certificado de inseminación");
  expect(await signedPdf(phone, "insemination")).toMatch(new RegExp(`${typed(-340)}.*Hechicero.*Semen fresco`));
  await phone.tap("Informe reproductivo");
  expect(await signedPdf(phone, "report")).toMatch(/Parida · Hechicero · 340 días.*OI 42.*IgG: fallo parcial/);
});

test("an embryo's foal has the donor as dam and the recipient as carrier, and its twin is vitrified", async ({
  server,
  newDevice,
}) => {
  const { vet, addMare, covered, clientId, stallionId } = await newStud(server);
  const donorId = await addMare("Azahara", [
    [-10, covered],
    [-9, OVULATED],
  ]);
  const pablo = await vet.create("client", { name: "Pablo Serrano" });
  const carrierId = await addMare("Candela", [[-7, OVULATED]], pablo);
  await addMare("Triana", [[-8, OVULATED]], pablo);
  const phone = await newDevice(vet);
  await openBreedingOf(phone, donorId);
  await phone.tap(fromMenu("Lavado embrionario", "Otro registro"), "2", "Blastocisto", "Ayer");
  await phone.fill({ "Edad del embrión (días)": "8", "Tanque, canastilla y vaso": "1 / 5 / 2" });
  await phone.inspect("breeding-flush");
  await save(phone);
  await phone.tap(/^Embrión de Azahara.*tanque/, /Triana.*Sincronía ideal/);
  await expect(phone.control("Embrión vitrificado")).toBeChecked();
  await save(phone);
  await phone.sees("Transferido a Triana");
  await phone.tap(/^Embrión de Azahara.*Blastocisto/);
  await phone.inspect("breeding-embryo");
  await phone.tap(/Candela.*Sincronía ideal/);
  await phone.sees("ovuló 1 día después que la donante");
  await expect(phone.control("Embrión refrigerado")).toBeChecked();
  await phone.inspect("breeding-transfer");
  await save(phone);
  await openBreedingOf(phone, carrierId);
  await phone.sees("Cubierta · día 8");
  // Events are timed to the minute, and this one must fall after the transfer.
  await phone.page.clock.setSystemTime(Date.now() + 61_000);
  await phone.tap("Parto", "Añadir un gemelo", "Mortinato", "Guardar");
  await phone.sees(/Serían \d días de gestación/);
  await phone.tap("Es correcto", "Guardar");
  await phone.sees("Parto anotado");
  await phone.page.clock.setSystemTime(Date.now() + 150 * 60_000);
  await phone.tap("Placenta en 3 h: Ya");
  await phone.sees("No consta que haya mamado");
  await phone.inspect("breeding-late-checks", { axe: true });
  await phone.tap("En pie en 1 h: Fue a tiempo", "Mama en 2 h: Ahora");
  await phone.doesNotSee("No consta que");
  await phone.allSent();
  const [foal, ...others] = (await vet.all("horse")).filter(({ damId }) => damId);
  expect(others).toEqual([]);
  expect(foal).toMatchObject({ damId: donorId, carrierId, sireId: stallionId, clientId });
  // The flush, both transfers and the foaling: the recipients' owner pays for none.
  expect((await vet.all("charge")).map((charge) => charge.clientId)).toEqual(Array(4).fill(clientId));
  await openBreedingOf(phone, foal.id);
  await phone.sees("Yegua receptora", "Hechicero");
});

test("twins are urgent, a loss clears the agenda, and a stallion gets a collection, a test and a lot", async ({
  server,
  newDevice,
}) => {
  const { vet, addMare, covered, booked, stallionId } = await newStud(server);
  await addMare("Triana", [
    [-15, covered],
    [-14, OVULATED],
  ]);
  const losing = await addMare("Marisma", [
    [-100, covered],
    [-35, PREGNANT],
  ]);
  expect(await booked(losing)).toHaveLength(6);
  const phone = await newDevice(vet);
  await phone.tap(/Triana.*Eco de gestación/, "Eco de gestación · día 14", "Gemelos");
  await save(phone);
  await phone.tap("Volver");
  await phone.sees("Urgente: reducción gemelar");

  await openBreedingOf(phone, losing);
  await phone.tap(fromMenu("Pérdida", "Otro registro"));
  await save(phone);
  await phone.sees("Aborto");

  await openBreedingOf(phone, stallionId);
  await phone.tap("Recogida de semen");
  await phone.fill({
    "Volumen sin gel (mL)": "60",
    "Concentración (millones/mL)": "150",
    "Motilidad total (%)": "50",
    "Motilidad progresiva (%)": "60",
  });
  await phone.tap("Guardar");
  await phone.sees("La motilidad progresiva no puede superar", "5 dosis de 11,1 mL");
  await phone.fill({ "Motilidad total (%)": "75" });
  await phone.inspect("breeding-collection");
  await save(phone);
  await phone.sees(
    "10 dosis en fresco o 5 refrigeradas",
    "Yeguas cubiertas",
    "faltan, en los 3 meses previos: arteritis viral, metritis",
  );
  await phone.tap("Prueba sanitaria");
  await phone.inspect("breeding-stud-test");
  await save(phone);
  await phone.sees("Negativo", "faltan, en los 3 meses previos: metritis");
  await phone.tap("Lote de semen");
  await phone.fill({ Lote: "HE-01", "Pajuelas que entran": "24", "Tanque, canastilla y vaso": "2 / 1 / 4" });
  await phone.inspect("breeding-lot");
  await save(phone);
  await phone.sees("Hechicero · HE-01", "24 pajuelas · 6 dosis");
  await phone.inspect("breeding-stallion", { axe: true });
  await phone.allSent();
  expect(await booked(losing)).toEqual([]);
});

test("on a tablet: foalings due, the tank, an order and the season's figures", async ({ server, newDevice }) => {
  const tablet = await newDevice(await sampleVet(server), TABLET);
  await tablet.tap("Cría", "Paridas");
  await expect(tablet.page.getByRole("cell").getByRole("button")).toHaveText([/Gitana/]);
  await tablet.tap("Partos");
  await tablet.sees("Gestante · día 325");
  await tablet.tap("Semen y embriones", /Almirante · AL-01/);
  await tablet.fill({ Pajuelas: "21" });
  await tablet.tap("Anotar el movimiento");
  await tablet.sees("Solo quedan 20 pajuelas");
  await tablet.fill({ Pajuelas: "8" });
  await tablet.tap("Anotar el movimiento");
  await tablet.sees("12 pajuelas");
  await tablet.tap("Tablero", "Para hoy", /Zambra × Almirante/, "Pedido");
  await save(tablet);
  await tablet.sees("Llegada");
  await tablet.inspect("breeding-board-wide");
  await tablet.tap(/^Zambra(?! ×)/, "Inseminar", "Guardar");
  await expect(tablet.control("Semen refrigerado")).toBeChecked();
  await expect(tablet.field("O un semental de fuera")).toHaveValue("Almirante");
  await tablet.fill({ "Precio sin IVA": "90" });
  await tablet.tap(/^Guardar/, "Cría");
  await tablet.sees("Para hoy");
  await tablet.doesNotSee("Zambra × Almirante");
  await tablet.tap("Todas", /^Candela/, "Inseminación", "Semen congelado", "Lote del tanque: Elegir");
  await tablet.tap(/^Almirante · AL-01/, /^Guardar/, "Cría", "Semen y embriones");
  await tablet.sees("8 pajuelas");
  await tablet.tap("Tablero", /^Marisma/);
  await tablet.sees("Refuerzos preparto");
  await tablet.inspect("breeding-due-step", { axe: true });
  await tablet.tap(/^Refuerzos preparto.*: Omitir/);
  await tablet.doesNotSee("Refuerzos preparto");
  await tablet.tap("Cría", "Partos", "Temporada");
  await tablet.sees("Temporada 20");
  await tablet.inspect("breeding-tablet", { axe: true });
});
