// Two people with no signal, each changing the same stop, protocol, board or note.
import { setTimeout as pause } from "node:timers/promises";
import { addDays, dayOf, instantAt } from "@equine/domain/common/time";
import { horseGroup } from "@equine/domain/model/groups";
import { create, remove, update } from "@equine/domain/model/writes";
import { attachmentWrites } from "@equine/domain/records/entries";
import { cancelStop, saveStop } from "@equine/domain/schedule/booking";
import { bookDueProtocols } from "@equine/domain/schedule/protocols/autoBooking";
import { applyProtocol } from "@equine/domain/schedule/protocols/protocolEntry";
import { acknowledgeOverruling, daysLater, moveStops, overruledStops } from "@equine/domain/schedule/rescheduling";
import { stopsDuring } from "@equine/domain/schedule/stops";
import { changeRow } from "@equine/domain/sharing/feeding/board";
import { addHorsesToStop, startVisit } from "@equine/domain/visits/starting";
import { completeVisit } from "@equine/domain/visits/visits";
import { resend, resendTheirs } from "@equine/sync/review";
import { reviewActs } from "@equine/sync/reviewList";
import sharp from "sharp";
import { afterEach, describe, expect, test } from "vitest";
import { faultsOnServer } from "../../testing/books";
import { newVet } from "../../testing/client";
import { Phone } from "../../testing/phone";
import { useServer } from "../../testing/useServer";

const server = useServer();
const ZONE = "Europe/Madrid";
const now = () => new Date().toISOString();
const day = (fromToday) => addDays(dayOf(now(), ZONE), fromToday);
const codesOf = (phone) => phone.review.flatMap(({ problems }) => problems.map(({ code }) => code));

afterEach(async () => expect(await faultsOnServer(server)).toEqual([]));

async function clinic(prepare, rights = { role: "vet" }) {
  const vet = await newVet(server);
  const clientId = await vet.create("client", { name: "Marta" });
  const horseId = await vet.create("horse", { name: "Faraón", clientId });
  const otherId = await vet.create("horse", { name: "Lucero", clientId });
  const prepared = await prepare?.({ vet, horseId, otherId });
  const [mine, theirs] = [await Phone.of(vet), await Phone.of(await vet.invite(rights))];
  const arrive = async (...phones) => {
    for (const phone of [...phones, ...phones]) await phone.sync();
    for (const phone of phones) await phone.expectToEqualServer();
  };
  return { vet, horseId, otherId, mine, theirs, arrive, prepared };
}

const stopsOn = (phone) => stopsDuring(phone.store, day(0), 30, ZONE);
const stopOn = async (phone) => (await stopsOn(phone))[0];
const START = () => instantAt(day(0), "10:00", ZONE);
const bookToday = ({ vet, horseId }) => vet.create("appointment", { horseId, start: START() });

async function attend(phone, horseId) {
  await phone.store.save(async (read) => startVisit(read, await stopOn(phone), now(), ZONE));
  const stop = await stopOn(phone);
  const work = { horseId, visitId: stop.visitId, name: "Consulta", unitPrice: "50", vatRate: "0.21" };
  const occasion = { visitId: stop.visitId, at: now(), timeZone: ZONE };
  await phone.store.save(async (read) => [
    ...(await completeVisit(read, stop, { services: [], fees: [], sharing: "byOwner" }, occasion)),
    create("serviceLine", work),
  ]);
}

const REPLANS = {
  moved: (read, stop) => moveStops(read, [{ stop, start: daysLater(stop.start, 1, ZONE) }]),
  cancelled: (_, stop) => cancelStop(stop),
};

describe.each(Object.keys(REPLANS))("a stop that I finish and a colleague has %s", (change) => {
  test.each([
    ["mine", 0],
    ["mine", -60_000],
    ["theirs", 0],
    ["theirs", -60_000],
  ])(
    "stays done on its day when %s arrives first, and they are told (their clock is %i ms off)",
    async (first, error) => {
      const { vet, horseId, mine, theirs, arrive } = await clinic(bookToday);
      theirs.clockError = error;
      await attend(mine, horseId);
      await theirs.store.save(async (read) => REPLANS[change](read, await stopOn(theirs)));

      await arrive(...(first === "mine" ? [mine, theirs] : [theirs, mine]));

      expect(await vet.all("appointment")).toMatchObject([{ status: "done", start: START() }]);
      expect(await vet.all("charge")).toHaveLength(1);
      expect(mine.review).toEqual([]);
      const { userId } = theirs.store.viewer;
      const notices = () => overruledStops(theirs.store, userId, day(0), ZONE);
      expect([codesOf(theirs), (await notices()).map((each) => each.change)]).toEqual(
        first === "mine" ? [["visit_already_done"], []] : [[], [change]],
      );
      await theirs.store.save(acknowledgeOverruling(await stopOn(theirs), userId));
      await theirs.sync();
      expect(await notices()).toEqual([]);
    },
  );
});

