// Decides whether a row is a new record, one that the clinic has, or one that it has got rid of, and says which.
import { derivedId } from "../../common/ids";
import { filterKeys, sortBy, unique } from "../../common/lists";
import type { Answer, Answers, Difference, Place, Question } from "../requests";
import { compare, type Comparison, type Entry, type Fields, type Likeness, likenessOf } from "./identities";
import type { ImportMemory } from "./memory";
import { MOST_NAMESAKES, type Register } from "./register";
import type { RowReader } from "./rowReader";

export interface Settled {
  /** Absent when the row is left out, and while the user has not said whether it is this record. */
  record?: Entry;
  /** The record's id before any merge. Marks are made of it, so that a merge changes none. */
  origin: string;
  /** An earlier import brought in this very row. */
  isKnown?: true;
}

export interface Settling {
  /** The row is about this record, and does not only mention it, as a horse's row mentions its yard. */
  isSubject?: boolean;
  /** The records that the row's fields point to, by field. */
  links?: Record<string, Settled | undefined>;
  onlyIfNew?: Fields;
  /** Fields that identify the row and are not the record's. */
  notStored?: readonly string[];
  /** Fields whose differences the importer settles by itself. */
  uncompared?: readonly string[];
}

export interface Surroundings {
  memory: ImportMemory;
  answers: Answers;
  /** The records that some row of the file matches without a difference. No other row is a correction of them. */
  claimed: Set<string>;
  /** The records of which a row was taken to be a correction. */
  presumed: Set<string>;
  /** The name of the client or yard with this id. */
  nameOf(id: unknown): string | undefined;
}

interface Candidate extends Comparison {
  record: Entry;
  origin: string;
  likeness: Likeness;
  /** An earlier import made it from a row that this one seems to correct. */
  isPresumed: boolean;
}

interface Reading extends Settling {
  row: RowReader;
  fields: Fields;
  mark: string;
  nameMark: string | undefined;
}

const RANKS: Record<Likeness, number> = { same: 300, doubtful: 200, other: 100, unrelated: 0 };
const scoreOf = ({ likeness, isPresumed, agreeing, differing }: Candidate) =>
  RANKS[likeness] + (isPresumed ? 150 : 0) + agreeing.length - differing.length * 2;
const OUTCOMES = {
  same: "row_joined",
  update: "row_updated",
  apart: "row_kept_apart",
  leave: "deleted_since",
} as const;
const QUESTION_ID_LENGTH = 8;
const LONGEST_CONTACTS = 300;
const present = (fields: Fields) => filterKeys(fields, (_, value) => value !== undefined);

export class Matcher {
  private readonly settled = new Map<string, Settled>();
  private readonly repeats = new Map<string, number>();
  /** The first row of this file that was about each record. */
  private readonly subjects = new Map<string, Place>();
  private readonly mentions = new Map<string, Place>();

  constructor(
    readonly register: Register,
    private readonly around: Surroundings,
  ) {}

  settle(row: RowReader, given: Fields, settling: Settling = {}): Settled {
    const { register } = this;
    const linked = (idOf: (link: Settled) => string | undefined) =>
      Object.fromEntries(Object.entries(settling.links ?? {}).map(([name, link]) => [name, link && idOf(link)]));
    const said = present({ ...given, ...linked(({ origin }) => origin) });
    let mark = register.markOf(said);
    if (settling.isSubject) {
      // Two rows may say the same and still be two horses, so each has a mark of its own.
      const earlier = this.repeats.get(mark) ?? 0;
      this.repeats.set(mark, earlier + 1);
      if (earlier > 0) mark = derivedId(mark, String(earlier));
    }
    const fields = present({ ...given, ...linked(({ record }) => record?.id) });
    const nameMark = register.identity.asks && register.nameMarkOf(said);
    const reading = { ...settling, row, fields, mark, nameMark };
    const result = this.settled.get(mark) ?? this.recall(reading) ?? this.match(reading);
    this.settled.set(mark, result);
    for (const places of settling.isSubject ? [this.mentions, this.subjects] : [this.mentions])
      if (result.record && !places.has(result.record.id)) places.set(result.record.id, row.place);
    return result;
  }

