import { newVet } from "../../apps/server/testing/client";
import { expect, test } from "../support/fixtures";

export function coveredScreens() {
  test("screens that were covered show what a colleague did meanwhile, even once the signal has gone", async ({
    server,
    newDevice,
  }) => {
    const colleague = await newVet(server);
    const { horseId, clientId } = await colleague.treatHorse();
    const phone = await newDevice(colleague);
    await phone.tap("Cobros");
    await phone.sees("Marta Ruiz");
    await phone.tap("Caballos", /Faraón/);
    await phone.sees("Nivelación");
    await phone.tap("Nota");
    await phone.fill({ Texto: "Menos calor" });

    await colleague.update("horse", horseId, { name: "Faraón II" });
    await colleague.update("client", clientId, { name: "Marta Ruiz Gil" });
    await colleague.create("timelineEntry", { horseId, kind: "note", text: "Herrado ayer" });
    await phone.goOffline();
    const pulled = phone.page.waitForResponse(async (reply) => (await reply.text()).includes("Herrado ayer"));
    await phone.goOnline();
    await pulled;
    await phone.goOffline();

    await expect(phone.field("Texto")).toHaveValue("Menos calor");
    await phone.tap("Guardar");
    await phone.sees("Faraón II", "Herrado ayer", "Menos calor");
    await phone.tap("Volver");
    await phone.sees("Faraón II");
    await phone.tap("Cobros");
    await phone.sees("Marta Ruiz Gil");
    await phone.goOnline();
    await phone.allSent();
  });
}
