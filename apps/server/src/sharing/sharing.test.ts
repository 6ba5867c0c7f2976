import { DAY_MS } from "@equine/domain/common/time";
import { create } from "@equine/domain/model/writes";
import { boardsByHorse, changeRow } from "@equine/domain/sharing/feeding/board";
import { resendTheirs } from "@equine/sync/review";
import { describe, expect, test } from "vitest";
import { outcomeOf } from "../../../../packages/domain/testing/practice";
import { CLINIC, newVet, sampleVet, signUp } from "../../testing/client";
import { Phone } from "../../testing/phone";
import { useServer } from "../../testing/useServer";

const server = useServer();
const HAY = { meal: "morning", feed: "Heno", amount: "4 kg" };

describe("the feeding board and routes", () => {
  test("a groom edits and is named, an owner only reads, and a rider sees no board", async () => {
    const vet = await newVet(server);
    const horseId = await vet.create("horse", { name: "Faraón" });
    const [groom, owner, rider] = [
      await vet.invite({ role: "caretaker", horseIds: [horseId] }, "Nuria Moza"),
      await vet.invite({ role: "owner", horseIds: [horseId] }),
      await vet.invite({ role: "rider", horseIds: [horseId] }),
    ];
    const id = await vet.create("feedingBoard", { horseId, rows: [HAY], updatedBy: "anyone" });
    await groom.update("feedingBoard", id, { rows: [{ ...HAY, amount: "5 kg" }] });
    expect(await owner.attempt("update", "feedingBoard", { id, rows: [] })).toBe("forbidden");
    expect(await owner.all("feedingBoard")).toMatchObject([
      { rows: [{ amount: "5 kg" }], updatedByName: "Nuria Moza" },
    ]);
    expect(await rider.all("feedingBoard")).toEqual([]);
  });

  test("two offline phones that each start a board make one, and the amount that they disagree on is reviewed", async () => {
    const vet = await newVet(server);
    const horseId = await vet.create("horse", { name: "Faraón" });
    const phones = [await Phone.of(vet), await Phone.of(await vet.invite({ role: "caretaker", horseIds: [horseId] }))];
    for (const [at, { store }] of phones.entries())
      await store.save((read) => changeRow(read, horseId, { to: { ...HAY, amount: `${at + 1} kg` } }));
    for (const phone of phones) await phone.sync();
    expect((await boardsByHorse(phones[1].store)).get(horseId).rows).toEqual([{ ...HAY, amount: "2 kg" }]);
    expect(phones[1].review).toMatchObject([{ applied: true, replaced: { rows: [{ ...HAY, amount: "1 kg" }] } }]);
    await resendTheirs(phones[1].store, phones[1].review[0]);
    await phones[1].sync();
    expect(await vet.all("feedingBoard")).toMatchObject([{ rows: [{ ...HAY, amount: "1 kg" }] }]);
    expect(phones[1].review).toEqual([]);
  });

  test("a sale hides the earlier routes from the buyer, and the clinic keeps them", async () => {
    const vet = await newVet(server);
    const horseId = await vet.create("horse", { name: "Faraón" });
    const clientId = await vet.create("client", { name: "Ana Vidal" });
    const buyer = await Phone.of(await vet.invite({ role: "owner", horseIds: [horseId], clientId }));
    await vet.create("route", { horseId, durationS: 600 });
    await buyer.sync();
    const owners = [{ clientId, percent: 100 }];
    await vet.create("lifeEvent", { horseId, kind: "horseSold", date: "2020-01-01", owners });
    const later = await vet.create("route", { horseId, durationS: 900 });
    await buyer.sync();
    await buyer.expectToEqualServer();
    for (const entity of ["route", "routeSummary"]) {
      expect(await buyer.caller.all(entity)).toMatchObject([{ id: later }]);
      expect(await vet.all(entity)).toHaveLength(2);
    }
  });

  test("so it does with an earlier route that syncs or is restored after the sale", async () => {
    const vet = await newVet(server);
    const horseId = await vet.create("horse", { name: "Faraón" });
    const clientId = await vet.create("client", { name: "Ana Vidal" });
    const buyer = await vet.invite({ role: "owner", horseIds: [horseId], clientId });
    const ride = (day) => vet.create("route", { horseId, durationS: 600, at: `${day}T10:00:00.000Z` });
    const id = await ride("2020-01-02");
    await vet.write("delete", "route", { id });
    const owners = [{ clientId, percent: 100 }];
    await vet.create("lifeEvent", { horseId, kind: "horseSold", date: "2020-01-02", owners });
    await vet.write("restore", "route", { id });
    await ride("2020-01-01");
    const own = await ride("2020-01-02");
    for (const entity of ["route", "routeSummary"]) {
      expect(await buyer.all(entity)).toMatchObject([{ id: own }]);
      expect(await vet.all(entity)).toHaveLength(3);
    }
  });

  test("a rider's route, with just the specification's fields, reaches those who share the horse", async () => {
    const vet = await newVet(server);
    const [horseId, otherId] = [
      await vet.create("horse", { name: "Faraón" }),
      await vet.create("horse", { name: "Otro" }),
    ];
    const rider = await vet.invite({ role: "rider", horseIds: [horseId] }, "Ana Jinete");
    const points = [{ lat: 37, lng: -6, t: "2027-01-01T10:00:00.000Z", speed: 1.2, gait: "walk" }];
    const route = { points, distanceM: 900, gaitSeconds: { walk: 600, trot: 0, canter: 0 } };
    await rider.create("route", { horseId, ...route });
    expect(await rider.attempt("create", "route", { horseId: otherId, ...route })).toBe("forbidden");
    expect(await vet.all("routeSummary")).toMatchObject([{ riderName: "Ana Jinete", durationS: 600, at: points[0].t }]);
  });
});

