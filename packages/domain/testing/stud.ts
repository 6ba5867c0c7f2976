import { starterCatalog } from "../src/clinic/starterCatalog";
import { dayOf, instantAt } from "../src/common/time";
import { horseGroup } from "../src/model/groups";
import { create } from "../src/model/writes";
import { recordEvent } from "../src/reproduction/entries/recording";
import { cyclesOf, eventsOfMare } from "../src/reproduction/mares/cycles";
import { Practice } from "./practice";

export const MADRID = "Europe/Madrid";
export const on = (day, time = "08:00") => instantAt(day, time, MADRID);

export const scan = (day, left, more = {}) => ({ kind: "cycle", at: on(day), scan: { left, actions: [], ...more } });
export const ovulation = (day) => scan(day, { follicles: [], structure: "ovulated" });
export const check = (day, finding, more) => ({
  kind: "pregnancyCheck",
  at: on(day),
  pregnancyCheck: { finding, ...more },
});
export const foaling = (day, foals = [{ alive: true }], more = {}) => ({
  kind: "foaling",
  at: on(day, "03:00"),
  birth: { foals, ...more },
});

/** A practice with a mare and a stallion, late enough that every example lies in its past. */
export class Stud extends Practice {
  now = "2029-01-01T08:00:00.000Z";

  static async open() {
    const stud = new Stud();
    await stud.save(starterCatalog(stud.clinicId, "es"));
    stud.yard = await stud.add("yard", { name: "El Pino" });
    stud.mare = await stud.addMare("Zambra");
    stud.stallion = await stud.add("horse", { name: "Hechicero", sex: "stallion" });
    return stud;
  }

  async addMare(name) {
    const owner = await this.add("client", { name: `Owner of ${name}` });
    return this.add("horse", { name, sex: "mare", birthDate: "2015-05-01", clientId: owner.id, yardId: this.yard.id });
  }

  cover(day, more) {
    return { kind: "insemination", method: "ai_fresh", stallionId: this.stallion.id, at: on(day, "18:00"), ...more };
  }

  /** As a form saves it, on the spot unless `enteredAt` says otherwise. */
  async enter(fields, entry = {}) {
    const horse = entry.horse ?? this.mare;
    const writes = await recordEvent(this, { horse, fields: { enteredAt: fields.at, ...fields }, ...entry }, MADRID);
    await this.save(writes);
    return this.findAnywhere("reproEvent", entry.existing?.id ?? writes[0].payload.id);
  }

  /** As a script sends them. */
  send(events, mare = this.mare) {
    return this.save(
      events.map((fields) => create("reproEvent", { mareId: mare.id, enteredAt: fields.at, ...fields })),
    );
  }

  /** The days of the horse's bookings, in order. */
  async agenda(horse = this.mare, status = "scheduled") {
    const booked = await this.list("appointment", horseGroup(horse.id));
    return booked
      .filter((each) => each.status === status && !each.protocolId)
      .map(({ start }) => dayOf(start, MADRID))
      .sort();
  }

  async cycles(mare = this.mare) {
    return cyclesOf(await eventsOfMare(this, mare.id));
  }

  async foals() {
    return (await this.list("horse")).filter(({ birthDate }) => birthDate > "2026");
  }
}
