// One seed's story: three people work with little signal, an owner looks on, and in the end everything is compared.
import { derivedId, idSource } from "@equine/domain/common/ids";
import { Refusal } from "@equine/domain/common/refusal";
import { MINUTE_MS } from "@equine/domain/common/time";
import { ApiError } from "@equine/sync/transport";
import { Phone } from "../phone";
import { SUBJECTS } from "./actions";
import { openClinic, OPENING } from "./clinic";
import { Dice, NothingToDo } from "./dice";
import { ENDINGS } from "./endings";
import { isCrash, Turn } from "./turn";

const STEPS = Array.from({ length: 60 }, (_, step) => step);

/** These first steps have signal, so that the colleagues start from some shared work. */
const STEPS_TOGETHER = 12;

export class Story {
  lines = [];
  /** Every op that a phone queued, and the server's verdict on each, by the op's id. */
  saved = [];
  verdicts = new Map();
  /** The ids of the ops that record something which happened to a horse. */
  happened = new Set();
  /** Values that somebody saw, and then overwrote or discarded. */
  givenUp = [];
  isStormy = false;

  constructor(server, callers, seed) {
    Object.assign(this, { server, callers, seed });
  }

  tell(line) {
    this.lines.push(line);
  }

  /** The dice, the ids and the clock all follow from the seed and the step, so a story repeats exactly. */
  begin(name, minutes) {
    let made = 0;
    this.dice = new Dice(`${this.seed}/${name}`);
    idSource.next = () => derivedId(this.dice.name, String(made++));
    this.server.services.time = () => OPENING + minutes * MINUTE_MS;
  }

  async open() {
    this.begin("opening", 0);
    this.clinicId = await openClinic(this.callers);
    this.phones = [];
    for (const caller of this.callers) this.phones.push(await this.phoneOf(caller));
    // A story keeps to a few subjects, because faults come from two people doing related things.
    const subjects = Object.values(SUBJECTS).filter(() => this.dice.roll(5) < 2);
    this.actions = [SUBJECTS.review, ...(subjects.length > 0 ? subjects : [SUBJECTS.visits])].flatMap(Object.values);
  }

  async phoneOf(caller) {
    const phone = new Phone(caller);
    const sometimes = (odds, error) => {
      if (this.isStormy && this.dice.oneIn(odds)) throw error();
    };
    const noSignal = () => new ApiError(0, { code: "unreachable" });
    phone.time = () => this.server.services.time();
    await (await phone.restart()).sync();
    phone.pageSize = this.dice.pick([25, 5000, 5000]);
    phone.storage.beforeWrite = phone.storage.afterWrite = () => sometimes(60, () => new Error("killed"));
    phone.line = async (call, _, body) => {
      sometimes(12, noSignal);
      const reply = await call();
      for (const [at, verdict] of reply.results?.entries() ?? []) this.hear(caller, body.ops[at], verdict);
      sometimes(8, noSignal);
      // Between two pages of a pull, a phone holds some of a colleague's act and not the rest.
      if (reply.changes) phone.isMidPull ||= reply.more;
      return reply;
    };
    return phone;
  }

  /** Adds to `saved` the ops that are new in the phone's queue, and returns them. */
  noteQueued(phone) {
    const known = new Set(this.saved.map(({ op }) => op.id));
    const added = phone.store.state.queue.items.filter(({ op }) => !known.has(op.id));
    this.saved.push(...added.map((queued) => ({ ...queued, phone })));
    return added;
  }

  hear(caller, op, verdict) {
    if (this.verdicts.has(op.id)) return;
    const landed = verdict.state === "sent" || Boolean(verdict.applied);
    const codes = verdict.problems?.map(({ code }) => code) ?? [];
    this.verdicts.set(op.id, { ...verdict, landed, codes });
    if (landed) this.givenUp.push(op.was);
    if (verdict.state !== "sent")
      this.tell(`  the server ${landed ? "flags" : "refuses"} ${caller.name}'s ${op.op} ${op.entity}: ${codes}`);
  }

  async sync(phone) {
    this.tell(`${phone.caller.name} syncs`);
    await this.finishSync(phone);
  }

  async finishSync(phone) {
    await phone.sync();
    phone.isMidPull = false;
  }

  async step(step) {
    this.begin(step, 40 * (step + 1));
    const isTogether = step < STEPS_TOGETHER;
    this.isStormy = !isTogether;
    const workers = this.phones.slice(0, 3);
    try {
      if (!isTogether && this.dice.oneIn(4)) return await this.sync(this.dice.pick(this.phones));
      await this.act(isTogether ? workers[0] : this.dice.pick(workers), step);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (!isCrash(error)) return this.tell("  and loses the signal");
      this.tell("The phones restart after a crash");
      this.isStormy = false;
      for (const phone of this.phones) this.noteQueued(await phone.restart());
    }
  }

  /** Tries a few actions, since many have nothing to act on or are refused at entry. */
  async act(phone, step) {
    for (let attempt = 0; attempt < 4; attempt++) {
      try {
        return await this.dice.pick(this.actions)(new Turn(this, phone, step));
      } catch (error) {
        const isRefused = error instanceof Refusal && !isCrash(error);
        if (!isRefused && !(error instanceof NothingToDo)) throw error;
      }
    }
  }

  async syncEveryone(name, minutes) {
    this.begin(name, minutes);
    this.isStormy = false;
    this.tell("Everyone syncs");
    // Those with something to send go first, and all but the last of them then fetch what the others sent.
    const senders = this.phones.filter(({ store }) => store.state.queue.size > 0);
    for (const phone of [...senders, ...this.phones.filter((each) => each !== senders.at(-1))])
      await this.finishSync(phone);
  }

  /** Returns what went wrong, if anything did. The clinic is removed afterwards, so the story can be told again. */
  async play(steps = STEPS) {
    try {
      await this.open();
      for (const step of steps.filter((each) => each < STEPS_TOGETHER)) await this.step(step);
      await this.syncEveryone("together", 40 * STEPS_TOGETHER + 20);
      for (const step of steps.filter((each) => each >= STEPS_TOGETHER)) await this.step(step);
      for (const [name, check] of Object.entries(ENDINGS)) {
        const faults = await check(this);
        if (faults.length > 0) return { name, faults };
      }
      return undefined;
    } catch (error) {
      return { name: "nothingThrows", faults: [error.stack] };
    } finally {
      await this.server.services.db.deleteFrom("clinics").execute();
      await this.server.services.files.removeFolder(this.clinicId);
    }
  }
}

/** Drops every step that the failure does not need, and tells what is left. */
export async function shortestTelling(server, callers, seed, failure) {
  let steps = STEPS;
  let shortest = { failure };
  for (const size of [16, 4, 1, 1]) {
    for (let at = steps.length - size; at > -size; at -= size) {
      const fewer = steps.filter((_, index) => index < at || index >= at + size);
      const story = new Story(server, callers, seed);
      const found = await story.play(fewer);
      if (found?.name === failure.name) [steps, shortest] = [fewer, { story, failure: found }];
    }
  }
  const { name, faults } = shortest.failure;
  return [`Seed ${seed} fails ${name}:`, ...(shortest.story?.lines ?? []), "", ...faults.slice(0, 3)].join("\n");
}
