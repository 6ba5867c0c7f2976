// How often a device's live queries run, against the real server.
import { setImmediate as settle } from "node:timers/promises";
import { horseGroup } from "@equine/domain/model/groups";
import { create, remove, update } from "@equine/domain/model/writes";
import { eraseOnSignOut } from "@equine/sync/erasing";
import { LiveQuery, ScreenQueries } from "@equine/sync/live/liveQuery";
import { dismiss } from "@equine/sync/review";
import fc from "fast-check";
import { expect, test } from "vitest";
import { newVet } from "../../testing/client";
import { Phone } from "../../testing/phone";
import { useServer } from "../../testing/useServer";

const server = useServer();

async function clinic() {
  const vet = await newVet(server);
  const { horseId, clientId } = await vet.treatHorse();
  const otherId = await vet.create("horse", { name: "Otro" });
  return { vet, horseId, otherId, clientId, phone: await Phone.of(vet) };
}

/** `runs` counts the runs after the first. */
async function watch({ store }, load, options) {
  const seen = { runs: -1, answers: [], errors: [] };
  seen.query = new LiveQuery(store, {
    load: (read) => ((seen.runs += 1), load(read)),
    onAnswer: (answer) => seen.answers.push(answer),
    onError: (error) => seen.errors.push(error),
    ...options,
  });
  await settle();
  return seen;
}

/** Lets the queries answer after each step, so that no two changes are counted as one. */
async function saveOnline(phone, ...writes) {
  phone.line = (call) => settle().then(call);
  await phone.save(...writes);
  await phone.sync();
  await settle();
}

const note = (horseId, text) => create("timelineEntry", { horseId, text });
const notesOf = (horseId) => async (read) =>
  (await read.list("timelineEntry", horseGroup(horseId))).map(({ text }) => text).sort();

test("one online save runs the query that shows it once, and no other query", async () => {
  const { phone, horseId, otherId } = await clinic();
  const notes = await watch(phone, notesOf(horseId));
  const others = [
    await watch(phone, notesOf(otherId)),
    await watch(phone, (read) => read.list("serviceLine", horseGroup(horseId))),
    await watch(phone, (read) => read.list("horse")),
    await watch(phone, async (read) => [read.viewer, read.reviewItems, read.uploads]),
  ];
  await saveOnline(phone, note(horseId, "Come bien"));
  expect(phone.store.state.queue.size).toBe(0);
  expect([notes.runs, notes.answers]).toEqual([1, [[], ["Come bien"]]]);
  expect(others.map(({ runs }) => runs)).toEqual([0, 0, 0, 0]);
});

test("an edit runs the queries of that record once, and not those of its neighbours in the group", async () => {
  const { phone, horseId, otherId } = await clinic();
  const edited = await watch(phone, (read) => read.get("horse", horseId));
  const neighbour = await watch(phone, (read) => read.get("horse", otherId));
  await saveOnline(phone, update("horse", edited.answers[0], { breed: "PRE" }));
  expect([edited.runs, edited.answers.at(-1).breed, neighbour.runs]).toEqual([1, "PRE", 0]);
});

test("only the views of changed groups are dropped", async () => {
  const { phone, horseId, otherId } = await clinic();
  await saveOnline(phone, note(otherId, "Antes"));
  const lists = () =>
    Promise.all([
      phone.store.list("horse"),
      ...[otherId, horseId].map((id) => phone.store.list("timelineEntry", horseGroup(id))),
    ]);
  const before = await lists();
  await saveOnline(phone, note(horseId, "Después"));
  expect((await lists()).map((list, at) => list === before[at])).toEqual([true, true, false]);
});

test("a pending mark, the review list and the viewer are followed too", async () => {
  const { phone, vet, horseId } = await clinic();
  const write = note(horseId, "Mía");
  const pending = await watch(phone, async (read) => read.isPending("timelineEntry", write.payload.id));
  const review = await watch(phone, async (read) => read.reviewItems.length);
  const role = await watch(phone, async (read) => read.viewer.role);
  await saveOnline(phone, write);
  expect(pending.answers).toEqual([false, true, false]);

  await vet.update("timelineEntry", write.payload.id, { text: "Suya" });
  const mine = await phone.store.get("timelineEntry", write.payload.id, horseGroup(horseId));
  await saveOnline(phone, update("timelineEntry", mine, { text: "Otra" }));
  await dismiss(phone.store, phone.review[0]);
  const { state } = phone.store;
  await state.commit([], { ...state.meta, viewer: { ...state.meta.viewer, role: "assistant" } });
  await settle();
  expect(review.answers).toEqual([0, 1, 0]);
  expect(role.answers).toEqual(["vet", "assistant"]);
});

