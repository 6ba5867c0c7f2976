// Clinical notes from an earlier program, on a sheet of their own or in a column beside each horse.
import * as field from "../../common/fields";
import { parseOrRefuse } from "../../common/refusal";
import { type Day, dayOf, instantAt } from "../../common/time";
import { horseGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { readChipCell, readLongCode } from "../cells";
import { type Entry, inAnyOrder, plain } from "./identities";
import type { Settled } from "./matcher";
import type { Matchers } from "./matchers";
import type { RowReader } from "./rowReader";

export class OldNotes {
  private readonly loaded = new Set<string>();

  constructor(
    private readonly read: Reader,
    private readonly matchers: Matchers,
    private readonly isNew: (horseId: string) => boolean,
  ) {}

  /** A note with no date is placed on the day of the import. */
  async add(row: RowReader, horse: Settled, date?: Day): Promise<void> {
    const author = row.text("author");
    // The reader's own copy of the cell has lost its line breaks.
    const written = [row.cell("note"), author && `— ${author}`].filter(Boolean).join("\n").replace(/\r\n?/g, "\n");
    const text = row.read("note", () => parseOrRefuse(field.longText, written));
    if (!text || !horse.record) return;
    await this.load(horse.record.id, row.timeZone);
    // These were written with no thought that an owner might read them.
    const onlyIfNew = { kind: "note", vetOnly: true, at: instantAt(date ?? row.today, "12:00", row.timeZone) };
    const settling = { links: { horseId: horse }, isSubject: Boolean(date), onlyIfNew, notStored: ["date"] };
    this.matchers.timelineEntry.settle(row, { text, date }, settling);
  }

  async importRow(row: RowReader): Promise<void> {
    const date = row.date("date");
    const codes = { chipNo: row.read("chipNo", readChipCell), ueln: row.field("ueln", "horse", "ueln", readLongCode) };
    if (row.isFaulty || !row.cell("note")) return row.report({ code: "note_unreadable" }, undefined, true);
    const [record, second] = this.horsesFor(row, codes);
    if (!record || second)
      return row.report(
        { code: second ? "note_of_several_horses" : "note_without_horse" },
        row.cell("horse") ? "horse" : undefined,
        true,
      );
    const name = row.text("horse");
    if (name && plain(name) !== plain(record.name))
      return row.report({ code: "code_of_another_horse", params: { horse: String(record.name) } }, "horse", true);
    await this.add(row, { record, origin: record.id }, date);
  }

  private horsesFor(row: RowReader, codes: Record<string, string | undefined>): Entry[] {
    const { horse, client } = this.matchers;
    const [holder] = Object.keys(codes).flatMap((code) => horse.register.holdersOf(code, codes));
    if (holder) return [holder];
    const owner = row.text("client");
    const owners = owner ? client.register.namesakesOf({ name: owner }) : [];
    const ownerOf = ({ clientId }: Entry) => client.register.get(String(clientId))?.name ?? "";
    return horse.register
      .namesakesOf({ name: row.text("horse"), clientId: owners[0]?.id })
      .filter((other) => !owner || inAnyOrder(ownerOf(other)) === inAnyOrder(owner))
      .filter((other) => Object.keys(codes).every((code) => !codes[code] || !other[code]));
  }

  private async load(horseId: string, timeZone: string): Promise<void> {
    if (this.loaded.has(horseId) || this.isNew(horseId)) return;
    this.loaded.add(horseId);
    for (const { id, text, at } of await this.read.list("timelineEntry", horseGroup(horseId)))
      this.matchers.timelineEntry.register.enter({ id, horseId, text, date: dayOf(at, timeZone) });
  }
}
