import { beforeEach, expect, test } from "vitest";
import { outcomeOf } from "../../../testing/practice";
import { check, foaling, MADRID, on, scan, Stud } from "../../../testing/stud";
import { starterItemId } from "../../clinic/starterCatalog";
import { newId } from "../../common/ids";
import { certificateValues } from "../../documents/breedingCertificates";
import { horseGroup } from "../../model/groups";
import { update } from "../../model/writes";
import { embryoBank } from "../bank/embryos";
import { outsideParentsOf } from "../foals/pedigree";
import { payerOf } from "../mares/cycles";
import { embryoChoice, readInsemination, readTransfer } from "./breedingEntry";
import { withdrawEvent } from "./recording";

let stud;
beforeEach(async () => void (stud = await Stud.open()));

const flush = (embryo) =>
  stud.enter({ kind: "flush", at: on("2027-04-18"), embryosFound: 1 }, { embryos: [{ embryoAgeDays: 8, ...embryo }] });
const choiceOn = async (day) => embryoChoice((await embryoBank(stud))[0], day, MADRID);

test("a lavage is charged with its scan, and both charges follow the scan's date and its deletion", async () => {
  const lavage = await stud.get("catalogItem", starterItemId(stud.clinicId, "lavage"));
  await stud.save([update("catalogItem", lavage, { prices: ["55.00"] })]);
  const charges = async () => (await stud.list("charge", "unbilled")).map(({ net, date }) => `${net} ${date}`).sort();
  const fields = scan("2027-04-11", { follicles: [] }, { actions: ["lavage", "caslick"] });
  const event = await stud.enter(fields, { charge: { tier: 1, unitPrice: "40" } });
  expect(await charges()).toEqual(["40.00 2027-04-11", "55.00 2027-04-11"]);
  const moved = await stud.enter({ ...fields, at: on("2027-04-10") }, { existing: event });
  expect(await charges()).toEqual(["40.00 2027-04-10", "55.00 2027-04-10"]);
  await stud.save(withdrawEvent(stud, moved, stud.mare));
  expect(await charges()).toEqual([]);
});

test.each([
  ["semen_arrived", "2027-04-09", "Almirante", "semen_used"],
  ["to_order", "2027-04-09", " almirante", "semen_used"],
  ["to_order", "2027-04-11", "Almirante", "to_order"],
  ["semen_arrived", "2027-04-09", "Otro", "semen_arrived"],
])("an order %s for %s, after an insemination with %s, is %s", async (status, arrivesOn, stallionName, after) => {
  const order = { stallionName: "Almirante", semenCentre: "Centro", orderBy: on("2027-04-08"), status, arrivesOn };
  const { id } = await stud.add("semenOrder", { ...order, horseId: stud.mare.id });
  await stud.enter(stud.cover("2027-04-09", { method: "ai_chilled", stallionId: undefined, stallionName }));
  expect((await stud.findAnywhere("semenOrder", id)).status).toBe(after);
});

test("a dose typed for one method is dropped under another, so a cover takes no straws", () => {
  const lotId = newId();
  const typed = { stallionId: "", stallionName: "Almirante", lotId, straws: "4", volumeMl: "20", forFlush: false };
  const doses = ["natural", "ai_fresh", "ai_frozen"].map((method) => readInsemination({ ...typed, method }).semen);
  expect(doses).toEqual([{}, { volumeMl: 20 }, { lotId, straws: 4 }]);
});

test("a stallion whose latest test was positive is questioned", async () => {
  const tested = (date, testPositive) =>
    stud.add("studTest", { horseId: stud.stallion.id, studDisease: "contagious_metritis", date, testPositive });
  await tested("2027-02-01", true);
  expect(await outcomeOf(stud.enter(stud.cover("2027-04-09")))).toBe("unusual_positive_stallion");
  await tested("2027-03-01", false);
  expect(await outcomeOf(stud.enter(stud.cover("2027-04-09")))).toBe("accepted");
});

test("an embryo is fresh on its day, chilled after it, and vitrified once it has a place in the tank", async () => {
  await flush();
  expect([(await choiceOn("2027-04-18")).method, (await choiceOn("2027-04-19")).method]).toEqual([
    "et_fresh",
    "et_chilled",
  ]);
  await stud.save([update("embryo", (await embryoBank(stud))[0].embryo, { tankPlace: "1 / 5" })]);
  expect((await choiceOn("2028-04-19")).method).toBe("et_frozen");
});

test("the donor's insemination, entered last of all, still names the foal's sire", async () => {
  const horse = await stud.addMare("Candela");
  const flushed = await flush();
  const transfer = { kind: "transfer", at: on("2027-04-18", "10:00"), ...readTransfer(await choiceOn("2027-04-18")) };
  await stud.enter(transfer, { horse });
  await stud.send([check("2027-04-24", "pregnant")], horse);
  expect(payerOf((await stud.cycles(horse))[0])).toBe(stud.mare.clientId);
  await stud.enter(foaling("2028-03-15"), { horse });
  expect(payerOf((await stud.cycles(horse))[0])).toBeUndefined();

  await stud.send([stud.cover("2027-04-09")]);
  expect(await stud.foals()).toMatchObject([{ damId: stud.mare.id, sireId: stud.stallion.id }]);
  expect(await outcomeOf(stud.save(withdrawEvent(stud, flushed, stud.mare)))).toBe("embryo_transferred");
});

test("deleting a flush takes its untransferred embryos with it", async () => {
  await stud.save(withdrawEvent(stud, await flush(), stud.mare));
  expect(await stud.list("embryo", horseGroup(stud.mare.id))).toEqual([]);
});

test("an outside donor is named as the dam, and the recipient never is", async () => {
  const embryoTransfer = { donorName: "Reina del Norte", ageDays: 7 };
  await stud.send([
    { kind: "transfer", method: "et_frozen", at: on("2027-04-18"), embryoTransfer },
    foaling("2028-03-15"),
  ]);
  const [foal] = await stud.foals();
  expect([foal.name, foal.damId, foal.carrierId]).toEqual(["Potro de Reina del Norte 2028", undefined, stud.mare.id]);
  expect(await outsideParentsOf(stud, foal)).toEqual({ damId: "Reina del Norte" });
  const wanted = { templateKey: "foaling_cert", language: "es", timeZone: MADRID };
  expect((await certificateValues(stud, stud.mare.id, wanted)).geneticDam).toBe("Reina del Norte");
});