test("a script that does not say what it saw cannot move or cancel a finished stop either", async () => {
  const { vet, horseId, mine, prepared: id } = await clinic(bookToday);
  await attend(mine, horseId);
  await mine.sync();
  for (const change of [{ status: "cancelled" }, { start: daysLater(START(), 1, ZONE) }])
    expect(await vet.attempt("update", "appointment", { id, ...change })).toBe("visit_already_done");
  expect(await vet.all("appointment")).toMatchObject([{ status: "done", start: START() }]);
});

test("a script that says what it saw corrects the day and the status of what it had marked as done", async () => {
  const { vet, prepared: id } = await clinic(bookToday);
  await vet.update("appointment", id, { status: "done" });
  const start = daysLater(START(), -1, ZONE);
  const correct = (change, was) => vet.attempt("update", "appointment", { id, ...change }, { was });
  expect(await correct({ start }, { start: START() })).toBe("visit_already_done");
  expect(await correct({ start }, { status: "done", start: START() })).toBe("sent");
  expect(await correct({ status: "cancelled" }, { status: "done", start })).toBe("sent");
  expect(await vet.all("appointment")).toMatchObject([{ status: "cancelled", start }]);
});

describe.each(["mine", "theirs"])("when %s arrives first", (first) => {
  const inOrder = (mine, theirs) => (first === "mine" ? [mine, theirs] : [theirs, mine]);

  test.each([0, 40])("a horse booked into my finished stop, moved %i days, gets a stop of its own", async (days) => {
    const { horseId, otherId, mine, theirs, arrive } = await clinic(bookToday);
    await attend(mine, horseId);
    const horseIds = [horseId, otherId];
    const booking = { horseIds, day: day(days), time: "10:00" };
    await theirs.store.save(async (read) => saveStop(read, await stopOn(theirs), booking, booking, ZONE));
    await arrive(...inOrder(mine, theirs));
    const stops = (await stopsDuring(mine.store, day(0), 60, ZONE)).map(({ status, start, appointments }) => [
      status,
      dayOf(start, ZONE),
      appointments.map((each) => each.horseId),
    ]);
    expect(stops.sort()).toEqual([
      ["done", day(0), [horseId]],
      ["scheduled", day(days), [otherId]],
    ]);
  });

  test("a colleague who begins my finished stop, with one more horse, does not open it again", async () => {
    const { vet, horseId, otherId, mine, theirs, arrive } = await clinic(bookToday);
    await attend(mine, horseId);
    await theirs.store.save(async (read) => startVisit(read, await stopOn(theirs), now(), ZONE));
    await theirs.store.save(addHorsesToStop(await stopOn(theirs), [otherId]));
    await arrive(...inOrder(mine, theirs));
    expect(await vet.all("appointment")).toMatchObject([{ status: "done" }, { status: "done" }]);
    expect([mine.review, theirs.review]).toEqual([[], []]);
  });

  test.each(["horseDied", "horseSold"])("a stop of two keeps only the horse that has no %s event", async (kind) => {
    const { vet, horseId, otherId, mine, theirs, arrive } = await clinic();
    await mine.save(create("lifeEvent", { horseId, kind, date: day(0) }));
    const booking = { horseIds: [horseId, otherId], day: day(2), time: "10:00" };
    const book = (phone) => phone.store.save((read) => saveStop(read, undefined, booking, booking, ZONE));
    const code = kind === "horseDied" ? "horse_is_dead" : "horse_has_left";
    await expect(book(mine)).rejects.toThrow(code);
    await book(theirs);
    await arrive(...inOrder(mine, theirs));
    expect((await vet.all("appointment")).filter(({ status }) => status === "scheduled")).toMatchObject([
      { horseId: otherId },
    ]);
    expect(codesOf(theirs)).toEqual(first === "mine" ? [code] : []);
  });

  test("a protocol that we both add is one, with the later dose and one booking", async () => {
    const { vet, horseId, mine, theirs, arrive } = await clinic();
    for (const [phone, ago] of [
      [mine, -360],
      [theirs, -355],
    ]) {
      const settings = await phone.store.get("clinic", vet.clinicId);
      const input = { horseIds: [horseId], protocolKey: "influenza", stage: "upToDate", day: day(ago) };
      await phone.store.save((read) => applyProtocol(read, settings, input, day(0)));
      await phone.store.save((read) => bookDueProtocols(read, settings, day(0)));
      await phone.save(update("protocol", (await phone.store.list("protocol"))[0], { leadDays: 20 }));
    }
    await arrive(...inOrder(mine, theirs));
    const protocols = await vet.all("protocol");
    expect(protocols).toMatchObject([{ lastDone: day(-355), leadDays: 20 }]);
    expect((await vet.all("appointment")).filter(({ status }) => status === "scheduled")).toMatchObject([
      { protocolId: protocols[0].id, dueOn: day(10) },
    ]);
    expect([mine.review, theirs.review]).toEqual([[], []]);
  });

  test.each([
    ["moved", ({ otherId }) => ({ horseId: otherId })],
    ["made private", () => ({ vetOnly: true })],
  ])("a photo that staff add to a note which I have %s follows it", async (_, changeOf) => {
    const setting = await clinic(({ vet, horseId }) => vet.create("timelineEntry", { horseId, text: "Herida" }), {
      role: "staff",
      permissions: ["records"],
    });
    const { vet, horseId, mine, theirs, arrive } = setting;
    const [note] = await mine.store.list("timelineEntry", horseGroup(horseId));
    const picture = await sharp({ create: { width: 4, height: 4, channels: 3, background: "red" } })
      .png()
      .toBuffer();
    const { uri: fileUri } = (await theirs.caller.upload(picture)).body;
    await theirs.save(...attachmentWrites(note, [], [{ fileUri, name: "herida.png", fileType: "image/png" }]));
    await mine.save(update("timelineEntry", note, changeOf(setting)));
    await arrive(...inOrder(mine, theirs));
    expect(await vet.all("attachment")).toMatchObject([{ entryId: note.id, horseId, ...changeOf(setting) }]);
    expect(await theirs.caller.all("attachment")).toHaveLength(changeOf(setting).vetOnly ? 0 : 1);
    expect([mine.review, theirs.review]).toEqual([[], []]);
  });
});

