import { fromMenu } from "../support/device";
import { expect, test } from "../support/fixtures";
import { newStud, on, openBreedingOf, save } from "../support/stud";

export function breedingMistakes() {
  test("a scan's lavage and a flush's embryos follow their corrections, and a deleted scan comes back whole", async ({
    server,
    newDevice,
  }) => {
    const { vet, addMare } = await newStud(server);
    const mareId = await addMare("Zambra");
    const phone = await newDevice(vet);
    const charged = async () => (await phone.allSent(), (await vet.all("charge")).length);
    await openBreedingOf(phone, mareId);
    await phone.tap("Ecografía");
    await save(phone);
    await expect.poll(charged).toBe(1);

    await phone.tap(/^Ecografía.*\d:\d\d/, "Lavado");
    await phone.inspect("breeding-correction");
    await save(phone);
    await expect.poll(charged).toBe(2);
    await phone.tap(/^Ecografía.*Lavado/, fromMenu("Borrar este registro"));
    await expect.poll(charged).toBe(0);
    await phone.tap("Deshacer");
    await expect.poll(charged).toBe(2);
    await phone.tap(/^Ecografía.*Lavado/, "Lavado");
    await save(phone);
    await expect.poll(charged).toBe(1);

    await phone.tap(fromMenu("Lavado embrionario", "Otro registro"), "2", "Blastocisto");
    await save(phone);
    await phone.tap(/^Lavado embrionario.*2 embriones/, "1", "Guardar");
    await phone.sees("Marca los que sobran: 1.");
    await phone.inspect("flush-correction");
    await phone.tap(/^Embrión \d.*Blastocisto/);
    await save(phone);
    await phone.allSent();
    expect((await vet.all("embryo")).map(({ embryoStage }) => embryoStage)).toEqual([undefined]);
  });

  test("a foaling on the wrong mare is moved with no signal, with its foal and its charge", async ({
    server,
    newDevice,
  }) => {
    const { vet, addMare } = await newStud(server);
    const clientId = await vet.create("client", { name: "Yeguada Norte" });
    const [wrongId, mareId] = [await addMare("Zambra"), await addMare("Candela", [], clientId)];
    const phone = await newDevice(vet);
    await openBreedingOf(phone, wrongId);
    await phone.tap("Parto");
    await save(phone);
    await phone.allSent();
    await openBreedingOf(phone, wrongId);
    await phone.goOffline();
    await phone.tap(/^Parto.*\d:\d\d/);
    await phone.tap("Anotar IgG o corregir", fromMenu("Mover a otra yegua"), /^Candela/);
    await phone.sees("Movido a la ficha de Candela", /Genealogía|No constan sus padres/);
    await phone.inspect("foaling-moved");
    await phone.goOnline();
    await expect.poll(() => vet.all("charge")).toMatchObject([{ horseId: mareId, clientId }]);
    expect((await vet.all("horse")).filter(({ damId }) => damId)).toMatchObject([{ damId: mareId, clientId }]);
  });

  test("a check that a script sent only in words waits on Today for the vet", async ({ server, newDevice }) => {
    const { vet, addMare, covered } = await newStud(server);
    const mareId = await addMare("Zambra", [[-15, covered]]);
    await vet.create("reproEvent", { mareId, kind: "pregnancyCheck", at: on(-1), result: "No está preñada" });
    const phone = await newDevice(vet);
    await phone.tap(/Falta anotar el resultado/);
    await phone.sees("Llegó solo con este texto: «No está preñada»");
    await phone.inspect("check-in-words");
    await phone.tap("Vacía");
    await save(phone);
    await phone.doesNotSee("Falta anotar el resultado");
    await phone.allSent();
    expect(await vet.all("mareStatus")).toMatchObject([
      { summary: { last: { pregnancyCheck: { finding: "empty" } } } },
    ]);
    expect(await vet.all("charge")).toEqual([]);
  });
}
