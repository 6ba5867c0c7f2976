import { starterItemId } from "@equine/domain/clinic/starterCatalog";
import { Refusal } from "@equine/domain/common/refusal";
import { dayOf, toInstant } from "@equine/domain/common/time";
import { horseGroup } from "@equine/domain/model/groups";
import { TIME_ZONE } from "./clinic";
import { NothingToDo } from "./dice";

/** One person's turn in a story: what an action is given to look at their phone, choose and save. */
export class Turn {
  constructor(story, phone, step) {
    const now = toInstant(phone.store.state.deviceTime());
    Object.assign(this, { story, phone, now, dice: story.dice, read: phone.store, today: dayOf(now, TIME_ZONE) });
    /** A text that nobody else types, so that it can be looked for at the end. */
    this.text = `text ${step}`;
    this.series = phone.caller.name.toUpperCase();
  }

  async horse(isWanted = () => true) {
    return this.dice.pick((await this.read.list("horse")).filter(isWanted));
  }

  /** One record from any horse's history, with its horse. */
  async ofAnyHorse(entity, isWanted = () => true) {
    const horses = await this.read.list("horse");
    const histories = await Promise.all(horses.map(({ id }) => this.read.list(entity, horseGroup(id))));
    const record = this.dice.pick(histories.flat().filter(isWanted));
    return [record, horses[histories.findIndex((history) => history.includes(record))]];
  }

  async clinic() {
    return this.read.get("clinic", this.read.clinicId);
  }

  itemId(starterKey) {
    return starterItemId(this.read.clinicId, starterKey);
  }

  tell(what) {
    this.story.tell(`${this.phone.caller.name} ${what}`);
  }

  /**
   * Saves what `act(read)` returns, as a screen would. Now and then it is saved twice, as by a double tap, which must
   * add nothing. A refusal at entry is an ordinary outcome, and ends the turn.
   */
  async save(what, act) {
    const { store } = this.phone;
    const writes = await act(store);
    if (writes.length === 0) throw new NothingToDo();
    await store.save(writes).catch((error) => {
      if (isCrash(error)) this.tell(`${what}, and the app is killed`);
      throw error;
    });
    const queued = this.story.noteQueued(this.phone);
    const isDoubleTap = this.dice.oneIn(8);
    this.tell(isDoubleTap ? `${what}, with a double tap` : what);
    if (isDoubleTap) await store.save(writes).catch(unlessRefused);
    if (this.story.noteQueued(this.phone).length > 0) throw new Error("The second tap queued more changes.");
    return queued;
  }

  /** Saves something that was done to a horse or seen in it, which the server may flag but never refuse. */
  async record(what, act) {
    for (const { op } of await this.save(what, act)) this.story.happened.add(op.id);
  }

  /** Half of the time, presses the "undo" that the last save offered. */
  async perhapsUndo(act) {
    if (this.dice.oneIn(2)) await this.save("undoes that", act).catch(unlessRefused);
  }
}

export const isCrash = (error) => error instanceof Refusal && error.problems[0].code === "storage_failed";

function unlessRefused(error) {
  if (!(error instanceof Refusal) || isCrash(error)) throw error;
}
