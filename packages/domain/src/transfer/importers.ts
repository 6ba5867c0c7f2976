// What one row of each kind of sheet makes.
import { dequal } from "dequal";
import { CATEGORIES } from "../clinic/categories";
import { clinicWords } from "../clinic/words";
import * as field from "../common/fields";
import { parseOrRefuse, refuse } from "../common/refusal";
import { withoutSeparators } from "../common/typedText";
import type { EntityName, Stored } from "../model/entities";
import type { Reader } from "../model/rules";
import { doneOn, latestDose } from "../schedule/protocols/protocols";
import * as cells from "./cells";
import { PROTOCOL_COLUMNS, type SheetKind } from "./columns";
import { type Entry, type Identity, plain, Register } from "./register";
import type { RowReader } from "./rowReader";

/** In the order in which they are written, so that each finds those that it points to. */
const IDENTITIES = {
  client: { unique: ["taxId"], named: ["name"], distinct: ["phone"] },
  yard: { named: ["name"], distinct: ["regaCode"] },
  horse: { unique: ["chipNo", "ueln"], named: ["name"], distinct: ["clientId", "birthDate"] },
  protocol: { named: ["horseId", "kind"] },
  catalogItem: { named: ["name"] },
  kitItem: { named: ["drug", "batch"], distinct: ["expiry"] },
} satisfies Partial<Record<EntityName, Identity>>;

export type Registers = Record<keyof typeof IDENTITIES, Register>;

/** A sheet's last vaccination is the routine one, for influenza. It says nothing about any other disease. */
const isOfAnotherDisease = (record: object) => "disease" in record && record.disease !== "influenza";

/** Awaited between rows, so that the caller can attend to other things. */
export type Pause = () => Promise<void>;

export async function openRegisters(read: Reader, clinicId: string, pause: Pause): Promise<Registers> {
  const erased = new Set((await read.list("erasure")).map(({ id }) => id));
  const registers = {} as Registers;
  for (const entity of Object.keys(IDENTITIES) as (keyof Registers)[]) {
    registers[entity] = new Register(clinicId, entity, IDENTITIES[entity], erased);
    for (const record of await read.list(entity)) {
      if (!isOfAnotherDisease(record)) registers[entity].enter({ ...record });
      await pause();
    }
  }
  return registers;
}

/** The interval for a vaccination that names no disease. Every other protocol takes the clinic's own interval. */
const VACCINATION_DAYS = 365;

const joined = (parts: unknown[], separator: string) => parts.filter(Boolean).join(separator);

function addressOf(row: RowReader, isSpanish: boolean): string | undefined {
  const first = (["address", "postcode", "town", "province"] as const).find((column) => row.cell(column));
  const postcode = row
    .text("postcode")
    ?.replace(/^(\d+)[.,]0+$/, "$1")
    .replace(/^(\d\d?)\.(\d{3})$/, "$1$2");
  // Spreadsheets drop the zero of 08001.
  const town = joined([isSpanish ? postcode?.replace(/^\d{4}$/, "0$&") : postcode, row.text("town")], " ");
  const province = plain(row.text("province")) !== plain(row.text("town")) && row.text("province");
  return first && row.field(first, "client", "address", () => joined([row.text("address"), town, province], ", "));
}

function importClient(row: RowReader, { client }: Registers): Entry | undefined {
  const name = row.field("client", "client", "name", (cell) => joined([cell, row.text("surname")], " "));
  if (!name) {
    const stray = (["phone", "email", "taxId", "iban"] as const).find((column) => row.cell(column));
    if (stray && !row.cell("client")) row.report({ code: "owner_without_name" }, stray);
    return undefined;
  }
  const country = row.field("country", "client", "country", cells.readCountry);
  const isSpanish = (country ?? "ES") === "ES";
  const readTaxId = (typed: string) =>
    isSpanish ? (field.readSpanishTaxId(typed.replace(/^\d{7}[A-Z]$/, "0$&")) ?? refuse("invalid_tax_id")) : typed;
  return client.settle(row.place, {
    name,
    country: isSpanish ? undefined : country,
    taxId: row.field("taxId", "client", "taxId", (cell) => readTaxId(withoutSeparators(String(cell)))),
    phone: row.field("phone", "client", "phone", (cell) =>
      typeof cell === "number" ? String(cell) : cells.readLongCode(cell),
    ),
    email: row.field("email", "client", "email"),
    iban: row.field("iban", "client", "iban"),
    address: addressOf(row, isSpanish),
  });
}

