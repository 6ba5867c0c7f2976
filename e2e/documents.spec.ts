import sharp from "sharp";
import { qrIn, qrInPdf } from "../apps/server/src/documents/testing/pages";
import { signDocument } from "../apps/server/src/documents/testing/papers";
import { newVet } from "../apps/server/testing/client";
import { pdfText } from "../apps/server/testing/pdf";
import { fromMenu } from "./support/device";
import { expect, TABLET, test } from "./support/fixtures";
import { sign } from "./support/signing";

async function startDocument(device, template) {
  await device.tap("Caballos", /Faraón/, "Añadir", "Documento para firmar", template);
}

test("Acceptance 9: a consent with no signature cannot be finalised; once signed, its PDF's QR opens the verify view", async ({
  server,
  newDevice,
}) => {
  const account = await newVet(server);
  await account.treatHorse();
  const phone = await newDevice(account);
  await startDocument(phone, "Sedación y anestesia");
  await expect(phone.field("Procedimiento")).toHaveValue("Nivelación");
  await phone.fill({ Procedimiento: "" });
  await phone.tap("Leer y firmar");
  await phone.sees("Falta rellenar: Procedimiento");
  await phone.inspect("document-form");
  await phone.fill({ Procedimiento: "Sutura <b>de herida</b>" });
  await phone.tap("Leer y firmar");

  await phone.sees("Autorizo a Lucía Prueba, de Equinos de Prueba, a sedar o anestesiar a Faraón");
  await phone.inspect("document-reading", { axe: true });
  await expect(phone.control("Finalizar")).toBeDisabled();
  await sign(phone, { dot: true });
  await phone.sees("Eso aún no es una firma");
  await expect(phone.control("Finalizar")).toBeDisabled();
  await phone.tap("Borrar firma");
  await sign(phone);
  await phone.inspect("document-signing");
  await phone.tap("Finalizar");
  await phone.sees("Firmado el");
  await phone.doesNotSee("Pendiente de llegar");
  await phone.inspect("document-signed", { axe: true });

  const { bytes } = await phone.download("Compartir PDF");
  expect(await pdfText(bytes)).toMatch(/Sutura <b>de herida<\/b>.*Marta Ruiz 12345678Z/);
  const stranger = await newDevice();
  await stranger.page.goto(await qrInPdf(bytes));
  await stranger.sees("Documento válido", "Equinos de Prueba", "Consentimiento: sedación y anestesia");
  await stranger.inspect("verify", { axe: true });
  const pdf = await stranger.page.getByRole("link").evaluate((link) => link.href);
  expect((await (await stranger.page.request.get(pdf)).body()).equals(bytes)).toBe(true);

  await phone.tap("Volver");
  await phone.sees("Consentimiento: sedación y anestesia", "Firmado");
});

test("with no signal a representative signs, and the printed QR works once the signal is back", async ({
  server,
  newDevice,
}) => {
  const account = await newVet(server);
  await account.treatHorse();
  const phone = await newDevice(account);
  await phone.goOffline();
  await startDocument(phone, "Odontología");
  await phone.tap("Leer y firmar", "Representante");
  await sign(phone);
  await phone.tap("Finalizar");
  await phone.sees("Nombre de quien firma:");
  await phone.fill({ "Nombre de quien firma": "Íñigo Lara", "DNI, NIE o pasaporte": "X1234567L" });
  await phone.tap("Finalizar");
  await phone.sees("Pendiente de llegar al servidor");
  await phone.tap("Compartir PDF");
  const copy = await newDevice(undefined, { viewport: { width: 760, height: 1100 }, deviceScaleFactor: 2 });
  await copy.page.setContent(await phone.page.locator("#printed-page").getAttribute("srcdoc"));
  await copy.sees("Firma del representante", "Íñigo Lara", "Copia hecha en el dispositivo");
  await copy.inspect("document-offline-copy");
  const link = await qrIn(await copy.page.screenshot({ fullPage: true }));
  expect((await copy.page.goto(link)).status()).toBe(404);

  await phone.goOnline();
  await phone.doesNotSee("Pendiente de llegar al servidor");
  await copy.page.reload();
  await copy.sees("Documento válido");
});

