// The papers about a client's money that are not invoices.
import { exceeds } from "../../common/money";
import { refuse } from "../../common/refusal";
import { dayOf, type Instant } from "../../common/time";
import { dotted, formats } from "../../language/formats";
import { inLanguage, say } from "../../language/phrases";
import { fill } from "../../language/wording";
import type { Stored } from "../../model/entities";
import { accountGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import type { Paper } from "../../paper/paper";
import { type Balance, balanceOf } from "../payments/debtors";
import { leftOf } from "../payments/openingDebts";
import { outstandingOn, owedOn } from "../payments/payments";
import { quotedLines, quoteReference } from "../quotes/quotes";
import { mandatePaper } from "../sepa/mandates";
import { amountsOf, underTerms } from "../taxes";
import { billingWords } from "../words";
import { customerFact, headed, linesTable, paragraphs, type ShownLine, type Stationery, totalRows } from "./paperParts";

const PHRASES = {
  quote: ["Presupuesto", "Quote"],
  draft: ["BORRADOR", "DRAFT"],
  notAnInvoice: ["Este documento no es una factura.", "This document is not an invoice."],
  date: ["Fecha", "Date"],
  receipt: ["Recibo", "Receipt"],
  method: ["Forma de pago", "Method"],
  received: ["Recibido", "Received"],
  refunded: ["Devuelto", "Refunded"],
  notReceived: ["NO COBRADO", "NOT RECEIVED"],
  concept: ["Concepto", "For"],
  invoice: ["Factura", "Invoice"],
  unnumbered: ["Servicios veterinarios, con factura pendiente", "Veterinary services, invoice to follow"],
  statement: ["Extracto de cuenta", "Statement"],
  due: ["Vencimiento", "Due"],
  amount: ["Importe", "Amount"],
  paid: ["Pagado", "Paid"],
  owed: ["Pendiente", "Owed"],
  pendingNumber: ["Pendiente de número", "Pending number"],
  underWay: ["En proceso de cobro, que no tiene que pagar", "Being collected, which you need not pay"],
  credit: ["Saldo a su favor", "Your credit"],
  overdrawn: ["Devuelto de más", "Refunded in excess"],
  earlier: ["Deuda anterior", "Earlier debt"],
  toPay: ["A pagar", "To pay"],
  debited: ["Se cargará en su cuenta el {{day}}.", "It will be debited from your account on {{day}}."],
  nothingToPay: [
    "Hola, {{name}}. No tiene que pagar nada a {{clinic}}. Así está su cuenta:",
    "Hello, {{name}}. You need not pay {{clinic}} anything. This is how your account stands:",
  ],
  transfer: ["Puede pagar por transferencia a {{iban}}.", "You can pay by transfer to {{iban}}."],
  reminder: [
    "Hola, {{name}}. Le recordamos que tiene pendiente {{amount}} con {{clinic}}:",
    "Hello, {{name}}. This is a reminder that {{amount}} is owed to {{clinic}}:",
  ],
  thanks: [
    "Si ya lo ha pagado, ignore este mensaje. Gracias.",
    "If you have paid already, please ignore this. Thank you.",
  ],
} as const;

type Client = Stored<"client">;

export const shownQuoteLines = (read: Reader, quote: Pick<Stored<"quote">, "lines" | "terms">): Promise<ShownLine[]> =>
  Promise.all(
    underTerms(quotedLines(quote), quote.terms).map(async (line) => ({
      ...line,
      horseName: (await read.get("horse", line.horseId))?.name ?? "",
    })),
  );

interface Desk extends Stationery {
  read: Reader;
  client: Client;
  now: Instant;
}

function opening(desk: Desk, at: Instant, ...more: { label: string; lines: string[] }[]) {
  const { client, clinic } = desk;
  const { language } = client;
  const date = { label: say(PHRASES.date, language), lines: [formats(language).day(dayOf(at, clinic.timeZone))] };
  return { type: "facts" as const, facts: [customerFact(client, language), date, ...more] };
}

async function own<E extends "quote" | "payment" | "credit" | "mandate">(
  { read, client }: Desk,
  entity: E,
  id: string,
) {
  const record = await read.get(entity, id, accountGroup(client.id));
  // The server finds a record by its id whatever the group, so check that the record belongs to this client.
  return record?.clientId === client.id ? record : undefined;
}

async function quotePaper(desk: Desk, id: string): Promise<Paper> {
  const quote = (await own(desk, "quote", id)) ?? refuse("not_found");
  const { language } = desk.client;
  const words = inLanguage(PHRASES, language);
  const lines = await shownQuoteLines(desk.read, quote);
  return {
    ...headed(desk, language),
    title: words.quote,
    reference: quoteReference(quote),
    watermark: quote.status === "draft" ? words.draft : undefined,
    footnote: words.notAnInvoice,
    blocks: [
      opening(desk, quote.at),
      linesTable(lines, quote.terms, language),
      { type: "totals", rows: totalRows(amountsOf(lines, quote.terms), quote.terms, language) },
      ...paragraphs(quote.note),
    ],
  };
}

async function receiptPaper(desk: Desk, id: string): Promise<Paper> {
  const money = (await own(desk, "payment", id)) ?? (await own(desk, "credit", id)) ?? refuse("not_found");
  const { language } = desk.client;
  const words = inLanguage(PHRASES, language);
  const isPayment = "invoiceId" in money;
  const invoice = isPayment ? await desk.read.get("invoice", money.invoiceId, accountGroup(money.clientId)) : undefined;
  const purpose = isPayment ? words.unnumbered : say(billingWords.value[money.kind], language);
  const label = !isPayment && money.kind === "refund" ? words.refunded : words.received;
  const method = dotted(money.method && say(billingWords.value[money.method], language), money.providerRef);
  return {
    ...headed(desk, language),
    title: words.receipt,
    reference: id.slice(0, 8).toUpperCase(),
    watermark: isPayment && money.status !== "confirmed" ? words.notReceived : undefined,
    footnote: words.notAnInvoice,
    blocks: [
      opening(desk, money.at, { label: words.method, lines: [method] }),
      {
        type: "facts",
        facts: [{ label: words.concept, lines: [invoice ? `${words.invoice} ${invoice.number}` : purpose] }],
      },
      { type: "totals", rows: [{ label, value: formats(language).money(money.amount), strong: true }] },
    ],
  };
}

/** The days of the debits under way, and where to transfer whatever is left to pay. */
function howToPay({ debitsAt, toPay }: Balance, { iban, timeZone }: Stored<"clinic">, { language }: Client): string[] {
  const format = formats(language);
  return [
    ...debitsAt.map((at) => fill(PHRASES.debited, language, { day: format.day(dayOf(at, timeZone)) })),
    ...(iban && toPay.total !== "0.00" ? [fill(PHRASES.transfer, language, { iban: format.iban(iban) })] : []),
  ];
}

async function statementPaper(desk: Desk): Promise<Paper> {
  const { read, client, clinic, now } = desk;
  const words = inLanguage(PHRASES, client.language);
  const { money, day } = formats(client.language);
  const balance = await balanceOf(read, client.id);
  const { invoices, unnumbered, overdrawn, total, toPay } = balance;
  const rows = [
    ...balance.opening.map((debt) => [
      dotted(words.earlier, debt.reference),
      debt.date ? day(debt.date) : "",
      "",
      ...[debt.amount, debt.paid, leftOf(debt)].map(money),
    ]),
    ...invoices.map((invoice) => [
      invoice.number,
      day(invoice.date),
      day(invoice.dueDate ?? invoice.date),
      ...[owedOn(invoice), invoice.paid, outstandingOn(invoice)].map(money),
    ]),
  ];
  if (unnumbered !== "0.00") rows.push([words.pendingNumber, "", "", "", "", money(unnumbered)]);
  if (overdrawn !== "0.00") rows.push([words.overdrawn, "", "", "", "", money(overdrawn)]);
  const columns = [
    { title: words.invoice, grow: true },
    ...[words.date, words.due, words.amount, words.paid, words.owed].map((title) => ({ title, numeric: true })),
  ];
  const besides = (["underWay", "credit"] as const)
    .filter((part) => balance[part] !== "0.00")
    .map((part) => ({ label: words[part], value: money(balance[part]) }));
  return {
    ...headed(desk, client.language),
    title: words.statement,
    footnote: words.notAnInvoice,
    blocks: [
      opening(desk, now),
      { type: "table", columns, sections: [{ rows }] },
      {
        type: "totals",
        rows: [
          { label: words.owed, value: money(total), strong: besides.length === 0 },
          ...besides,
          ...(besides.length > 0 ? [{ label: words.toPay, value: money(toPay.total), strong: true }] : []),
        ],
      },
      ...paragraphs(...howToPay(balance, clinic, client)),
    ],
  };
}

async function signedMandate(desk: Desk, id: string): Promise<Paper> {
  const mandate = (await own(desk, "mandate", id)) ?? refuse("not_found");
  const { language } = desk.client;
  return { ...mandatePaper(mandate, desk.clinic, language), ...headed(desk, language) };
}

const MAKERS = { quote: quotePaper, receipt: receiptPaper, statement: statementPaper, mandate: signedMandate };
export type ClientPaper = keyof typeof MAKERS;
export const CLIENT_PAPERS = Object.keys(MAKERS) as [ClientPaper, ...ClientPaper[]];

/** `id` names the quote, payment, credit or mandate. A statement ignores it. */
export const clientPaper = (kind: ClientPaper, desk: Desk, id: string): Promise<Paper> => MAKERS[kind](desk, id);

/** A message in the client's language, ready to send. */
export async function reminderText(read: Reader, clinic: Stored<"clinic">, client: Client): Promise<string> {
  const { language, name } = client;
  const { money, day } = formats(language);
  const balance = await balanceOf(read, client.id);
  const { invoices, unnumbered, overdrawn, underWay, credit, toPay } = balance;
  const isAsked = toPay.total !== "0.00";
  return [
    fill(isAsked ? PHRASES.reminder : PHRASES.nothingToPay, language, {
      name,
      amount: money(toPay.total),
      clinic: clinic.name,
    }),
    ...balance.opening.map(
      (debt) =>
        `- ${dotted(say(PHRASES.earlier, language), debt.reference, debt.date && day(debt.date), money(leftOf(debt)))}`,
    ),
    ...invoices.map((invoice) => `- ${dotted(invoice.number, day(invoice.date), money(outstandingOn(invoice)))}`),
    exceeds(unnumbered, "0") && `- ${dotted(say(PHRASES.pendingNumber, language), money(unnumbered))}`,
    exceeds(overdrawn, "0") && `- ${dotted(say(PHRASES.overdrawn, language), money(overdrawn))}`,
    exceeds(underWay, "0") && `${say(PHRASES.underWay, language)}: ${money(underWay)}`,
    exceeds(credit, "0") && `${say(PHRASES.credit, language)}: ${money(credit)}`,
    ...howToPay(balance, clinic, client),
    isAsked && say(PHRASES.thanks, language),
  ]
    .filter(Boolean)
    .join("\n");
}
