// What a row says about a client: who they are, how to reach them, and what they owed.
import * as field from "../../common/fields";
import { parseOrRefuse, refuse } from "../../common/refusal";
import { withoutSeparators } from "../../common/typedText";
import * as cells from "../cells";
import { readEmails, readPhones } from "./contacts";
import { plain } from "./identities";
import type { Settled } from "./matcher";
import type { Matchers } from "./matchers";
import type { RowReader } from "./rowReader";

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

function contactsOf(row: RowReader, country: string) {
  const phoneColumns = ["phone", "phone2"] as const;
  const phones = phoneColumns.flatMap((column) => row.read(column, (cell) => readPhones(cell, country)) ?? []);
  const [phone, ...otherPhones] = phones.flatMap(({ numbers }) => numbers);
  const [email, ...otherEmails] = row.read("email", readEmails) ?? [];
  const remarks = phones.flatMap(({ annotated }) => annotated ?? []);
  const unsaid = otherPhones.filter((number) => !remarks.some((remark) => remark.includes(number)));
  const others = joined([...remarks, ...unsaid, ...otherEmails], ", ");
  const column = [...phoneColumns, "email" as const].find((name) => row.cell(name));
  return {
    phone,
    email,
    otherContacts: others && column ? row.field(column, "client", "otherContacts", () => others) : undefined,
  };
}

function importDebt(row: RowReader, client: Settled, { openingDebt }: Matchers): void {
  const amount = row.read("debt", (cell) => {
    const owed = cells.readNumber(cell);
    return owed.startsWith("-") ? refuse("debt_below_zero") : parseOrRefuse(field.money, owed);
  });
  if (!amount || amount === "0.00" || !client.record) return;
  const reference = row.field("debtReference", "openingDebt", "reference");
  const links = { clientId: client };
  const others = openingDebt.register.holdersOf("clientId", { clientId: client.record.id });
  const settling = { links, isSubject: true, onlyIfNew: { date: row.date("date") } };
  const { record } = openingDebt.settle(row, { amount, reference }, settling);
  // A client's total and a list of their invoices are usually the same money.
  const mayRepeat = others.some((other) => Boolean(other.reference) !== Boolean(reference));
  if (mayRepeat && record && openingDebt.register.isMadeAt(record.id, row.place))
    row.tell({ code: "debt_may_repeat", params: { name: String(client.record.name) } });
}

/** `firstOwner` stands for the cell when it names several owners. The row's details are the first one's. */
export function importClient(
  row: RowReader,
  matchers: Matchers,
  isSubject: boolean,
  firstOwner?: string,
): Settled | undefined {
  const name = row.field("client", "client", "name", (cell) => joined([firstOwner ?? cell, row.text("surname")], " "));
  if (!name) {
    const stray = (["surname", "phone", "phone2", "email", "taxId", "iban", "address", "debt"] as const).find(
      (column) => row.cell(column),
    );
    if (stray && !row.cell("client")) row.report({ code: "owner_without_name" }, stray);
    return undefined;
  }
  const country = row.field("country", "client", "country", cells.readCountry);
  const isSpanish = (country ?? "ES") === "ES";
  const readTaxId = (typed: string) =>
    isSpanish ? (field.readSpanishTaxId(typed.replace(/^\d{7}[A-Z]$/, "0$&")) ?? refuse("invalid_tax_id")) : typed;
  const fields = {
    name,
    country: isSpanish ? undefined : country,
    taxId: row.field("taxId", "client", "taxId", (cell) => readTaxId(withoutSeparators(String(cell)))),
    ...contactsOf(row, country ?? "ES"),
    iban: row.field("iban", "client", "iban"),
    address: addressOf(row, isSpanish),
  };
  // In a list of unpaid invoices each row is about its invoice, and clients are expected to repeat.
  const client = matchers.client.settle(row, fields, { isSubject: isSubject && !row.cell("debtReference") });
  importDebt(row, client, matchers);
  return client;
}
