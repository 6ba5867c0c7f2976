import { instantAt } from "@equine/domain/common/time";
import { expect, test } from "./support/fixtures";
import { newStud } from "./support/stud";
import { day, ZONE } from "./support/yard";

test("Today puts a newborn and a mare about to ovulate before the stops, and a missed stop last", async ({
  server,
  newDevice,
}) => {
  const { vet, addMare, stallionId: horseId } = await newStud(server);
  const foaling = { kind: "foaling", birth: { foals: [{ sex: "mare" }] } };
  await addMare("Marisma", [[-1, foaling]]);
  await addMare("Soleá", [[-6, foaling]]);
  await addMare("Zambra", [[-1, { kind: "cycle", nextScanHours: 24, scan: { left: { follicles: [45] }, oedema: 4 } }]]);
  await vet.create("appointment", { horseId, start: instantAt(day(0), "00:05", ZONE) });
  await vet.create("appointment", { horseId, start: instantAt(day(-9), "09:00", ZONE) });
  const phone = await newDevice(vet);

  const inOrder = [
    /^Marisma · Recién parida Examen neonatal/,
    /a punto de ovular Zambra/,
    "Empezar",
    "Voy con retraso",
    /^Cita sin hacer/,
  ];
  for (const name of inOrder) await expect(phone.control(name).first()).toBeVisible();
  const tops = await Promise.all(inOrder.map(async (name) => (await phone.control(name).first().boundingBox()).y));
  expect(tops).toEqual(tops.toSorted((one, other) => one - other));
  expect(tops[0]).toBeLessThan(200);
  await phone.doesNotSee("Soleá · Recién parida");
  await expect(phone.control(/^Cambiar/), "a clinic switch, with only one clinic").toHaveCount(0);

  await phone.tap(/Ir a otro día$/, "En 7 días", "Listo");
  await phone.doesNotSee("00:05");
  await phone.sees("a punto de ovular");
});