  /** A row that was imported before changes nothing, whatever has been done to its record since. */
  private recall(reading: Reading): Settled | undefined {
    const { memory, claimed } = this.around;
    const [remembered = reading.mark] = memory.recordsUnder(reading.mark);
    const origin = this.register.get(reading.mark) ? reading.mark : remembered;
    const record = this.living(origin);
    if (!record) return memory.fateOf(origin) ? this.leaveOut(reading, origin) : undefined;
    claimed.add(record.id);
    const code = record.id === origin ? "imported_before" : "merged_since";
    if (reading.isSubject) reading.row.remark({ code, params: { name: this.titleOf(record) } });
    return { record, origin, isKnown: true };
  }

  private living(origin: string): Entry | undefined {
    return this.register.get(origin) ?? this.register.get(this.around.memory.successorOf(origin));
  }

  /** A new namesake of someone who is gone can still be brought in, by answering that it is another. */
  private leaveOut(reading: Reading, origin: string): Settled {
    const { row, fields, mark } = reading;
    const { memory } = this.around;
    const mayAsk = this.register.identity.asks && !memory.fateOf(mark);
    const question = mayAsk ? this.ask(mark, ["leave", "apart"], "leave") : undefined;
    const isApart = question?.chosen === "apart";
    const code = isApart ? "row_kept_apart" : memory.fateOf(origin) === "erased" ? "erased_since" : "deleted_since";
    const about = { entity: this.register.entity, differences: [] };
    row.tell({ code, params: { name: this.titleOf(fields) }, about, question });
    return isApart ? this.create(reading) : { origin };
  }

  private ask(mark: string, options: Answer[], usual: Answer): Question {
    const id = mark.slice(0, QUESTION_ID_LENGTH);
    const answer = this.around.answers[id];
    return { id, options, chosen: answer && options.includes(answer) ? answer : usual };
  }

  private candidatesFor({ fields, nameMark, uncompared = [] }: Reading): Candidate[] {
    const { register, around } = this;
    const { identity } = register;
    const origins = new Map<Entry, string>();
    for (const origin of nameMark ? around.memory.recordsUnder(nameMark).slice(0, MOST_NAMESAKES) : []) {
      const record = this.living(origin);
      if (record) origins.set(record, origin);
    }
    const name = register.nameOf(fields);
    const holders = (identity.codes ?? []).flatMap((code) => register.holdersOf(code, fields));
    const named = holders.filter((holder) => register.nameOf(holder) === name);
    return unique([...named, ...origins.keys(), ...register.namesakesOf(fields)]).map((record) => {
      const origin = origins.get(record);
      // A record that an import made may have been renamed or sold since, which the file cannot know.
      const ignored = origin ? ["name", identity.within] : uncompared;
      const compared = filterKeys(fields, (field) => !ignored.includes(field));
      const comparison = compare(compared, record);
      const likeness = likenessOf(identity, compared, origin ? { ...record, clientId: undefined } : record, comparison);
      const isPresumed =
        Boolean(origin) && likeness !== "same" && comparison.differing.length === 1 && !around.claimed.has(record.id);
      return { ...comparison, record, origin: origin ?? record.id, likeness, isPresumed };
    });
  }

  private match(reading: Reading): Settled {
    const { row, mark, nameMark } = reading;
    const { memory } = this.around;
    const [best, second] = sortBy(this.candidatesFor(reading), scoreOf, "desc");
    const isTied = best && second && scoreOf(second) === scoreOf(best) && this.register.identity.asks;
    const isSame = best && !isTied && (best.likeness === "same" || best.isPresumed);
    const gone = !isSame && nameMark && memory.recordsUnder(nameMark).find((origin) => !this.living(origin));
    if (gone && memory.fateOf(gone)) return this.leaveOut(reading, gone);
    if (!best || best.likeness === "unrelated") return this.create(reading);

    const earlier = this.subjects.get(best.record.id);
    const isRepeat = Boolean(reading.isSubject && earlier);
    const mayUpdate = this.changesTo(reading, best).length > 0;
    const options: Answer[] = mayUpdate ? ["same", "update", "apart"] : ["same", "apart"];
    const sharesChip = ["chipNo", "ueln"].some((code) => best.agreeing.includes(code));
    const offered = sharesChip ? options.slice(0, -1) : options;
    const isPlain = isSame && !isRepeat && best.differing.length === 0;
    const question =
      this.register.identity.asks && !isPlain && offered.length > 1
        ? this.ask(mark, offered, isSame ? "same" : "apart")
        : undefined;
    const answer = question?.chosen ?? (isSame ? "same" : "apart");
    const isAnswered = Boolean(question && this.around.answers[question.id]);
    // Another horse's vaccination date must not reach this one, so the row waits for the answer.
    const waits = best.isPresumed && !isAnswered && this.register.entity === "horse";
    if (best.isPresumed) this.around.presumed.add(best.record.id);

    const other = earlier ?? this.mentions.get(best.record.id);
    const line = {
      params: { name: this.titleOf(best.record) },
      about: { entity: this.register.entity, other, differences: this.differencesFrom(reading, best) },
    };
    if (isPlain) {
      if (reading.isSubject || this.register.identity.asks) row.remark({ ...line, code: "row_joined" });
    } else if (waits)
      row.tell({ ...line, code: "row_may_correct", question: question && { ...question, chosen: null } });
    else row.tell({ ...line, code: OUTCOMES[answer], question });
    if (waits) return { origin: best.origin };
    return answer === "apart" ? this.create(reading) : this.join(reading, best, answer, isAnswered);
  }

