import fc from "fast-check";
import { beforeEach, expect, test } from "vitest";
import { outcomeOf } from "../../../testing/practice";
import "../../../testing/seeded";
import { check, foaling, MADRID, on, ovulation, scan, Stud } from "../../../testing/stud";
import { wallClock } from "../../common/time";
import { horseGroup } from "../../model/groups";
import { update } from "../../model/writes";
import { breedingBoard } from "../board/board";
import { nextScanAt } from "../board/plan";
import { withdrawEvent } from "../entries/recording";
import { iggVerdict } from "../foals/foals";
import { outsideParentsOf } from "../foals/pedigree";
import { EMBRYO_BANK } from "../groups";
import { statusId } from "../ids";
import { dayZero } from "./cycles";
import { foalingWindow, nextHeat, ovulationWindow, synchronyOf } from "./timings";

let stud;
beforeEach(async () => void (stud = await Stud.open()));

const inFoal = () => stud.send([stud.cover("2027-04-09"), ovulation("2027-04-10"), check("2027-04-24", "pregnant")]);
const AFTER_FIRST_CHECK = [
  "2027-05-05",
  "2027-05-25",
  "2027-06-09",
  "2027-09-07",
  "2027-11-06",
  "2028-01-05",
  "2028-02-14",
  "2028-02-24",
  "2028-03-15",
];

test("ovulation on 10 April books the first scan, and a positive one the rest", async () => {
  await stud.send([stud.cover("2027-04-09")]);
  expect(dayZero((await stud.cycles())[0], MADRID)).toEqual({ day: "2027-04-09", estimated: true });
  await stud.send([ovulation("2027-04-10")]);
  expect(await stud.agenda()).toEqual(["2027-04-24"]);
  await stud.send([check("2027-04-24", "pregnant")]);
  expect(await stud.agenda(stud.mare, "done")).toEqual(["2027-04-24"]);
  expect(await stud.agenda()).toEqual(AFTER_FIRST_CHECK);
  expect(foalingWindow("2027-04-10")).toEqual({ from: "2028-02-24", expected: "2028-03-15", to: "2028-04-14" });
  expect(nextHeat("2027-04-10")).toEqual({ heat: "2027-04-25", ovulation: "2027-05-01" });
});

test("the induction window counts elapsed hours across the March clock change", () => {
  const induced = on("2027-03-27", "10:00");
  const { from, to } = ovulationWindow(induced);
  expect(wallClock(from, MADRID)).toEqual({ day: "2027-03-28", time: "23:00" });
  expect(wallClock(to, MADRID)).toEqual({ day: "2027-03-29", time: "11:00" });
  expect(wallClock(nextScanAt(induced, 24, true, MADRID), MADRID).time).toBe("11:00");
  expect(wallClock(nextScanAt(induced, 24, false, MADRID), MADRID).time).toBe("09:00");
});

test("correcting the ovulation moves the bookings; one moved by hand stays, and the board follows it", async () => {
  await inFoal();
  const seen = (await stud.cycles())[0].events[1];
  await stud.save([update("reproEvent", seen, { at: on("2027-04-11") })]);
  expect((await stud.agenda()).at(-1)).toBe("2028-03-16");
  const heartbeat = (await stud.list("appointment", horseGroup(stud.mare.id))).find(({ type }) => /latido/.test(type));
  await stud.save([update("appointment", heartbeat, { start: on("2027-05-08") })]);
  await stud.send([scan("2027-04-28", { follicles: [20] })]);
  const [row] = await breedingBoard(stud, on("2027-05-08"), MADRID);
  expect(row).toMatchObject({ phase: "pregnant", day: 27, due: true, next: { task: "check25", at: on("2027-05-08") } });
});

test("two ovulations warn, and twins make a same-day task and a recheck", async () => {
  const second = { kind: "cycle", at: on("2027-04-12"), scan: { right: { structure: "ovulated" } } };
  await stud.send([stud.cover("2027-04-09"), ovulation("2027-04-10"), ovulation("2027-04-11"), second]);
  expect((await stud.cycles())[0].ovulations.map(({ side }) => side)).toEqual(["left", "right"]);
  expect((await stud.get("mareStatus", statusId(stud.mare.id))).summary.twoOvulations).toBe(true);
  await stud.send([check("2027-04-24", "twins")]);
  expect(await stud.agenda()).toEqual(["2027-04-24", "2027-04-26", ...AFTER_FIRST_CHECK]);
  expect((await breedingBoard(stud, on("2027-04-24", "12:00"), MADRID))[0].urgency).toBe("twins");
});