test("an imported protocol and one added with no signal are one", async () => {
  const { vet, horseId, mine } = await clinic();
  await mine.save(create("protocol", { horseId, kind: "deworming", lastDone: day(-30) }));
  const form = new FormData();
  form.append("file", new Blob([`Caballo;Propietario;Desparasitación\nFaraón;Marta;${day(-10)}\n`]), "caballos.csv");
  await vet.ok("POST", "/imports", form);
  await mine.sync();
  expect(await vet.all("protocol")).toMatchObject([{ horseId, kind: "deworming", lastDone: day(-10) }]);
});

test("protocols pushed by a script are one for each kind and disease, and either id reaches it", async () => {
  const { vet, horseId } = await clinic();
  const add = (fields) => vet.create("protocol", { horseId, kind: "vaccination", intervalDays: 365, ...fields });
  const id = await add({ disease: "tetanus", lastDone: day(-5) });
  const twinId = await add({ disease: "tetanus", lastDone: day(-50), intervalDays: 300 });
  await vet.update("protocol", await add({ disease: "influenza", lastDone: day(-60) }), { disease: "tetanus" });
  await vet.update("protocol", twinId, { leadDays: 30 });
  await vet.write("delete", "protocol", { id });
  expect(await vet.all("protocol")).toMatchObject([{ lastDone: day(-5), intervalDays: 300, leadDays: 30 }]);
});

test.each([
  ["a dose given elsewhere", ({ protocol }) => update("protocol", protocol, { lastDone: day(0) })],
  ["its protocol's removal", ({ protocol }) => remove("protocol", protocol)],
  ["a sale", ({ horseId }) => create("lifeEvent", { horseId, kind: "horseSold", date: day(0) })],
])("an automatic booking that I attend stays done after %s has withdrawn it", async (_, withdraw) => {
  const { vet, horseId, mine, theirs, arrive } = await clinic(({ vet, horseId }) =>
    vet.create("protocol", { horseId, kind: "deworming", lastDone: day(-175) }),
  );
  await mine.store.save(async (read) => bookDueProtocols(read, await read.get("clinic", vet.clinicId), day(0)));
  await arrive(mine, theirs);
  await attend(mine, horseId);
  await theirs.save(withdraw({ horseId, protocol: (await theirs.store.list("protocol"))[0] }));
  await arrive(theirs, mine);
  expect(mine.review).toEqual([]);
  expect((await vet.all("appointment")).map(({ status, start }) => [status, dayOf(start, ZONE)])).toEqual([
    ["done", day(0)],
  ]);
  expect(await vet.all("charge")).toHaveLength(1);
});

