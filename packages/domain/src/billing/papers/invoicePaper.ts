import { dayOf } from "../../common/time";
import { formats } from "../../language/formats";
import { inLanguage, say } from "../../language/phrases";
import type { Stored } from "../../model/entities";
import type { Reader } from "../../model/rules";
import type { Block, Paper } from "../../paper/paper";
import { isUnpaid } from "../fields";
import { outstandingOn, paymentsOf } from "../payments/payments";
import { settingsOf } from "../taxes";
import { negated } from "../totals";
import { billingWords } from "../words";
import { customerFact, headed, linesTable, paragraphs, type Stationery, totalRows } from "./paperParts";

const PHRASES = {
  issued: ["Fecha de emisión", "Date of issue"],
  due: ["Vencimiento", "Due date"],
  corrects: ["Rectifica a la factura", "Corrects invoice"],
  byDifference: ["Rectificación por diferencias. Motivo:", "The amounts are the differences. Reason:"],
  cancelled: ["Anulada mediante factura rectificativa.", "Cancelled by a corrective invoice."],
  corrected: ["Rectificaciones", "Corrections"],
  notSubject: [
    "Operación no sujeta por reglas de localización. Inversión del sujeto pasivo.",
    "Outside the scope of Spanish tax. Reverse charge (inversión del sujeto pasivo).",
  ],
  paid: ["Pagado", "Paid"],
  owed: ["Pendiente de pago", "Left to pay"],
  howToPay: ["Cómo pagar", "How to pay"],
  transferTo: ["Por transferencia a", "By transfer to"],
  reference: ["con el concepto", "with the reference"],
  debited: ["Se cargará en su cuenta por domiciliación el", "It will be debited from your account on"],
  hash: ["Código de control interno", "Internal check code"],
} as const;

/** The tax agency fixes these words, in Spanish, and puts one line above the code and the other below. */
const taxQr = (text: string): Block[] => [
  { type: "qr", text, title: "QR tributario:" },
  { type: "paragraph", text: "Factura verificable en la sede electrónica de la AEAT · VERI*FACTU" },
];

export function invoicePaper(
  invoice: Stored<"invoice">,
  clinic: Stored<"clinic">,
  { debitOn, ...stationery }: Omit<Stationery, "clinic"> & { debitOn?: string } = {},
): Paper {
  const { language, terms, paid, corrects, dueDate, reducedBy, checkUrl } = invoice;
  const words = inLanguage(PHRASES, language);
  const format = formats(language);
  const owed = outstandingOn(invoice);
  const balance = [
    ...(reducedBy ? [{ label: words.corrected, value: format.money(negated(reducedBy)) }] : []),
    ...(paid === "0.00" ? [] : [{ label: words.paid, value: format.money(paid) }]),
  ];
  const way = debitOn
    ? `${words.debited} ${format.day(debitOn)}.`
    : clinic.iban && `${words.transferTo} ${format.iban(clinic.iban)}, ${words.reference} ${invoice.number}.`;
  const howToPay: Block[] =
    way && owed !== "0.00" ? [{ type: "heading", text: words.howToPay }, ...paragraphs(way)] : [];

  return {
    ...headed({ ...stationery, clinic: { ...clinic, address: undefined, ...invoice.issuer } }, language),
    title: say(billingWords.value[invoice.kind], language),
    reference: invoice.number,
    footnote: `${words.hash} ${invoice.hashChain}`,
    blocks: [
      ...(checkUrl ? taxQr(checkUrl) : []),
      ...(invoice.status === "cancelled" ? [{ type: "notice", text: words.cancelled } as const] : []),
      {
        type: "facts",
        facts: [
          customerFact(invoice.customer, language),
          { label: words.issued, lines: [format.day(invoice.date)] },
          ...(dueDate ? [{ label: words.due, lines: [format.day(dueDate)] }] : []),
          ...(corrects ? [{ label: words.corrects, lines: [corrects.number, format.day(corrects.date)] }] : []),
        ],
      },
      ...paragraphs(corrects && `${words.byDifference} ${corrects.reason}`),
      linesTable(invoice.lines, terms, language),
      {
        type: "totals",
        rows: [
          ...totalRows(invoice, terms, language),
          ...balance,
          ...(balance.length > 0 ? [{ label: words.owed, value: format.money(owed) }] : []),
        ],
      },
      ...howToPay,
      ...paragraphs(terms?.notSubject && words.notSubject, stationery.settings?.invoiceNote),
    ],
  };
}

/** The same with the clinic's logo and note, and with the day of a direct debit that is under way. */
export async function readInvoicePaper(read: Reader, invoice: Stored<"invoice">, clinic: Stored<"clinic">) {
  const payments = isUnpaid(invoice) ? await paymentsOf(read, invoice.clientId, invoice.id) : [];
  const debit = payments.find(({ method, status }) => method === "sepa" && status === "pending");
  const debitOn = debit && dayOf(debit.at, clinic.timeZone);
  return invoicePaper(invoice, clinic, { settings: await settingsOf(read), debitOn });
}
