import { faultsInClinic } from "@equine/domain/agreement/rules";
import { debtorsByAge } from "@equine/domain/billing/payments/debtors";
import { readPin } from "@equine/domain/directory/pins";
import { breedingBoard } from "@equine/domain/reproduction/board/board";
import { stopsDuring } from "@equine/domain/schedule/stops";
import sharp from "sharp";
import { afterEach, expect, test } from "vitest";
import { Caller, PASSWORD, sampleVet } from "../../testing/client";
import { useServer } from "../../testing/useServer";
import { readClinic } from "../agreement/check";
import { UnrestrictedReader } from "../data/unrestrictedReader";

const server = useServer();
const MADRID = "Europe/Madrid";

afterEach(() => (server.clock.offset = 0));

test.each([
  ["the 1st, just after midnight", "2027-06-01T00:02:00+02:00"],
  ["the Sunday on which the clocks go forward", "2027-03-28T10:00:00+02:00"],
  ["New Year's Day", "2028-01-01T09:00:00+01:00"],
  ["an evening in August", "2027-08-17T21:00:00+02:00"],
])("the sample clinic is a whole demo on %s", async (_, moment) => {
  server.clock.offset = Date.parse(moment) - Date.now();
  const [today, now] = [moment.slice(0, 10), new Date(moment).toISOString()];
  const { clinicId } = await sampleVet(server);
  const { books, grants } = await readClinic(server.services.db, clinicId);
  const read = new UnrestrictedReader(server.services.db, clinicId, "A test");
  expect(await faultsInClinic(books, grants)).toEqual([]);

  const dates = books.all("invoice").map(({ date }) => date);
  expect(dates.toSorted().at(-1)).toBe(today);
  expect((await debtorsByAge(read, today)).bands).not.toContain("0.00");
  for (const entity of ["serviceLine", "payment", "labResult", "reproEvent"])
    expect(books.all(entity).filter(({ at }) => at > now)).toEqual([]);

  const vaccinations = books.all("serviceLine").filter(({ name }) => name === "Vacunación gripe-tétanos");
  const doses = books.all("treatment").filter(({ drug, kitItemId }) => /^Vacuna/.test(drug) && kitItemId);
  expect(vaccinations.length).toBeGreaterThan(2);
  expect(doses.map(({ visitId }) => visitId).sort()).toEqual(vaccinations.map(({ visitId }) => visitId).sort());
  expect(doses.map((dose) => books.find("prescription", dose.prescriptionId).status)).not.toContain("draft");

  expect(books.all("labResult").map(({ values }) => values.length)).toEqual([15, 15, 15, 15]);
  expect(books.all("yard").filter(({ town, pin }) => town && readPin(pin))).toHaveLength(3);

  const board = await breedingBoard(read, now, MADRID);
  expect(Object.fromEntries(board.map(({ mare, phase }) => [mare.name, phase]))).toMatchObject({
    Candela: "heat",
    Zambra: "induced",
    Perla: "bred",
    Alondra: "pregnant",
    Gitana: "foaled",
  });
  const stops = await stopsDuring(read, today, 1, MADRID);
  expect(stops[0].appointments.map(({ type }) => type)).toEqual(Array(4).fill("Gripe y tétanos"));
  expect(stops.map(({ appointments }) => appointments[0].type)).toContain("Examen neonatal e IgG");
});

test("its three vets are invented: they did its work, cannot sign in, and cannot be left in charge", async () => {
  const vet = await sampleVet(server);
  const members = await vet.all("membership");
  const invented = members.filter((member) => member.invented);
  expect(invented).toHaveLength(3);
  const authors = new Set((await vet.all("visit")).map(({ authorId }) => authorId));
  expect(authors).toEqual(new Set(invented.map(({ userId }) => userId)));
  for (const { email } of invented)
    expect((await new Caller(server).call("POST", "/auth/login", { email, password: PASSWORD })).status).toBe(401);

  const own = members.find((member) => !member.invented);
  expect((await vet.call("DELETE", `/memberships/${own.id}`)).body.code).toBe("last_vet");
  await vet.ok("PUT", `/memberships/${invented[0].id}`, { role: "staff", permissions: [], horseIds: [] });
  await vet.ok("DELETE", `/memberships/${invented[1].id}`);
  expect((await readClinic(server.services.db, vet.clinicId)).grants.map(({ userId }) => userId)).toEqual([own.userId]);
});

test("its radiographs can be opened, and show bright bone on a dark film", async () => {
  const vet = await sampleVet(server);
  const pictures = await vet.all("attachment");
  expect(pictures).toHaveLength(4);
  for (const { fileUri } of pictures) {
    const { min, max, mean } = (await sharp((await vet.call("GET", fileUri)).bytes).stats()).channels[0];
    expect([min < 20, max > 200, mean > 25 && mean < 90]).toEqual([true, true, true]);
  }
});
