import { expect, test } from "vitest";
import { Practice } from "../../testing/practice";
import { horseCounts } from "./ownership";

test("a horse counts once for its yard and for each owner of the day, and not at all once it has left", async () => {
  const practice = new Practice();
  const [ana, pablo, marta] = [
    await practice.add("client", { name: "Ana" }),
    await practice.add("client", { name: "Pablo" }),
    await practice.add("client", { name: "Marta" }),
  ];
  const yard = await practice.add("yard", { name: "Los Olivos" });
  const horse = (name, more) => practice.add("horse", { name, clientId: ana.id, yardId: yard.id, ...more });
  const { id: horseId } = await horse("Faraón");
  await horse("Zambra");
  await horse("Zafiro", { status: "dead" });
  const share = ({ id }, more) =>
    practice.add("ownershipShare", { horseId, clientId: id, percent: 50, from: "2026-01-01", ...more });
  await share(marta, { from: "2025-01-01", to: "2025-12-31" });
  await share(ana);
  await share(pablo);

  expect(Object.fromEntries(await horseCounts(practice, "2027-01-06"))).toEqual({
    [ana.id]: 2,
    [pablo.id]: 1,
    [yard.id]: 2,
  });
});