describe("the subscription", () => {
  const status = (caller) => caller.ok("GET", "/me/subscription");
  const buy = (caller) => caller.ok("POST", "/me/subscription/purchase", { plan: "monthly" });
  const pushing = async (caller) => (await caller.call("POST", "/sync/push", { ops: [] })).status;
  const passDays = (days) => (server.clock.offset += days * DAY_MS);

  test("the trial starts with the first real clinic, once", async () => {
    const vet = await sampleVet(server);
    expect((await status(vet)).state).toBe("none");
    await vet.ok("POST", "/clinics", CLINIC);
    passDays(4);
    await vet.ok("POST", "/clinics", CLINIC);
    expect(await vet.ok("POST", "/me/subscription/trial", {})).toMatchObject({ state: "trial", daysLeft: 10 });
    passDays(11);
    expect((await status(vet)).state).toBe("lapsed");
    expect(await pushing(vet), "a sample never lapses").toBe(200);
    expect((await status(await signUp(server))).state).toBe("none");
  });

  test("a lapse stops everyone's writes in that vet's clinics, and nobody's reading", async () => {
    const vet = await newVet(server);
    const { horseId, request } = await vet.treatHorse();
    const groom = await vet.invite({ role: "caretaker", horseIds: [horseId] });
    passDays(15);
    expect([await pushing(vet), await pushing(groom), await pushing(await newVet(server))]).toEqual([402, 402, 200]);
    expect((await vet.call("POST", "/invoices", request)).body.code).toBe("subscription_lapsed");
    expect((await vet.upload("photo")).status).toBe(402);
    expect(await groom.all("horse")).toHaveLength(1);
    expect((await vet.call("GET", "/export")).status).toBe(200);

    await buy(groom);
    expect(await pushing(vet), "only a vet's subscription counts").toBe(402);
    await vet.ok("DELETE", `/memberships/${groom.membershipId}`);
    expect((await buy(vet)).state).toBe("active");
    await vet.ok("POST", "/invoices", request);
  });

  test("a partner's subscription keeps the clinic going", async () => {
    const vet = await newVet(server);
    await buy(await vet.invite({ role: "vet" }));
    passDays(15);
    expect(await pushing(vet)).toBe(200);
  });

  test("work queued before a lapse waits on the device, through a restart, and is sent on renewal", async () => {
    const vet = await newVet(server);
    const phone = await Phone.of(vet);
    await phone.save(create("horse", { name: "En cola" }));
    await vet.create("horse", { name: "De otro móvil" });
    passDays(15);
    await phone.sync({ checked: new Set() });
    await phone.restart();
    expect(await phone.store.list("horse")).toHaveLength(2);
    expect(await outcomeOf(phone.save(create("horse", { name: "Tarde" })))).toBe("subscription_lapsed");
    expect(await vet.all("horse")).toHaveLength(1);

    await buy(vet);
    await phone.sync();
    expect(await vet.all("horse")).toHaveLength(2);
    expect(phone.review).toEqual([]);
    await phone.expectToEqualServer();
  });
});
