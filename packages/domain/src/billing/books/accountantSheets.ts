import { groupBy, sortBy } from "../../common/lists";
import { sumMoney } from "../../common/money";
import { formats } from "../../language/formats";
import { inLanguage, type Language } from "../../language/phrases";
import type { Stored } from "../../model/entities";
import { accountGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import type { Sheet } from "../../paper/spreadsheet";
import { operationDay } from "../fields";
import { dueOf } from "../taxes";
import { sumOf } from "../totals";
import { billingWords } from "../words";
import type { Books } from "./books";

const PHRASES = {
  invoices: ["Facturas", "Invoices"],
  summary: ["Resumen", "Summary"],
  payments: ["Cobros", "Payments"],
  kind: ["Tipo", "Kind"],
  date: ["Fecha", "Date"],
  operated: ["Fecha de operación", "Date of operation"],
  taxId: ["NIF", "Tax id"],
  country: ["País", "Country"],
  base: ["Base", "Base"],
  tax: ["Cuota", "Tax"],
  notSubject: ["no sujeta", "not subject"],
  toPay: ["A pagar", "To pay"],
  concept: ["Concepto", "Item"],
  collected: ["Cobrado en el periodo", "Collected in the period"],
} as const;

/** The period for the accountant: one row per invoice with a base and a tax for each rate, the sums, and the money. */
export async function accountantSheets(
  read: Reader,
  { invoices, takings }: Books,
  language: Language,
): Promise<Sheet[]> {
  const words = inLanguage(PHRASES, language);
  const { field, value } = inLanguage(billingWords, language);
  const { percent } = formats(language);
  const partsOf = ({ taxes, terms }: Stored<"invoice">) =>
    taxes.map((part) => ({
      ...part,
      label: terms?.notSubject ? words.notSubject : `${value[terms?.taxName ?? "iva"]} ${percent(part.rate)}`,
    }));
  const rates = groupBy(
    sortBy(invoices.flatMap(partsOf), ({ rate }) => Number(rate), "desc"),
    ({ label }) => label,
  );
  const labels = [...rates.keys()];
  const sum = (amounts: string[]) => Number(sumMoney(amounts));

  const invoiceRows = invoices.map((invoice) => {
    const { number, date, kind, customer, corrects, base, total, withheld = "0" } = invoice;
    const parts = partsOf(invoice);
    const byRate = labels.flatMap((label) => {
      const part = parts.find((one) => one.label === label);
      return part ? [Number(part.base), Number(part.tax)] : [null, null];
    });
    const party = [customer.name, customer.taxId, customer.country ?? "ES"];
    const amounts = [base, total, withheld, dueOf(invoice)].map(Number);
    return [
      number,
      date,
      value[kind],
      ...party,
      ...byRate,
      ...amounts,
      corrects?.number,
      corrects?.reason,
      operationDay(invoice),
    ];
  });
  const invoiceHeader = [
    ...[field.number, words.date, words.kind, field.customer, words.taxId, words.country],
    ...labels.flatMap((label) => [`${words.base} ${label}`, `${words.tax} ${label}`]),
    ...[field.base, field.total, field.withheld, words.toPay, field.corrects, field.reason, words.operated],
  ];

  const summaryRows = [
    ...Array.from(rates, ([label, parts]) => [
      [`${words.base} ${label}`, sum(parts.map(({ base }) => base))],
      [`${words.tax} ${label}`, sum(parts.map(({ tax }) => tax))],
    ]).flat(),
    [field.base, sum(invoices.map(({ base }) => base))],
    [field.total, sum(invoices.map(({ total }) => total))],
    [field.withheld, sum(invoices.map(({ withheld = "0" }) => withheld))],
    [words.collected, Number(sumOf(takings))],
  ];

  const paymentRows = [];
  for (const money of takings) {
    const { day, clientId, method, providerRef, amount } = money;
    const purpose =
      "invoiceId" in money
        ? (await read.get("invoice", money.invoiceId, accountGroup(clientId)))?.number
        : value[money.kind];
    const client = await read.get("client", clientId);
    paymentRows.push([day, client?.name, purpose, method && value[method], providerRef, Number(amount)]);
  }
  const paymentHeader = [words.date, field.customer, words.concept, field.method, field.providerRef, field.amount];

  return [
    { name: words.invoices, rows: [invoiceHeader, ...invoiceRows] },
    { name: words.summary, rows: [[words.concept, field.amount], ...summaryRows] },
    { name: words.payments, rows: [paymentHeader, ...paymentRows] },
  ];
}