  private create(reading: Reading): Settled {
    const { row, fields, mark, nameMark, onlyIfNew, notStored } = reading;
    for (const code of this.register.identity.codes ?? []) {
      const [holder] = this.register.holdersOf(code, fields);
      if (!holder) continue;
      const params = { horse: this.titleOf(holder), name: this.titleOf(holder) };
      if (code === "chipNo" || code === "ueln") {
        // Only the vet can tell which of the two is mistyped.
        row.report({ code: "code_of_another_horse", params }, code, true);
        return { origin: mark };
      }
      row.report({ code: "code_shared", params }, code === "taxId" ? "taxId" : "regaCode");
    }
    if (nameMark) this.around.memory.learn(nameMark, mark);
    return { record: this.register.create(row.place, { ...fields, ...onlyIfNew, id: mark }, notStored), origin: mark };
  }

  private isFree({ fields }: Reading, name: string): boolean {
    return !this.register.identity.codes?.includes(name) || this.register.holdersOf(name, fields).length === 0;
  }

  private changesTo(reading: Reading, { differing }: Candidate): string[] {
    return differing.filter((name) => name !== this.register.identity.within && this.isFree(reading, name));
  }

  /** The record gains the values that it lacks, and loses one only when the user says so. */
  private join(reading: Reading, match: Candidate, answer: Answer, isAnswered: boolean): Settled {
    const { row, fields, mark, nameMark, notStored = [] } = reading;
    const { record, origin, differing } = match;
    const { memory, claimed } = this.around;
    const changed = answer === "update" ? this.changesTo(reading, match) : [];
    const lacks = (name: string) =>
      record[name] === undefined && !notStored.includes(name) && this.isFree(reading, name);
    const patch = filterKeys(fields, (name) => lacks(name) || changed.includes(name));
    const spare = ["phone", "email"].filter((name) => differing.includes(name)).map((name) => fields[name]);
    const contacts = [patch.otherContacts ?? record.otherContacts, ...spare].filter(Boolean).join(", ");
    if (isAnswered && answer === "same" && spare.length > 0 && contacts.length <= LONGEST_CONTACTS)
      patch.otherContacts = contacts;
    for (const code of this.register.identity.codes ?? []) {
      const [holder] = record[code] === undefined && !(code in patch) ? this.register.holdersOf(code, fields) : [];
      if (holder)
        row.tell({ code: "code_not_added", params: { value: String(fields[code]), name: this.titleOf(holder) } });
    }
    this.register.amend(row.place, record, patch);
    if (differing.length === 0) claimed.add(record.id);
    // A change that nobody has answered is offered again by the next import.
    if (differing.length === 0 || isAnswered) memory.learn(mark, origin);
    if (nameMark) memory.learn(nameMark, origin);
    return { record, origin };
  }

  private differencesFrom({ fields }: Reading, { record, differing, likeness }: Candidate): Difference[] {
    const { within } = this.register.identity;
    const lacksOwner = within && likeness === "doubtful" && fields[within] !== record[within];
    const shown = (value: unknown) =>
      this.around.nameOf(value) ?? (typeof value === "string" ? value.slice(0, 120) : (JSON.stringify(value) ?? "—"));
    return unique([...differing, ...(lacksOwner ? [within] : [])]).map((field) => ({
      field,
      held: shown(record[field]),
      given: shown(fields[field]),
    }));
  }

  private titleOf({ name, drug, horseId, clientId }: Fields): string {
    const own = name ?? drug;
    return typeof own === "string" ? own : (this.around.nameOf(horseId ?? clientId) ?? "");
  }
}
