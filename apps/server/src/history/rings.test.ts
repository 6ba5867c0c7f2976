import { DAY_MS } from "@equine/domain/common/time";
import { expect, onTestFinished, test } from "vitest";
import { newVet } from "../../testing/client";
import { startTestServer } from "../../testing/server";

const daysAgo = (days) => new Date(Date.now() - days * DAY_MS).toISOString().slice(0, 10);

test("a ring follows an alert to another horse, a horse that leaves, and the passing of days", async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const vet = await newVet(server);
  const ids = [];
  for (const name of ["Alba", "Brisa", "Canela"]) ids.push(await vet.create("horse", { name }));
  const rings = async () => {
    const horses = await vet.all("horse");
    return ids.map((id) => horses.find((horse) => horse.id === id).statusRing);
  };

  const values = [{ analyte: "saa", value: 90, high: 20 }];
  const alertId = await vet.create("labResult", { horseId: ids[0], panel: "saa", values });
  await vet.create("protocol", { horseId: ids[2], kind: "shoeing", intervalDays: 40, lastDone: daysAgo(37) });
  expect(await rings()).toEqual(["red", "green", "green"]);
  await vet.update("labResult", alertId, { horseId: ids[1] });
  expect(await rings()).toEqual(["green", "red", "green"]);
  server.clock.offset = 6 * DAY_MS;
  expect(await rings()).toEqual(["green", "red", "yellow"]);
  await vet.update("horse", ids[2], { status: "inactive" });
  expect(await rings()).toEqual(["green", "red", "green"]);
});
