import { dayOf } from "@equine/domain/common/time";
import { fromMenu } from "../support/device";
import { expect, TABLET, test } from "../support/fixtures";
import { clinicWithYard, day, ZONE } from "../support/yard";

const FLU = { kind: "vaccination", disease: "influenza", intervalDays: 365 };
const [HAY, OATS] = ["Heno", "Avena"].map((feed) => ({ meal: "morning", feed, amount: "2 kg" }));

export function mergesAndColleagues() {
  test("a merge shows what differs, keeps what the vet chose, and opens the horse once the phone has it", async ({
    server,
    newDevice,
  }) => {
    const { vet, horses } = await clinicWithYard(server, 2);
    const [{ id: keptId }, { clientId }] = horses;
    await vet.update("horse", keptId, { breed: "PRE", warnings: "Cocea" });
    const duplicate = {
      name: "La torda",
      clientId,
      breed: "Lusitano",
      coat: "Torda",
      warnings: "Alergia a la penicilina",
    };
    const mergedId = await vet.create("horse", { ...duplicate, foodChain: "excluded" });
    for (const horseId of [keptId, mergedId]) await vet.create("protocol", { horseId, ...FLU, lastDone: day(-100) });
    await vet.create("feedingBoard", { horseId: keptId, rows: [HAY] });
    await vet.create("feedingBoard", { horseId: mergedId, rows: [{ ...HAY, amount: "5 kg" }, OATS] });
    await vet.create("timelineEntry", { horseId: mergedId, text: "Tos seca" });
    const phone = await newDevice(vet);

    await phone.tap("Caballos", /Alondra/, fromMenu("Propiedad e historia"), fromMenu("Fusionar con otra ficha"));
    await phone.tap(/^La otra ficha/, /La torda/, "Lusitano");
    await phone.sees("Pablo Serrano", "Cocea · Alergia a la penicilina", "Gripe", "no coinciden: revisa el resultado");
    await phone.inspect("merge-phone", { axe: true });
    await phone.text("no coinciden: revisa").scrollIntoViewIfNeeded();
    await phone.inspect("merge-joined");
    await phone.page.setViewportSize(TABLET.viewport);
    await phone.inspect("merge-desk");

    // The merge is done on the server, and the pull that brings it is slow.
    let letThrough;
    const signal = new Promise((resolve) => (letThrough = resolve));
    await phone.page.context().route("**/sync/pull*", (route) => signal.then(() => route.continue()));
    await phone.tap("Fusionar");
    await phone.sees("Actualizando este dispositivo");
    letThrough();
    await phone.sees("Fichas fusionadas", "Tos seca", "Alergia a la penicilina");
    expect(await vet.find("horse", keptId)).toMatchObject({ name: "Alondra", breed: "Lusitano", coat: "Torda" });
    expect(await vet.all("protocol")).toHaveLength(1);
    expect(await vet.all("feedingBoard")).toMatchObject([{ horseId: keptId, rows: [HAY, OATS] }]);
  });

  test("what I am typing is not lost when a colleague merges or deletes the horse", async ({ server, newDevice }) => {
    const { vet, horses } = await clinicWithYard(server, 2);
    const [{ id: keptId, clientId }, { id: deletedId }] = horses;
    const mergedId = await vet.create("horse", { name: "La torda", clientId });
    const phone = await newDevice(vet);
    const typeWhile = async (name, warning, meanwhile) => {
      await phone.page.goto("/");
      await phone.tap("Caballos", name, fromMenu("Editar"));
      await phone.fill({ "Avisos permanentes": warning });
      await meanwhile();
      await phone.pulled();
      await phone.tap("Guardar");
    };

    await typeWhile(/La torda/, "Muerde", () => vet.ok("POST", "/merges", { entity: "horse", keptId, mergedId }));
    await expect.poll(() => vet.find("horse", keptId)).toMatchObject({ name: "Alondra", warnings: "Muerde" });

    await typeWhile(/Azahara/, "Cocea", () => vet.write("delete", "horse", { id: deletedId }));
    await phone.tap("1 por revisar");
    await phone.sees("Cocea");
    await phone.inspect("edit-of-deleted");
  });

  test("a note that I am correcting reaches the horse that its own is merged into", async ({ server, newDevice }) => {
    const { vet, horses } = await clinicWithYard(server, 1);
    const [{ id: keptId, clientId }] = horses;
    const mergedId = await vet.create("horse", { name: "La torda", clientId });
    await vet.create("timelineEntry", { horseId: mergedId, text: "Tos seca" });
    const phone = await newDevice(vet);
    await phone.tap("Caballos", /La torda/, /Tos seca/, "Editar");
    await phone.page.getByRole("textbox").filter({ visible: true }).first().fill("Tos seca y fiebre");
    await vet.ok("POST", "/merges", { entity: "horse", keptId, mergedId });
    await phone.pulled();
    await phone.tap("Guardar");
    await expect.poll(() => vet.all("timelineEntry")).toMatchObject([{ horseId: keptId, text: "Tos seca y fiebre" }]);
  });

  test("a stop that I finish with no signal stays done, and the colleague who moved it is told", async ({
    server,
    newDevice,
  }) => {
    const { vet, horses, price, book } = await clinicWithYard(server, 1);
    await book(horses[0], "10:00", { plannedItemIds: [await price("consultation", { prices: ["50.00"] })] });
    const [mine, theirs] = [await newDevice(vet), await newDevice(await vet.invite({ role: "vet" }))];
    const stops = async () =>
      (await vet.all("appointment")).map(({ start, status }) => `${dayOf(start, ZONE)} ${status}`);
    await mine.sees("Alondra");
    await mine.goOffline();
    await theirs.tap("+1 día");
    await expect.poll(stops).toEqual([`${day(1)} scheduled`]);

    await mine.tap(/Alondra/, "Empezar visita", "Terminar visita");
    await mine.sees("Informe de la visita");
    await mine.goOnline();

    await expect.poll(stops).toEqual([`${day(0)} done`]);
    await theirs.sees("Otra persona atendió a Alondra", "Habías movido la cita");
    await theirs.inspect("overruled");
    await theirs.tap("Entendido");
    await theirs.doesNotSee("Otra persona atendió");
  });

  test("two people who change one feed leave one ration, and the second can put the first's back", async ({
    server,
    newDevice,
  }) => {
    const { vet, horses } = await clinicWithYard(server, 1);
    const id = await vet.create("feedingBoard", { horseId: horses[0].id, rows: [HAY, OATS] });
    const amounts = async () => (await vet.find("feedingBoard", id)).rows.map(({ amount }) => amount);
    const groom = await newDevice(await vet.invite({ role: "caretaker", horseIds: [horses[0].id] }));
    await groom.tap(/^Raci/, /Heno/);
    await groom.goOffline();
    await vet.update("feedingBoard", id, {
      rows: ["5 kg", "1 kg"].map((amount, at) => ({ ...[HAY, OATS][at], amount })),
    });
    await groom.fill({ Cantidad: "3 kg" });
    await groom.tap("Guardar");
    await groom.goOnline();

    await expect.poll(amounts).toEqual(["3 kg", "1 kg"]);
    await groom.tap(/revisar|conflicto/);
    await groom.inspect("feed-clash");
    await groom.tap("Usar lo suyo");
    await expect.poll(amounts).toEqual(["5 kg", "1 kg"]);
  });
}