test("a hidden screen runs nothing, and catches up in one run when it is shown", async () => {
  const { phone, horseId, otherId } = await clinic();
  const screen = new ScreenQueries();
  const notes = await watch(phone, notesOf(horseId), { screen });
  expect(notes.answers).toEqual([]);
  expect(screen.show()).toBeUndefined();
  await settle();

  screen.hide();
  await saveOnline(phone, note(otherId, "Ajena"));
  expect(screen.show()).toBeUndefined();

  screen.hide();
  await saveOnline(phone, note(horseId, "Una"));
  await saveOnline(phone, note(horseId, "Otra"));
  notes.query.runAgain();
  expect(notes.runs).toBe(0);
  await screen.show();
  expect([notes.runs, notes.answers]).toEqual([1, [[], ["Otra", "Una"]]]);
});

test("an answer that a change overtook is never handed over", async () => {
  const { phone, horseId } = await clinic();
  let resolve;
  const saved = new Promise((given) => (resolve = given));
  const both = await watch(phone, async (read) => [
    await notesOf(horseId)(read),
    await saved.then(() => notesOf(horseId)(read)),
  ]);
  resolve(await phone.save(note(horseId, "A medias")));
  await settle();
  expect(both.answers).toEqual([[["A medias"], ["A medias"]]]);
});

test("a failed query says so and runs at the next change, and a stopped one does not", async () => {
  const { phone, horseId, otherId } = await clinic();
  const failures = [new Error("unreadable")];
  const notes = await watch(phone, (read) =>
    failures.length ? Promise.reject(failures.pop()) : notesOf(horseId)(read),
  );
  await saveOnline(phone, note(otherId, "Ajena"));
  notes.query.stop();
  await saveOnline(phone, note(horseId, "Tarde"));
  expect([notes.errors.map(String), notes.answers]).toEqual([["Error: unreadable"], [[]]]);
});

test("whatever two devices do, live answers equal those of a store that has just been opened", async () => {
  const { phone, vet, horseId, otherId } = await clinic();
  const phones = [phone, await Phone.of(vet)];
  const horses = [horseId, otherId, await vet.create("horse", { name: "Tercero" })];
  const watched = await Promise.all(horses.map((id) => watch(phone, notesOf(id))));
  const secondTab = () => Object.assign(new Phone(vet), { storage: phone.storage }).restart();
  await phone.sync();
  await phones[1].sync();

  const acts = ["add", "edit", "edit", "move", "move", "remove", "sync", "sync", "otherTab"];
  const steps = fc.tuple(fc.constantFrom(...acts), fc.constantFrom(...phones), fc.constantFrom(...horses), fc.nat());
  for (const [act, device, horse, pick] of fc.sample(steps, { seed: 17, numRuns: 250 })) {
    const all = (await Promise.all(horses.map((id) => device.store.list("timelineEntry", horseGroup(id))))).flat();
    const record = all[pick % Math.min(all.length, 3)];
    if (act === "sync") await device.sync();
    else if (act === "otherTab") await (await secondTab()).sync().then(() => phone.store.state.reload());
    else if (act === "add" || !record) await device.save(note(horse, `Nota ${pick}`));
    else if (act === "remove") await device.save(remove("timelineEntry", record));
    else await device.save(update("timelineEntry", record, act === "move" ? { horseId: horse } : { text: `${pick}` }));
    await settle();
    const { store } = await secondTab();
    expect(watched.map(({ answers }) => answers.at(-1))).toEqual(
      await Promise.all(horses.map((id) => notesOf(id)(store))),
    );
  }

  await phone.sync();
  await eraseOnSignOut(phone.store.state);
  await settle();
  expect(watched.map(({ answers }) => answers.at(-1))).toEqual([[], [], []]);
});