describe("a feeding board", () => {
  const [HAY, OATS, BRAN] = ["Heno", "Avena", "Salvado"].map((feed) => ({ meal: "morning", feed, amount: "2 kg" }));
  const withBoard = () => clinic(({ vet, horseId }) => vet.create("feedingBoard", { horseId, rows: [HAY, OATS] }));
  const change = (phone, horseId, from, to) => phone.store.save((read) => changeRow(read, horseId, { from, to }));
  const of = (amount, row = HAY) => ({ ...row, amount });

  test("keeps both people's changes to different rows", async () => {
    const { vet, horseId, mine, theirs, arrive } = await withBoard();
    await change(theirs, horseId, HAY, of("5 kg"));
    await change(mine, horseId, OATS, undefined);
    await change(mine, horseId, undefined, BRAN);
    await arrive(mine, theirs);
    expect(await vet.all("feedingBoard")).toMatchObject([{ rows: [of("5 kg"), BRAN] }]);
    expect([mine.review, theirs.review]).toEqual([[], []]);
  });

  test("has one ration after two people edit one row, and the other is reviewed", async () => {
    const { vet, horseId, mine, theirs, arrive } = await withBoard();
    await change(theirs, horseId, HAY, of("5 kg"));
    await change(theirs, horseId, undefined, BRAN);
    await pause(10);
    await change(mine, horseId, HAY, of("3 kg"));
    await arrive(theirs, mine);
    expect(await vet.all("feedingBoard")).toMatchObject([{ rows: [of("3 kg"), OATS, BRAN] }]);
    expect(mine.review).toMatchObject([{ replaced: { rows: [of("5 kg"), OATS, BRAN] } }]);

    await change(mine, horseId, OATS, of("1 kg", OATS));
    await resendTheirs(mine.store, mine.review[0]);
    await mine.sync();
    expect(await vet.all("feedingBoard")).toMatchObject([{ rows: [of("5 kg"), of("1 kg", OATS), BRAN] }]);
    expect(mine.review).toEqual([]);
  });

  test.each(["sender", "colleague"])("gets back only the row that lost when its %s chooses it", async (who) => {
    const { vet, horseId, mine, theirs, arrive } = await withBoard();
    await change(mine, horseId, HAY, of("3 kg"));
    await pause(10);
    await change(theirs, horseId, HAY, of("5 kg"));
    await arrive(theirs, mine);
    await change(theirs, horseId, OATS, of("1 kg", OATS));
    await arrive(theirs, mine);

    const { store } = who === "sender" ? mine : theirs;
    await resend(store, (await reviewActs(store))[0].items[0]);
    await arrive(theirs, mine);
    expect(await vet.all("feedingBoard")).toMatchObject([{ rows: [of("3 kg"), of("1 kg", OATS)] }]);
    expect([await reviewActs(mine.store), await reviewActs(theirs.store)]).toEqual([[], []]);
  });

  test("has one ration, and a review, when a colleague changes the row that I have open", async () => {
    const { vet, horseId, mine, theirs, arrive } = await withBoard();
    await change(theirs, horseId, HAY, of("5 kg"));
    await arrive(theirs, mine);
    await change(mine, horseId, HAY, of("3 kg"));
    await mine.sync();
    expect(await vet.all("feedingBoard")).toMatchObject([{ rows: [of("3 kg"), OATS] }]);
    expect(mine.review).toMatchObject([{ replaced: { rows: [of("5 kg"), OATS] } }]);
  });

  test("is one when two people start it, with each feed once", async () => {
    const { vet, horseId, mine, theirs, arrive } = await clinic();
    for (const row of [HAY, OATS]) await change(mine, horseId, undefined, row);
    for (const row of [BRAN, HAY]) await change(theirs, horseId, undefined, row);
    await arrive(mine, theirs);
    const boards = await vet.all("feedingBoard");
    expect(boards.map(({ rows }) => rows.map(({ feed }) => feed).sort())).toEqual([["Avena", "Heno", "Salvado"]]);
    expect([mine.review, theirs.review]).toEqual([[], []]);
  });

  test("takes in a second one that a script makes, and a script's rows replace the board's", async () => {
    const { vet, horseId, prepared: id } = await withBoard();
    const twinId = await vet.create("feedingBoard", { horseId, rows: [BRAN] });
    expect(await vet.attempt("create", "feedingBoard", { horseId, rows: [of("9 kg")] })).toBe("rations_differ");
    const [board, ...others] = await vet.all("feedingBoard");
    expect([board.id, board.rows.map(({ amount }) => amount), others]).toEqual([id, ["2 kg", "2 kg", "2 kg"], []]);
    await vet.update("feedingBoard", twinId, { rows: [of("1 kg", BRAN)] });
    expect(await vet.all("feedingBoard")).toMatchObject([{ id, rows: [of("1 kg", BRAN), {}, {}] }]);
    await vet.update("feedingBoard", id, { rows: [OATS] });
    expect(await vet.all("feedingBoard")).toMatchObject([{ id, rows: [OATS] }]);
  });
});
