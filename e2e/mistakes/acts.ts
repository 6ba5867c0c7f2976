import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { stockedClinic } from "../../apps/server/src/kit/testing/stockedClinic";
import { newVet, op } from "../../apps/server/testing/client";
import { fromMenu } from "../support/device";
import { expect, TABLET, test } from "../support/fixtures";

const ALLERGY = "Alérgico a la penicilina";

export function actMistakes() {
  test("a service and a lab result deleted with no signal come back, photo included", async ({ server, newDevice }) => {
    const vet = await newVet(server);
    const { horseId, lineId } = await vet.treatHorse();
    const picture = sharp({ create: { width: 64, height: 64, channels: 3, background: "#a55" } });
    const { uri } = (await vet.upload(await picture.png().toBuffer())).body;
    await vet.create("attachment", { horseId, entryId: lineId, fileUri: uri, name: "boca.png", fileType: "image/png" });
    await vet.create("labResult", { horseId, panel: "saa", values: [{ analyte: "saa", value: 2 }] });
    const records = () =>
      Promise.all(["serviceLine", "attachment", "charge", "labResult"].map((each) => vet.all(each)));
    const before = await records();
    const phone = await newDevice(vet);
    await phone.tap("Caballos", /Faraón/);
    await phone.goOffline();
    await phone.tap(/^Nivelación/, fromMenu("Quitar este servicio"), "Deshacer", /^Nivelación/);
    await expect(phone.control("Quitar boca.png")).toBeVisible();
    await phone.goOnline();

    await phone.tap("Quitar boca.png", "Guardar");
    await expect.poll(() => vet.all("attachment")).toEqual([]);
    await phone.tap("Deshacer");
    await expect.poll(records).toEqual(before);

    await phone.tap(/SAA/, fromMenu("Borrar"));
    await expect.poll(() => vet.all("labResult")).toEqual([]);
    await phone.inspect("deleted-entry");
    await phone.doubleTap("Deshacer");
    await expect.poll(records).toEqual(before);
  });

  test("a colleague's allergy is reviewed, whether my form was open or a draft", async ({ server, newDevice }) => {
    const vet = await newVet(server);
    const { horseId } = await vet.treatHorse();
    const colleague = await vet.invite({ role: "vet" });
    const warnings = async () => (await vet.find("horse", horseId)).warnings;
    const phone = await newDevice(vet);
    await phone.tap("Caballos", /Faraón/, fromMenu("Editar"));
    await expect(phone.field("Avisos permanentes")).toBeVisible();
    await colleague.update("horse", horseId, { warnings: ALLERGY });
    await phone.pulled();
    await phone.fill({ "Avisos permanentes": "Muerde" });
    await phone.tap("Guardar", "1 por revisar");
    await phone.sees("Caballo · Faraón", "Muerde", ALLERGY);
    await phone.tap("Corregir");
    await phone.fill({ Advertencias: `${ALLERGY}. Muerde` });
    await phone.tap("Reenviar");
    await expect.poll(warnings).toBe(`${ALLERGY}. Muerde`);

    await phone.tap("Volver", fromMenu("Editar"));
    await phone.fill({ "Avisos permanentes": "Cocea" });
    await colleague.update("horse", horseId, { warnings: "Alérgico a la fenilbutazona" });
    await phone.pulled();
    await phone.page.reload();
    await expect(phone.field("Avisos permanentes")).toHaveValue("Cocea");
    await phone.tap("Guardar", "1 por revisar", "Usar lo suyo");
    await expect.poll(warnings).toBe("Alérgico a la fenilbutazona");
  });

  test("when each of two people wins a field, each value is under its author", async ({ server, newDevice }) => {
    const vet = await newVet(server);
    const { horseId } = await vet.treatHorse();
    const colleague = await vet.invite({ role: "vet" });
    const phone = await newDevice(vet);
    await phone.tap("Caballos", /Faraón/, fromMenu("Editar"));
    await phone.goOffline();
    await colleague.update("horse", horseId, { coat: "Castaña" });
    await phone.fill({ Raza: "PRE", Capa: "Torda" });
    await phone.tap("Guardar");
    await expect(phone.control("1 por enviar")).toBeVisible();
    await colleague.update("horse", horseId, { breed: "Lusitano" });
    await phone.goOnline();
    await phone.tap("1 por revisar");
    const under = (heading) => phone.page.getByText(heading, { exact: true }).locator("..");
    await expect(under("Lo que pusiste")).toHaveText([/TordaVale ahora$/, /PRE$/]);
    await expect(under("Lo que pusieron")).toHaveText([/Castaña$/, /LusitanoVale ahora$/]);
    await phone.inspect("review-two-fields", { axe: true });
    await phone.doubleTap("Usar lo mío");
    await phone.sees("Nada que revisar");
    await expect.poll(() => vet.find("horse", horseId)).toMatchObject({ breed: "PRE", coat: "Torda" });
  });

  test("an offline undo of an invoiced dose is one card, which a vet clears from another device", async ({
    server,
    newDevice,
  }) => {
    const { vet, clientId, horseId, kitItemId } = await stockedClinic(server);
    await vet.create("kitMovement", { kitItemId, horseId, reason: "use", qty: 10 });
    const [{ drug }] = await vet.all("treatment");
    const phone = await newDevice(await vet.invite({ role: "vet" }, "Diego Prueba"));
    await phone.tap("Caballos", /Faraón/);
    await phone.goOffline();
    await phone.tap(new RegExp(`^${drug}`), fromMenu(/^Deshacer/));
    await expect(phone.control("1 por enviar")).toBeVisible();
    const serviceLineIds = (await vet.all("serviceLine")).map(({ id }) => id);
    await vet.ok("POST", "/invoices", { id: randomUUID(), clientId, serviceLineIds });
    await phone.goOnline();
    await phone.tap("1 por revisar");
    await phone.sees(`Tratamiento · ${drug} · Faraón`, "Quisiste borrarlo");
    expect(await vet.all("treatment")).toHaveLength(1);

    const tablet = await newDevice(vet, TABLET);
    await tablet.tap("1 por revisar");
    await tablet.sees("Diego Prueba quiso borrarlo");
    await tablet.inspect("review-of-a-colleague");
    await tablet.tap("Descartar");
    await phone.sees("Nada que revisar");
  });

  test("a lost phone's refused work is corrected whole by the vet", async ({ server, newDevice }) => {
    const vet = await newVet(server);
    const { clientId, catalogItemId } = await vet.treatHorse();
    const horseId = await vet.create("horse", { name: "Luna", clientId });
    const assistant = await vet.invite({ role: "staff", permissions: ["records", "billing"] });
    const actId = randomUUID();
    const part = (entity, fields) => op("create", entity, { id: randomUUID(), horseId, ...fields }, { actId });
    await assistant.push(
      part("serviceLine", { catalogItemId, qty: 2 }),
      part("timelineEntry", { text: "Puntas en las muelas de arriba" }),
      part("vitalSigns", { heartRate: 4000 }),
    );
    const phone = await newDevice(vet);
    await phone.tap("1 por revisar");
    await phone.sees("Servicio · Nivelación · Luna", "Pablo Serrano lo añadió", "Va todo junto");
    await phone.inspect("review-whole-act", { axe: true });
    await phone.tap("Ver todas las partes");
    await phone.sees("Puntas en las muelas de arriba");
    await phone.inspect("review-every-part");
    await phone.tap("Corregir");
    await phone.front().getByRole("textbox").last().fill("40");
    await phone.inspect("review-fix");
    await phone.tap("Reenviar");
    await phone.sees("Nada que revisar");
    await expect.poll(() => vet.all("vitalSigns")).toMatchObject([{ heartRate: 40 }]);
    expect([await vet.all("timelineEntry"), await vet.all("charge")].map(({ length }) => length)).toEqual([1, 2]);
  });
}