test.each([check("2027-05-05", "empty"), { kind: "loss", at: on("2027-08-01") }])(
  "a $kind that ends the pregnancy cancels what remains, and deleting it brings that back",
  async (end) => {
    await inFoal();
    expect(await outcomeOf(stud.enter(stud.cover("2027-09-01")))).toBe("already_pregnant");
    const event = await stud.enter(end);
    expect(await stud.agenda()).toEqual([]);
    expect((await stud.cycles())[0].outcome).toBe("lost");
    stud.now = on("2027-05-05");
    await stud.save(withdrawEvent(stud, event, stud.mare));
    expect(await stud.agenda()).toEqual(AFTER_FIRST_CHECK);
  },
);

test("a foaling makes a linked foal with protocols and follow-ups, once", async () => {
  await inFoal();
  const event = await stud.enter(foaling("2028-03-15", [{ alive: true, sex: "mare" }, { alive: false }]));
  const [foal, ...others] = await stud.foals();
  expect(others).toEqual([]);
  expect(foal).toMatchObject({
    name: "Potra de Zambra 2028",
    birthDate: "2028-03-15",
    damId: stud.mare.id,
    sireId: stud.stallion.id,
    yardId: stud.yard.id,
    clientId: stud.mare.clientId,
  });
  expect((await stud.list("protocol")).filter(({ horseId }) => horseId === foal.id)).not.toEqual([]);
  expect(await stud.agenda(foal)).toEqual(["2028-03-15", "2028-08-12"]);
  expect(await stud.agenda()).toEqual(["2028-03-23"]);
  expect((await breedingBoard(stud, on("2028-03-15", "03:30"), MADRID))[0].next).toMatchObject({
    task: "stood",
    at: on("2028-03-15", "04:00"),
  });
  expect(await outcomeOf(stud.enter(foaling("2028-03-16"), { confirmed: true }))).toBe("already_foaled");

  await stud.save([update("horse", foal, { name: "Soleá" })]);
  await stud.enter(foaling("2028-03-14", [{ alive: true, sex: "stallion", igg: 900 }]), { existing: event });
  expect(await stud.foals()).toMatchObject([{ id: foal.id, name: "Soleá", sex: "stallion", birthDate: "2028-03-14" }]);
  expect(await stud.agenda(foal)).toEqual(["2028-08-11"]);
});

test("a mistaken foaling takes its foal back, unless the foal has records", async () => {
  await inFoal();
  const event = await stud.enter(foaling("2028-03-15"));
  await stud.save(withdrawEvent(stud, event, stud.mare));
  expect(await stud.foals()).toEqual([]);
  expect((await stud.cycles())[0].outcome).toBe("pregnant");
  const again = await stud.enter(foaling("2028-03-16"));
  expect(again.id).toBe(event.id);
  await stud.add("timelineEntry", { horseId: (await stud.foals())[0].id, text: "Lively" });
  expect(await outcomeOf(stud.save(withdrawEvent(stud, again, stud.mare)))).toBe("foal_has_records");
});

test("a foaling needs no pregnancy on record, and a late insemination names the sire", async () => {
  await stud.send([{ kind: "foaling", at: on("2028-03-15"), result: "Healthy colt" }]);
  expect((await stud.foals())[0].sireId).toBeUndefined();
  await stud.send([stud.cover("2027-04-09", { stallionId: undefined, stallionName: "Almirante" })]);
  expect(await outsideParentsOf(stud, (await stud.foals())[0])).toEqual({ sireId: "Almirante" });
});

test("a day-8 embryo transferred on 18 April is scanned on the 24th, and its dam is the donor", async () => {
  const recipient = await stud.addMare("Candela");
  await stud.send([stud.cover("2027-04-09", { semen: { forFlush: true } }), ovulation("2027-04-10")]);
  expect(await stud.agenda()).toEqual(["2027-04-17"]);
  await stud.send([ovulation("2027-04-11")], recipient);
  await stud.enter({ kind: "flush", at: on("2027-04-18"), embryosFound: 1 }, { embryos: [{ embryoAgeDays: 8 }] });
  const [embryo] = await stud.list("embryo", EMBRYO_BANK);
  const transfer = {
    kind: "transfer",
    method: "et_fresh",
    at: on("2027-04-18", "10:00"),
    stallionId: embryo.stallionId,
    embryoTransfer: { donorId: stud.mare.id, embryoId: embryo.id, ageDays: 8 },
  };
  await stud.enter(transfer, { horse: recipient, charge: { tier: 1, unitPrice: "300", payerId: stud.mare.clientId } });
  expect(await stud.agenda(recipient)).toEqual(["2027-04-24"]);
  expect(await stud.agenda()).toEqual([]);
  expect(await stud.list("embryo", EMBRYO_BANK)).toEqual([]);
  expect(await stud.list("charge", "unbilled")).toMatchObject([{ clientId: stud.mare.clientId, net: "300.00" }]);
  expect(await outcomeOf(stud.enter(transfer, { horse: await stud.addMare("Triana") }))).toBe("embryo_gone");
  await stud.enter(foaling("2028-03-15"), { horse: recipient });
  expect(await stud.foals()).toMatchObject([
    { damId: stud.mare.id, carrierId: recipient.id, sireId: stud.stallion.id, clientId: stud.mare.clientId },
  ]);
});

