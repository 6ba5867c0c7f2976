// What a horse's row makes: the horse, its owners, its yard, its last preventive care and a note.
import * as field from "../../common/fields";
import { parseOrRefuse } from "../../common/refusal";
import type { Stored } from "../../model/entities";
import { doneOn, latestDose } from "../../schedule/protocols/protocols";
import * as cells from "../cells";
import { PROTOCOL_COLUMNS } from "../columns";
import { importClient } from "./clients";
import { type CoOwners, type Owner, readOwners, readShare } from "./coOwners";
import type { Entry } from "./identities";
import type { Settled } from "./matcher";
import type { Matchers } from "./matchers";
import type { OldNotes } from "./notes";
import type { RowReader } from "./rowReader";

export interface Importing {
  matchers: Matchers;
  coOwners: CoOwners;
  notes: OldNotes;
}

/** The interval for a vaccination that names no disease. Every other protocol takes the clinic's own interval. */
const VACCINATION_DAYS = 365;

function importOwners(row: RowReader, matchers: Matchers): Owner[] {
  const named = (column: "client" | "coOwners") =>
    row.read(column, (cell) =>
      readOwners(cell).map((owner) => ({ ...owner, name: parseOrRefuse(field.text(), owner.name) })),
    ) ?? [];
  const [first, ...others] = named("client");
  const client = first || !row.cell("client") ? importClient(row, matchers, false, first?.name) : undefined;
  return [
    { client, percent: first?.percent ?? row.read("share", readShare) },
    ...[...others, ...named("coOwners")].map(({ name, percent }) => ({
      client: matchers.client.settle(row, { name }),
      percent,
    })),
  ];
}

function importCare(row: RowReader, horse: Settled, { protocol }: Matchers): void {
  for (const kind of PROTOCOL_COLUMNS) {
    const lastDone = row.date(kind);
    if (!lastDone) continue;
    // What was already overdue in the old spreadsheet is then listed, and never booked.
    const onlyIfNew = {
      lastDone,
      importedOn: row.today,
      ...(kind === "vaccination" && { intervalDays: VACCINATION_DAYS }),
    };
    const { record: held, isKnown } = protocol.settle(row, { kind }, { links: { horseId: horse }, onlyIfNew });
    if (!held) continue;
    const known = held as Entry & Stored<"protocol">;
    const latest = latestDose(known) ?? "";
    if (lastDone > latest) protocol.register.amend(row.place, held, doneOn(known, lastDone));
    const params = { name: String(horse.record?.name), day: lastDone > latest ? lastDone : latest };
    if (latest && latest !== lastDone && !(isKnown && horse.isKnown))
      row.report({ code: "later_date_stands", params }, kind);
  }
}

export async function importHorse(row: RowReader, { matchers, coOwners, notes }: Importing): Promise<void> {
  const name = row.field("horse", "horse", "name");
  const owners = importOwners(row, matchers);
  if (!name) return row.report({ code: owners[0]?.client?.record ? "horse_without_name" : "row_without_name" });
  const yardName = row.field("yard", "yard", "name");
  const regaCode = row.field("regaCode", "yard", "regaCode");
  if (regaCode && !row.cell("yard")) row.report({ code: "code_without_yard" }, "regaCode");
  const yard = yardName ? matchers.yard.settle(row, { name: yardName, regaCode }) : undefined;
  const fields = {
    name,
    chipNo: row.read("chipNo", cells.readChipCell),
    ueln: row.field("ueln", "horse", "ueln", cells.readLongCode),
    sex: row.read("sex", cells.readSex),
    birthDate: row.date("birthDate", cells.readBirthDate),
    breed: row.field("breed", "horse", "breed"),
    coat: row.field("coat", "horse", "coat"),
    weightKg: row.field<number>("weightKg", "horse", "weightKg", cells.readNumber),
  };
  const shared = coOwners.joinedBy(row, { ...fields, yardId: yard?.record?.id }, owners);
  const links = { clientId: owners[0]?.client, yardId: yard };
  const horse = shared ?? matchers.horse.settle(row, fields, { links, isSubject: true });
  if (!horse.record) return;
  if (!shared) coOwners.note(row, horse, owners);
  importCare(row, horse, matchers);
  await notes.add(row, horse);
}