test("the vet signs and sends a consent, and the owner signs it from their own account", async ({
  server,
  newDevice,
}) => {
  const account = await newVet(server);
  const { horseId, clientId } = await account.treatHorse();
  const member = await account.invite({ role: "owner", horseIds: [horseId], clientId }, "Marta Ruiz");
  const vet = await newDevice(account);
  await startDocument(vet, "Eutanasia");
  await vet.fill({ Motivo: "Fractura abierta sin tratamiento posible" });
  await vet.tap("Leer y firmar");
  await expect(vet.control("Enviar al propietario")).toBeDisabled();
  await sign(vet, { label: "Firma del veterinario" });
  await vet.tap("Enviar al propietario");
  await vet.sees("Por firmar");

  const owner = await newDevice(member);
  await owner.sees("Documentos por firmar");
  await owner.inspect("owner-to-sign");
  await owner.tap(/Consentimiento: eutanasia/);
  await owner.sees("Fractura abierta", "Ya lo ha firmado Lucía Prueba");
  await expect(owner.control("Editar")).toHaveCount(0);
  await sign(owner);
  await owner.tap("Finalizar");
  await owner.sees("Firmado el");
  await owner.doesNotSee("Pendiente de llegar");
  expect(await pdfText((await owner.download("Compartir PDF")).bytes)).toMatch(
    /Firma del propietario.*Marta Ruiz.*Lucía Prueba/,
  );
  await vet.sees("Firmado");
});

test("a mistake is revoked and replaced in the clinic's new wording, and a scan is attached", async ({
  server,
  newDevice,
}) => {
  const account = await newVet(server);
  const { horseId } = await account.treatHorse();
  const { verifyCode } = await signDocument(account, horseId, { typed: { procedure: "Sutura" } });
  const tablet = await newDevice(account, TABLET);
  await tablet.tap("Ajustes", "Plantillas de documentos", "Sedación y anestesia");
  await tablet.fill({ "Texto en español": "# Cláusula propia\nAcepto que se sede a {caballo}." });
  await tablet.inspect("wide-template");
  await tablet.tap("Guardar");
  await tablet.sees("Texto de la clínica");
  await tablet.inspect("wide-templates");

  await tablet.tap("Volver", "Documentos", /Consentimiento: sedación/, "Adjuntar archivo");
  const buffer = await sharp({ create: { width: 200, height: 280, channels: 3, background: "#eee" } })
    .png()
    .toBuffer();
  const [chooser] = await Promise.all([tablet.page.waitForEvent("filechooser"), tablet.tap("Elegir archivo")]);
  await chooser.setFiles({ name: "Pasaporte.png", mimeType: "image/png", buffer });
  await tablet.sees("Archivo listo");
  await tablet.tap("Guardar", /^.?Pasaporte/);
  expect((await tablet.download("Abrir archivo")).name).toBe("Pasaporte.png");
  await tablet.tap("Volver");

  await tablet.sees("Incluso en un animal sano");
  await tablet.tap(fromMenu("Revocar"));
  await tablet.fill({ "Motivo de la revocación": "Procedimiento equivocado" });
  await tablet.tap("Revocar documento");
  await tablet.sees(/Revocado el .*Procedimiento equivocado/);
  await tablet.inspect("wide-revoked");
  await tablet.tap("Hacer uno nuevo");
  await expect(tablet.field("Procedimiento")).toHaveValue("Sutura");
  await tablet.tap("Leer y firmar");
  await tablet.sees("Cláusula propia", "Acepto que se sede a Faraón.");
  await sign(tablet);
  await tablet.tap("Finalizar");
  await tablet.sees("Sustituye a");
  await tablet.doesNotSee("Pendiente de llegar");
  await tablet.tap("Ajustes", "Documentos");
  await tablet.inspect("wide-documents", { axe: true });

  const stranger = await newDevice();
  await stranger.page.goto("/verify");
  await stranger.fill({ "Código de verificación": verifyCode.toLowerCase() });
  await stranger.tap("Verificar");
  await stranger.sees("Documento revocado");
  await stranger.inspect("verify-revoked");
});