function importHorse(row: RowReader, registers: Registers): void {
  const { horse, yard, protocol } = registers;
  const name = row.field("horse", "horse", "name");
  const clientId = importClient(row, registers)?.id;
  if (!name) return;
  const yardName = row.field("yard", "yard", "name");
  const fields = {
    name,
    clientId,
    yardId:
      yardName && yard.settle(row.place, { name: yardName, regaCode: row.field("regaCode", "yard", "regaCode") }).id,
    chipNo: row.read("chipNo", cells.readChipCell),
    ueln: row.field("ueln", "horse", "ueln", cells.readLongCode),
    sex: row.read("sex", cells.readSex),
    birthDate: row.date("birthDate", cells.readBirthDate),
    breed: row.field("breed", "horse", "breed"),
    coat: row.field("coat", "horse", "coat"),
    weightKg: row.field<number>("weightKg", "horse", "weightKg", cells.readNumber),
  };
  for (const column of ["chipNo", "ueln"] as const) {
    const holder = horse.holderOf(column, fields);
    // The code belongs to a horse of another name. Only the vet can tell whether it is mistyped, so the row is
    // reported.
    if (holder && plain(holder.name) !== plain(name) && !horse.madeFrom(fields))
      return row.report({ code: "code_of_another_horse", params: { horse: String(holder.name) } }, column, true);
  }
  const horseId = horse.settle(row.place, fields).id;
  for (const kind of PROTOCOL_COLUMNS) {
    const lastDone = row.date(kind);
    if (!lastDone) continue;
    const held = protocol.settle(
      row.place,
      { horseId, kind, lastDone },
      // What was already overdue in the old spreadsheet is then listed, and never booked.
      { importedOn: row.today, ...(kind === "vaccination" && { intervalDays: VACCINATION_DAYS }) },
    );
    const known = held as Entry & Stored<"protocol">;
    if (lastDone > (latestDose(known) ?? "")) protocol.amend(row.place, held, doneOn(known, lastDone));
  }
}

let categories: Map<string, string> | undefined;

/** A category that has no equivalent here is left out, and the item goes under "other". */
function categoryNamed(text: string | undefined): string | undefined {
  categories ??= new Map(
    CATEGORIES.flatMap((key) => [key, ...clinicWords.value[key]].map((word) => [plain(word), key] as const)),
  );
  return categories.get(plain(text));
}

function importService(row: RowReader, { catalogItem }: Registers): void {
  const name = row.field("service", "catalogItem", "name");
  if (!name) return;
  const prices = (["price1", "price2", "price3"] as const).map(
    (column) => row.read(column, (cell) => parseOrRefuse(field.money, cells.readNumber(cell))) ?? null,
  );
  const vatRate = row.field("vatRate", "catalogItem", "vatRate", cells.readRate);
  const item = catalogItem.settle(row.place, {
    name,
    category: categoryNamed(row.text("category")),
    vatRate,
    prices: untilLast(prices),
  });
  // A starter item of the same name is there from the first day, and takes the prices that it lacks.
  const held = item.prices as (string | null)[];
  const merged = untilLast(prices.map((price, tier) => held[tier] ?? price));
  if (!dequal(merged, untilLast(held)))
    catalogItem.amend(row.place, item, { prices: merged, ...(vatRate && untilLast(held).length === 0 && { vatRate }) });
  if (prices.some((price, tier) => price && price !== merged[tier])) row.report({ code: "price_kept" }, "service");
}

const untilLast = (prices: (string | null)[]) => prices.slice(0, prices.findLastIndex(Boolean) + 1);

function importMedicine(row: RowReader, { kitItem }: Registers): void {
  const fields = {
    drug: row.field("drug", "kitItem", "drug"),
    gtin: row.field("gtin", "kitItem", "gtin", cells.readLongCode),
    batch: row.field("batch", "kitItem", "batch"),
    expiry: row.date("expiry", cells.readExpiryCell),
    qty: row.read("qty", (cell) => parseOrRefuse(field.number(4, 0, 1_000_000), cells.readNumber(cell))) || undefined,
    antibiotic: row.read("antibiotic", cells.readYesOrNo),
    fedProhibited: row.read("fedProhibited", cells.readYesOrNo),
  };
  // One unreadable cell leaves the whole row out, because stock with a wrong batch, expiry or warning is unsafe.
  if (row.isFaulty) return row.report({ code: "medicine_left_out" }, "drug", true);
  const { qty, ...identity } = fields;
  kitItem.settle(row.place, identity, { qty });
}

export const IMPORTERS: Record<SheetKind, (row: RowReader, registers: Registers) => unknown> = {
  client: importClient,
  horse: importHorse,
  catalogItem: importService,
  kitItem: importMedicine,
};
