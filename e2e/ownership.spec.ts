import { scribble } from "@equine/domain/sample/documents";
import { draftFields, signDocument } from "../apps/server/src/documents/testing/papers";
import { newVet, PASSWORD } from "../apps/server/testing/client";
import { pdfText } from "../apps/server/testing/pdf";
import { fromMenu } from "./support/device";
import { expect, test } from "./support/fixtures";

test("a sale with a pre-purchase examination, as vet, seller and buyer, corrected and undone", async ({
  server,
  newDevice,
}) => {
  const api = await newVet(server);
  const { horseId, clientId } = await api.treatHorse();
  const buyerId = await api.create("client", { name: "Ana Vidal" });
  const signed = await signDocument(api, horseId);
  const consent = await draftFields(api, horseId, { key: "euthanasia" });
  await api.create("document", { ...consent, status: "to_sign", vetSignature: scribble(4) });
  const vet = await newDevice(api);
  const seller = await newDevice(await api.invite({ role: "owner", horseIds: [horseId], clientId }, "Marta Ruiz"));
  const buyer = await newDevice(await api.invite({ role: "owner", horseIds: [], clientId: buyerId }, "Ana Vidal"));
  await seller.sees("Documentos por firmar");

  await vet.tap("Caballos", /Faraón/, "Añadir", "Examen precompra", /^Comprador/, /Ana Vidal/, "Riesgo moderado");
  await vet.fill({ "Precio sin IVA": "250", Nota: "Soplo leve" });
  await vet.tap("Guardar");
  await vet.sees("Soplo leve");
  await vet.tap("Añadir", "Radiografía o ecografía");
  await vet.fill({ Región: "Corvejón izquierdo" });
  await vet.sees("Es parte del examen precompra de Ana Vidal");
  await vet.inspect("buyers-study");
  await vet.tap("Guardar");

  await buyer.sees("Tus documentos de otros caballos", "Corvejón izquierdo");
  await buyer.inspect("buyer-home");
  await buyer.tap(/^Examen precompra/);
  await buyer.sees("Soplo leve");
  expect(await pdfText((await buyer.download("Compartir el informe")).bytes)).toMatch(/Faraón[^]*Soplo leve/);
  await buyer.tap("Volver");
  await seller.tap(/orden Faraón/);
  await seller.sees("Nivelación");
  await seller.doesNotSee("precompra", "Soplo", "Corvejón");
  await seller.tap("Volver");

  await vet.tap(fromMenu("Propiedad e historia"));
  await vet.tap("Venta", "Añadir propietario", /Ana Vidal/, "Guardar");
  await vet.sees("¿Quién paga este trabajo?", "Propietarios anteriores");
  await vet.inspect("sold-work", { axe: true });
  await vet.tap("Cobrárselo a Ana Vidal");
  await expect.poll(() => api.all("charge")).toMatchObject([{ clientId: buyerId }, { clientId: buyerId }]);

  await seller.sees("Tus documentos de otros caballos");
  await seller.doesNotSee("Documentos por firmar");
  await seller.inspect("seller-home");
  await seller.tap(new RegExp(`^${signed.name}`));
  await seller.sees("Firmado");
  await seller.tap("Volver");
  await buyer.tap(/orden Faraón/);
  await buyer.sees("Nivelación", "Soplo leve");
  await buyer.tap("Volver");

  await vet.tap(/^Venta · /, "Ayer", "Guardar", /^Venta · /);
  await vet.inspect("sale-correction");
  await vet.tap(fromMenu("Deshacer: no ocurrió"));
  await vet.sees("Cobrárselo a Marta Ruiz");
  await vet.doesNotSee("Propietarios anteriores");
  await expect(seller.control(/orden Faraón/)).toBeVisible();
  await buyer.sees("Tus documentos de otros caballos");
});

test("a phone forgets what is no longer its user's, and says why", async ({ server, newDevice }) => {
  const api = await newVet(server);
  const { horseId } = await api.treatHorse();
  const stolen = await newDevice(api);
  await stolen.tap("Caballos", /Faraón/);
  await stolen.goOffline();
  await stolen.tap("Nota");
  await stolen.fill({ Texto: "Sin enviar" });
  await stolen.tap("Guardar");
  await expect(stolen.control("Guardar")).toHaveCount(0);
  for (const { id, current } of await api.ok("GET", "/me/devices"))
    if (!current) await api.ok("DELETE", `/me/devices/${id}`);
  await stolen.goOnline();
  await stolen.sees("Este dispositivo se ha desconectado");
  expect(JSON.stringify(await api.all("refusedAct"))).toContain("Sin enviar");

  const account = await api.invite({ role: "caretaker", horseIds: [horseId] }, "Nuria Moza");
  const groom = await newDevice(account);
  const remembered = () => groom.page.evaluate(() => JSON.stringify(localStorage));
  await groom.tap("Ajustes", /Mi nombre y correo/);
  await groom.fill({
    "Nombre y apellidos": "Núria Mozo",
    "Correo electrónico": "nuria@example.com",
    Contraseña: PASSWORD,
  });
  await groom.tap("Guardar");
  await groom.sees("nuria@example.com");
  await groom.doesNotSee(account.email);

  await api.ok("DELETE", `/memberships/${account.membershipId}`);
  await groom.sees("Ya no formas parte de Equinos de Prueba");
  await groom.inspect("removed");
  expect(await remembered()).toContain("nuria@example.com");
  await groom.tap(/Privacidad y tus datos/, /^Borrar mi cuenta/);
  await groom.fill({ Contraseña: PASSWORD });
  await groom.tap("Borrar para siempre");
  await groom.sees("Ya tengo cuenta");
  expect(await remembered()).not.toMatch(/nuria@|Núria|Equinos/);
});
