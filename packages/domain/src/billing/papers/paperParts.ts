// What quotes, invoices, receipts and statements have in common.
import { groupBy } from "../../common/lists";
import type { Money } from "../../common/money";
import type { Day } from "../../common/time";
import { dotted, formats } from "../../language/formats";
import { inLanguage, type Language, say } from "../../language/phrases";
import type { Stored } from "../../model/entities";
import type { Reader } from "../../model/rules";
import { type Block, letterheadOf, type Paper } from "../../paper/paper";
import { type Amounts, type BillingSettings, dueOf, settingsOf, type Terms } from "../taxes";
import { negated, type Priced } from "../totals";
import { billingWords } from "../words";

const PHRASES = {
  customer: ["Cliente", "Customer"],
  taxId: ["NIF", "Tax id"],
  date: ["Fecha", "Date"],
  item: ["Concepto", "Item"],
  qty: ["Cantidad", "Quantity"],
  price: ["Precio", "Price"],
  amount: ["Importe", "Amount"],
  discount: ["descuento", "discount"],
  share: ["su parte:", "your share:"],
  advances: ["Anticipos ya facturados", "Advances already invoiced"],
  base: ["Base imponible", "Taxable amount"],
  on: ["sobre", "on"],
  total: ["Total", "Total"],
  withheld: ["Retención de IRPF", "Income tax withheld"],
  toPay: ["Total a pagar", "Total to pay"],
} as const;

/** What a paper needs besides its own record. */
export interface Stationery {
  clinic: Stored<"clinic">;
  settings?: BillingSettings;
}

export const stationeryOf = async (read: Reader, clinic: Stored<"clinic">): Promise<Stationery> => ({
  clinic,
  settings: await settingsOf(read),
});

export const headed = (
  { clinic, settings }: Stationery,
  language: Language,
): Pick<Paper, "language" | "letterhead"> => ({
  language,
  letterhead: { ...letterheadOf(clinic, language), logo: settings?.logo },
});

export function customerFact({ name, taxId, address, country }: Stored<"invoice">["customer"], language: Language) {
  const words = inLanguage(PHRASES, language);
  const place = country && country !== "ES" && address ? `${address} (${country})` : address;
  return { label: words.customer, lines: [name, taxId && `${words.taxId} ${taxId}`, place] };
}

export interface ShownLine extends Priced {
  horseId?: string;
  horseName: string;
  name: string;
  net: Money;
  vatRate: string;
  advance?: { tax: Money; number?: string };
  date?: Day;
  percent?: number;
}

/** Lines under their horse's name. Advances belong to no horse, and have a heading only when they follow some work. */
export function sectionsOf<Line extends ShownLine>(lines: readonly Line[], language: Language) {
  const sections = groupBy(lines, ({ horseId }) => horseId);
  const otherwise = sections.size > 1 ? say(PHRASES.advances, language) : undefined;
  return Array.from(sections, ([horseId, own]) => ({ heading: horseId ? own[0]?.horseName : otherwise, lines: own }));
}

const taxLabel = (terms: Terms | undefined, language: Language) =>
  say(billingWords.value[terms?.taxName ?? "iva"], language);

export function linesTable(lines: readonly ShownLine[], terms: Terms | undefined, language: Language): Block {
  const words = inLanguage(PHRASES, language);
  const format = formats(language);
  const sections = sectionsOf(lines, language).map((section) => ({
    heading: section.heading,
    rows: section.lines.map(({ date, name, advance, discount, percent = 100, qty, unitPrice, vatRate, net }) => [
      ...(date ? [format.day(date)] : []),
      dotted(
        name,
        advance?.number,
        discount && `${words.discount} ${format.percent(discount)}`,
        percent !== 100 && `${words.share} ${format.number(percent)}\u00a0%`,
      ),
      format.number(net.startsWith("-") ? -qty : qty),
      format.money(unitPrice),
      terms?.notSubject ? "–" : format.percent(vatRate),
      format.money(net),
    ]),
  }));
  const figures = [words.qty, words.price, taxLabel(terms, language), words.amount];
  const columns = [
    ...(lines[0]?.date ? [{ title: words.date }] : []),
    { title: words.item, grow: true },
    ...figures.map((title) => ({ title, numeric: true })),
  ];
  return { type: "table", columns, sections };
}

/** The rows from the base to the amount to pay, on paper and on screen alike. */
export function totalRows(amounts: Amounts, terms: Terms | undefined, language: Language) {
  const words = inLanguage(PHRASES, language);
  const { money, percent } = formats(language);
  const { base, taxes, total, withheld } = amounts;
  return [
    { label: words.base, value: money(base) },
    ...(terms?.notSubject ? [] : taxes).map((part) => ({
      label: `${taxLabel(terms, language)} ${percent(part.rate)} ${words.on} ${money(part.base)}`,
      value: money(part.tax),
    })),
    { label: words.total, value: money(total), strong: true },
    ...(withheld
      ? [
          { label: `${words.withheld} ${percent(terms?.withholdingRate ?? "0")}`, value: money(negated(withheld)) },
          { label: words.toPay, value: money(dueOf(amounts)), strong: true },
        ]
      : []),
  ] as { label: string; value: string; strong?: boolean }[];
}

export const paragraphs = (...texts: (string | false | undefined)[]): Block[] =>
  texts.flatMap((text) => (text ? { type: "paragraph", text } : []));