test("synchrony and IgG are read at their boundaries", () => {
  const fits = ["08", "09", "10", "12", "13", "14"].map((day) => synchronyOf(`2027-04-${day}`, "2027-04-10").fit);
  expect(fits).toEqual(["unfit", "usable", "ideal", "ideal", "usable", "unfit"]);
  expect([399, 400, 800, 801].map(iggVerdict)).toEqual(["iggFailure", "iggPartial", "iggPartial", "iggAdequate"]);
});

test("the unusual is questioned and then allowed", async () => {
  await stud.enter(stud.cover("2027-04-09"));
  const rival = stud.cover("2027-04-10", { stallionId: undefined, stallionName: "Almirante" });
  expect(await outcomeOf(stud.enter(rival))).toBe("unusual_second_stallion");
  await stud.enter(rival, { confirmed: true });
  expect(await outcomeOf(stud.enter(foaling("2028-05-14")))).toBe("unusual_gestation");
  await stud.enter(foaling("2028-05-14"), { confirmed: true });
  expect((await stud.foals())[0].sireId).toBeUndefined();
});

test("the impossible is refused with its reason", async () => {
  const { mare, stallion } = stud;
  const gelding = await stud.add("horse", { name: "Lucero", sex: "gelding" });
  const daughter = await stud.add("horse", { name: "Soleá", sex: "mare", damId: mare.id });
  const ejaculate = { volumeMl: 60, concentration: 150, totalMotility: 50, progressive: 60 };
  const attempts = {
    not_a_mare: () => stud.send([check("2027-04-24", "pregnant")], gelding),
    not_a_stallion: () => stud.send([stud.cover("2027-04-09", { stallionId: gelding.id })]),
    born_before_parent: () => stud.add("horse", { name: "Old", birthDate: "2010-01-01", damId: mare.id }),
    bred_before_birth: () => stud.send([foaling("2014-01-01")]),
    ancestor_of_itself: () => stud.save([update("horse", mare, { damId: daughter.id })]),
    has_breeding_records: () => stud.save([update("horse", mare, { sex: "gelding" })]),
    method_does_not_fit: () => stud.send([stud.cover("2027-04-09", { method: "et_fresh" })]),
    future_date: () => stud.send([ovulation("2030-01-01")]),
    progressive_above_total: () =>
      stud.enter({ kind: "stallionCollection", at: on("2027-04-01"), ejaculate }, { horse: stallion }),
  };
  for (const [code, attempt] of Object.entries(attempts)) expect(await outcomeOf(attempt)).toBe(code);
});

test("events give the same agenda, state and foal in any order of entry", async () => {
  const story = () => [
    scan("2027-03-18", { follicles: [38] }, { oedema: 3 }),
    stud.cover("2027-03-19"),
    check("2027-04-03", "empty"),
    stud.cover("2027-04-09"),
    ovulation("2027-04-10"),
    check("2027-04-24", "twins"),
    check("2027-05-05", "pregnant"),
    foaling("2028-03-15"),
  ];
  const resultOf = async (order) => {
    stud = await Stud.open();
    await stud.send(order.map((at) => story()[at]));
    const { phase, since } = (await stud.get("mareStatus", statusId(stud.mare.id))).summary;
    const foals = (await stud.foals()).map(({ birthDate, sireId }) => [birthDate, sireId === stud.stallion.id]);
    return {
      phase,
      since,
      foals,
      agenda: await stud.agenda(),
      outcomes: (await stud.cycles()).map(({ outcome }) => outcome),
    };
  };
  const orders = fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6, 7], { minLength: 5 });
  await fc.assert(
    fc.asyncProperty(orders, async (order) => {
      expect(await resultOf(order)).toEqual(await resultOf([...order].sort()));
    }),
    { numRuns: 20 },
  );
});
