import { derivedId } from "../common/ids";
import { addDays, type Day, type Instant, instantAt, type Time } from "../common/time";
import { type Language, type Phrase, say } from "../language/phrases";
import type { ServerReader } from "../model/reader";
import type { Write } from "../model/writes";
import type { Account } from "../team/requests";

export interface SampleOptions {
  clinicId: string;
  language: Language;
  today: Day;
  timeZone: string;
  seed: number;
  horses: number;
  /** Past visits, spread evenly over `historyDays`. With its audit entries, each makes about 17 records. */
  visits: number;
  historyDays: number;
}

/** Something that happened in the invented clinic. It runs through the same rules as a real act. */
export interface SampleStep {
  at: Instant;
  /** The invented vet who did it. When absent, it is whoever is making the sample. */
  by?: Account;
  act(read: ServerReader): Promise<Write[]> | Write[];
}

/** The invented clinic's calendar, ids and dice. One seed always gives one clinic. */
export class World {
  private state: number;

  constructor(readonly options: SampleOptions) {
    this.state = (Math.abs(Math.trunc(options.seed)) % 2_147_483_646) + 1;
  }

  /** From 0 up to, but not including, `limit`. A Lehmer generator is plenty for invented data. */
  roll(limit: number): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return this.state % limit;
  }

  pick<T>(items: readonly T[]): T {
    return nth(items, this.roll(items.length));
  }

  id(kind: string, index: number | string): string {
    return derivedId(this.options.clinicId, "sample", kind, String(index));
  }

  day(fromToday: number): Day {
    return addDays(this.options.today, fromToday);
  }

  at(fromToday: number, time: Time): Instant {
    return instantAt(this.day(fromToday), time, this.options.timeZone);
  }

  say(phrase: Phrase): string {
    return say(phrase, this.options.language);
  }
}

/** Goes round the list as often as needed. */
export const nth = <T>(items: readonly T[], index: number): T => items[index % items.length] as T;
