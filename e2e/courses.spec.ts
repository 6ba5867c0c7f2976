import { stockedClinic } from "../apps/server/src/kit/testing/stockedClinic";
import { newVet } from "../apps/server/testing/client";
import { pdfText } from "../apps/server/testing/pdf";
import { filming } from "./support/fakeCamera";
import { expect, test } from "./support/fixtures";

test("with no signal, a course is one card, and is corrected and prescribed as one", async ({ server, newDevice }) => {
  const { vet, horseId, kitItemId } = await stockedClinic(server, { item: { qty: 200 } });
  const phone = await newDevice(vet);
  await phone.page.goto(`/app/horses/${horseId}?tab=treatments`);
  await phone.tap("Administrar", "Añadir medicamento", /^Flunixino/);
  await phone.goOffline();
  await phone.fill({ "Cantidad (ml)": "20", Indicación: "Cólico" });
  await phone.tap("Vía, pauta y plazos", "24 h");
  await phone.fill({ "Duración (días)": "5" });
  await phone.fill({ "Hora de la primera dosis": "09:00" });
  await phone.tap(/^Prescripción excepcional/);
  await expect(phone.field("Tiempo de espera (días)")).toHaveValue("15");
  await phone.sees("100 ml", "80 ml", "Día 5,");
  await phone.inspect("course-card", { axe: true });
  await phone.tap("Guardar", /^Flunixino/);
  await phone.sees("20 ml cada 24 horas");
  await phone.inspect("course-treatment");
  await phone.fill({ "Días de tratamiento": "3" });
  await phone.tap("Guardar", /^Flunixino/, /^Receta/, "Emitir en papel");
  await phone.goOnline();
  await phone.allSent();
  expect(await pdfText((await phone.download("Imprimir las tres copias")).bytes)).toMatch(
    /20 ml cada 24 horas.*3 días.*excepcional.*60 ml.*15 días/,
  );
  expect((await vet.find("kitItem", kitItemId)).qty).toBe(140);
});

test.extend(filming("010847000661598010AB1217280331", "qrcode"))(
  "a code whose separator was dropped offers both readings",
  async ({ server, newDevice }) => {
    const phone = await newDevice(await newVet(server), { permissions: ["camera"] });
    await phone.tap("Nuevo", "Escanear medicamento");
    await phone.sees("Lote AB1217280331");
    await phone.inspect("kit-two-readings");
    await phone.tap(/^Lote AB12 /);
    await expect(phone.field("Lote")).toHaveValue("AB12");
    await expect(phone.field("Caducidad")).toHaveValue("31/03/2028");
    await phone.inspect("kit-receive-dated");
  },
);
